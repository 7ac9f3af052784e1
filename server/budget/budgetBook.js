import { HISTORY_MONTHS } from "../../constants/limits.js";
import { shiftMonth } from "../../utils/calendar.js";

export const PLAN_TYPES = ["profiles", "budget-plans"];

/** Loads what the budget rules read for the months from `month` on. */
export function loadBudgetBook(ledger, month) {
  return ledger.load({
    types: [...PLAN_TYPES, "categories", "linked-accounts", "bills", "merchant-rules"],
    months: [{ type: "transactions", from: shiftMonth(month, 1 - HISTORY_MONTHS) }],
  });
}
