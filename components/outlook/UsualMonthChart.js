import { useMoney } from "../../hooks/store";
import { dayIn, lengthOfMonth } from "../../utils/calendar.js";
import { monthName, ordinalDay, shortMonthName } from "../../utils/dateLabels.js";
import { LineChart } from "../charts";

/** This month's running total and its forecast, over the earlier months' and the spendable line. */
export function UsualMonthChart({ usual, height }) {
  const money = useMoney();
  const format = (amount) => money(amount, { whole: true });
  const { month, current, projected, earlier, forecast } = usual;
  const days = Array.from({ length: lengthOfMonth(month) }, (_, at) => at + 1);
  const ahead = new Map(projected.map(({ day, total }) => [day, total]));
  const byDay = (totalOn) => days.map((day) => totalOn(day) ?? null);
  const series = [
    { name: monthName(month), values: byDay((day) => current[day]) },
    { name: "Forecast", values: byDay((day) => ahead.get(day)), tone: "accent", dashed: true },
    ...earlier.map((each) => ({
      name: earlier.map((one) => shortMonthName(one.month)).join(", "),
      // A longer month ends on its whole total.
      values: byDay((day) => (day === days.length ? each.total : each.running[day])),
      tone: "outline",
      faint: true,
    })),
  ];
  return (
    <LineChart
      {...{ series, format, height }}
      labels={days.map((day) => ordinalDay(dayIn(month, day)))}
      reference={{ name: "Spendable", value: forecast.spendable }}
      summary={`${format(current.at(-1))} spent so far, heading for ${format(forecast.total)} against ${format(forecast.spendable)} spendable. ${usual.pace ?? ""}`}
    />
  );
}
