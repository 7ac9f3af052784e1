import { monthOf, monthsEndingWith, shiftMonth } from "../calendar.js";
import { sumOf } from "../collections.js";
import { monthTotals } from "../ledger/monthTotals.js";
import { coverageIn, coverageOf } from "./coverage.js";

const WINDOW_MONTHS = 3;

/** The completed months that a day's budget is built from, oldest first. */
export function windowBefore(today) {
  return monthsEndingWith(shiftMonth(monthOf(today), -1), WINDOW_MONTHS);
}

function wholeMonthsOf(months) {
  const whole = months.filter(({ extent }) => extent === "whole");
  // Days missing between two statements do not matter where no payment can be missing with them.
  const most = Math.max(1, ...months.map(({ payments }) => payments.length));
  const holed = months.filter((each) => each.extent === "holed" && each.payments.length === most);
  return [...whole, ...holed];
}

function verdictOn(month, whole) {
  if (whole.includes(month)) return "whole";
  if (month.extent === "none") return "uncovered";
  if (month.payments.length === 0) return "noPayment";
  if (whole.length === 0) return "noWholeMonth";
  const fewest = Math.min(...whole.map(({ payments }) => payments.length));
  return month.payments.length >= fewest ? "partButPaid" : "missedPayment";
}

/** The window's months, each with its coverage, payments and total, whether it counts, and why. */
export function incomeMonths(book, today) {
  const coverage = coverageOf(book, today, "income");
  const months = windowBefore(today).map((month) => {
    const { incomeRows: rows, income: total } = monthTotals(book, month);
    const payments = rows.filter(({ amount }) => amount > 0);
    return { month, rows, payments, total, ...coverageIn(coverage, month) };
  });
  const whole = wholeMonthsOf(months);
  return months.map((month) => {
    const verdict = verdictOn(month, whole);
    return { ...month, verdict, counts: verdict === "whole" || verdict === "partButPaid" };
  });
}

/** The monthly income as the fraction `total / count`, so that nothing is rounded before the end. */
export function meanIncome(months, estimate) {
  const counted = months.filter(({ counts }) => counts);
  if (counted.length === 0) return { total: estimate, count: 1 };
  const total = sumOf(counted, (month) => month.total);
  return { total: Math.max(0, total), count: counted.length };
}
