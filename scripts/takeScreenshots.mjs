// Draws the README's pictures from the running app, with the sample bank, on a fixed day.
import path from "node:path";
import { chromium } from "@playwright/test";
import { goTo, signInOn } from "../test/browser/signIn.js";
import { startStandIn } from "../test/standIn.js";
import { chromiumOptions } from "./chromium.mjs";
import { buildWebIfStale, ROOT } from "./setUp.mjs";

const NOW = new Date("2026-10-16T15:30:00Z");
const PHONE = { width: 390, height: 844 };
const ROUTES = ["/", "/budget", "/activities", "/insights"];
const SETTLE_MS = 800;

async function sideBySide(browser, pictures, file) {
  const page = await browser.newPage({ deviceScaleFactor: 1.5 });
  const style = `width: ${PHONE.width}px; border-radius: 28px; outline: 1px solid #8886`;
  const images = pictures.map(
    (png) => `<img style="${style}" src="data:image/png;base64,${png.toString("base64")}">`,
  );
  await page.setContent(
    `<main style="display: inline-flex; gap: 20px; padding: 2px">${images.join("")}</main>`,
  );
  await page.locator("main").screenshot({ path: file, omitBackground: true });
}

buildWebIfStale();
const standIn = await startStandIn();
const browser = await chromium.launch(chromiumOptions());
try {
  standIn.clock.set(NOW);
  const member = await standIn.onboard({ incomeEstimate: 4300, savingsPercent: 15 });
  await member.call("POST", "/sample-bank", {});
  const page = await browser.newPage({
    baseURL: standIn.url,
    viewport: PHONE,
    deviceScaleFactor: 1.5,
    locale: "en-US",
  });
  await page.clock.install({ time: NOW });
  await signInOn(page, member.email);
  await goTo(page, "/budget/bills");
  await page.getByRole("button", { name: "Set all aside" }).last().click();
  await page.clock.fastForward("01:00");

  for (const colorScheme of ["dark", "light"]) {
    await page.emulateMedia({ colorScheme });
    const pictures = [];
    for (const route of ROUTES) {
      await goTo(page, route);
      await page.waitForTimeout(SETTLE_MS);
      pictures.push(await page.screenshot());
    }
    await sideBySide(browser, pictures, path.join(ROOT, "docs", "images", `${colorScheme}.png`));
  }
} finally {
  await browser.close();
  await standIn.close();
}
