import { randomUUID } from "node:crypto";
import { CATEGORY } from "../../constants/categories.js";
import { row } from "../../test/books.js";
import { startStandIn } from "../../test/standIn.js";
import { shiftDay } from "../../utils/calendar.js";
import { RECORD_TYPES } from "../../utils/records/index.js";

const PURCHASE = { amount: -12.35, date: "2024-03-04", merchant: "Elm Diner" };

let server, member;
beforeAll(async () => {
  server = await startStandIn();
});
beforeEach(async () => {
  member = await server.signIn();
});
afterAll(() => server.close());

const buy = (fields) => member.call("POST", "/transactions", { ...PURCHASE, ...fields });

test("a record is made with its defaults, read, edited and deleted, in decimals", async () => {
  const made = await buy();
  const route = `/transactions/${made.id}`;
  expect(made).toMatchObject({ ...PURCHASE, userId: member.userId, type: "expense", note: "" });
  expect(await member.call("GET", route)).toEqual(made);

  const splits = [{ categoryId: CATEGORY.Dining, amount: -0.07 }];
  await member.call("PATCH", route, { splits });
  expect(await member.list("transactions")).toMatchObject([{ amount: -12.35, splits }]);

  await member.call("DELETE", route);
  expect((await member.attempt("GET", route)).status).toBe(404);
  expect(await member.list("transactions")).toEqual([]);
});

test.each([
  ["amount", { amount: -1.234 }],
  ["amount", { amount: -1_000_000 }],
  ["amount", { amount: "12" }],
  ["date", { date: "2024-02-30" }],
  ["merchant", { merchant: "x".repeat(61) }],
  ["merchant", { merchant: { name: "Shop" } }],
  ["categoryId", { categoryId: randomUUID() }],
  ["accountId", { accountId: "checking" }],
  ["splits", { splits: [null] }],
  ["id", { id: "1" }],
  ["updatedAt", { updatedAt: "yesterday" }],
])("a bad %s is refused by name: %j", async (field, fields) => {
  const reply = await member.attempt("POST", "/transactions", { ...PURCHASE, ...fields });
  expect([reply.status, reply.body]).toEqual([422, { field, message: expect.any(String) }]);
  expect(await member.list("transactions")).toEqual([]);
});

test("no value in any field of any type makes the server fail", async () => {
  for (const { type, fields } of Object.values(RECORD_TYPES)) {
    for (const value of [undefined, null, -1.5, "\u0000", [[]], { toString: 1 }]) {
      const body = Object.fromEntries(Object.keys(fields).map((name) => [name, value]));
      const { status } = await member.attempt("POST", `/${type}`, body);
      expect({ type, value, failed: status >= 500 }).toEqual({ type, value, failed: false });
    }
  }
});

test("text is kept exactly, and fields that are the server's are ignored", async () => {
  const note = "'; <b>naïve</b> \u0000 🍜 \\";
  const { id } = await buy({ note, source: "feed", userId: randomUUID() });
  expect(await member.call("GET", `/transactions/${id}`)).toMatchObject({
    note,
    source: "manual",
    userId: member.userId,
  });
});

test("a record sent back whole changes only what differs", async () => {
  const made = await buy();
  expect(
    await member.call("PATCH", `/transactions/${made.id}`, { ...made, note: "lunch" }),
  ).toEqual({
    ...made,
    note: "lunch",
    updatedAt: expect.any(String),
  });
});

test("naming the category that a row already has makes it the member's choice", async () => {
  const { id, categoryId } = await buy();
  expect((await member.call("PATCH", `/transactions/${id}`, { categoryId })).categoryUserSet).toBe(
    true,
  );
});

test("a given updatedAt loses to a later edit, field by field", async () => {
  const { id } = await buy({ updatedAt: "2024-03-04T10:00:00Z" });
  const edit = (body) => member.call("PATCH", `/transactions/${id}`, body);
  await edit({ note: "later", updatedAt: "2024-03-04T12:00:00Z" });
  expect(
    await edit({ note: "earlier", amount: -9, updatedAt: "2024-03-04T11:00:00Z" }),
  ).toMatchObject({
    note: "later",
    amount: -9,
    updatedAt: "2024-03-04T12:00:00.000Z",
  });
  const stale = await member.attempt(
    "DELETE",
    `/transactions/${id}?updatedAt=2024-03-04T11:00:00Z`,
  );
  expect([stale.status, stale.body.field]).toEqual([422, "updatedAt"]);
});

test("built-in categories are listed and cannot be changed", async () => {
  await member.call("POST", "/categories", { name: "Pets" });
  const categories = await member.list("categories");
  expect(categories.filter(({ userId }) => userId === null)).toHaveLength(13);
  expect(categories.at(-1)).toMatchObject({ name: "Pets", userId: member.userId });
  for (const method of ["PATCH", "DELETE"]) {
    expect((await member.attempt(method, `/categories/${CATEGORY.Dining}`, {})).status).toBe(422);
  }
});

test("a deletion's query says where a category's rows go", async () => {
  const pets = await member.call("POST", "/categories", { name: "Pets" });
  await buy({ categoryId: pets.id });
  await member.call("DELETE", `/categories/${pets.id}?moveTo=${CATEGORY.Health}`);
  expect(await member.list("transactions")).toMatchObject([{ categoryId: CATEGORY.Health }]);
});

test("a type with one record per key keeps one", async () => {
  const plan = { periodStart: "2024-03-01", incomeEstimate: 3000 };
  await member.call("POST", "/budget-plans", plan);
  await member.call("POST", "/budget-plans", { ...plan, savingsPercent: 35 });
  expect(await member.list("budget-plans")).toMatchObject([{ savingsPercent: 35 }]);
});

test("a long list comes in pages, newest first, with every row once", async () => {
  const rows = Array.from({ length: 2300 }, (_, index) =>
    row(shiftDay("2023-01-01", index % 400), -1),
  );
  await server.app.writeLedger(member.userId, (ledger) => ledger.commit(rows));
  expect((await member.call("GET", "/transactions")).next).not.toBeNull();
  const listed = await member.list("transactions");
  expect(listed.map(({ date }) => date)).toEqual(
    rows
      .map(({ record }) => record.date)
      .sort()
      .reverse(),
  );
  expect(new Set(listed.map(({ id }) => id)).size).toBe(2300);
  expect((await member.attempt("GET", "/transactions?cursor=x")).body.field).toBe("cursor");
});

test("a malformed id is a 404, and a malformed body is named", async () => {
  expect((await member.attempt("GET", "/transactions/12")).status).toBe(404);
  expect((await member.attempt("POST", "/transactions", [])).body.message).toBe(
    "Send a JSON object.",
  );
  const tooLarge = await member.attempt("POST", "/transactions", { note: "x".repeat(2 ** 20) });
  expect([tooLarge.status, tooLarge.body.message]).toEqual([
    413,
    "That is too large. The most is 1 MB.",
  ]);
});

test("the reference describes every type's routes, with amounts as decimals", async () => {
  const { paths } = await server.withToken(null).call("GET", "/openapi.json");
  for (const type of Object.keys(RECORD_TYPES)) {
    expect(Object.keys(paths[`/api/${type}/{id}`])).toEqual(["get", "patch", "delete"]);
  }
  const { requestBody, responses } = paths["/api/transactions"].post;
  const fieldsIn = ({ content }) => content["application/json"].schema.properties;
  expect(fieldsIn(requestBody).amount.type).toBe("number");
  expect(fieldsIn(requestBody).pending).toBeUndefined();
  expect(Object.keys(fieldsIn(responses[201])).sort()).toEqual(
    Object.keys(await buy({ cash: true })).sort(),
  );
});
