import { randomUUID } from "node:crypto";
import { sql } from "kysely";
import { CATEGORY } from "../../constants/categories.js";
import { row, written } from "../../test/books.js";
import { startStandIn } from "../../test/standIn.js";
import { shiftDay } from "../../utils/calendar.js";
import {
  applyWrites,
  EMPTY_BOOK,
  findRecord,
  recordsOf,
  removing,
} from "../../utils/records/book.js";

const TYPE = "transactions";
const PURCHASE = { amount: -12_35, date: "2024-03-04", merchant: "Elm Diner" };
const at = (hour) => `2024-03-04T${hour}:00:00.000Z`;

let server, member;
beforeAll(async () => {
  server = await startStandIn();
});
beforeEach(async () => {
  member = await server.signIn();
});
afterAll(() => server.close());

const sync = (body) => member.call("POST", "/sync", body);
const commit = (writes) => server.app.writeLedger(member.userId, (ledger) => ledger.commit(writes));
const change = (action, id, fields, hour, more) => ({
  type: TYPE,
  id,
  action,
  fields,
  updatedAt: at(hour),
  ...more,
});
const numbered = (changes) => changes.map((each, index) => ({ number: index + 1, ...each }));
const fromNewPhone = (...changes) => sync({ deviceId: randomUUID(), changes: numbered(changes) });
const stored = async (id) => findRecord(applyWrites(EMPTY_BOOK, (await sync()).writes), TYPE, id);

async function purchase() {
  const id = randomUUID();
  await fromNewPhone(change("create", id, PURCHASE, 10));
  return id;
}

describe("pushing", () => {
  test("a repeated request applies nothing twice and gets the same refusals", async () => {
    const id = randomUUID();
    const changes = numbered([
      change("create", id, PURCHASE, 10),
      change("edit", id, { amount: 0 }, 11),
    ]);
    const first = await sync({ deviceId: "phone", changes });
    await member.call("DELETE", `/${TYPE}/${id}`);
    const second = await sync({ deviceId: "phone", changes });

    expect(first.refused).toEqual([{ number: 2, field: "amount", message: expect.any(String) }]);
    expect(second.refused).toEqual(first.refused);
    expect(second.writes).toEqual([]);
  });

  test("a malformed change is refused alone", async () => {
    const good = change("create", randomUUID(), PURCHASE, 10);
    const malformed = [{ type: "constructor" }, { id: 7 }, { action: "merge" }, { fields: [] }];
    const changes = [null, ...numbered([...malformed.map((flaw) => ({ ...good, ...flaw })), good])];
    const { refused, writes } = await sync({ deviceId: "phone", changes });

    expect(refused.map(({ field }) => field)).toEqual(["type", "id", "action", "fields", "number"]);
    expect(writes).toMatchObject([{ id: good.id, record: PURCHASE }]);
  });

  test("too many changes, or changes from no device, are refused whole", async () => {
    const fieldFor = async (body) => (await member.attempt("POST", "/sync", body)).body.field;
    expect(await fieldFor({ deviceId: "phone", changes: Array(201).fill({}) })).toBe("changes");
    expect(await fieldFor({ changes: [{}] })).toBe("deviceId");
  });

  test("a change can refer to one made earlier in the same request", async () => {
    const [categoryId, id] = [randomUUID(), randomUUID()];
    await fromNewPhone(
      change("create", categoryId, { name: "Pets" }, 10, { type: "categories" }),
      change("create", id, { ...PURCHASE, categoryId }, 10),
    );
    expect((await stored(id)).categoryId).toBe(categoryId);
  });
});

describe("the last updatedAt wins", () => {
  test.each([
    ["in order", (changes) => changes],
    ["out of order", (changes) => changes.toReversed()],
  ])("field by field, when edits arrive %s", async (_, arrange) => {
    const id = await purchase();
    const edits = [
      change("edit", id, { note: "first", categoryId: CATEGORY.Dining }, 11),
      change("edit", id, { note: "second" }, 12),
    ];
    for (const edit of arrange(edits)) await fromNewPhone(edit);
    expect(await stored(id)).toMatchObject({
      note: "second",
      categoryId: CATEGORY.Dining,
      updatedAt: at(12),
    });
  });

  test("a time in the future cannot lock later edits out", async () => {
    const id = await purchase();
    await fromNewPhone(
      change("edit", id, { note: "fast clock" }, 10, { updatedAt: "2150-01-01T00:00:00Z" }),
    );
    server.clock.advance(1000);
    await member.call("PATCH", `/${TYPE}/${id}`, { note: "now" });
    const { note, updatedAt } = await stored(id);
    expect([note, Date.parse(updatedAt) <= server.clock.now()]).toEqual(["now", true]);
  });

  test("a later write by the bank does not beat an offline edit", async () => {
    const id = await purchase();
    await commit([
      {
        type: TYPE,
        id,
        record: { ...(await stored(id)), amount: -15_00, categoryId: CATEGORY.Travel },
      },
    ]);
    await fromNewPhone(change("edit", id, { categoryId: CATEGORY.Dining }, 11));
    expect(await stored(id)).toMatchObject({ amount: -15_00, categoryId: CATEGORY.Dining });
  });

  test.each([
    ["an edit after a deletion restores the record", 13, "kept"],
    ["an edit before a deletion goes with it", 11, undefined],
  ])("%s, whichever arrives first", async (_, hour, note) => {
    for (const order of [
      [0, 1],
      [1, 0],
    ]) {
      const id = await purchase();
      const whole = await stored(id);
      const changes = [
        change("delete", id, {}, 12),
        change("edit", id, { note: "kept" }, hour, { whole }),
      ];
      for (const index of order) expect((await fromNewPhone(changes[index])).refused).toEqual([]);
      expect((await stored(id))?.note).toBe(note);
    }
  });

  test("an edit does not bring back a row that the bank withdrew", async () => {
    const whole = await stored(await purchase());
    await commit([removing(TYPE, whole)]);
    const edit = change("edit", whole.id, { note: "x" }, 11, {
      whole,
      updatedAt: "2150-01-01T00:00:00Z",
    });
    expect((await fromNewPhone(edit)).refused).toMatchObject([
      { message: "This transaction has been deleted." },
    ]);
  });
});

describe("pulling", () => {
  const history = (count) =>
    Array.from({ length: count }, (_, index) => row(shiftDay("2022-01-01", index % 700), -1));

  test("a snapshot gives undated records, then months from the newest, and what changed meanwhile", async () => {
    const rows = history(9000);
    await commit([...rows, written("categories", { name: "Pets" })]);
    const pages = [await sync()];
    const [sent, unsent] = [pages[0].writes[1], rows[0]];
    const moved = { ...unsent, record: { ...unsent.record, date: "2024-01-01" } };
    await commit([removing(TYPE, sent), moved]);
    while (pages.at(-1).more) pages.push(await sync({ cursor: pages.at(-1).cursor }));

    const months = pages
      .slice(0, -1)
      .flatMap(({ writes }) => writes.map(({ record }) => record.date?.slice(0, 7) ?? "undated"));
    expect(months).toEqual(months.toSorted().reverse());
    expect(pages[0].remaining).toBe(9001 - pages[0].writes.length);
    const book = applyWrites(
      EMPTY_BOOK,
      pages.flatMap(({ writes }) => writes),
    );
    expect(recordsOf(book, TYPE)).toHaveLength(8999);
    expect([findRecord(book, TYPE, sent.id), findRecord(book, TYPE, moved.id).date]).toEqual([
      null,
      "2024-01-01",
    ]);
  });

  test("a large import reaches another phone in pages", async () => {
    const { cursor } = await sync();
    await commit(history(4500));
    const first = await sync({ cursor });
    const second = await sync({ cursor: first.cursor });
    expect([first.more, first.remaining, second.more, second.writes.length]).toEqual([
      true,
      500,
      false,
      500,
    ]);
  });

  test("an idle sync writes nothing", async () => {
    await purchase();
    const { cursor } = await sync();
    const versions = () =>
      server.app.database.inScope(member.userId, (db) =>
        sql`select xmin::text, xmax::text from members union all select xmin::text, xmax::text from sessions`.execute(
          db,
        ),
      );
    const before = await versions();
    expect(await sync({ cursor })).toEqual({
      writes: [],
      cursor,
      more: false,
      remaining: 0,
      refused: [],
    });
    expect(await versions()).toEqual(before);
  });

  test("an idle sync still notices another writer, and a hook that has come due", async () => {
    const dueAt = new Date(server.clock.now() + 60_000).toISOString();
    const run = (ledger) => (ledger.now < dueAt ? dueAt : ledger.commit(history(1)));
    server.app.pullHooks.push({ run });
    let { cursor } = await sync();
    async function received() {
      const page = await sync({ cursor });
      cursor = page.cursor;
      return page.writes.length;
    }
    const counts = [await received()];
    await commit(history(2));
    counts.push(await received(), await received());
    server.clock.advance(60_000);
    counts.push(await received());
    server.app.pullHooks.pop();
    expect(counts).toEqual([0, 2, 0, 1]);
  });

  test("a cursor that cannot be honoured starts a snapshot", async () => {
    const id = await purchase();
    const place = JSON.parse(Buffer.from((await sync()).cursor, "base64url"));
    const ahead = Buffer.from(JSON.stringify({ ...place, since: place.since + 1 })).toString(
      "base64url",
    );
    const anothers = (await (await server.signIn()).call("POST", "/sync")).cursor;
    for (const cursor of ["nonsense", ahead, anothers]) {
      expect(await sync({ cursor })).toMatchObject({ reset: true, writes: [{ id }], more: false });
    }
    expect((await sync()).reset).toBeUndefined();
  });

  test("history gives every transaction before a month", async () => {
    const rows = history(5600);
    await commit(rows);
    const first = await member.call("GET", "/sync/history?before=2023-08");
    const second = await member.call("GET", `/sync/history?before=2023-08&cursor=${first.next}`);
    const idsOf = (writes) => writes.map(({ id }) => id).sort();
    expect(second.next).toBeNull();
    expect(idsOf([...first.writes, ...second.writes])).toEqual(
      idsOf(rows.filter(({ record }) => record.date < "2023-08")),
    );
  });
});
