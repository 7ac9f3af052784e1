export { AmountSheet } from "./AmountSheet";
export { GoalScreen } from "./GoalScreen";
export { GoalsScreen } from "./GoalsScreen";
export { LedgerRows } from "./LedgerRows";
