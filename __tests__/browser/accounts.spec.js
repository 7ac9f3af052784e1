import { expect, expectAccessible, test, TODAY } from "../../test/browser/fixtures.js";
import { exactButton } from "../../test/browser/locators.js";
import { importRows } from "../../test/browser/transactions.js";
import { csvFile } from "../../test/statementFiles.js";

test.use({ permissions: ["clipboard-read", "clipboard-write"] });

async function copied(page, name) {
  await exactButton(page, `Copy ${name.toLowerCase()}`).click();
  await expect(page.getByText(`${name} copied`)).toBeVisible();
  return page.evaluate(() => navigator.clipboard.readText());
}

// Sends what the automation in the guide would, from what the copy buttons give.
async function walletFrom(page) {
  const address = await copied(page, "Address");
  const headers = { authorization: await copied(page, "Key") };
  return async (data) => (await page.request.post(address, { headers, data })).status();
}

test("a card tap arrives, and a revoked key is reconnected", async ({ page, member, open }) => {
  await open("/accounts/new");
  await page.getByRole("textbox", { name: "Name" }).fill("Phone card");
  await page.getByRole("button", { name: /^Track automatically/ }).click();
  await exactButton(page, "Create a key").click();
  await expect(page.getByText("Nothing yet")).toBeVisible();
  await expectAccessible(page);

  const tap = await walletFrom(page);
  expect(await tap({ amount: "$12.50", merchant: "Elm Diner" })).toBe(200);
  await expect(page.getByText(/^Today at \d\d:\d\d$/)).toBeVisible();
  expect(await member.list("transactions")).toMatchObject([
    { merchant: "Elm Diner", amount: -12.5, pending: true, timeKnown: true },
  ]);

  await exactButton(page, "Revoke the key").click();
  await exactButton(page, "Revoke").click();
  await expect(page.getByText("The key no longer works")).toBeVisible();
  expect(await tap({ amount: "$3", merchant: "Tram" })).toBe(401);

  await open("/accounts");
  await page.getByRole("button", { name: /^Phone card.*Reconnect/s }).click();
  await expect(page.getByText("$12.50", { exact: true })).toBeVisible();
  await exactButton(page, "Reconnect").click();
  await page.waitForURL(/feed$/);
  await exactButton(page, "Reconnect").last().click();
  const newTap = await walletFrom(page);
  expect(await newTap({ amount: "$3", merchant: "Tram" })).toBe(200);
  expect(await member.list("linked-accounts")).toMatchObject([{ status: "active" }]);
});

test("removal keeps the history, and deleting that is a second choice", async ({
  page,
  member,
  open,
}) => {
  const { id } = await member.call("POST", "/linked-accounts", { name: "Old", type: "checking" });
  const file = csvFile([{ date: TODAY, text: "Elm Diner", amount: -1250 }]);
  await member.call("POST", `/linked-accounts/${id}/statements`, Buffer.from(file));
  await open(`/accounts/${id}`);

  await exactButton(page, "Rename").click();
  await page.getByRole("textbox", { name: "Name" }).fill("Student account");
  await exactButton(page, "Save").click();
  await exactButton(page, "Remove account").click();
  await exactButton(page, "Remove").click();
  await expect
    .poll(() => member.list("linked-accounts"))
    .toMatchObject([{ name: "Student account", status: "removed" }]);
  expect(await member.list("transactions")).toHaveLength(1);

  await exactButton(page, "Delete its history too").click();
  await exactButton(page, "Delete history").click();
  await expect.poll(() => member.list("transactions")).toEqual([]);
  await open("/accounts");
  await expect(page.getByText("No accounts linked")).toBeVisible();
});

test("an account shows the last month that its statements reach", async ({
  page,
  member,
  open,
}) => {
  await importRows(member, [
    ["2026-05-14", "Elm Diner", "-12.50"],
    ["2026-05-25", "Acme Payroll", "2450.00"],
  ]);
  await open("/accounts");
  await page.getByRole("button", { name: /^Everyday/ }).click();
  await expect(page.getByText("$2,450.00", { exact: true })).toBeVisible();
  await expect(page.getByText("May 2026", { exact: true })).toHaveCount(2);
});

test("the sample bank is not offered beside a member's own statements", async ({
  page,
  member,
  open,
}) => {
  await open("/accounts");
  await expect(exactButton(page, "Try the sample bank")).toBeVisible();
  await importRows(member, [[TODAY, "Elm Diner", "-12.50"]]);
  await page.clock.fastForward(60_000);
  await expect(page.getByRole("button", { name: /^Everyday/ })).toBeVisible();
  await expect(exactButton(page, "Try the sample bank")).toBeHidden();
});

test("the sample bank is labelled, and goes without a trace", async ({ page, member, open }) => {
  await open("/accounts");
  await exactButton(page, "Try the sample bank").click();
  await expect(page.getByText("Sample", { exact: true })).toHaveCount(3, { timeout: 60_000 });
  await exactButton(page, "Remove the sample bank").click();
  await exactButton(page, "Remove sample data").click();
  await expect(page.getByText("No accounts linked")).toBeVisible();
  expect(await member.list("transactions")).toEqual([]);
});
