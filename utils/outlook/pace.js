import { suggestedPaid } from "../bills/index.js";
import { budgetFor, coverageOf, knownDays } from "../budget/index.js";
import { daysApart, lengthOfMonth, monthOf } from "../calendar.js";
import { sumOf } from "../collections.js";

/** With more days than this missing, a low total shows only that the statement is old. */
const MOST_DAYS_BEHIND = 7;

function isBehind(book, today) {
  if (coverageOf(book, today).length === 0) return false;
  const lastKnown = knownDays(book, today).at(-1);
  return !lastKnown || daysApart(lastKnown, today) > MOST_DAYS_BEHIND;
}

/**
 * The month's spending against pro-rata, as `{ state, lead, earlyBills }`. `earlyBills` is what went
 * on detected bills that are not set aside. The state is "onPace", "over", "earlyBills" where those
 * explain the whole lead, or "unknown" where too little of the month is recorded to call it on pace.
 */
export function paceFor(book, today) {
  const { spentSoFar, proRata, daysLeft, joiningOffer } = budgetFor(book, today);
  const lead = spentSoFar - proRata;
  if (lead <= 0) {
    const isUnknown = joiningOffer || isBehind(book, today);
    return { state: isUnknown ? "unknown" : "onPace", lead, earlyBills: 0 };
  }
  const earlyBills = sumOf(suggestedPaid(book, today), ({ amount }) => -amount);
  const forDaysToCome = (earlyBills * (daysLeft - 1)) / lengthOfMonth(monthOf(today));
  if (lead > forDaysToCome) return { state: "over", lead, earlyBills };
  return { state: isBehind(book, today) ? "unknown" : "earlyBills", lead, earlyBills };
}
