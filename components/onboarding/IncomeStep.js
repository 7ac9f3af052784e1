import { currencyOptions } from "../../hooks/member";
import { useProfile, useServer } from "../../hooks/store";
import { toTypedAmount } from "../../utils/money.js";
import { AmountField, Button, ChoiceField, Notice, useConfirm, useRecordForm } from "../ui";
import { StepFrame } from "./StepFrame";

const LEAVING = {
  title: "Sign out?",
  message: "You can finish setting up the next time you sign in.",
  confirmTitle: "Sign out",
};

export function IncomeStep({ income, firstCurrency, saveIncome }) {
  const profile = useProfile();
  const { signOut } = useServer();
  const confirm = useConfirm();
  const entered = {
    incomeEstimate: toTypedAmount(income),
    currency: profile.id ? profile.currency : firstCurrency,
  };
  const form = useRecordForm(entered, saveIncome, { guarded: false });
  const { currency } = form.values;
  return (
    <StepFrame
      step={1}
      title="What comes in each month?"
      subtitle="After tax, and roughly. Your real income replaces it once there is a month of history."
      back={async () => (await confirm(LEAVING)) && signOut()}
      footer={<Button title="Continue" onPress={form.submit} />}
    >
      <AmountField
        large
        autoFocus
        label="Monthly income"
        currency={currency}
        onSubmit={form.submit}
        {...form.field("incomeEstimate")}
      />
      <ChoiceField
        label="Currency"
        hint="It is fixed once you have transactions."
        options={currencyOptions(currency)}
        {...form.field("currency")}
      />
      <Notice tone="bad" message={form.error} />
    </StepFrame>
  );
}
