import { Migrator } from "kysely";
import { SetupError } from "../errors.js";
import { MIGRATIONS } from "./migrations/index.js";
import { becomeOperator } from "./rowSecurity.js";

// Without the operator's scope, a migration that rewrites rows would silently see none.
function seeingEveryRow([name, { up }]) {
  return [name, { up: (db) => becomeOperator(db).then(() => up(db)) }];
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
