import { expect, test } from "../../test/browser/fixtures.js";
import { button, tap } from "../../test/browser/locators.js";
import { addEntry } from "../../test/browser/transactions.js";

const boxOf = (page, text) => page.getByText(text, { exact: true }).boundingBox();

test("text follows the browser's font size, and a row makes room for it", async ({
  page,
  member,
  open,
}) => {
  const browser = await page.context().newCDPSession(page);
  await browser.send("Page.enable");
  await browser.send("Page.setFontSizes", { fontSizes: { standard: 32 } });
  await addEntry(member, "Blue Heron Bakery", -1234.56);
  await open("/activities");
  const merchant = page
    .getByRole("main")
    .getByText("Blue Heron Bakery")
    .filter({ visible: true })
    .last();
  await expect(merchant).toHaveCSS("font-size", "30px");
  expect(await merchant.evaluate((name) => name.scrollWidth - name.clientWidth)).toBe(0);

  await open("/impulse");
  expect((await boxOf(page, "Bought it anyway")).height).toBeLessThan(60);
});

test("a message sits just above the tabs, a screen's buttons or the bottom edge", async ({
  page,
  open,
}) => {
  const message = page.getByText("You let it pass.").locator("..");
  const expectJustAbove = (top) =>
    expect(async () => {
      const { y, height } = await message.boundingBox();
      expect(top - y - height).toBeGreaterThan(0);
      expect(top - y - height).toBeLessThanOrEqual(24);
    }).toPass({ timeout: 4000 });
  // A message soon goes, so each screen gets its own.
  async function letAnUrgePass() {
    await tap(page, "Feeling the pull?");
    await tap(page, "It passed");
  }
  await open("/");
  await letAnUrgePass();
  await expectJustAbove((await page.getByRole("tablist").boundingBox()).y);
  await letAnUrgePass();
  await tap(page, "Budget");
  await expectJustAbove(page.viewportSize().height);
  await tap(page, "Back");
  await letAnUrgePass();
  await tap(page, "Feeling the pull?");
  await expectJustAbove((await button(page, "Move to goal").boundingBox()).y);
});

test.describe("on a small phone", () => {
  test.use({ viewport: { width: 320, height: 640 }, now: "2026-09-30T12:00:00Z" });

  test("Today's longest date keeps to one line", async ({ page, open }) => {
    await open("/");
    expect((await page.getByText(/^Wednesday 30/).boundingBox()).height).toBeLessThan(30);
  });

  test("the reason that sleep cannot connect is in view", async ({ page, open }) => {
    await open("/profile");
    const toggle = page.getByRole("switch", { name: /Connect sleep/ });
    await toggle.evaluate((row) => row.scrollIntoView({ block: "end" }));
    await toggle.click();
    await expect(page.getByText("This device has no health store.")).toBeInViewport({ ratio: 1 });
  });
});

test.describe("on a phone's page zoomed to 200%", () => {
  test.use({ viewport: { width: 195, height: 422 } });

  test("an amount stays on one line, and the month's arrows on the page", async ({
    page,
    member,
    open,
  }) => {
    await addEntry(member, "Blue Heron Bakery", -12, { date: "2026-02-10" });
    await open("/budget/income");
    const basis = page.getByText("$4,000.00", { exact: true }).first();
    await expect(basis).toBeVisible();
    expect((await basis.boundingBox()).height).toBeLessThan(40);
    await open("/budget/review/2026-02");
    const next = await page.getByRole("button", { name: "Next month" }).boundingBox();
    expect(next.x + next.width).toBeLessThanOrEqual(175);
  });
});

test.describe("on a tablet", () => {
  test.use({ viewport: { width: 820, height: 1180 } });

  test("Today has two panes, and a form keeps to a column", async ({ page, open }) => {
    await open("/");
    expect((await boxOf(page, "Remaining today")).x).toBeLessThan(410);
    expect((await boxOf(page, "Readiness")).x).toBeGreaterThan(410);
    await open("/transaction/new");
    expect((await page.getByRole("button", { name: "Save" }).boundingBox()).width).toBe(560);
  });
});
