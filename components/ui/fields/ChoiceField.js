import { useState } from "react";
import { PickerSheet } from "../overlays/PickerSheet";
import { Segmented } from "../Segmented";
import { Field, FieldButton } from "./Field";

/** One of `options` (see PickerSheet), chosen in a sheet, or in place when `segmented`. */
export function ChoiceField({ options, value, onChange, segmented, ...field }) {
  const [isOpen, setOpen] = useState(false);
  const choice = { options, value, onChange };
  if (segmented) {
    return (
      <Field {...field}>
        <Segmented label={field.label} {...choice} />
      </Field>
    );
  }
  const chosen = options.find((option) => option.value === value);
  return (
    <>
      <FieldButton
        text={chosen?.label}
        icon={chosen?.icon}
        onPress={() => setOpen(true)}
        {...field}
      />
      <PickerSheet
        visible={isOpen}
        title={field.label}
        onClose={() => setOpen(false)}
        {...choice}
      />
    </>
  );
}
