export { openInsight, openRows, useInsightParams } from "./links";
export { useInsights, useMonthChoice, useMonthPage } from "./useInsights";
export { useMerchantRule } from "./useMerchantRule";
export { useSpendingTimes } from "./useSpendingTimes";
