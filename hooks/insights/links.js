import { useLocalSearchParams } from "expo-router";
import { openRoute, openTransactions } from "../links";

const A_MONTH = /^(19[7-9]\d|2[01]\d\d)-(0[1-9]|1[0-2])$/;

export function openInsight(page, params) {
  openRoute(`/insights/${page}`, params);
}

/** The rows behind a figure. */
export function openRows(scope) {
  openTransactions({ type: "expense", ...scope });
}

/** The page's parameters. A month that is not one is left out. */
export function useInsightParams() {
  const { month, everyday, ...rest } = useLocalSearchParams();
  const texts = Object.entries(rest).map(([name, value]) => [name, String(value)]);
  return {
    ...Object.fromEntries(texts),
    month: A_MONTH.test(month) ? String(month) : null,
    everyday: everyday === "1",
  };
}
