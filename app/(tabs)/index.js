import { router } from "expo-router";
import { HabitChips, PullButton, ReadinessCard } from "../../components/habits";
import { RecentActivity, RemainingCard, TodayNotices } from "../../components/today";
import {
  AfterFirstPaint,
  Button,
  Inline,
  Panes,
  roomNow,
  RoundButton,
  Screen,
} from "../../components/ui";
import { useToday } from "../../hooks/store";
import { longDate } from "../../utils/dateLabels.js";

export default function TodayRoute() {
  return (
    <Screen
      title="Today"
      subtitle={longDate(useToday(), { short: roomNow().isNarrow })}
      action={
        <Inline>
          <Button small variant="secondary" title="Budget" onPress={() => router.push("/budget")} />
          <RoundButton
            icon="plus"
            variant="secondary"
            label="Add a transaction"
            onPress={() => router.push("/transaction/new")}
          />
        </Inline>
      }
    >
      <Panes
        side={
          <AfterFirstPaint>
            <ReadinessCard />
            <HabitChips />
            <RecentActivity />
          </AfterFirstPaint>
        }
      >
        <PullButton leading />
        <RemainingCard />
        <PullButton />
        <AfterFirstPaint>
          <TodayNotices />
        </AfterFirstPaint>
      </Panes>
    </Screen>
  );
}
