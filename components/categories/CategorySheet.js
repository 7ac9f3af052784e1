import { useState } from "react";
import { DEFAULT_CATEGORY_BY_KIND, KIND_OPTIONS } from "../../constants/categories.js";
import { useRecordActions } from "../../hooks/store";
import {
  Button,
  CategoryField,
  ChoiceField,
  Notice,
  Sheet,
  Text,
  TextField,
  useRecordForm,
  useToast,
} from "../ui";

/** Adds a category, or renames or removes one that has an id. */
export function CategorySheet({ category, onClose }) {
  const { create, edit, remove } = useRecordActions();
  const toast = useToast();
  const [isRemoving, setRemoving] = useState(false);
  const { id, name, kind } = category;
  const form = useRecordForm({ name, kind, moveTo: DEFAULT_CATEGORY_BY_KIND[kind] }, (values) => {
    if (isRemoving) remove("categories", id, { moveTo: values.moveTo });
    else if (id) edit("categories", id, { name: values.name });
    else create("categories", { name: values.name, kind: values.kind });
    onClose();
    if (isRemoving) toast(`${name} removed`);
  });

  const removal = {
    title: `Remove “${name}”?`,
    footer: (
      <>
        <Button title="Move and remove" variant="destructive" onPress={form.submit} />
        <Button title="Keep it" variant="quiet" onPress={() => setRemoving(false)} />
      </>
    ),
  };
  const naming = {
    title: id ? "Edit category" : "New category",
    footer: (
      <>
        <Button title="Save" onPress={form.submit} />
        {id && <Button title="Remove" variant="quiet" onPress={() => setRemoving(true)} />}
      </>
    ),
  };

  return (
    <Sheet {...(isRemoving ? removal : naming)} onClose={() => form.leave(onClose)}>
      {isRemoving ? (
        <>
          <Text tone="muted">
            No transaction is lost. Its bills and merchant rules move too. This cannot be undone.
          </Text>
          <CategoryField
            label="Move its transactions to"
            kinds={[kind]}
            except={id}
            {...form.field("moveTo")}
          />
        </>
      ) : (
        <TextField label="Name" autoFocus={!id} onSubmit={form.submit} {...form.field("name")} />
      )}
      {!id && <ChoiceField segmented label="Kind" options={KIND_OPTIONS} {...form.field("kind")} />}
      <Notice tone="bad" message={form.error} />
    </Sheet>
  );
}
