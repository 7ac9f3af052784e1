import { budgetFor, realityCheck } from "../../utils/budget/index.js";
import { daysOf } from "../../utils/calendar.js";
import { coveredDays, merchantRanking, monthExtent } from "../../utils/insights/index.js";
import { forecastFor, paceFor, reviewOf, usualMonthFor } from "../../utils/outlook/index.js";
import { bookOf, row } from "../../test/books.js";
import { bankAccount, plan } from "../../test/budgetBooks.js";
import { april } from "../../test/outlookBooks.js";

describe("typed purchases beside a statement that stops early", () => {
  // 50 a day from 1 January, and the next statement is not imported yet.
  const statementTo = (last, fields) =>
    bankAccount(
      ["2026-01", "2026-02", "2026-03", "2026-04"]
        .flatMap(daysOf)
        .filter((day) => day <= last)
        .map((day) => [day, -50_00, "Market", { category: "Groceries" }]),
      fields,
    );
  const coffee = (day) => row(day, -5_00, "Kiosk", { category: "Dining" });

  test.each(["2026-03-10", "2026-02-28"])("one does not make March usual after %s", (last) => {
    const book = bookOf(plan(), statementTo(last), coffee("2026-03-02"));
    const { usualTotal, forecast } = usualMonthFor(book, "2026-04-20");
    expect([usualTotal, forecast.total]).toEqual([1475_00, 1500_00]);
    expect(paceFor(book, "2026-04-20").state).toBe("unknown");
    expect(reviewOf(book, "2026-03", "2026-04-20").isWhole).toBe(false);
    expect(monthExtent(book, "2026-03", "2026-04-20").state).toBe("part");
  });

  test("one does not lower the usual spending that a card alone shows", () => {
    const book = bookOf(
      plan(),
      statementTo("2026-02-28", { type: "credit" }),
      coffee("2026-03-02"),
    );
    const check = realityCheck(book, "2026-04-20", budgetFor(book, "2026-04-20"));
    expect(check.usualSpending).toBe(1475_00);
  });

  test("one does not make the days since the statement free", () => {
    const book = bookOf(plan(), statementTo("2026-04-05"), coffee("2026-04-12"));
    const { daysAhead, total } = forecastFor(book, "2026-04-20");
    expect(daysAhead).toBe(25);
    expect(total / 100).toBeCloseTo(1509, 0);
  });

  test("one does not make the insights read the days since the statement as thrift", () => {
    const book = bookOf(plan(), statementTo("2026-04-05"), coffee("2026-04-12"));
    const { against, lines } = merchantRanking(book, "2026-04", "2026-04-20");
    expect(against.throughDay).toBe(5);
    expect(lines[0]).toMatchObject({ name: "Market", spent: 250_00, change: 0 });
    expect(coveredDays(book, "2026-04", "2026-04-20")).toHaveLength(5);
    expect(coveredDays(book, "2026-04", "2026-05-03")).toHaveLength(5);
    expect(monthExtent(book, "2026-05", "2026-05-03").state).toBe("gap");
  });

  test("one in a month that no statement reaches is held against nothing", () => {
    const book = bookOf(
      plan(),
      statementTo("2026-03-31"),
      ["2026-03-02", "2026-04-12"].map(coffee),
    );
    expect(merchantRanking(book, "2026-04", "2026-04-20")).toMatchObject({
      total: 5_00,
      against: null,
    });
  });

  test("a member who goes on by typing is not forecast the same days twice", () => {
    const book = bookOf(plan(), statementTo("2026-03-31"), april(20_00, 20));
    expect(forecastFor(book, "2026-04-20")).toMatchObject({ daysAhead: 10, total: 1500_00 });
    expect(paceFor(book, "2026-04-20").state).toBe("onPace");
  });
});
