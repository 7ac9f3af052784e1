import { useNavigation } from "expo-router";
import { useState } from "react";
import { LIMITS } from "../../constants/limits.js";
import { useMerchantRule } from "../../hooks/insights";
import { FieldError } from "../../utils/FieldError.js";
import { categoryLabel, mergeCandidates } from "../../utils/insights/index.js";
import { merchantKey } from "../../utils/ledger/merchantKey.js";
import { countOf } from "../../utils/wording.js";
import {
  CategoryPicker,
  FormSheet,
  PickerSheet,
  Row,
  RowGroup,
  TextField,
  useConfirm,
  useRecordForm,
  useToast,
} from "../ui";

function RenameSheet({ name, onRename, onClose }) {
  const form = useRecordForm({ renameTo: name }, async ({ renameTo }) => {
    if (!renameTo.trim()) throw new FieldError("renameTo", "Enter a name.");
    if (renameTo.trim() === name || (await onRename(renameTo.trim()))) onClose();
  });
  return (
    <FormSheet form={form} title="Rename merchant" saveTitle="Save name" onClose={onClose}>
      <TextField
        autoFocus
        label="Name"
        hint="Past transactions and later imports take this name."
        maxLength={LIMITS.nameLength}
        onSubmit={form.submit}
        {...form.field("renameTo")}
      />
    </FormSheet>
  );
}

export function MerchantSettings({ book, name, categoryId }) {
  const [sheet, setSheet] = useState(null);
  const saveRule = useMerchantRule();
  const confirm = useConfirm();
  const toast = useToast();
  const navigation = useNavigation();
  const close = () => setSheet(null);

  // Taking another merchant's name is a merge, however it was asked for.
  async function rename(renameTo) {
    const other = mergeCandidates(book, name).find(({ key }) => key === merchantKey(renameTo));
    const question = other && {
      title: `Merge into ${other.name}?`,
      message: `${name} will count as ${other.name}, in the past and in later imports.`,
      confirmTitle: "Merge",
    };
    if (question && !(await confirm(question))) return false;
    const saved = saveRule(name, { renameTo: other?.name ?? renameTo });
    navigation.setParams({ name: saved.name });
    toast(other ? `Merged into ${other.name}` : "Renamed", {
      title: "Undo",
      onPress() {
        saved.undo();
        navigation.setParams({ name });
      },
    });
    return true;
  }

  function categorise(id) {
    saveRule(name, { categoryId: id });
    toast(`${name} now goes to ${categoryLabel(book, id)}`);
  }

  return (
    <>
      <RowGroup
        title="This merchant"
        footnote="These hold for later imports too. Transactions that you categorised yourself keep their category."
      >
        <Row
          icon="tag"
          title="Category"
          value={categoryLabel(book, categoryId)}
          onPress={() => setSheet("category")}
        />
        <Row icon="edit" title="Rename" onPress={() => setSheet("rename")} />
        <Row icon="link" title="Merge into another" onPress={() => setSheet("merge")} />
      </RowGroup>
      <CategoryPicker
        visible={sheet === "category"}
        kinds={["expense", "saving"]}
        value={categoryId}
        onChange={categorise}
        onClose={close}
      />
      {sheet === "rename" && <RenameSheet name={name} onRename={rename} onClose={close} />}
      {sheet === "merge" && (
        <PickerSheet
          title="Merge into"
          options={mergeCandidates(book, name).map((other) => ({
            value: other.name,
            label: other.name,
            detail: countOf(other.rows.length, "transaction"),
          }))}
          emptyMessage="No other merchant by that name."
          onChange={rename}
          onClose={close}
        />
      )}
    </>
  );
}
