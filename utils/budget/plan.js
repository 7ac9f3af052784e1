import { monthOf } from "../calendar.js";
import { ascending } from "../collections.js";
import { recordsOf } from "../records/book.js";
import { oncePerObject } from "../remember.js";

export const DEFAULT_SAVINGS_PERCENT = 20;

const NOTHING_CHOSEN = {
  incomeEstimate: null,
  savingsPercent: DEFAULT_SAVINGS_PERCENT,
  seenBasis: null,
  joinedOn: null,
  beforeJoining: null,
};

// Each month's choices laid over those before it, oldest first.
const plansInForce = oncePerObject((stored) => {
  let plan = NOTHING_CHOSEN;
  return [...stored]
    .sort((a, b) => ascending(a.periodStart, b.periodStart))
    .map((choices) => {
      const made = Object.entries(choices).filter(([, value]) => value !== null);
      plan = { ...plan, ...Object.fromEntries(made) };
      return plan;
    })
    .filter(({ incomeEstimate }) => incomeEstimate !== null);
});

/** The choices in force in a month, or null before the member's first plan. */
export function planFor(book, month) {
  const plans = plansInForce(recordsOf(book, "budget-plans"));
  return plans.filter(({ periodStart }) => monthOf(periodStart) <= month).pop() ?? null;
}

export function firstPlanMonth(book) {
  const [first] = plansInForce(recordsOf(book, "budget-plans"));
  return first ? monthOf(first.periodStart) : null;
}

/** The month whose plan holds today. Flying west can put today before the first plan's month. */
export function planMonthOn(book, today) {
  const first = firstPlanMonth(book);
  return first && first > monthOf(today) ? first : monthOf(today);
}
