import { sql } from "kysely";
import { row } from "../../test/books.js";
import { startStandIn } from "../../test/standIn.js";
import { shiftDay } from "../../utils/calendar.js";
import { monthsOf, recordsOf, removing } from "../../utils/records/book.js";
import { RECORD_TYPES } from "../../utils/records/index.js";

const TYPE = "transactions";
const history = (count, days = 90) =>
  Array.from({ length: count }, (_, index) =>
    row(shiftDay("2024-01-01", index % days), -1 - index),
  );

let server, member;
beforeAll(async () => {
  server = await startStandIn();
});
beforeEach(async () => {
  member = await server.signIn();
});
afterAll(() => server.close());

const read = (work) => server.app.readLedger(member.userId, work);
const write = (work) => server.app.writeLedger(member.userId, work);
const commit = (writes) => write((ledger) => ledger.commit(writes));

test("long reads by type, by month and by id are whole", async () => {
  const rows = history(3300);
  await commit(rows);
  const load = (needs) => read((ledger) => ledger.load(needs));
  const span = await load({ months: [{ type: TYPE, from: "2024-02", through: "2024-03" }] });

  expect(recordsOf(await load({ types: [TYPE] }), TYPE)).toHaveLength(3300);
  expect(recordsOf(await load({ records: rows.slice(0, 2001) }), TYPE)).toHaveLength(2001);
  expect(monthsOf(span, TYPE)).toEqual(["2024-03", "2024-02"]);
  expect(recordsOf(span, TYPE)).toHaveLength(
    rows.filter(({ record }) => record.date > "2024-02").length,
  );
});

test("a side value outlives edits, never syncs, and goes with its record", async () => {
  const bought = row("2024-03-04", -5_00);
  const side = () =>
    read(
      async (ledger) =>
        (await ledger.load({ records: [bought] })) && ledger.sideOf(TYPE, bought.id),
    );
  await commit([{ ...bought, side: { otherId: "zqxj" } }]);
  await member.call("PATCH", `/${TYPE}/${bought.id}`, { note: "lunch" });
  expect(await side()).toEqual({ otherId: "zqxj" });
  expect(JSON.stringify(await member.call("POST", "/sync"))).not.toContain("zqxj");
  await commit([removing(TYPE, bought)]);
  expect(await side()).toBeUndefined();
});

test("a lookup finds every record with a value, or those of the newest month", async () => {
  const dates = ["2024-01-31", "2024-03-09", "2024-03-02"];
  const rows = dates.map((date) =>
    row(date, -5_00, "Elm Diner", { source: "feed", descriptor: "ELM DINER" }),
  );
  await commit(rows);
  const value = RECORD_TYPES[TYPE].lookup(rows[0].record);
  const datesFound = async (options) => {
    const found = await read((ledger) => ledger.loadByLookup(TYPE, [value, "unknown"], options));
    return found.map(({ date }) => date).sort();
  };
  expect(await datesFound()).toEqual(dates.toSorted());
  expect(await datesFound({ newestMonthOnly: true })).toEqual(["2024-03-02", "2024-03-09"]);
});

test("keyed ids are steady for one member and differ between two", async () => {
  const idOf = ({ userId }) =>
    server.app.readLedger(userId, async (ledger) => ledger.keyedId("a1"));
  expect(await idOf(member)).toBe(await idOf(member));
  expect(await idOf(member)).not.toBe(await idOf(await server.signIn()));
});

test("a read that turns out to write is run again, and writes once", async () => {
  await read((ledger) => ledger.commit([row("2024-03-04", -5_00)]));
  expect(await member.list(TYPE)).toHaveLength(1);
});

test("a long write that fails leaves every record and cursor as it was", async () => {
  const [changed, deleted, revived] = history(3);
  await commit([changed, deleted, removing(TYPE, revived)]);
  const before = await member.call("POST", "/sync");
  const failing = write(async (ledger) => {
    const edited = { ...changed, record: { ...changed.record, note: "half" } };
    await ledger.commit([edited, removing(TYPE, deleted), revived, ...history(1200)]);
    await ledger.save();
    await ledger.commit([{ ...edited, side: 1 }]);
    await ledger.save();
    await ledger.pause();
    throw new Error("interrupted");
  });
  const meanwhile = member.list(TYPE);

  await expect(failing).rejects.toThrow("interrupted");
  expect(await meanwhile).toHaveLength(2);
  expect(await member.call("POST", "/sync")).toEqual(before);
  expect((await member.call("POST", "/sync", { cursor: before.cursor })).writes).toEqual([]);
});

test("a record that is taken to be new replaces a tombstone, late in a long write too", async () => {
  const rows = history(1200);
  await commit([removing(TYPE, rows[700])]);
  await commit(rows.map((each) => ({ ...each, isNew: true })));
  expect(await member.list(TYPE)).toHaveLength(1200);
});

test("a statement that fails unseen fails the whole write", async () => {
  const failing = write(async (ledger) => {
    await ledger.commit(history(2));
    await ledger.save();
    await sql`select 1 / 0`.execute(ledger.db).catch(() => {});
  });
  await expect(failing).rejects.toThrow("aborted");
  expect(await member.list(TYPE)).toEqual([]);
});

test("a sync answers with its own writes just as a later one reads them", async () => {
  const [edited, deleted, added] = history(3);
  await commit([edited, deleted]);
  const { cursor } = await member.call("POST", "/sync");
  const changes = [
    { id: edited.id, action: "edit", fields: { note: "lunch" } },
    { id: deleted.id, action: "delete" },
    { id: added.id, action: "create", fields: { amount: -5, date: "2024-03-04", merchant: "Elm" } },
  ].map((change, index) => ({ ...change, type: TYPE, number: index + 1 }));
  const own = await member.call("POST", "/sync", { deviceId: "phone", cursor, changes });
  expect(own.writes).toHaveLength(3);
  expect(await member.call("POST", "/sync", { cursor })).toEqual(own);
});

test("another member is served during a long write", async () => {
  const other = await server.signIn();
  const order = [];
  let served;
  await write(async (ledger) => {
    await ledger.commit(history(12_000));
    served = other.call("POST", "/categories", { name: "Pets" }).then(() => order.push("other"));
    await ledger.save();
    order.push("long write");
  });
  await served;
  expect(order).toEqual(["other", "long write"]);
});

test("an edit and a month's read touch no more of a long history than of a short one", async () => {
  const PAGES = sql`
    select sum(pg_stat_get_xact_blocks_fetched(oid))::int as pages from pg_class
    where relname like 'records%' and relnamespace = current_schema()::regnamespace`;
  async function pagesTouched(rows) {
    member = await server.signIn();
    await commit(rows);
    await sql`analyze records`.execute(server.app.database.db);
    return write(async (ledger) => {
      const count = async () => (await PAGES.execute(ledger.db)).rows[0].pages;
      const start = await count();
      await ledger.applyOne({ type: TYPE, id: rows[0].id, action: "edit", fields: { note: "x" } });
      await ledger.load({
        types: ["bills"],
        months: [{ type: TYPE, from: "2024-02", through: "2024-02" }],
      });
      await ledger.loadByLookup(TYPE, ["unknown"], { newestMonthOnly: true });
      await ledger.save();
      return (await count()) - start;
    });
  }
  const short = await pagesTouched(history(90));
  expect(short).toBeGreaterThan(0);
  expect(await pagesTouched(history(9000, 9000))).toBeLessThan(short * 1.5);
});
