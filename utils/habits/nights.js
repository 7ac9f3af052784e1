import { shiftDay, wallClock } from "../calendar.js";
import { groupBy } from "../collections.js";
import { HOUR_MS, MINUTE_MS } from "../durations.js";
import { recordsOn } from "./days.js";

const LONGEST_WAKING_MS = 3 * HOUR_MS;
const EVENING = 18 * 60;

// Each sleep is `{ end, length }`. Time that a phone and a watch both recorded counts once.
function sleepsIn(spans) {
  const sleeps = [];
  for (const { start, end } of [...spans].sort((a, b) => a.start - b.start)) {
    const last = sleeps.at(-1);
    if (!last || start - last.end > LONGEST_WAKING_MS) sleeps.push({ end, length: end - start });
    else if (end > last.end) {
      last.length += end - Math.max(start, last.end);
      last.end = end;
    }
  }
  return sleeps;
}

function wakingDay(end, timezone) {
  const { day, minutes } = wallClock(end, timezone);
  return minutes >= EVENING ? shiftDay(day, 1) : day;
}

/** `[{ date, minutesAsleep }]` from `{ start, end }` spans in milliseconds. A nap is not the night. */
export function nightsFrom(spans, timezone) {
  const days = groupBy(sleepsIn(spans), ({ end }) => wakingDay(end, timezone));
  return [...days].map(([date, sleeps]) => {
    const longest = Math.max(...sleeps.map(({ length }) => length));
    return { date, minutesAsleep: Math.min(Math.round(longest / MINUTE_MS), 24 * 60) };
  });
}

export function ownNightOn(book, day) {
  return recordsOn(book, "sleep-nights", day).find(({ sample }) => !sample) ?? null;
}

/** The nights worth storing. One that another health store wrote is left to that store. */
export function nightUpdates(book, nights) {
  return nights.filter(({ date, minutesAsleep, source }) => {
    const stored = ownNightOn(book, date);
    return !stored || (stored.source === source && stored.minutesAsleep !== minutesAsleep);
  });
}
