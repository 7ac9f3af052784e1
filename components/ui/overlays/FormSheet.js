import { Button } from "../Button";
import { Notice } from "../Notice";
import { Sheet } from "./Sheet";

/** A Sheet around a `useRecordForm`: it saves, shows a failure, and asks before dropping input. */
export function FormSheet({ form, saveTitle = "Save", onClose, children, ...sheet }) {
  return (
    <Sheet
      onClose={() => form.leave(onClose)}
      footer={<Button title={saveTitle} onPress={form.submit} />}
      {...sheet}
    >
      {children}
      <Notice tone="bad" message={form.error} />
    </Sheet>
  );
}
