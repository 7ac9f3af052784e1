export { savingsTargetOf } from "./allocations.js";
export { categoryProgress } from "./categoryProgress.js";
export {
  accountBehind,
  accountCoverage,
  coverageIn,
  coverageOf,
  coveredDaysIn,
  coversMonth,
  EDGE_DAYS,
} from "./coverage.js";
export { budgetFor, planChange } from "./current.js";
export { adjustmentStory, basisSource, extraPaydayNote, incomeMonthNote } from "./explanations.js";
export { windowBefore } from "./income.js";
export { budgetOfMonth, keepingMonth, monthsToKeep } from "./pastMonths.js";
export { DEFAULT_SAVINGS_PERCENT, firstPlanMonth, planFor } from "./plan.js";
export { realityCheck } from "./realityCheck.js";
export { awaitsStatement, isRecordedWhole, knownDays, recordedCoverage } from "./recorded.js";
