export { AppearanceChoice } from "./AppearanceChoice";
export { BudgetRows } from "./BudgetRows";
export { DataRows } from "./DataRows";
export { MemberRows } from "./MemberRows";
