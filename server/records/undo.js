// The embedded database has one connection, so a long write commits in slices and lets others in
// between. Until its last slice, the member's row says where it began and every record that it
// replaces is kept. Whoever next opens a ledger with that mark still set puts everything back.
import { sql } from "kysely";

/** At the start of each slice. */
export async function keepUndo({ db, userId }, after) {
  await sql`
    update members set undo_after = ${after}
    where user_id = ${userId} and set_config('app.keeping_replaced', 'on', true) = 'on'`.execute(
    db,
  );
}

/** For every slice but the last. The log is written in order, so the last one's flush covers them. */
export async function skipFlush({ db }) {
  await sql`set local synchronous_commit = off`.execute(db);
}

export async function forgetUndo({ db, userId }) {
  await sql`
    with forgotten as (delete from replaced_records where user_id = ${userId})
    update members set undo_after = null where user_id = ${userId}`.execute(db);
}

export async function undoUnfinished(member, after) {
  const { db, userId } = member;
  const steps = [
    sql`delete from records where user_id = ${userId} and change > 0 and change > ${after}`,
    sql`insert into records
        select * from replaced_records where user_id = ${userId} and change <= ${after}`,
    sql`update members set last_change = ${after} where user_id = ${userId}`,
  ];
  for (const step of steps) await step.execute(db);
  await forgetUndo(member);
}
