// Books for budget tests: a plan, accounts with their coverage, and rows from a bank.
import fc from "fast-check";
import { BUILT_IN_CATEGORIES } from "../constants/categories.js";
import { LIMITS } from "../constants/limits.js";
import { monthOf, shiftDay } from "../utils/calendar.js";
import { row, written } from "./books.js";

export const TODAY = "2026-06-20";

export function plan(fields) {
  const defaults = { periodStart: "2026-01-01", incomeEstimate: 4000_00, savingsPercent: 20 };
  return written("budget-plans", { ...defaults, ...fields });
}

/**
 * An account and its rows, each given as `row`'s arguments. It covers `spans`, as `[from, through]`,
 * or else the days from its first row to its last.
 */
export function bankAccount(rows, { spans, type = "checking", ...fields } = {}) {
  const dates = rows.map(([date]) => date).sort();
  const covered = (spans ?? [[dates[0], dates.at(-1)]]).map(([from, through]) => ({
    from,
    through,
  }));
  const account = written("linked-accounts", { name: "Everyday", type, covered, ...fields });
  const fromBank = { accountId: account.id, source: "feed" };
  return [
    account,
    ...rows.map(([date, amount, merchant, extra]) =>
      row(date, amount, merchant, { ...fromBank, ...extra }),
    ),
  ];
}

export function pay(date, amount, fields) {
  return [date, amount, "Harbour Payroll", fields];
}

const anyAmount = fc.oneof(
  fc.integer({ min: 1, max: 900_00 }),
  fc.integer({ min: 1, max: LIMITS.amount - 1 }),
);

export const anyChoices = fc.record({
  incomeEstimate: fc.oneof(fc.constant(0), anyAmount),
  savingsPercent: fc.nat(LIMITS.savingsPercent),
});

function anyDay(today) {
  return fc.oneof(fc.nat(125), fc.nat(125), fc.nat(600)).map((age) => shiftDay(today, -age));
}

/** The fields of any transaction: income, spending, refunds, reversals and excluded rows. */
export function anyEntry(today) {
  const { oneof, constantFrom } = fc;
  return fc
    .record({
      date: anyDay(today),
      size: anyAmount,
      merchant: constantFrom("Oak Lettings", "Market", "Harbour Payroll"),
      category: oneof(
        constantFrom(...BUILT_IN_CATEGORIES),
        fc.constant(BUILT_IN_CATEGORIES.at(-2)),
      ),
      reversed: fc.nat(5).map((roll) => roll === 5),
      excluded: fc.nat(9).map((roll) => roll === 9),
    })
    .map(({ size, category, reversed, ...fields }) => ({
      ...fields,
      amount: (category.kind === "income") === reversed ? -size : size,
      type: category.kind,
      categoryId: category.id,
    }));
}

/** The writes of a plan, a bill, manual entries and up to three accounts. */
export function anyLife(today) {
  const entries = fc.array(anyEntry(today), { minLength: 1, maxLength: 25, size: "max" });
  const account = fc.record({
    rows: entries,
    type: fc.constantFrom("checking", "savings", "credit"),
    live: fc.boolean(),
  });
  return fc
    .record({
      choices: anyChoices,
      beforeJoining: fc.constantFrom(null, "counted"),
      bill: fc.record({ amount: anyAmount, dueDate: anyDay(today) }),
      manual: fc.oneof(fc.constant([]), entries),
      accounts: fc.array(account, { maxLength: 3 }),
    })
    .map(({ choices, beforeJoining, bill, manual, accounts }) => [
      plan({ ...choices, beforeJoining, periodStart: `${monthOf(today)}-01`, joinedOn: today }),
      written("bills", { merchant: "Oak Lettings", ...bill }),
      ...manual.map((fields) => written("transactions", fields)),
      ...accounts.flatMap(({ rows, ...fields }) =>
        bankAccount(
          rows.map((each) => [each.date, each.amount, each.merchant, each]),
          fields,
        ),
      ),
    ]);
}
