// How spending moves with mood, habits and sleep. A side is `{ average, count }`, and a `pattern`
// names the dearer of two sides when the gap is more than chance.
import { monthOf } from "../calendar.js";
import { groupBy, meanOf } from "../collections.js";
import { coveredDays, daysStillNeeded, standsApart, totalOf } from "../insights/index.js";
import { roundHalfAway } from "../money.js";
import { monthsOf, recordsIn, recordsOf } from "../records/book.js";
import { profileOf } from "../records/types/profiles.js";
import { oncePerBookAndDay, oncePerKey } from "../remember.js";
import { billPaymentIds, impulsesOn, purchasesOn, transactionsOn } from "./days.js";
import { linkedCheckIn, nearestTo } from "./moods.js";

const MONTHS_READ = 6;
const LEAST_LINKED_PURCHASES = 10;
const SHORT_NIGHT = 6 * 60;
const LONG_NIGHT = 7 * 60;

const spendingOf = oncePerBookAndDay((book, today) => {
  const bills = billPaymentIds(book, today);
  const withoutBills = (rows) => rows.filter(({ id }) => !bills.has(id));
  const daysIn = oncePerKey((month) => coveredDays(book, month, today));
  return {
    daysIn,
    covers: (day) => daysIn(monthOf(day)).includes(day),
    spentOn: oncePerKey((day) => totalOf(withoutBills(transactionsOn(book, day)))),
    boughtOn: (day) => withoutBills(purchasesOn(book, day)),
  };
});

function latestMonths(book, type, today) {
  return monthsOf(book, type)
    .filter((month) => month <= monthOf(today))
    .slice(0, MONTHS_READ);
}

function latestRecords(book, type, today) {
  return latestMonths(book, type, today).flatMap((month) => recordsIn(book, type, month));
}

function sideOf(amounts) {
  return { average: roundHalfAway(meanOf(amounts)), count: amounts.length };
}

function dearerOf(sides) {
  const [[one, some], [other, others]] = Object.entries(sides);
  if (!standsApart(some, others)) return null;
  return meanOf(some) > meanOf(others) ? one : other;
}

/** `{ daysNeeded, short, long, pattern, sample }`, or null while there is no sleep to show. */
export function sleepAndSpending(book, today, { sleepDenied = false } = {}) {
  const { covers, spentOn } = spendingOf(book, today);
  const sample = !profileOf(book).sleepConnected || sleepDenied;
  const nights = latestRecords(book, "sleep-nights", today).filter(
    (each) => each.sample === sample,
  );
  if (sample && nights.length === 0) return null;
  const paired = nights.filter(({ date }) => covers(date));
  const after = (fits) => paired.filter(fits).map(({ date }) => spentOn(date));
  const short = after(({ minutesAsleep }) => minutesAsleep < SHORT_NIGHT);
  const long = after(({ minutesAsleep }) => minutesAsleep >= LONG_NIGHT);
  return {
    daysNeeded: daysStillNeeded(paired.length),
    hasNights: nights.length > 0,
    short: sideOf(short),
    long: sideOf(long),
    pattern: dearerOf({ short, long }),
    sample,
  };
}

/** `{ daysNeeded, habits }`. Between a habit's first log and its last, a day not kept is missed. */
export function habitImpact(book, today) {
  const { daysIn, spentOn } = spendingOf(book, today);
  const logsOf = groupBy(latestRecords(book, "habit-logs", today), ({ habitId }) => habitId);
  const covered = latestMonths(book, "habit-logs", today).flatMap(daysIn);
  const habits = recordsOf(book, "habits")
    .filter(({ id, archived }) => !archived && logsOf.has(id))
    .map((habit) => {
      const logs = logsOf.get(habit.id);
      const keptOn = new Set(logs.filter((log) => log.kept).map(({ date }) => date));
      const days = covered.filter((day) => day >= logs.at(-1).date && day <= logs[0].date);
      const kept = days.filter((day) => keptOn.has(day)).map(spentOn);
      const missed = days.filter((day) => !keptOn.has(day)).map(spentOn);
      return {
        habit,
        daysNeeded: daysStillNeeded(days.length),
        kept: sideOf(kept),
        missed: sideOf(missed),
        pattern: dearerOf({ kept, missed }),
      };
    })
    .sort((a, b) => a.daysNeeded - b.daysNeeded || a.habit.name.localeCompare(b.habit.name));
  return { daysNeeded: habits[0]?.daysNeeded ?? daysStillNeeded(0), habits };
}

// "Bought it anyway" carries its own mood, and stands in for the purchase until that arrives.
function moodedPurchases(book, day, boughtOn) {
  const urges = new Set(impulsesOn(book, day, "purchased").filter(({ amount }) => amount));
  const rows = boughtOn(day).flatMap((row) => {
    const isSame = (urge) => urges.has(urge) && urge.amount === -row.amount;
    const urge = urges.size > 0 && nearestTo(book, row, "impulse-events", isSame);
    urges.delete(urge);
    const { mood } = urge || linkedCheckIn(book, row) || {};
    return mood ? { date: day, mood, amount: -row.amount } : [];
  });
  return [...rows, ...urges];
}

function levelOf({ mood }) {
  if (mood < 2.5) return "low";
  return mood > 3.5 ? "good" : "okay";
}

/**
 * `{ daysNeeded, unit, low, okay, good, pattern, sample }`. The unit is "purchase", or "day" where
 * too few purchases lie near a check-in.
 */
export function moodAndSpending(book, today) {
  const { daysIn, covers, spentOn, boughtOn } = spendingOf(book, today);
  const checkIns = latestRecords(book, "check-ins", today).filter(({ date }) => covers(date));
  const days = [...groupBy(checkIns, ({ date }) => date)].map(([date, ofDay]) => ({
    date,
    mood: meanOf(ofDay.map(({ mood }) => mood)),
    amount: spentOn(date),
  }));
  const purchases = latestMonths(book, "check-ins", today)
    .flatMap(daysIn)
    .flatMap((day) => moodedPurchases(book, day, boughtOn));
  const unit = purchases.length >= LEAST_LINKED_PURCHASES ? "purchase" : "day";
  const levels = groupBy(unit === "day" ? days : purchases, levelOf);
  const amountsOf = (items = []) => items.map(({ amount }) => amount);
  // One day's purchases share a mood, so together they are one piece of evidence.
  const daily = (level) =>
    [...groupBy(levels.get(level) ?? [], ({ date }) => date).values()].map(amountsOf).map(meanOf);
  const [low, okay, good] = ["low", "okay", "good"].map((at) => sideOf(amountsOf(levels.get(at))));
  return {
    daysNeeded: daysStillNeeded(days.length),
    unit,
    low,
    okay,
    good,
    pattern: dearerOf({ low: daily("low"), good: daily("good") }),
    sample: checkIns.some(({ sample }) => sample),
  };
}
