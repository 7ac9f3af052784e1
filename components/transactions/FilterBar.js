import { useState } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { KIND_OPTIONS } from "../../constants/categories.js";
import { useBook } from "../../hooks/store";
import { SPACE } from "../../src/design";
import { findCategory } from "../../utils/ledger/categories.js";
import { NO_ACCOUNT, TRANSFER } from "../../utils/ledger/listing.js";
import { CategoryPicker, Chip, PickerSheet } from "../ui";
import { accountOptions } from "./labels";

const TYPES = [
  { value: null, label: "All types" },
  ...KIND_OPTIONS,
  { value: TRANSFER, label: "Transfer" },
];
const ALL_CATEGORIES = [{ value: null, label: "All categories", icon: "list" }];
const NAMES = { type: "Type", accountId: "Account", categoryId: "Category" };

export function FilterBar({ filter, onChange }) {
  const book = useBook();
  const [openField, setOpenField] = useState(null);
  const accounts = [
    { value: null, label: "All accounts" },
    ...accountOptions(book),
    { value: NO_ACCOUNT, label: "No account" },
  ];
  const labelIn = (options, value) => value && options.find((one) => one.value === value)?.label;
  const chosen = {
    type: labelIn(TYPES, filter.type),
    accountId: labelIn(accounts, filter.accountId),
    categoryId: findCategory(book, filter.categoryId)?.name,
  };
  const pickerOf = (field) => ({
    visible: openField === field,
    title: NAMES[field],
    value: filter[field],
    onChange: (value) => onChange({ [field]: value }),
    onClose: () => setOpenField(null),
  });

  return (
    <>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.bar}
        contentContainerStyle={styles.chips}
      >
        {Object.entries(NAMES).map(([field, name]) => (
          <Chip
            key={field}
            title={chosen[field] ?? name}
            label={`${name} filter${chosen[field] ? `: ${chosen[field]}` : ""}`}
            endIcon="down"
            selected={Boolean(filter[field])}
            onPress={() => setOpenField(field)}
          />
        ))}
      </ScrollView>
      <PickerSheet options={TYPES} {...pickerOf("type")} />
      <PickerSheet options={accounts} {...pickerOf("accountId")} />
      <CategoryPicker extra={ALL_CATEGORIES} {...pickerOf("categoryId")} />
    </>
  );
}

const styles = StyleSheet.create({
  bar: { flexGrow: 0, flexShrink: 0 },
  chips: { gap: SPACE.sm, paddingHorizontal: SPACE.edge, paddingTop: SPACE.xs },
});
