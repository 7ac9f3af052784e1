// A night is named by the day on which its window opens. The window may cross midnight.
import { dayNumber, shiftDay, wallClock } from "../calendar.js";
import { FULL_DAY_MS, HOUR_MS, MINUTE_MS } from "../durations.js";
import { profileOf } from "../records/types/profiles.js";
import { impulsesOn, purchasesOn } from "./days.js";

const DAY_MINUTES = 24 * 60;
const NIGHTS_READ = 7;
const LEAST_NIGHTS = 2;
// Moving the window after a nudge has gone out must not bring a second that night.
const LEAST_GAP_MS = 12 * HOUR_MS;

/** The night whose window holds a wall clock's `{ day, minutes }`, or null. */
export function openWindow({ nudgeFrom, nudgeUntil }, { day, minutes }) {
  const since = (minute) => (minute - nudgeFrom + DAY_MINUTES) % DAY_MINUTES;
  if (since(minutes) >= since(nudgeUntil)) return null;
  return minutes < nudgeFrom ? shiftDay(day, -1) : day;
}

// When clocks go back it is the first such instant, and when they skip the time it is an hour on.
function openingOn(night, { nudgeFrom, timezone }) {
  const asUtc = ({ day, minutes }) => (dayNumber(day) * DAY_MINUTES + minutes) * MINUTE_MS;
  const shownAt = (instant) => asUtc(wallClock(instant, timezone));
  const wanted = asUtc({ day: night, minutes: nudgeFrom });
  const [early, late] = [-1, 1]
    .map((days) => wanted + days * FULL_DAY_MS)
    .map((probe) => wanted - (shownAt(probe) - probe))
    .sort((a, b) => a - b);
  return shownAt(early) === wanted ? early : late;
}

function nightsWithSpending(book, profile, today) {
  const days = Array.from({ length: NIGHTS_READ + 3 }, (_, back) => shiftDay(today, 1 - back));
  const times = days.flatMap((day) => [
    ...purchasesOn(book, day).flatMap((row) => (row.timeKnown ? row.postedAt : [])),
    ...impulsesOn(book, day, "purchased").map(({ at }) => at),
  ]);
  const nights = times.map((at) => openWindow(profile, wallClock(at, profile.timezone)));
  return [...new Set(nights.filter(Boolean))];
}

/**
 * `{ isDueNow, times }`: whether `now` is inside the window of a night that is due a nudge, and the
 * openings still to come of those that are, in milliseconds. `lastSent` is when the last went out.
 */
export function nudgePlan(book, now, lastSent = 0) {
  const profile = profileOf(book);
  const clock = wallClock(now, profile.timezone);
  const spentOn = nightsWithSpending(book, profile, clock.day);
  const isDue = (night) =>
    spentOn.filter((each) => each < night && each >= shiftDay(night, -NIGHTS_READ)).length >=
    LEAST_NIGHTS;
  const tonight = openWindow(profile, clock);
  const times = Array.from({ length: NIGHTS_READ }, (_, ahead) => shiftDay(clock.day, ahead))
    .filter(isDue)
    .map((night) => openingOn(night, profile))
    .filter((at) => at > now && at - lastSent >= LEAST_GAP_MS)
    .filter((at) => openWindow(profile, wallClock(at, profile.timezone)));
  return { isDueNow: Boolean(tonight) && isDue(tonight), times };
}
