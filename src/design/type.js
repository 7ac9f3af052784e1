export const FONT = {
  regular: "Figtree_400Regular",
  medium: "Figtree_500Medium",
  semibold: "Figtree_600SemiBold",
};

function face(fontFamily, fontSize, lineHeight, more) {
  return { fontFamily, fontSize, lineHeight, ...more };
}

export const TABULAR = { fontVariant: ["tabular-nums"] };

export const TYPE = {
  hero: face(FONT.semibold, 56, 62, { letterSpacing: -1.5, ...TABULAR }),
  metric: face(FONT.semibold, 32, 38, { letterSpacing: -0.6, ...TABULAR }),
  figure: face(FONT.semibold, 22, 28, { letterSpacing: -0.3, ...TABULAR }),
  title: face(FONT.semibold, 28, 34, { letterSpacing: -0.4 }),
  heading: face(FONT.semibold, 17, 23),
  body: face(FONT.regular, 15, 22),
  strong: face(FONT.semibold, 15, 22),
  amount: face(FONT.semibold, 15, 22, TABULAR),
  small: face(FONT.regular, 13, 18),
  label: face(FONT.medium, 13, 18),
  caption: face(FONT.regular, 12, 17),
  overline: face(FONT.semibold, 12, 16, { letterSpacing: 0.8, textTransform: "uppercase" }),
  tab: face(FONT.medium, 11, 14),
};

/** Below 16, a phone's browser zooms in on a focused field. */
export const INPUT_TYPE = { fontFamily: FONT.regular, fontSize: 16 };
