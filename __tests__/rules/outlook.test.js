import { CATEGORY } from "../../constants/categories.js";
import { planChange } from "../../utils/budget/index.js";
import {
  billOfferFor,
  billQuestion,
  closedMonths,
  forecastFor,
  monthAwaitingReview,
  paceFor,
  reviewOf,
  usualMonthFor,
} from "../../utils/outlook/index.js";
import { nextPercent } from "../../utils/outlook/review.js";
import { bookOf, changed, row } from "../../test/books.js";
import { bankAccount, plan } from "../../test/budgetBooks.js";
import { april, daily } from "../../test/outlookBooks.js";

// 4,000 in; 1,500 of rent on the 28th and 50 a day out.
const HISTORY = ["2026-01", "2026-02", "2026-03"].flatMap((month) => [
  row(`${month}-01`, 4000_00, "Payroll"),
  row(`${month}-28`, -1500_00, "Oakwood", { category: "Housing" }),
  ...daily(month, 30_00, "Groceries"),
  ...daily(month, 20_00, "Dining"),
]);

describe("the forecast", () => {
  test("is what was spent, the bills still due and the usual day for each day left", () => {
    expect(forecastFor(bookOf(plan(), HISTORY, april(20_00)), "2026-04-10")).toMatchObject({
      spent: 500_00,
      billsDue: 1500_00,
      everyday: 1000_00,
      total: 3000_00,
      runOut: null,
    });
  });

  test("names the day that the money runs out, and the category behind it", () => {
    // 10 days at 120 and a weight of 25 at 50 make 70 a day; the 500 left lasts 7 days.
    const { total, gap, runOut } = forecastFor(bookOf(plan(), HISTORY, april(90_00)), "2026-04-10");
    expect([total, gap]).toEqual([4100_00, 900_00]);
    expect(runOut).toEqual({
      date: "2026-04-18",
      cause: { categoryId: CATEGORY.Dining, amount: 900_00 },
    });
  });

  test("does not expect one large purchase every ten days", () => {
    const sofa = row("2026-04-04", -900_00, "Sofas", { category: "Shopping" });
    const { everyday } = forecastFor(bookOf(plan(), HISTORY, april(20_00), sofa), "2026-04-10");
    expect(everyday).toBeLessThan(1100_00);
  });

  test("does not multiply a new member's first rent, or warn from two days", () => {
    const rent = row("2026-04-01", -1500_00, "Oakwood", { category: "Housing" });
    const book = bookOf(plan({ periodStart: "2026-04-01" }), rent, april(20_00));
    expect(forecastFor(book, "2026-04-10").total).toBeLessThan(3200_00);
    const splurge = bookOf(plan({ periodStart: "2026-04-01" }), rent, april(120_00, 2));
    expect(forecastFor(splurge, "2026-04-02").runOut).toBeNull();
  });

  test("expects this month's rent alone when the statement is months behind", () => {
    const rent = (month) => [`${month}-28`, -1500_00, "Oakwood", { category: "Housing" }];
    const account = bankAccount(["2025-10", "2025-11", "2025-12"].map(rent));
    expect(forecastFor(bookOf(plan(), account), "2026-04-03")).toMatchObject({
      billsDue: 1500_00,
      daysAhead: 30,
    });
  });

  test("needs a budget", () => {
    expect(usualMonthFor(bookOf(HISTORY), "2026-04-10")).toBeNull();
  });
});

describe("the pace", () => {
  const rent = ["01", "02", "03", "04"].map((month) =>
    row(`2026-${month}-02`, -1500_00, "Rent", { category: "Housing" }),
  );

  test("tells a lead that early rent explains from one that it does not", () => {
    // By the 6th an even pace is 640, and four fifths of the rent belongs to the days to come.
    expect(paceFor(bookOf(plan(), rent, april(20_00, 6)), "2026-04-06")).toEqual({
      state: "earlyBills",
      lead: 1160_00,
      earlyBills: 1500_00,
    });
    expect(paceFor(bookOf(plan(), rent, april(40_00, 6)), "2026-04-06").state).toBe("over");
  });

  test("claims nothing of a month that no statement has reached", () => {
    const account = bankAccount([["2026-03-28", -20_00, "Corner Shop"]]);
    expect(paceFor(bookOf(plan(), account), "2026-04-20").state).toBe("unknown");
    expect(paceFor(bookOf(plan(), april(20_00)), "2026-04-10").state).toBe("onPace");
  });

  test("a statement over a week old can show a lead, but not that all is well", () => {
    const to5th = (amount) => bookOf(plan(), bankAccount([["2026-04-05", -amount, "Market"]]));
    expect(paceFor(to5th(300_00), "2026-04-12").state).toBe("onPace");
    expect(paceFor(to5th(300_00), "2026-04-13").state).toBe("unknown");
    expect(paceFor(to5th(2000_00), "2026-04-13").state).toBe("over");
  });
});

test("a month before the first budget with no income on record is not a loss", () => {
  const book = bookOf(plan({ periodStart: "2026-04-01" }), daily("2026-03", 20_00, "Dining"));
  expect(reviewOf(book, "2026-03", "2026-04-10")).toMatchObject({
    usesBasis: true,
    leftOver: 3380_00,
  });
});

describe("the question about bills", () => {
  const money = (amount) => String(Math.round(amount / 100));
  const questionOn = (day, ...writes) => {
    const offer = billOfferFor(bookOf(plan(), ...writes), day);
    return offer && billQuestion(offer, day, money);
  };
  const rentOn = (...days) =>
    days.map((day) => row(day, -1500_00, "Rent", { category: "Housing" }));

  test("is one for all that are still due", () => {
    const fibre = ["02", "03"].map((month) =>
      row(`2026-${month}-20`, -50_00, "Fibre", { category: "Bills" }),
    );
    expect(questionOn("2026-04-01", HISTORY, fibre)).toBe(
      "2 bills are still due this month, 1550 in all. That leaves 55 a day. Set them aside?",
    );
  });

  test("takes in the bills that are already paid this month", () => {
    const fibre = ["02", "03", "04"].map((month) =>
      row(`2026-${month}-02`, -50_00, "Fibre", { category: "Bills" }),
    );
    expect(questionOn("2026-04-06", HISTORY, fibre)).toBe(
      "Oakwood of 1500 is due on the 28th. That leaves 66 a day. Set all of this month’s bills aside?",
    );
    const { repeats } = billOfferFor(bookOf(plan(), HISTORY, fibre), "2026-04-06");
    expect(repeats.map(({ merchant }) => merchant).sort()).toEqual(["Fibre", "Oakwood"]);
  });

  test("is asked about this month's rent when it was paid last month", () => {
    expect(questionOn("2026-04-01", rentOn("2026-02-01", "2026-03-01", "2026-03-30"))).toBe(
      "Rent of 1500 for April was paid on 30 Mar. That leaves 57 a day. Set it aside?",
    );
  });

  test("does not call a bill due that was paid ahead", () => {
    const rent = rentOn("2026-02-01", "2026-03-01", "2026-03-30");
    const fibre = ["02", "03"].map((month) =>
      row(`2026-${month}-20`, -50_00, "Fibre", { category: "Bills" }),
    );
    expect(questionOn("2026-04-01", rent, fibre)).toBe(
      "2 bills for this month are not counted yet, 1550 in all. That leaves 55 a day. Set them aside?",
    );
  });

  test("is not asked once the month's spending holds the bill", () => {
    expect(questionOn("2026-04-02", rentOn("2026-02-01", "2026-03-01", "2026-04-01"))).toBeNull();
  });
});

test("the usual month lays this one over the last three", () => {
  const usual = usualMonthFor(bookOf(plan(), HISTORY, april(40_00)), "2026-04-10");
  expect(usual.earlier.map(({ total }) => total)).toEqual([3050_00, 2900_00, 3050_00]);
  expect([usual.current.at(-1), usual.usualByNow, usual.usualTotal]).toEqual([
    700_00, 500_00, 3000_00,
  ]);
  expect(usual.projected.at(-1)).toEqual({ day: 30, total: usual.forecast.total });
});

describe("the month review", () => {
  const extras = [
    row("2026-03-14", -600_00, "Skyhop", { category: "Travel" }),
    row("2026-03-30", -200_00, "To savings", { type: "saving" }),
  ];
  const book = bookOf(plan(), HISTORY, extras);

  test("holds what was left and what was moved against the target", () => {
    const review = reviewOf(book, "2026-03", "2026-04-02");
    expect(review).toMatchObject({
      income: 4000_00,
      spent: 3650_00,
      leftOver: 350_00,
      moved: 200_00,
    });
    expect(review.budget.savingsTarget).toBe(800_00);
    expect(review.differences).toHaveLength(3);
    expect(review.differences[0]).toMatchObject({ categoryId: CATEGORY.Travel, over: 600_00 });
    expect(review.suggestion).toMatchObject({ achieved: 20, percent: 20, monthCount: 3 });
    expect(reviewOf(book, "2026-02", "2026-04-02").suggestion).toBeNull();
  });

  test.each([
    [20, 8, 10],
    [20, 19, 20],
    [20, -15, 2],
    [20, 26, 23],
    [20, 60, 25],
    [79, 95, 80],
    [0, -5, 0],
  ])("choosing %i percent and achieving %i suggests %i", (chosen, achieved, suggested) =>
    expect(nextPercent(chosen, achieved)).toBe(suggested),
  );

  test("passes no judgement on a month that was only partly recorded", () => {
    const joined = bookOf(plan({ periodStart: "2026-03-01" }), row("2026-03-20", -40_00));
    expect(reviewOf(joined, "2026-03", "2026-04-02")).toMatchObject({
      isWhole: false,
      differences: [],
      suggestion: null,
    });
  });

  test("does not take one typed purchase for the rest of a statement that stops early", () => {
    const statement = bankAccount([
      ["2026-02-01", 2000_00, "Payroll"],
      ["2026-03-10", -40_00],
    ]);
    const typed = bookOf(plan(), statement, row("2026-03-12", -18_50));
    expect(reviewOf(typed, "2026-03", "2026-04-01")).toMatchObject({
      isWhole: false,
      covered: { extent: "part", through: "2026-03-10" },
      suggestion: null,
    });
  });

  test("is offered until it is put away, and again at the next month's turn", () => {
    expect(monthAwaitingReview(book, "2026-04-02")).toBe("2026-03");
    const fields = planChange(book, "2026-04-02", { reviewedOn: "2026-04-02" });
    const after = changed(bookOf(plan(), HISTORY, april(20_00)), "create", "budget-plans", fields);
    expect(monthAwaitingReview(after, "2026-04-20")).toBeNull();
    expect(monthAwaitingReview(after, "2026-05-01")).toBe("2026-04");
  });

  test("months can be browsed back to before the first plan", () => {
    const late = bookOf(plan({ periodStart: "2026-03-01" }), HISTORY);
    expect(closedMonths(late, "2026-04-02")).toEqual(["2026-03", "2026-02", "2026-01"]);
    expect(reviewOf(late, "2026-01", "2026-04-02")).toMatchObject({
      budget: null,
      leftOver: 950_00,
    });
    expect(closedMonths(bookOf(), "2026-04-02")).toEqual([]);
  });
});
