import { router, useLocalSearchParams } from "expo-router";

const A_MONTH = /^(19[7-9]\d|2[01]\d\d)-(0[1-9]|1[0-2])$/;

function open(pathname, params = {}) {
  const given = Object.entries(params).filter(([, value]) => value || value === 0);
  const asText = given.map(([name, value]) => [name, value === true ? "1" : String(value)]);
  router.push({ pathname, params: Object.fromEntries(asText) });
}

export function openInsight(page, params) {
  open(`/insights/${page}`, params);
}

/** The rows behind a figure. */
export function openRows(scope) {
  open("/transactions", { type: "expense", ...scope });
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
