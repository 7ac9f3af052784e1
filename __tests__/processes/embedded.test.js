import { existsSync } from "node:fs";
import fs from "node:fs/promises";
import { createRequire } from "node:module";
import path from "node:path";
import { sql } from "kysely";
import { openDatabase } from "../../server/database/index.js";
import { createInstallation, eventually } from "../../test/serverProcess.js";

const PRINTING_FLUSHES = ["--import", "./test/faults/printFlushes.js"];
const PURCHASE = { amount: -5, date: "2024-03-04", merchant: "Kiosk" };

let installation;
beforeAll(async () => {
  installation = await createInstallation();
});
afterEach(() => installation.stopAll());
afterAll(() => installation.remove());

test("a kill during first boot leaves a folder that opens", async () => {
  const booting = installation.boot();
  const folders = () => fs.readdir(installation.env.DATA_DIR).catch(() => []);
  const isHalfMade = (name) => existsSync(path.join(installation.env.DATA_DIR, name, "base"));
  await eventually(async () => (await folders()).some(isHalfMade));
  await booting.signal("SIGKILL");
  expect(await folders()).not.toContain("pglite");

  const server = await installation.start();
  expect((await server.signIn()).isNew).toBe(true);
  expect((await folders()).filter((name) => !name.endsWith(".lock"))).toEqual(["pglite"]);
});

test("every write is flushed before it is acknowledged, and an idle sync flushes nothing", async () => {
  const server = await installation.start({}, PRINTING_FLUSHES);
  const member = await server.signIn();
  // A printed code shows that everything printed before it has arrived.
  const flushes = async () => (await server.signIn()) && server.output().split("fsync\n").length;
  async function flushesIn(work) {
    const start = await flushes();
    for (let count = 0; count < 30; count++) await work();
    return (await flushes()) - start;
  }
  const { cursor } = await member.call("POST", "/sync");

  expect(await flushesIn(() => member.call("POST", "/sync", { cursor }))).toBeLessThan(10);
  expect(await flushesIn(() => member.call("POST", "/transactions", PURCHASE))).toBeGreaterThan(30);
});

test("a second server cannot take the folder, even from one that is too busy to answer", async () => {
  const first = await installation.start();
  first.signal("SIGSTOP");
  const second = await installation.boot().ended;
  first.signal("SIGCONT");

  expect(second).toEqual({ status: 1, output: expect.stringContaining("Another server is using") });
  expect((await first.request(null, "GET", "/health")).status).toBe(200);
});

test("rewriting the same rows for long does not grow the folder", async () => {
  const database = await openDatabase({ dataDir: installation.env.DATA_DIR });
  const run = (text) => sql.raw(text).execute(database.db);
  try {
    await run("create table churn as select n, repeat('x', 1000) from generate_series(1, 200) n");
    // About 300 MB of dead rows, and as much log.
    for (let count = 0; count < 1500; count++) {
      await run("update churn set n = n + 1");
      await new Promise(setImmediate);
    }
  } finally {
    await database.close();
  }
  const folder = installation.env.DATA_DIR;
  const names = await fs.readdir(folder, { recursive: true });
  const stats = await Promise.all(names.map((name) => fs.stat(path.join(folder, name))));
  expect(stats.reduce((sum, { size }) => sum + size, 0)).toBeLessThan(280 * 2 ** 20);
});

test("PGlite is pinned, since no other version of it opens the same folder", () => {
  const { dependencies } = createRequire(import.meta.url)("../../package.json");
  expect(dependencies["@electric-sql/pglite"]).toBe("0.6.4");
});
