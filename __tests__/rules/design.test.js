import { PALETTES, softFill } from "../../src/design/index.js";

function luminance(hex) {
  const [red, green, blue] = hex.match(/\w\w/g).map((pair) => {
    const level = parseInt(pair, 16) / 255;
    return level <= 0.04045 ? level / 12.92 : ((level + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(...colors) {
  const levels = colors.map((color) => luminance(color) + 0.05);
  return Math.max(...levels) / Math.min(...levels);
}

describe.each(Object.entries(PALETTES))("the %s theme", (_, colors) => {
  test.each(["text", "muted", "good", "warn", "bad"])("%s can be read on every fill", (tone) => {
    for (const fill of [colors.page, colors.card, colors.inset, softFill(colors, tone)]) {
      expect(contrast(colors[tone], fill)).toBeGreaterThanOrEqual(4.5);
    }
  });

  test("a primary button and a field's edge stand out", () => {
    expect(contrast(colors.onAccent, colors.accent)).toBeGreaterThanOrEqual(4.5);
    expect(contrast(colors.outline, colors.page)).toBeGreaterThanOrEqual(3);
    expect(contrast(colors.outline, colors.card)).toBeGreaterThanOrEqual(3);
  });
});
