import { themedStyles } from "../../../context/theme";
import { INPUT_TYPE, RADIUS, SIZE, SPACE } from "../../../src/design";
import { Icon } from "../Icon";
import { Column } from "../layout";
import { Text } from "../Text";
import { Touchable } from "../Touchable";
import { scaledType } from "../useRoom";

/** A label above a control, and its error or hint below. In a row, `grow` shares the width. */
export function Field({ label, error, hint, grow, children }) {
  return (
    <Column gap="xs" grow={grow}>
      {label ? (
        <Text variant="label" tone="muted">
          {label}
        </Text>
      ) : null}
      {children}
      {error || hint ? (
        <Text variant="small" tone={error ? "bad" : "muted"} role={error ? "alert" : undefined}>
          {error || hint}
        </Text>
      ) : null}
    </Column>
  );
}

/** A field that opens a picker. */
export function FieldButton({
  text,
  placeholder = "Choose",
  icon,
  endIcon = "down",
  disabled,
  onPress,
  ...field
}) {
  const styles = useFieldStyles();
  return (
    <Field {...field}>
      <Touchable
        label={`${field.label}: ${text || placeholder}`}
        disabled={disabled}
        onPress={onPress}
        style={[styles.box, field.error && styles.invalid]}
      >
        {icon && <Icon name={icon} tone="muted" />}
        <Text lines={1} tone={text ? "text" : "muted"} style={styles.chosen}>
          {text || placeholder}
        </Text>
        <Icon name={endIcon} tone="muted" size={18} />
      </Touchable>
    </Field>
  );
}

export const useFieldStyles = themedStyles((colors) => ({
  box: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.sm,
    minHeight: SIZE.control,
    paddingHorizontal: SPACE.md,
    borderWidth: 1,
    borderRadius: RADIUS.control,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.text, boxShadow: `0 0 0 1px ${colors.text}` },
  invalid: { borderColor: colors.bad },
  chosen: { ...scaledType(INPUT_TYPE), flex: 1 },
  input: {
    ...scaledType(INPUT_TYPE),
    flex: 1,
    minWidth: 0,
    alignSelf: "stretch",
    paddingVertical: SPACE.sm,
    color: colors.text,
    // The box shows the focus.
    outlineWidth: 0,
    outlineStyle: "solid",
  },
}));
