import { planChange } from "../../utils/budget/index.js";
import { closedMonths, monthAwaitingReview, reviewOf } from "../../utils/outlook/index.js";
import { useBook, useRecordActions, useToday } from "../store";

/** The review of a closed month, or null for any other text, with the months that can be browsed. */
export function useMonthReview(month) {
  const book = useBook();
  const today = useToday();
  const { create } = useRecordActions();
  const months = closedMonths(book, today);
  const reviewFor = (each) => reviewOf(book, each, today);
  return {
    book,
    months,
    reviewFor,
    review: months.includes(month) ? reviewFor(month) : null,
    isAwaited: monthAwaitingReview(book, today) === month,
    /** Puts the review away, with any new choices for this month's plan. */
    finish: (choices) =>
      create("budget-plans", planChange(book, today, { ...choices, reviewedOn: today })),
  };
}
