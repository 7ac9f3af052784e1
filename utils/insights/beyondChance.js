// Whether a subject's spending has moved by more than chance would move it.
import { dayOfMonth } from "../calendar.js";
import { sumOf, varianceOf } from "../collections.js";
import { spentBy } from "../ledger/counting.js";
import { totalOf } from "./spending.js";

/** As a share of a usual month's everyday spending. */
const LARGE_MOVE = 0.35;
const DEARER = 1.5;
const LEAST_DEARER_VISITS = 3;
const LEAST_MOVE = 0.25;
// Some twenty categories and merchants are tried each month, so the usual 2 would always find one.
const SPREADS_FOR_A_MOVE = 3;
/** Shopping keeps a routine, so it varies less than purchases arriving at random would. */
const PURCHASES_DISCOUNT = 3;
const WEEKS = [0, 1, 2, 3];
const DAYS_IN_A_MONTH = 30;

function weeklyTotals({ allRows }, categoryId) {
  const weekOf = (row) => Math.floor((dayOfMonth(row.date) - 1) / 7);
  return WEEKS.map((week) =>
    totalOf(
      allRows.filter((row) => weekOf(row) === week),
      categoryId,
    ),
  );
}

/** `measured` is one subject's history, and `scale` a usual month's everyday spending. */
export function isBeyondChance(measured, { least, scale, throughDay }) {
  const { history, spent, usual, change, categoryId } = measured;
  const { rows } = history.at(-1);
  const earlier = history.slice(0, -1);
  const amounts = earlier.map((each) => each.spent);
  if (spent <= Math.max(...amounts) && spent >= Math.min(...amounts)) return false;
  // A few months can agree by luck. Their weeks are four times the evidence.
  const weeks = earlier.flatMap((each) => weeklyTotals(each, categoryId));
  const byWeeks = (varianceOf(weeks) * (throughDay ?? DAYS_IN_A_MONTH)) / 7;
  // A dear purchase is no change of habit, unless it is large or they all are.
  const prices = rows.map((row) => spentBy(row, categoryId));
  const allDearer =
    prices.length >= LEAST_DEARER_VISITS && prices.every((price) => price >= usual.price * DEARER);
  const ownPurchases =
    allDearer || change >= scale * LARGE_MOVE
      ? 0
      : sumOf(prices, (price) => price ** 2) / PURCHASES_DISCOUNT;
  // The usual amount is itself an estimate, and a rougher one from fewer months.
  const variance = Math.max(varianceOf(amounts), byWeeks, ownPurchases) * (1 + 1 / earlier.length);
  const byChance = SPREADS_FOR_A_MOVE * Math.sqrt(variance);
  return Math.abs(change) >= Math.max(least, usual.spent * LEAST_MOVE, byChance);
}
