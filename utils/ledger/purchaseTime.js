// A bank may date a row days after the purchase. Where its time is known, so is its real day.
import { wallClock } from "../calendar.js";
import { oncePerKey, oncePerObject } from "../remember.js";

const clocks = oncePerKey((zone) => oncePerObject((row) => wallClock(row.postedAt, zone)));

/** `{ day, minutes }` on the member's clock, for a row whose time is known. */
export function purchaseClock(row, zone) {
  return clocks(zone)(row);
}

/** The day for figures about behaviour. Totals for a month go by the row's date. */
export function purchaseDay(row, zone) {
  const day = row.timeKnown ? purchaseClock(row, zone).day : row.date;
  return day < row.date ? day : row.date;
}
