import { suggestedPaid } from "../bills/index.js";
import { budgetFor, coverageOf, knownDays } from "../budget/index.js";
import { lengthOfMonth, monthOf } from "../calendar.js";
import { sumOf } from "../collections.js";

/**
 * The month's spending against pro-rata, as `{ state, lead, earlyBills }`. `earlyBills` is what went
 * on detected bills that are not set aside. The state is "onPace", "over", "earlyBills" where those
 * explain the whole lead, or "unknown" where too little of the month is recorded to call it on pace.
 */
export function paceFor(book, today) {
  const { spentSoFar, proRata, daysLeft, joiningOffer } = budgetFor(book, today);
  const lead = spentSoFar - proRata;
  if (lead <= 0) {
    const isBehind = coverageOf(book, today).length > 0 && knownDays(book, today).length === 0;
    return { state: isBehind || joiningOffer ? "unknown" : "onPace", lead, earlyBills: 0 };
  }
  const earlyBills = sumOf(suggestedPaid(book, today), ({ amount }) => -amount);
  const forDaysToCome = (earlyBills * (daysLeft - 1)) / lengthOfMonth(monthOf(today));
  return { state: lead <= forDaysToCome ? "earlyBills" : "over", lead, earlyBills };
}
