import { StyleSheet } from "react-native";
import { themedStyles } from "../../context/theme";
import { SPACE } from "../../src/design";
import { Box } from "./elements";
import * as Gluestack from "./gluestack";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

const ALIGNMENTS = ["flex-start", "center", "flex-end", "baseline", "stretch"];

/** Children top to bottom. `gap` is a key of SPACE, and `grow` takes the room that is left. */
export function Column({ gap = "md", align, grow, style, ...props }) {
  return <Box style={[gaps[gap], alignments[align], grow && flows.grow, style]} {...props} />;
}

/** Children side by side. `spread` pushes them to the two ends. */
export function Inline({ gap = "sm", align = "center", spread, wrap, grow, style, ...props }) {
  const row = [flows.row, wrap && flows.wrap, spread && flows.spread];
  return <Box style={[row, gaps[gap], alignments[align], grow && flows.grow, style]} {...props} />;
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
      <Inline spread>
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
