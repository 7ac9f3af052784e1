import { CATEGORY } from "../../constants/categories.js";
import { expect, expectAccessible, test, TODAY } from "../../test/browser/fixtures.js";
import { tap } from "../../test/browser/locators.js";
import { addEntry, chipsOf, expectSaved, feedAccount } from "../../test/browser/transactions.js";
import { monthOf, shiftDay } from "../../utils/calendar.js";

const allChips = (page) => chipsOf(page, "");

test("Acceptance 3: two-tap category fix", async ({ page, server, member, open }) => {
  const account = await feedAccount(member, server);
  const purchase = { externalId: "a1", merchant: "AMAZON.COM", amount: -42.1 };
  await account.send({ ...purchase, pending: true });
  const [{ id }] = await member.list("transactions");
  await open("/activities");

  await tap(page, "Shopping, change category of Amazon");
  await tap(page, "Groceries");
  await expect(chipsOf(page, "Amazon")).toHaveText("Groceries");
  await expectSaved(member, id, { categoryId: CATEGORY.Groceries, categoryUserSet: true });

  await account.send({ ...purchase, amount: -45 });
  await tap(page, "Refresh");
  await expect(page.getByRole("button", { name: /Amazon −\$45\.00/ })).toBeVisible();
  await expect(chipsOf(page, "Amazon")).toHaveText("Groceries");
});

test("a rule fixes past and future rows, spares chosen ones, and can be deleted", async ({
  page,
  server,
  member,
  open,
}) => {
  const account = await feedAccount(member, server);
  const purchase = (age) => ({
    externalId: `p${age}`,
    merchant: "AMAZON.COM",
    amount: -10 - age,
    date: shiftDay(TODAY, -age),
  });
  await account.send(purchase(1), purchase(2));
  await addEntry(member, "Amazon", -5, {
    date: shiftDay(TODAY, -3),
    categoryId: CATEGORY.Travel,
  });
  await open("/activities");

  await chipsOf(page, "Amazon").first().click();
  await tap(page, "Health");
  await expect(
    page.getByText("Amazon saved as Health. Apply to all from this merchant?"),
  ).toBeVisible();
  await tap(page, "Apply");
  await expect.poll(() => member.list("merchant-rules")).toHaveLength(1);
  await account.send(purchase(0));
  await tap(page, "Refresh");
  await expect
    .poll(async () => (await allChips(page).allInnerTexts()).sort())
    .toEqual(["Health", "Health", "Health", "Travel"]);

  await tap(page, "Merchant rules");
  await expect(page.getByText("Goes to Health", { exact: true })).toBeVisible();
  await tap(page, "Delete the rule for Amazon");
  await tap(page, "Delete");
  await expect(page.getByText("No rules yet")).toBeVisible();
  await expect.poll(() => member.list("merchant-rules")).toEqual([]);
});

test("search and filters narrow the list and total it", async ({ page, server, member, open }) => {
  const account = await feedAccount(member, server);
  await account.send({ merchant: "NETFLIX.COM", amount: -15.49 });
  await addEntry(member, "Café Müller", -12.5, { note: "Birthday", categoryId: CATEGORY.Dining });
  await addEntry(member, "Acme", 900);
  await open("/activities");
  await expect(allChips(page)).toHaveCount(3);
  await expectAccessible(page);

  for (const query of ["cafe", "birthday", "12.5"]) {
    await page.getByRole("searchbox").fill(query);
    await expect(page.getByText("1 transaction · $12.50 spent")).toBeVisible();
    await expect(allChips(page)).toHaveText(["Dining"]);
    await page.getByRole("searchbox").fill("zebra");
    await expect(page.getByText("Nothing matches")).toBeVisible();
  }

  for (const [filter, option, category] of [
    ["Type", "Income", "Income"],
    ["Account", "Everyday", "Subscriptions"],
    ["Category", "Dining", "Dining"],
  ]) {
    await tap(page, "Reset search and filters");
    await tap(page, `${filter} filter`);
    await tap(page, option);
    await expect(allChips(page)).toHaveText([category]);
  }
});

test("a swipe excludes a row, and Undo brings it back", async ({ page, member, open }) => {
  const { id } = await addEntry(member, "Work Trip", -300);
  await open("/activities");
  const row = page.getByRole("button", { name: /^Work Trip/ });
  await row.hover();
  const { y } = await row.boundingBox();
  await page.mouse.move(300, y + 20);
  await page.mouse.down();
  await page.mouse.move(120, y + 20, { steps: 12 });
  await page.mouse.up();
  await expect(row).toContainText("Excluded");
  await expectSaved(member, id, { excluded: true });
  await tap(page, "Undo");
  await expectSaved(member, id, { excluded: false });
});

test("a long history draws only what is in view, and scrolls to its end", async ({
  page,
  server,
  member,
  open,
}) => {
  const account = await feedAccount(member, server);
  const rows = Array.from({ length: 450 }, (_, age) => ({
    externalId: `r${age}`,
    merchant: age === 449 ? "NETFLIX.COM" : "AMAZON.COM",
    amount: -1 - age,
    date: shiftDay(TODAY, -age),
  }));
  await account.send(...rows);
  await open("/activities");
  await allChips(page).first().hover();
  expect(await allChips(page).count()).toBeLessThan(60);
  await expect(async () => {
    await page.mouse.wheel(0, 30_000);
    await expect(chipsOf(page, "Netflix")).toBeInViewport({ timeout: 1000 });
  }).toPass();
});

test("a drill-down's total counts splits and refunds", async ({ page, member, open }) => {
  const categoryId = CATEGORY.Groceries;
  await addEntry(member, "Elm Market", -60, { categoryId });
  await addEntry(member, "Elm Market", 10, { categoryId });
  await addEntry(member, "Elm Market", -500, { categoryId, excluded: true });
  await addEntry(member, "Big Store", -100, { splits: [{ categoryId, amount: -25 }] });
  await open(`/transactions?month=${monthOf(TODAY)}&categoryId=${categoryId}`);
  await expect(page.getByTestId("list-total")).toHaveText("$75.00");
  await expect(
    page.getByRole("button", { name: /Big Store −\$25\.00 Part of \$100\.00/ }),
  ).toBeVisible();

  await page.reload();
  await expect(page.getByTestId("list-total")).toHaveText("$75.00");
  await tap(page, "Back");
  await expect(page).toHaveURL("/activities");
});
