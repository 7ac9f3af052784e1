import { shiftDay, weekdayOf } from "../calendar.js";
import { ascending, sumOf } from "../collections.js";
import { recordsOf } from "../records/book.js";
import { impulsesOn, purchasesOn, recordsOn } from "./days.js";
import { isCashedIn } from "./ledgers.js";

/** Monday to Sunday. */
function weekOf(today) {
  return Array.from({ length: 7 }, (_, index) => shiftDay(today, index - weekdayOf(today)));
}

/**
 * Each habit as `{ habit, days, todays, keptCount, unpaid }`, by name. A day is
 * `{ date, log, kept, paid }`, and `unpaid` is the week's newest kept day with a reward still to take.
 */
export function habitWeeks(book, today) {
  const byName = [...recordsOf(book, "habits")].sort((a, b) => a.name.localeCompare(b.name));
  return byName.map((habit) => {
    const days = weekOf(today).map((date) => {
      const log = recordsOn(book, "habit-logs", date).find(({ habitId }) => habitId === habit.id);
      return { date, log, kept: Boolean(log?.kept), paid: isCashedIn(book, log?.id) };
    });
    const kept = days.filter((day) => day.kept);
    const unpaid = habit.rewardAmount ? kept.filter(({ paid }) => !paid).at(-1) : undefined;
    return { habit, days, todays: days[weekdayOf(today)], keptCount: kept.length, unpaid };
  });
}

/** This week's. A purchase, a check-in and a redirected urge are reps; a day checked in is a set. */
export function repsAndSets(book, today) {
  const days = weekOf(today).filter((day) => day <= today);
  const checkIns = days.map((day) => recordsOn(book, "check-ins", day).length);
  const others = (day) =>
    purchasesOn(book, day).length + impulsesOn(book, day, "redirected").length;
  return { reps: sumOf(checkIns) + sumOf(days, others), sets: checkIns.filter(Boolean).length };
}

/** Money set aside, and payouts as negative amounts, newest first. */
export function reserveHistory(book) {
  const payouts = recordsOf(book, "reward-payouts").map((row) => ({ ...row, amount: -row.amount }));
  return [...recordsOf(book, "reserve-entries"), ...payouts].sort((a, b) => ascending(b.at, a.at));
}
