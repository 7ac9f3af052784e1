import { readTypedAmount } from "../../utils/money.js";
import { AmountField, FormSheet, useRecordForm } from "../ui";

/** Asks for one amount. `onSave({ amount, at })` may throw a FieldError. */
export function AmountSheet({ title, action, onSave, onClose }) {
  const form = useRecordForm({ amount: "" }, ({ amount }) => {
    onSave({ amount: readTypedAmount(amount), at: new Date().toISOString() });
    onClose();
  });
  return (
    <FormSheet form={form} title={title} saveTitle={action} onClose={onClose}>
      <AmountField
        large
        autoFocus
        label="Amount"
        onSubmit={form.submit}
        {...form.field("amount")}
      />
    </FormSheet>
  );
}
