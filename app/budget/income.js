import { IncomeBreakdown } from "../../components/budget";
import { Screen } from "../../components/ui";

export default function IncomeRoute() {
  return (
    <Screen title="Income basis" subtitle="The monthly income behind your budget" back="/budget">
      <IncomeBreakdown />
    </Screen>
  );
}
