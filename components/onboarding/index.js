export { ConnectStep } from "./ConnectStep";
export { IncomeStep } from "./IncomeStep";
export { SavingsStep } from "./SavingsStep";
