export { CADENCES } from "./cadences.js";
export { BILL_CATEGORIES } from "./payments.js";
export { detectRepeats } from "./repeats.js";
export { billsInMonth, shiftedPayments } from "./month.js";
export { billStandings } from "./standing.js";
export {
  billFrom,
  isBillPayment,
  suggestedBills,
  suggestedDue,
  suggestedPaid,
} from "./suggestions.js";
