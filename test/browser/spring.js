// A member who joined on 1 January 2026, with 4,000 coming in and 3,200 to spend each month.
import { CATEGORY } from "../../constants/categories.js";
import { test as base } from "./fixtures.js";

export const EARLIER_MONTHS = ["2026-01", "2026-02", "2026-03"];

/**
 * - `spend(date, amount, merchant, category)` adds a row; a negative amount is money coming in.
 * - `onDay(day)` moves the server's and the page's clocks to that day's noon.
 */
export const test = base.extend({
  now: ["2026-01-01T12:00:00Z", { option: true }],

  spend: ({ member }, use) =>
    use((date, amount, merchant, category) =>
      member.call("POST", "/transactions", {
        date,
        amount: -amount,
        merchant,
        categoryId: CATEGORY[category],
      }),
    ),

  onDay: ({ server, page }, use) =>
    use(async (day) => {
      server.clock.set(`${day}T12:00:00Z`);
      await page.clock.setSystemTime(`${day}T12:00:00Z`);
    }),
});

export async function receivePay(spend) {
  for (const month of EARLIER_MONTHS) await spend(`${month}-01`, -4000, "Payroll", "Income");
}
