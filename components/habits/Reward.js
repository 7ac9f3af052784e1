import { useMoney } from "../../hooks/store";
import { relativeDay } from "../../utils/dateLabels.js";
import { Badge, Button, Column, Icon, Inline, Notice, Text } from "../ui";
import { rewardText } from "./labels";

/** A habit's reward for one `day` of its week. `habits` is from useHabits. */
export function Reward({ habit, day, habits: { today, cashIn, refusalFor }, onSetAside }) {
  const money = useMoney();
  const isEarned = day.kept && !day.paid;
  return (
    <>
      <Inline>
        <Icon name="gift" tone="muted" />
        <Column gap="none" grow>
          <Text>{rewardText(habit, money)}</Text>
          {!day.paid && (
            <Text variant="small" tone="muted">
              {isEarned ? `Earned: ${relativeDay(day.date, today)}` : "Keep the habit to earn it"}
            </Text>
          )}
        </Column>
        {day.paid && <Badge title="Already cashed in" tone="good" />}
      </Inline>
      {isEarned && (
        <>
          <Button
            haptic
            variant="secondary"
            title="Cash in reward"
            onPress={() => cashIn(day.log)}
          />
          <Notice
            tone="warn"
            title={refusalFor(habit)}
            actions={[{ title: "Set aside", onPress: onSetAside }]}
          />
        </>
      )}
    </>
  );
}
