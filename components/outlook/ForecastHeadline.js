import { useMoney } from "../../hooks/store";
import { roundHalfAway, WHOLE } from "../../utils/money.js";
import { Badge, Column, Inline, Text } from "../ui";

const asShown = (amount) => roundHalfAway(amount / 100) * 100;

export function ForecastHeadline({ forecast: { total, spendable }, variant = "metric" }) {
  const money = useMoney();
  // Of the rounded figures, so that the three add up as they are shown.
  const gap = asShown(total) - asShown(spendable);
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
