import { useMoney } from "../../hooks/store";
import { shownChange, WHOLE } from "../../utils/money.js";
import { Badge, Column, Inline, Text } from "../ui";

export function ForecastHeadline({ forecast: { total, spendable }, variant = "metric" }) {
  const money = useMoney();
  const gap = shownChange(spendable, total);
  const size = money(Math.abs(gap), WHOLE);
  return (
    <Inline spread wrap align="flex-end">
      <Column gap="xxs">
        <Text variant="label" tone="muted">
          Heading for
        </Text>
        <Text variant={variant}>{money(total, WHOLE)}</Text>
      </Column>
      <Badge
        tone={gap > 0 ? "bad" : "good"}
        title={`${size} ${gap > 0 ? "over" : "under"} spendable`}
      />
    </Inline>
  );
}
