import { expect, expectAccessible } from "../../test/browser/fixtures.js";
import { button } from "../../test/browser/locators.js";
import { EARLIER_MONTHS, receivePay, test } from "../../test/browser/spring.js";

test.describe("with rent in the history", () => {
  test.beforeEach(async ({ spend }) => {
    await receivePay(spend);
    for (const month of EARLIER_MONTHS) {
      await spend(`${month}-28`, 1500, "Rent", "Housing");
    }
    await spend("2026-04-10", 1392, "Greenfield", "Groceries");
  });

  test("Today offers the safer figure, and one tap makes it the figure", async ({
    page,
    open,
    onDay,
    server,
    member,
  }) => {
    await onDay("2026-04-27");
    await open("/");
    const question = page.getByText(
      "Rent of $1,500 is due on the 28th. That leaves $77 a day. Set it aside?",
    );
    await expect(question).toBeVisible();
    await expect(page.getByText("$452.00").first()).toBeVisible();

    await button(page, "Set aside").click();
    await expect(page.getByText("$77.00").first()).toBeVisible();
    await expect(question).toBeHidden();
    const elsewhere = await server.signIn(member.email);
    await expect.poll(async () => (await elsewhere.call("GET", "/budget")).remainingToday).toBe(77);
  });

  test("several suggestions are one question, and each can be answered apart", async ({
    page,
    open,
    onDay,
    spend,
  }) => {
    for (const month of EARLIER_MONTHS)
      await spend(`${month}-20`, 15.49, "Streamhouse", "Subscriptions");
    await onDay("2026-04-12");
    await open("/");
    await expect(page.getByText(/Set them aside\?/)).toHaveCount(1);
    await button(page, "Choose bills").click();
    await expect(page.getByRole("heading", { name: "Suggested" })).toBeVisible();
    await expectAccessible(page);

    await button(page, /^Not a bill: Streamhouse/).click();
    await button(page, /^Set aside Rent/).click();
    await expect(page.getByRole("heading", { name: "Suggested" })).toBeHidden();
    await expect(button(page, /Rent.*Due 28 Apr/)).toBeVisible();

    await button(page, "Set aside Streamhouse after all").click();
    await expect(page.getByText("$1,515.49", { exact: true })).toBeVisible();
  });

  test("a bill that stopped is shown as lapsed, and can be started again", async ({
    page,
    open,
    onDay,
    member,
  }) => {
    await member.call("POST", "/bills", { merchant: "Rent", amount: 1500, dueDate: "2026-04-28" });
    await onDay("2026-06-15");
    await open("/budget/bills");
    await button(page, /Rent.*Last paid 28 Mar/).click();
    await button(page, "Set aside again").click();
    await expect(button(page, /Rent.*Due 28 Jun/)).toBeVisible();
  });
});

test("a typed bill is checked, edited, skipped and deleted", async ({ page, open, onDay }) => {
  await onDay("2026-04-05");
  await open("/budget/bills");
  await button(page, "Type one in").click();
  await page.getByRole("textbox", { name: "Name", exact: true }).fill("Electricity");
  await button(page, "Set aside").click();
  await expect(page.getByText("Enter an amount.")).toBeVisible();
  await page.getByRole("textbox", { name: "Amount" }).fill("90");
  await page.getByLabel("Next due").fill("2026-04-18");
  await expectAccessible(page);
  await button(page, "Set aside").click();

  await button(page, /Electricity.*Due 18 Apr.*\$90\.00/).click();
  await page.getByRole("textbox", { name: "Amount" }).fill("95,50");
  await button(page, "Save").click();

  await button(page, /Electricity.*\$95\.50/).click();
  await button(page, /Skip 18 Apr/).click();

  await button(page, /Electricity.*Due 18 May/).click();
  await button(page, "Delete bill").click();
  await page.getByRole("button", { name: "Delete", exact: true }).click();
  await expect(page.getByText("No bills yet")).toBeVisible();
});

test("a bill paid early under the bank's name counts once, in its own month", async ({
  page,
  open,
  onDay,
  spend,
  member,
}) => {
  await member.call("POST", "/bills", { merchant: "Rent", amount: 1500, dueDate: "2026-04-01" });
  await spend("2026-03-30", 1520, "Oakwood Lettings", "Housing");
  await onDay("2026-04-01");
  await open("/");
  await page.getByText("$56.00").first().click();
  await expect(page.getByText("Bills paid ahead")).toBeVisible();
  await button(page, "Open the budget").click();
  await button(page, /^Bills.*paid/).click();
  await expect(button(page, /Rent.*Paid 30 Mar to Oakwood Lettings.*\$1,520\.00/)).toBeVisible();
});
