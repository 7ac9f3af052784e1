import { IncomeRows, LiveBudget } from "../../components/budget";
import { Screen } from "../../components/ui";
import { useToday } from "../../hooks/store";
import { monthTitle } from "../../utils/dateLabels.js";

export default function BudgetRoute() {
  return (
    <Screen title="Budget" subtitle={monthTitle(useToday())} back="/">
      <IncomeRows />
      <LiveBudget />
    </Screen>
  );
}
