import { View } from "react-native";
import { LIMITS } from "../../../constants/limits.js";
import { useBook, useMoney, useRecordActions } from "../../../hooks/store";
import { SPACE } from "../../../src/design";
import { findCategory } from "../../../utils/ledger/categories.js";
import { readSplitParts, splitRemainder, typedSplitParts } from "../../../utils/ledger/splits.js";
import {
  AmountField,
  Button,
  CategoryField,
  Inline,
  Notice,
  roomNow,
  RoundButton,
  Sheet,
  Text,
  useRecordForm,
} from "../../ui";

const BLANK_PART = { categoryId: null, amount: "" };
const SPENDING = ["expense"];
const AMOUNT_COLUMN = { width: 112 };
const WIDE_AMOUNT_COLUMN = { flex: 1, minWidth: "50%" };
const BESIDE_FIELDS = { marginTop: SPACE.xl, marginLeft: -SPACE.xs, marginRight: -SPACE.md };

export function SplitSheet({ row, onClose }) {
  const money = useMoney();
  const { edit } = useRecordActions();
  const ownName = findCategory(useBook(), row.categoryId)?.name;
  const firstParts = row.splits.length > 0 ? typedSplitParts(row) : [BLANK_PART];
  const form = useRecordForm({ parts: firstParts }, (values) => {
    edit("transactions", row.id, { splits: readSplitParts(row, values.parts) });
    onClose();
  });
  const { hasLargeText } = roomNow();
  const { parts } = form.values;
  const remainder = splitRemainder(row, parts);

  return (
    <Sheet
      title={`Split ${money(Math.abs(row.amount))}`}
      subtitle={row.merchant}
      onClose={() => form.leave(onClose)}
      footer={
        <>
          <Notice tone="bad" message={form.error} />
          <Text tabular role="status" tone={remainder < 0 ? "bad" : "muted"} align="center">
            {remainder < 0
              ? `${money(-remainder)} too much`
              : `${money(remainder)} stays in ${ownName}`}
          </Text>
          <Button title="Save split" onPress={form.submit} />
        </>
      }
    >
      {parts.map((part, index) => (
        <Inline yields key={index} align="flex-start">
          <CategoryField
            grow
            label={`Part ${index + 1}`}
            kinds={SPENDING}
            {...form.field(`parts.${index}.categoryId`)}
          />
          <View style={hasLargeText ? WIDE_AMOUNT_COLUMN : AMOUNT_COLUMN}>
            <AmountField
              label="Amount"
              aria-label={`Amount of part ${index + 1}`}
              end={null}
              {...form.field(`parts.${index}.amount`)}
            />
          </View>
          <View style={hasLargeText ? { alignSelf: "flex-end" } : BESIDE_FIELDS}>
            <RoundButton
              icon="minus"
              label={`Remove part ${index + 1}`}
              onPress={() =>
                form.set(
                  "parts",
                  parts.filter((_, at) => at !== index),
                )
              }
            />
          </View>
        </Inline>
      ))}
      {parts.length < LIMITS.splitParts && (
        <Button
          small
          variant="secondary"
          icon="plus"
          title="Add a part"
          onPress={() => form.set("parts", [...parts, { ...BLANK_PART }])}
        />
      )}
    </Sheet>
  );
}
