import { router } from "expo-router";
import { useUsualMonth } from "../../hooks/outlook/useUsualMonth";
import { Button, Card, Inline, Text } from "../ui";
import { ForecastHeadline } from "./ForecastHeadline";
import { UsualMonthChart } from "./UsualMonthChart";

/** Draws nothing until there is spending to show. */
export function UsualMonthCard() {
  const usual = useUsualMonth();
  if (!usual) return null;
  return (
    <Card>
      <Inline spread>
        <Text variant="heading">Your usual month</Text>
        <Button
          small
          variant="quiet"
          title="Details"
          label="Details of your usual month"
          onPress={() => router.push("/budget/usual-month")}
        />
      </Inline>
      <ForecastHeadline forecast={usual.forecast} variant="figure" />
      <UsualMonthChart usual={usual} height={160} />
      {usual.pace && (
        <Text variant="small" tone="muted">
          {usual.pace}
        </Text>
      )}
    </Card>
  );
}
