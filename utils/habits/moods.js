import { shiftDay } from "../calendar.js";
import { HOUR_MS } from "../durations.js";
import { recordsOn } from "./days.js";

const LINK_MS = 2 * HOUR_MS;

export function latestCheckIn(book, day) {
  return recordsOn(book, "check-ins", day)[0] ?? null;
}

/** The record of a type with `at` that is nearest a purchase with a known time, within two hours. */
export function nearestTo(book, row, type, fits = () => true) {
  if (!row.timeKnown) return null;
  const distance = ({ at }) => Math.abs(Date.parse(at) - Date.parse(row.postedAt));
  // A bank may date a purchase days after it was made, so the search follows the time.
  const near = [-1, 0, 1]
    .flatMap((step) => recordsOn(book, type, shiftDay(row.postedAt.slice(0, 10), step)))
    .filter((record) => distance(record) <= LINK_MS && fits(record));
  return near.sort((a, b) => distance(a) - distance(b))[0] ?? null;
}

export function linkedCheckIn(book, row) {
  return nearestTo(book, row, "check-ins");
}
