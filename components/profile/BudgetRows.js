import { router } from "expo-router";
import { useBook, useToday } from "../../hooks/store";
import { budgetFor } from "../../utils/budget/index.js";
import { Row, RowGroup } from "../ui";

export function BudgetRows() {
  const budget = budgetFor(useBook(), useToday());
  return (
    <RowGroup title="Money">
      <Row
        icon="wallet"
        title="Budget"
        value={budget ? `Saving ${budget.savingsPercent}%` : undefined}
        onPress={() => router.push("/budget")}
      />
      <Row icon="bills" title="Bills" onPress={() => router.push("/budget/bills")} />
      <Row icon="tag" title="Categories" onPress={() => router.push("/budget/categories")} />
      <Row icon="store" title="Merchant rules" onPress={() => router.push("/rules")} />
    </RowGroup>
  );
}
