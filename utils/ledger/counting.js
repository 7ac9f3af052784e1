// What a transaction counts toward. Every figure in the app is built from these.
import { sumOf } from "../collections.js";
import { findRecord } from "../records/book.js";

/** "expense", "income", "saving", or null for a row that counts toward nothing. */
export function countsAs(row) {
  return row.transfer || row.excluded ? null : row.type;
}

/** Each part of a split in its category, and the remainder in the row's own. */
export function partsOf(row) {
  if (row.splits.length === 0) return [row];
  const amount = row.amount - sumOf(row.splits, (part) => part.amount);
  return amount === 0 ? row.splits : [...row.splits, { categoryId: row.categoryId, amount }];
}

/** What the row adds to spending, in one category or in all. A refund is negative. */
export function spentBy(row, categoryId = null) {
  if (countsAs(row) !== "expense") return 0;
  if (!categoryId) return 0 - row.amount;
  return 0 - sumOf(partsOf(row), (part) => (part.categoryId === categoryId ? part.amount : 0));
}

/** What the row adds to savings. A move with a row in both accounts counts where it left. */
export function savedBy(row, book) {
  if (countsAs(row) !== "saving") return 0;
  const account = row.accountId && findRecord(book, "linked-accounts", row.accountId);
  if (account?.type !== "savings") return 0 - row.amount;
  return row.pairId ? 0 : row.amount;
}
