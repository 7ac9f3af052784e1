export const SPACE = { none: 0, xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, edge: 20, xl: 24, xxl: 32 };

export const RADIUS = { small: 8, control: 12, card: 16, sheet: 24, pill: 999 };

export const SIZE = {
  target: 44,
  control: 50,
  row: 56,
  chip: 32,
  icon: 20,
  smallIcon: 16,
  tabBar: 60,
  content: 820,
  column: 600,
  sheet: 560,
  dialog: 380,
};

export const MOTION = {
  quick: 150,
  standard: 220,
  rise: 16,
  pressedScale: 0.98,
  pressedOpacity: 0.7,
};

export const DISABLED_OPACITY = 0.45;

/** Centres a block and caps its width on tablets. */
export const CAPPED = { width: "100%", maxWidth: SIZE.content, alignSelf: "center" };

/** Draws the keyboard's focus ring inside a target that reaches its neighbours or the edge. */
export const INNER_RING = { outlineOffset: -2 };
