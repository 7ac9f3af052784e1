export { billOfferFor } from "./billOffer.js";
export { forecastFor } from "./forecast.js";
export { paceFor } from "./pace.js";
export { closedMonths, monthAwaitingReview, reviewOf } from "./review.js";
export { usualMonthFor } from "./usualMonth.js";
export { billQuestion, monthVerdict, paceAgainstUsual, runOutWarning } from "./sentences.js";
