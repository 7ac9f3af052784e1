import { useState } from "react";
import { openInsight, useSpendingTimes } from "../../hooks/insights";
import { bucketText } from "../../utils/insights/index.js";
import { BarChart } from "../charts";
import { Footnote, Screen, Text } from "../ui";
import { EvidenceCard } from "./EvidenceCard";
import { Readout } from "./parts";

const PATTERNS = {
  weekday: {
    title: "By weekday",
    promise: "What each day of the week costs you on average.",
    peakText: (name, high, rest) => `${name} cost most: ${high}, against ${rest} on other days.`,
  },
  payday: {
    title: "By days since payday",
    promise: "Whether you spend more when pay has just arrived.",
    unknown: "No pay has come in yet. Link the account that it goes to, or add it by hand.",
    peakText: (name, high, rest) => `${name} cost most: ${high} a day, against ${rest} otherwise.`,
  },
  hour: {
    title: "By hour",
    promise: "The times of day at which you buy.",
    unknown:
      "No purchase has a time yet. Most statements give only dates; card taps and purchases that you add as they happen carry theirs.",
    note: "Only purchases whose time is known.",
    peakText: (name, high) => `Most goes from ${name}: ${high} on an average day.`,
  },
};

function PatternChart({ by, pattern: { buckets, peak }, money }) {
  const [tapped, setTapped] = useState(null);
  const { title, peakText, note } = PATTERNS[by];
  const highest = buckets.reduce((a, b) => (b.average > a.average ? b : a));
  const selected = buckets.find(({ key }) => key === tapped) ?? highest;
  const format = (amount) => money(amount, { whole: highest.average >= 10_00 });
  const verdict = peak
    ? peakText(peak.name, format(peak.average), format(peak.elsewhere))
    : "No clear pattern yet";
  const inWords = buckets.map(({ name, average }) => `${name}: ${format(average)}.`);
  return (
    <>
      <Text tone={peak ? "text" : "muted"}>{verdict}</Text>
      <BarChart
        bars={buckets.map(({ key, label, name, average }) => ({
          key,
          label,
          title: name,
          value: average,
        }))}
        format={format}
        summary={`${title}, on an average day. ${inWords.join(" ")}`}
        selectedKey={selected.key}
        onSelect={setTapped}
        height={150}
      />
      <Readout
        testID={`${by}-readout`}
        title={selected.name}
        subtitle={bucketText(selected)}
        value={money(selected.spent)}
        {...(selected.rows.length > 0 && {
          onPress: () => openInsight("times", { by, at: selected.key }),
        })}
      />
      <Footnote>{note}</Footnote>
    </>
  );
}

export function WhenScreen() {
  const { times, subtitle, money, daysNeeded } = useSpendingTimes();
  return (
    <Screen back="/insights" title="When you spend" subtitle={subtitle}>
      {Object.entries(PATTERNS).map(([by, { title, promise, unknown }]) => {
        const pattern = times[by];
        return (
          <EvidenceCard
            key={by}
            {...{ title, promise }}
            subtitle={pattern.known && "Spending on an average day"}
            daysNeeded={pattern.known ? pattern.daysNeeded : daysNeeded}
          >
            {pattern.known ? (
              <PatternChart {...{ by, pattern, money }} />
            ) : (
              <Text tone="muted">{unknown}</Text>
            )}
          </EvidenceCard>
        );
      })}
    </Screen>
  );
}
