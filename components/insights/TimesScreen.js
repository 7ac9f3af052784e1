import { useInsightParams, useSpendingTimes } from "../../hooks/insights";
import { bucketText } from "../../utils/insights/index.js";
import { EmptyView, Screen } from "../ui";
import { Headline, RowsBehind } from "./parts";

/** The rows behind one bar. */
export function TimesScreen() {
  const { times, subtitle, money } = useSpendingTimes();
  const { by, at } = useInsightParams();
  const bucket = times[by]?.buckets?.find(({ key }) => String(key) === at);
  return (
    <Screen back="/insights/when" title={bucket?.name ?? "When you spend"} subtitle={subtitle}>
      {bucket ? (
        <>
          <Headline amount={money(bucket.spent)} notes={[bucketText(bucket)]} />
          <RowsBehind rows={bucket.rows} />
        </>
      ) : (
        <EmptyView icon="clock" title="Nothing to show" message="Go back and choose a bar." />
      )}
    </Screen>
  );
}
