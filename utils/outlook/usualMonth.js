import { shiftedPayments } from "../bills/index.js";
import { budgetFor, isRecordedWhole, windowBefore } from "../budget/index.js";
import { dayOfMonth, lengthOfMonth, monthOf } from "../calendar.js";
import { meanOf, sumOf } from "../collections.js";
import { monthTotals } from "../ledger/monthTotals.js";
import { roundHalfAway } from "../money.js";
import { oncePerBookAndDay } from "../remember.js";
import { forecastFor } from "./forecast.js";

// Index 0 is the start of the month, and index n the end of its nth day.
function runningTotals(book, month, today) {
  const byDay = monthTotals(book, month).spentByDay.slice(0, lengthOfMonth(month) + 1);
  for (const { row, amount } of shiftedPayments(book, month, today)) {
    const edge = row.date < month ? 1 : lengthOfMonth(month);
    byDay[monthOf(row.date) === month ? dayOfMonth(row.date) : edge] += amount;
  }
  let total = 0;
  return byDay.map((spent) => (total += spent));
}

function projectionOf({ due, perDay, lastKnown }, running, month) {
  return running.slice(lastKnown).map((spent, ahead) => {
    const day = lastKnown + ahead;
    const hasFallenDue = ({ date }) => dayOfMonth(date) <= day;
    const bills = sumOf(due.filter(hasFallenDue), ({ amount }) => amount);
    const isStart = ahead === 0 && day < lengthOfMonth(month);
    return { day, total: isStart ? spent : spent + bills + roundHalfAway(perDay * ahead) };
  });
}

/**
 * This month beside the last three, or null without a budget. `current` and each earlier month's
 * `running` are totals by day from day 0, `projected` is `[{ day, total }]` to the month's end, and
 * `usualByNow` is what the earlier months had come to on the last day that this one has data for.
 */
export const usualMonthFor = oncePerBookAndDay((book, today) => {
  const forecast = forecastFor(book, today);
  if (!forecast) return null;
  const month = monthOf(today);
  const earlier = windowBefore(today)
    .filter((each) => isRecordedWhole(book, each, today))
    .map((each) => {
      const running = runningTotals(book, each, today);
      const byNow = running[forecast.lastKnown] ?? running.at(-1);
      return { month: each, running, byNow, total: running.at(-1) };
    });
  const { spentBeforeJoining } = budgetFor(book, today);
  const running = runningTotals(book, month, today).map((total) => total + spentBeforeJoining);
  const usualOf = (field) =>
    earlier.length > 0 ? roundHalfAway(meanOf(earlier.map((each) => each[field]))) : null;
  return {
    month,
    forecast,
    earlier,
    current: running.slice(0, forecast.lastKnown + 1),
    projected: projectionOf(forecast, running, month),
    usualByNow: usualOf("byNow"),
    usualTotal: usualOf("total"),
    isEmpty: earlier.length === 0 && monthTotals(book, month).expenseRows.length === 0,
  };
});
