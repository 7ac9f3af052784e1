import { expect, expectAccessible, signInOn, test } from "../../test/browser/fixtures.js";
import { button } from "../../test/browser/locators.js";
import { csvFile, ofxFile } from "../../test/statementFiles.js";

const MARCH = [
  { date: "2025-03-14", text: "CORNER GROCER 0412", amount: -4250 },
  { date: "2025-03-25", text: "ACME PAYROLL", amount: 245000 },
];

async function chooseFile(page, buttonName, text) {
  const [chooser] = await Promise.all([
    page.waitForEvent("filechooser"),
    button(page, buttonName).click(),
  ]);
  await chooser.setFiles({
    name: "statement.txt",
    mimeType: "text/plain",
    buffer: Buffer.from(text),
  });
}

async function openAccount({ member, open }, firstFile) {
  const { id } = await member.call("POST", "/linked-accounts", {
    name: "Everyday",
    type: "checking",
  });
  if (firstFile)
    await member.call("POST", `/linked-accounts/${id}/statements`, Buffer.from(firstFile));
  await open(`/accounts/${id}`);
}

async function storedRows(member) {
  return (await member.list("transactions")).map(({ date, amount }) => `${date} ${amount}`).sort();
}

test("a statement is previewed, imported into a new account, and undone", async ({
  page,
  member,
  open,
}) => {
  await open("/accounts/new");
  await chooseFile(page, /^Import a statement/, ofxFile(MARCH));
  const sheet = page.getByRole("dialog");
  for (const text of ["2 new transactions", "14 Mar – 25 Mar 2025", "$2,450.00", "$42.50"]) {
    await expect(sheet.getByText(text, { exact: true })).toBeVisible();
  }
  await expectAccessible(page);
  expect(await storedRows(member)).toEqual([]);

  await button(page, "Import 2 transactions").click();
  await button(page, "Done").click();
  await expect(page.getByText("Checking ending 3344")).toBeVisible();
  expect(await storedRows(member)).toEqual(["2025-03-14 -42.5", "2025-03-25 2450"]);
  await expectAccessible(page);

  await button(page, /^Undo the import/).click();
  await button(page, "Undo import").click();
  await expect(page.getByText("2 transactions removed")).toBeVisible();
  expect(await storedRows(member)).toEqual([]);
});

test("day and month are asked about once, and again after an undo", async ({
  page,
  member,
  open,
}) => {
  await openAccount({ member, open });
  await chooseFile(page, "Import a statement", csvFile([{ ...MARCH[0], date: "03/04/2025" }]));
  await expect(page.getByText('Which day is "03/04/2025"?')).toBeVisible();
  await button(page, /^3 April 2025/).click();
  await button(page, "Import 1 transaction").click();
  await button(page, "Done").click();

  await chooseFile(page, "Import a statement", csvFile([{ ...MARCH[1], date: "05/06/2025" }]));
  await button(page, "Import 1 transaction").click();
  await expect(page.getByText("Everyday is updated")).toBeVisible();
  expect(await storedRows(member)).toEqual(["2025-04-03 -42.5", "2025-06-05 2450"]);

  await button(page, "Undo this import").click();
  await expect(page.getByText("The import was undone.")).toBeVisible();
  await button(page, "Day and month are swapped").click();
  await expect(button(page, /^6 May 2025/)).toBeVisible();
  expect(await storedRows(member)).toEqual(["2025-04-03 -42.5"]);
});

test("columns can be pointed out, and signs put right", async ({ page, member, open }) => {
  await openAccount({ member, open });
  await chooseFile(
    page,
    "Import a statement",
    "2025-03-14,Tram,7.10,2.80,3.30\n2025-03-15,Baker,1.90,4.20,8.60",
  );
  await button(page, "Use these columns").click();
  await expect(page.getByText("Choose a column.")).toBeVisible();
  await button(page, /^Amount: Column 4/).click();
  await button(page, "Use these columns").click();
  await expect(page.getByText('Was $2.80 for "Tram" money out or money in?')).toBeVisible();
  await button(page, /^Money in/).click();
  await button(page, "Money in and out are swapped").click();
  await button(page, /^Money out/).click();
  await button(page, "Import 2 transactions").click();
  await expect(page.getByText("2 added", { exact: true })).toBeVisible();
  expect(await storedRows(member)).toEqual(["2025-03-14 -2.8", "2025-03-15 -4.2"]);
});

test("a file for another account is queried", async ({ page, member, open }) => {
  await openAccount({ member, open }, ofxFile([MARCH[0]]));
  await chooseFile(
    page,
    "Import a statement",
    ofxFile([{ ...MARCH[1], id: "pay" }], { number: "55559876" }),
  );
  await expect(page.getByText(/account ending 9876, and Everyday ends 3344/)).toBeVisible();
  await button(page, /^Yes, import it here/).click();
  await expect(page.getByText("1 new transaction")).toBeVisible();
});

test("a file that cannot be read says why, and leaves no account behind", async ({
  page,
  member,
  open,
}) => {
  await open("/accounts/new");
  await chooseFile(page, /^Import a statement/, "%PDF-1.7");
  await expect(page.getByText(/This file is a PDF/)).toBeVisible();
  await button(page, "Close").click();
  await expect.poll(() => member.list("linked-accounts")).toEqual([]);
});

test("Acceptance 4: deduplication", async ({ page, member, open }) => {
  const row = { ...MARCH[0], id: "same-id" };
  await openAccount({ member, open });
  await chooseFile(page, "Import a statement", ofxFile([row, row]));
  await button(page, "Import 1 transaction").click();
  await button(page, "Done").click();

  await chooseFile(page, "Import a statement", ofxFile([row]));
  await expect(page.getByText("Nothing new")).toBeVisible();
  await button(page, "Close").click();
  await open("/activities");
  await expect(page.getByRole("button", { name: /^Corner Grocer/ })).toHaveCount(1);
  expect(await storedRows(member)).toEqual(["2025-03-14 -42.5"]);
});

test("a card's file offers to correct the new account's type", async ({ page, member, open }) => {
  await open("/accounts/new");
  await chooseFile(
    page,
    /^Import a statement/,
    ofxFile([MARCH[0]]).replaceAll("STMTRS", "CCSTMTRS"),
  );
  await button(page, "Make it a credit card account").click();
  await expect(button(page, "Make it a credit card account")).toBeHidden();
  await button(page, "Import 1 transaction").click();
  await expect(page.getByText("Credit card is updated")).toBeVisible();
  expect(await member.list("linked-accounts")).toMatchObject([{ type: "credit" }]);
});

test("onboarding expects a card after a checking account, and says where a file goes", async ({
  page,
}) => {
  await signInOn(page, "two-files@example.test");
  await page.getByRole("textbox", { name: "Monthly income" }).fill("4000");
  await button(page, "Continue").click();
  await expect(page.getByText("Step 2 of 3")).toBeVisible();
  await button(page, "Continue").click();
  await chooseFile(page, "Choose a file", csvFile(MARCH));
  await expect(page.getByText("Into a new checking account")).toBeVisible();
  await button(page, "Import 2 transactions").click();
  await button(page, "Done").click();

  await chooseFile(page, "Choose a file", csvFile([{ ...MARCH[0], text: "ELM DINER" }]));
  await button(page, /^Money out/).click();
  await expect(page.getByText("Into a new credit card account")).toBeVisible();
});

test("a file chosen without a connection goes through on a retry", async ({
  page,
  context,
  open,
}) => {
  await open("/accounts/new");
  await expect(button(page, "Try the sample bank")).toBeVisible();
  await context.setOffline(true);
  await chooseFile(page, /^Import a statement/, csvFile(MARCH));
  await expect(page.getByText(/The server can't be reached/)).toBeVisible();
  await context.setOffline(false);
  await button(page, "Try again").click();
  await expect(page.getByText("2 new transactions")).toBeVisible();
});

test("a file of several accounts goes on to the next one", async ({ page, member, open }) => {
  const file = [
    "Date,Account,Description,Amount",
    "2025-03-14,Everyday,CORNER GROCER,-42.50",
    "2025-03-25,Everyday,ACME PAYROLL,2450.00",
    "2025-03-15,Travel card,SKYHOP AIR,-310.00",
    "2025-03-28,Travel card,PAYMENT THANK YOU,100.00",
    "2025-03-16,Rainy day,INTEREST,1.20",
  ].join("\n");
  await open("/accounts/new");
  await chooseFile(page, /^Import a statement/, file);
  await button(page, /^Everyday/).click();
  await button(page, "Import 2 transactions").click();
  await button(page, "Import Travel card").click();
  await expectAccessible(page);
  await button(page, "New credit card account").click();
  await button(page, "Import 2 transactions").click();
  await expect(page.getByText("Travel card is updated")).toBeVisible();
  await expect(button(page, "Import Everyday")).toHaveCount(0);

  // The third is begun and then left, which keeps no empty account.
  await button(page, "Import Rainy day").click();
  await button(page, "New savings account").click();
  await button(page, "Close").click();
  await expect(page.getByRole("heading", { name: "Travel card" })).toBeVisible();
  const kinds = async () =>
    (await member.list("linked-accounts")).map(({ name, type }) => `${name}: ${type}`).sort();
  await expect.poll(kinds).toEqual(["Checking: checking", "Travel card: credit"]);
  expect(await storedRows(member)).toHaveLength(4);
});
