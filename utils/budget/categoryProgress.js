import { billsInMonth, shiftedSpending, suggestedPaid } from "../bills/index.js";
import { dayOfMonth, lengthOfMonth, monthOf } from "../calendar.js";
import { sumOf } from "../collections.js";
import { categoriesOf } from "../ledger/categories.js";
import { spentBy } from "../ledger/counting.js";
import { roundHalfAway } from "../money.js";

/**
 * This month's spending against each allocation, overspent first. `proRata` is where spending would
 * stand today, with bills as paid and the rest at an even pace.
 * Categories with nothing to show are left out.
 */
export function categoryProgress(book, today, allocations) {
  const month = monthOf(today);
  const bills = billsInMonth(book, today);
  const spentByCategory = shiftedSpending(book, month, bills.shifts);
  const billRows = [...bills.payments.map(({ row }) => row), ...suggestedPaid(book, today)];
  const allocatedTo = new Map(allocations.map(({ categoryId, amount }) => [categoryId, amount]));
  const progressOf = (category) => {
    const allocated = allocatedTo.get(category.id) ?? 0;
    const spent = spentByCategory.get(category.id) ?? 0;
    const paid = sumOf(billRows, (row) => spentBy(row, category.id));
    const due = sumOf(bills.due, (each) =>
      each.bill.categoryId === category.id ? each.amount : 0,
    );
    const everyday = Math.max(0, allocated - paid - due);
    const proRata = paid + roundHalfAway((everyday * dayOfMonth(today)) / lengthOfMonth(month));
    return { category, allocated, spent, due, proRata, over: Math.max(0, spent - allocated) };
  };
  return categoriesOf(book)
    .map(progressOf)
    .filter(({ allocated, spent, due }) => allocated || spent || due)
    .sort((a, b) => b.over - a.over || b.allocated - a.allocated);
}
