import AxeBuilder from "@axe-core/playwright";
import { test as base, expect } from "@playwright/test";
import { startStandIn } from "../standIn.js";
import { goTo, signInOn } from "./signIn.js";

export { expect, goTo, signInOn };

/** In UTC, which is the time zone of the browser and of a default member. */
export const TODAY = "2026-06-20";

// The browser itself logs a refusal or a lost connection, and the app is meant to handle both.
const NETWORK_NOISE = /^Failed to load resource/;

/**
 *     test("…", async ({ page, member, open }) => {
 *       await member.call("POST", "/transactions", { amount: -12.5, date: TODAY, merchant: "Elm" });
 *       await open("/activities");
 *     });
 *
 * - `server`: the stand-in (test/standIn.js), shared by a worker's tests. Its switches are put back
 *   after each.
 * - `now`: where the server's and the browser's clocks start, by default noon on TODAY. Time runs on.
 * - `member`: a new, onboarded member's API client (test/members.js). `test.use({ plan })` sets
 *   their `incomeEstimate`, `savingsPercent`, `currency` or `timezone`.
 * - `open(route)`: signs that member in the first time, and shows the route. Seed data before it.
 *
 * A console error or an uncaught error, on any page of the context, fails the test.
 */
export const test = base.extend({
  plan: [{}, { option: true }],
  now: [`${TODAY}T12:00:00Z`, { option: true }],

  standIn: [
    async ({ browserName: _ }, use) => {
      const standIn = await startStandIn();
      await use(standIn);
      await standIn.close();
    },
    { scope: "worker" },
  ],

  async server({ standIn, now }, use) {
    standIn.clock.set(now);
    await use(standIn);
    standIn.switches.reset();
  },

  baseURL: ({ server }, use) => use(server.url),

  async context({ context, now }, use) {
    await context.clock.install({ time: new Date(now) });
    const errors = [];
    context.on("weberror", (event) => errors.push(event.error().stack));
    context.on("console", (line) => {
      if (line.type() === "error" && !NETWORK_NOISE.test(line.text())) errors.push(line.text());
    });
    await use(context);
    expect(errors, "errors in the browser").toEqual([]);
  },

  member: async ({ server, plan }, use) => use(await server.onboard(plan)),

  async open({ page, member }, use) {
    let signedIn;
    await use(async (route = "/") => {
      await (signedIn ??= signInOn(page, member.email));
      await goTo(page, route);
    });
  },
});

export async function expectAccessible(page) {
  const { violations } = await new AxeBuilder({ page })
    .withTags(["wcag2a", "wcag2aa", "wcag21a", "wcag21aa"])
    .analyze();
  const faults = violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => `${id}: ${html.slice(0, 200)} ${failureSummary}`),
  );
  expect(faults).toEqual([]);
}
