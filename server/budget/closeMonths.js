import { keepingMonth, monthsToKeep } from "../../utils/budget/index.js";
import { QUARTER_HOUR_MS } from "../../utils/durations.js";
import { recordsOf } from "../../utils/records/book.js";
import { memberDay } from "../../utils/records/types/profiles.js";
import { loadBudgetBook, PLAN_TYPES } from "./budgetBook.js";

/**
 * A hook that keeps each closed month's budget. It runs before a request's own work, so the records
 * still stand as they did when the month closed, however long ago that was.
 */
export function monthCloser() {
  const upToDate = new Set();
  let quarterHour = null;

  return async function closeMonths(ledger) {
    const current = Math.floor(Date.parse(ledger.now) / QUARTER_HOUR_MS);
    if (current !== quarterHour) upToDate.clear();
    quarterHour = current;
    if (upToDate.has(ledger.userId)) return;

    const plans = await ledger.load({ types: [...PLAN_TYPES, "budget-months"] });
    const months = monthsToKeep(plans, memberDay(plans, ledger.now));
    if (months.length === 0) {
      const hasPlan = recordsOf(plans, "budget-plans").length > 0;
      if (hasPlan && current === quarterHour) upToDate.add(ledger.userId);
      return;
    }
    const book = await loadBudgetBook(ledger, months[0]);
    await ledger.commit(months.map((month) => keepingMonth(book, month)));
    await ledger.save();
  };
}
