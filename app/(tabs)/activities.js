import { router } from "expo-router";
import { Platform } from "react-native";
import { ActivityList } from "../../components/transactions";
import { Inline, RoundButton, Screen } from "../../components/ui";
import { useActivities } from "../../hooks/transactions";

export default function ActivitiesRoute() {
  const activities = useActivities();
  return (
    <Screen
      title="Activities"
      scroll={false}
      action={
        <Inline gap="xs">
          {Platform.OS === "web" && (
            <RoundButton
              icon="refresh"
              label="Refresh"
              busy={activities.refreshing}
              onPress={activities.refresh}
            />
          )}
          <RoundButton icon="tag" label="Merchant rules" onPress={() => router.push("/rules")} />
          <RoundButton
            icon="plus"
            label="Add transaction"
            variant="primary"
            onPress={() => router.push("/transaction/new")}
          />
        </Inline>
      }
    >
      <ActivityList {...activities} />
    </Screen>
  );
}
