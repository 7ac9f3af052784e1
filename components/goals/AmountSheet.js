import { readTypedAmount } from "../../utils/money.js";
import { AmountField, Button, Notice, Sheet, useRecordForm } from "../ui";

/** Asks for one amount. `onSave({ amount, at })` may throw a FieldError. */
export function AmountSheet({ title, action, onSave, onClose }) {
  const form = useRecordForm({ amount: "" }, ({ amount }) => {
    onSave({ amount: readTypedAmount(amount), at: new Date().toISOString() });
    onClose();
  });
  return (
    <Sheet
      title={title}
      onClose={() => form.leave(onClose)}
      footer={<Button title={action} onPress={form.submit} />}
    >
      <AmountField
        large
        autoFocus
        label="Amount"
        onSubmit={form.submit}
        {...form.field("amount")}
      />
      <Notice tone="bad" message={form.error} />
    </Sheet>
  );
}
