import { router } from "expo-router";
import { RecentActivity, RemainingCard, TodayNotices } from "../../components/today";
import { RoundButton, Screen } from "../../components/ui";
import { useToday } from "../../hooks/store";
import { longDate } from "../../utils/dateLabels.js";

export default function TodayRoute() {
  return (
    <Screen
      title="Today"
      subtitle={longDate(useToday())}
      action={
        <RoundButton
          icon="plus"
          variant="secondary"
          label="Add a transaction"
          onPress={() => router.push("/transaction/new")}
        />
      }
    >
      <RemainingCard />
      <TodayNotices />
      <RecentActivity />
    </Screen>
  );
}
