import { themedStyles, useColors } from "../../context/theme";
import { RADIUS, SIZE, SPACE } from "../../src/design";
import { Box, ButtonTarget } from "./elements";
import * as Gluestack from "./gluestack";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

const INK = { primary: "onAccent", secondary: "text", quiet: "text", destructive: "bad" };

/**
 * `variant` is "primary", "secondary", "quiet" or "destructive". A button fills its column unless
 * it is `small`; in a row, `grow` shares the width. `label` replaces the title for screen readers.
 */
export function Button({
  title,
  onPress,
  variant = "primary",
  icon,
  small,
  grow,
  busy,
  disabled,
  haptic,
  label = title,
  style,
}) {
  const styles = useStyles();
  const ink = INK[variant];
  const size = small ? styles.small : styles.full;

  return (
    <Touchable
      as={ButtonTarget}
      label={label}
      aria-busy={busy}
      haptic={haptic}
      disabled={Boolean(disabled || busy)}
      onPress={() => onPress()}
      style={[styles.button, size, styles[variant], grow && styles.grow, style]}
    >
      {busy ? <Spinner tone={ink} /> : icon && <Icon name={icon} tone={ink} size={18} />}
      <Text variant="strong" tone={ink} align="center" style={styles.title}>
        {title}
      </Text>
    </Touchable>
  );
}

/** A button that shows only an icon, so it must have a `label`. */
export function RoundButton({ icon, label, variant = "quiet", busy, ...props }) {
  const styles = useStyles();
  if (!label) throw new Error(`The "${icon}" button needs a label.`);
  return (
    <Touchable label={label} aria-busy={busy} style={[styles.round, styles[variant]]} {...props}>
      {busy ? <Spinner tone={INK[variant]} /> : <Icon name={icon} tone={INK[variant]} size={22} />}
    </Touchable>
  );
}

export function Spinner({ tone = "muted", size }) {
  return (
    <Box aria-hidden>
      <Gluestack.Spinner tabIndex={-1} color={useColors()[tone]} size={size} />
    </Box>
  );
}

const useStyles = themedStyles((colors) => ({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACE.sm,
    outlineOffset: SPACE.xxs,
  },
  full: {
    minHeight: SIZE.control,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.control,
  },
  small: {
    minHeight: SIZE.target,
    maxWidth: "100%",
    paddingHorizontal: SPACE.lg,
    borderRadius: RADIUS.pill,
    alignSelf: "flex-start",
  },
  round: {
    outlineOffset: SPACE.xxs,
    width: SIZE.target,
    height: SIZE.target,
    borderRadius: RADIUS.pill,
    alignItems: "center",
    justifyContent: "center",
  },
  grow: { flex: 1 },
  title: { flexShrink: 1 },
  primary: { backgroundColor: colors.accent },
  secondary: { backgroundColor: colors.inset },
  quiet: { paddingHorizontal: SPACE.sm },
  destructive: { backgroundColor: colors.badSoft },
}));
