import { router } from "expo-router";
import { openInsight, useInsights } from "../../hooks/insights";
import { AfterFirstPaint, Notice, Panes, Screen } from "../ui";
import { HabitCards } from "./HabitCards";
import { LookCloser } from "./LookCloser";
import { CardLink } from "./parts";
import { TopMerchantsCard } from "./TopMerchantsCard";
import { TrendCard } from "./TrendCard";

export function InsightsScreen() {
  const insights = useInsights();
  return (
    <Screen title="Insights" subtitle="Where your money goes, and why.">
      <Panes
        side={
          <AfterFirstPaint>
            <LookCloser {...insights} />
            <HabitCards {...insights} />
          </AfterFirstPaint>
        }
      >
        <TopMerchantsCard {...insights} />
        <AfterFirstPaint>
          <TrendCard
            {...insights}
            action={
              <CardLink
                title="Explore"
                label="Explore trends"
                onPress={() => openInsight("trends")}
              />
            }
          />
          {insights.daysNeeded > 0 && (
            <Notice
              icon="upload"
              title="No need to wait"
              message="Past days count too. Bring in a bank statement and your spending shows at once."
              actions={[{ title: "Go to accounts", onPress: () => router.push("/accounts") }]}
            />
          )}
        </AfterFirstPaint>
      </Panes>
    </Screen>
  );
}
