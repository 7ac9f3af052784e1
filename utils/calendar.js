// A day is "YYYY-MM-DD" and a month is "YYYY-MM". Neither has a time zone, and both sort as text.
import { FULL_DAY_MS } from "./durations.js";
import { oncePerKey } from "./remember.js";

/** Days since 1970, for arithmetic. */
export const dayNumber = oncePerKey((day) => Date.parse(day) / FULL_DAY_MS);

export function shiftDay(day, count) {
  return new Date((dayNumber(day) + count) * FULL_DAY_MS).toISOString().slice(0, 10);
}

/** Positive when `to` is later. */
export function daysApart(from, to) {
  return dayNumber(to) - dayNumber(from);
}

/** 0 is Monday. */
export function weekdayOf(day) {
  return ((dayNumber(day) % 7) + 10) % 7;
}

export function monthOf(day) {
  return day.slice(0, 7);
}

export function dayOfMonth(day) {
  return Number(day.slice(8));
}

export function isMonth(text) {
  return /^\d{4}-(0[1-9]|1[0-2])$/.test(text);
}

export function shiftMonth(month, count) {
  const index = Number(month.slice(0, 4)) * 12 + Number(month.slice(5)) - 1 + count;
  return `${Math.floor(index / 12)}-${String((index % 12) + 1).padStart(2, "0")}`;
}

export const lengthOfMonth = oncePerKey((month) =>
  daysApart(`${month}-01`, `${shiftMonth(month, 1)}-01`),
);

/** The month's `number`th day, or its last when it is shorter. */
export function dayIn(month, number) {
  return `${month}-${String(Math.min(number, lengthOfMonth(month))).padStart(2, "0")}`;
}

export function lastDayOf(month) {
  return dayIn(month, 31);
}

export function daysOf(month) {
  return Array.from({ length: lengthOfMonth(month) }, (_, index) => dayIn(month, index + 1));
}

/** The `count` months that end with `last`, oldest first. */
export function monthsEndingWith(last, count) {
  return Array.from({ length: count }, (_, index) => shiftMonth(last, index + 1 - count));
}

function clockIn(timeZone) {
  return new Intl.DateTimeFormat("en-US", {
    timeZone,
    year: "numeric",
    month: "2-digit",
    day: "2-digit",
    hour: "2-digit",
    minute: "2-digit",
    hour12: false,
  });
}

// An old phone may not know a zone that was chosen on another device. Its own is the nearest guess.
const clockOf = oncePerKey((name) => {
  try {
    return clockIn(name);
  } catch {
    return clockIn(undefined);
  }
});

/** The day, and the minutes since its midnight, that a wall clock in the zone shows. */
export function wallClock(instant, timeZone) {
  const [month, day, year, hour, minute] = clockOf(timeZone)
    .format(new Date(instant))
    .match(/\d+/g);
  return { day: `${year}-${month}-${day}`, minutes: (hour % 24) * 60 + Number(minute) };
}

export function isTimeZone(name) {
  try {
    return Boolean(clockIn(name));
  } catch {
    return false;
  }
}
