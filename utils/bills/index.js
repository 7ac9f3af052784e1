export { CADENCES } from "./cadences.js";
export { detectRepeats } from "./repeats.js";
export { billsInMonth, billStandings } from "./standing.js";
export { billFrom, isBillPayment, suggestedBills } from "./suggestions.js";
