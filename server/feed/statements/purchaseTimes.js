import { tzOffset } from "@date-fns/tz";
import { daysApart } from "../../../utils/calendar.js";
import { addTo } from "../../../utils/collections.js";
import { FULL_DAY_MS, MINUTE_MS } from "../../../utils/durations.js";
import { oncePerKey } from "../../../utils/remember.js";

const NOON = 12 * 3600;
const LAST_SECOND = 24 * 3600 - 1;

// A bank that knows no time of day still writes one: midnight, noon, or its nightly run's.
function stampTest(rows, postingTimes) {
  const counts = new Map();
  const timed = rows.filter((row) => row.time);
  for (const { time } of timed) addTo(counts, time.seconds, 1);
  const tooMany = Math.max(postingTimes ? 2 : 5, timed.length / 3);
  return ({ seconds }) =>
    seconds % NOON === 0 ||
    seconds === LAST_SECOND ||
    counts.get(seconds) >= tooMany ||
    (postingTimes && seconds % 3600 === 0);
}

/**
 * Gives each row's instant, or null where its time of day is not real. A time without an offset is
 * the member's own. `postingTimes` says that the format's times are mostly the bank's bookkeeping.
 */
export function instantReader(rows, { timezone, postingTimes }) {
  const isStamp = stampTest(rows, postingTimes);
  const offsetAt = (instant) => tzOffset(timezone, new Date(instant));
  const offsetOnDay = oncePerKey((dayIndex) => offsetAt(dayIndex * FULL_DAY_MS));

  function localOffset(wall) {
    const dayIndex = Math.floor(wall / FULL_DAY_MS);
    const before = offsetOnDay(dayIndex - 1);
    return before === offsetOnDay(dayIndex + 2) ? before : offsetAt(wall - before * MINUTE_MS);
  }

  return ({ date, time }) => {
    if (!time || isStamp(time)) return null;
    const wall = Date.parse(date) + time.seconds * 1000;
    return new Date(wall - (time.offset ?? localOffset(wall)) * MINUTE_MS).toISOString();
  };
}

/** Of two `{ date, time }`, the purchase's own, unless it was posted before it or too long after. */
export function purchaseStamp(made, posted, longestWaitDays) {
  if (!posted || !made) return posted ?? made;
  const wait = daysApart(made.date, posted.date);
  return wait >= 0 && wait <= longestWaitDays ? made : posted;
}
