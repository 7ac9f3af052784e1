import { useWindowDimensions, View } from "react-native";
import { themedStyles } from "../../context/theme";
import { RADIUS, SIZE, SPACE } from "../../src/design";
import { Icon } from "./Icon";
import { Inline } from "./layout";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

const NARROW_PHONE = 360;

/** A two-column grid of `Tile`s. */
export function Tiles({ children }) {
  return (
    <Inline wrap gap="md" align="stretch">
      {children}
    </Inline>
  );
}

/** A figure under its label. Inside a Card, pass `inset`. */
export function Tile({ label, value, detail, tone, inset, onPress }) {
  const styles = useStyles();
  const longestFigure = useWindowDimensions().width < NARROW_PHONE ? 7 : 11;
  const Frame = onPress ? Touchable : View;
  return (
    <Frame accessible onPress={onPress} style={[styles.tile, inset && styles.inset]}>
      <Inline spread>
        <Text variant="label" tone="muted" style={styles.label}>
          {label}
        </Text>
        {onPress && <Icon name="next" tone="muted" size={SIZE.smallIcon} />}
      </Inline>
      <Text variant={String(value).length > longestFigure ? "amount" : "figure"} tone={tone}>
        {value}
      </Text>
      {detail ? (
        <Text variant="caption" tone="muted">
          {detail}
        </Text>
      ) : null}
    </Frame>
  );
}

const useStyles = themedStyles((colors) => ({
  tile: {
    flexBasis: "40%",
    flexGrow: 1,
    gap: SPACE.xs,
    padding: SPACE.lg,
    borderRadius: RADIUS.card,
    backgroundColor: colors.card,
  },
  inset: { padding: SPACE.md, borderRadius: RADIUS.control, backgroundColor: colors.inset },
  label: { flexShrink: 1 },
}));
