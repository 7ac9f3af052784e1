// Lists of transactions. A filter is `{ month, type, accountId, categoryId, merchant, everyday,
// query }`, all optional.
import { isBillPayment } from "../bills/index.js";
import { sumOf } from "../collections.js";
import { monthsOf, recordsIn, recordsOf } from "../records/book.js";
import { countsAs, partsOf, savedBy, spentBy } from "./counting.js";
import { merchantKey } from "./merchantKey.js";
import { searchRows } from "./search.js";

/** A `type` for rows that move money between the member's own accounts. */
export const TRANSFER = "transfer";
/** An `accountId` for rows that belong to none. */
export const NO_ACCOUNT = "none";

function isInCategory(row, categoryId) {
  return !row.transfer && partsOf(row).some((part) => part.categoryId === categoryId);
}

function rowsIn(book, month, query) {
  const rowsOf = (each) => recordsIn(book, "transactions", each);
  if (query)
    return searchRows((month ? [month] : monthsOf(book, "transactions")).map(rowsOf), query);
  return month ? rowsOf(month) : recordsOf(book, "transactions");
}

/** Newest first. Excluded rows are listed, so that they can be found again, but add to no total. */
export function filteredRows(book, today, filter) {
  const { month, type, accountId, categoryId, merchant, everyday, query } = filter;
  const key = merchant && merchantKey(merchant);
  const isBill = everyday && isBillPayment(book, today);
  const tests = [
    type && ((row) => (row.transfer ? TRANSFER : row.type) === type),
    accountId && ((row) => (row.accountId ?? NO_ACCOUNT) === accountId),
    categoryId && ((row) => isInCategory(row, categoryId)),
    merchant && ((row) => merchantKey(row.merchant) === key),
    everyday && ((row) => countsAs(row) === "expense" && !isBill(row)),
  ];
  const rows = rowsIn(book, month, query);
  return tests.filter(Boolean).reduce((kept, test) => kept.filter(test), rows);
}

/** What the rows count toward, by kind. With a category, only its part of each split counts. */
export function totalsByKind(book, rows, categoryId = null) {
  return {
    expense: sumOf(rows, (row) => spentBy(row, categoryId)),
    income: sumOf(rows, (row) => (countsAs(row) === "income" ? row.amount : 0)),
    saving: sumOf(rows, (row) => savedBy(row, book)),
  };
}

/**
 * At least `count` of the rows, in whole days, each day led by `{ day, spent }`.
 * The rest are not looked at, so a long history costs nothing until it is scrolled to.
 */
export function withDayHeadings(rows, count, categoryId = null) {
  const items = [];
  let heading = null;
  for (let index = 0; index < rows.length; index += 1) {
    const row = rows[index];
    if (row.date !== heading?.day) {
      if (index >= count) break;
      heading = { day: row.date, spent: 0 };
      items.push(heading);
    }
    heading.spent += spentBy(row, categoryId);
    items.push(row);
  }
  return items;
}
