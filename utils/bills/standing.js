// Where each of the member's bills stands: what paid it, what is owed, and whether it has stopped.
import { daysApart, lastDayOf, monthOf, shiftDay, shiftMonth } from "../calendar.js";
import { ascending } from "../collections.js";
import { ruleOutcome } from "../ledger/merchantRules.js";
import { recordsOf } from "../records/book.js";
import { oncePerBookAndDay } from "../remember.js";
import { CADENCES, cycleLength, cyclesAfter, datesBetween } from "./cadences.js";
import { matchPayments } from "./matching.js";
import { paymentsByMerchant, seenThrough } from "./payments.js";

const MONTHS_MATCHED = 14;
const UNSEEN_LAPSE_DAYS = 180;

function scheduleOf(bill, book, month) {
  const margin = Math.ceil(cycleLength(bill.cadence)) + 3;
  const from = shiftDay(`${shiftMonth(month, 1 - MONTHS_MATCHED)}-01`, -margin);
  const name = bill.payee ?? bill.merchant;
  return {
    bill,
    names: [name, ruleOutcome(book, name).merchant],
    dates: datesBetween(bill.dueDate, bill.cadence, from, shiftDay(lastDayOf(month), 2 * margin)),
  };
}

function standingOf({ bill, dates, paidBy }, book, today) {
  const { grace, lapsesAfter } = CADENCES[bill.cadence];
  const paidDates = dates.filter((date) => paidBy.has(date));
  const lastPaid = paidDates.at(-1) ?? "";
  const payments = paidDates.map((date) => paidBy.get(date));
  const last = payments.at(-1);
  const open = dates.filter(
    (date) => date >= bill.dueDate && date > (bill.skippedThrough ?? "") && !paidBy.has(date),
  );
  const firstOfMonth = `${monthOf(today)}-01`;

  // A bill that has never shown up may be paid in cash, so it stays counted to its month's end.
  const overdueBefore = last ? shiftDay(seenThrough(book, last, today), -grace) : firstOfMonth;
  const missed = open.filter((date) => date > lastPaid && date < overdueBefore);
  const lapsed = last
    ? missed.length >= lapsesAfter
    : daysApart(missed[0] ?? today, today) > UNSEEN_LAPSE_DAYS;
  const awaited = open.filter((date) => date >= overdueBefore && date >= firstOfMonth);
  const afterSchedule = cyclesAfter(dates.at(-1), bill.cadence, 1);
  return {
    bill,
    payments,
    paidDates,
    lapsed,
    // The bill's own amount holds until a payment since its due date gives a newer price.
    amount: lastPaid >= bill.dueDate ? -last.amount : bill.amount,
    owedDates: lapsed ? [] : awaited.filter((date) => date <= lastDayOf(monthOf(today))),
    nextDate: awaited[0] ?? (bill.dueDate > afterSchedule ? bill.dueDate : afterSchedule),
  };
}

// Two offline phones may each answer for the same suggestion; the later answer holds.
function distinctBills(book) {
  const keyOf = ({ id, detected, merchant, cadence, dueDate, amount }) =>
    detected ? [merchant, cadence, dueDate, amount].join() : id;
  const oldestFirst = [...recordsOf(book, "bills")].sort((a, b) =>
    ascending(a.updatedAt, b.updatedAt),
  );
  return [...new Map(oldestFirst.map((bill) => [keyOf(bill), bill])).values()];
}

/**
 * For every bill, dismissed ones too: `{ bill, payments, paidDates, lapsed, amount, owedDates,
 * nextDate }`. Each of `payments` is the row that paid the same place in `paidDates`.
 */
export const billStandings = oncePerBookAndDay((book, today) => {
  const schedules = distinctBills(book).map((bill) => scheduleOf(bill, book, monthOf(today)));
  if (schedules.length === 0) return [];
  return matchPayments(schedules, paymentsByMerchant(book, today, MONTHS_MATCHED)).map((schedule) =>
    standingOf(schedule, book, today),
  );
});

/** The standings of the bills that are "set_aside", or "dismissed". */
export function standingsWith(status, book, today) {
  return billStandings(book, today).filter(({ bill }) => bill.status === status);
}
