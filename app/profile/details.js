import {
  Button,
  ChoiceField,
  leaveScreen,
  Notice,
  Row,
  RowGroup,
  Screen,
  TextField,
  useRecordForm,
} from "../../components/ui";
import { currencyOptions, timeZoneOptions } from "../../hooks/member";
import { useBook, useProfile, useRecordActions } from "../../hooks/store";
import { monthsOf } from "../../utils/records/book.js";
import { changedFields } from "../../utils/records/changes.js";

export default function DetailsRoute() {
  const { name, timezone, currency } = useProfile();
  const { create } = useRecordActions();
  const isCurrencyFixed = monthsOf(useBook(), "transactions").length > 0;
  const saved = { name, timezone, currency };
  const form = useRecordForm(saved, (values) => {
    const changed = changedFields(saved, values);
    if (Object.keys(changed).length > 0) create("profiles", changed);
    leaveScreen("/profile");
  });
  return (
    <Screen
      title="Your details"
      back="/profile"
      footer={<Button title="Save" onPress={form.submit} />}
    >
      <TextField label="Name" autoComplete="name" onSubmit={form.submit} {...form.field("name")} />
      <ChoiceField
        label="Time zone"
        hint="Your days and months turn at midnight here."
        options={timeZoneOptions(timezone)}
        {...form.field("timezone")}
      />
      {isCurrencyFixed ? (
        <RowGroup footnote="The currency is fixed once there are transactions.">
          <Row icon="lock" title="Currency" value={currency} />
        </RowGroup>
      ) : (
        <ChoiceField
          label="Currency"
          hint="Amounts that you have entered keep their numbers."
          options={currencyOptions(currency)}
          {...form.field("currency")}
        />
      )}
      <Notice tone="bad" message={form.error} />
    </Screen>
  );
}
