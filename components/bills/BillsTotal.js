import { useMoney } from "../../hooks/store";
import { monthName } from "../../utils/dateLabels.js";
import { Card, Column, ProgressBar, Text } from "../ui";

export function BillsTotal({ stillDue, paid, today }) {
  const money = useMoney();
  const total = stillDue + paid;
  if (total === 0) return null;
  return (
    <Card>
      <Column gap="xxs">
        <Text variant="label" tone="muted">
          Still due in {monthName(today)}
        </Text>
        <Text variant="metric">{money(stillDue)}</Text>
      </Column>
      <ProgressBar value={paid / total} tone="good" />
      <Text variant="small" tone="muted">
        {money(paid)} of {money(total)} paid. All of it is already out of today’s figure.
      </Text>
    </Card>
  );
}
