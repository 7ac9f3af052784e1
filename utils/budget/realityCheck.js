// Holds a savings percentage against what the member has really been doing.
import { CADENCES, standingsWith, suggestedBills } from "../bills/index.js";
import { addTo, sumOf } from "../collections.js";
import { findCategory } from "../ledger/categories.js";
import { monthTotals, savedInMonth } from "../ledger/monthTotals.js";
import { roundHalfAway } from "../money.js";
import { oncePerBookAndDay } from "../remember.js";
import { spendingShares } from "./allocations.js";
import { coverageOf, coversMonth } from "./coverage.js";
import { incomeMonths, windowBefore } from "./income.js";

function wholeMonths(book, today, subject) {
  const coverage = coverageOf(book, today, subject);
  return windowBefore(today).filter((month) => coversMonth(coverage, month));
}

function savingRecord(book, today, fullyKnown) {
  const months = incomeMonths(book, today)
    .filter(({ month, counts }) => counts && fullyKnown.includes(month))
    .map(({ month, total: income }) => ({
      month,
      income,
      kept: income - monthTotals(book, month).spent,
      moved: savedInMonth(book, month),
    }));
  if (months.length === 0) return null;
  const total = (field) => sumOf(months, (month) => month[field]);
  return {
    months,
    kept: roundHalfAway(total("kept") / months.length),
    moved: roundHalfAway(total("moved") / months.length),
    percent: total("income") > 0 ? roundHalfAway((total("kept") * 100) / total("income")) : null,
  };
}

function monthlyBills(book, today) {
  const running = standingsWith("set_aside", book, today)
    .filter(({ lapsed }) => !lapsed)
    .map(({ bill, amount }) => ({ ...bill, amount }));
  const totals = new Map();
  for (const { categoryId, amount, cadence } of [...running, ...suggestedBills(book, today)]) {
    addTo(totals, categoryId, roundHalfAway((amount * CADENCES[cadence].perYear) / 12));
  }
  return [...totals].map(([categoryId, amount]) => ({ categoryId, amount }));
}

const habitsOf = oncePerBookAndDay((book, today) => {
  const fullyKnown = wholeMonths(book, today, "allSpending");
  const months = fullyKnown.length > 0 ? fullyKnown : wholeMonths(book, today, "spending");
  const usual = spendingShares(book, months)
    .filter(({ amount }) => amount > 0)
    .map((share) => ({ ...share, amount: roundHalfAway(share.amount / months.length) }));
  return { saved: savingRecord(book, today, fullyKnown), usual, bills: monthlyBills(book, today) };
});

/**
 * `saved`: the monthly average kept and moved to savings, or null without a whole month.
 * `cuts`: the categories whose usual month is over their allocation, when the total is too.
 * `billsOver`: those whose bills alone are. Both hold `{ category, amount, allocated, excess }`.
 */
export function realityCheck(book, today, { spendable, allocations }) {
  const { saved, usual, bills } = habitsOf(book, today);
  const allocatedTo = new Map(allocations.map(({ categoryId, amount }) => [categoryId, amount]));
  const overAllocation = (amounts) =>
    amounts
      .map(({ categoryId, amount }) => {
        const allocated = allocatedTo.get(categoryId) ?? 0;
        const category = findCategory(book, categoryId);
        return { category, amount, allocated, excess: amount - allocated };
      })
      .filter(({ category, excess }) => category && excess > 0)
      .sort((a, b) => b.excess - a.excess);
  const usualSpending = sumOf(usual, ({ amount }) => amount);
  const billsTotal = sumOf(bills, ({ amount }) => amount);
  return {
    saved,
    usualSpending,
    shortfall: Math.max(0, usualSpending - spendable),
    cuts: usualSpending > spendable ? overAllocation(usual) : [],
    billsTotal,
    billsExceedSpendable: billsTotal > spendable,
    billsOver: overAllocation(bills),
  };
}
