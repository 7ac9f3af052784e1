import { expect, expectAccessible, test } from "../../test/browser/fixtures.js";
import { button, exactButton, field } from "../../test/browser/locators.js";
import { addEntry, chipsOf } from "../../test/browser/transactions.js";

async function tabTo(page, control) {
  await expect(control).toBeVisible();
  for (let count = 0; count < 60; count++) {
    await page.keyboard.press("Tab");
    if (await control.evaluate((element) => element === document.activeElement)) return;
  }
  throw new Error(`Tab never reaches ${control}`);
}

async function press(page, ...keys) {
  for (const key of keys) await page.keyboard.press(key);
}

test("a sheet takes the focus, asks before dropping input, and gives it back", async ({
  page,
  open,
}) => {
  await open("/budget/categories");
  const opener = button(page, "New category");
  await tabTo(page, opener);
  await press(page, "Enter");
  await expect(field(page, "Name")).toBeFocused();
  await press(page, "P", "Tab", "ArrowRight");
  await expect(page.getByRole("radio", { name: "Income" })).toBeChecked();

  await press(page, "Escape");
  await expect(button(page, "Keep editing")).toBeFocused();
  await expectAccessible(page);
  await press(page, "Space");
  await expect(page.getByRole("radio", { name: "Income" })).toBeFocused();
  await press(page, "Escape");
  await expect(button(page, "Keep editing")).toBeFocused();
  await press(page, "Tab", "Enter");
  await expect(opener).toBeFocused();
  await expect(page).toHaveURL("/budget/categories");
  await press(page, "Shift+Tab", "Tab");
  await expect(opener).toBeFocused();
});

test("a category is fixed with the arrows, and Escape leads back and then to the tabs", async ({
  page,
  member,
  open,
}) => {
  await addEntry(member, "Elm Diner", -12);
  await open("/activities");
  const chip = chipsOf(page, "Elm Diner");
  await tabTo(page, chip);
  await press(page, "Enter");
  await expect(exactButton(page, "Close")).toBeFocused();
  await tabTo(page, exactButton(page, "Groceries"));
  await press(page, "ArrowDown", "ArrowRight", "Enter");
  await expect(chip).toHaveText("Entertainment");
  await expect(chip).toBeFocused();

  await press(page, "Shift+Tab", "Enter");
  await expect(exactButton(page, "Back")).toBeFocused();
  await press(page, "Escape");
  await expect(button(page, /^Elm Diner/)).toBeFocused();

  await press(page, "Escape", "ArrowRight");
  await expect(page.getByRole("tab", { name: "Goals" })).toBeFocused();
  await press(page, "Enter");
  await expect(page).toHaveURL("/goals");
  await press(page, "Tab");
  await expect(button(page, "New goal")).toBeFocused();
});

test("Escape asks before it leaves a half-typed entry", async ({ page, open }) => {
  await open("/");
  await button(page, "Add a transaction").click();
  await expect(field(page, "Amount")).toBeFocused();
  await press(page, "5", "Escape");
  await button(page, "Keep editing").click();
  await expect(field(page, "Amount")).toHaveValue("5");
});

test("a refused form puts the focus on its mistake, and a first goal leaves it on the screen", async ({
  page,
  open,
}) => {
  await open("/goals");
  await tabTo(page, button(page, "New goal"));
  await press(page, "Enter");
  await expect(field(page, "Name")).toBeFocused();
  await press(page, "B", "Enter");
  await expect(page.getByText("Enter an amount.")).toBeVisible();
  await expect(field(page, "Target amount")).toBeFocused();
  await press(page, "Enter", "9", "Enter");
  await expect(page.getByRole("dialog")).toBeHidden();
  await expect(page.locator("[role=main] :focus")).toContainText("$0.00of $9.00");
});
