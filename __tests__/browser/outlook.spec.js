import { expect, expectAccessible } from "../../test/browser/fixtures.js";
import { button } from "../../test/browser/locators.js";
import { EARLIER_MONTHS, receivePay, test } from "../../test/browser/spring.js";
import { importRows } from "../../test/browser/transactions.js";
import { ofxFile } from "../../test/statementFiles.js";

test("a new member is told what the usual month and the review need", async ({
  page,
  open,
  onDay,
}) => {
  await onDay("2026-01-05");
  await open("/budget/usual-month");
  await expect(page.getByText("No spending to draw yet")).toBeVisible();
  for (const month of ["2026-01", "soon"]) {
    await open(`/budget/review/${month}`);
    await expect(page.getByText("Nothing to review for this month").last()).toBeVisible();
  }
});

test("the review names a card whose statement stops partway, and adds up to the cent", async ({
  page,
  open,
  onDay,
  server,
  member: { email },
}) => {
  await onDay("2026-04-01");
  const member = await server.signIn(email);
  await importRows(member, [
    ["2026-03-01", "Acme Payroll", "4000.00"],
    ["2026-03-31", "Oakwood Lettings", "-3600.00"],
  ]);
  const card = await member.call("POST", "/linked-accounts", { name: "Visa", type: "credit" });
  const file = ofxFile([{ date: "2026-03-10", text: "Elm Diner", amount: -1250 }]);
  await member.call("POST", `/linked-accounts/${card.id}/statements`, Buffer.from(file));
  await open("/");
  await expect(page.getByText("March has closed")).toBeVisible();
  await expect(page.getByText(/was left, against a savings target/)).toBeHidden();
  await button(page, "Review March").click();
  await expect(page.getByText("$387.50", { exact: true })).toBeVisible();
  await expect(page.getByText("$412.50 short of target")).toBeVisible();
  await expect(page.getByText(/^Visa has data only through 10 Mar\./)).toBeVisible();
  await expectAccessible(page);
  await button(page, "Import a statement").click();
  await expect(page).toHaveURL(`/accounts/${card.id}`);
});

test.describe("after three months of spending 3,600", () => {
  test.beforeEach(async ({ spend }) => {
    await receivePay(spend);
    for (const month of EARLIER_MONTHS) {
      await spend(`${month}-02`, 1500, "Oakwood", "Housing");
      await spend(`${month}-06`, 700, "Greenfield", "Groceries");
      await spend(`${month}-16`, 800, `Market ${month}`, "Groceries");
      await spend(`${month}-22`, 600, "The Anchor", "Dining");
    }
    await spend("2026-03-30", 150, "To savings", "Savings");
  });

  test("Today says when the money runs out, and the forecast shows why", async ({
    page,
    open,
    onDay,
    spend,
    member,
  }) => {
    await member.call("POST", "/bills", {
      merchant: "Oakwood",
      amount: 1500,
      dueDate: "2026-04-02",
    });
    await spend("2026-04-02", 1500, "Oakwood", "Housing");
    await spend("2026-04-06", 650, "Greenfield", "Groceries");
    await spend("2026-04-08", 600, "The Anchor", "Dining");
    await onDay("2026-04-10");
    await open("/");
    await expect(page.getByText(/^At this rate you run out on the \d+th\.$/)).toBeVisible();
    await expect(page.getByText(/^Dining is \$\d+ of the gap\.$/)).toBeVisible();

    await button(page, "See the forecast").click();
    await expect(page.getByText("You have spent $550 more than usual by the 10th.")).toBeVisible();
    await expect(
      page.getByRole("img", { name: /^\$2,750 spent so far.*\$3,200 spendable/ }),
    ).toBeVisible();
    await expect(button(page, /March.*\$2,200 by the 10th.*\$3,600/)).toBeVisible();
    await expectAccessible(page);
  });

  test("the review suggests a percentage, and one tap takes it from this month on", async ({
    page,
    open,
    onDay,
  }) => {
    await onDay("2026-04-01");
    await open("/");
    await expect(page.getByText("$400 was left, against a savings target of $800.")).toBeVisible();
    await button(page, "Review March").click();
    await expect(page.getByText("$400.00 short of target").first()).toBeVisible();
    await expect(button(page, /Moved to savings.*\$150/)).toBeVisible();
    await expect(button(page, /(Housing|Groceries|Dining).*over/)).toHaveCount(3);
    await expectAccessible(page);

    await button(page, "Use 12%").click();
    await expect(page.getByText("You are saving 12% in April")).toBeVisible();
    await expect(page.getByText("Your target was $800.00: 20% of $4,000.00.")).toBeVisible();
    await button(page, "Back").click();
    await expect(page.getByText("March has closed")).toBeHidden();
    await open("/budget");
    await expect(page.getByText("$3,520.00").first()).toBeVisible();
  });

  test("past months are browsed from the budget", async ({ page, open, onDay }) => {
    await onDay("2026-04-15");
    await open("/budget");
    await button(page, /Past months/).click();
    await expect(button(page, "Next month")).toBeDisabled();
    await button(page, "Previous month").click();
    await expect(page.getByText("February 2026")).toBeVisible();
    await button(page, /^January/).click();
    await expect(page.getByText("January 2026")).toBeVisible();
    await expect(button(page, "Previous month")).toBeDisabled();
  });
});
