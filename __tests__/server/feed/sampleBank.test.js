import { csv, withBankServer } from "../../../test/bankMember.js";
import { FULL_DAY_MS, MINUTE_MS } from "../../../utils/durations.js";
import { RECORD_TYPES } from "../../../utils/records/index.js";

const bank = withBankServer();

async function linked(profile) {
  const member = await bank.newMember(profile);
  expect(await member.call("POST", "/sample-bank")).toEqual({ offered: true, linked: true });
  return member;
}

test("has 13 months that end today, with moves, refunds and late purchases", async () => {
  const member = await linked();
  await member.call("POST", "/sample-bank");
  const rows = await member.rows();
  expect([rows[0].date, rows.at(-1).date]).toEqual(["2025-06-01", "2026-06-15"]);
  expect(new Set(rows.map((row) => row.accountId + row.externalId)).size).toBe(rows.length);
  expect(rows.filter((row) => row.type === "saving" && row.pairId)).toHaveLength(26);
  expect(rows.filter((row) => row.transfer && row.pairId)).toHaveLength(22);
  expect(rows.some((row) => row.type === "expense" && row.amount > 0 && !row.transfer)).toBe(true);
  expect(rows.filter((row) => row.postedAt.slice(11) > "22").length).toBeGreaterThan(50);
  expect(rows.filter((row) => row.category === "Other" && !row.transfer)).toEqual([]);
  expect((await member.call("GET", "/budget")).incomeBasis).toBeCloseTo(4396, -1);
});

test("is priced in the member's currency", async () => {
  const amounts = await (await linked({ currency: "JPY", timezone: "Asia/Tokyo" })).amounts();
  expect([amounts.every(Number.isInteger), Math.max(...amounts)]).toEqual([true, 219_000]);
});

test("its pending meal posts on a later sync, and new days keep arriving", async () => {
  const member = await linked();
  await member.sync();
  const before = await member.rows();
  const [held] = before.filter((row) => row.pending);
  bank.server.clock.advance(2 * MINUTE_MS);
  await member.sync();
  const after = await member.rows();
  expect(after).toHaveLength(before.length);
  expect(after.find(({ id }) => id === held.id)).toMatchObject({ pending: false, amount: -51 });

  bank.server.clock.advance(9 * FULL_DAY_MS);
  await member.sync();
  const sinceJune = async (each) =>
    (await each.rows())
      .filter((row) => row.date >= "2026-06" && !row.externalId.startsWith("meal"))
      .map((row) => `${row.date} ${row.amount}`);
  expect(await sinceJune(member)).toEqual(await sinceJune(await linked()));
});

test("is removed without a trace, and the member's own data stays", async () => {
  const [member, account] = await bank.withAccount();
  await account.upload(csv(["2026-06-03", "TRANSFER", 450_00], ["2026-06-05", "ETSY.COM", 20_00]));
  const everything = async () => {
    const lists = await Promise.all(Object.keys(RECORD_TYPES).map((type) => member.list(type)));
    return lists.flat().map(({ updatedAt, ...record }) => record);
  };
  const before = await everything();
  await member.call("POST", "/sample-bank");
  await member.call("POST", "/bills", {
    merchant: "Netflix",
    amount: 17.99,
    dueDate: "2026-07-06",
  });
  await member.call("POST", "/merchant-rules", { merchant: "Aldi", renameTo: "Shop" });
  await member.sync();
  expect(await member.call("DELETE", "/sample-bank")).toEqual({ offered: true, linked: false });
  expect(await everything()).toEqual(before);
});

test("takes no real data", async () => {
  const member = await linked();
  const [{ id }] = await member.list("linked-accounts");
  expect((await member.attempt("POST", `/linked-accounts/${id}/feed-key`)).status).toBe(422);
});

describe("on a public server", () => {
  const environment = { TRUSTED_PROXY: "127.0.0.1", SMTP_URL: "smtp://127.0.0.1" };
  const { newMember } = withBankServer({
    environment,
    sendMail: async () => {},
    prepare: (app) =>
      app.server.prependListener(
        "request",
        ({ headers }) => (headers["x-forwarded-proto"] = "https"),
      ),
  });

  test("it is not offered", async () => {
    const member = await newMember();
    expect(await member.call("GET", "/sample-bank")).toEqual({ offered: false, linked: false });
    expect((await member.attempt("POST", "/sample-bank")).status).toBe(403);
  });
});
