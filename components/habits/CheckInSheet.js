import { router } from "expo-router";
import { useState } from "react";
import { MOOD_TAGS } from "../../constants/checkIns.js";
import { useHabits } from "../../hooks/habits";
import { useMoney, useRecordActions } from "../../hooks/store";
import { FieldError } from "../../utils/FieldError.js";
import { capitalised } from "../../utils/wording.js";
import {
  Button,
  Card,
  Chip,
  Field,
  FormSheet,
  Inline,
  RowGroup,
  Sheet,
  Text,
  ToggleRow,
  useRecordForm,
  useToast,
} from "../ui";
import { shownName, rewardText } from "./labels";
import { MoodField } from "./MoodField";
import { Reward } from "./Reward";

function toggled(list, item) {
  return list.includes(item) ? list.filter((each) => each !== item) : [...list, item];
}

/** The check-in, and then the rewards that it earned. */
export function CheckInSheet({ onClose }) {
  const habits = useHabits();
  const { active, today, mark } = habits;
  const { create } = useRecordActions();
  const money = useMoney();
  const toast = useToast();
  const [isSaved, setSaved] = useState(false);
  const keptSoFar = active.filter(({ todays }) => todays.kept).map(({ habit }) => habit.id);
  const form = useRecordForm({ mood: null, tags: [], keptIds: keptSoFar }, save, {
    guarded: !isSaved,
  });
  const { tags, keptIds } = form.values;
  const rewarded = active.filter(({ habit }) => habit.rewardAmount && keptIds.includes(habit.id));

  function save({ mood }) {
    if (!mood) throw new FieldError("mood", "Choose how you feel.");
    // The time is given, so that a check-in sent later keeps it.
    create("check-ins", { mood, tags, at: new Date().toISOString() });
    for (const { habit, todays } of active) {
      const kept = keptIds.includes(habit.id);
      if (todays.log?.kept !== kept) mark(habit, today, kept);
    }
    if (rewarded.some(({ todays }) => !todays.paid)) return setSaved(true);
    toast("Checked in.");
    onClose();
  }

  function openReserve() {
    onClose();
    router.push("/habits");
  }

  if (isSaved) {
    return (
      <Sheet
        title="Checked in"
        subtitle={`${money(habits.balance)} in your Reward Reserve`}
        onClose={onClose}
        footer={<Button variant="secondary" title="Done" onPress={onClose} />}
      >
        {rewarded.map(({ habit, todays }) => (
          <Card key={habit.id}>
            <Text variant="strong">{shownName(habit)}</Text>
            <Reward habit={habit} day={todays} habits={habits} onSetAside={openReserve} />
          </Card>
        ))}
      </Sheet>
    );
  }

  return (
    <FormSheet
      form={form}
      title="Check-in"
      subtitle="How are you, right now?"
      saveTitle="Save check-in"
      onClose={onClose}
    >
      <MoodField {...form.field("mood")} />
      <Field label="Tags">
        <Inline wrap style={{ rowGap: 0 }}>
          {MOOD_TAGS.map((tag) => (
            <Chip
              key={tag}
              title={capitalised(tag)}
              selected={tags.includes(tag)}
              onPress={() => form.set("tags", toggled(tags, tag))}
            />
          ))}
        </Inline>
      </Field>
      {active.length > 0 && (
        <RowGroup title="Kept today">
          {active.map(({ habit }) => (
            <ToggleRow
              key={habit.id}
              title={shownName(habit)}
              subtitle={rewardText(habit, money)}
              value={keptIds.includes(habit.id)}
              onChange={() => form.set("keptIds", toggled(keptIds, habit.id))}
            />
          ))}
        </RowGroup>
      )}
    </FormSheet>
  );
}
