import { RuleList } from "../components/transactions";
import { Screen } from "../components/ui";

export default function RulesRoute() {
  return (
    <Screen back="/activities" title="Merchant rules" subtitle="Applied to each new transaction">
      <RuleList />
    </Screen>
  );
}
