import { CATEGORY } from "../../constants/categories.js";
import { useRecordActions, useToday } from "../../hooks/store";
import { CADENCES, editedBillFields } from "../../utils/bills/index.js";
import { readTypedAmount, toTypedAmount } from "../../utils/money.js";
import {
  AmountField,
  Button,
  CategoryField,
  ChoiceField,
  DateField,
  Inline,
  Notice,
  Sheet,
  TextField,
  useRecordForm,
  useToast,
} from "../ui";
import { BillActions } from "./BillActions";

const CADENCE_OPTIONS = Object.entries(CADENCES).map(([value, { label }]) => ({ value, label }));
const BLANK = { merchant: "", cadence: "monthly", categoryId: CATEGORY.Bills };

function valuesOf(standing, today) {
  const { merchant, cadence, categoryId, payee } = standing?.bill ?? BLANK;
  return {
    merchant,
    cadence,
    categoryId,
    payee: payee ?? "",
    amount: toTypedAmount(standing?.amount ?? null),
    dueDate: standing?.nextDate ?? today,
  };
}

/** Types a bill in, or with a `standing` edits one. */
export function BillSheet({ standing, onClose }) {
  const { create, edit } = useRecordActions();
  const toast = useToast();
  const form = useRecordForm(valuesOf(standing, useToday()), (values) => {
    const fields = {
      ...values,
      amount: readTypedAmount(values.amount),
      payee: values.payee.trim() || null,
    };
    const bill = standing
      ? edit("bills", standing.bill.id, editedBillFields(fields, standing))
      : create("bills", fields);
    toast(`${bill.merchant} ${standing ? "saved" : "set aside"}`);
    onClose();
  });
  const lastPayee = standing?.payments.at(-1)?.merchant;
  const saveTitle = standing?.lapsed ? "Set aside again" : "Save";

  return (
    <Sheet
      title={standing ? standing.bill.merchant : "New bill"}
      onClose={() => form.leave(onClose)}
      footer={<Button title={standing ? saveTitle : "Set aside"} onPress={form.submit} />}
    >
      <TextField
        label="Name"
        placeholder="Rent"
        onSubmit={form.submit}
        {...form.field("merchant")}
      />
      <Inline yields gap="md" align="flex-start">
        <AmountField grow label="Amount" onSubmit={form.submit} {...form.field("amount")} />
        <ChoiceField grow label="Repeats" options={CADENCE_OPTIONS} {...form.field("cadence")} />
      </Inline>
      <DateField label="Next due" {...form.field("dueDate")} />
      <CategoryField kinds={["expense"]} {...form.field("categoryId")} />
      <TextField
        label="Name in Activities (optional)"
        placeholder={lastPayee}
        hint="Left blank, payments are matched by name, amount and date."
        onSubmit={form.submit}
        {...form.field("payee")}
      />
      <Notice tone="bad" message={form.error} />
      {standing && <BillActions standing={standing} form={form} onClose={onClose} />}
    </Sheet>
  );
}
