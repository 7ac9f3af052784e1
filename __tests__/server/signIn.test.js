import { randomUUID } from "node:crypto";
import { sql } from "kysely";
import { randomCode } from "../../server/auth/codes.js";
import { sweepExpired } from "../../server/auth/sweep.js";
import { startStandIn } from "../../test/standIn.js";
import { FULL_DAY_MS, HOUR_MS, MINUTE_MS } from "../../utils/durations.js";

const SIGN_INS_PER_HOUR = 20;

let server, email;
beforeAll(async () => {
  let issued = 100_000;
  server = await startStandIn({
    newCode: () => String(++issued),
    environment: { SIGN_INS_PER_HOUR },
  });
});
beforeEach(() => {
  email = `${randomUUID()}@example.test`;
  server.clock.advance(HOUR_MS);
});
afterAll(() => server.close());

const ask = (address = email) =>
  server.request(null, "POST", "/auth/request-code", { email: address });
const lastCode = () => server.letters.at(-1).text.match(/\d{6}/)[0];
const verify = (code = lastCode(), address = email) =>
  server.request(null, "POST", "/auth/verify", { email: address, code });

async function statusesOf(count, attempt) {
  const statuses = [];
  while (statuses.length < count) statuses.push((await attempt(statuses.length)).status);
  return statuses;
}

test("codes are six digits, leading zeros included", () => {
  const codes = Array.from({ length: 2000 }, randomCode);
  expect(codes.filter((code) => !/^\d{6}$/.test(code))).toEqual([]);
  expect(new Set(codes.map(([first]) => first)).size).toBe(10);
});

test("a code works once, and the same email comes back to the same member", async () => {
  await ask();
  const first = await verify();
  expect(first.body).toEqual({
    token: expect.any(String),
    isNew: true,
    userId: expect.any(String),
    email,
  });
  expect(await verify()).toMatchObject({ status: 422, body: { field: "code" } });

  await ask(`  ${email.toUpperCase()} `);
  const pasted = lastCode().replace(/.../, " $& ");
  expect((await verify(pasted)).body).toMatchObject({ isNew: false, userId: first.body.userId });
});

test("a code lasts ten minutes, gives way to a newer one, and suits no other email", async () => {
  await ask();
  const older = lastCode();
  await ask();
  expect((await verify(older)).status).toBe(422);
  expect((await verify(lastCode(), "else@example.test")).status).toBe(422);
  server.clock.advance(10 * MINUTE_MS);
  expect((await verify()).body.message).toBe("That code is no longer valid. Ask for a new one.");
  await ask();
  server.clock.advance(9 * MINUTE_MS);
  expect((await verify()).status).toBe(200);
});

test.each([
  [4, 200],
  [5, 422],
])("after %i wrong tries at once, the right code gets %i", async (tries, status) => {
  await ask();
  await Promise.all(Array.from({ length: tries }, () => verify("999999")));
  expect((await verify()).status).toBe(status);
});

test("a known email and an unknown one get the same answers", async () => {
  await ask();
  await verify();
  const answers = async (address) => [
    (await ask(address)).body,
    (await verify("999999", address)).body,
  ];
  expect(await answers(email)).toEqual(await answers(`new-${email}`));
});

test.each(["", "ada", "ada@host", "a@b.test, c@d.test", "a@b.test\r\nBcc: c@d.test", 7])(
  "%j is no email",
  async (address) => {
    expect(await ask(address)).toMatchObject({ status: 422, body: { field: "email" } });
  },
);

test("one email gets five codes in a quarter of an hour, and twelve in a day", async () => {
  expect(await statusesOf(6, () => ask())).toEqual([200, 200, 200, 200, 200, 429]);
  const { body, headers } = await ask();
  expect(body.message).toBe("Too many tries. Try again in 15 minutes.");
  expect(Number(headers.get("retry-after"))).toBeGreaterThan(800);
  const hourly = await statusesOf(8, () => server.clock.advance(HOUR_MS) && ask());
  expect(hourly).toEqual([...Array(7).fill(200), 429]);
  server.clock.advance(FULL_DAY_MS);
  expect((await ask()).status).toBe(200);
});

test("one network address is limited across emails, whatever it claims to forward for", async () => {
  const statuses = await statusesOf(SIGN_INS_PER_HOUR + 1, (index) =>
    fetch(`${server.apiUrl}/auth/request-code`, {
      method: "POST",
      headers: { "content-type": "application/json", "x-forwarded-for": `192.0.2.${index}` },
      body: JSON.stringify({ email: `${index}-${email}` }),
    }),
  );
  expect(statuses).toEqual([...Array(SIGN_INS_PER_HOUR).fill(200), 429]);
});

test("no code, token or email is stored as it is, and what has run out is swept away", async () => {
  const everything = () =>
    server.app.database.asOperator(async (db) => {
      const tables = ["codes", "attempts", "sessions"].map(
        (name) => sql`select t::text from ${sql.table(name)} t`,
      );
      return (await sql.join(tables, sql` union all `).execute(db)).rows.map(({ t }) => t).join();
    });
  await ask();
  const { token } = (await verify()).body;
  await ask();
  const stored = await everything();
  expect(stored).not.toMatch(new RegExp(`[(,]${lastCode()}[,)]|${email}|${token.split(".")[1]}`));
  expect(stored).not.toBe("");

  server.clock.advance(31 * FULL_DAY_MS);
  await sweepExpired(server.app);
  expect(await everything()).toBe("");
});
