export { openInsight, openRows, useInsightParams } from "./links";
export { useInsights, useMonthChoice } from "./useInsights";
export { useMerchantRule } from "./useMerchantRule";
