import { useRecordActions } from "../../hooks/store";
import { Button, Notice, Sheet, TextField, useRecordForm } from "../ui";

export function RenameSheet({ account, onClose }) {
  const { edit } = useRecordActions();
  const form = useRecordForm({ name: account.name }, ({ name }) => {
    edit("linked-accounts", account.id, { name });
    onClose();
  });
  return (
    <Sheet
      title="Rename account"
      onClose={() => form.leave(onClose)}
      footer={<Button title="Save" onPress={form.submit} />}
    >
      <TextField label="Name" autoFocus onSubmit={form.submit} {...form.field("name")} />
      <Notice tone="bad" message={form.error} />
    </Sheet>
  );
}
