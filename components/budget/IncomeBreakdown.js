import { router } from "expo-router";
import { useMoney } from "../../hooks/store";
import { useBudget } from "../../hooks/useBudget";
import { basisSource } from "../../utils/budget/index.js";
import { sumOf } from "../../utils/collections.js";
import { countOf } from "../../utils/wording.js";
import { Button, Card, RowGroup, Text } from "../ui";
import { EstimateRow } from "./EstimateRow";
import { IncomeMonth } from "./IncomeMonth";

export function IncomeBreakdown() {
  const { book, today, budget } = useBudget();
  const money = useMoney();
  if (!budget) return null;
  const counted = budget.incomeMonths.filter(({ counts }) => counts);
  const received = money(sumOf(counted, ({ total }) => total));
  return (
    <>
      <Card gap="sm">
        <Text variant="label" tone="muted">
          {basisSource(budget)}
        </Text>
        <Text variant="metric">{money(budget.incomeBasis)}</Text>
        <Text tone="muted">
          {budget.usesEstimate
            ? "Your real income takes over once your history covers one of these months in full."
            : `${received} over ${countOf(counted.length, "month")}. Switch off a one-off payment below to leave it out.`}
        </Text>
        {budget.usesEstimate && (
          <Button
            small
            variant="secondary"
            icon="upload"
            title="Import a statement"
            onPress={() => router.push("/accounts")}
          />
        )}
      </Card>
      <RowGroup>
        <EstimateRow
          estimate={budget.incomeEstimate}
          subtitle={budget.usesEstimate ? null : "Not in use while a month counts"}
          value={money(budget.incomeEstimate)}
        />
      </RowGroup>
      {[...budget.incomeMonths].reverse().map((month) => (
        <IncomeMonth key={month.month} {...{ book, today, budget, month }} />
      ))}
    </>
  );
}
