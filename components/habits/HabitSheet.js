import { useRecordActions } from "../../hooks/store";
import { FieldError } from "../../utils/FieldError.js";
import { readTypedAmount, toTypedAmount } from "../../utils/money.js";
import { changedFields } from "../../utils/records/changes.js";
import {
  AmountField,
  Button,
  ChoiceField,
  Inline,
  Notice,
  Row,
  RowGroup,
  Sheet,
  TextField,
  useConfirm,
  useRecordForm,
} from "../ui";

const TARGETS = [1, 2, 3, 4, 5, 6, 7].map((value) => ({ value, label: String(value) }));
const BLANK = { name: "", targetPerWeek: 5, rewardLabel: null, rewardAmount: null };

/** Makes a habit, or with a `habit` edits it. */
export function HabitSheet({ habit, onClose }) {
  const { create, edit, remove } = useRecordActions();
  const confirm = useConfirm();
  const { name, targetPerWeek, rewardLabel, rewardAmount } = habit ?? BLANK;
  const form = useRecordForm(
    {
      name,
      targetPerWeek,
      rewardLabel: rewardLabel ?? "",
      rewardAmount: toTypedAmount(rewardAmount),
    },
    save,
  );

  function save(values) {
    const fields = {
      ...values,
      rewardLabel: values.rewardLabel.trim() || null,
      rewardAmount: readTypedAmount(values.rewardAmount, "rewardAmount"),
    };
    if (fields.rewardLabel && fields.rewardAmount === null) {
      throw new FieldError("rewardAmount", "Enter what it costs.");
    }
    if (habit) edit("habits", habit.id, changedFields(habit, fields));
    else create("habits", fields);
    onClose();
  }

  function toggleArchived() {
    edit("habits", habit.id, { archived: !habit.archived });
    onClose();
  }

  async function askToDelete() {
    const isSure = await confirm({
      title: `Delete ${habit.name}?`,
      message: "Its days are deleted too. Rewards already cashed in stay in the reserve’s history.",
      confirmTitle: "Delete",
      destructive: true,
    });
    if (!isSure) return;
    onClose();
    remove("habits", habit.id);
  }

  return (
    <Sheet
      title={habit ? "Edit habit" : "New habit"}
      onClose={() => form.leave(onClose)}
      footer={<Button title="Save habit" onPress={form.submit} />}
    >
      <TextField
        autoFocus={!habit}
        label="Name"
        placeholder="Cook at home"
        onSubmit={form.submit}
        {...form.field("name")}
      />
      <ChoiceField
        segmented
        label="Days a week"
        options={TARGETS}
        {...form.field("targetPerWeek")}
      />
      <Inline yields gap="md" align="flex-start">
        <TextField
          grow
          label="Reward (optional)"
          placeholder="A film"
          onSubmit={form.submit}
          {...form.field("rewardLabel")}
        />
        <AmountField
          grow
          label="Reward amount"
          onSubmit={form.submit}
          {...form.field("rewardAmount")}
        />
      </Inline>
      <Notice tone="bad" message={form.error} />
      {habit && (
        <RowGroup>
          <Row
            icon="archive"
            chevron={false}
            title={habit.archived ? "Restore habit" : "Archive habit"}
            onPress={() => form.leave(toggleArchived)}
          />
          <Row destructive icon="trash" title="Delete habit" onPress={askToDelete} />
        </RowGroup>
      )}
    </Sheet>
  );
}
