import { standingsWith } from "../bills/index.js";
import { monthOf, shiftMonth } from "../calendar.js";
import { groupBy } from "../collections.js";
import { countsAs } from "../ledger/counting.js";
import { purchaseDay } from "../ledger/purchaseTime.js";
import { recordsIn } from "../records/book.js";
import { profileOf } from "../records/types/profiles.js";
import { oncePerBookAndDay, oncePerKey, oncePerObject } from "../remember.js";

const byDay = oncePerObject((records) => groupBy(records, ({ date }) => date));

/** One day's records of a dated type, newest first. */
export function recordsOn(book, type, day) {
  return byDay(recordsIn(book, type, monthOf(day))).get(day) ?? [];
}

const byPurchaseDay = oncePerKey((zone) =>
  oncePerObject((rows) => groupBy(rows, (row) => purchaseDay(row, zone))),
);

/** The transactions made on a day, also those that the bank dates in the next month. */
export function transactionsOn(book, day) {
  const groupsOf = byPurchaseDay(profileOf(book).timezone);
  return [1, 0].flatMap(
    (ahead) =>
      groupsOf(recordsIn(book, "transactions", shiftMonth(monthOf(day), ahead))).get(day) ?? [],
  );
}

export function purchasesOn(book, day) {
  return transactionsOn(book, day).filter((row) => countsAs(row) === "expense" && row.amount < 0);
}

export function impulsesOn(book, day, outcome) {
  return recordsOn(book, "impulse-events", day).filter((event) => event.outcome === outcome);
}

/** The payments of bills that are set aside say nothing of mood, sleep or habit. */
export const billPaymentIds = oncePerBookAndDay(
  (book, today) =>
    new Set(
      standingsWith("set_aside", book, today).flatMap(({ payments }) =>
        payments.map(({ id }) => id),
      ),
    ),
);
