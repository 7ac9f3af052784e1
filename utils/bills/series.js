// Finds the repeating payments among one merchant's rows, which are oldest first.
import { CATEGORY } from "../../constants/categories.js";
import { daysApart } from "../calendar.js";
import { ascending, groupBy, medianOf, sumOf } from "../collections.js";
import { CADENCES, cycleLength } from "./cadences.js";
import { BILL_CATEGORIES, PURCHASE_CATEGORIES, ratioOf } from "./payments.js";
import { keepsTime, misstep, runsOf } from "./rhythm.js";

const LEAST_EXPLAINED = 0.75;
const NEAR_PRICE = 1.04;
const LARGEST_PRICE_CHANGE = 1.6;
const LARGEST_USUAL_STEP = 1.6;
const SHORTEST_MEAN_GAP = 5;

// What a category mostly holds.
const [BILLS, EITHER, PURCHASES] = [0, 1, 2];

// Payments needed as evidence, for each of those three.
const NEEDED_AT_ONE_PRICE = {
  weekly: [4, 4, 6],
  fortnightly: [3, 4, 5],
  monthly: [2, 3, 3],
  four_weekly: [4, 5, 6],
  quarterly: [2, 3, 4],
  yearly: [2, 2, 2],
};
const NEEDED_AT_ANY_PRICE = {
  weekly: [5, 8, Infinity],
  fortnightly: [4, 6, Infinity],
  monthly: [3, 4, Infinity],
  four_weekly: [5, 7, Infinity],
  quarterly: [3, 5, Infinity],
  yearly: [2, Infinity, Infinity],
};

function kindOf({ categoryId }) {
  if (BILL_CATEGORIES.has(categoryId)) return BILLS;
  return PURCHASE_CATEGORIES.has(categoryId) ? PURCHASES : EITHER;
}

function usualStep(run) {
  return medianOf(run.slice(1).map((row, index) => ratioOf(row.amount, run[index].amount)));
}

function isBill(run, cadence, needed) {
  const kind = kindOf(run.at(-1));
  if (run.length < needed[cadence][kind] || usualStep(run) > LARGEST_USUAL_STEP) return false;
  // The same order at the same café keeps time and price, and is still a choice each time.
  if (run.at(-1).categoryId === CATEGORY.Dining) return false;
  const { drift, months } = CADENCES[cadence];
  // Rent and utilities are often paid by hand, some days either side.
  if (kind === BILLS && months && run.length > 2) {
    return keepsTime(run, cadence, { drift: drift + 1, leastOnTime: 0.65 });
  }
  const scant = kind !== BILLS && run.length < 4;
  return keepsTime(run, cadence, { drift: scant ? drift / 2 : drift, leastOnTime: 0.8 });
}

function spanOf(rows) {
  return daysApart(rows[0].date, rows.at(-1).date);
}

// Runs count only if they explain most of the group: any busy merchant holds a few by chance.
function regularRuns(group, needed) {
  if (group.length < 2 || spanOf(group) < SHORTEST_MEAN_GAP * (group.length - 1)) return [];
  for (const cadence of Object.keys(CADENCES)) {
    const sideBySide = cadence === "monthly" ? 2 : 1;
    const room = sideBySide * (spanOf(group) / cycleLength(cadence) + 1.5);
    if (group.length * LEAST_EXPLAINED > room) continue;
    const runs = runsOf(group, cadence).filter((run) => isBill(run, cadence, needed));
    // Pairs are weak evidence, and so must be the whole group.
    const counted = runs.filter((run) => run.length > 2 || run.length === group.length);
    const explained = sumOf(counted, (run) => run.length);
    if (explained >= LEAST_EXPLAINED * group.length && explained <= room) {
      return counted.map((payments) => ({ cadence, payments }));
    }
  }
  return [];
}

function atNearPrices(rows) {
  const groups = [];
  for (const row of [...rows].sort((a, b) => a.amount - b.amount)) {
    const last = groups.at(-1)?.at(-1);
    if (last && ratioOf(last.amount, row.amount) <= NEAR_PRICE) groups.at(-1).push(row);
    else groups.push([row]);
  }
  return groups.map((group) => group.sort((a, b) => ascending(a.date, b.date)));
}

// Follows a run through its price changes, forwards (1) or backwards (-1).
function extend({ cadence, payments }, free, direction) {
  const { categoryId } = payments[0];
  const sellsNothingElse = kindOf(payments[0]) === BILLS && categoryId !== CATEGORY.Subscriptions;
  for (;;) {
    const edge = payments.at(direction > 0 ? -1 : 0);
    const offOf = (row) =>
      direction > 0 ? misstep(edge, row, cadence) : misstep(row, edge, cadence);
    const near = [...free].filter(
      (row) => Math.abs(daysApart(edge.date, row.date)) < 3.5 * cycleLength(cadence),
    );
    // Among other purchases, a new price is believed only on the very day or when it comes again.
    const believed = (row) =>
      sellsNothingElse ||
      (near.length <= 2 && offOf(row) <= CADENCES[cadence].drift) ||
      row.amount === edge.amount ||
      near.some((other) => other !== row && other.amount === row.amount);
    const costOf = (row) => offOf(row) + 10 * ratioOf(row.amount, edge.amount);
    const [next] = near
      .filter((row) => offOf(row) < Infinity && believed(row))
      .filter((row) => ratioOf(row.amount, edge.amount) <= LARGEST_PRICE_CHANGE)
      .sort((a, b) => costOf(a) - costOf(b));
    if (!next) return;
    free.delete(next);
    payments[direction > 0 ? "push" : "unshift"](next);
  }
}

// A run that starts where another stopped is the same bill at a new price.
function joined(runs) {
  const series = [];
  for (const run of [...runs].sort((a, b) => ascending(a.payments[0].date, b.payments[0].date))) {
    const earlier = series.find(
      ({ cadence, payments }) =>
        cadence === run.cadence && misstep(payments.at(-1), run.payments[0], cadence) < Infinity,
    );
    if (earlier) earlier.payments.push(...run.payments);
    else series.push(run);
  }
  return series;
}

/** `[{ cadence, payments }]`. No row is in two of them. */
export function seriesAmong(rows) {
  // A merchant that is paid for nothing else needs no sorting by price.
  const whole = regularRuns(rows, NEEDED_AT_ANY_PRICE);
  if (whole.length === 1 && whole[0].payments.length === rows.length && usualStep(rows) > 1) {
    const byPrice = groupBy(rows, (row) => row.amount);
    if (byPrice.size > 2) return whole;
  }
  const free = new Set(rows);
  let series = [];
  function take(groups, needed) {
    const runs = groups.flatMap((group) => regularRuns(group, needed));
    for (const { payments } of runs) for (const row of payments) free.delete(row);
    for (const run of runs) for (const direction of [1, -1]) extend(run, free, direction);
    series = joined([...series, ...runs]);
  }
  take([...groupBy(rows, (row) => row.amount).values()], NEEDED_AT_ONE_PRICE);
  take([[...free]], NEEDED_AT_ANY_PRICE);
  if (kindOf(rows.at(-1)) !== PURCHASES) take(atNearPrices(free), NEEDED_AT_ANY_PRICE);
  // Two like amounts a cycle apart mean little at a merchant that is paid at other times too.
  const isPair = ({ payments }) => payments.length === 2;
  const samePrice = ({ payments }) => payments[0].amount === payments[1].amount;
  // A price that is also paid off the beat is a menu price, such as a round sum of fuel.
  const isMenuPrice = ({ payments }) =>
    [...free].filter((row) => payments.some(({ amount }) => amount === row.amount)).length >
    payments.length * (1 - LEAST_EXPLAINED);
  return series.filter((each) =>
    isPair(each) ? rows.length === 2 || (free.size === 0 && samePrice(each)) : !isMenuPrice(each),
  );
}
