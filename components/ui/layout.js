import { View } from "react-native";
import { themedStyles } from "../../context/theme";
import { SPACE } from "../../src/design";
import * as Gluestack from "./gluestack";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

const GROW = { flex: 1, minWidth: 0 };

/** Children top to bottom. `gap` is a key of SPACE, and `grow` takes the room that is left. */
export function Column({ gap = "md", align, grow, style, ...props }) {
  return <View style={[{ gap: SPACE[gap], alignItems: align }, grow && GROW, style]} {...props} />;
}

/** Children side by side. `spread` pushes them to the two ends. */
export function Inline({ gap = "sm", align = "center", spread, wrap, grow, style, ...props }) {
  const row = {
    flexDirection: "row",
    flexWrap: wrap ? "wrap" : "nowrap",
    justifyContent: spread ? "space-between" : "flex-start",
    alignItems: align,
    gap: SPACE[gap],
  };
  return <View style={[row, grow && GROW, style]} {...props} />;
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
    <Gluestack.Card style={[styles.card, { gap: SPACE[gap] }, style]} {...props}>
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
  return <View style={[useStyles().divider, style]} />;
}

const useStyles = themedStyles((colors) => ({
  card: { backgroundColor: colors.card, padding: SPACE.lg },
  divider: { height: 1, backgroundColor: colors.line },
}));
