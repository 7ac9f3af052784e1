import { useMemo } from "react";
import { openInsight, openRows, useMonthPage } from "../../hooks/insights";
import { categoryRanking, monthNotes } from "../../utils/insights/index.js";
import { findCategory } from "../../utils/ledger/categories.js";
import { CategoryIcon, Screen } from "../ui";
import { MonthBreakdown } from "./MonthBreakdown";

export function MonthScreen() {
  const { book, today, money, month, stepper, subtitle, accountId } = useMonthPage();
  const ranking = useMemo(
    () => categoryRanking(book, month, today, { accountId }),
    [book, month, today, accountId],
  );
  return (
    <Screen back="/insights" title="Categories" subtitle={subtitle}>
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
