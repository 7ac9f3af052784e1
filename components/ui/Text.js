import { StyleSheet } from "react-native";
import { themedStyles } from "../../context/theme";
import { TABULAR, TYPE } from "../../src/design";
import { Words } from "./elements";
import { roomNow, scaledType } from "./useRoom";

const HEADING_LEVELS = { title: 1, heading: 2 };
const LARGEST_SCALE = { hero: 1.2, metric: 1.4, figure: 1.6, title: 1.5, tab: 1.2 };
/** On a zoomed page these would break in the middle of an amount or a word. */
const WHEN_ZOOMED = { metric: "figure", title: "figure" };

/**
 * `variant` is a key of TYPE. `tone` is "text", "muted", "good", "warn", "bad" or "onAccent".
 * `lines` cuts longer text short, and `tabular` lines digits up.
 */
export function Text({ variant = "body", tone = "text", align, lines, tabular, style, ...props }) {
  const tones = useTones();
  const level = HEADING_LEVELS[variant];
  const face = variant in WHEN_ZOOMED && roomNow().isZoomed ? WHEN_ZOOMED[variant] : variant;
  return (
    <Words
      role={level && "heading"}
      aria-level={level}
      numberOfLines={lines}
      maxFontSizeMultiplier={LARGEST_SCALE[variant] ?? 2}
      style={[faces[face], tones[tone], alignments[align], tabular && faces.tabular, style]}
      {...props}
    />
  );
}

/** A quiet line. With nothing to say it draws nothing. */
export function Footnote({ children }) {
  return children ? (
    <Text variant="small" tone="muted">
      {children}
    </Text>
  ) : null;
}

const faces = StyleSheet.create({
  ...Object.fromEntries(
    Object.entries(TYPE).map(([name, type]) => [name, scaledType(type, LARGEST_SCALE[name])]),
  ),
  tabular: TABULAR,
});

const alignments = StyleSheet.create({
  center: { textAlign: "center" },
  right: { textAlign: "right" },
});

const useTones = themedStyles((colors) =>
  Object.fromEntries(Object.entries(colors).map(([name, color]) => [name, { color }])),
);
