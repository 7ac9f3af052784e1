// A bill that is set aside belongs to the month in which it is due, whenever it is paid. Otherwise
// rent paid on the 30th for the 1st would sink one month and hand the next one money it never had.
import { monthOf } from "../calendar.js";
import { addTo, ascending, sumOf } from "../collections.js";
import { monthTotals } from "../ledger/monthTotals.js";
import { oncePerBookAndDay } from "../remember.js";
import { standingsWith } from "./standing.js";

const settlements = oncePerBookAndDay((book, today) =>
  standingsWith("set_aside", book, today).flatMap(({ bill, payments, paidDates }) =>
    payments.map((row, index) => ({ bill, date: paidDates[index], row })),
  ),
);

/**
 * The payments that cross a month's edge, as `[{ row, amount }]`. Adding the amounts to the month's
 * spending brings in those due in it and paid in another, and takes out the reverse.
 */
export function shiftedPayments(book, month, today) {
  return settlements(book, today)
    .filter(({ date, row }) => (monthOf(date) === month) !== (monthOf(row.date) === month))
    .map(({ date, row }) => ({ row, amount: monthOf(date) === month ? -row.amount : row.amount }));
}

/**
 * The bills set aside, in today's month. `due` is `[{ bill, date, amount }]`, soonest first, and
 * adds up to `stillDue`. `payments` is `[{ bill, date, row }]` and adds up to `paid`. The month's
 * expenses are its spending, plus `shifted` (see `shiftedPayments`), plus `stillDue`.
 */
export const billsInMonth = oncePerBookAndDay((book, today) => {
  const month = monthOf(today);
  const soonestFirst = (a, b) => ascending(a.date, b.date);
  const due = standingsWith("set_aside", book, today)
    .flatMap(({ bill, owedDates, amount }) => owedDates.map((date) => ({ bill, date, amount })))
    .sort(soonestFirst);
  const payments = settlements(book, today)
    .filter(({ date }) => monthOf(date) === month)
    .sort(soonestFirst);
  const shifts = shiftedPayments(book, month, today);
  return {
    due,
    payments,
    shifts,
    stillDue: sumOf(due, ({ amount }) => amount),
    paid: sumOf(payments, ({ row }) => -row.amount),
    shifted: sumOf(shifts, ({ amount }) => amount),
  };
});

/** A month's spending by category, with its `shiftedPayments` moved in and out. The map is new. */
export function shiftedSpending(book, month, shifts) {
  const byCategory = new Map(monthTotals(book, month).spentByCategory);
  for (const { row, amount } of shifts) addTo(byCategory, row.categoryId, amount);
  return byCategory;
}
