export { CADENCES } from "./cadences.js";
export { editedBillFields } from "./editing.js";
export { BILL_CATEGORIES, HOUSEHOLD_CATEGORIES } from "./payments.js";
export { detectRepeats } from "./repeats.js";
export { billsInMonth, shiftedPayments, shiftedSpending } from "./month.js";
export { billStandings, standingsWith } from "./standing.js";
export {
  billFrom,
  isBillPayment,
  suggestedBills,
  suggestedDue,
  suggestedPaid,
} from "./suggestions.js";
