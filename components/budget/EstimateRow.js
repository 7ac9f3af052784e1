import { useState } from "react";
import { usePlanChoice } from "../../hooks/usePlanChoice";
import { FieldError } from "../../utils/FieldError.js";
import { readTypedAmount, toTypedAmount } from "../../utils/money.js";
import { AmountField, FormSheet, Row, useRecordForm } from "../ui";

export function EstimateRow({ estimate, ...row }) {
  const [isEditing, setEditing] = useState(false);
  return (
    <>
      <Row title="Change your estimate" onPress={() => setEditing(true)} {...row} />
      {isEditing && <EstimateSheet estimate={estimate} onClose={() => setEditing(false)} />}
    </>
  );
}

function EstimateSheet({ estimate, onClose }) {
  const choose = usePlanChoice();
  const form = useRecordForm({ incomeEstimate: toTypedAmount(estimate) }, (values) => {
    const incomeEstimate = readTypedAmount(values.incomeEstimate, "incomeEstimate");
    if (incomeEstimate === null)
      throw new FieldError("incomeEstimate", "Enter your monthly income.");
    choose({ incomeEstimate });
    onClose();
  });
  return (
    <FormSheet form={form} title="Income estimate" onClose={onClose}>
      <AmountField
        large
        autoFocus
        label="Monthly income, after tax"
        hint="Your budget uses it whenever your history holds no whole month."
        onSubmit={form.submit}
        {...form.field("incomeEstimate")}
      />
    </FormSheet>
  );
}
