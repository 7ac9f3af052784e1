import { useMoney, useToday } from "../../hooks/store";
import { shortDate } from "../../utils/dateLabels.js";
import { monthlyPace } from "../../utils/habits/index.js";
import { Badge, Column, Inline, ProgressBar, Text } from "../ui";

export function GoalBadges({ goal: { status, sample } }) {
  return (
    <Inline yields style={{ maxWidth: "100%" }}>
      {sample && <Badge title="Sample data" />}
      {status === "reached" && <Badge title="Reached" tone="good" />}
      {status === "archived" && <Badge title="Archived" />}
    </Inline>
  );
}

export function GoalProgress({ goal, large }) {
  const money = useMoney();
  const today = useToday();
  const { saved, target, dueDate } = goal;
  const pace = monthlyPace(goal, today);
  const outlook = [
    `${money(target - saved)} to go`,
    dueDate && `${dueDate < today ? "was due" : "by"} ${shortDate(dueDate, today)}`,
    pace && `${money(pace, { whole: true })} a month`,
  ];
  return (
    <Column gap="sm">
      <Inline wrap align="baseline">
        <Text variant={large ? "metric" : "figure"} testID="saved">
          {money(saved)}
        </Text>
        <Text tone="muted">of {money(target)}</Text>
      </Inline>
      <ProgressBar value={saved / target} tone={saved < target ? "accent" : "good"} />
      {saved < target && (
        <Text variant="small" tone="muted">
          {outlook.filter(Boolean).join(" · ")}
        </Text>
      )}
    </Column>
  );
}
