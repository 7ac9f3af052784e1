export { coverageIn, coverageOf, coversDay } from "./coverage.js";
export { budgetFor, planChange } from "./current.js";
export { windowBefore } from "./income.js";
export { budgetOfMonth, keepingMonth, monthsToKeep } from "./pastMonths.js";
export { DEFAULT_SAVINGS_PERCENT, firstPlanMonth, planFor } from "./plan.js";
