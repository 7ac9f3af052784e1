// A dump is a stream of JSON lines: a header, batches of rows, and an end mark. It is logical, so
// it suits either database and any later release. Its rows stay sealed.
import { sql } from "kysely";
import { storedVersion } from "../database/migrate.js";
import { becomeOperator } from "../database/rowSecurity.js";
import { tablesOf } from "../database/tables.js";

export const DUMP_FORMAT = "habit-based-budgeting backup";
const ROWS_PER_LINE = 1000;

async function* batchesOf(db, table) {
  await sql`declare dumped cursor for select to_json(t) as row from ${sql.table(table)} t`.execute(
    db,
  );
  for (;;) {
    const { rows } = await sql`fetch ${sql.lit(ROWS_PER_LINE)} from dumped`.execute(db);
    if (rows.length === 0) break;
    yield { table, rows: rows.map(({ row }) => row) };
  }
  await sql`close dumped`.execute(db);
}

/** The whole database as it stands at one moment. */
export async function* dumpOf(database) {
  const version = await storedVersion(database.db);
  const db = await database.db.startTransaction().setIsolationLevel("repeatable read").execute();
  try {
    await becomeOperator(db);
    yield { format: DUMP_FORMAT, version };
    for (const { name } of await tablesOf(db)) yield* batchesOf(db, name);
    yield { end: true };
  } finally {
    await db.rollback().execute();
  }
}
