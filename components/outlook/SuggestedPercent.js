import { useMoney, useToday } from "../../hooks/store";
import { monthName } from "../../utils/dateLabels.js";
import { Button, Card, Column, Text, useToast } from "../ui";

function reasonFor({ achieved, monthCount, percent }, chosen) {
  const period = monthCount > 1 ? `Over the last ${monthCount} months` : "That month";
  const record =
    achieved < 0 ? "you spent more than came in" : `${achieved}% of your income was left`;
  if (percent === chosen) return `${period} ${record}, so your target fits.`;
  const advice =
    percent < chosen ? "A target within reach is one that gets kept." : "There is room for more.";
  return `${period} ${record}. ${advice}`;
}

/** `finish(choices)` puts the review away. `isAwaited` says that it has not been yet. */
export function SuggestedPercent({ review: { suggestion, budget }, isAwaited, finish }) {
  const money = useMoney();
  const toast = useToast();
  const month = monthName(useToday());
  if (!suggestion)
    return (
      isAwaited && <Button title="Mark as reviewed" variant="secondary" onPress={() => finish()} />
    );
  const { percent, current, savingsTarget, spendable } = suggestion;
  const isInForce = percent === current;

  function accept() {
    finish({ savingsPercent: percent });
    toast(`Saving ${percent}% from ${month}`, {
      title: "Undo",
      onPress: () => finish({ savingsPercent: current }),
    });
  }

  return (
    <Card>
      <Column gap="xs">
        <Text variant="heading">
          {isInForce ? `You are saving ${percent}% in ${month}` : `Try ${percent}% in ${month}`}
        </Text>
        <Text tone="muted">
          {reasonFor(suggestion, budget.savingsPercent)} That is{" "}
          {money(savingsTarget, { whole: true })} to save and {money(spendable, { whole: true })} to
          spend.
        </Text>
      </Column>
      {!isInForce && <Button haptic title={`Use ${percent}%`} onPress={accept} />}
      {isAwaited && (
        <Button
          title={`Keep ${current}%`}
          variant={isInForce ? "primary" : "quiet"}
          onPress={() => finish()}
        />
      )}
    </Card>
  );
}
