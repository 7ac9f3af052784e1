import { BillsSummary } from "../../components/bills";
import { IncomeRows, LiveBudget } from "../../components/budget";
import { PastMonthsRow, UsualMonthCard } from "../../components/outlook";
import { AfterFirstPaint, Screen } from "../../components/ui";
import { useToday } from "../../hooks/store";
import { monthTitle } from "../../utils/dateLabels.js";

export default function BudgetRoute() {
  return (
    <Screen title="Budget" subtitle={monthTitle(useToday())} back="/">
      <IncomeRows />
      <LiveBudget />
      <AfterFirstPaint>
        <BillsSummary />
        <UsualMonthCard />
        <PastMonthsRow />
      </AfterFirstPaint>
    </Screen>
  );
}
