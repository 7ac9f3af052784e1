import fs from "node:fs/promises";
import { expect, expectAccessible, signInOn, test, TODAY } from "../../test/browser/fixtures.js";
import { button } from "../../test/browser/locators.js";

const inDialog = (page, name) =>
  page.getByRole("dialog").getByRole("button", { name, exact: true }).last();
const codeField = (page) => page.getByRole("textbox", { name: "6-digit code" });

async function renameOffline(page, context, open) {
  await open("/profile");
  await context.setOffline(true);
  await button(page, "Your details").click();
  await page.getByRole("textbox", { name: "Name" }).fill("Night Owl");
  await button(page, "Save").click();
  await expect(page.getByText("Showing saved data.")).toBeVisible();
}

test("sign-in explains a bad email and a wrong code, resends, and takes a pasted code", async ({
  page,
  server,
}) => {
  await page.goto("/");
  await page.getByRole("textbox", { name: "Email" }).fill("not an address");
  await button(page, "Send me a code").click();
  await expect(page.getByText(/Enter an email address/)).toBeVisible();
  await expectAccessible(page);

  await page.getByRole("textbox", { name: "Email" }).fill(" Resend@Example.test ");
  await button(page, "Send me a code").click();
  await codeField(page).fill("123456");
  await expect(codeField(page)).toHaveAttribute("aria-invalid", "true");
  await page.clock.fastForward(31_000);
  await button(page, /^Send a new code$/).click();
  await expect
    .poll(() => server.letters.filter(({ to }) => to === "resend@example.test"))
    .toHaveLength(2);
  await expect(codeField(page)).toHaveValue("");
  await codeField(page).fill("000 000");
  await expect(page.getByText("Step 1 of 3")).toBeVisible();
});

test("onboarding shows a bad amount beside its field, and keeps the chosen currency", async ({
  page,
  server,
}) => {
  await signInOn(page, "yen@example.test");
  const income = page.getByRole("textbox", { name: "Monthly income" });
  await income.fill("1000000");
  await button(page, "Continue").click();
  await expect(page.getByText("Keep the amount under 1,000,000.")).toBeVisible();
  await income.fill("300,000");
  await button(page, /Currency/).click();
  await page.getByRole("searchbox").fill("JPY");
  await button(page, /Yen/).click();
  await button(page, "Continue").click();
  await expect(page.getByText("¥60,000", { exact: true })).toBeVisible();
  await expectAccessible(page);
  await button(page, "Continue").click();
  await button(page, "Skip for now").click();
  await expect(page.getByRole("tab", { name: "Today" })).toBeVisible();

  const member = await server.signIn("yen@example.test");
  await expect
    .poll(async () => (await member.attempt("GET", "/budget")).body.spendable)
    .toBe(240_000);
  expect((await member.call("GET", "/me")).currency).toBe("JPY");
});

test("an offline edit is listed as waiting, and is sent on reconnecting", async ({
  page,
  context,
  member,
  open,
}) => {
  await renameOffline(page, context, open);
  await page.getByText("Showing saved data.").click();
  await expect(page.getByText("Saved profile")).toBeVisible();
  await context.setOffline(false);
  await expect(page.getByText("Nothing is waiting")).toBeVisible();
  expect((await member.call("GET", "/me")).name).toBe("Night Owl");
});

test("signing out warns of unsent changes", async ({ page, context, open }) => {
  await renameOffline(page, context, open);
  await button(page, "Sign out").click();
  await expect(page.getByText(/1 change could not be sent/)).toBeVisible();
  await inDialog(page, "Sign out anyway").click();
  await expect(button(page, "Send me a code")).toBeVisible();
  await expect
    .poll(() => page.evaluate(() => Object.keys(localStorage)))
    .toEqual(["habit-budget/state"]);
});

test("the browser's storage holds nothing readable, and opens with the server down", async ({
  page,
  server,
  member,
  open,
}) => {
  await member.call("POST", "/transactions", {
    amount: -5,
    date: TODAY,
    merchant: "Quokka Market",
    note: "surprise",
  });
  await open("/activities");
  await expect
    .poll(() => page.evaluate(() => Object.keys(localStorage)))
    .toContain("habit-budget/cache");
  const stored = await page.evaluate(() =>
    Object.values(localStorage)
      .map((value) => value + atob(value))
      .join(),
  );
  expect(stored).not.toMatch(/quokka|surprise|example\.test/i);

  server.switches.fail = true;
  await page.reload();
  await expect(page.getByText("Quokka Market")).toBeVisible();
  await expect(page.getByText("Showing saved data.")).toBeVisible();
});

test("a session ended elsewhere returns to sign-in", async ({ page, member, open }) => {
  await open("/profile/sync");
  await member.call("DELETE", "/sessions");
  await page.reload();
  await expect(page.getByText("Your session has ended")).toBeVisible();
});

test("another device is listed and signed out", async ({ page, member, open }) => {
  await open("/profile/devices");
  await expect(page.getByText("This device")).toBeVisible();
  await button(page, "Sign out Unnamed device").click();
  await inDialog(page, "Sign out").click();
  await expect(page.getByText("Unnamed device")).toBeHidden();
  expect((await member.attempt("GET", "/me")).status).toBe(401);
});

test("a new email is confirmed by a code, and the old one is told", async ({
  page,
  server,
  member,
  open,
}) => {
  await open("/profile");
  await button(page, /^Email/).click();
  await page.getByRole("textbox", { name: "New email" }).fill(`new.${member.email}`);
  await button(page, "Send me a code").click();
  await codeField(page).fill(server.code);
  await expect(button(page, /^Email/)).toContainText(`new.${member.email}`);
  expect(server.letters.at(-1).to).toBe(member.email);
});

test("the export downloads as a CSV", async ({ page, member, open }) => {
  await member.call("POST", "/transactions", {
    amount: -12.5,
    date: TODAY,
    merchant: "Café Süd",
  });
  await open("/profile/export");
  const download = page.waitForEvent("download");
  await button(page, /^Transactions/).click();
  expect((await download).suggestedFilename()).toBe(`habit-budget-transactions-${TODAY}.csv`);
  expect(await fs.readFile(await (await download).path(), "utf8")).toContain(
    `${TODAY},Café Süd,-12.5,USD`,
  );
});

test("a second tab takes over from the first", async ({ page, context, open }) => {
  await open("/profile");
  const second = await context.newPage();
  // React reports the error that the first tab's boundary catches.
  await page.evaluate(() => (console.error = () => {}));
  await second.goto("/profile");
  await expect(second.getByRole("heading", { name: "Profile" })).toBeVisible();
  await expect(page.getByText("Open in another tab", { exact: true })).toBeVisible();
  await second.close();
  await button(page, "Use it here").click();
  await expect(page.getByRole("tab", { name: "Profile" })).toBeVisible();
});

test("Acceptance 11: account deletion", async ({ page, server, member, open }) => {
  await member.call("POST", "/transactions", {
    amount: -5,
    date: TODAY,
    merchant: "Corner Shop",
  });
  await open("/profile");
  await button(page, "Delete account").click();
  await button(page, "Delete my account").click();
  await inDialog(page, "Delete everything").click();
  await expect(button(page, "Send me a code")).toBeVisible();

  await signInOn(page, member.email);
  await expect(page.getByText("Step 1 of 3")).toBeVisible();
  expect(await (await server.signIn(member.email)).list("transactions")).toEqual([]);
});
