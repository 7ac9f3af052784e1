import { hasExpired } from "./sessions.js";

/** Removes codes, counts and sessions that have run out. They are already ignored by then. */
export function sweepExpired({ database, now }) {
  return database.asOperator(async (db) => {
    for (const table of ["codes", "attempts"]) {
      await db.deleteFrom(table).where("expires_at", "<=", new Date(now())).execute();
    }
    await db.deleteFrom("sessions").where(hasExpired(now())).execute();
  });
}
