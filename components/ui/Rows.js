import { Children, Fragment } from "react";
import { themedStyles } from "../../context/theme";
import { INNER_RING, RADIUS, SIZE, SPACE } from "../../src/design";
import { Box } from "./elements";
import { Icon } from "./Icon";
import { Column, Divider, Inline } from "./layout";
import { Text } from "./Text";
import { Touchable } from "./Touchable";
import { useRoom } from "./useRoom";

/** Rows on one card, with lines between them, small capitals above and a `footnote` below. */
export function RowGroup({ title, footnote, children }) {
  const styles = useStyles();
  return (
    <Column gap="sm">
      {title ? (
        <Text variant="overline" tone="muted" role="heading" aria-level={2} style={styles.aside}>
          {title}
        </Text>
      ) : null}
      <Box style={styles.group}>
        {Children.toArray(children).map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider style={styles.divider} />}
            {row}
          </Fragment>
        ))}
      </Box>
      {footnote ? (
        <Text variant="small" tone="muted" style={styles.aside}>
          {footnote}
        </Text>
      ) : null}
    </Column>
  );
}

/**
 * `icon` (a name) or `start` (any element) leads; `value` (text) and `end` (any element) trail.
 * `children` stand in place of `title` and `subtitle`.
 * With `onPress` it is a button with a chevron; a button in `end` then has no place.
 */
export function Row({
  title,
  subtitle,
  value,
  valueTone = "muted",
  icon,
  start,
  end,
  destructive,
  onPress,
  chevron = Boolean(onPress) && !destructive,
  style,
  children,
  ...props
}) {
  const styles = useStyles();
  const { isNarrow, hasLargeText } = useRoom();
  const Frame = onPress ? Touchable : Box;
  const name = children ?? (
    <Text tone={destructive ? "bad" : "text"} style={styles.title}>
      {title}
    </Text>
  );
  // With little room the value joins the title's line, and the subtitle runs under both.
  const isStacked = value !== undefined && (hasLargeText || (isNarrow && Boolean(subtitle)));
  const lead = icon ? <Icon name={icon} tone={destructive ? "bad" : "muted"} /> : start;
  const figure = value !== undefined && (
    <Text tabular tone={valueTone} align="right" style={isStacked ? null : styles.value}>
      {value}
    </Text>
  );
  return (
    <Frame onPress={onPress} style={[styles.row, hasLargeText && styles.wrapped, style]} {...props}>
      {!hasLargeText && lead}
      <Box style={[styles.words, hasLargeText && styles.wideWords]}>
        {isStacked ? (
          <Inline spread wrap style={{ rowGap: 0 }}>
            {name}
            {figure}
          </Inline>
        ) : (
          name
        )}
        {subtitle ? (
          <Text variant="small" tone="muted">
            {subtitle}
          </Text>
        ) : null}
      </Box>
      {!isStacked && figure}
      {end}
      {chevron && <Icon name="next" tone="muted" size={SIZE.smallIcon} />}
    </Frame>
  );
}

/** A row that is one switch from end to end. */
export function ToggleRow({ value, onChange, ...props }) {
  const styles = useStyles();
  return (
    <Row
      haptic
      role="switch"
      aria-checked={value}
      chevron={false}
      onPress={() => onChange(!value)}
      end={
        <Box style={[styles.switch, value && styles.switchOn]}>
          <Box style={[styles.knob, value && styles.knobOn]} />
        </Box>
      }
      {...props}
    />
  );
}

const KNOB = 22;

const useStyles = themedStyles((colors) => ({
  group: { borderRadius: RADIUS.card, backgroundColor: colors.card },
  aside: { paddingHorizontal: SPACE.xs },
  divider: { marginLeft: SPACE.lg },
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.md,
    minHeight: SIZE.row,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
    borderRadius: RADIUS.card,
    ...INNER_RING,
  },
  wrapped: { flexWrap: "wrap" },
  words: { flex: 1, minWidth: 0 },
  wideWords: { minWidth: "66%" },
  title: { flexShrink: 1 },
  value: { maxWidth: "58%" },
  switch: {
    width: KNOB * 2 + SPACE.xs,
    padding: SPACE.xs,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.outline,
  },
  switchOn: { alignItems: "flex-end", backgroundColor: colors.accent },
  knob: { width: KNOB, height: KNOB, borderRadius: RADIUS.pill, backgroundColor: colors.card },
  knobOn: { backgroundColor: colors.onAccent },
}));
