import { lastDayOf, monthOf, shiftMonth } from "../calendar.js";
import { groupBy, sumOf } from "../collections.js";
import { findRecord, putting } from "../records/book.js";
import { naturalId } from "../records/declare.js";
import { divideIncome, spendingShares } from "./allocations.js";
import { budgetFor } from "./current.js";
import { incomeMonths, meanIncome, windowBefore } from "./income.js";
import { firstPlanMonth, planFor } from "./plan.js";

function keptId(month) {
  return naturalId("budget-months", `${month}-01`);
}

function keptBudget(book, month) {
  return findRecord(book, "budget-months", keptId(month));
}

function budgetAtClose(book, month, plan) {
  const day = lastDayOf(month);
  const income = meanIncome(incomeMonths(book, day), plan.incomeEstimate);
  const shares = spendingShares(book, windowBefore(day));
  return { periodStart: `${month}-01`, ...divideIncome(book, income, plan.savingsPercent, shares) };
}

/**
 * The budget that a month had, or null before the first plan: `{ periodStart, savingsPercent,
 * incomeBasis, savingsTarget, spendable, allocations }`.
 */
export function budgetOfMonth(book, month, today) {
  if (month === monthOf(today)) return budgetFor(book, today);
  const plan = planFor(book, month);
  if (!plan) return null;
  const kept = keptBudget(book, month);
  if (!kept) return budgetAtClose(book, month, plan);
  const shares = [...groupBy(kept.allocations, ({ categoryId }) => categoryId)].map(
    // A removed category's allocation has joined that of the one that took its rows.
    ([categoryId, parts]) => ({ categoryId, amount: sumOf(parts, ({ amount }) => amount) }),
  );
  if (kept.savingsPercent === plan.savingsPercent) return { ...kept, allocations: shares };
  // The percentage was chosen within the month, on a phone that synced only after it had closed.
  const income = { total: kept.incomeBasis, count: 1 };
  return { ...kept, ...divideIncome(book, income, plan.savingsPercent, shares) };
}

/** The closed months whose budget has not been kept yet, oldest first. */
export function monthsToKeep(book, today) {
  const months = [];
  const first = firstPlanMonth(book);
  let month = shiftMonth(monthOf(today), -1);
  for (; first && month >= first && !keptBudget(book, month); month = shiftMonth(month, -1)) {
    months.unshift(month);
  }
  return months;
}

export function keepingMonth(book, month) {
  const budget = budgetAtClose(book, month, planFor(book, month));
  return putting("budget-months", { id: keptId(month), ...budget });
}
