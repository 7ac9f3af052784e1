export { IncomeBreakdown } from "./IncomeBreakdown";
export { IncomeRows } from "./IncomeRows";
export { LiveBudget } from "./LiveBudget";
