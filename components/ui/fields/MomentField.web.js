import { useColors, useScheme } from "../../../context/theme";
import { INPUT_TYPE, RADIUS, SIZE, SPACE } from "../../../src/design";
import { scaledType } from "../useRoom";
import { Field } from "./Field";

/** The browser's own picker, which can also be typed in and cleared. */
export function MomentField({ mode, value, onChange, min, max, disabled, ...field }) {
  const colors = useColors();
  const style = {
    ...scaledType(INPUT_TYPE),
    boxSizing: "border-box",
    width: "100%",
    minHeight: SIZE.control,
    padding: `0 ${SPACE.md}px`,
    border: `1px solid ${field.error ? colors.bad : colors.outline}`,
    borderRadius: RADIUS.control,
    background: colors.card,
    color: value ? colors.text : colors.muted,
    colorScheme: useScheme(),
  };
  return (
    <Field {...field}>
      <input
        type={mode}
        aria-label={field.label}
        aria-invalid={Boolean(field.error)}
        value={value ?? ""}
        onChange={(event) => onChange(event.target.value || null)}
        {...{ min, max, disabled, style }}
      />
    </Field>
  );
}
