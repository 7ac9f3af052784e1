import { themedStyles } from "../../context/theme";
import { RADIUS, SIZE, SPACE } from "../../src/design";
import { Box } from "./elements";
import { Icon } from "./Icon";
import { Inline } from "./layout";
import { Text } from "./Text";
import { Touchable } from "./Touchable";
import { useRoom } from "./useRoom";

const LONGEST_FIGURE = 11;

/** A grid of `Tile`s: two columns, or one where a figure needs the room. */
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
  const { isNarrow, hasLargeText } = useRoom();
  const isLong = String(value).length > LONGEST_FIGURE;
  const isWide = hasLargeText || (isNarrow && isLong);
  const Frame = onPress ? Touchable : Box;
  return (
    <Frame
      accessible
      onPress={onPress}
      style={[styles.tile, inset && styles.inset, isWide && styles.wide]}
    >
      <Inline spread>
        <Text variant="label" tone="muted" style={styles.label}>
          {label}
        </Text>
        {onPress && <Icon name="next" tone="muted" size={SIZE.smallIcon} />}
      </Inline>
      <Text variant={isNarrow || isLong ? "amount" : "figure"} tone={tone}>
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
  wide: { flexBasis: "100%" },
  inset: { padding: SPACE.md, borderRadius: RADIUS.control, backgroundColor: colors.inset },
  label: { flexShrink: 1 },
}));
