import { useMemo } from "react";
import {
  openInsight,
  openRows,
  useInsightParams,
  useInsights,
  useMonthChoice,
} from "../../hooks/insights";
import { categoryRanking, monthNotes } from "../../utils/insights/index.js";
import { findCategory } from "../../utils/ledger/categories.js";
import { CategoryIcon, Screen } from "../ui";
import { MonthBreakdown } from "./MonthBreakdown";

export function MonthScreen() {
  const insights = useInsights();
  const { book, today, money } = insights;
  const { accountId, ...params } = useInsightParams();
  const stepper = useMonthChoice(insights, params.month);
  const { month } = stepper;
  const ranking = useMemo(
    () => categoryRanking(book, month, today, { accountId }),
    [book, month, today, accountId],
  );
  return (
    <Screen back="/insights" title="Categories" subtitle={insights.accountName(accountId)}>
      <MonthBreakdown
        {...{ stepper, ranking, money }}
        notes={monthNotes(book, month, today, { accountId }, money)}
        startOf={({ key }) => <CategoryIcon category={findCategory(book, key)} />}
        onOpen={({ key }) => openInsight("merchants", { month, categoryId: key, accountId })}
        onOpenAll={() => openRows({ month, accountId })}
      />
    </Screen>
  );
}
