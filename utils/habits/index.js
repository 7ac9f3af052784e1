export { goalsOf, monthlyPace } from "./goals.js";
export { contributionsTo, reserveBalance, withProgress } from "./ledgers.js";
export { habitImpact, moodAndSpending, sleepAndSpending } from "./comparisons.js";
export { latestCheckIn, linkedCheckIn } from "./moods.js";
export { nightUpdates } from "./nights.js";
export { nudgePlan, openWindow } from "./nudges.js";
export { readinessFor } from "./readiness.js";
export { habitWeeks, repsAndSets, reserveHistory } from "./week.js";
