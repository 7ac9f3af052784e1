import { useRecordActions, useToday } from "../../hooks/store";
import { readTypedAmount, toTypedAmount } from "../../utils/money.js";
import { changedFields } from "../../utils/records/changes.js";
import { AmountField, DateField, FormSheet, TextField, useRecordForm } from "../ui";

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
    <FormSheet
      form={form}
      title={goal ? "Edit goal" : "New goal"}
      saveTitle="Save goal"
      onClose={onClose}
    >
      <TextField
        autoFocus={!goal}
        label="Name"
        placeholder="A week by the sea"
        onSubmit={form.submit}
        {...form.field("name")}
      />
      <AmountField label="Target amount" onSubmit={form.submit} {...form.field("target")} />
      <DateField optional label="Date (optional)" min={today} {...form.field("dueDate")} />
    </FormSheet>
  );
}
