import { setTimeout as sleep } from "node:timers/promises";
import { POSTGRES_URL } from "../../test/databases.js";
import { faultsAfter, startWorkload } from "../../test/faults/workload.js";
import { createInstallation, eventually } from "../../test/serverProcess.js";

const ROUNDS = Number(process.env.KILL_ROUNDS ?? 3);
const LONGEST_WAIT_MS = 900;

let installation;
beforeAll(async () => {
  installation = await createInstallation(POSTGRES_URL);
});
afterEach(() => installation.stopAll());
afterAll(() => installation.remove());

test(
  "a kill during syncs and imports loses no acknowledged write and leaves no half import",
  async () => {
    let server = await installation.start();
    for (let round = 1; round <= ROUNDS; round++) {
      const workload = await startWorkload(server);
      await eventually(() => workload.told.synced.length > 0);
      // Multiples of the golden ratio spread any number of rounds evenly over the wait.
      await sleep(((round * 0.618) % 1) * LONGEST_WAIT_MS);
      await server.signal("SIGKILL");
      await workload.stopped;
      server = await installation.start();
      expect({ round, faults: await faultsAfter(workload, server) }).toEqual({ round, faults: [] });
    }
  },
  ROUNDS * 60_000,
);

test("asked to stop, the server answers the request under way and exits cleanly", async () => {
  const server = await installation.start();
  const member = await server.signIn();
  const purchase = JSON.stringify({ amount: -5, date: "2024-03-04", merchant: "Kiosk" });
  const { readable, writable } = new TransformStream();
  const body = writable.getWriter();
  const reply = fetch(`${server.url}/api/transactions`, {
    method: "POST",
    headers: { authorization: `Bearer ${member.token}`, "content-type": "application/json" },
    body: readable,
    duplex: "half",
  });
  await body.write(Buffer.from(purchase.slice(0, 10)));
  await member.call("GET", "/me");
  await sleep(200);

  const ended = server.signal("SIGTERM");
  await eventually(() => member.attempt("GET", "/me").then(({ ok }) => !ok, Boolean));
  await body.write(Buffer.from(purchase.slice(10)));
  await body.close();

  expect((await reply).status).toBe(201);
  expect((await ended).status).toBe(0);
  const again = (await installation.start()).withToken(member.token);
  expect(await again.list("transactions")).toHaveLength(1);
});
