import { useMemo } from "react";
import { shortDate } from "../../utils/dateLabels.js";
import { spendingTimes } from "../../utils/insights/index.js";
import { useInsights } from "./useInsights";

export function useSpendingTimes() {
  const insights = useInsights();
  const { book, today } = insights;
  const times = useMemo(() => spendingTimes(book, today), [book, today]);
  const span =
    times.from && `${shortDate(times.from, today)} to ${shortDate(times.through, today)}`;
  return { ...insights, times, subtitle: span && `${span}, without bills.` };
}
