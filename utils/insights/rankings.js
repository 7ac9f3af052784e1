// A month's spending by merchant and by category, each held against the same point of last month.
import { addTo, sumOf } from "../collections.js";
import { findCategory } from "../ledger/categories.js";
import { partsOf } from "../ledger/counting.js";
import { comparisonFor } from "./history.js";
import { biggestFirst, byMerchant, shareAmong, spendingRows, spentIn } from "./spending.js";

/**
 * `{ month, throughDay, changeIn(scope) }` for the month before, or null where that would not be a
 * fair comparison.
 */
export function lastMonthAlike(book, month, today, accountId) {
  const { throughDay, months } = comparisonFor(book, month, today, { count: 1, accountId });
  if (months.length === 0) return null;
  const upToThatDay = (each, scope) => spentIn(book, each, today, { ...scope, throughDay });
  return {
    month: months[0],
    throughDay,
    changeIn: (scope) => upToThatDay(month, scope) - upToThatDay(months[0], scope),
  };
}

function ranking(lines, { book, month, today, scope, limit, scopeOf }) {
  const against = lastMonthAlike(book, month, today, scope.accountId);
  const shareOf = shareAmong(lines);
  return {
    total: sumOf(lines, ({ spent }) => spent),
    count: lines.length,
    against,
    lines: lines.slice(0, limit).map((line) => ({
      ...line,
      share: shareOf(line),
      change: against?.changeIn({ ...scope, ...scopeOf(line) }) ?? null,
    })),
  };
}

/**
 * `{ total, count, against, lines }`, each line with `name`, `spent`, `visits`, `share` and `change`.
 * The total and count are of all merchants, whatever the limit.
 */
export function merchantRanking(book, month, today, { limit, ...scope } = {}) {
  const lines = byMerchant(spendingRows(book, month, today, scope), scope.categoryId);
  const scopeOf = ({ name }) => ({ merchant: name });
  return ranking(lines, { book, month, today, scope, limit, scopeOf });
}

/** The same by category. A line's `key` is the category's id. */
export function categoryRanking(book, month, today, scope = {}) {
  const totals = new Map();
  for (const row of spendingRows(book, month, today, scope)) {
    for (const part of partsOf(row)) addTo(totals, part.categoryId, 0 - part.amount);
  }
  const lines = [...totals]
    .map(([key, spent]) => ({ key, name: categoryLabel(book, key), spent }))
    .sort(biggestFirst);
  const scopeOf = ({ key }) => ({ categoryId: key });
  return ranking(lines, { book, month, today, scope, scopeOf });
}

export function categoryLabel(book, id) {
  return findCategory(book, id)?.name ?? "Deleted category";
}
