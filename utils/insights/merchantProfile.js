import { CATEGORY } from "../../constants/categories.js";
import { budgetFor } from "../budget/index.js";
import { detectRepeats } from "../bills/index.js";
import { monthOf, weekdayOf } from "../calendar.js";
import { groupBy, meanOf, sumOf } from "../collections.js";
import { merchantKey } from "../ledger/merchantKey.js";
import { ruleOutcome } from "../ledger/merchantRules.js";
import { purchaseDay } from "../ledger/purchaseTime.js";
import { roundHalfAway } from "../money.js";
import { profileOf } from "../records/types/profiles.js";
import { averageVisit, spendingRows, totalOf, visitsOf } from "./spending.js";
import { spendingTrend } from "./trend.js";

const YEAR = { months: 12, days: 365 };
const LEAST_MONTHS_FOR_PACE = 2;
const LEAST_DAYS_FOR_WEEKDAY = 4;

function commonest(items, keyOf) {
  const groups = [...groupBy(items, keyOf)].sort((a, b) => b[1].length - a[1].length);
  return groups.map(([key, { length }]) => ({ key, count: length }));
}

// One weekday in seven leads by chance, so the leader must be well past its share, and alone.
function usualWeekday(rows, zone) {
  const days = [
    ...new Set(rows.filter((row) => row.amount < 0).map((row) => purchaseDay(row, zone))),
  ];
  if (days.length < LEAST_DAYS_FOR_WEEKDAY) return null;
  const [first, second] = commonest(days, weekdayOf);
  const byChance = days.length / 7 + 2.5 * Math.sqrt((days.length * 6) / 49);
  return first.count > byChance && first.count >= 1.25 * (second?.count ?? 0) ? first.key : null;
}

// Neither one sofa nor a fortnight's history is multiplied up to a year.
function yearlyCostOf(repeats, months, rows) {
  const paid = new Set(repeats.flatMap(({ payments }) => payments));
  const others = rows.filter((row) => !paid.has(row));
  const repeating = sumOf(repeats, ({ yearlyCost }) => yearlyCost);
  const amounts = months
    .filter(({ state }) => state === "whole")
    .map(({ month }) => totalOf(others.filter((row) => monthOf(row.date) === month)));
  const active = amounts.filter((amount) => amount > 0).length;
  if (active >= Math.max(LEAST_MONTHS_FOR_PACE, amounts.length / 2)) {
    return { basis: "pace", amount: repeating + roundHalfAway(meanOf(amounts) * YEAR.months) };
  }
  const amount = repeating + totalOf(others);
  if (repeats.length > 0) return { basis: "price", amount };
  return { basis: amounts.length < LEAST_MONTHS_FOR_PACE ? "soFar" : "spent", amount };
}

/** How many days of saving at the member's target an amount is, or null without a target. */
export function daysOfSaving(book, today, amount) {
  const target = budgetFor(book, today)?.savingsTarget;
  return target > 0 && amount > 0 ? (amount * YEAR.days) / (target * YEAR.months) : null;
}

/**
 * The latest twelve months at one merchant, or the twelve that end with `including` where that month
 * is older. `yearly.basis` says how its amount was reached.
 */
export function merchantProfile(book, merchant, today, including) {
  const yearTo = (endsWith) =>
    spendingTrend(book, today, { count: YEAR.months, endsWith, merchant }).months;
  const latest = yearTo();
  const months = including && including < latest[0].month ? yearTo(including) : latest;
  const byMonth = months.map(({ month }) => spendingRows(book, month, today, { merchant }));
  const rows = [...byMonth].reverse().flat();
  const repeats = detectRepeats(book, today).filter(
    (repeat) => merchantKey(repeat.merchant) === merchantKey(merchant),
  );
  const visits = visitsOf(rows);
  const yearly = yearlyCostOf(repeats, months, rows);
  return {
    name: rows[0]?.merchant ?? merchant,
    categoryId:
      ruleOutcome(book, merchant).categoryId ??
      commonest(rows, (row) => row.categoryId)[0]?.key ??
      CATEGORY.Other,
    months: months.map((month, index) => ({ ...month, visits: visitsOf(byMonth[index]) })),
    rows,
    spent: totalOf(rows),
    visits,
    average: averageVisit(rows),
    weekday: usualWeekday(rows, profileOf(book).timezone),
    yearly,
    savingDays: daysOfSaving(book, today, yearly.amount),
  };
}
