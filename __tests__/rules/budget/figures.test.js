import { CATEGORY } from "../../../constants/categories.js";
import { bookOf, changed, row, written } from "../../../test/books.js";
import { bankAccount, pay, plan, TODAY } from "../../../test/budgetBooks.js";
import {
  accountBehind,
  budgetFor,
  categoryProgress,
  realityCheck,
} from "../../../utils/budget/index.js";
import { EMPTY_BOOK } from "../../../utils/records/book.js";

const budgetWith = (...writes) => budgetFor(bookOf(plan(), ...writes), TODAY);
const allocationsOf = ({ allocations }) =>
  Object.fromEntries(
    allocations.filter(({ amount }) => amount).map((a) => [a.categoryId, a.amount]),
  );
const rentDue = (dueDate, amount = 1400_00) =>
  written("bills", { merchant: "Oak Lettings", amount, dueDate, categoryId: CATEGORY.Housing });

describe("dividing the income", () => {
  test("there is no budget without a plan", () => {
    expect(budgetFor(EMPTY_BOOK, TODAY)).toBeNull();
  });

  test("without history, the split is even over the built-in categories", () => {
    const { allocations } = budgetWith(written("categories", { name: "Pets" }));
    expect(allocations.map(({ amount }) => amount)).toEqual([...Array(10).fill(290_91), 290_90]);
  });

  test("yen are divided whole, so that what is shown adds up", () => {
    const salary = [280_000, 280_000, 290_000].map((yen, at) =>
      pay(`2026-0${3 + at}-25`, yen * 100),
    );
    const account = bankAccount(salary, { spans: [["2026-03-01", TODAY]] });
    const budget = budgetWith(written("profiles", { currency: "JPY" }), account);
    expect(budget).toMatchObject({ incomeBasis: 283_333_00, savingsTarget: 56_667_00 });
    expect(budget.allocations.map(({ amount }) => amount)).toEqual(Array(11).fill(20_606_00));
  });

  test("shares are net of refunds, floored at zero, and follow splits", () => {
    const splits = [{ categoryId: CATEGORY.Health, amount: -100_00 }];
    const budget = budgetWith(
      row("2026-03-09", -500_00, "Market", { category: "Groceries", splits }),
      row("2026-04-09", 100_00, "Market", { category: "Groceries" }),
      row("2026-04-09", 90_00, "Shoe Shop", { category: "Shopping" }),
      row("2026-05-09", -900_00, "Hotel", { category: "Travel", excluded: true }),
      row("2026-06-09", -900_00, "Diner", { category: "Dining" }),
    );
    expect(allocationsOf(budget)).toEqual({
      [CATEGORY.Groceries]: 2400_00,
      [CATEGORY.Health]: 800_00,
    });
  });

  test("the target is rounded once, from the exact mean", () => {
    const book = bookOf(plan(), row("2026-04-01", 5000_00), row("2026-05-01", 5000_01));
    expect(budgetFor(book, TODAY, { savingsPercent: 50 })).toMatchObject({
      incomeBasis: 5000_01,
      savingsTarget: 2500_00,
      spendable: 2500_01,
    });
  });
});

describe("today's figure", () => {
  test("is what is left over the days left, today included", () => {
    const budget = budgetWith(
      row("2026-06-02", -1000_00),
      row("2026-06-03", 55_00, "Corner Shop", { category: "Other" }),
      row(TODAY, -110_00, "Diner", { pending: true }),
      row(TODAY, -300_00, "To savings", { type: "saving" }),
      row(TODAY, -400_00, "Card payment", { transfer: true }),
    );
    expect(budget).toMatchObject({
      monthExpenses: 1055_00,
      daysLeft: 11,
      remainingToday: 195_00,
      spentToday: 110_00,
      morningFigure: 205_00,
      proRata: 2133_33,
    });
  });

  test("does not take an earlier purchase that posts today for today's spending", () => {
    const tapped = { postedAt: "2026-06-18T19:00:00Z", timeKnown: true };
    const budget = budgetWith(row(TODAY, -110_00, "Diner", tapped));
    expect(budget).toMatchObject({ monthExpenses: 110_00, spentToday: 0 });
  });

  test("floors at zero and gives the overspend", () => {
    expect(budgetWith(row("2026-06-02", -3325_50))).toMatchObject({
      remainingToday: 0,
      overspend: 125_50,
    });
  });

  test("counts a bill set aside before it is paid, and once after", () => {
    const paid = row("2026-06-19", -1400_00, "Oak Lettings", { category: "Housing" });
    expect(budgetWith(rentDue("2026-06-21"))).toMatchObject({
      monthExpenses: 1400_00,
      spentSoFar: 0,
      proRata: 1200_00,
    });
    expect(budgetWith(rentDue("2026-06-21"), paid)).toMatchObject({
      monthExpenses: 1400_00,
      spentSoFar: 1400_00,
      proRata: 2600_00,
    });
  });

  test("names the account whose data ends first", () => {
    const upTo = (day, fields) => bankAccount([[day, -5_00]], fields);
    const book = bookOf(
      upTo("2026-06-16", { name: "Card", type: "credit" }),
      upTo("2026-06-18"),
      upTo("2026-06-01", { live: true }),
      upTo("2026-02-01", { status: "removed" }),
    );
    expect(accountBehind(book, TODAY, "2026-06-19")).toMatchObject({
      account: { name: "Card" },
      through: "2026-06-16",
    });
    expect(accountBehind(book, TODAY, "2026-06-16")).toBeNull();
  });
});

describe("joining mid-month", () => {
  const joined = (beforeJoining, ...writes) =>
    bookOf(plan({ periodStart: "2026-06-01", joinedOn: TODAY, beforeJoining }), ...writes);

  test("the first plan records the day", () => {
    const fields = { periodStart: "2026-06-01", incomeEstimate: 4000_00 };
    const book = changed(EMPTY_BOOK, "create", "budget-plans", {
      ...fields,
      updatedAt: `${TODAY}T09:00:00.000Z`,
    });
    expect(budgetFor(book, TODAY)).toMatchObject({
      remainingToday: 290_91,
      joiningOffer: { amount: 2026_67, remainingToday: 106_67 },
    });
  });

  test("the share counts only once the member accepts it", () => {
    const figures = (answer) => budgetFor(joined(answer), TODAY);
    expect(figures("counted")).toMatchObject({ remainingToday: 106_67, joiningOffer: null });
    expect(figures("declined")).toMatchObject({ remainingToday: 290_91, joiningOffer: null });
  });

  test("it lapses when history covers those days, and with the month", () => {
    const statement = bankAccount([["2026-06-03", -70_00], pay("2026-06-19", 900_00)]);
    expect(budgetFor(joined("counted", statement), TODAY).monthExpenses).toBe(70_00);
    expect(budgetFor(joined("counted"), "2026-07-01").monthExpenses).toBe(0);
  });

  test("nothing counts twice: not a typed purchase, a covered day or a bill", () => {
    const expenses = (...writes) => budgetFor(joined("counted", ...writes), TODAY).monthExpenses;
    const firstTenDays = bankAccount([["2026-06-03", -70_00]], {
      spans: [["2026-06-01", "2026-06-10"]],
    });
    expect(expenses(row("2026-06-05", -300_00))).toBe(2026_67);
    expect(expenses(firstTenDays)).toBe(70_00 + 960_00);
    expect(expenses(rentDue("2026-06-28"))).toBe(1400_00 + 1140_00);
  });
});

describe("categories and the reality check", () => {
  const life = ["03", "04", "05"].flatMap((month) => [
    pay(`2026-${month}-01`, 4000_00),
    [`2026-${month}-02`, -1800_00, "Oak Lettings", { category: "Housing" }],
    [`2026-${month}-09`, -1200_00, `Market ${month}`, { category: "Groceries" }],
    [`2026-${month}-28`, -600_00, `Diner ${month}`, { category: "Dining" }],
    [`2026-${month}-29`, -150_00, "To savings", { type: "saving" }],
  ]);
  const book = bookOf(
    plan(),
    bankAccount(life),
    row("2026-06-04", -700_00, "Diner", { category: "Dining" }),
  );
  const checkAt = (savingsPercent) =>
    realityCheck(book, TODAY, budgetFor(book, TODAY, { savingsPercent }));
  const excesses = (list) => list.map(({ category, excess }) => [category.name, excess]);

  test("an overspent category comes first, with its pace mark", () => {
    const progress = categoryProgress(book, TODAY, budgetFor(book, TODAY).allocations);
    expect(progress.map(({ category }) => category.name)).toEqual([
      "Dining",
      "Housing",
      "Groceries",
    ]);
    expect(progress[0]).toMatchObject({ allocated: 533_33, over: 166_67, proRata: 355_55 });
  });

  test("what was kept is told apart from what was moved to savings", () => {
    expect(checkAt(10)).toMatchObject({
      saved: { kept: 400_00, moved: 150_00, percent: 10 },
      cuts: [],
    });
  });

  test("the cuts add up to the shortfall, and leave rent alone", () => {
    const { shortfall, cuts } = checkAt(25);
    expect(shortfall).toBe(600_00);
    expect(excesses(cuts)).toEqual([
      ["Groceries", 400_00],
      ["Dining", 200_00],
    ]);
  });

  test("rent is cut only by what nothing else can give", () => {
    expect(excesses(checkAt(60).cuts)).toEqual([
      ["Groceries", 1200_00],
      ["Dining", 600_00],
      ["Housing", 200_00],
    ]);
  });

  test("bills are held against their allocation and against all of spendable", () => {
    expect(excesses(checkAt(25).billsOver)).toEqual([["Housing", 300_00]]);
    expect([11, 12].map((percent) => checkAt(percent).billsOver.length)).toEqual([0, 1]);
    expect([55, 56].map((percent) => checkAt(percent).billsExceedSpendable)).toEqual([false, true]);
  });
});
