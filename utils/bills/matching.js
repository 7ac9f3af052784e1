// Pairs each of a bill's dates with the row that paid it, one to one.
import { dayNumber } from "../calendar.js";
import { sumOf } from "../collections.js";
import { merchantKey } from "../ledger/merchantKey.js";
import { CADENCES, cycleLength } from "./cadences.js";
import { BILL_CATEGORIES, PURCHASE_CATEGORIES, ratioOf } from "./payments.js";

// The most that one amount may be times the other.
const SAME_PRICE = 1.03;
const NEW_PRICE = 1.35;
const ANY_PRICE = 2.5;
const LONGEST_REACH_DAYS = 45;
const SHORTEST_SHARED_NAME = 4;

// A merchant that is paid more often than the bill falls due also sells the member other things.
function isBusy(rows, cadence) {
  const cycles = (dayNumber(rows.at(-1).date) - dayNumber(rows[0].date)) / cycleLength(cadence);
  return rows.length > 1.25 * (cycles + 1) + 0.25;
}

function fitsByName(bill, rows) {
  const { drift, grace } = CADENCES[bill.cadence];
  if (isBusy(rows, bill.cadence)) {
    return (row, off, ratio) =>
      ratio <= SAME_PRICE ? off <= grace : ratio <= NEW_PRICE && off <= drift;
  }
  return (row, off, ratio) => ratio <= ANY_PRICE && off <= LONGEST_REACH_DAYS;
}

function fitsByLikeness(bill, rows, exactOnly) {
  const { drift, grace } = CADENCES[bill.cadence];
  const mayVary = !exactOnly && !isBusy(rows, bill.cadence);
  return (row, off, ratio) => {
    const sameCategory = row.categoryId === bill.categoryId;
    if (!sameCategory && PURCHASE_CATEGORIES.has(row.categoryId)) return false;
    if (ratio === 1) return off <= grace;
    const alike = sameCategory || BILL_CATEGORIES.has(row.categoryId);
    return mayVary && off <= drift + 2 && ratio <= (alike ? NEW_PRICE : SAME_PRICE);
  };
}

// Each row is weighed against the nearest date only, so the work grows with the rows alone.
function candidatesOf(schedule, rows, fits) {
  const { bill, dates } = schedule;
  const candidates = [];
  let index = 0;
  for (const row of rows) {
    const offAt = (at) => Math.abs(dayNumber(row.date) - dayNumber(dates[at]));
    while (index + 1 < dates.length && offAt(index + 1) < offAt(index)) index += 1;
    const ratio = ratioOf(row.amount, bill.amount);
    if (!fits(row, offAt(index), ratio)) continue;
    const cost = offAt(index) / CADENCES[bill.cadence].grace + 5 * (ratio - 1);
    candidates.push({ schedule, date: dates[index], row, cost });
  }
  return candidates;
}

function settle(candidates, taken) {
  for (const { schedule, date, row } of candidates.sort((a, b) => a.cost - b.cost)) {
    if (taken.has(row) || schedule.paidBy.has(date)) continue;
    taken.add(row);
    schedule.paidBy.set(date, row);
  }
}

function namesOverlap(one, other) {
  const [short, long] = one.length < other.length ? [one, other] : [other, one];
  const overlap = long.startsWith(short) || long.endsWith(short);
  return short.length >= SHORTEST_SHARED_NAME && overlap;
}

// "Rent" is paid to "Oakwood Lettings": the merchant whose payments fit best stands in for the name.
// A bill already seen under its own name passes only to a newcomer that takes the same amount.
function likeliestPayee(schedule, strangers, taken) {
  const { bill, keys, paidBy } = schedule;
  const lastPaid = [...paidBy.keys()].sort().at(-1);
  let best = { score: 0, candidates: [] };
  for (const [key, rows] of strangers) {
    if (lastPaid && rows[0].date <= lastPaid) continue;
    const related = keys.some((own) => namesOverlap(own, key));
    const fits =
      related && !PURCHASE_CATEGORIES.has(rows[0].categoryId)
        ? fitsByName(bill, rows)
        : fitsByLikeness(
            related ? { ...bill, categoryId: rows[0].categoryId } : bill,
            rows,
            lastPaid,
          );
    const candidates = candidatesOf(schedule, rows, fits).filter(({ row }) => !taken.has(row));
    const score = sumOf(candidates, ({ cost }) => (related ? 3 : 1) / (1 + cost) ** 2);
    if (score > best.score) best = { score, candidates };
  }
  return best.candidates;
}

/** Fills in `paidBy` (date to row) for each `{ bill, names, dates }`, from payments by merchant key. */
export function matchPayments(unmatched, payments) {
  const schedules = unmatched.map((schedule) => ({
    ...schedule,
    keys: [...new Set(schedule.names.map(merchantKey))],
    paidBy: new Map(),
  }));
  const taken = new Set();
  const named = schedules.flatMap((schedule) =>
    schedule.keys
      .filter((key) => payments.has(key))
      .map((key) => payments.get(key))
      .flatMap((rows) => candidatesOf(schedule, rows, fitsByName(schedule.bill, rows))),
  );
  settle(named, taken);

  const known = new Set(schedules.flatMap(({ keys }) => keys));
  const strangers = [...payments].filter(([key]) => !known.has(key));
  const open = schedules.filter(({ bill }) => bill.status === "set_aside" && !bill.payee);
  // Two bills may want the same payee: the better fit gets it, and the other looks again.
  for (let round = 0; round < 2; round += 1) {
    const waiting = open.filter(({ paidBy }) => round === 0 || paidBy.size === 0);
    settle(
      waiting.flatMap((schedule) => likeliestPayee(schedule, strangers, taken)),
      taken,
    );
  }
  return schedules;
}
