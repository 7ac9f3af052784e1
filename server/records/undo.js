// The embedded database has one connection, so a long write commits in slices and lets others in
// between. Until its last slice, the member's row says where it began and every record that it
// replaces is kept. Whoever next opens a ledger with that mark still set puts everything back.
import { ROW_BYTES } from "./room.js";

/** At the start of each slice. */
export function keepUndo(userId, after) {
  const text = `
    update members set undo_after = $2
    where user_id = $1 and set_config('app.keeping_replaced', 'on', true) = 'on'`;
  return { text, values: [userId, after] };
}

/** For every slice but the last. The log is written in order, so the last one's flush covers them. */
export const SKIP_FLUSH = { text: "set local synchronous_commit = off" };

export function forgetUndo(userId) {
  const text = `
    with forgotten as (delete from replaced_records where user_id = $1)
    update members set undo_after = null where user_id = $1`;
  return { text, values: [userId] };
}

/** Gives the member's row as it then stands. */
export async function undoUnfinished({ pipeline, userId }, after) {
  const values = [userId, after];
  const steps = [
    "delete from records where user_id = $1 and change > 0 and change > $2",
    "insert into records select * from replaced_records where user_id = $1 and change <= $2",
  ];
  for (const text of steps) pipeline.queue({ text, values });
  pipeline.queue(forgetUndo(userId));
  const text = `
    update members set last_change = $2, stored_bytes = (
      select coalesce(sum(octet_length(sealed) + ${ROW_BYTES}), 0) from records where user_id = $1
    ) where user_id = $1 returning *`;
  return (await pipeline.query({ text, values })).rows[0];
}
