import { useMemo, useState } from "react";
import { openInsight, useInsightParams, useInsights } from "../../hooks/insights";
import { findingText, pointText, whatChanged } from "../../utils/insights/index.js";
import { countOf } from "../../utils/wording.js";
import { Button, Card, EmptyView, Screen } from "../ui";
import { MonthChart } from "./MonthChart";
import { Readout, RowsBehind } from "./parts";

/** One finding, with the months that it compares and their rows. */
export function EvidenceScreen() {
  const { book, today, money } = useInsights();
  const { month, id } = useInsightParams();
  const changes = useMemo(() => month && whatChanged(book, month, today), [book, month, today]);
  const [tapped, setTapped] = useState(null);
  const finding = changes?.findings.find((each) => each.id === id);
  if (!finding) {
    return (
      <Screen back="/insights/changes" title="What changed">
        <EmptyView
          icon="done"
          title="This no longer stands out"
          message="The transactions behind it have changed."
        />
      </Screen>
    );
  }
  const { kind, name, history, usual, categoryId } = finding;
  const { title, detail } = findingText(finding, changes.throughDay, money);
  const throughDay = kind === "priceRise" ? null : changes.throughDay;
  const selected = history.find((each) => each.month === tapped) ?? history.at(-1);
  return (
    <Screen back="/insights/changes" title={title} subtitle={detail}>
      <Card>
        {history.length > 1 && (
          <MonthChart
            months={history.map((each) => ({ ...each, allowance: usual.spent || null }))}
            money={money}
            subject={name}
            markName="Usual"
            selectedKey={selected.month}
            onSelect={setTapped}
          />
        )}
        <Readout
          testID="evidence-readout"
          title={pointText({ month: selected.month, throughDay })}
          subtitle={countOf(selected.rows.length, "transaction")}
          value={money(selected.spent)}
        />
      </Card>
      <RowsBehind key={selected.month} rows={selected.rows} categoryId={categoryId} />
      {kind !== "category" && kind !== "small" && (
        <Button
          variant="secondary"
          icon="store"
          title="See this merchant"
          onPress={() => openInsight("merchant", { name, month })}
        />
      )}
    </Screen>
  );
}
