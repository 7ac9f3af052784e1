import { billsInMonth } from "../../utils/bills/index.js";
import { budgetFor } from "../../utils/budget/index.js";
import {
  dayIn,
  lastDayOf,
  lengthOfMonth,
  monthsEndingWith,
  shiftDay,
} from "../../utils/calendar.js";
import { sumOf } from "../../utils/collections.js";
import { forecastFor, reviewOf, usualMonthFor } from "../../utils/outlook/index.js";
import { applyWrites } from "../../utils/records/book.js";
import { bookOf, row, written } from "../../test/books.js";
import { LIFE_KINDS, lifeOf } from "../../test/lives/index.js";
import { detectorSummary, forecastSummary } from "../../test/lives/scores.js";

const YEAR = monthsEndingWith("2026-03", 12);

// The life's pay and bills, with all of its purchases replaced by exactly today's figure each day.
function liveByTheFigure(life) {
  const fixed = life.rows.filter(
    ({ id, record }) => record.type === "income" || life.billOf.has(id),
  );
  const typedBills = life.bills.map(({ merchant, price, cadence, from }) =>
    written("bills", { merchant, amount: price, cadence, dueDate: from }),
  );
  const start = `${YEAR[0]}-01`;
  let book = bookOf(
    life.setUp,
    typedBills,
    fixed.filter(({ record }) => record.date < start),
  );
  const months = [];
  for (const month of YEAR) {
    let reservedAtEnd;
    for (let number = 1; number <= lengthOfMonth(month); number += 1) {
      const day = dayIn(month, number);
      book = applyWrites(
        book,
        fixed.filter(({ record }) => record.date === day),
      );
      const { remainingToday } = budgetFor(book, day);
      const spending = row(day, -remainingToday, `Shop ${day}`, { category: "Groceries" });
      if (remainingToday > 0) book = applyWrites(book, [spending]);
      reservedAtEnd = billsInMonth(book, day).stillDue;
    }
    months.push({ month, reservedAtEnd, budget: budgetFor(book, lastDayOf(month)) });
  }
  return { months, book };
}

describe.each(LIFE_KINDS)("a simulated year, %s", (kind) => {
  const life = lifeOf(kind, 1);

  test("spending exactly today's figure ends the month on the savings target", () => {
    const { months, book } = liveByTheFigure(life);
    for (const { month, budget, reservedAtEnd } of months) {
      const bought = book.transactions[month].filter(({ merchant }) =>
        merchant.startsWith("Shop "),
      );
      // The one way to miss: a lean spell in which bills alone pass spendable, so nothing is offered.
      if (bought.length === 0) {
        expect(kind).toBe("freelancer");
        expect(budget.monthExpenses).toBeGreaterThan(budget.spendable);
        continue;
      }
      expect(budget.incomeBasis - budget.monthExpenses).toBe(budget.savingsTarget);
      // Seen afterwards from the rows alone, only a bill unpaid at the close can move the result.
      const { spent } = reviewOf(book, month, "2026-04-01");
      const miss = Math.abs(budget.incomeBasis - spent - budget.savingsTarget);
      expect(miss).toBeLessThanOrEqual(reservedAtEnd);
    }
    // No bill was counted twice or left out: the year's rows add up to the months' expenses.
    const paidOut = sumOf(YEAR, (month) =>
      sumOf(book.transactions[month], (each) => (each.type === "expense" ? -each.amount : 0)),
    );
    const counted = sumOf(months, ({ budget }) => budget.monthExpenses);
    const edges = 2 * Math.max(...life.bills.map(({ price }) => price));
    expect(Math.abs(paidOut - counted)).toBeLessThan(edges);
  });

  test("every outlook is whole money, and the chart ends on the forecast", () => {
    for (let day = life.from; day <= life.through; day = shiftDay(day, 37)) {
      const book = life.bookOn(day);
      const { total, spent, billsDue, everyday, runOut } = forecastFor(book, day);
      expect([total, spent, billsDue, everyday].every(Number.isInteger)).toBe(true);
      expect(Math.min(billsDue, everyday)).toBeGreaterThanOrEqual(0);
      expect(usualMonthFor(book, day).projected.at(-1).total).toBe(total);
      expect((runOut?.date ?? day) >= day).toBe(true);
    }
  });
});

describe("across the lives", () => {
  const lives = LIFE_KINDS.flatMap((kind) => [2, 3].map((seed) => lifeOf(kind, seed)));

  test("bills are found, and purchases are not taken for them", () => {
    const { precision, recall } = detectorSummary(lives);
    expect(precision).toBeGreaterThan(0.95);
    expect(recall).toBeGreaterThan(0.9);
  });

  test("the forecast on the 10th has under half the error of a straight line", () => {
    expect(forecastSummary(lives).ratio).toBeLessThan(0.5);
  });
});
