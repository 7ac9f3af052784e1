import { CATEGORY } from "../../constants/categories.js";
import { expect, expectAccessible, test, TODAY } from "../../test/browser/fixtures.js";
import { field, tap } from "../../test/browser/locators.js";
import { addEntry, chipsOf, expectSaved, feedAccount } from "../../test/browser/transactions.js";
import { shiftDay } from "../../utils/calendar.js";

test("a manual entry is added, changed and deleted", async ({ page, member, open }) => {
  await open("/activities");
  await expect(page.getByRole("heading", { name: /^No transactions yet/ })).toBeVisible();
  await tap(page, "Add transaction");
  await field(page, "Amount").fill("1000000");
  await field(page, "Merchant").fill("Corner Shop");
  await tap(page, "Save");
  await expect(page.getByRole("alert")).toHaveText("Keep the amount under 1,000,000.");
  await expectAccessible(page);

  await field(page, "Amount").fill("12,50");
  await tap(page, "Category: Other");
  await tap(page, "Groceries");
  await tap(page, "Save");
  await expect(chipsOf(page, "Corner Shop")).toHaveText("Groceries");
  await expect
    .poll(() => member.list("transactions"))
    .toMatchObject([{ amount: -12.5, date: TODAY, timeKnown: true }]);

  await page.getByRole("button", { name: /^Corner Shop/ }).click();
  await tap(page, "Edit");
  await field(page, "Amount").fill("14");
  await tap(page, "Save");
  await expect.poll(() => member.list("transactions")).toMatchObject([{ amount: -14 }]);

  await tap(page, "Delete transaction");
  await tap(page, "Delete");
  await expect(page).toHaveURL("/activities");
  await expect.poll(() => member.list("transactions")).toEqual([]);
});

test("typed text is not lost without a question", async ({ page, open }) => {
  await open("/activities");
  await tap(page, "Add transaction");
  await field(page, "Merchant").fill("Half typed");
  await tap(page, "Back");
  await expectAccessible(page);
  await tap(page, "Keep editing");
  await expect(field(page, "Merchant")).toHaveValue("Half typed");
  await tap(page, "Back");
  await tap(page, "Discard");
  await expect(page).toHaveURL("/activities");
});

test("a bank's row takes a note, a split and an exclusion", async ({
  page,
  server,
  member,
  open,
}) => {
  const account = await feedAccount(member, server);
  await account.send({ merchant: "AMZN MKTP US*2K41T7", amount: -100 });
  await member.call("PATCH", `/linked-accounts/${account.id}`, { status: "removed" });
  const [{ id }] = await member.list("transactions");
  await open(`/transaction/${id}`);
  await expect(page.getByText("AMZN MKTP US*2K41T7")).toBeVisible();
  await expect(page.getByText("Everyday (removed)")).toBeVisible();
  await expect(page.getByText("Delete transaction")).toHaveCount(0);
  await expectAccessible(page);

  await tap(page, "Note Add");
  await field(page, "Note").fill("<b>Lamp</b> and rice");
  await page.keyboard.press("Escape");
  await tap(page, "Keep editing");
  await tap(page, "Save note");
  await expect(page.getByRole("button", { name: "Note <b>Lamp</b> and rice" })).toBeVisible();

  await tap(page, "Split across categories");
  await tap(page, "Save split");
  await expect(page.getByRole("alert")).toHaveText("Choose a category.");
  await expectAccessible(page);
  await tap(page, "Part 1: Choose");
  await tap(page, "Groceries");
  await field(page, "Amount of part 1").fill("130");
  await tap(page, "Save split");
  await expect(page.getByRole("alert")).toHaveText(
    "The parts add up to more than the transaction.",
  );
  await field(page, "Amount of part 1").fill("30");
  await expect(page.getByText("$70.00 stays in Shopping")).toBeVisible();
  await tap(page, "Save split");

  await page.getByRole("switch", { name: /Exclude/ }).click();
  await expectSaved(member, id, {
    note: "<b>Lamp</b> and rice",
    splits: [{ categoryId: CATEGORY.Groceries, amount: -30 }],
    excluded: true,
  });
});

test("income becomes a refund in the purchase's category, then a transfer", async ({
  page,
  member,
  open,
}) => {
  await addEntry(member, "Elm Clinic", -80, { categoryId: CATEGORY.Health });
  const { id } = await addEntry(member, "Elm Clinic", 30, { type: "income" });
  await open(`/transaction/${id}`);
  await page.getByRole("radio", { name: "Refund" }).click();
  await expectSaved(member, id, { type: "expense", categoryId: CATEGORY.Health });
  await page.getByRole("radio", { name: "Transfer" }).click();
  await expectSaved(member, id, { transfer: true });
  await page.getByRole("radio", { name: "Income" }).click();
  await expectSaved(member, id, { type: "income", transfer: false });
});

test("a slow move between accounts is paired and unpaired", async ({
  page,
  server,
  member,
  open,
}) => {
  const from = await feedAccount(member, server, "Everyday");
  const to = await feedAccount(member, server, "Joint");
  const out = await addEntry(member, "To joint", -250, {
    accountId: from.id,
    date: shiftDay(TODAY, -9),
  });
  const back = await addEntry(member, "Top up", 250, { accountId: to.id });
  await open(`/transaction/${out.id}`);
  await page.getByRole("button", { name: /^Pair with Top up/ }).click();
  await expectSaved(member, back.id, { pairId: out.id, transfer: true });
  await page.getByRole("button", { name: /^Unpair/ }).click();
  await expectSaved(member, back.id, { pairId: null, transfer: false });

  await page.getByRole("button", { name: /^Pair with Top up/ }).click();
  await tap(page, "Category Transfer");
  await tap(page, "Housing");
  await page.getByRole("dialog").getByRole("button", { name: "Unpair" }).click();
  await expectSaved(member, out.id, {
    pairId: null,
    transfer: false,
    categoryId: CATEGORY.Housing,
  });
});
