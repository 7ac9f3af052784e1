import { randomUUID } from "node:crypto";
import { POSTGRES_URL } from "../../test/databases.js";
import { createInstallation } from "../../test/serverProcess.js";

(POSTGRES_URL ? describe : describe.skip)("two servers on one PostgreSQL", () => {
  let installation, servers;
  beforeAll(async () => {
    installation = await createInstallation(POSTGRES_URL);
    servers = await Promise.all([installation.start(), installation.start()]);
  });
  afterAll(() => installation.remove());

  const through = (member) => servers.map((server) => server.withToken(member.token));
  const statuses = (replies) => replies.map(({ status }) => status).sort();

  test("a code from one is good on the other, and only once between them", async () => {
    const email = "shared@example.test";
    await servers[0].request(null, "POST", "/auth/request-code", { email });
    const code = await servers[0].codeFor(email);
    const verify = (server) => server.request(null, "POST", "/auth/verify", { email, code });
    expect(statuses(await Promise.all([servers[1], ...servers].map(verify)))).toEqual([
      200, 422, 422,
    ]);
  });

  test("they share one limit on codes", async () => {
    const ask = (_, index) =>
      servers[index % 2].request(null, "POST", "/auth/request-code", {
        email: "eager@example.test",
      });
    const replies = await Promise.all(Array.from({ length: 8 }, ask));
    expect(statuses(replies)).toEqual([200, 200, 200, 200, 200, 429, 429, 429]);
  });

  test("signing out on one ends the session on the other", async () => {
    const [here, there] = through(await servers[0].signIn());
    await there.call("GET", "/me");
    await here.call("POST", "/auth/sign-out");
    expect((await there.attempt("GET", "/me")).status).toBe(401);
  });

  test("a guard holds when both are asked at once", async () => {
    const both = through(await servers[0].signIn());
    for (let round = 0; round < 20; round++) {
      const create = ({ attempt }) => attempt("POST", "/categories", { name: `Pets ${round}` });
      expect(statuses(await Promise.all(both.map(create)))).toEqual([201, 422]);
    }
  });

  test("a reward is paid once, and the reserve is never overdrawn, when both are asked at once", async () => {
    const both = through(await servers[0].signIn());
    const post = (type, fields) => both[0].call("POST", `/${type}`, fields);
    const { id: habitId } = await post("habits", { name: "Cook", rewardAmount: 15 });
    async function race(reserve, ...dates) {
      await post("reserve-entries", { amount: reserve });
      const logs = await Promise.all(dates.map((date) => post("habit-logs", { habitId, date })));
      const replies = await Promise.all(
        both.map(({ attempt }, index) =>
          attempt("POST", "/reward-payouts", { habitLogId: logs.at(-index).id }),
        ),
      );
      expect(statuses(replies)).toEqual([201, 422]);
      return replies.find(({ status }) => status === 422).body.message;
    }
    for (let day = 10; day < 20; day++) {
      expect(await race(15, `2024-03-${day}`, `2024-04-${day}`)).toBe("Set aside more first");
    }
    for (let day = 10; day < 20; day++) {
      expect(await race(30, `2024-05-${day}`)).toBe("Already cashed in");
    }
    expect(await both[1].call("GET", "/reward-reserve")).toMatchObject({ balance: 150 });
  });

  test("a phone that syncs while both write misses nothing", async () => {
    const both = through(await servers[0].signIn());
    const written = Array.from({ length: 120 }, () => randomUUID());
    let writing = true;
    const done = Promise.all(
      written.map((id, index) =>
        both[index % 2].call("POST", "/transactions", {
          id,
          amount: -1,
          date: "2024-03-04",
          merchant: "Kiosk",
        }),
      ),
    ).finally(() => (writing = false));
    const seen = [];
    for (let cursor = null, turn = 0, last = false; !last; turn++) {
      last = !writing;
      const page = await both[turn % 2].call("POST", "/sync", { cursor });
      seen.push(...page.writes.map(({ id }) => id));
      cursor = page.cursor;
    }
    await done;
    expect(seen.sort()).toEqual(written.sort());
  });
});
