import { dayOfMonth } from "../calendar.js";
import { addTo, sumOf } from "../collections.js";
import { recordsIn } from "../records/book.js";
import { oncePerObject } from "../remember.js";
import { countsAs, partsOf, savedBy } from "./counting.js";

const totalsOf = oncePerObject((rows) => {
  const counted = { expense: [], income: [], saving: [] };
  const spentByCategory = new Map();
  const spentByDay = new Array(32).fill(0);
  for (const row of rows) counted[countsAs(row)]?.push(row);
  for (const row of counted.expense) {
    spentByDay[dayOfMonth(row.date)] -= row.amount;
    for (const part of partsOf(row)) addTo(spentByCategory, part.categoryId, -part.amount);
  }
  return {
    expenseRows: counted.expense,
    incomeRows: counted.income,
    savingRows: counted.saving,
    spent: sumOf(spentByDay),
    income: sumOf(counted.income, (row) => row.amount),
    spentByCategory,
    spentByDay,
  };
});

/**
 * A month's rows by what they count as, and their totals. Spending is positive and net of refunds,
 * and `spentByDay` is indexed by the day of the month. Worked out again only when the month changes.
 */
export function monthTotals(book, month) {
  return totalsOf(recordsIn(book, "transactions", month));
}

export function savedInMonth(book, month) {
  return sumOf(monthTotals(book, month).savingRows, (row) => savedBy(row, book));
}
