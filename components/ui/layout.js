import { Platform, StyleSheet } from "react-native";
import { themedStyles } from "../../context/theme";
import { SPACE } from "../../src/design";
import { Box } from "./elements";
import * as Gluestack from "./gluestack";
import { Text } from "./Text";
import { Touchable } from "./Touchable";
import { roomNow } from "./useRoom";

// Without a stop of its own, a page of plain text cannot be scrolled by keyboard.
export const SCROLLER_TAB_INDEX = Platform.OS === "web" ? 0 : undefined;

const ALIGNMENTS = ["flex-start", "center", "flex-end", "baseline", "stretch"];

// With large text, what grows keeps most of its line, so that a row that `yields` wraps.
function growing() {
  return roomNow().hasLargeText ? flows.growWide : flows.grow;
}

/** Children top to bottom. `gap` is a key of SPACE, and `grow` takes the room that is left. */
export function Column({ gap = "md", align, grow, style, ...props }) {
  return <Box style={[gaps[gap], alignments[align], grow && growing(), style]} {...props} />;
}

/** Children side by side. `spread` pushes them to the two ends, and `yields` wraps large text. */
export function Inline({
  gap = "sm",
  align = "center",
  spread,
  wrap,
  yields,
  grow,
  style,
  ...props
}) {
  const wraps = wrap || (yields && roomNow().hasLargeText);
  const row = [flows.row, wraps && flows.wrap, spread && flows.spread];
  return <Box style={[row, gaps[gap], alignments[align], grow && growing(), style]} {...props} />;
}

/** A heading over an optional quiet line. */
export function Titles({ title, subtitle }) {
  return (
    <Column gap="xxs" grow>
      <Text variant="heading">{title}</Text>
      {subtitle ? (
        <Text variant="small" tone="muted">
          {subtitle}
        </Text>
      ) : null}
    </Column>
  );
}

/** A titled part of a screen. `action` sits at the title's right: usually a small quiet Button. */
export function Section({ title, subtitle, action, children }) {
  return (
    <Column>
      <Inline spread yields>
        <Titles title={title} subtitle={subtitle} />
        {action}
      </Inline>
      {children}
    </Column>
  );
}

/** With `onPress` the whole card is one button, so put no other inside it. */
export function Card({ gap = "md", onPress, label, style, children, ...props }) {
  const styles = useStyles();
  const card = (
    <Gluestack.Card style={[styles.card, gaps[gap], style]} {...props}>
      {children}
    </Gluestack.Card>
  );
  if (!onPress) return card;
  return (
    <Touchable onPress={onPress} label={label}>
      {card}
    </Touchable>
  );
}

export function Divider({ style }) {
  return <Box style={[useStyles().divider, style]} />;
}

const flows = StyleSheet.create({
  row: { flexDirection: "row" },
  wrap: { flexWrap: "wrap" },
  spread: { justifyContent: "space-between" },
  grow: { flex: 1, minWidth: 0 },
  growWide: { flex: 1, minWidth: "66%" },
});

const gaps = StyleSheet.create(
  Object.fromEntries(Object.entries(SPACE).map(([name, gap]) => [name, { gap }])),
);

const alignments = StyleSheet.create(
  Object.fromEntries(ALIGNMENTS.map((alignItems) => [alignItems, { alignItems }])),
);

const useStyles = themedStyles((colors) => ({
  card: { backgroundColor: colors.card, padding: SPACE.lg },
  divider: { height: 1, backgroundColor: colors.line },
}));
