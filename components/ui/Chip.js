import { Platform } from "react-native";
import { themedStyles, useColors } from "../../context/theme";
import { RADIUS, SIZE, softFill, SPACE } from "../../src/design";
import { Box } from "./elements";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

const SELECTED_STATE = Platform.OS === "web" ? "aria-pressed" : "aria-selected";

/** The props that tell a screen reader whether a toggle button is on. */
export function toggleState(isOn) {
  return { [SELECTED_STATE]: isOn };
}

/** A pill to tap. With `selected` true or false it is a toggle. Its target is taller than it looks. */
export function Chip({ title, icon, endIcon, selected, small, style, ...props }) {
  const styles = useStyles();
  const tone = selected ? "onAccent" : "text";
  return (
    <Touchable
      haptic
      ringsChild
      {...toggleState(selected)}
      style={[styles.target, style]}
      {...props}
    >
      <Box style={[styles.chip, small && styles.small, selected && styles.selected]}>
        {icon && <Icon name={icon} tone={tone} size={SIZE.smallIcon} />}
        <Text variant={small ? "caption" : "label"} tone={tone} lines={1} style={styles.title}>
          {title}
        </Text>
        {endIcon && <Icon name={endIcon} tone={tone} size={SIZE.smallIcon} />}
      </Box>
    </Touchable>
  );
}

/** A word of status. `tone` is "muted", "good", "warn" or "bad". */
export function Badge({ title, tone = "muted" }) {
  const styles = useStyles();
  return (
    <Box style={[styles.badge, { backgroundColor: softFill(useColors(), tone) }]}>
      <Text variant="label" tone={tone}>
        {title}
      </Text>
    </Box>
  );
}

const useStyles = themedStyles((colors) => ({
  target: { minHeight: SIZE.target, maxWidth: "100%", justifyContent: "center" },
  chip: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACE.xs + SPACE.xxs,
    minHeight: SIZE.chip,
    minWidth: SIZE.target,
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.inset,
  },
  small: { minHeight: SPACE.xl, paddingHorizontal: SPACE.sm + SPACE.xxs },
  selected: { backgroundColor: colors.accent },
  title: { flexShrink: 1 },
  badge: {
    maxWidth: "100%",
    paddingHorizontal: SPACE.sm,
    paddingVertical: SPACE.xxs,
    borderRadius: RADIUS.card,
  },
}));
