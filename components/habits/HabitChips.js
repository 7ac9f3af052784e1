import { router } from "expo-router";
import { useState } from "react";
import { useHabits } from "../../hooks/habits";
import { repsAndSets } from "../../utils/habits/index.js";
import { countOf } from "../../utils/wording.js";
import { Button, Card, Chip, Footnote, Inline, Section } from "../ui";
import { CheckInSheet } from "./CheckInSheet";
import { shownName } from "./labels";

/** Today's habits to tick, and the way to the check-in. */
export function HabitChips() {
  const { book, today, active, mark } = useHabits();
  const [isCheckingIn, setCheckingIn] = useState(false);
  const { reps, sets } = repsAndSets(book, today);
  return (
    <Card role="region" aria-label="Habits">
      <Section
        title="Habits"
        subtitle={`${countOf(reps, "rep")} and ${countOf(sets, "set")} this week`}
        action={
          <Button
            small
            variant="secondary"
            icon="mood"
            title="Check in"
            onPress={() => setCheckingIn(true)}
          />
        }
      >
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
        {sets === 0 && (
          <Footnote>
            Purchases, check-ins and redirected urges are reps. A day with a check-in is a set.
          </Footnote>
        )}
      </Section>
      {isCheckingIn && <CheckInSheet onClose={() => setCheckingIn(false)} />}
    </Card>
  );
}
