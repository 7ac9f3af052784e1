import fs from "node:fs";
import path from "node:path";
import { fileURLToPath } from "node:url";
import { sql } from "kysely";
import { migrate } from "../../server/database/migrate.js";
import { MIGRATIONS } from "../../server/database/migrations/index.js";
import { restore } from "../../server/operations/backups.js";
import { openThrowawayDatabase } from "../../test/databases.js";
import { startStandIn } from "../../test/standIn.js";
import { validFields } from "../../utils/records/changes.js";

const SAVED = fileURLToPath(new URL("../../test/saved/server", import.meta.url));
const versions = fs.readdirSync(SAVED).sort();

let database, server;
beforeEach(async () => {
  database = await openThrowawayDatabase({ version: null });
});
afterEach(async () => {
  await server?.close();
  server = null;
  await database.close();
});

test.each(versions)("data saved at %s opens whole", async (version) => {
  const file = (name) => path.join(SAVED, version, name);
  const { savedAt, email, statement, records } = JSON.parse(fs.readFileSync(file("contents.json")));
  await restore(database, file("backup.gz"), file("example-key.txt"));
  const environment = { KEY_FILE: file("example-key.txt") };
  server = await startStandIn({ database, environment, now: () => Date.parse(savedAt) });
  const member = await server.signIn(email);

  for (const [type, saved] of Object.entries(records)) {
    expect((await member.list(type)).filter(({ userId }) => userId)).toMatchObject(saved);
  }
  for (const { type, record } of (await member.call("POST", "/sync")).writes) {
    expect(record).toMatchObject(validFields(type, record));
  }
  const counted = ({ member: { storedBytes } }) => storedBytes;
  expect(await server.app.readLedger(member.userId, counted)).toBeGreaterThan(4000);
  const route = `/linked-accounts/${records["linked-accounts"][0].id}/statements`;
  expect((await member.call("POST", route, Buffer.from(statement))).added).toBe(0);
});

test("the newest version has an example, and data from a newer release is left alone", async () => {
  expect(versions.at(-1)).toBe(Object.keys(MIGRATIONS).at(-1));
  await migrate(database.db);
  await sql`insert into kysely_migration values ('999-later', '2200-01-01')`.execute(database.db);
  await expect(migrate(database.db)).rejects.toThrow("written by a newer release");
});
