import { monthTitle, shortMonthName } from "../../utils/dateLabels.js";
import { extentText } from "../../utils/insights/index.js";
import { BarChart } from "../charts";

const MOST_READ_OUT = 13;

/** What a bar needs to stand for a month among `count`. */
export function monthBar({ month, state }, count) {
  const label =
    count > 12 ? `${shortMonthName(month)} ’${month.slice(2, 4)}` : shortMonthName(month);
  const partial = state === "running" || state === "part";
  return { key: month, label, title: monthTitle(month), partial };
}

/** Spending by month. `months` are `{ month, state, spent, allowance }`. */
export function MonthChart({ months, money, subject, markName, ...selection }) {
  const format = (amount) => money(amount, { whole: true });
  const bars = months.map((each) => ({
    ...monthBar(each, months.length),
    value: each.spent,
    mark: each.allowance,
  }));
  const inWords = months.slice(-MOST_READ_OUT).map((each) => {
    const figures = [each.spent !== null && format(each.spent), each.state && extentText(each)];
    return `${monthTitle(each.month)}: ${figures.filter(Boolean).join(", ")}.`;
  });
  return (
    <BarChart
      {...{ bars, format, ...selection }}
      markName={bars.some(({ mark }) => Number.isFinite(mark)) ? markName : undefined}
      summary={`${subject} by month. ${inWords.join(" ")}`}
    />
  );
}
