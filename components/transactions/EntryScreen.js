import { ScrollView, StyleSheet } from "react-native";
import { KIND_OPTIONS } from "../../constants/categories.js";
import { useBook } from "../../hooks/store";
import { useEntryForm } from "../../hooks/transactions";
import { SPACE } from "../../src/design";
import { CASH } from "../../utils/ledger/manualEntry.js";
import {
  AmountField,
  Button,
  CategoryField,
  Chip,
  ChoiceField,
  Column,
  DateField,
  Notice,
  Screen,
  Segmented,
  TextField,
} from "../ui";
import { accountOptions } from "./labels";

const ENTRY_KINDS = [...KIND_OPTIONS, { value: "refund", label: "Refund" }];
const WITHOUT_ACCOUNT = [
  { value: null, label: "Whichever account it shows up in" },
  { value: CASH, label: "Cash" },
];
const NAME_HINTS = {
  expense: "Where you spent it",
  income: "Who paid you",
  saving: "Where you put it",
  refund: "Who paid you back",
};

/** Adds a manual entry, or changes the one in `row`. */
export function EntryScreen({ row }) {
  const { form, type, setKind, categoryId, merchants } = useEntryForm(row);
  const accounts = accountOptions(
    useBook(),
    ({ id, status }) => status !== "removed" || id === row?.accountId,
  );
  return (
    <Screen
      back="/activities"
      title={row ? "Edit transaction" : "Add transaction"}
      footer={
        <>
          <Notice tone="bad" message={form.error} />
          <Button title="Save" haptic onPress={form.submit} />
        </>
      }
    >
      <Segmented label="Type" options={ENTRY_KINDS} value={form.values.kind} onChange={setKind} />
      <AmountField large label="Amount" autoFocus={!row} {...form.field("amount")} />
      <Column gap="xs">
        <TextField
          label="Merchant"
          placeholder={NAME_HINTS[form.values.kind]}
          autoCapitalize="words"
          onSubmit={form.submit}
          {...form.field("merchant")}
        />
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.names}
        >
          {merchants.map((name) => (
            <Chip key={name} title={name} onPress={() => form.set("merchant", name)} />
          ))}
        </ScrollView>
      </Column>
      <CategoryField kinds={[type]} {...form.field("categoryId")} value={categoryId} />
      <DateField label="Date" {...form.field("date")} />
      {accounts.length > 0 && (
        <ChoiceField
          label="Account"
          options={[...WITHOUT_ACCOUNT, ...accounts]}
          {...form.field("accountId")}
        />
      )}
      <TextField
        label="Note"
        placeholder="Optional"
        onSubmit={form.submit}
        {...form.field("note")}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ names: { gap: SPACE.sm, paddingHorizontal: SPACE.xs } });
