// Limits are counted in the database, so that they hold across restarts and across servers.
import { sql } from "kysely";
import { HOUR_MS, MINUTE_MS } from "../../utils/durations.js";
import { countOf } from "../../utils/wording.js";
import { Refusal } from "../errors.js";

function tooMany(wait) {
  const [size, unit] = wait > 2 * HOUR_MS ? [HOUR_MS, "hour"] : [MINUTE_MS, "minute"];
  const message = `Too many tries. Try again in ${countOf(Math.ceil(wait / size), unit)}.`;
  return new Refusal(429, message, { retryAfter: Math.ceil(wait / 1000) });
}

/**
 * Counts one try against each of `{ kind, most, period }`, or answers 429 and counts none.
 * The subject is a user id or a keyed id. Call it outside any other transaction.
 */
export function countAttempt({ database, now }, subject, limits) {
  return database.inScope(subject, async (db) => {
    for (const { kind, most, period } of limits) {
      const lapsed = sql`attempts.expires_at <= ${new Date(now())}`;
      const { rows } = await sql`
        insert into attempts values (${subject}, ${kind}, 1, ${new Date(now() + period)})
        on conflict (subject, kind) do update set
          count = case when ${lapsed} then 1 else attempts.count + 1 end,
          expires_at = case when ${lapsed} then excluded.expires_at else attempts.expires_at end
        returning count, expires_at`.execute(db);
      if (rows[0].count > most) throw tooMany(rows[0].expires_at - now());
    }
  });
}

/** Takes back the last try, when the server itself failed it. */
export function uncountAttempt({ database }, subject) {
  return database.inScope(subject, (db) =>
    sql`update attempts set count = count - 1 where subject = ${subject} and count > 0`.execute(db),
  );
}
