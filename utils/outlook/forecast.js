import {
  BILL_CATEGORIES,
  billsInMonth,
  isBillPayment,
  shiftedSpending,
  suggestedDue,
} from "../bills/index.js";
import { budgetFor, coverageOf, knownDays } from "../budget/index.js";
import { dayIn, dayOfMonth, lengthOfMonth, monthOf } from "../calendar.js";
import { addTo, sumOf } from "../collections.js";
import { monthTotals } from "../ledger/monthTotals.js";
import { roundHalfAway } from "../money.js";
import { oncePerBookAndDay } from "../remember.js";
import { everydayRate } from "./everydayRate.js";

/** A smaller gap, as a share of spendable, is well within the forecast's own error. */
const NOTABLE_GAP = 0.03;
const LEAST_DAYS_TO_WARN = 5;

function largestOverrun(byCategory, allocations, gap) {
  const overruns = allocations
    .map(({ categoryId, amount }) => ({
      categoryId,
      amount: roundHalfAway((byCategory.get(categoryId) ?? 0) - amount),
    }))
    .sort((a, b) => b.amount - a.amount);
  return { ...overruns[0], amount: Math.min(overruns[0].amount, gap) };
}

/**
 * Where the month is heading, or null without a budget: `total` is `spent`, plus `billsDue` (set
 * aside or only detected, listed in `due`), plus `everyday` for the `daysAhead` after the data ends.
 * `runOut` is `{ date, cause }` when the money will not last and there is still some left.
 */
export const forecastFor = oncePerBookAndDay((book, today) => {
  const budget = budgetFor(book, today);
  if (!budget) return null;
  const month = monthOf(today);
  const { spendable, spentSoFar: spent } = budget;
  const coverage = coverageOf(book, today);
  const days = knownDays(book, today);
  const bills = billsInMonth(book, today);
  const due = [...bills.due, ...suggestedDue(book, today)];
  const billsDue = sumOf(due, ({ amount }) => amount);
  const isBill = isBillPayment(book, today);
  const { expenseRows } = monthTotals(book, month);
  const billsPaid = sumOf(expenseRows, (row) =>
    isBill(row) || BILL_CATEGORIES.has(row.categoryId) ? -row.amount : 0,
  );
  const allowance =
    Math.max(0, spendable - billsPaid - bills.shifted - billsDue) / lengthOfMonth(month);
  const rates = everydayRate(book, today, { days, isBill, spendable, allowance });
  const perDay = Math.max(0, sumOf(rates.values()));

  // Days that a stale statement has not reached yet are forecast like those still to come.
  const lastKnown =
    days.length > 0 ? dayOfMonth(days.at(-1)) : coverage.length > 0 ? 0 : dayOfMonth(today);
  const daysAhead = lengthOfMonth(month) - lastKnown;
  const everyday = roundHalfAway(perDay * daysAhead);
  const total = spent + billsDue + everyday;
  const gap = total - spendable;

  function runOut() {
    const hasEvidence = !rates.has(null) || days.length >= LEAST_DAYS_TO_WARN;
    if (!hasEvidence || budget.left === 0 || gap <= spendable * NOTABLE_GAP) return null;
    const byCategory = shiftedSpending(book, month, bills.shifts);
    for (const { bill, amount } of due) addTo(byCategory, bill.categoryId, amount);
    rates.forEach((rate, id) => addTo(byCategory, id, rate * daysAhead));
    // The bills still due are spoken for, so it is the money beside them that runs out.
    const room = spendable - spent - billsDue;
    const lastDay = room < 0 ? 0 : lastKnown + Math.floor(room / perDay) + 1;
    return {
      date: dayIn(month, Math.max(lastDay, dayOfMonth(today))),
      cause: largestOverrun(byCategory, budget.allocations, gap),
    };
  }

  return {
    spendable,
    spent,
    due,
    billsDue,
    perDay,
    lastKnown,
    daysAhead,
    everyday,
    total,
    gap,
    runOut: runOut(),
  };
});
