import { budgetFor } from "../budget/index.js";
import { sumOf } from "../collections.js";
import { profileOf } from "../records/types/profiles.js";
import { bandOf } from "./bands.js";
import { latestCheckIn } from "./moods.js";
import { ownNightOn } from "./nights.js";

const FULL_NIGHT_MINUTES = 420;
// A score of exactly 39.5 can come out a hair short in floating point.
const ROUNDING_SLACK = 1e-9;

function paceFactor({ spentSoFar, proRata }) {
  if (spentSoFar <= proRata) return 1;
  return proRata > 0 ? Math.max(0, 1 - (spentSoFar - proRata) / proRata) : 0;
}

/** `{ score, band, night, checkIn, overPace }`. An input that is missing is null, and is dropped. */
export function readinessFor(book, today, { sleepDenied = false } = {}) {
  const budget = budgetFor(book, today);
  if (!budget) return null;
  const night = profileOf(book).sleepConnected && !sleepDenied ? ownNightOn(book, today) : null;
  const checkIn = latestCheckIn(book, today);
  const inputs = [
    night && { weight: 40, factor: Math.min(night.minutesAsleep / FULL_NIGHT_MINUTES, 1) },
    checkIn && { weight: 30, factor: (checkIn.mood - 1) / 4 },
    { weight: 30, factor: paceFactor(budget) },
  ].filter(Boolean);
  const earned = sumOf(inputs, ({ weight, factor }) => weight * factor);
  const score = Math.round((100 * earned) / sumOf(inputs, ({ weight }) => weight) + ROUNDING_SLACK);
  const overPace = Math.max(0, budget.spentSoFar - budget.proRata);
  return { score, band: bandOf(score), night, checkIn, overPace };
}
