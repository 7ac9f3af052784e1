// Whether payments keep time. Rows are oldest first throughout.
import { dayNumber, daysApart, shiftDay } from "../calendar.js";
import { groupBy, medianOf } from "../collections.js";
import { oncePerKey } from "../remember.js";
import { CADENCES, cycleLength, cyclesAfter, cyclesApart } from "./cadences.js";

const MOST_SKIPPED = 2;
const LEAST_FILLED = 0.7;
const STRETCH = 6;

// Indexed by the days between two payments. A search asks about every pair of a merchant's rows.
const misstepsByGap = oncePerKey((cadence) => {
  const length = cycleLength(cadence);
  const allowed = Math.min(CADENCES[cadence].grace, 3.5 * CADENCES[cadence].drift);
  return Array.from({ length: Math.ceil((MOST_SKIPPED + 1.5) * length) }, (_, gap) => {
    const cycles = Math.round(gap / length);
    const off = Math.abs(gap - cycles * length);
    return cycles < 1 || off > allowed ? Infinity : off + (cycles - 1) * allowed;
  });
});

/** How many days `to` lies from whole cycles after `from`, with each skipped cycle as a penalty. */
export function misstep(from, to, cadence) {
  return misstepsByGap(cadence)[daysApart(from.date, to.date)] ?? Infinity;
}

/** Deals the rows into runs whose steps are whole cycles. */
export function runsOf(rows, cadence) {
  const missteps = misstepsByGap(cadence);
  const runs = [];
  const lastDays = [];
  for (const row of rows) {
    const day = dayNumber(row.date);
    let best = runs.length;
    let least = Infinity;
    for (let index = 0; index < runs.length; index += 1) {
      const gap = day - lastDays[index];
      if (gap >= missteps.length || missteps[gap] >= least) continue;
      best = index;
      least = missteps[gap];
    }
    (runs[best] ??= []).push(row);
    lastDays[best] = day;
  }
  return runs;
}

function offsetsFrom(anchor, rows, cadence) {
  return rows.map(({ date }) =>
    daysApart(cyclesAfter(anchor, cadence, cyclesApart(anchor, date, cadence)), date),
  );
}

// Steps of about a month also fit a haircut, but only a bill keeps returning to the same date.
// Short stretches are judged apart, so that a slow slide over the years does no harm.
export function keepsTime(run, cadence, { drift, leastOnTime }) {
  const cycles = cyclesApart(run[0].date, run.at(-1).date, cadence) + 1;
  if (run.length < LEAST_FILLED * cycles) return false;
  let onTime = 0;
  for (let end = run.length; end > 0; end -= STRETCH) {
    const stretch = run.slice(Math.max(0, end - STRETCH), Math.max(end, STRETCH));
    const offsets = offsetsFrom(stretch[0].date, stretch, cadence);
    const usual = medianOf(offsets);
    onTime += offsets.slice(0, end).filter((offset) => Math.abs(offset - usual) <= drift).length;
  }
  return onTime >= leastOnTime * run.length;
}

/** The date that the run's recent payments point to after its last. */
export function nextDateOf(run, cadence) {
  const recent = run.slice(-STRETCH);
  const votes = recent.map(({ date }) =>
    cyclesAfter(date, cadence, cyclesApart(date, run.at(-1).date, cadence) + 1),
  );
  const offsets = votes.map((vote) => daysApart(votes[0], vote));
  // Weekends push payments one way, so the commonest date is better than the middle one.
  const [commonest] = [...groupBy(offsets, (offset) => offset).values()].sort(
    (a, b) => b.length - a.length || a[0] - b[0],
  );
  return shiftDay(votes[0], commonest.length > 1 ? commonest[0] : Math.floor(medianOf(offsets)));
}
