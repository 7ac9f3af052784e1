import { billFrom, billsInMonth, suggestedBills } from "../bills/index.js";
import { budgetFor } from "../budget/index.js";
import { monthOf } from "../calendar.js";
import { sumOf } from "../collections.js";
import { applyWrites, putting } from "../records/book.js";
import { oncePerBookAndDay } from "../remember.js";

function withSetAside(book, repeats) {
  const asBill = (repeat) => ({ id: repeat.key, updatedAt: "", ...billFrom(repeat, "set_aside") });
  return applyWrites(
    book,
    repeats.map((repeat) => putting("bills", asBill(repeat))),
  );
}

/**
 * The suggestions that today's figure does not count yet and what setting them aside would do, or
 * null with none: `{ repeats, uncounted, total, alreadyPaid, remainingToday, overspend }`.
 * `uncounted` is `[{ bill, date, amount, paidOn }]`, dearest first: those still due, and those paid
 * last month. `repeats` also holds the month's other bills, which `alreadyPaid` counts.
 */
export const billOfferFor = oncePerBookAndDay((book, today) => {
  const suggested = suggestedBills(book, today);
  if (suggested.length === 0 || !budgetFor(book, today)) return null;
  const { due, payments } = billsInMonth(withSetAside(book, suggested), today);
  const paidAhead = payments
    .filter(({ row }) => monthOf(row.date) < monthOf(today))
    .map(({ bill, date, row }) => ({ bill, date, amount: -row.amount, paidOn: row.date }));
  const suggestedAmong = (items) =>
    suggested.filter(({ key }) => items.some(({ bill }) => bill.id === key));
  const uncounted = [...due, ...paidAhead]
    .filter((item) => suggestedAmong([item]).length > 0)
    .sort((a, b) => b.amount - a.amount);
  if (uncounted.length === 0) return null;
  const repeats = suggestedAmong([...due, ...payments]);
  const alreadyPaid = repeats.length - suggestedAmong(uncounted).length;
  const { remainingToday, overspend } = budgetFor(withSetAside(book, repeats), today);
  const total = sumOf(uncounted, ({ amount }) => amount);
  return { repeats, uncounted, total, alreadyPaid, remainingToday, overspend };
});
