// When everyday spending happens. Each pattern is `{ buckets, peak }`, where a bucket holds its rows
// and their total, and `peak` is `{ name, average, elsewhere }` for what stands out, if anything does.
import { daysApart, monthsEndingWith, shiftMonth, weekdayOf } from "../calendar.js";
import { groupBy, meanOf, medianOf, sumOf } from "../collections.js";
import { clockTime, WEEKDAY_NAMES } from "../dateLabels.js";
import { monthTotals } from "../ledger/monthTotals.js";
import { purchaseClock, purchaseDay } from "../ledger/purchaseTime.js";
import { roundHalfAway } from "../money.js";
import { profileOf } from "../records/types/profiles.js";
import { daysStillNeeded, standsApart } from "./evidence.js";
import { coveredDays, latestMonth } from "./history.js";
import { spendingRows, totalOf, visitsOf } from "./spending.js";

const MONTHS_READ = 6;
// The highest of several buckets is high by chance more often than one of two.
const ERRORS_FOR_A_PEAK = 2.5;
const LEAST_SHARE_OF_PAY = 0.25;
const HOURS_A_BUCKET = 3;
const SATURDAY = 5;
const AFTER_PAYDAY = [
  { label: "0–2", name: "Payday and the 2 days after", most: 2 },
  { label: "3–6", name: "3 to 6 days after payday", most: 6 },
  { label: "7–13", name: "7 to 13 days after payday", most: 13 },
  { label: "14–20", name: "14 to 20 days after payday", most: 20 },
  { label: "21+", name: "21 or more days after payday", most: 34 },
];

function peakOf(name, daily, rest, errors) {
  const [average, elsewhere] = [daily, rest].map((each) => roundHalfAway(meanOf(each)));
  const standsOut = average > Math.max(0, elsewhere) && standsApart(daily, rest, errors);
  return standsOut ? { name, average, elsewhere } : null;
}

function dearestFirst(buckets) {
  return [...buckets].sort((a, b) => b.average - a.average);
}

function dailyOf(buckets) {
  return buckets.flatMap(({ daily }) => daily);
}

function bucketOf(naming, rowsByDay) {
  const rows = rowsByDay.flat();
  const daily = rowsByDay.map((each) => totalOf(each));
  const average = roundHalfAway(meanOf(daily));
  return { ...naming, rows, daily, spent: sumOf(daily), visits: visitsOf(rows), average };
}

function acrossDays(namings, days, rowsOn, indexOf) {
  const grouped = groupBy(days, indexOf);
  const buckets = namings.flatMap(({ label, name }, key) =>
    grouped.has(key) ? bucketOf({ key, label, name }, grouped.get(key).map(rowsOn)) : [],
  );
  const [top, ...rest] = dearestFirst(buckets);
  return {
    buckets,
    peak: top ? peakOf(top.name, top.daily, dailyOf(rest), ERRORS_FOR_A_PEAK) : null,
  };
}

// Two dear days hide each other from the test for one, so the weekend is tried as a whole first.
function byWeekday(days, rowsOn) {
  const namings = WEEKDAY_NAMES.map((name) => ({ label: name.slice(0, 3), name: `${name}s` }));
  const { buckets, peak } = acrossDays(namings, days, rowsOn, weekdayOf);
  const [first, second, ...rest] = dearestFirst(buckets);
  const isWeekend =
    second && Math.min(first.key, second.key) === SATURDAY && second.average * 2 > first.average;
  const weekend = isWeekend && peakOf("Weekend days", dailyOf([first, second]), dailyOf(rest));
  return { buckets, peak: weekend || peak, daysNeeded: daysStillNeeded(days.length), known: true };
}

// Interest and small gifts are income too, but nobody waits for them.
function paydaysIn(book, months) {
  const incomes = months.map((month) => monthTotals(book, month).incomeRows);
  const largest = incomes
    .filter((rows) => rows.length > 0)
    .map((rows) => Math.max(...rows.map((row) => row.amount)));
  const least = Math.max(1, medianOf(largest) * LEAST_SHARE_OF_PAY);
  return incomes.flatMap((rows) =>
    rows.filter((row) => row.amount >= least).map((row) => row.date),
  );
}

function byPayday(paydays, days, rowsOn) {
  const indexOf = (day) => {
    const payday = paydays.find((date) => date <= day);
    return payday ? AFTER_PAYDAY.findIndex(({ most }) => daysApart(payday, day) <= most) : -1;
  };
  const pattern = acrossDays(AFTER_PAYDAY, days, rowsOn, indexOf);
  const daysNeeded = daysStillNeeded(sumOf(pattern.buckets, ({ daily }) => daily.length));
  return { ...pattern, daysNeeded, known: paydays.length > 0 };
}

function byHour(days, rowsOn, zone) {
  const timedOn = (day) => rowsOn(day).filter((row) => row.timeKnown);
  const firstTimed = days.filter((day) => timedOn(day).length > 0).at(-1);
  const timed = days.filter((day) => day >= firstTimed).map(timedOn);
  const minutes = HOURS_A_BUCKET * 60;
  const buckets = Array.from({ length: 24 / HOURS_A_BUCKET }, (_, key) => {
    const [from, until] = [key, key + 1].map((each) => clockTime(each * minutes));
    const within = (row) => Math.floor(purchaseClock(row, zone).minutes / minutes) === key;
    const naming = { key, label: from.slice(0, 2), name: `${from} to ${until}` };
    return bucketOf(
      naming,
      timed.map((rows) => rows.filter(within)),
    );
  });
  // Nearly any hour beats the night, so the peak has to beat the runner-up.
  const [top, runnerUp] = dearestFirst(buckets);
  const peak = peakOf(top.name, top.daily, runnerUp.daily);
  return { buckets, peak, daysNeeded: daysStillNeeded(timed.length), known: timed.length > 0 };
}

/** `{ from, through, weekday, payday, hour }` over the last six months with data. */
export function spendingTimes(book, today) {
  const months = monthsEndingWith(latestMonth(book, today), MONTHS_READ).reverse();
  const days = months.flatMap((month) => coveredDays(book, month, today).reverse());
  const rows = months.flatMap((month) => spendingRows(book, month, today, { everyday: true }));
  const { timezone } = profileOf(book);
  const covered = new Set(days);
  const rowsByDay = groupBy(rows, (row) => {
    const day = purchaseDay(row, timezone);
    return covered.has(day) ? day : row.date;
  });
  const rowsOn = (day) => rowsByDay.get(day) ?? [];
  return {
    from: days.at(-1) ?? null,
    through: days[0] ?? null,
    weekday: byWeekday(days, rowsOn),
    payday: byPayday(paydaysIn(book, [...months, shiftMonth(months.at(-1), -1)]), days, rowsOn),
    hour: byHour(days, rowsOn, timezone),
  };
}
