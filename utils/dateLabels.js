// The app is written in English, so its dates are too.
import { dayOfMonth, daysApart, wallClock, weekdayOf } from "./calendar.js";

export const WEEKDAY_NAMES = "Monday Tuesday Wednesday Thursday Friday Saturday Sunday".split(" ");
const MONTH_NAMES =
  "January February March April May June July August September October November December".split(
    " ",
  );

/** "March", from a month or a day. */
export function monthName(month) {
  return MONTH_NAMES[Number(month.slice(5, 7)) - 1];
}

export function shortMonthName(month) {
  return monthName(month).slice(0, 3);
}

/** "March 2026", or with `short` "Mar 2026". */
export function monthTitle(month, { short } = {}) {
  return `${(short ? shortMonthName : monthName)(month)} ${month.slice(0, 4)}`;
}

/** "28th" */
export function ordinalDay(day) {
  const number = dayOfMonth(day);
  const suffix = number >= 11 && number <= 13 ? "th" : ["th", "st", "nd", "rd"][number % 10];
  return `${number}${suffix ?? "th"}`;
}

/** "4 Mar", with the year unless it is today's. */
export function shortDate(day, today = "") {
  const year = day.slice(0, 4);
  return `${dayOfMonth(day)} ${shortMonthName(day)}${today.startsWith(year) ? "" : ` ${year}`}`;
}

/** "Tuesday 4 March", or with `short` "Tuesday 4 Mar". */
export function longDate(day, { short } = {}) {
  const month = (short ? shortMonthName : monthName)(day);
  return `${WEEKDAY_NAMES[weekdayOf(day)]} ${dayOfMonth(day)} ${month}`;
}

/** "Today", "Yesterday", "Tuesday" within the last week, and the short date otherwise. */
export function relativeDay(day, today) {
  const age = daysApart(day, today);
  if (age === 0) return "Today";
  if (age === 1) return "Yesterday";
  return age > 1 && age < 7 ? WEEKDAY_NAMES[weekdayOf(day)] : shortDate(day, today);
}

/** "21:05", from minutes since midnight. */
export function clockTime(minutes) {
  const twoDigits = (number) => String(number).padStart(2, "0");
  return `${twoDigits(Math.floor(minutes / 60))}:${twoDigits(minutes % 60)}`;
}

/** "Today at 21:05", as a wall clock in the zone shows it. */
export function momentLabel(instant, timeZone, today) {
  const { day, minutes } = wallClock(instant, timeZone);
  return `${relativeDay(day, today)} at ${clockTime(minutes)}`;
}
