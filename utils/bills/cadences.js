import { dayIn, dayOfMonth, daysApart, monthOf, shiftDay, shiftMonth } from "../calendar.js";

/**
 * All in days. `drift`: how far a regular payment strays from its date (weekends, slow banks).
 * `grace`: how long a late one is waited for. `lapsesAfter` counts missed payments in a row.
 */
export const CADENCES = {
  weekly: { label: "Weekly", days: 7, perYear: 52, drift: 1, grace: 3, lapsesAfter: 3 },
  fortnightly: { label: "Fortnightly", days: 14, perYear: 26, drift: 2, grace: 5, lapsesAfter: 2 },
  monthly: { label: "Monthly", months: 1, perYear: 12, drift: 3, grace: 10, lapsesAfter: 2 },
  four_weekly: {
    label: "Every 4 weeks",
    days: 28,
    perYear: 13,
    drift: 2,
    grace: 10,
    lapsesAfter: 2,
  },
  quarterly: { label: "Quarterly", months: 3, perYear: 4, drift: 4, grace: 20, lapsesAfter: 2 },
  yearly: { label: "Yearly", months: 12, perYear: 1, drift: 5, grace: 30, lapsesAfter: 1 },
};

export function cycleLength(cadence) {
  return CADENCES[cadence].days ?? (CADENCES[cadence].months * 365.25) / 12;
}

/** The day `count` cycles after `day`. The 31st falls on a shorter month's last day. */
export function cyclesAfter(day, cadence, count) {
  const { days, months } = CADENCES[cadence];
  if (days) return shiftDay(day, days * count);
  return dayIn(shiftMonth(monthOf(day), months * count), dayOfMonth(day));
}

/** The nearest whole number of cycles from one day to another. */
export function cyclesApart(from, to, cadence) {
  return Math.round(daysApart(from, to) / cycleLength(cadence));
}

/** The days from `from` through `through` that lie whole cycles from `anchor`. */
export function datesBetween(anchor, cadence, from, through) {
  const dates = [];
  for (let count = cyclesApart(anchor, from, cadence) - 1; ; count += 1) {
    const date = cyclesAfter(anchor, cadence, count);
    if (date > through) return dates;
    if (date >= from) dates.push(date);
  }
}
