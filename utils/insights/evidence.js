// When a card has enough data to be shown, and enough to claim a pattern.
import { monthOf, shiftMonth } from "../calendar.js";
import { meanOf, varianceOf } from "../collections.js";
import { monthsOf } from "../records/book.js";
import { coveredDays } from "./history.js";

export const DAYS_NEEDED = 14;
const LEAST_DAYS_A_SIDE = 5;

/** The N of "Needs N more days", for a card whose inputs cover this many days. */
export function daysStillNeeded(daysCovered) {
  return Math.max(0, DAYS_NEEDED - daysCovered);
}

/** The same for a card that needs only transactions. */
export function spendingDaysNeeded(book, today) {
  const current = monthOf(today);
  // A statement may start in the month before its first row.
  const oldest = shiftMonth(monthsOf(book, "transactions").at(-1) ?? current, -1);
  let days = 0;
  for (let month = current; month >= oldest && days < DAYS_NEEDED; month = shiftMonth(month, -1)) {
    days += coveredDays(book, month, today).length;
  }
  return daysStillNeeded(days);
}

/** Whether two sets of daily amounts differ by more than this many standard errors. */
export function standsApart(some, others, errors = 2) {
  if (Math.min(some.length, others.length) < LEAST_DAYS_A_SIDE) return false;
  const error = Math.sqrt(varianceOf(some) / some.length + varianceOf(others) / others.length);
  return Math.abs(meanOf(some) - meanOf(others)) > errors * error;
}
