// Every route under app/, found by listing the folder, so that a new screen is checked by itself.
import { readdirSync } from "node:fs";
import { expect, expectAccessible, signInOn, test, TODAY } from "../../test/browser/fixtures.js";
import { monthOf, shiftMonth } from "../../utils/calendar.js";

const ROUTES = readdirSync(new URL("../../app", import.meta.url), { recursive: true })
  .map((file) => `/${file.replaceAll("\\", "/")}`)
  .filter((file) => file.endsWith(".js") && !file.endsWith("/_layout.js"))
  .map((file) => file.replace(/\/\(\w+\)|(\/index)?\.js$/g, "").replace(/^(\/index)?$/, "/"))
  .sort();
const VISITOR_ROUTES = ["/sign-in", "/onboarding"];
const MEMBER_ROUTES = ROUTES.filter((route) => !VISITOR_ROUTES.includes(route));
// Each group shares one sign-in and one sample bank, which cost more than a screen does.
const GROUP_SIZE = 10;

test.use({ viewport: { width: 320, height: 640 } });

/** The address that shows each route with something on it, where the bare route would not. */
async function addressesFor(member) {
  await member.call("POST", "/sample-bank", {});
  const [account] = await member.list("linked-accounts");
  const { id, merchant } = await member.call("POST", "/transactions", {
    date: TODAY,
    amount: -1234.56,
    merchant: "The Extraordinarily Long-Named Neighbourhood Delicatessen",
  });
  const goal = await member.call("POST", "/goals", { name: "Bicycle", target: 900 });
  return {
    "/accounts/[id]": `/accounts/${account.id}`,
    "/accounts/[id]/feed": `/accounts/${account.id}/feed`,
    "/accounts/[id]/import": `/accounts/${account.id}/import`,
    "/budget/review/[month]": `/budget/review/${shiftMonth(monthOf(TODAY), -1)}`,
    "/goal/[id]": `/goal/${goal.id}`,
    "/insights/merchant": `/insights/merchant?name=${encodeURIComponent(merchant)}`,
    "/transaction/[id]": `/transaction/${id}`,
    "/transaction/edit": `/transaction/edit?id=${id}`,
  };
}

// Runs in the page. Text and controls may pass the edge only inside a strip that scrolls sideways.
function pastTheEdge() {
  const scrollsSideways = (element) =>
    Boolean(element) &&
    (window.getComputedStyle(element).overflowX === "auto" ||
      scrollsSideways(element.parentElement));
  return [...document.querySelectorAll(".words, [role=button], button, input, svg")]
    .filter((element) => element.checkVisibility() && !element.closest("[aria-hidden=true]"))
    .filter((element) => {
      const { left, right } = element.getBoundingClientRect();
      return (left < -1 || right > window.innerWidth + 1) && !scrollsSideways(element);
    })
    .map((element) => element.textContent || element.outerHTML.slice(0, 120));
}

// Runs in the page: notes each stop of the focus, and any that is hidden or shows no ring.
function watchFocus() {
  const [reached, faults] = [new Set(), []];
  const isHidden = (element) => !element.checkVisibility() || element.closest("[aria-hidden=true]");
  const hasRing = (element) => element && window.getComputedStyle(element).outlineStyle !== "none";
  const nameOf = (element) => element.ariaLabel || element.textContent.slice(0, 60);
  document.onkeyup = ({ target }) => {
    if (target === document.body) return;
    reached.add(target);
    if (isHidden(target)) faults.push(`hidden: ${nameOf(target)}`);
    if (![target, target.firstElementChild].some(hasRing))
      faults.push(`no ring: ${nameOf(target)}`);
  };
  const controls = [
    ...document.querySelectorAll("[role=main] :is(button, input, textarea):enabled"),
  ].filter((control) => !isHidden(control));
  const missed = () => controls.filter((control) => control.isConnected && !reached.has(control));
  window.focusFaults = () => [
    ...faults,
    ...missed().map((control) => `missed: ${nameOf(control)}`),
  ];
  controls[0].focus();
  reached.add(controls[0]);
  return controls.length;
}

async function expectReachableByTab(page, route) {
  // The page's scroller and the parts of a date are stops too.
  const presses = (await page.evaluate(watchFocus)) + 5;
  for (let count = 0; count < presses; count++) await page.keyboard.press("Tab");
  expect(await page.evaluate(() => window.focusFaults()), route).toEqual([]);
}

async function expectSound(page, route) {
  for (const colorScheme of ["dark", "light"]) {
    await test.step(`${route}, ${colorScheme}`, async () => {
      await page.emulateMedia({ colorScheme, reducedMotion: "reduce" });
      await expect(page.getByRole("heading").first()).toBeVisible();
      await expect.poll(() => page.evaluate(pastTheEdge)).toEqual([]);
      // A screen that is still fading in has the wrong contrast.
      await expect(() => expectAccessible(page)).toPass({ timeout: 10_000 });
    });
  }
  await expectReachableByTab(page, route);
}

test("sign-in and onboarding", async ({ page }) => {
  await page.goto("/sign-in");
  await expectSound(page, "/sign-in");
  await signInOn(page, "newcomer@example.test");
  await expect(page).toHaveURL("/onboarding");
  await expectSound(page, "/onboarding");
});

test("privacy, which Health Connect links to, needs no account", async ({ page }) => {
  await page.goto("/profile/privacy");
  await expect(page.getByRole("heading", { name: "Privacy" })).toBeVisible();
  await page.getByRole("button", { name: "Back" }).click();
  await expect(page).toHaveURL("/sign-in");
});

for (let start = 0; start < MEMBER_ROUTES.length; start += GROUP_SIZE) {
  const routes = MEMBER_ROUTES.slice(start, start + GROUP_SIZE);

  test(`${routes[0]} to ${routes.at(-1)}`, async ({ page, member, open }) => {
    test.slow();
    const addresses = await addressesFor(member);
    await open("/");
    await expect(page.getByText("Recent activity")).toBeVisible();
    for (const route of routes) {
      const address = addresses[route] ?? route;
      expect(address, "a route with a parameter needs an address above").not.toContain("[");
      await open(address);
      await expectSound(page, route);
    }
  });
}
