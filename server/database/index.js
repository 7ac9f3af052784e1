import { Kysely, PostgresDialect } from "kysely";
import { SetupError } from "../errors.js";
import { migrate, storedVersion } from "./migrate.js";
import { connectPostgres } from "./postgres.js";
import { becomeOperator, enterScope } from "./rowSecurity.js";

/** `engine` is `{ pool, close }`, from PostgreSQL or the embedded database. A null `version` skips migrating. */
export async function databaseOn(engine, { version, mustExist } = {}) {
  const db = new Kysely({ dialect: new PostgresDialect({ pool: engine.pool }) });
  const transaction = (enter, work) =>
    db.transaction().execute(async (trx) => {
      await enter(trx);
      return work(trx);
    });
  const close = () => db.destroy().then(engine.close);
  try {
    if (mustExist && !(await storedVersion(db))) throw new SetupError("This database is empty.");
    if (version !== null) await migrate(db, version);
  } catch (error) {
    await close();
    throw error;
  }
  return {
    /** Outside a scope it sees no member's rows. Never use it inside a transaction. */
    db,
    /** A connection from the same pool, for a member's transaction. */
    connect: () => engine.pool.connect(),
    /** The connections that are held or waited for. */
    demand: () => engine.pool.totalCount - engine.pool.idleCount + engine.pool.waitingCount,
    embedded: Boolean(engine.embedded),
    /** A transaction that sees the rows of one user id, or of one keyed address. */
    inScope: (scope, work) => transaction((trx) => enterScope(trx, scope), work),
    /** A transaction that sees every row, for upkeep. No request runs in one. */
    asOperator: (work) => transaction(becomeOperator, work),
    close,
  };
}

export async function openDatabase({ databaseUrl, dataDir }, options) {
  if (databaseUrl) return databaseOn(await connectPostgres(databaseUrl), options);
  const { openEmbedded } = await import("./embedded/index.js");
  return databaseOn(await openEmbedded(dataDir, options), options);
}
