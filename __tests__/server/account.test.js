import { randomUUID } from "node:crypto";
import { rowsMentioning } from "../../test/databases.js";
import { FIXED_CODE, startStandIn } from "../../test/standIn.js";
import { FULL_DAY_MS } from "../../utils/durations.js";

const PURCHASE = { amount: -5, date: "2024-03-04", merchant: "Kiosk" };

let server, phone, tablet;
beforeAll(async () => {
  server = await startStandIn();
});
beforeEach(async () => {
  phone = await server.signIn(undefined, "Pixel 9");
  tablet = await server.signIn(phone.email, "iPad");
});
afterAll(() => server.close());

const signedIn = (...devices) =>
  Promise.all(devices.map(async ({ attempt }) => (await attempt("GET", "/me")).ok));

describe("sessions", () => {
  test("devices are listed, and one can sign another out", async () => {
    const { items } = await phone.call("GET", "/sessions");
    expect(items.map(({ device, current }) => [device, current]).sort()).toEqual([
      ["Pixel 9", true],
      ["iPad", false],
    ]);
    await phone.call("DELETE", `/sessions/${items.find(({ current }) => !current).id}`);
    expect(await signedIn(phone, tablet)).toEqual([true, false]);
    expect((await tablet.attempt("GET", "/me")).body.deleted).toBeUndefined();
  });

  test.each([
    ["POST", "/auth/sign-out", [false, true]],
    ["DELETE", "/sessions", [false, false]],
  ])("%s %s leaves %j", async (method, route, left) => {
    await phone.call(method, route);
    expect(await signedIn(phone, tablet)).toEqual(left);
  });

  test("one ends after 30 idle days, and any after 180", async () => {
    const states = [];
    for (let step = 0; step < 7; step++) {
      server.clock.advance(29 * FULL_DAY_MS);
      states.push(...(await signedIn(phone)));
      if (step === 1) expect((await phone.call("GET", "/sessions")).items).toHaveLength(1);
      if (step === 1) expect(await signedIn(tablet)).toEqual([false]);
    }
    expect(states).toEqual([...Array(6).fill(true), false]);
  });
});

describe("the profile", () => {
  test("starts with defaults, and an edit shows on every device", async () => {
    const me = await phone.call("GET", "/me");
    expect(me).toMatchObject({
      id: phone.userId,
      email: phone.email,
      currency: "USD",
      timezone: "UTC",
    });
    await phone.call("PATCH", "/me", { ...me, name: "Ada", currency: "eur" });
    await phone.call("PATCH", "/me", { timezone: "Europe/Paris" });
    expect(await tablet.call("GET", "/me")).toMatchObject({
      name: "Ada",
      currency: "EUR",
      timezone: "Europe/Paris",
    });
  });

  test.each([{ currency: "EUR" }, { timezone: "Mars/Olympus" }, { email: "new@example.test" }])(
    "refuses %j once there are transactions",
    async (fields) => {
      await phone.call("POST", "/transactions", PURCHASE);
      expect((await phone.attempt("PATCH", "/me", fields)).body.field).toBe(Object.keys(fields)[0]);
    },
  );
});

describe("a change of email", () => {
  const confirm = (device, email, code = FIXED_CODE) =>
    device.attempt("POST", "/me/email/confirm", { email, code });

  test("is confirmed by a code to the new address, and the old one is told", async () => {
    const email = `${randomUUID()}@example.test`;
    await phone.call("POST", "/me/email/request", { email });
    expect(server.letters.at(-1).to).toBe(email);
    expect((await confirm(phone, email, "111111")).body.field).toBe("code");
    expect((await confirm(await server.signIn(), email)).body.field).toBe("code");
    const asSignIn = await server.request(null, "POST", "/auth/verify", {
      email,
      code: FIXED_CODE,
    });
    expect(asSignIn.status).toBe(422);

    expect((await confirm(phone, email)).body.email).toBe(email);
    expect(server.letters.at(-1)).toMatchObject({
      to: phone.email,
      text: expect.stringContaining(email),
    });
    expect((await server.signIn(email)).userId).toBe(phone.userId);
    expect((await server.signIn(phone.email)).isNew).toBe(true);
  });

  test("to another member's address fails only after the code", async () => {
    const { email } = await server.signIn();
    await phone.call("POST", "/me/email/request", { email });
    expect((await confirm(phone, email)).body.field).toBe("email");
    expect((await phone.call("GET", "/me")).email).toBe(phone.email);
  });
});

describe("deletion", () => {
  test("leaves no row, ends sessions and feed keys, and tells a second phone", async () => {
    const bystander = await server.onboard();
    const { id } = await phone.call("POST", "/linked-accounts", { name: "Main", type: "checking" });
    const { key } = await phone.call("POST", `/linked-accounts/${id}/feed-key`);
    const tap = () => server.request(key, "POST", "/feed", { transactions: [PURCHASE] });
    await tap();
    await server.request(null, "POST", "/auth/request-code", { email: phone.email });
    const traces = [phone.userId, server.app.keyring.keyedId(`email/${phone.email}`)];
    const tablesWithTraces = async () =>
      Object.keys(await rowsMentioning(server.app.database, ...traces));
    expect(await tablesWithTraces()).toEqual([
      "members",
      "sessions",
      "codes",
      "attempts",
      "records",
    ]);

    await phone.call("DELETE", "/account");
    const queued = {
      number: 1,
      type: "categories",
      id: randomUUID(),
      action: "create",
      fields: { name: "Pets" },
    };
    expect(
      await tablet.attempt("POST", "/sync", { deviceId: "tablet", changes: [queued] }),
    ).toMatchObject({
      status: 401,
      body: { deleted: true },
    });
    expect((await tap()).status).toBe(401);
    expect(await tablesWithTraces()).toEqual([]);
    expect((await bystander.call("GET", "/budget")).spendable).toBe(3200);

    const again = await server.signIn(phone.email);
    expect([again.isNew, again.userId === phone.userId]).toEqual([true, false]);
  });

  test("writes that race it leave nothing behind", async () => {
    const buy = () => tablet.attempt("POST", "/transactions", PURCHASE);
    const replies = await Promise.all([
      buy(),
      buy(),
      phone.attempt("DELETE", "/account"),
      buy(),
      buy(),
    ]);
    expect(replies.filter(({ ok, status }) => !ok && status !== 401)).toEqual([]);
    expect(await rowsMentioning(server.app.database, phone.userId)).toEqual({});
  });

  test("is not claimed for a token that this server never issued", async () => {
    const foreign = phone.token.replace(phone.userId, randomUUID());
    const { status, body } = await server.request(foreign, "GET", "/me");
    expect([status, body.deleted]).toEqual([401, undefined]);
  });
});
