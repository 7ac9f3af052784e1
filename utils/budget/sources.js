// Where the member's history comes from: each account, and the entries that they type.
import { HISTORY_MONTHS } from "../../constants/limits.js";
import { monthOf, monthsEndingWith } from "../calendar.js";
import { addTo, sumOf } from "../collections.js";
import { countsAs } from "../ledger/counting.js";
import { recordsIn, recordsOf } from "../records/book.js";
import { oncePerBookAndDay, oncePerObject } from "../remember.js";
import { planFor, planMonthOn } from "./plan.js";

const MANUAL = "manual";
/** The least that a source of pay has brought, in its best month and in all, of a month's income. */
const LEAST_IN_BEST_MONTH = 0.25;
const LEAST_IN_ALL = 0.05;

const sourcesIn = oncePerObject((rows) => {
  const found = { income: new Map(), firstManual: null };
  // Rows come newest first, so the last one seen is the first.
  for (const row of rows) {
    const isManual = row.source === MANUAL;
    if (isManual) found.firstManual = row.date;
    if (countsAs(row) !== "income" || row.amount <= 0) continue;
    if (row.accountId) addTo(found.income, row.accountId, row.amount);
    if (isManual) addTo(found.income, MANUAL, row.amount);
  }
  return found;
});

// A spare account's interest, or one typed gift, must not turn unknown months into unpaid ones.
function payTest(months, estimate) {
  const highest = Math.max(0, ...months.flatMap(({ income }) => [...income.values()]));
  return (source) => {
    const received = months.map(({ income }) => income.get(source) ?? 0);
    const isMain = Math.max(...received) >= Math.min(estimate, highest) * LEAST_IN_BEST_MONTH;
    return isMain && sumOf(received) > estimate * LEAST_IN_ALL;
  };
}

function spansOf({ covered, live, status }, today) {
  const last = covered.at(-1);
  if (!last || !live || status !== "active" || last.through >= today) return covered;
  return [...covered.slice(0, -1), { from: last.from, through: today }];
}

/**
 * Every source of history, as `{ account, paid, spans }`. `account` is null for manual entries, and
 * `paid` says whether the member's income arrives there.
 */
export const sourcesOf = oncePerBookAndDay((book, today) => {
  const months = monthsEndingWith(monthOf(today), HISTORY_MONTHS).map((month) =>
    sourcesIn(recordsIn(book, "transactions", month)),
  );
  const isPaid = payTest(months, planFor(book, planMonthOn(book, today))?.incomeEstimate ?? 0);
  const accounts = recordsOf(book, "linked-accounts").map((account) => ({
    account,
    paid: isPaid(account.id),
    spans: spansOf(account, today),
  }));
  const from = months.map(({ firstManual }) => firstManual).find((day) => day && day <= today);
  const manual = {
    account: null,
    paid: isPaid(MANUAL),
    spans: from ? [{ from, through: today }] : [],
  };
  return [...accounts, manual].filter(({ spans }) => spans.length > 0);
});
