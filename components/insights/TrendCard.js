import { useMemo, useState } from "react";
import { openInsight } from "../../hooks/insights";
import { planFor } from "../../utils/budget/index.js";
import { monthTitle } from "../../utils/dateLabels.js";
import {
  allowanceText,
  extentText,
  latestMonth,
  spendingTrend,
} from "../../utils/insights/index.js";
import { Footnote } from "../ui";
import { EvidenceCard } from "./EvidenceCard";
import { MonthChart } from "./MonthChart";
import { Readout } from "./parts";

/** The trend over `count` months, for all spending or one category or account. */
export function TrendCard({
  book,
  today,
  money,
  daysNeeded,
  count,
  categoryId,
  accountId,
  action,
}) {
  const [tapped, setTapped] = useState(null);
  const { months, average } = useMemo(
    () => spendingTrend(book, today, { count, categoryId, accountId }),
    [book, today, count, categoryId, accountId],
  );
  const find = (wanted) => months.find(({ month }) => month === wanted);
  const selected = find(tapped) ?? find(latestMonth(book, today)) ?? months.at(-1);
  const { month, spent } = selected;
  const markName = categoryId ? "Allocation" : "Spendable";
  const open = () =>
    categoryId
      ? openInsight("merchants", { month, categoryId, accountId })
      : openInsight("month", { month, accountId });
  return (
    <EvidenceCard
      title="Spending trend"
      subtitle={
        average === null
          ? "No whole month yet"
          : `${money(average, { whole: true })} in an average month`
      }
      {...{ action, daysNeeded }}
      promise="Each month's spending beside what your budget allowed."
    >
      <MonthChart
        {...{ months, money, markName }}
        subject="Spending"
        selectedKey={month}
        onSelect={setTapped}
      />
      <Readout
        testID="trend-readout"
        title={monthTitle(month)}
        subtitle={[extentText(selected), allowanceText(selected, money)].filter(Boolean).join("\n")}
        {...(spent !== null && { value: money(spent), onPress: open })}
      />
      {selected.allowance !== null && !planFor(book, month) && (
        <Footnote>You had no budget here yet, so this month is held against today’s.</Footnote>
      )}
    </EvidenceCard>
  );
}
