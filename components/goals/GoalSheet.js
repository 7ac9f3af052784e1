import { useRecordActions, useToday } from "../../hooks/store";
import { readTypedAmount, toTypedAmount } from "../../utils/money.js";
import { changedFields } from "../../utils/records/changes.js";
import { AmountField, Button, DateField, Notice, Sheet, TextField, useRecordForm } from "../ui";

/** Makes a goal, or with a `goal` edits it. */
export function GoalSheet({ goal, onClose }) {
  const { create, edit } = useRecordActions();
  const today = useToday();
  const { name = "", target = null, dueDate = null } = goal ?? {};
  const form = useRecordForm({ name, target: toTypedAmount(target), dueDate }, (values) => {
    const fields = { ...values, target: readTypedAmount(values.target, "target") };
    if (goal) edit("goals", goal.id, changedFields(goal, fields));
    else create("goals", fields);
    onClose();
  });
  return (
    <Sheet
      title={goal ? "Edit goal" : "New goal"}
      onClose={() => form.leave(onClose)}
      footer={<Button title="Save goal" onPress={form.submit} />}
    >
      <TextField label="Name" placeholder="A week by the sea" {...form.field("name")} />
      <AmountField label="Target amount" {...form.field("target")} />
      <DateField optional label="Date (optional)" min={today} {...form.field("dueDate")} />
      <Notice tone="bad" message={form.error} />
    </Sheet>
  );
}
