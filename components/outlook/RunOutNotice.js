import { router } from "expo-router";
import { useBook, useMoney, useToday } from "../../hooks/store";
import { forecastFor, runOutWarning } from "../../utils/outlook/index.js";
import { Notice } from "../ui";

const SEE_WHY = {
  title: "See the forecast",
  variant: "secondary",
  onPress: () => router.push("/budget/usual-month"),
};

/** Draws nothing while the money is on course to last. */
export function RunOutNotice({ linked = true }) {
  const book = useBook();
  const today = useToday();
  const money = useMoney();
  const forecast = forecastFor(book, today);
  const warning = forecast && runOutWarning(forecast, book, today, money);
  return <Notice tone="warn" icon="rising" actions={linked ? [SEE_WHY] : []} {...warning} />;
}
