import { randomUUID } from "node:crypto";
import { sql } from "kysely";
import { ROW_BYTES } from "../../server/records/room.js";
import { csv, withBankServer } from "../../test/bankMember.js";
import { row } from "../../test/books.js";
import { statementOf } from "../../test/faults/workload.js";

const bank = withBankServer({ environment: { MEMBER_STORAGE_MB: "0.1" } });
const PURCHASE = { amount: -5, date: "2026-06-01", merchant: "Kiosk" };
const NO_ROOM = { field: "storage", message: expect.stringContaining("storage limit of 0.1 MB") };

function totalsOf({ userId }) {
  return bank.server.app.readLedger(userId, async ({ db, member }) => {
    const { rows } = await sql`
      select sum(octet_length(sealed) + ${ROW_BYTES})::int as bytes from records`.execute(db);
    return { counted: member.storedBytes, stored: rows[0].bytes };
  });
}

async function fullMember() {
  const [member, account] = await bank.withAccount();
  const typed = await member.call("POST", "/transactions", PURCHASE);
  const key = await account.feed();
  return { member, account, typed, key, imported: await account.upload(statementOf(130)) };
}

test("a full member can add nothing by any route, and keeps all that they had", async () => {
  const { member, account, typed, key } = await fullMember();
  const before = await totalsOf(member);
  const create = { number: 1, type: "categories", id: randomUUID(), action: "create" };
  const changes = [{ ...create, fields: { name: "Pets" } }];

  for (const { status, body } of [
    await member.attempt("POST", "/transactions", PURCHASE),
    await member.attempt("PATCH", `/transactions/${typed.id}`, { note: "more" }),
    await account.tryUpload(csv(["2026-06-02", "KIOSK", -300])),
    await key.attempt("POST", "/feed", { transactions: [PURCHASE] }),
    await member.attempt("POST", "/sample-bank"),
  ]) {
    expect([status, body]).toEqual([422, NO_ROOM]);
  }
  const synced = await member.call("POST", "/sync", { deviceId: "new", changes });
  expect(synced.refused).toEqual([{ number: 1, ...NO_ROOM }]);
  expect(await totalsOf(member)).toEqual(before);
  expect(await member.rows()).toHaveLength(131);
  expect((await member.call("GET", "/export")).trim().split("\n")).toHaveLength(132);
  await (await bank.newMember()).call("POST", "/transactions", PURCHASE);
});

test("a full member can delete, behind a refused change too, and undoing an import makes room", async () => {
  const { member, typed, imported } = await fullMember();
  const change = { type: "transactions", id: typed.id };
  const changes = [
    { ...change, number: 1, action: "edit", fields: { note: "more" } },
    { ...change, number: 2, action: "delete" },
  ];
  const { refused } = await member.call("POST", "/sync", { deviceId: "phone", changes });
  expect(refused).toEqual([{ number: 1, ...NO_ROOM }]);
  expect(await member.rows()).toHaveLength(130);

  await member.undo(imported);
  await member.call("POST", "/transactions", PURCHASE);
  expect(await member.rows()).toHaveLength(1);
});

test("the total follows edits, deletions and a long write that fails", async () => {
  const member = await bank.newMember();
  const [kept, gone] = [
    await member.call("POST", "/transactions", PURCHASE),
    await member.call("POST", "/transactions", PURCHASE),
  ];
  await member.edit(kept, { note: "x".repeat(400) });
  await member.call("DELETE", `/transactions/${gone.id}`);
  const before = await totalsOf(member);
  const failing = bank.server.app.writeLedger(member.userId, async (ledger) => {
    await ledger.commit(Array.from({ length: 1200 }, () => row("2026-06-01", -100)));
    await ledger.save();
    throw new Error("interrupted");
  });

  await expect(failing).rejects.toThrow("interrupted");
  expect(before.counted).toBe(before.stored);
  expect(await totalsOf(member)).toEqual(before);
});
