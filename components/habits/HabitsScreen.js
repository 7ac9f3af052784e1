import { useState } from "react";
import { useHabits } from "../../hooks/habits";
import { useMoney, useRecordActions } from "../../hooks/store";
import { reserveHistory } from "../../utils/habits/index.js";
import { AmountSheet, LedgerRows } from "../goals";
import {
  Button,
  Card,
  Column,
  Divider,
  EmptyView,
  RoundButton,
  Row,
  RowGroup,
  Screen,
  Section,
  Text,
} from "../ui";
import { HabitSheet } from "./HabitSheet";
import { shownName } from "./labels";
import { Reward } from "./Reward";
import { WeekRow } from "./WeekRow";

function HabitWeek({
  week: { habit, days, todays, keptCount, unpaid },
  habits,
  onEdit,
  onSetAside,
}) {
  const met = keptCount >= habit.targetPerWeek ? ". Target met" : "";
  return (
    <Card role="region" aria-label={habit.name}>
      <Section
        title={shownName(habit)}
        subtitle={`${keptCount} of ${habit.targetPerWeek} this week${met}`}
        action={<RoundButton icon="edit" label={`Edit ${habit.name}`} onPress={onEdit} />}
      >
        <WeekRow
          days={days}
          today={habits.today}
          onMark={(date, kept) => habits.mark(habit, date, kept)}
        />
      </Section>
      {habit.rewardAmount ? (
        <>
          <Divider />
          <Reward habit={habit} day={unpaid ?? todays} habits={habits} onSetAside={onSetAside} />
        </>
      ) : null}
    </Card>
  );
}

export function HabitsScreen() {
  const habits = useHabits();
  const { book, balance, active, archived } = habits;
  const money = useMoney();
  const { create } = useRecordActions();
  const [editing, setEditing] = useState(null);
  const [isSettingAside, setSettingAside] = useState(false);
  const setAside = () => setSettingAside(true);
  const newHabit = { title: "New habit", onPress: () => setEditing({}) };

  return (
    <Screen
      back="/goals"
      title="Habits & Rewards"
      subtitle="Keep a habit, then pay yourself."
      action={active.length > 0 && <Button small variant="secondary" icon="plus" {...newHabit} />}
    >
      <Card role="region" aria-label="Reward Reserve">
        <Column gap="xxs">
          <Text variant="label" tone="muted">
            Reward Reserve
          </Text>
          <Text variant="metric" testID="reserve">
            {money(balance)}
          </Text>
          <Text variant="small" tone="muted">
            A promise to yourself. No money moves between your accounts.
          </Text>
        </Column>
        <Button variant="secondary" title="Set aside" onPress={setAside} />
      </Card>
      {active.map((week) => (
        <HabitWeek
          key={week.habit.id}
          week={week}
          habits={habits}
          onEdit={() => setEditing(week)}
          onSetAside={setAside}
        />
      ))}
      {active.length === 0 && (
        <EmptyView
          icon="gift"
          title="Start with one small habit."
          message="Tick it each day you keep it, and see what it does to your spending."
          actions={[newHabit]}
        />
      )}
      {archived.length > 0 && (
        <RowGroup title="Archived">
          {archived.map((week) => (
            <Row
              key={week.habit.id}
              title={shownName(week.habit)}
              onPress={() => setEditing(week)}
            />
          ))}
        </RowGroup>
      )}
      <LedgerRows
        title="Reserve history"
        type="reserve-entries"
        rows={reserveHistory(book)}
        titleOf={({ label }) => label ?? "Added to the reserve"}
      />
      {editing && <HabitSheet habit={editing.habit} onClose={() => setEditing(null)} />}
      {isSettingAside && (
        <AmountSheet
          title="Set aside for rewards"
          action="Add to reserve"
          onSave={(fields) => create("reserve-entries", fields)}
          onClose={() => setSettingAside(false)}
        />
      )}
    </Screen>
  );
}
