import { test as base } from "./fixtures.js";

/** The server and the browser both start at `now`, and the member joins then. Time runs on. */
export const test = base.extend({
  now: ["2026-06-20T12:00:00Z", { option: true }],

  async server({ server, now }, use) {
    server.clock.set(now);
    await use(server);
  },

  async page({ page, now }, use) {
    await page.clock.install({ time: new Date(now) });
    await use(page);
  },
});

/** Imports `[date, description, amount]` rows as a CSV statement, into a new checking account. */
export async function importRows(member, rows) {
  const account = await member.call("POST", "/linked-accounts", {
    name: "Everyday",
    type: "checking",
  });
  const csv = [["Date", "Description", "Amount"], ...rows].map((row) => row.join(",")).join("\n");
  await member.call("POST", `/linked-accounts/${account.id}/statements`, Buffer.from(csv));
}
