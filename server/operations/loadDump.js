import { sql } from "kysely";
import { migrate, storedVersion } from "../database/migrate.js";
import { MIGRATIONS } from "../database/migrations/index.js";
import { tablesOf } from "../database/tables.js";
import { SetupError } from "../errors.js";
import { installationOf, unlock } from "../sealing/keyring.js";
import { DUMP_FORMAT } from "./dump.js";

const NOT_EMPTY =
  "The database to fill is already in use. Point DATA_DIR or DATABASE_URL at an empty one.";

async function prepareFor(database, header) {
  if (header?.format !== DUMP_FORMAT) throw new SetupError("That file is not a backup.");
  if (!Object.hasOwn(MIGRATIONS, header.version)) {
    throw new SetupError("That backup was made by a newer release. Upgrade the server.");
  }
  const stored = await storedVersion(database.db);
  if (stored && stored !== header.version) throw new SetupError(NOT_EMPTY);
  await migrate(database.db, header.version);
}

// A server that was started once, and that nobody joined, has left nothing worth keeping.
async function clearUnused(db) {
  await sql`lock table installation, members in exclusive mode`.execute(db);
  const member = await db.selectFrom("members").select("user_id").limit(1).executeTakeFirst();
  if (member) throw new SetupError(NOT_EMPTY);
  for (const { name } of await tablesOf(db)) await db.deleteFrom(name).execute();
}

async function insertAll(db, lines) {
  let ended = false;
  let members = 0;
  for await (const { table, rows, end } of lines) {
    ended = Boolean(end);
    if (ended) continue;
    const name = sql.table(table);
    await sql`
      insert into ${name}
      select * from json_populate_recordset(null::${name}, ${JSON.stringify(rows)})`.execute(db);
    if (table === "members") members += rows.length;
  }
  if (!ended) throw new SetupError("That backup is cut short. Nothing was restored.");
  return members;
}

/**
 * Fills an unused database with all of a dump or none of it, then migrates it. `finish(db)` runs in
 * the same transaction. Returns the number of members.
 */
export async function loadDump(database, lines, { keyFile, finish = () => {} }) {
  try {
    await prepareFor(database, (await lines.next()).value);
    const members = await database.asOperator(async (db) => {
      await clearUnused(db);
      const count = await insertAll(db, lines);
      await unlock((await installationOf(db)).wrapped_key, keyFile);
      await finish(db);
      return count;
    });
    await migrate(database.db);
    return members;
  } finally {
    await lines.return();
  }
}
