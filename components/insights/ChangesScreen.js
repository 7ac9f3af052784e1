import { useMemo } from "react";
import { openInsight, useInsights, useMonthChoice } from "../../hooks/insights";
import { findingText, monthForChanges, whatChanged } from "../../utils/insights/index.js";
import { EmptyView, IconDisc, MonthStepper, Row, RowGroup, Screen } from "../ui";
import { EvidenceCard } from "./EvidenceCard";

const ICONS = { newMerchant: "store", priceRise: "subscriptions", small: "wallet" };

function FindingIcon({ finding: { kind, change } }) {
  const isFall = kind === "category" && change < 0;
  return (
    <IconDisc
      name={ICONS[kind] ?? (isFall ? "falling" : "rising")}
      tone={isFall ? "good" : "warn"}
    />
  );
}

function Findings({ book, today, money, month }) {
  const { findings, throughDay, canCompare } = useMemo(
    () => whatChanged(book, month, today),
    [book, month, today],
  );
  if (findings.length === 0) {
    return canCompare ? (
      <EmptyView
        icon="done"
        title="Nothing stands out"
        message="This month looks like your usual one."
      />
    ) : (
      <EmptyView
        icon="calendar"
        title="Nothing to compare yet"
        message="That takes this month from its start, and two whole months before it. An older statement counts."
      />
    );
  }
  const point = throughDay ? ", each up to the same day" : "";
  return (
    <RowGroup footnote={canCompare && `Usual is the middle of up to six earlier months${point}.`}>
      {findings.map((finding) => {
        const { title, detail } = findingText(finding, throughDay, money);
        return (
          <Row
            key={finding.id}
            testID="finding"
            start={<FindingIcon finding={finding} />}
            title={title}
            subtitle={detail}
            onPress={() => openInsight("evidence", { month, id: finding.id })}
          />
        );
      })}
    </RowGroup>
  );
}

export function ChangesScreen() {
  const insights = useInsights();
  const { book, today, daysNeeded } = insights;
  const stepper = useMonthChoice(insights, monthForChanges(book, today));
  return (
    <Screen back="/insights" title="What changed" subtitle="Only what stands out, biggest first.">
      {daysNeeded > 0 ? (
        <EvidenceCard
          title="Against your usual month"
          daysNeeded={daysNeeded}
          promise="Bigger categories, new merchants, price rises and small purchases that add up."
        />
      ) : (
        <>
          <MonthStepper {...stepper} />
          <Findings {...insights} month={stepper.month} />
        </>
      )}
    </Screen>
  );
}
