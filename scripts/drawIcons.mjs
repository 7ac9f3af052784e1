// Draws the app's icon and splash marks into assets/.
import { fileURLToPath } from "node:url";
import { chromium } from "@playwright/test";
import { MARK, PALETTES } from "../src/design/index.js";
import { chromiumOptions } from "./chromium.mjs";

const SIDE = 1024;

// Android crops an adaptive icon to its middle two thirds, so the bare marks have a wide margin.
const PICTURES = [
  { name: "icon", colors: PALETTES.dark, margin: 10, filled: true },
  { name: "mark-on-dark", colors: PALETTES.dark, margin: 36 },
  { name: "mark-on-light", colors: PALETTES.light, margin: 36 },
];

const browser = await chromium.launch(chromiumOptions());
const page = await browser.newPage({ viewport: { width: SIDE, height: SIDE } });
for (const { name, colors, margin, filled } of PICTURES) {
  const box = [-margin, -margin, 100 + 2 * margin, 100 + 2 * margin].join(" ");
  await page.setContent(`
    <body style="margin: 0; background: ${filled ? colors.page : "none"}">
      <svg viewBox="${box}" style="display: block">
        <path d="${MARK.spent}" fill="${colors.text}" />
        <path d="${MARK.saved}" fill="${colors.good}" />
      </svg>
    </body>`);
  const path = fileURLToPath(new URL(`../assets/${name}.png`, import.meta.url));
  await page.screenshot({ path, omitBackground: !filled });
}
await browser.close();
