// A scope narrows spending: `{ categoryId, accountId, merchant, everyday, throughDay }`, all optional.
import { isBillPayment } from "../bills/index.js";
import { dayOfMonth } from "../calendar.js";
import { ascending, groupBy, sumOf } from "../collections.js";
import { partsOf, spentBy } from "../ledger/counting.js";
import { merchantKey } from "../ledger/merchantKey.js";
import { monthTotals } from "../ledger/monthTotals.js";
import { roundHalfAway } from "../money.js";
import { oncePerBookAndDay, oncePerObject } from "../remember.js";

const billTests = oncePerBookAndDay(isBillPayment);

const monthByMerchant = oncePerObject((rows) => groupBy(rows, (row) => merchantKey(row.merchant)));

/** A month's purchases and refunds within a scope, newest first. */
export function spendingRows(book, month, today, scope = {}) {
  const { categoryId, accountId, merchant, everyday, throughDay } = scope;
  let rows = monthTotals(book, month).expenseRows;
  if (merchant) rows = monthByMerchant(rows).get(merchantKey(merchant)) ?? [];
  if (accountId) rows = rows.filter((row) => row.accountId === accountId);
  if (throughDay) rows = rows.filter((row) => dayOfMonth(row.date) <= throughDay);
  if (categoryId) {
    rows = rows.filter((row) => partsOf(row).some((part) => part.categoryId === categoryId));
  }
  if (!everyday) return rows;
  const isBill = billTests(book, today);
  return rows.filter((row) => !isBill(row));
}

export function totalOf(rows, categoryId = null) {
  return sumOf(rows, (row) => spentBy(row, categoryId));
}

export function spentIn(book, month, today, scope = {}) {
  if (!Object.values(scope).some(Boolean)) return monthTotals(book, month).spent;
  return totalOf(spendingRows(book, month, today, scope), scope.categoryId);
}

/** A refund is not a visit. */
export function visitsOf(rows) {
  return sumOf(rows, (row) => Number(row.amount < 0));
}

/** The mean purchase, before any refunds, or null without one. */
export function averageVisit(rows, categoryId = null) {
  const purchases = rows.filter((row) => row.amount < 0);
  return purchases.length > 0
    ? roundHalfAway(totalOf(purchases, categoryId) / purchases.length)
    : null;
}

export function biggestFirst(a, b) {
  return b.spent - a.spent || ascending(a.key, b.key);
}

/** `[{ key, name, spent, visits, rows }]`, biggest first, each under its newest spelling. */
export function byMerchant(rows, categoryId = null) {
  return [...monthByMerchant(rows)]
    .map(([key, own]) => ({
      key,
      name: own[0].merchant,
      spent: totalOf(own, categoryId),
      visits: visitsOf(own),
      rows: own,
    }))
    .sort(biggestFirst);
}

/** Shares leave out lines that refunds took below zero, so that none passes 100%. */
export function shareAmong(lines) {
  const whole = sumOf(lines, ({ spent }) => Math.max(0, spent));
  return ({ spent }) => (spent > 0 ? spent / whole : 0);
}
