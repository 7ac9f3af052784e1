// The days and months whose spending is on record well enough to judge by.
import { daysOf, monthOf } from "../calendar.js";
import { monthTotals } from "../ledger/monthTotals.js";
import { coverageIn, coverageOf, coveredDaysIn, coversMonth } from "./coverage.js";

/** Of the days that no statement reaches, the share that a member who goes on by hand types on. */
const LEAST_TYPED_SHARE = 0.25;

/** A few typed purchases do not stand in for a statement that is not imported yet. */
export function recordedCoverage(book, month, today) {
  const all = coverageOf(book, today);
  const imported = coverageOf(book, today, "importedSpending");
  const hasBegun = imported.some(([{ from }]) => monthOf(from) <= month);
  if (!hasBegun || imported.length === all.length || coversMonth(imported, month)) return all;
  const reached = coveredDaysIn(imported, month);
  const unreached = daysOf(month).filter((day) => day <= today && !reached.includes(day));
  const spentOn = new Set(monthTotals(book, month).expenseRows.map(({ date }) => date));
  const typedOn = unreached.filter((day) => spentOn.has(day));
  return typedOn.length >= unreached.length * LEAST_TYPED_SHARE ? all : imported;
}

/** The days of today's month that history speaks for, through today. */
export function knownDays(book, today) {
  const month = monthOf(today);
  return coveredDaysIn(recordedCoverage(book, month, today), month).filter((day) => day <= today);
}

/** Whether only a few typed purchases make a month look whole. */
export function awaitsStatement(book, month, today) {
  return (
    coversMonth(coverageOf(book, today), month) &&
    !coversMonth(recordedCoverage(book, month, today), month)
  );
}

export function isRecordedWhole(book, month, today) {
  const stopsPartway = coverageIn(coverageOf(book, today, "allSpending"), month).extent === "part";
  return !stopsPartway && coversMonth(recordedCoverage(book, month, today), month);
}
