// Which days and months the insights can speak for.
import {
  accountCoverage,
  awaitsStatement,
  coverageIn,
  coverageOf,
  coveredDaysIn,
  EDGE_DAYS,
  recordedCoverage,
} from "../budget/index.js";
import { dayOfMonth, lastDayOf, monthOf, monthsEndingWith, shiftMonth } from "../calendar.js";
import { monthTotals } from "../ledger/monthTotals.js";
import { monthsOf, recordsIn } from "../records/book.js";
import { oncePerBookAndDay, oncePerKey } from "../remember.js";

const USUAL_MONTHS = 6;

const coverages = oncePerBookAndDay((book, today) =>
  oncePerKey((id) => (id ? accountCoverage(book, today, id) : coverageOf(book, today))),
);

const fullCoverage = oncePerBookAndDay((book, today) => coverageOf(book, today, "allSpending"));

function rowsIn(book, month, accountId) {
  const rows = recordsIn(book, "transactions", month);
  return accountId ? rows.filter((row) => row.accountId === accountId) : rows;
}

function reachesMonth(coverage, month) {
  const reaches = ({ from, through }) => monthOf(from) <= month && month <= monthOf(through);
  return coverage.some((spans) => spans.some(reaches));
}

// Where no source speaks for a month that has rows, such as entries typed years ago, the rows do.
function coverageFor(book, month, today, accountId) {
  const known = coverages(book, today)(accountId);
  if (reachesMonth(known, month)) return known;
  const rows = rowsIn(book, month, accountId);
  if (rows.length === 0) return [];
  const goesOn = (step) => rowsIn(book, shiftMonth(month, step), accountId).length > 0;
  const from = goesOn(-1) ? `${month}-01` : rows.at(-1).date;
  return [[{ from, through: goesOn(1) ? lastDayOf(month) : rows[0].date }]];
}

// Days that only wait for their statement are unknown, and must not pass for days without spending.
function recordedFor(book, month, today, accountId = null) {
  return !accountId && reachesMonth(coverages(book, today)(null), month)
    ? recordedCoverage(book, month, today)
    : coverageFor(book, month, today, accountId);
}

function spanOfRows(rows) {
  return { from: rows.at(-1)?.date ?? null, through: rows[0]?.date ?? null };
}

function runningExtent(book, month, today, accountId) {
  const covered = coverageIn(recordedFor(book, month, today, accountId), month);
  const { from, through } = covered.from ? covered : spanOfRows(rowsIn(book, month, accountId));
  if (!from) return { state: "gap", from, through };
  return { state: "running", from, through: through < today ? through : today };
}

/**
 * `{ state, from, through }`. The state is "whole", "part", "running" for this month, or "gap" where
 * nothing is known.
 */
export function monthExtent(book, month, today, accountId = null) {
  if (month === monthOf(today)) return runningExtent(book, month, today, accountId);
  const { extent, from, through } = coverageIn(coverageFor(book, month, today, accountId), month);
  if (extent === "none") return { state: "gap", from, through };
  // A few typed purchases do not stand in for the rest of a statement that stops partway.
  const full = extent === "whole" && !accountId && coverageIn(fullCoverage(book, today), month);
  if (full.extent === "part") return { state: "part", from: full.from, through: full.through };
  if (full && awaitsStatement(book, month, today)) {
    const typed = spanOfRows(rowsIn(book, month));
    return { state: typed.from ? "part" : "gap", ...typed };
  }
  return { state: extent === "whole" ? "whole" : "part", from, through };
}

/** The days up to today that history covers in a month. */
export function coveredDays(book, month, today) {
  return coveredDaysIn(recordedFor(book, month, today), month).filter((day) => day <= today);
}

/** Every month from the first with a transaction through `last`, oldest first. */
export function monthsThrough(book, last) {
  const first = monthsOf(book, "transactions").at(-1) ?? last;
  const months = [last];
  while (months.at(-1) > first) months.push(shiftMonth(months.at(-1), -1));
  return months.reverse();
}

/** The newest month with spending up to this one, which is where the insights open. */
export function latestMonth(book, today) {
  const current = monthOf(today);
  const hasSpending = (month) =>
    month <= current && monthTotals(book, month).expenseRows.length > 0;
  return monthsOf(book, "transactions").find(hasSpending) ?? current;
}

function knownFromStart({ state, from }) {
  return state !== "gap" && dayOfMonth(from) <= 1 + EDGE_DAYS;
}

/**
 * What a month may fairly be held against, as `{ throughDay, months }`: the earlier months, oldest
 * first, that are known up to the same day. `throughDay` is null when whole months are compared.
 */
export function comparisonFor(book, month, today, { count = USUAL_MONTHS, accountId } = {}) {
  const extent = monthExtent(book, month, today, accountId);
  if (!knownFromStart(extent)) return { throughDay: null, months: [] };
  const isComplete = extent.state === "whole" || extent.through === lastDayOf(month);
  const months = monthsEndingWith(shiftMonth(month, -1), count).filter(
    (earlier) => monthExtent(book, earlier, today, accountId).state === "whole",
  );
  return { throughDay: isComplete ? null : dayOfMonth(extent.through), months };
}
