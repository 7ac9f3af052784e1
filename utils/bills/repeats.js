import { monthOf, shiftDay } from "../calendar.js";
import { ascending } from "../collections.js";
import { oncePerBookAndDay } from "../remember.js";
import { CADENCES, cyclesAfter, datesBetween } from "./cadences.js";
import { paymentsByMerchant, seenThrough } from "./payments.js";
import { nextDateOf } from "./rhythm.js";
import { seriesAmong } from "./series.js";

/** A yearly payment must be seen twice. */
export const MONTHS_SEARCHED = 25;

// Kept against a merchant's first row, so that an edit searches only its own merchant again.
const searched = new WeakMap();

function seriesOf(rows) {
  const last = searched.get(rows[0]);
  if (last?.rows.length === rows.length && last.rows.every((row, index) => row === rows[index])) {
    return last.series;
  }
  const series = seriesAmong(rows).map((found) => ({
    ...found,
    nextDate: nextDateOf(found.payments, found.cadence),
  }));
  searched.set(rows[0], { rows, series });
  return series;
}

function repeatOf({ cadence, payments, nextDate }, book, today) {
  const last = payments.at(-1);
  const { grace, lapsesAfter, perYear } = CADENCES[cadence];
  const datesBefore = (day) => datesBetween(nextDate, cadence, nextDate, shiftDay(day, -1)).length;
  const missed = datesBefore(shiftDay(seenThrough(book, last, today), -grace));
  // Where a statement is behind, earlier months' dates are not missed, but nor are they still to come.
  const bygone = Math.min(
    datesBefore(`${monthOf(today)}-01`),
    datesBefore(shiftDay(today, -grace)),
  );
  return {
    key: payments[0].id,
    merchant: last.merchant,
    cadence,
    amount: -last.amount,
    yearlyCost: -last.amount * perYear,
    categoryId: last.categoryId,
    dueDate: cyclesAfter(nextDate, cadence, Math.max(missed, bygone)),
    stopped: missed >= (payments.length > 2 ? lapsesAfter : 1),
    payments,
  };
}

/** Running and stopped alike, dearest a year first. */
export const allRepeats = oncePerBookAndDay((book, today) =>
  [...paymentsByMerchant(book, today, MONTHS_SEARCHED).values()]
    .flatMap((rows) => (rows.length > 1 ? seriesOf(rows) : []))
    .map((series) => repeatOf(series, book, today))
    .sort((a, b) => b.yearlyCost - a.yearlyCost || ascending(a.key, b.key)),
);

/**
 * The repeating payments that are still running, dearest a year first: `{ key, merchant, cadence,
 * amount, yearlyCost, categoryId, dueDate, payments }`. `amount` is the latest price, positive;
 * `dueDate` is the next one expected; `payments` are the rows, oldest first.
 */
export function detectRepeats(book, today) {
  return allRepeats(book, today).filter((repeat) => !repeat.stopped);
}
