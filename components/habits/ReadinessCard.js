import { router } from "expo-router";
import { useState } from "react";
import { MOOD_NAMES } from "../../constants/checkIns.js";
import { useHabits, useReadiness } from "../../hooks/habits";
import { useMoney } from "../../hooks/store";
import { repsAndSets } from "../../utils/habits/index.js";
import { capitalised, countOf } from "../../utils/wording.js";
import { Badge, Button, Card, Chip, Column, Divider, Inline, Text } from "../ui";
import { CheckInSheet } from "./CheckInSheet";
import { shownName } from "./labels";
import { ReadinessDial } from "./ReadinessDial";

const BAND_TONES = { low: "bad", steady: "warn", ready: "good" };
const LEFT_OUT = "Not counted";

function Input({ name, value }) {
  return (
    <Inline spread wrap gap="none">
      <Text variant="small" tone="muted">
        {name}
      </Text>
      <Text tabular variant="small" tone={value ? "text" : "muted"}>
        {value ?? LEFT_OUT}
      </Text>
    </Inline>
  );
}

function Score({ score, band, night, checkIn, overPace }) {
  const money = useMoney();
  const slept =
    night && `${Math.floor(night.minutesAsleep / 60)} h ${night.minutesAsleep % 60} min`;
  const mood = checkIn && `${MOOD_NAMES[checkIn.mood - 1]}${checkIn.sample ? " (sample)" : ""}`;
  return (
    <Inline gap="lg">
      <ReadinessDial score={score} band={band} tone={BAND_TONES[band]} />
      <Column gap="xs" grow>
        <Inline spread wrap>
          <Text variant="heading">Readiness</Text>
          <Badge title={capitalised(band)} tone={BAND_TONES[band]} />
        </Inline>
        <Input name="Sleep" value={slept} />
        <Input name="Mood" value={mood} />
        <Input name="Pace" value={overPace > 0 ? `${money(overPace)} over` : "Within budget"} />
      </Column>
    </Inline>
  );
}

export function ReadinessCard() {
  const readiness = useReadiness();
  const { book, today, active, mark } = useHabits();
  const [isCheckingIn, setCheckingIn] = useState(false);
  if (!readiness) return null;
  const { reps, sets } = repsAndSets(book, today);
  return (
    <Card role="region" aria-label="Readiness">
      <Score {...readiness} />
      <Divider />
      <Inline wrap style={{ rowGap: 0 }}>
        {active.map(({ habit, todays: { kept } }) => (
          <Chip
            key={habit.id}
            title={shownName(habit)}
            icon={kept ? "check" : undefined}
            selected={kept}
            onPress={() => mark(habit, today, !kept)}
          />
        ))}
        {active.length === 0 && (
          <Chip icon="plus" title="Start a habit" onPress={() => router.push("/habits")} />
        )}
      </Inline>
      <Inline spread wrap>
        <Text variant="small" tone="muted">
          {countOf(reps, "rep")} and {countOf(sets, "set")} this week
        </Text>
        <Button
          small
          variant="secondary"
          icon="mood"
          title="Check in"
          onPress={() => setCheckingIn(true)}
        />
      </Inline>
      {isCheckingIn && <CheckInSheet onClose={() => setCheckingIn(false)} />}
    </Card>
  );
}
