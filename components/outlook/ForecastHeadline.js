import { useMoney } from "../../hooks/store";
import { Badge, Column, Inline, Text } from "../ui";

export function ForecastHeadline({ forecast: { total, gap }, variant = "metric" }) {
  const money = useMoney();
  const size = money(Math.abs(gap), { whole: true });
  return (
    <Inline spread wrap align="flex-end">
      <Column gap="xxs">
        <Text variant="label" tone="muted">
          Heading for
        </Text>
        <Text variant={variant}>{money(total, { whole: true })}</Text>
      </Column>
      <Badge
        tone={gap > 0 ? "bad" : "good"}
        title={`${size} ${gap > 0 ? "over" : "under"} spendable`}
      />
    </Inline>
  );
}
