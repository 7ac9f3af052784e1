export { BillLists, DismissedBills } from "./BillLists";
export { BillPrompt } from "./BillPrompt";
export { BillSheet } from "./BillSheet";
export { BillsSummary } from "./BillsSummary";
export { BillsTotal } from "./BillsTotal";
export { SuggestedBills } from "./SuggestedBills";
