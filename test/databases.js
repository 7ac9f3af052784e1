// Throwaway databases: in memory, or on the PostgreSQL at TEST_DATABASE_URL when that is set.
import { randomUUID } from "node:crypto";
import fs from "node:fs/promises";
import { createRequire } from "node:module";
import path from "node:path";
import { fileURLToPath } from "node:url";
import { sql } from "kysely";
import pg from "pg";
import { backendOf } from "../server/database/embedded/socket.js";
import { databaseOn, openDatabase } from "../server/database/index.js";
import { tablesOf } from "../server/database/tables.js";

export const POSTGRES_URL = process.env.TEST_DATABASE_URL;

const { dependencies } = createRequire(import.meta.url)("../package.json");
const BLANK_COPY = fileURLToPath(
  new URL(
    `../node_modules/.cache/pglite-${dependencies["@electric-sql/pglite"]}.tar`,
    import.meta.url,
  ),
);

// Loading a copy of a blank database is several times faster than creating one.
async function blankPglite() {
  const { PGlite } = await import("@electric-sql/pglite");
  const copy = await fs.readFile(BLANK_COPY).catch(() => null);
  if (copy) return PGlite.create({ loadDataDir: new Blob([copy]) });
  const pglite = await PGlite.create();
  const draft = `${BLANK_COPY}.${randomUUID()}`;
  await fs.mkdir(path.dirname(BLANK_COPY), { recursive: true });
  await fs.writeFile(draft, Buffer.from(await (await pglite.dumpDataDir("none")).arrayBuffer()));
  await fs.rename(draft, BLANK_COPY);
  return pglite;
}

export async function runOnce(connectionString, statement) {
  const client = new pg.Client({ connectionString });
  await client.connect();
  return client.query(statement).finally(() => client.end());
}

/** An empty database on a PostgreSQL server, as `{ url, drop }`. */
export async function createPostgresDatabase(serverUrl = POSTGRES_URL) {
  const name = `test_${randomUUID().replaceAll("-", "")}`;
  await runOnce(serverUrl, `create database ${name}`);
  const url = Object.assign(new URL(serverUrl), { pathname: name }).href;
  return { url, drop: () => runOnce(serverUrl, `drop database ${name} with (force)`) };
}

export async function openThrowawayDatabase(options) {
  if (!POSTGRES_URL) {
    const { engineOn } = await import("../server/database/embedded/index.js");
    return databaseOn(engineOn(backendOf(await blankPglite())), options);
  }
  const { url, drop } = await createPostgresDatabase();
  const database = await openDatabase({ databaseUrl: url }, options);
  return { ...database, close: () => database.close().then(drop) };
}

/** `{ table: rows }` for every row, as text, that holds any of the given ids. */
export function rowsMentioning(database, ...ids) {
  return database.asOperator(async (db) => {
    const found = {};
    for (const { name } of await tablesOf(db)) {
      const { rows } = await sql`
        select t::text from ${sql.table(name)} t where t::text ~ ${ids.join("|")} order by 1`.execute(
        db,
      );
      if (rows.length > 0) found[name] = rows.map(({ t }) => t);
    }
    return found;
  });
}
