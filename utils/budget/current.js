import { billsInMonth } from "../bills/index.js";
import { dayOfMonth, lengthOfMonth, monthOf } from "../calendar.js";
import { sumOf } from "../collections.js";
import { monthTotals } from "../ledger/monthTotals.js";
import { purchaseDay } from "../ledger/purchaseTime.js";
import { roundHalfAway } from "../money.js";
import { profileOf } from "../records/types/profiles.js";
import { oncePerBookAndDay } from "../remember.js";
import { divideIncome, spendingShares } from "./allocations.js";
import { daysBeforeJoining } from "./coverage.js";
import { incomeMonths, meanIncome, windowBefore } from "./income.js";
import { planFor, planMonthOn } from "./plan.js";

const NOTICED_DRIFT_PERCENT = 10;

// All that does not depend on the percentage, so that moving the slider only divides again.
const factsOf = oncePerBookAndDay((book, today) => {
  const plan = planFor(book, planMonthOn(book, today));
  if (!plan) return null;
  const bills = billsInMonth(book, today);
  const { spent, expenseRows } = monthTotals(book, monthOf(today));
  const billRows = new Set([...bills.payments, ...bills.shifts].map(({ row }) => row));
  const everydaySpent = (counts) =>
    sumOf(expenseRows, (row) => (counts(row) && !billRows.has(row) ? -row.amount : 0));
  const { timezone } = profileOf(book);
  const unknownDays = daysBeforeJoining(book, today, plan.joinedOn);
  return {
    plan,
    spent,
    bills,
    unknownDays,
    months: incomeMonths(book, today),
    shares: spendingShares(book, windowBefore(today)),
    spentOnUnknownDays: Math.max(
      0,
      everydaySpent((row) => unknownDays.includes(row.date)),
    ),
    spentToday: everydaySpent((row) => row.date === today && purchaseDay(row, timezone) === today),
  };
});

/** The member's budget on a day, or null before their first plan. A percentage can be tried out. */
export function budgetFor(book, today, { savingsPercent } = {}) {
  const facts = factsOf(book, today);
  if (!facts) return null;
  const { plan, months, bills, spent, spentToday, unknownDays } = facts;
  const income = meanIncome(months, plan.incomeEstimate);
  const division = divideIncome(book, income, savingsPercent ?? plan.savingsPercent, facts.shares);
  const { incomeBasis, spendable } = division;
  const seenBasis = plan.seenBasis ?? plan.incomeEstimate;

  const monthLength = lengthOfMonth(monthOf(today));
  const daysLeft = monthLength - dayOfMonth(today) + 1;
  const perDay = (money) => Math.max(0, roundHalfAway(money / daysLeft));
  const everydayMoney = Math.max(0, spendable - bills.paid - bills.stillDue);
  const shareOf = (days) => roundHalfAway((everydayMoney * days) / monthLength);
  const joiningShare = Math.max(0, shareOf(unknownDays.length) - facts.spentOnUnknownDays);
  const spentBeforeJoining = plan.beforeJoining === "counted" ? joiningShare : 0;
  const spentSoFar = spent + bills.shifted + spentBeforeJoining;
  const monthExpenses = spentSoFar + bills.stillDue;
  const left = spendable - monthExpenses;

  return {
    periodStart: `${monthOf(today)}-01`,
    incomeEstimate: plan.incomeEstimate,
    ...division,
    incomeMonths: months,
    usesEstimate: months.every(({ counts }) => !counts),
    seenBasis,
    adjusted: Math.abs(incomeBasis - seenBasis) * 100 > seenBasis * NOTICED_DRIFT_PERCENT,
    spent,
    joiningShare,
    spentBeforeJoining,
    /** Bills paid in another month than they were due in: those of this one, less the others. */
    billsShifted: bills.shifted,
    billsStillDue: bills.stillDue,
    monthExpenses,
    left: Math.max(0, left),
    overspend: Math.max(0, -left),
    daysLeft,
    remainingToday: perDay(left),
    spentToday,
    /** Remaining today as it stood before today's spending. */
    morningFigure: perDay(left + spentToday),
    /** What to hold against `proRata`: bills that are still due have not been spent yet. */
    spentSoFar,
    proRata: bills.paid + shareOf(dayOfMonth(today)),
    joiningOffer:
      joiningShare > 0 && !plan.beforeJoining
        ? { amount: joiningShare, days: unknownDays, remainingToday: perDay(left - joiningShare) }
        : null,
  };
}

/**
 * The fields for `create("budget-plans", …)` that change this month's plan. They hold only the
 * given choices: `savingsPercent`, `incomeEstimate`, `seenBasis` or `beforeJoining`.
 */
export function planChange(book, today, choices) {
  const fields = { ...choices, periodStart: `${planMonthOn(book, today)}-01` };
  const budget = budgetFor(book, today);
  if (!budget || choices.incomeEstimate === undefined) return fields;
  // The member's own edit is no news to them, and an estimate that is not in use moves nothing.
  const seenBasis = budget.usesEstimate ? choices.incomeEstimate : budget.seenBasis;
  return { seenBasis, ...fields };
}
