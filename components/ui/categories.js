import { useState } from "react";
import { KINDS } from "../../constants/categories.js";
import { useBook } from "../../hooks/store";
import { categoriesOf, findCategory } from "../../utils/ledger/categories.js";
import { FieldButton } from "./fields/Field";
import { IconDisc } from "./Icon";
import { PickerSheet } from "./overlays/PickerSheet";

/** A built-in category has the icon of its own name, and a member's own has a tag. */
export function iconOfCategory(category) {
  return category?.userId === null ? category.name.toLowerCase() : "tag";
}

export function CategoryIcon({ category, size }) {
  return <IconDisc name={iconOfCategory(category)} size={size} />;
}

function CategoryGrid({
  kinds = KINDS,
  extra = [],
  last = [],
  except,
  title = "Category",
  ...props
}) {
  const categories = categoriesOf(useBook()).filter(({ id }) => id !== except);
  const options = kinds
    .flatMap((kind) => categories.filter((category) => category.kind === kind))
    .map((category) => ({
      value: category.id,
      label: category.name,
      icon: iconOfCategory(category),
    }));
  return <PickerSheet grid title={title} options={[...extra, ...options, ...last]} {...props} />;
}

/** A PickerSheet of the categories of some `kinds`, `except` one id, between `extra` and `last`. */
export function CategoryPicker(props) {
  return props.visible ? <CategoryGrid {...props} /> : null;
}

/** A form field whose value is a category's id. */
export function CategoryField({ label = "Category", value, onChange, kinds, except, ...field }) {
  const [isOpen, setOpen] = useState(false);
  const category = findCategory(useBook(), value);
  return (
    <>
      <FieldButton
        label={label}
        text={category?.name}
        icon={category && iconOfCategory(category)}
        onPress={() => setOpen(true)}
        {...field}
      />
      <CategoryPicker
        visible={isOpen}
        {...{ title: label, value, onChange, kinds, except }}
        onClose={() => setOpen(false)}
      />
    </>
  );
}
