// Opens a member's ledger: the transaction, the row-level scope, the lock and the member's keys.
import { sql } from "kysely";
import { signedOut } from "../errors.js";
import { Ledger } from "./ledger.js";

// PostgreSQL's own code for a write in a read-only transaction.
const NEEDS_WRITING = "25006";

export function ledgersOn({ database, keyring, now, report, openHooks = [] }) {
  async function enter(db, userId, writing) {
    const { rows } = await sql`select * from enter_member(${userId}, ${writing})`.execute(db);
    if (rows.length === 0) throw signedOut();
    return {
      db,
      userId,
      row: rows[0],
      keys: keyring.memberKeys(rows[0]),
      lastChange: Number(rows[0].last_change),
      report,
      checkWritable() {
        if (!writing) throw Object.assign(new Error("Read only"), { code: NEEDS_WRITING });
      },
    };
  }

  function run(userId, writing, work) {
    const transaction = writing
      ? database.db.transaction()
      : database.db.transaction().setIsolationLevel("repeatable read").setAccessMode("read only");
    return transaction.execute(async (db) => {
      const ledger = new Ledger(await enter(db, userId, writing), new Date(now()).toISOString());
      for (const hook of openHooks) await hook(ledger);
      const result = await work(ledger);
      await ledger.save();
      return result;
    });
  }

  return {
    writeLedger: (userId, work) => run(userId, true, work),
    readLedger: (userId, work) =>
      run(userId, false, work).catch((error) => {
        if (error.code !== NEEDS_WRITING) throw error;
        return run(userId, true, work);
      }),
  };
}
