import { billFrom, billsInMonth, suggestedDue } from "../bills/index.js";
import { budgetFor } from "../budget/index.js";
import { oncePerBookAndDay, sumOf } from "../collections.js";
import { applyWrites, putting } from "../records/book.js";

/**
 * The suggestions still due this month and what setting them aside would do, or null with none:
 * `{ repeats, due, total, remainingToday, overspend }`. `due` is dearest first.
 */
export const billOfferFor = oncePerBookAndDay((book, today) => {
  const repeats = [...new Set(suggestedDue(book, today).map(({ bill }) => bill))];
  if (repeats.length === 0 || !budgetFor(book, today)) return null;
  const asBill = (repeat) => ({ id: repeat.key, updatedAt: "", ...billFrom(repeat, "set_aside") });
  const bills = repeats.map(asBill);
  const tried = applyWrites(
    book,
    bills.map((bill) => putting("bills", bill)),
  );
  const due = billsInMonth(tried, today)
    .due.filter(({ bill }) => bills.includes(bill))
    .sort((a, b) => b.amount - a.amount);
  if (due.length === 0) return null;
  const { remainingToday, overspend } = budgetFor(tried, today);
  return {
    repeats: repeats.filter(({ key }) => due.some(({ bill }) => bill.id === key)),
    due,
    total: sumOf(due, ({ amount }) => amount),
    remainingToday,
    overspend,
  };
});
