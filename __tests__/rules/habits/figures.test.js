import { bookOf, row, written } from "../../../test/books.js";
import { shiftDay } from "../../../utils/calendar.js";
import { bandOf } from "../../../utils/habits/bands.js";
import {
  habitImpact,
  linkedCheckIn,
  moodAndSpending,
  readinessFor,
  repsAndSets,
  sleepAndSpending,
} from "../../../utils/habits/index.js";

const TODAY = "2026-06-15";
const plan = (incomeEstimate = 3000_00) =>
  written("budget-plans", { periodStart: "2026-06-01", incomeEstimate, savingsPercent: 0 });
const CONNECTED = written("profiles", { sleepConnected: true });
const night = (date, minutesAsleep, more) =>
  written("sleep-nights", { date, minutesAsleep, ...more });
const checkIn = (date, time, mood) =>
  written("check-ins", { date, at: `${date}T${time}:00Z`, mood });
const timed = (date, time, amount) =>
  row(date, amount, "Kiosk", { postedAt: `${date}T${time}:00Z`, timeKnown: true });
const lastDays = (count, make) =>
  Array.from({ length: count }, (_, back) => make(shiftDay(TODAY, -back), back % 2 === 1)).flat();

describe("readiness", () => {
  const scoreOf = (...writes) => readinessFor(bookOf(...writes), TODAY).score;

  test("weighs sleep, the latest mood and pace", () => {
    const day = [
      night(TODAY, 315),
      checkIn(TODAY, "08:00", 5),
      checkIn(TODAY, "09:00", 3),
      row(TODAY, -1800_00),
    ];
    // 40 × 0.75 + 30 × 0.5 + 30 × 0.8, and then the last two out of 60.
    expect(scoreOf(plan(), CONNECTED, day)).toBe(69);
    expect(scoreOf(plan(), day)).toBe(65);
    expect(readinessFor(bookOf(plan(), CONNECTED, day), TODAY, { sleepDenied: true }).score).toBe(
      65,
    );
  });

  test("takes nothing from yesterday or from a sample night", () => {
    const stale = [
      night("2026-06-14", 60),
      night(TODAY, 60, { sample: true }),
      checkIn("2026-06-14", "23:00", 1),
    ];
    expect(scoreOf(plan(), CONNECTED, stale)).toBe(100);
  });

  test("with nothing to spend, any spending is off pace", () => {
    expect([scoreOf(plan(0)), scoreOf(plan(0), row(TODAY, -1))]).toEqual([100, 0]);
  });

  test("has bands that change at 40 and 70", () => {
    expect([39, 40, 69, 70].map(bandOf)).toEqual(["low", "steady", "steady", "ready"]);
  });
});

test("a purchase takes the nearest check-in within two hours, across midnight too", () => {
  const book = bookOf(checkIn("2026-05-31", "23:30", 2), checkIn("2026-06-01", "02:00", 4));
  const moodAt = (time) => linkedCheckIn(book, timed("2026-06-01", time, -5_00).record)?.mood;
  expect(["00:30", "01:00", "04:00", "04:01"].map(moodAt)).toEqual([2, 4, 4, undefined]);
  expect(linkedCheckIn(book, row("2026-06-01", -5_00).record)).toBeNull();
});

test("reps are purchases, check-ins and redirected urges, and sets are days checked in", () => {
  const urge = (outcome) =>
    written("impulse-events", { date: TODAY, at: `${TODAY}T10:00:00Z`, mood: 3, outcome });
  const book = bookOf(
    [checkIn(TODAY, "08:00", 3), checkIn(TODAY, "09:00", 3), checkIn("2026-06-14", "09:00", 3)],
    [row(TODAY, -5_00), row(TODAY, 900_00), urge("redirected"), urge("dismissed")],
  );
  expect(repsAndSets(book, TODAY)).toEqual({ reps: 4, sets: 1 });
});

describe("the sleep card", () => {
  const lived = (count) =>
    lastDays(count, (date, isShort) => [
      night(date, isShort ? 359 : 420),
      row(date, isShort ? -60_00 : -20_00),
    ]);

  test("pairs a night with its waking day, without bills that are set aside", () => {
    const rent = [
      written("bills", { merchant: "Larkspur Rent", amount: 900_00, dueDate: "2026-06-02" }),
      row("2026-06-02", -900_00, "Larkspur Rent", { category: "Housing" }),
    ];
    expect(sleepAndSpending(bookOf(CONNECTED, lived(20), rent), TODAY)).toMatchObject({
      daysNeeded: 0,
      short: { average: 60_00, count: 10 },
      long: { average: 20_00, count: 10 },
      pattern: "short",
    });
  });

  test("pairs a night with the day of the purchase, not of its posting", () => {
    const posted = row("2026-06-01", -100_00, "Kiosk", {
      postedAt: "2026-05-31T15:00:00Z",
      timeKnown: true,
    });
    expect(sleepAndSpending(bookOf(CONNECTED, lived(20), posted), TODAY)).toMatchObject({
      short: { average: 70_00 },
      long: { average: 20_00 },
    });
  });

  test("waits for 14 days, and claims nothing with under 5 a side", () => {
    expect(sleepAndSpending(bookOf(CONNECTED, lived(8)), TODAY)).toMatchObject({
      daysNeeded: 6,
      pattern: null,
    });
    expect(sleepAndSpending(bookOf(lived(20)), TODAY)).toBeNull();
  });
});

describe("the mood card", () => {
  const lived = (buy) =>
    lastDays(14, (date, isLow) => [
      checkIn(date, "20:00", isLow ? 1 : 5),
      buy(date, isLow ? -40_00 : -10_00),
    ]);

  test("compares whole days when no purchase has a time", () => {
    expect(moodAndSpending(bookOf(lived(row)), TODAY)).toMatchObject({
      unit: "day",
      low: { average: 40_00, count: 7 },
      pattern: "low",
    });
  });

  test("counts an urge that was given in to once, also when its purchase arrives", () => {
    const bought = written("impulse-events", {
      date: TODAY,
      at: `${TODAY}T08:00:00Z`,
      mood: 3,
      amount: 25_00,
      outcome: "purchased",
    });
    const days = lived((date, amount) => timed(date, "21:00", amount));
    for (const arrived of [[], [timed(TODAY, "08:10", -25_00)]]) {
      expect(moodAndSpending(bookOf(days, bought, arrived), TODAY)).toMatchObject({
        unit: "purchase",
        okay: { average: 25_00, count: 1 },
        good: { average: 10_00, count: 7 },
      });
    }
  });
});

test("a day without a tick, between a habit's first and last, is missed", () => {
  const habit = written("habits", { name: "Cook" });
  const days = lastDays(15, (date, isMissed) =>
    isMissed
      ? row(date, -30_00)
      : [row(date, -12_00), written("habit-logs", { habitId: habit.id, date })],
  );
  expect(habitImpact(bookOf(habit, days), TODAY).habits).toMatchObject([
    {
      daysNeeded: 0,
      kept: { average: 12_00, count: 8 },
      missed: { average: 30_00, count: 7 },
      pattern: "missed",
    },
  ]);
});
