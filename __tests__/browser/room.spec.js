import { expect, test } from "../../test/browser/fixtures.js";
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
