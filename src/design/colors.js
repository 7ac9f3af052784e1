// Every text colour holds a contrast of 4.5 on page, card, inset and its own soft fill.
export const PALETTES = {
  dark: {
    page: "#0E0E10",
    card: "#212123",
    inset: "#2E2E31",
    line: "#333336",
    outline: "#76767B",
    text: "#F5F5F4",
    muted: "#A5A5AA",
    accent: "#EDEDEC",
    onAccent: "#0E0E10",
    good: "#9DBBA9",
    warn: "#D9B068",
    bad: "#E39090",
    goodSoft: "#222D27",
    warnSoft: "#30291B",
    badSoft: "#352223",
    scrim: "rgba(0, 0, 0, 0.66)",
  },
  light: {
    page: "#F5F5F3",
    card: "#FFFFFF",
    inset: "#EAEAE7",
    line: "#E2E2DF",
    outline: "#88888C",
    text: "#17171A",
    muted: "#616166",
    accent: "#17171A",
    onAccent: "#FFFFFF",
    good: "#3A6B4E",
    warn: "#835A12",
    bad: "#AA3A40",
    goodSoft: "#E3EEE6",
    warnSoft: "#F6ECD6",
    badSoft: "#F8E5E5",
    scrim: "rgba(14, 14, 16, 0.42)",
  },
};

/** The fill behind a tone: "good", "warn" and "bad" have their own, and the rest are neutral. */
export function softFill(colors, tone) {
  return colors[`${tone}Soft`] ?? colors.inset;
}
