import { CATEGORY } from "../../constants/categories.js";
import { expect, expectAccessible, signInOn, test } from "../../test/browser/fixtures.js";
import { exactButton } from "../../test/browser/locators.js";
import { importRows } from "../../test/browser/transactions.js";

const tileOn = (page, label) => page.getByText(label, { exact: true }).locator("../..");
const savedBudget = (member) => member.call("GET", "/budget");

async function liveThreeMonths(member) {
  for (const month of ["03", "04", "05"]) {
    for (const [day, amount, merchant, category] of [
      ["01", 4000, "Harbour Payroll", "Income"],
      ["02", -1800, "Oak Lettings", "Housing"],
      ["09", -1200, `Market ${month}`, "Groceries"],
      ["22", -600, `Diner ${month}`, "Dining"],
    ]) {
      const date = `2026-${month}-${day}`;
      await member.call("POST", "/transactions", {
        date,
        amount,
        merchant,
        categoryId: CATEGORY[category],
      });
    }
  }
}

test("Acceptance 1: budget from savings percentage", async ({ page }) => {
  await signInOn(page, `new-${Date.now()}@example.test`);
  await page.getByRole("textbox", { name: "Monthly income" }).fill("4,000");
  await exactButton(page, "Continue").click();
  const slider = page.getByRole("slider", { name: "Savings percentage" });
  for (let step = 20; step < 25; step += 1) await slider.press("ArrowRight");
  await exactButton(page, "Continue").click();
  await exactButton(page, /^Skip/).click();

  await exactButton(page, "Budget").click();
  await expect(tileOn(page, "Savings target")).toContainText("$1,000.00");
  await expect(tileOn(page, "Spendable")).toContainText("$3,000.00");
  await expect(exactButton(page, /^Groceries/)).toContainText("$272.73");
  await expectAccessible(page);
});

test("figures follow the thumb, and are saved when it is let go", async ({
  page,
  member,
  open,
}) => {
  await liveThreeMonths(member);
  await open("/budget");
  await expect(page.getByText("You really saved 10%, or $400 a month")).toBeVisible();
  await expect(page.getByText("20% means spending $400 less")).toBeVisible();
  await expect(page.getByText("$1,800 in bills").locator("..")).toContainText("Housing");

  const track = await page.getByRole("slider").boundingBox();
  const reach = (share) =>
    page.mouse.move(track.x + track.width * share, track.y + 20, { steps: 5 });
  await reach(0.25);
  await page.mouse.down();
  await reach(0);
  await expect(page.getByText("0% fits how you spend")).toBeVisible();
  await reach(1);
  await expect(tileOn(page, "Spendable")).toContainText("$800.00");
  await expect(exactButton(page, /^Housing/)).toContainText("$400.00");
  await expect(page.getByText("Bills alone are more than all you could spend")).toBeVisible();
  expect((await savedBudget(member)).savingsPercent).toBe(20);

  await page.mouse.up();
  await expect.poll(async () => (await savedBudget(member)).savingsPercent).toBe(80);
});

test("the estimate can be changed, and a bad one is refused", async ({ page, open }) => {
  await open("/budget");
  await exactButton(page, "Change your estimate").click();
  const field = page.getByRole("textbox", { name: /^Monthly income/ });
  await field.fill("5000.123");
  await exactButton(page, "Save").click();
  await expect(page.getByText("Use at most 2 decimals.")).toBeVisible();
  await field.fill("5,500");
  await exactButton(page, "Save").click();
  await expect(tileOn(page, "Spendable")).toContainText("$4,400.00");
});

test("each month says why it counts, and a one-off can be left out", async ({
  page,
  member,
  open,
}) => {
  const paydays = ["04-17", "05-01", "05-15", "05-29", "06-12"];
  await importRows(member, [
    ...paydays.map((day) => [`2026-${day}`, "HARBOUR PAYROLL", 2000]),
    ["2026-05-20", "TAX OFFICE DEPOSIT", 900],
  ]);
  await open("/budget");
  await exactButton(page, /^Income basis.*\$6,900\.00/).click();
  await expect(page.getByText(/the 17th to the 30th, with 1 payment/)).toBeVisible();
  await expect(page.getByText(/No history, so it is left out/)).toBeVisible();
  await expect(page.getByText(/^May had three paydays/)).toBeVisible();
  await expectAccessible(page);

  await page.getByRole("switch", { name: /\$900\.00/ }).click();
  await expect(page.getByText("$6,000.00 over 1 month")).toBeVisible();
  await expect.poll(async () => (await savedBudget(member)).incomeBasis).toBe(6000);
});

test("an overspent category comes first and opens its rows", async ({ page, member, open }) => {
  await liveThreeMonths(member);
  const meal = { date: "2026-06-04", amount: -700, merchant: "Elm Diner" };
  await member.call("POST", "/transactions", { ...meal, categoryId: CATEGORY.Dining });
  await open("/budget");
  const first = exactButton(page, /spent/).first();
  await expect(first).toContainText(/Dining.*\$533\.33.*\$700\.00 spent.*\$166\.67 over/);
  await first.click();
  await expect(page).toHaveURL(`/transactions?month=2026-06&categoryId=${CATEGORY.Dining}`);
  await expect(exactButton(page, /^Elm Diner/)).toBeVisible();
});

test("a category is added, renamed, and removed into another", async ({ page, member, open }) => {
  await open("/budget");
  await exactButton(page, "Edit categories").click();
  await exactButton(page, "New category").click();
  const name = page.getByRole("textbox", { name: "Name" });
  await name.fill("dining");
  await exactButton(page, "Save").click();
  await expect(page.getByText("You already have a category with this name.")).toBeVisible();
  await name.fill("Pest");
  await exactButton(page, "Save").click();
  await exactButton(page, /^Pest/).click();
  await name.fill("Pets");
  await exactButton(page, "Save").click();

  const findPets = async () =>
    (await member.list("categories")).find((each) => each.name === "Pets");
  await expect.poll(findPets).toBeTruthy();
  const visit = { date: "2026-06-04", amount: -80, merchant: "Vet" };
  await member.call("POST", "/transactions", { ...visit, categoryId: (await findPets()).id });

  await exactButton(page, /^Pets/).click();
  await exactButton(page, "Remove").click();
  await exactButton(page, /^Move its transactions to/).click();
  await exactButton(page, "Health").click();
  await exactButton(page, "Move and remove").click();
  await expect(page.getByText("None of your own yet")).toBeVisible();
  await expect
    .poll(async () => (await member.list("transactions"))[0].categoryId)
    .toBe(CATEGORY.Health);
});
