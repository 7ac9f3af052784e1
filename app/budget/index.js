import { BillsSummary } from "../../components/bills";
import { IncomeRows, LiveBudget } from "../../components/budget";
import { PastMonthsRow, UsualMonthCard } from "../../components/outlook";
import { Screen } from "../../components/ui";
import { useToday } from "../../hooks/store";
import { monthTitle } from "../../utils/dateLabels.js";

export default function BudgetRoute() {
  return (
    <Screen wide title="Budget" subtitle={monthTitle(useToday())} back="/">
      <LiveBudget income={<IncomeRows />}>
        <BillsSummary />
        <UsualMonthCard />
        <PastMonthsRow />
      </LiveBudget>
    </Screen>
  );
}
