// Routes come from the API's reference and tables from the catalogue, so new ones are walked too.
import { randomUUID } from "node:crypto";
import { sql } from "kysely";
import { tablesOf } from "../../server/database/tables.js";
import { rowsMentioning } from "../../test/databases.js";
import { statementOf } from "../../test/faults/workload.js";
import { startStandIn } from "../../test/standIn.js";
import { RECORD_TYPES } from "../../utils/records/index.js";

const SECRET = "Zqxjmarket";
const PURCHASE = { amount: -5, date: "2024-03-04", merchant: "Kiosk" };
const OPEN_TO_ALL = ["/openapi.json", "/health", "/auth/request-code", "/auth/verify"];

let server, database, owner, ids, routes, ownersRows;

beforeAll(async () => {
  server = await startStandIn();
  database = server.app.database;
  owner = await server.signIn();
  ids = { sessions: (await owner.call("GET", "/sessions")).items[0].id };
  const writes = Object.values(RECORD_TYPES).map(({ type, dated }) => {
    const id = (ids[type] = randomUUID());
    return {
      type,
      id,
      record: { id, name: SECRET, merchant: SECRET, ...(dated && { date: "2024-03-04" }) },
    };
  });
  await server.app.writeLedger(owner.userId, (ledger) => ledger.commit(writes));
  ownersRows = await rowsMentioning(database, owner.userId);
  const { paths } = await owner.call("GET", "/openapi.json");
  routes = Object.entries(paths).flatMap(([path, methods]) =>
    Object.keys(methods).map((method) => [method.toUpperCase(), path.slice("/api".length)]),
  );
});
afterEach(async () => expect(await rowsMentioning(database, owner.userId)).toEqual(ownersRows));
afterAll(() => server.close());

function attemptOn(member, method, path) {
  const route = path.replace("{id}", ids[path.split("/")[1]]);
  const body = path.endsWith("/statements") ? statementOf(1) : { name: "Taken", note: "Taken" };
  return member.attempt(method, route, method === "GET" ? undefined : body);
}

describe("every route", () => {
  test("needs a session, apart from those that start one", async () => {
    const other = await server.signIn();
    const relabelled = other.token.replace(other.userId, owner.userId);
    for (const [method, path] of routes.filter(([, path]) => !OPEN_TO_ALL.includes(path))) {
      for (const token of [null, relabelled]) {
        const { status } = await attemptOn(server.withToken(token), method, path);
        expect([method, path, status]).toEqual([method, path, 401]);
      }
    }
  });

  test("shows another member nothing, and treats their ids as unknown", async () => {
    expect(routes.length).toBeGreaterThan(Object.keys(RECORD_TYPES).length * 5);
    let other = await server.onboard();
    for (const [method, path] of routes) {
      const { status, body } = await attemptOn(other, method, path);
      expect(JSON.stringify(body)).not.toMatch(
        new RegExp(`${SECRET}|${owner.userId}|${owner.email}`),
      );
      if (path.includes("{id}")) expect([method, path, status]).toEqual([method, path, 404]);
      if (!(await other.attempt("GET", "/me")).ok) other = await server.onboard();
    }
  });
});

describe("another member's ids", () => {
  test("cannot be referred to", async () => {
    const other = await server.signIn();
    for (const [field, type] of Object.entries(RECORD_TYPES.transactions.references)) {
      const { body } = await other.attempt("POST", "/transactions", {
        ...PURCHASE,
        [field]: ids[type],
      });
      expect(body.field).toBe(field);
    }
    for (const { type, references } of Object.values(RECORD_TYPES)) {
      for (const [field, target] of Object.entries(references)) {
        const answer = async (id) =>
          (await other.attempt("POST", `/${type}`, { ...PURCHASE, [field]: id })).body;
        expect(await answer(ids[target])).toEqual(await answer(randomUUID()));
      }
    }
  });

  test("reach nothing of theirs through a sync", async () => {
    const other = await server.signIn();
    const changes = Object.keys(RECORD_TYPES)
      .flatMap((type) => ["edit", "delete", "create"].map((action) => ({ type, action })))
      .map((change, index) => ({
        ...change,
        number: index + 1,
        id: ids[change.type],
        fields: { name: "Taken" },
      }));
    const { writes } = await other.call("POST", "/sync", { deviceId: "phone", changes });
    expect(writes.map(({ record }) => record.name)).toContain("Taken");
    expect(JSON.stringify(writes)).not.toContain(SECRET);
  });
});

describe("every table", () => {
  const membersTables = async () =>
    (await tablesOf(database.db)).filter(({ name }) => name !== "installation");

  test("leads with whose it is, under row-level security that binds its owner", async () => {
    for (const { name, columns } of await membersTables()) {
      const { rows } = await sql`select row_security_active(${name}::text) as active`.execute(
        database.db,
      );
      expect([name, rows[0].active]).toEqual([name, true]);
      expect(["user_id", "subject"]).toContain(columns[0]);
    }
  });

  test("gives a query that forgets its filter nothing, and lets it change nothing", async () => {
    await server.request(null, "POST", "/auth/request-code", { email: "waiting@example.test" });
    const inScopes = [(work) => work(database.db), (work) => database.inScope(randomUUID(), work)];
    for (const { name } of await membersTables()) {
      for (const inScope of inScopes) {
        expect(await inScope((db) => db.selectFrom(name).selectAll().execute())).toEqual([]);
        const [{ numDeletedRows }] = await inScope((db) => db.deleteFrom(name).execute());
        expect(Number(numDeletedRows)).toBe(0);
      }
    }
  });

  test("refuses a row written in another member's name", async () => {
    const { userId } = await server.onboard();
    const giveAway = (db) => db.updateTable("records").set({ user_id: owner.userId }).execute();
    await expect(database.inScope(userId, giveAway)).rejects.toThrow("row-level security");
  });
});

test.each([
  ["id", () => ({ id: randomUUID() })],
  ["type", () => ({ type: "bills" })],
  ["member", async () => ({ user_id: (await server.signIn()).userId })],
])("a sealed record does not open under another %s", async (_, elsewhere) => {
  const { userId, call } = await server.signIn();
  await call("POST", "/transactions", PURCHASE);
  const moved = await elsewhere();
  await database.asOperator((db) =>
    db.updateTable("records").set(moved).where("user_id", "=", userId).execute(),
  );
  const load = (ledger) => ledger.load({ types: ["transactions", "bills"] });
  await expect(server.app.readLedger(moved.user_id ?? userId, load)).rejects.toThrow(
    "authenticate",
  );
});
