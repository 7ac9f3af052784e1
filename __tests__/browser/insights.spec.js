import { CATEGORY } from "../../constants/categories.js";
import { expect, expectAccessible, test, TODAY } from "../../test/browser/fixtures.js";
import { dayIn, monthOf, shiftDay, shiftMonth } from "../../utils/calendar.js";
import { monthTitle } from "../../utils/dateLabels.js";

const monthsAgo = (count) => shiftMonth(monthOf(TODAY), -count);
const shown = (locator) => locator.filter({ visible: true });
const byId = (page, id) => shown(page.getByTestId(id));
const button = (page, name) => shown(page.getByRole("button", { name }));
const card = (page, name) => shown(page.getByRole("region", { name }));

/** The first exact amount in what is tapped. */
async function tapFigure(locator) {
  const [figure] = (await locator.innerText()).match(/−?\$[\d,]+\.\d\d/);
  await locator.click();
  return figure;
}

async function expectTapOpens(page, locator, totalId) {
  const figure = await tapFigure(locator);
  await expect(byId(page, totalId)).toHaveText(figure);
}

function spend(member, date, amount, merchant, category) {
  const fields = { date, amount: -amount, merchant, categoryId: CATEGORY[category] };
  return member.call("POST", "/transactions", { ...fields, type: "expense" });
}

test("Acceptance 12: empty start", async ({ page, open }) => {
  await open("/activities");
  await expect(shown(page.getByText("No transactions yet."))).toBeVisible();
  await page.getByRole("tab", { name: "Insights" }).click();
  for (const name of ["Top merchants", "Spending trend"]) {
    await expect(card(page, name)).toContainText("Needs 14 more days");
  }
  await expectAccessible(page);
});

test("the wait counts down with the days covered", async ({ page, member, open }) => {
  await spend(member, shiftDay(TODAY, -9), 12.5, "Elm Diner", "Dining");
  await open("/insights");
  await expect(card(page, "Top merchants")).toContainText("Needs 4 more days");
});

test.describe("with the sample bank", () => {
  test.beforeEach(({ member }) => member.call("POST", "/sample-bank"));

  test("month, categories, merchants and rows show the figure tapped", async ({ page, open }) => {
    await open("/insights");
    await button(page, new RegExp(`^${monthTitle(monthsAgo(2))}:`)).click();
    await expect(byId(page, "trend-readout")).toContainText(monthTitle(monthsAgo(2)));
    await expectAccessible(page);
    await expectTapOpens(page, byId(page, "trend-readout"), "headline");
    await expectTapOpens(page, byId(page, "ranked-line").nth(1), "headline");
    await expectTapOpens(page, byId(page, "ranked-line").first(), "list-total");
  });

  test("everyday merchants, a merchant's page and their rows agree", async ({ page, open }) => {
    await open(`/insights/merchants?month=${monthsAgo(1)}`);
    const all = await byId(page, "headline").innerText();
    await shown(page.getByRole("radio", { name: "Everyday" })).click();
    await expect(byId(page, "headline")).not.toHaveText(all);
    const everyday = await byId(page, "headline").innerText();
    await button(page, "See the transactions").click();
    await expect(byId(page, "list-total")).toHaveText(everyday);
    await button(page, /^Back$/).click();
    await shown(page.getByRole("radio", { name: "All" })).click();
    const figure = await tapFigure(byId(page, "ranked-line").nth(1));
    await expect(byId(page, "merchant-readout")).toContainText(figure);
    await expectAccessible(page);
    await expectTapOpens(page, byId(page, "merchant-readout"), "list-total");
  });

  test("a filtered trend keeps its filter down to the rows", async ({ page, open }) => {
    await open("/insights/trends");
    await shown(page.getByRole("radio", { name: "12 months" })).click();
    await expectAccessible(page);
    await button(page, "All categories").click();
    await button(page, /^Dining$/).click();
    await button(page, "All accounts").click();
    await page.getByRole("dialog").getByRole("button", { name: /card/i }).click();
    await button(page, new RegExp(`^${monthTitle(monthsAgo(9))}:`)).click();
    await expectTapOpens(page, byId(page, "trend-readout"), "headline");
    await expectTapOpens(page, byId(page, "ranked-line").first(), "list-total");
  });

  test("a weekday opens its rows, and a subscription its merchant", async ({ page, open }) => {
    await open("/insights");
    await button(page, /When you spend/).click();
    await button(page, /^Tuesdays:/).click();
    await expectTapOpens(page, byId(page, "weekday-readout"), "headline");
    await open("/insights/subscriptions");
    await expect(byId(page, "repeat-line").first()).toContainText("a year");
    await byId(page, "repeat-line").first().click();
    await expect(shown(page.getByText("At its current price"))).toBeVisible();
  });
});

test("what changed opens its evidence", async ({ page, member, open }) => {
  for (const age of [4, 3, 2, 1]) {
    const days = age === 1 ? [1, 5, 9, 11, 14, 20, 22, 27] : [1, 9, 20];
    for (const day of days)
      await spend(member, dayIn(monthsAgo(age), day), 20, "Elm Diner", "Dining");
  }
  await open("/insights");
  await button(page, /What changed/).click();
  await expect(byId(page, "finding")).toContainText("8 visits, against a usual 3");
  await byId(page, "finding").click();
  await expect(byId(page, "evidence-readout")).toContainText("$160.00");
  await expect(shown(page.getByText("−$20.00"))).toHaveCount(8);
  await shown(page.getByText("−$20.00")).first().click();
  await button(page, "Spending here over time").click();
  await expect(byId(page, "merchant-readout")).toContainText("$160.00");
});

test("a merchant is placed, renamed and merged, with one rule", async ({ page, member, open }) => {
  const odd = "50% Off & Co #1?";
  await spend(member, dayIn(monthsAgo(1), 2), 70, odd);
  await spend(member, dayIn(monthsAgo(1), 3), 30, "Zed Kiosk");
  await open("/insights");
  await button(page, /Sort out Other/).click();
  await expect(byId(page, "review-line")).toHaveText([/^50% Off/, /^Zed Kiosk/]);
  await byId(page, "review-line").first().click();
  await button(page, /^Shopping$/).click();
  await expect(byId(page, "review-line")).toHaveText([/^Zed Kiosk/]);
  await button(page, /^Back$/).click();

  await byId(page, "ranked-line").first().click();
  await expect(shown(page.getByRole("heading", { name: odd }))).toBeVisible();
  await button(page, "Rename").click();
  await page.getByRole("textbox", { name: "Name" }).fill(" ");
  await button(page, "Save name").click();
  await expect(page.getByText("Enter a name.")).toBeVisible();
  await page.getByRole("textbox", { name: "Name" }).fill("Bargains");
  await button(page, "Save name").click();
  await expect(shown(page.getByRole("heading", { name: "Bargains" }))).toBeVisible();
  await expect
    .poll(() => member.list("merchant-rules"))
    .toMatchObject([{ merchant: odd, renameTo: "Bargains", categoryId: CATEGORY.Shopping }]);

  await button(page, "Merge into another").click();
  await button(page, /^Zed Kiosk/).click();
  await button(page, /^Merge$/).click();
  await expect(byId(page, "merchant-readout")).toContainText("$100.00");

  await button(page, "Undo").click();
  await expect(byId(page, "merchant-readout")).toContainText("$70.00");
  await expect
    .poll(async () => (await member.list("transactions")).filter(({ amount }) => amount === -70))
    .toMatchObject([{ merchant: "Bargains", categoryId: CATEGORY.Shopping }]);
  expect(await member.list("merchant-rules")).toMatchObject([{ renameTo: "Bargains" }]);
});
