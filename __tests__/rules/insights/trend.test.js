import { CATEGORY } from "../../../constants/categories.js";
import { bookOf, row } from "../../../test/books.js";
import { bankAccount, pay, plan, TODAY } from "../../../test/budgetBooks.js";
import { buy, steadyBook, steadyMonth } from "../../../test/insightBooks.js";
import { dayIn, monthsEndingWith } from "../../../utils/calendar.js";
import {
  incomeAndSpending,
  merchantProfile,
  spendingTrend,
} from "../../../utils/insights/index.js";

const states = ({ months }) => months.map(({ state, spent }) => [state, spent]);

describe("the trend", () => {
  const spans = [
    ["2026-02-15", "2026-03-31"],
    ["2026-05-01", TODAY],
  ];
  const rows = [buy("2026-02-20", 50_00, "Tram", "Transport"), ...steadyMonth("2026-03")];
  const patchy = bookOf(plan({ periodStart: "2026-06-01" }), bankAccount(rows, { spans }));

  test("leaves out of the average a month whose statement stops early, typed purchase or not", () => {
    const statement = bankAccount([
      ["2026-02-01", -900_00],
      ["2026-03-10", -40_00],
    ]);
    const book = bookOf(plan(), statement, row("2026-03-12", -18_50));
    const trend = spendingTrend(book, "2026-04-01", { count: 3 });
    expect(trend.average).toBe(900_00);
    expect(trend.months[1]).toMatchObject({ state: "part", spent: 58_50 });
  });

  test("tells a gap from a month with no spending, and averages whole months only", () => {
    const trend = spendingTrend(patchy, TODAY);
    expect(states(trend)).toEqual([
      ["gap", null],
      ["part", 50_00],
      ["whole", 1720_00],
      ["gap", null],
      ["whole", 0],
      ["running", 0],
    ]);
    expect(trend.average).toBe(860_00);
  });

  test("marks each month's own spendable, and today's before the first budget", () => {
    const allowances = (book) =>
      spendingTrend(book, TODAY, { count: 3 }).months.map((m) => m.allowance);
    const plans = [
      plan({ periodStart: "2026-05-01" }),
      plan({ periodStart: "2026-06-01", savingsPercent: 50 }),
    ];
    const life = bankAccount(monthsEndingWith("2026-06", 6).flatMap(steadyMonth));
    expect(allowances(bookOf(plans, life))).toEqual([2000_00, 3200_00, 2000_00]);
  });

  test("narrows to a category, or to an account with its own gaps", () => {
    const dining = spendingTrend(steadyBook(), TODAY, { count: 2, categoryId: CATEGORY.Dining });
    expect(dining.months.map(({ spent }) => spent)).toEqual([120_00, 80_00]);
    const card = bankAccount([buy("2026-06-02", 9_00, "Tram", "Transport")], { type: "credit" });
    const book = bookOf(bankAccount(steadyMonth("2026-05")), card);
    expect(states(spendingTrend(book, TODAY, { count: 2, accountId: card[0].id }))).toEqual([
      ["gap", null],
      ["running", 9_00],
    ]);
  });

  test("ends with the data where that stopped long ago", () => {
    const { months } = spendingTrend(steadyBook([], "2026-03-31"), TODAY, { count: "all" });
    expect(months.map(({ month }) => month)).toEqual(["2026-01", "2026-02", "2026-03"]);
  });

  test("reaches entries typed years ago", () => {
    const book = bookOf(
      monthsEndingWith("2026-06", 60).map((month) => row(dayIn(month, 9), -5_00)),
    );
    const { months } = spendingTrend(book, TODAY, { count: "all" });
    expect(months.filter(({ state }) => state === "gap")).toEqual([]);
    expect(months[1]).toMatchObject({ state: "whole", spent: 5_00 });
  });
});

describe("the achieved savings rate", () => {
  test("is the share of income not spent, in whole months", () => {
    const { months, together } = incomeAndSpending(steadyBook(), TODAY, 3);
    expect(together).toMatchObject({ count: 2, income: 8000_00, spent: 3440_00, kept: 4560_00 });
    expect(together.rate).toBeCloseTo(0.57);
    expect(months.at(-1).rate).toBeNull();
  });

  test("is not made from a card's cash back", () => {
    const rows = [pay("2026-05-01", 12_00), buy("2026-05-31", 900_00, "Tram", "Transport")];
    const { together } = incomeAndSpending(bookOf(bankAccount(rows, { type: "credit" })), TODAY);
    expect(together).toMatchObject({ count: 0, rate: null });
  });
});

describe("a merchant's page", () => {
  test("has visits, the average, a year at this pace, and that in days of saving", () => {
    const diner = merchantProfile(steadyBook(), "elm diner", TODAY);
    expect(diner).toMatchObject({ name: "Elm Diner", spent: 680_00, visits: 34, average: 20_00 });
    expect(diner).toMatchObject({ yearly: { basis: "pace", amount: 1440_00 }, weekday: null });
    // 800 a month is 26.30 a day.
    expect(diner.savingDays).toBeCloseTo(54.75);
  });

  test("prices a bill by its cadence, and does not multiply one sofa", () => {
    const book = steadyBook([buy("2026-05-09", 900_00, "Sofas", "Shopping")]);
    const yearly = (name) => merchantProfile(book, name, TODAY).yearly;
    expect(yearly("Oak Lettings")).toEqual({ basis: "price", amount: 14400_00 });
    expect(yearly("Sofas")).toEqual({ basis: "spent", amount: 900_00 });
  });

  test("names a usual weekday", () => {
    const saturdays = ["05-02", "05-09", "05-23", "06-06", "06-10"].map((day) => `2026-${day}`);
    const book = steadyBook(saturdays.map((day) => buy(day, 9_00, "Bakery", "Dining")));
    expect(merchantProfile(book, "Bakery", TODAY).weekday).toBe(5);
  });
});

test("a history that stopped years ago still has a savings rate, and rent is not everyday", () => {
  const rows = monthsEndingWith("2022-04", 3).flatMap(steadyMonth);
  const book = bookOf(plan(), bankAccount(rows));
  expect(incomeAndSpending(book, TODAY).together).toMatchObject({ count: 3, kept: 6840_00 });
  expect(spendingTrend(book, TODAY, { everyday: true }).average).toBe(520_00);
});
