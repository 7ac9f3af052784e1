// Where each of the member's bills stands: what paid it, what is owed, and whether it has stopped.
import { daysApart, lastDayOf, monthOf, shiftDay, shiftMonth } from "../calendar.js";
import { sumOf } from "../collections.js";
import { ruleOutcome } from "../ledger/merchantRules.js";
import { recordsOf } from "../records/book.js";
import { CADENCES, cycleLength, cyclesAfter, datesBetween } from "./cadences.js";
import { matchPayments } from "./matching.js";
import { paymentsByMerchant, seenThrough } from "./payments.js";
import { oncePerBookAndDay } from "./remember.js";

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
  // Last month's is carried over only while it could still be on its way.
  const carriedFrom = last && seenThrough(book, last, today) >= shiftDay(firstOfMonth, -1);
  const awaited = open.filter(
    (date) =>
      date >= overdueBefore &&
      (date >= firstOfMonth || (carriedFrom && daysApart(date, today) <= grace)),
  );
  return {
    bill,
    payments,
    lapsed,
    // The bill's own amount holds until a payment since its due date gives a newer price.
    amount: lastPaid >= bill.dueDate ? -last.amount : bill.amount,
    owedDates: lapsed ? [] : awaited.filter((date) => date <= lastDayOf(monthOf(today))),
    nextDate:
      awaited[0] ??
      (bill.dueDate > today ? bill.dueDate : cyclesAfter(dates.at(-1), bill.cadence, 1)),
  };
}

/** For every bill, dismissed ones too: `{ bill, payments, lapsed, amount, owedDates, nextDate }`. */
export const billStandings = oncePerBookAndDay((book, today) => {
  const schedules = recordsOf(book, "bills").map((bill) => scheduleOf(bill, book, monthOf(today)));
  if (schedules.length === 0) return [];
  return matchPayments(schedules, paymentsByMerchant(book, today, MONTHS_MATCHED)).map((schedule) =>
    standingOf(schedule, book, today),
  );
});

/**
 * The bills set aside, in today's month. `due` is `[{ bill, date, amount }]`, soonest first, and
 * adds up to `stillDue`. `payments` is `[{ bill, row }]` and adds up to `paid`, which is already
 * part of the month's spending.
 */
export const billsInMonth = oncePerBookAndDay((book, today) => {
  const setAside = billStandings(book, today).filter(({ bill }) => bill.status === "set_aside");
  const due = setAside
    .flatMap(({ bill, owedDates, amount }) => owedDates.map((date) => ({ bill, date, amount })))
    .sort((a, b) => daysApart(b.date, a.date));
  const payments = setAside
    .flatMap(({ bill, payments: rows }) => rows.map((row) => ({ bill, row })))
    .filter(({ row }) => monthOf(row.date) === monthOf(today))
    .sort((a, b) => daysApart(a.row.date, b.row.date));
  return {
    due,
    payments,
    stillDue: sumOf(due, ({ amount }) => amount),
    paid: sumOf(payments, ({ row }) => -row.amount),
  };
});
