import { router } from "expo-router";
import {
  EarlierMonths,
  ForecastHeadline,
  ForecastSum,
  RunOutNotice,
  UsualMonthChart,
} from "../../components/outlook";
import { Card, EmptyView, Screen } from "../../components/ui";
import { useUsualMonth } from "../../hooks/outlook/useUsualMonth";

const FIRST_STEPS = [
  { title: "Link an account", onPress: () => router.push("/accounts/new") },
  { title: "Add a transaction", onPress: () => router.push("/transaction/new") },
];

export default function UsualMonthRoute() {
  const usual = useUsualMonth();
  return (
    <Screen title="Your usual month" subtitle={usual?.pace} back="/budget">
      {usual ? (
        <>
          <RunOutNotice linked={false} />
          <Card>
            <ForecastHeadline forecast={usual.forecast} />
            <UsualMonthChart usual={usual} height={230} />
          </Card>
          <ForecastSum usual={usual} />
          <EarlierMonths usual={usual} />
        </>
      ) : (
        <EmptyView
          icon="rising"
          title="No spending to draw yet"
          message="This month is drawn over your last three, with where it is heading."
          actions={FIRST_STEPS}
        />
      )}
    </Screen>
  );
}
