import { LIMITS } from "../../constants/limits.js";
import { shiftedPayments, shiftedSpending } from "../bills/index.js";
import {
  accountBehind,
  awaitsStatement,
  budgetFor,
  budgetOfMonth,
  coverageIn,
  coverageOf,
  EDGE_DAYS,
  firstPlanMonth,
  planFor,
  windowBefore,
} from "../budget/index.js";
import { lastDayOf, monthOf, shiftDay, shiftMonth } from "../calendar.js";
import { ascending, sumOf } from "../collections.js";
import { findCategory } from "../ledger/categories.js";
import { monthTotals, savedInMonth } from "../ledger/monthTotals.js";
import { roundHalfAway } from "../money.js";
import { monthsOf } from "../records/book.js";

const DIFFERENCES_SHOWN = 3;
/** In percentage points: a reachable stretch, and the most that a suggestion raises. */
const STRETCH = 2;
const LARGEST_RAISE = 5;

// A month's pay may not be in its rows: a member who tracks only spending has just the basis.
function outcomeOf(book, month, today) {
  const budget = budgetOfMonth(book, month, today);
  const { spent: inMonth, income: received } = monthTotals(book, month);
  const shifts = shiftedPayments(book, month, today);
  const shifted = sumOf(shifts, ({ amount }) => amount);
  const spent = inMonth + shifted;
  const coveredFor = (subject) => coverageIn(coverageOf(book, lastDayOf(month), subject), month);
  // A few typed purchases do not stand in for the rest of a statement that stops partway.
  const ofAll = coveredFor("allSpending");
  const covered = ofAll.extent === "none" ? coveredFor("spending") : ofAll;
  // A month before the first budget borrows today's basis.
  const basis = (budget ?? budgetFor(book, today))?.incomeBasis;
  const usesBasis =
    basis !== undefined && received === 0 && coveredFor("income").extent !== "whole";
  const income = usesBasis ? basis : received;
  const isWhole = covered.extent === "whole" && !awaitsStatement(book, month, today);
  return {
    month,
    budget,
    income,
    usesBasis,
    spent,
    shifts,
    shifted,
    leftOver: income - spent,
    covered,
    isWhole,
  };
}

function biggestDifferences(book, { month, shifts, budget: { allocations } }) {
  const spentByCategory = shiftedSpending(book, month, shifts);
  const allocated = new Map(allocations.map(({ categoryId, amount }) => [categoryId, amount]));
  return [...new Set([...allocated.keys(), ...spentByCategory.keys()])]
    .filter((categoryId) => findCategory(book, categoryId))
    .map((categoryId) => {
      const figures = {
        allocated: allocated.get(categoryId) ?? 0,
        spent: spentByCategory.get(categoryId) ?? 0,
      };
      return { categoryId, ...figures, over: figures.spent - figures.allocated };
    })
    .filter(({ over }) => over !== 0)
    .sort((a, b) => Math.abs(b.over) - Math.abs(a.over) || ascending(a.categoryId, b.categoryId))
    .slice(0, DIFFERENCES_SHOWN);
}

/** A target that keeps being missed comes down to just above what happens; a beaten one goes up. */
export function nextPercent(chosen, achieved) {
  if (achieved < chosen) return Math.min(chosen, Math.max(0, achieved) + STRETCH);
  const raise = Math.min(LARGEST_RAISE, Math.floor((achieved - chosen) / 2));
  return Math.min(LIMITS.savingsPercent, chosen + raise);
}

// Three months, so that one holiday or third paycheque does not swing it.
function suggestionAfter(book, { budget }, today) {
  const months = windowBefore(today)
    .map((month) => outcomeOf(book, month, today))
    .filter(({ isWhole }) => isWhole);
  const income = sumOf(months, (each) => each.income);
  if (income <= 0) return null;
  const achieved = roundHalfAway((100 * sumOf(months, (each) => each.leftOver)) / income);
  const percent = nextPercent(budget.savingsPercent, achieved);
  const { savingsTarget, spendable } = budgetFor(book, today, { savingsPercent: percent });
  return {
    achieved,
    savingsTarget,
    spendable,
    monthCount: months.length,
    percent,
    current: planFor(book, monthOf(today)).savingsPercent,
  };
}

/**
 * How a closed month went. `budget` is null before the member's first plan. `leftOver` is income
 * less spending and `moved` what went to savings. Only last month has a `suggestion`. `behind` is an
 * account whose data stops short of the month's end, as `{ account, through }`.
 */
export function reviewOf(book, month, today) {
  const outcome = outcomeOf(book, month, today);
  const { budget, isWhole } = outcome;
  const isLatest = month === shiftMonth(monthOf(today), -1);
  return {
    ...outcome,
    isEmpty: !monthsOf(book, "transactions").includes(month),
    behind: accountBehind(book, today, shiftDay(lastDayOf(month), -EDGE_DAYS)),
    moved: savedInMonth(book, month),
    differences: budget && isWhole ? biggestDifferences(book, outcome) : [],
    suggestion: budget && isWhole && isLatest ? suggestionAfter(book, outcome, today) : null,
  };
}

/** Every closed month since the first with a plan or a transaction, newest first. */
export function closedMonths(book, today) {
  const [first] = [firstPlanMonth(book), monthsOf(book, "transactions").at(-1)]
    .filter(Boolean)
    .sort();
  const months = [];
  for (let month = shiftMonth(monthOf(today), -1); month >= first; month = shiftMonth(month, -1)) {
    months.push(month);
  }
  return months;
}

/** Last month, if it had a budget and transactions and its review has not been put away. */
export function monthAwaitingReview(book, today) {
  const month = shiftMonth(monthOf(today), -1);
  const isDone = planFor(book, monthOf(today))?.reviewedOn >= `${monthOf(today)}-01`;
  return !isDone && planFor(book, month) && monthsOf(book, "transactions").includes(month)
    ? month
    : null;
}
