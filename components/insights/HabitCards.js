import { useMemo } from "react";
import { useSleepConnection, useSleepDenied } from "../../hooks/habits";
import { useMoney } from "../../hooks/store";
import { habitImpact, moodAndSpending, sleepAndSpending } from "../../utils/habits/index.js";
import { countOf } from "../../utils/wording.js";
import { Badge, Button, Column, Footnote, Inline, Notice, ShareRow, Text } from "../ui";
import { EvidenceCard } from "./EvidenceCard";

const SAMPLE = <Badge title="Sample data" />;
const PATTERNS = {
  low: "You spend more when your mood is low.",
  good: "You spend more when your mood is good.",
  kept: "You spend more on days you keep it.",
  missed: "You spend less on days you keep it.",
  short: "You spend more after a short night.",
  long: "You spend more after a long night.",
};

/** `sides` is `{ title: { average, count } }`. */
function Comparison({ sides, unit, pattern }) {
  const money = useMoney();
  const most = Math.max(1, ...Object.values(sides).map(({ average }) => average));
  return (
    <Column>
      {Object.entries(sides).map(([title, { average, count }]) => (
        <ShareRow
          key={title}
          title={title}
          value={count > 0 ? money(average) : "–"}
          share={average / most}
          tone={pattern ? "accent" : "muted"}
          detail={countOf(count, unit)}
        />
      ))}
      <Text tone={pattern ? "text" : "muted"}>{PATTERNS[pattern] ?? "No clear pattern yet"}</Text>
    </Column>
  );
}

function MoodCard({ daysNeeded, unit, low, okay, good, pattern, sample }) {
  return (
    <EvidenceCard
      title="Mood vs spend"
      subtitle={
        unit === "day"
          ? "Average day’s spending, by its mood"
          : "Average purchase within 2 hours of a check-in"
      }
      action={sample && SAMPLE}
      daysNeeded={daysNeeded}
      promise="Check in each day to see how your mood moves your spending."
    >
      <Comparison
        sides={{ "Low mood": low, Okay: okay, "Good mood": good }}
        {...{ unit, pattern }}
      />
      {unit === "day" && (
        <Footnote>
          Too few purchases have a time near a check-in, so this compares whole days.
        </Footnote>
      )}
    </EvidenceCard>
  );
}

function ImpactCard({ daysNeeded, habits }) {
  return (
    <EvidenceCard
      title="Habit impact"
      subtitle="Average day’s spending, kept and missed"
      daysNeeded={daysNeeded}
      promise="Tick a habit on the days you keep it to see what it saves you."
    >
      <Column gap="xl">
        {habits.map(({ habit, kept, missed, pattern, daysNeeded: wait }) => (
          <Column key={habit.id} gap="sm">
            <Inline spread wrap>
              <Text variant="strong">{habit.name}</Text>
              {habit.sample && SAMPLE}
            </Inline>
            {wait > 0 ? (
              <Footnote>Needs {countOf(wait, "more day")}</Footnote>
            ) : (
              <Comparison sides={{ Kept: kept, Missed: missed }} unit="day" pattern={pattern} />
            )}
          </Column>
        ))}
      </Column>
    </EvidenceCard>
  );
}

function SleepCard({ link }) {
  const { problem, connect } = useSleepConnection();
  return (
    <EvidenceCard
      title="Sleep vs Spending"
      subtitle={link && "Average spending the next day"}
      action={link?.sample && SAMPLE}
      daysNeeded={link?.daysNeeded}
      promise={
        link?.hasNights
          ? "It will compare the days after short nights with those after full ones."
          : "No nights have arrived yet. Check that your phone records sleep, and lets this app read it."
      }
    >
      {link ? (
        <Comparison
          sides={{ "After under 6 h": link.short, "After 7 h or more": link.long }}
          unit="night"
          pattern={link.pattern}
        />
      ) : (
        <Footnote>See whether a short night costs you money the next day.</Footnote>
      )}
      {(!link || link.sample) && (
        <Button variant="secondary" icon="moon" title="Connect sleep" onPress={connect} />
      )}
      <Notice tone="warn" message={problem} />
    </EvidenceCard>
  );
}

export function HabitCards({ book, today }) {
  const sleepDenied = useSleepDenied();
  const [mood, impact, sleep] = useMemo(
    () =>
      [moodAndSpending, habitImpact, sleepAndSpending].map((link) =>
        link(book, today, { sleepDenied }),
      ),
    [book, today, sleepDenied],
  );
  return (
    <>
      <MoodCard {...mood} />
      <ImpactCard {...impact} />
      <SleepCard link={sleep} />
    </>
  );
}
