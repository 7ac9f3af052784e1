export { EarlierMonths, ForecastSum } from "./ForecastDetails";
export { ForecastHeadline } from "./ForecastHeadline";
export { BiggestDifferences, MonthOutcome } from "./MonthOutcome";
export { MonthReviewPrompt } from "./MonthReviewPrompt";
export { OtherMonths, PastMonthsRow } from "./PastMonths";
export { RunOutNotice } from "./RunOutNotice";
export { SuggestedPercent } from "./SuggestedPercent";
export { UsualMonthCard } from "./UsualMonthCard";
export { UsualMonthChart } from "./UsualMonthChart";
