import { expect, expectAccessible, test } from "../../test/browser/fixtures.js";
import { importRows } from "../../test/browser/transactions.js";

const figureOn = (page) => page.getByRole("button", { name: /^Remaining today/ });
const noticeOn = (page, text) => page.getByRole("status").filter({ hasText: text });
const enter = (member, date, amount, merchant = "Corner Shop") =>
  member.call("POST", "/transactions", { date, amount, merchant });

test("a new member sees what to do first", async ({ page, open }) => {
  await open("/");
  await expect(page.getByText("No transactions yet. Link an account or add one.")).toBeVisible();
  await expectAccessible(page);
  await page.getByRole("button", { name: "Add one" }).click();
  await expect(page).toHaveURL("/transaction/new");
});

test("Acceptance 2: readjustment", async ({ page, member, open }) => {
  await open("/");
  await expect(figureOn(page)).toContainText("$3,200.00 left");
  await importRows(member, [
    ["2026-03-27", "HARBOUR PAYROLL", 4700],
    ["2026-04-27", "HARBOUR PAYROLL", 5000],
    ["2026-05-27", "HARBOUR PAYROLL", 5300],
  ]);
  await page.clock.fastForward("10:00");

  const notice = noticeOn(page, "Budget adjusted");
  await expect(notice).toContainText("from your estimate of $4,000.00 to $5,000.00");
  await expect(notice).toContainText("March, April and May");
  await page.getByRole("button", { name: /^Spent this month/ }).click();
  await expect(page.getByText("Spendable", { exact: true }).locator("../..")).toContainText(
    "$4,000.00",
  );

  await page.getByRole("button", { name: "Back" }).click();
  await notice.getByRole("button", { name: "Dismiss" }).click();
  await expect(notice).toBeHidden();
  await expect.poll(async () => (await member.call("GET", "/budget")).adjusted).toBe(false);
});

test("the figure shows the day, the pace and its own arithmetic", async ({
  page,
  member,
  open,
}) => {
  await enter(member, "2026-06-02", -2100);
  await enter(member, "2026-06-20", -110, "Elm Diner");
  await open("/");
  await expect(figureOn(page)).toContainText("$90.00");
  await expect(page.getByRole("button", { name: /^Spent today/ })).toContainText(
    /\$110\.00.*budget of \$100\.00.*\$10\.00 over/,
  );
  await expect(page.getByText("$76.67 over pace")).toBeVisible();
  await expect(page.getByText("Elm Diner")).toBeVisible();

  await figureOn(page).click();
  await expect(page.getByRole("dialog")).toContainText(
    /\$4,000\.00.*−\$800\.00.*\$3,200\.00.*−\$2,210\.00.*\$990\.00.*÷ 11 days.*\$90\.00/,
  );
  await expectAccessible(page);
});

test("rent on the 2nd is not taken for overspending", async ({ page, member, open }) => {
  const rent = ["04", "05", "06"].map((month) => [`2026-${month}-02`, "OAKWOOD RENT", -1500]);
  await importRows(member, [...rent, ["2026-06-19", "CORNER SHOP", -900]]);
  await open("/");
  await expect(page.getByText("On pace without bills")).toBeVisible();
  await page.getByText("$1,500.00 of that went on bills").click();
  await page.getByRole("button", { name: /^Set aside/ }).click();
  await page.getByRole("button", { name: "Back" }).click();
  await expect(page.getByText("On pace", { exact: true })).toBeVisible();
});

test("an overspend stands beside a figure of zero", async ({ page, member, open }) => {
  await enter(member, "2026-06-02", -3325.5);
  await open("/");
  await expect(figureOn(page)).toContainText(/\$0\.00.*\$125\.50 over budget/);
});

test("a stale account says where its data ends", async ({ page, member, open }) => {
  await importRows(member, [["2026-06-16", "CORNER SHOP", -12]]);
  await open("/");
  await page.getByText("Data through Tuesday").click();
  await expect(page).toHaveURL(/\/accounts\/[\w-]+$/);
});

test("joining mid-month can count the days before, and stop again", async ({ page, open }) => {
  await open("/");
  await expect(figureOn(page)).toContainText("$290.91");
  await expect(noticeOn(page, "Starting mid-month?")).toContainText("$106.67 a day");
  await page.getByRole("button", { name: "Count it" }).click();
  await expect(figureOn(page)).toContainText("$106.67");

  await figureOn(page).click();
  await expect(page.getByRole("dialog")).toContainText("Spent before joining−$2,026.67");
  await page.getByRole("button", { name: /^Stop counting/ }).click();
  await expect(page.getByRole("dialog")).toContainText("Remaining today$290.91");
});

test.describe("a few minutes before July in Tokyo", () => {
  test.use({ now: "2026-06-30T14:55:00Z", plan: { timezone: "Asia/Tokyo" } });

  test("the budget turns with the app left open and offline", async ({ page, member, open }) => {
    await enter(member, "2026-06-01", 6200, "Harbour Payroll");
    await enter(member, "2026-06-10", -3000);
    await open("/");
    await expect(figureOn(page)).toContainText("$200.00");
    await page.context().setOffline(true);
    await page.clock.fastForward("06:00");

    await expect(page.getByText("Wednesday 1 July")).toBeVisible();
    await expect(figureOn(page)).toContainText(/\$160\.00.*\$4,960\.00 left for 31 days/);
    await expect(noticeOn(page, "Budget adjusted")).toContainText("to $6,200.00");
  });
});
