// What a day of everyday spending is likely to cost for the rest of the month.
import { BILL_CATEGORIES } from "../bills/index.js";
import { isRecordedWhole } from "../budget/index.js";
import { lengthOfMonth, monthOf, monthsEndingWith, shiftMonth } from "../calendar.js";
import { addTo, sumOf } from "../collections.js";
import { partsOf } from "../ledger/counting.js";
import { monthTotals } from "../ledger/monthTotals.js";

const HISTORY_MONTHS_USED = 6;
/** Earlier months weigh as much as this many days of the present one. */
const HISTORY_WEIGHT = 25;
const BUDGET_WEIGHT = 5;
/** What one purchase costs above this share of spendable is not expected again this month. */
const ONE_OFF_SHARE = 0.04;

// By category: `habitual` says something about the days to come, and `occasional` does not.
function everydayIn(rows, cap) {
  const habitual = new Map();
  const occasional = new Map();
  for (const { categoryId, amount } of rows.flatMap(partsOf)) {
    const recurs = amount < 0 && !BILL_CATEGORIES.has(categoryId) ? Math.min(-amount, cap) : 0;
    addTo(habitual, categoryId, recurs);
    addTo(occasional, categoryId, -amount - recurs);
  }
  return { habitual, occasional };
}

/**
 * A day's spending by category id: this month's pace, pulled toward that of the earlier months.
 * With none, it is pulled toward `allowance`, which is kept under the category null.
 */
export function everydayRate(book, today, { days, isBill, spendable, allowance }) {
  const everydayRows = (month) =>
    monthTotals(book, month).expenseRows.filter((row) => !isBill(row));
  const earlier = monthsEndingWith(shiftMonth(monthOf(today), -1), HISTORY_MONTHS_USED).filter(
    (month) => isRecordedWhole(book, month, today),
  );
  const cap = spendable > 0 ? spendable * ONE_OFF_SHARE : Infinity;
  const present = everydayIn(
    everydayRows(monthOf(today)).filter(({ date }) => date <= today),
    cap,
  );
  const weight = earlier.length > 0 ? HISTORY_WEIGHT : BUDGET_WEIGHT;
  const rate = new Map();
  const add = (totals, share) => totals.forEach((amount, id) => addTo(rate, id, amount * share));

  add(present.habitual, 1 / (days.length + weight));
  if (earlier.length === 0) {
    rate.set(null, (allowance * weight) / (days.length + weight));
    return rate;
  }
  const past = everydayIn(earlier.flatMap(everydayRows), cap);
  const pastDays = sumOf(earlier, lengthOfMonth);
  add(past.habitual, weight / (days.length + weight) / pastDays);
  add(past.occasional, 1 / pastDays);
  return rate;
}
