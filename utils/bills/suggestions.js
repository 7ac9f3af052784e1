// Joins what was detected with what the member answered.
import { lastDayOf, monthOf, shiftMonth } from "../calendar.js";
import { groupBy } from "../collections.js";
import { merchantKey } from "../ledger/merchantKey.js";
import { oncePerBookAndDay } from "../remember.js";
import { datesBetween } from "./cadences.js";
import { BILL_CATEGORIES, ratioOf } from "./payments.js";
import { allRepeats, MONTHS_SEARCHED } from "./repeats.js";
import { billStandings, standingsWith } from "./standing.js";

const OLD_PRICE = 1.3;
const RECENT_PAYMENTS = 3;

// Each repeat with the member's answer: "set_aside", "dismissed", or null.
const answeredRepeats = oncePerBookAndDay((book, today) => {
  const answers = new Map(
    billStandings(book, today).flatMap(({ bill, payments }) =>
      payments.map((row) => [row.id, bill.status]),
    ),
  );
  return allRepeats(book, today).map((repeat) => {
    const recent = repeat.payments.slice(-RECENT_PAYMENTS).reverse();
    return { repeat, answer: recent.map((row) => answers.get(row.id)).find(Boolean) ?? null };
  });
});

/** The running repeats that the member has neither set aside nor dismissed. */
export const suggestedBills = oncePerBookAndDay((book, today) =>
  answeredRepeats(book, today)
    .filter(({ repeat, answer }) => !answer && !repeat.stopped)
    .map(({ repeat }) => repeat),
);

/** What the suggestions still take this month, as `billsInMonth` lists it for bills set aside. */
export function suggestedDue(book, today) {
  const month = monthOf(today);
  return suggestedBills(book, today).flatMap((bill) =>
    datesBetween(bill.dueDate, bill.cadence, bill.dueDate, lastDayOf(month))
      .filter((date) => monthOf(date) === month)
      .map((date) => ({ bill, date, amount: bill.amount })),
  );
}

/** The rows that paid a suggestion this month. */
export function suggestedPaid(book, today) {
  return suggestedBills(book, today).flatMap(({ payments }) =>
    payments.filter(({ date }) => monthOf(date) === monthOf(today)),
  );
}

/** The fields of the bill that answers a suggestion. */
export function billFrom({ merchant, amount, cadence, dueDate, categoryId }, status) {
  return { merchant, amount, cadence, dueDate, categoryId, status, detected: true };
}

/**
 * `(row) => boolean`, for a row of any month: whether it paid a bill that is set aside, or one that
 * was detected and not dismissed. With `setAsideOnly`, only the former.
 */
export function isBillPayment(book, today, { setAsideOnly = false } = {}) {
  const series = [
    ...standingsWith("set_aside", book, today),
    ...answeredRepeats(book, today)
      .filter(({ answer }) => answer === "set_aside" || !(answer || setAsideOnly))
      .map(({ repeat }) => repeat),
  ].filter(({ payments }) => payments.length > 0);
  const ids = new Set(series.flatMap(({ payments }) => payments.map((row) => row.id)));

  // Months older than the search are judged by category, or by merchant and price.
  const searchedFrom = shiftMonth(monthOf(today), 1 - MONTHS_SEARCHED);
  const earliest = groupBy(
    series.map(({ payments }) => payments[0]),
    (row) => merchantKey(row.merchant),
  );
  const isOldPayment = (row) =>
    row.amount < 0 &&
    ((!setAsideOnly && BILL_CATEGORIES.has(row.categoryId)) ||
      (earliest.get(merchantKey(row.merchant)) ?? []).some(
        (first) => ratioOf(first.amount, row.amount) <= OLD_PRICE,
      ));
  return (row) => ids.has(row.id) || (row.date < searchedFrom && isOldPayment(row));
}
