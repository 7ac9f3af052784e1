import { router } from "expo-router";
import { useMoney } from "../../hooks/store";
import { useBudget } from "../../hooks/useBudget";
import { basisSource } from "../../utils/budget/index.js";
import { Row, RowGroup } from "../ui";
import { EstimateRow } from "./EstimateRow";

export function IncomeRows() {
  const { budget } = useBudget();
  const money = useMoney();
  if (!budget) return null;
  return (
    <RowGroup>
      <Row
        title="Income basis"
        subtitle={basisSource(budget)}
        value={money(budget.incomeBasis)}
        valueTone="text"
        onPress={() => router.push("/budget/income")}
      />
      {budget.usesEstimate && <EstimateRow estimate={budget.incomeEstimate} />}
    </RowGroup>
  );
}
