import { useState } from "react";
import { Platform } from "react-native";
import { themedStyles, useColors } from "../../../context/theme";
import { useProfile } from "../../../hooks/store";
import { FONT, SIZE, SPACE, TABULAR, TYPE } from "../../../src/design";
import { RoundButton } from "../Button";
import { Input, InputField } from "../gluestack";
import { Icon } from "../Icon";
import { Text } from "../Text";
import { scaledType } from "../useRoom";
import { Field, useFieldStyles } from "./Field";

// Enter may be refused, and a browser would then leave the focus nowhere.
const KEEPS_FOCUS = Platform.select({ web: { blurOnSubmit: false } });

/** `onChange` gets the text. `start` and `end` sit inside the box; other props go to the input. */
export function TextField({
  label,
  error,
  hint,
  grow,
  onChange,
  onBlur,
  onSubmit,
  inputRef,
  start,
  end,
  large,
  boxStyle,
  style,
  ...input
}) {
  const field = useFieldStyles();
  const styles = useStyles();
  const colors = useColors();
  const [isFocused, setFocused] = useState(false);

  function blur() {
    setFocused(false);
    onBlur?.();
  }

  return (
    <Field label={label} error={error} hint={hint} grow={grow}>
      <Input
        isInvalid={Boolean(error)}
        style={[field.box, boxStyle, isFocused && field.focused, error && field.invalid]}
      >
        {start}
        <InputField
          ref={inputRef}
          aria-label={label}
          placeholderTextColor={colors.muted}
          onChangeText={onChange}
          onSubmitEditing={onSubmit && (() => onSubmit())}
          {...(onSubmit && KEEPS_FOCUS)}
          onFocus={() => setFocused(true)}
          onBlur={blur}
          style={[field.input, large && styles.large, input.multiline && styles.tall, style]}
          {...input}
        />
        {end}
      </Input>
    </Field>
  );
}

/** Holds text as typed: fill it with `toTypedAmount` and read it with `readTypedAmount`. */
export function AmountField({ currency, ...props }) {
  const profile = useProfile();
  return (
    <TextField
      inputMode="decimal"
      placeholder="0"
      autoComplete="off"
      end={
        <Text variant="label" tone="muted">
          {currency ?? profile.currency}
        </Text>
      }
      style={TABULAR}
      {...props}
    />
  );
}

export function SearchField({ label, placeholder = label, value, onChange }) {
  const styles = useStyles();
  return (
    <TextField
      aria-label={label}
      role="searchbox"
      inputMode="search"
      autoCapitalize="none"
      autoCorrect={false}
      {...{ placeholder, value, onChange }}
      boxStyle={styles.search}
      start={<Icon name="search" tone="muted" />}
      end={value ? <RoundButton icon="close" label="Clear" onPress={() => onChange("")} /> : null}
    />
  );
}

const useStyles = themedStyles((colors) => ({
  large: {
    fontFamily: FONT.semibold,
    fontSize: scaledType(TYPE.metric, 1.4).fontSize,
    paddingVertical: SPACE.md,
  },
  tall: { minHeight: SIZE.target * 2, paddingVertical: SPACE.md, textAlignVertical: "top" },
  search: { minHeight: SIZE.target + 2, paddingRight: 0, borderColor: colors.line },
}));
