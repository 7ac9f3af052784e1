import { budgetFor, budgetOfMonth, coverageOf, coversMonth, planFor } from "../budget/index.js";
import { lastDayOf, monthOf, monthsEndingWith } from "../calendar.js";
import { meanOf, sumOf } from "../collections.js";
import { monthTotals } from "../ledger/monthTotals.js";
import { roundHalfAway } from "../money.js";
import { oncePerBookAndDay } from "../remember.js";
import { latestMonth, monthExtent, monthsThrough } from "./history.js";
import { spentIn } from "./spending.js";

/** The months of a chart. It ends with this month, unless the data stopped before the last one. */
function chartMonths(book, today, count, endsWith) {
  const isGap = (month) => monthExtent(book, month, today).state === "gap";
  const stopped = monthsEndingWith(monthOf(today), 2).every(isGap);
  const last = endsWith ?? (stopped ? latestMonth(book, today) : monthOf(today));
  return count === "all" ? monthsThrough(book, last) : monthsEndingWith(last, count);
}

const todaysBudget = oncePerBookAndDay(budgetFor);

// Months from before the member's first budget are held against today's.
function yardstickFor(book, month, today) {
  return budgetOfMonth(book, month, today) ?? todaysBudget(book, today);
}

/** What the budget allowed: the spendable amount, or a category's allocation. */
export function allowanceIn(book, month, today, { categoryId, accountId, merchant } = {}) {
  if (accountId || merchant) return null;
  const budget = yardstickFor(book, month, today);
  if (!budget) return null;
  if (!categoryId) return budget.spendable;
  return budget.allocations.find((each) => each.categoryId === categoryId)?.amount ?? null;
}

/**
 * `{ months, average }`. Each month is `{ month, state, from, through, spent, allowance }`, and a gap
 * has null for both amounts. The average is of whole months only, or null without one.
 */
export function spendingTrend(book, today, { count = 6, endsWith, ...scope } = {}) {
  const months = chartMonths(book, today, count, endsWith).map((month) => {
    const extent = monthExtent(book, month, today, scope.accountId);
    if (extent.state === "gap") return { month, ...extent, spent: null, allowance: null };
    const spent = spentIn(book, month, today, scope);
    return { month, ...extent, spent, allowance: allowanceIn(book, month, today, scope) };
  });
  const whole = months.filter(({ state }) => state === "whole").map(({ spent }) => spent);
  return { months, average: whole.length > 0 ? roundHalfAway(meanOf(whole)) : null };
}

function flowOf(income, spent) {
  return { income, spent, kept: income - spent, rate: income > 0 ? 1 - spent / income : null };
}

/**
 * Income beside spending over all accounts, by month and for the whole months together. `rate` is
 * the share of income that was not spent. Half a month of pay, or a card's cash back, says nothing
 * of it, so only months whose income is wholly known have one.
 */
export function incomeAndSpending(book, today, count = 6) {
  const shown = chartMonths(book, today, count);
  // As of the chart's end, since a history that stopped years ago has no recent pay to go by.
  const [asOf] = [today, lastDayOf(shown.at(-1))].sort();
  const coverage = coverageOf(book, asOf, "income");
  const months = shown.map((month) => {
    const { state } = monthExtent(book, month, today);
    const { income, incomeRows, spent } = monthTotals(book, month);
    const typedIn = incomeRows.some(({ source }) => source === "manual");
    const known = state === "whole" && (typedIn || coversMonth(coverage, month));
    const target = (planFor(book, month) ?? todaysBudget(book, today))?.savingsPercent ?? null;
    return { month, state, known, target, ...flowOf(income, spent), ...(!known && { rate: null }) };
  });
  const whole = months.filter(({ known }) => known);
  const sum = (field) => sumOf(whole, (month) => month[field]);
  return { months, together: { count: whole.length, ...flowOf(sum("income"), sum("spent")) } };
}
