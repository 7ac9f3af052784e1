import { useRecordActions } from "../../hooks/store";
import { FormSheet, TextField, useRecordForm } from "../ui";

export function RenameSheet({ account, onClose }) {
  const { edit } = useRecordActions();
  const form = useRecordForm({ name: account.name }, ({ name }) => {
    edit("linked-accounts", account.id, { name });
    onClose();
  });
  return (
    <FormSheet form={form} title="Rename account" onClose={onClose}>
      <TextField label="Name" autoFocus onSubmit={form.submit} {...form.field("name")} />
    </FormSheet>
  );
}
