// Seeding and finding transactions in browser tests.
import { expect, TODAY } from "./fixtures.js";

/** An account with a feed address. `send(rows)` delivers bank rows to it, dated today by default. */
export async function feedAccount(member, server, name = "Everyday", type = "checking") {
  const { id } = await member.call("POST", "/linked-accounts", { name, type });
  const { key } = await member.call("POST", `/linked-accounts/${id}/feed-key`, {});
  const send = (...rows) =>
    server.withToken(key).call("POST", "/feed", {
      transactions: rows.map((row) => ({ date: TODAY, pending: false, ...row })),
    });
  return { id, send };
}

export function addEntry(member, merchant, amount, fields) {
  return member.call("POST", "/transactions", { merchant, amount, date: TODAY, ...fields });
}

/** The category chip of each of a merchant's rows. */
export function chipsOf(page, merchant) {
  return page.getByRole("button", { name: `change category of ${merchant}` });
}

/** Waits until the server's copy of a transaction has these fields. */
export function expectSaved(member, id, fields) {
  return expect.poll(() => member.call("GET", `/transactions/${id}`)).toMatchObject(fields);
}

/** Imports `[date, description, amount]` rows as a CSV statement, into a new checking account. */
export async function importRows(member, rows) {
  const account = await member.call("POST", "/linked-accounts", {
    name: "Everyday",
    type: "checking",
  });
  const csv = [["Date", "Description", "Amount"], ...rows].map((row) => row.join(",")).join("\n");
  await member.call("POST", `/linked-accounts/${account.id}/statements`, Buffer.from(csv));
}
