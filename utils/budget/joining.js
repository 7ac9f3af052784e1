import { dayIn, dayOfMonth, lengthOfMonth, monthOf } from "../calendar.js";
import { sumOf } from "../collections.js";
import { monthTotals } from "../ledger/monthTotals.js";
import { roundHalfAway } from "../money.js";
import { coverageOf, coversDay, EDGE_DAYS } from "./coverage.js";

/** The days of this month before the member joined that no history covers. */
export function daysBeforeJoining(book, today, joinedOn) {
  const month = monthOf(today);
  if (!joinedOn?.startsWith(month)) return [];
  const coverage = coverageOf(book, today, "allSpending");
  const days = Array.from({ length: dayOfMonth(joinedOn) - 1 }, (_, at) => dayIn(month, at + 1));
  const unknown = days.filter((day) => !coversDay(coverage, day));
  return unknown.length < days.length && unknown.length <= EDGE_DAYS ? [] : unknown;
}

/** Those days' share of the month's everyday money, less the everyday spending that they show. */
export function shareOfDays(book, days, everydayMoney, isBill) {
  if (days.length === 0) return 0;
  const month = monthOf(days[0]);
  const recorded = sumOf(monthTotals(book, month).expenseRows, (row) =>
    days.includes(row.date) && !isBill(row) ? -row.amount : 0,
  );
  const share = roundHalfAway((everydayMoney * days.length) / lengthOfMonth(month));
  return Math.max(0, share - Math.max(0, recorded));
}
