export { forecastFor } from "./forecast.js";
export { closedMonths, monthAwaitingReview, reviewOf } from "./review.js";
export { usualMonthFor } from "./usualMonth.js";
