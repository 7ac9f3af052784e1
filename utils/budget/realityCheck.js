// Holds a savings percentage against what the member has really been doing.
import { CATEGORY } from "../../constants/categories.js";
import { CADENCES, HOUSEHOLD_CATEGORIES, standingsWith, suggestedBills } from "../bills/index.js";
import { addTo, sumOf } from "../collections.js";
import { findCategory } from "../ledger/categories.js";
import { monthTotals, savedInMonth } from "../ledger/monthTotals.js";
import { roundHalfAway } from "../money.js";
import { oncePerBookAndDay } from "../remember.js";
import { apportion, spendingShares } from "./allocations.js";
import { coverageOf, coversMonth } from "./coverage.js";
import { incomeMonths, windowBefore } from "./income.js";
import { awaitsStatement } from "./recorded.js";

/** Bills over an allocation by less than this share of spendable are no news. */
const NOTICEABLE_EXCESS = 0.01;

const totalOf = (amounts) => sumOf(amounts, ({ amount }) => amount);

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
  const partlyKnown = wholeMonths(book, today, "spending").filter(
    (month) => !awaitsStatement(book, month, today),
  );
  const months = fullyKnown.length > 0 ? fullyKnown : partlyKnown;
  const usual = spendingShares(book, months)
    .filter(({ amount }) => amount > 0)
    .map((share) => ({ ...share, amount: roundHalfAway(share.amount / months.length) }));
  return { saved: savingRecord(book, today, fullyKnown), usual, bills: monthlyBills(book, today) };
});

function amountIn(amounts, categoryId) {
  return amounts.find((each) => each.categoryId === categoryId)?.amount ?? 0;
}

// Nobody cuts their rent by a tenth, so bills give way only once everything else is gone.
function targetsFor(usual, bills, shortfall) {
  const fixed = usual.map(({ categoryId, amount }) => {
    const billed = categoryId === CATEGORY.Subscriptions ? 0 : amountIn(bills, categoryId);
    return {
      categoryId,
      amount: HOUSEHOLD_CATEGORIES.has(categoryId) ? amount : Math.min(amount, billed),
    };
  });
  const flexible = usual.map((each, at) => ({ ...each, amount: each.amount - fixed[at].amount }));
  const fromFlexible = Math.min(shortfall, totalOf(flexible));
  const take = (total, shares) => (total > 0 ? apportion(total, shares) : []);
  const cuts = [take(fromFlexible, flexible), take(shortfall - fromFlexible, fixed)];
  return usual.map(({ categoryId, amount }) => ({
    categoryId,
    amount: amount - sumOf(cuts, (each) => amountIn(each, categoryId)),
  }));
}

function excessesOver(limits, amounts, book) {
  return amounts
    .map(({ categoryId, amount }) => {
      const limit = amountIn(limits, categoryId);
      return { category: findCategory(book, categoryId), amount, limit, excess: amount - limit };
    })
    .filter(({ category, excess }) => category && excess > 0)
    .sort((a, b) => b.excess - a.excess);
}

/**
 * `saved`: the monthly average kept and moved to savings, or null without a whole month.
 * `cuts`: what a usual month must give up to fit spendable. `billsOver`: the categories whose bills
 * alone pass their allocation. Both hold `{ category, amount, limit, excess }`.
 */
export function realityCheck(book, today, { spendable, allocations }) {
  const { saved, usual, bills } = habitsOf(book, today);
  const shortfall = Math.max(0, totalOf(usual) - spendable);
  return {
    saved,
    usualSpending: totalOf(usual),
    shortfall,
    cuts: excessesOver(targetsFor(usual, bills, shortfall), usual, book),
    billsTotal: totalOf(bills),
    billsExceedSpendable: totalOf(bills) > spendable,
    billsOver: excessesOver(allocations, bills, book).filter(
      ({ excess }) => excess >= spendable * NOTICEABLE_EXCESS,
    ),
  };
}
