import { Migrator, sql } from "kysely";
import { SetupError } from "../errors.js";
import { MIGRATIONS } from "./migrations/index.js";
import { becomeOperator } from "./rowSecurity.js";

// Without the operator's scope, a migration that rewrites rows would silently see none.
function seeingEveryRow([name, { up }]) {
  return [name, { up: (db) => becomeOperator(db).then(() => up(db)) }];
}

/** The name of the last migration that the data has been through, or null for a blank database. */
export async function storedVersion(db) {
  const { rows } = await sql`select to_regclass('kysely_migration') as found`.execute(db);
  if (!rows[0].found) return null;
  return (await sql`select max(name) as name from kysely_migration`.execute(db)).rows[0].name;
}

/** Brings the database up to `version`, the name of a migration. */
export async function migrate(db, version = Object.keys(MIGRATIONS).at(-1)) {
  const getMigrations = async () =>
    Object.fromEntries(Object.entries(MIGRATIONS).map(seeingEveryRow));
  const { error } = await new Migrator({ db, provider: { getMigrations } }).migrateTo(version);
  if (/previously executed migration .* is missing/.test(error?.message)) {
    throw new SetupError("This data was written by a newer release. Upgrade the server.");
  }
  if (error) throw error;
}
