import { MOOD_NAMES } from "../../constants/checkIns.js";
import { useReadiness } from "../../hooks/habits";
import { useMoney } from "../../hooks/store";
import { capitalised } from "../../utils/wording.js";
import { Badge, Card, Column, Inline, roomNow, Text } from "../ui";
import { ReadinessDial } from "./ReadinessDial";

const BAND_TONES = { low: "bad", steady: "warn", ready: "good" };

function Input({ name, value, missing }) {
  return (
    <Inline spread wrap gap="none">
      <Text variant="small" tone="muted">
        {name}
      </Text>
      <Text tabular variant="small" tone={value ? "text" : "muted"}>
        {value ?? missing}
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
    <Inline yields gap={roomNow().isNarrow ? "sm" : "lg"}>
      <ReadinessDial score={score} band={band} tone={BAND_TONES[band]} />
      <Column gap="xs" grow>
        <Inline spread wrap gap="none">
          <Text variant="heading">Readiness</Text>
          <Badge title={capitalised(band)} tone={BAND_TONES[band]} />
        </Inline>
        <Input name="Sleep" value={slept} missing="Not counted" />
        <Input name="Mood" value={mood} missing="No check-in yet" />
        <Input name="Pace" value={overPace > 0 ? `${money(overPace)} over` : "Within budget"} />
      </Column>
    </Inline>
  );
}

export function ReadinessCard() {
  const readiness = useReadiness();
  if (!readiness) return null;
  return (
    <Card role="region" aria-label="Readiness">
      <Score {...readiness} />
    </Card>
  );
}
