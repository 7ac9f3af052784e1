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
import { weekdayOf } from "../../utils/calendar.js";
import { longDate, shortDate, WEEKDAY_NAMES } from "../../utils/dateLabels.js";

function dateThatFits(today) {
  if (!roomNow().isNarrow) return longDate(today);
  return `${WEEKDAY_NAMES[weekdayOf(today)]} ${shortDate(today, today)}`;
}

export default function TodayRoute() {
  return (
    <Screen
      title="Today"
      subtitle={dateThatFits(useToday())}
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
