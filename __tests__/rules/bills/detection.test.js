import fc from "fast-check";
import { CATEGORY } from "../../../constants/categories.js";
import {
  billFrom,
  detectRepeats,
  isBillPayment,
  suggestedBills,
} from "../../../utils/bills/index.js";
import { monthsEndingWith, shiftDay } from "../../../utils/calendar.js";
import { bookOf, changed, row } from "../../../test/books.js";
import { lifeOf } from "../../../test/lives/index.js";

const TODAY = "2026-05-20";

const paid = (merchant, category, payments) =>
  payments.map(([date, amount]) => row(date, -amount, merchant, { category }));
const monthly = (day, amounts, last = "2026-05") =>
  monthsEndingWith(last, amounts.length).map((month, at) => [`${month}-${day}`, amounts[at]]);
const every = (days, count, amountAt) =>
  Array.from({ length: count }, (_, at) => [
    shiftDay(TODAY, (at - count) * days + 1),
    amountAt(at),
  ]);
const found = (...rows) =>
  detectRepeats(bookOf(...rows), TODAY).map(({ cadence, amount, dueDate }) => [
    cadence,
    amount,
    dueDate,
  ]);

const RENT = paid("Oakwood", "Housing", [
  ["2026-01-28", 1500_00],
  ["2026-03-02", 1500_00],
  ["2026-03-30", 1500_00],
  ["2026-04-28", 1500_00],
]);

test("rent that weekends push over the month's edge is still due on the 28th", () => {
  expect(found(RENT)).toEqual([["monthly", 1500_00, "2026-05-28"]]);
});

test("a utility is found though no two amounts agree", () => {
  const power = paid("City Power", "Bills", monthly("07", [131_20, 118_75, 96_02, 71_40]));
  expect(found(power)).toEqual([["monthly", 71_40, "2026-06-07"]]);
});

test.each([
  ["weekly", 7, "2026-05-21"],
  ["fortnightly", 14, "2026-05-21"],
  ["four_weekly", 28, "2026-05-21"],
])("a %s payment", (cadence, days, dueDate) => {
  expect(
    found(
      paid(
        "Sparkle",
        "Other",
        every(days, 9, () => 40_00),
      ),
    ),
  ).toEqual([[cadence, 40_00, dueDate]]);
});

test("a yearly premium is found from two payments", () => {
  const cover = paid("Harbour", "Bills", [
    ["2024-06-11", 480_00],
    ["2025-06-12", 515_00],
  ]);
  expect(found(cover)).toEqual([["yearly", 515_00, "2026-06-11"]]);
});

test("two subscriptions at one merchant stay apart, through a price rise and a skipped month", () => {
  const storage = monthly("03", [2_99, 2_99, 2_99, 2_99, 2_99, 2_99]).filter((_, at) => at !== 2);
  const music = monthly("09", [9_99, 9_99, 9_99, 9_99, 10_99, 10_99]);
  expect(found(paid("Orchard", "Subscriptions", [...storage, ...music]))).toEqual([
    ["monthly", 10_99, "2026-06-09"],
    ["monthly", 2_99, "2026-06-03"],
  ]);
});

test("a membership is found among other purchases at the same shop", () => {
  const orders = every(5, 30, (at) => 8_00 + ((at * 37_17) % 90_00));
  const rows = paid("Depot", "Shopping", [
    ...orders,
    ...monthly("12", [14_99, 14_99, 14_99, 14_99]),
  ]);
  expect(found(rows)).toEqual([["monthly", 14_99, "2026-06-12"]]);
});

test.each([
  ["the daily coffee", "Other", every(1, 90, () => 4_20)],
  ["the weekly grocery run", "Groceries", every(7, 20, (at) => 80_00 + ((at * 7_13) % 25_00))],
  ["Friday's pizza", "Dining", every(7, 20, () => 24_50)],
  [
    "a haircut now and then",
    "Other",
    [
      ["2026-01-06", 28_00],
      ["2026-02-12", 28_00],
      ["2026-03-21", 28_00],
      ["2026-04-29", 28_00],
    ],
  ],
  ["a subscription that stopped", "Subscriptions", monthly("04", [9_99, 9_99, 9_99], "2026-02")],
])("%s is no bill", (_, category, payments) => {
  expect(found(paid("Somewhere", category, payments))).toEqual([]);
});

test("an answer ends the suggestion, and a dismissed payment is everyday spending again", () => {
  const book = bookOf(RENT);
  const [suggestion] = suggestedBills(book, TODAY);
  expect(suggestion).toMatchObject({ merchant: "Oakwood", categoryId: CATEGORY.Housing });
  const answer = (status) => changed(book, "create", "bills", billFrom(suggestion, status));
  const verdicts = (each) =>
    [{}, { setAsideOnly: true }].map((options) =>
      isBillPayment(each, TODAY, options)(RENT[0].record),
    );

  expect(verdicts(book)).toEqual([true, false]);
  expect(verdicts(answer("set_aside"))).toEqual([true, true]);
  expect(verdicts(answer("dismissed"))).toEqual([false, false]);
  expect(suggestedBills(answer("set_aside"), TODAY)).toEqual([]);
  expect(suggestedBills(answer("dismissed"), TODAY)).toEqual([]);
});

test("payments older than the search are still known as the bill's", () => {
  const rows = paid("Oakwood", "Housing", monthly("03", new Array(40).fill(1500_00)));
  expect(isBillPayment(bookOf(rows), TODAY)(rows[0].record)).toBe(true);
});

test("the order in which rows arrive changes nothing", () => {
  const { rows } = lifeOf("salaried", 7);
  const expected = detectRepeats(bookOf(rows), "2026-04-30");
  expect(expected.length).toBeGreaterThan(3);
  fc.assert(
    fc.property(fc.shuffledSubarray(rows, { minLength: rows.length }), (shuffled) => {
      expect(detectRepeats(bookOf(structuredClone(shuffled)), "2026-04-30")).toEqual(expected);
    }),
    { seed: 1, numRuns: 5 },
  );
});
