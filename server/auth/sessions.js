import { randomUUID } from "node:crypto";
import { sql } from "kysely";
import { FULL_DAY_MS, HOUR_MS } from "../../utils/durations.js";
import { signedOut } from "../errors.js";
import { bearerOf, hashToken, newToken } from "./tokens.js";

const IDLE_LIFETIME = 30 * FULL_DAY_MS;
const LIFETIME = 180 * FULL_DAY_MS;

/** A condition on `sessions`. */
export function hasExpired(now) {
  return sql`(last_seen_at <= ${new Date(now - IDLE_LIFETIME)} or created_at <= ${new Date(now - LIFETIME)})`;
}

// The mark shows that this server issued a token. If its member is gone, then the account was
// deleted, and the phone can be told so although nothing of the member has been kept.
function marked({ keyedId, epoch }, token) {
  return `${token}.${keyedId(`session/${epoch}/${token}`).slice(-12)}`;
}

function wasIssuedHere(keyring, token) {
  return marked(keyring, token.slice(0, token.lastIndexOf("."))) === token;
}

/** Inside the member's scope. Returns the token. */
export async function startSession({ keyring, now }, db, member, device) {
  const token = marked(keyring, newToken(member.user_id));
  const id = randomUUID();
  const session = {
    user_id: member.user_id,
    id,
    token_hash: hashToken(token),
    sealed_device: keyring.memberKeys(member).seal(`sessions/${id}`, device),
    created_at: new Date(now()),
    last_seen_at: new Date(now()),
  };
  await db.insertInto("sessions").values(session).execute();
  return token;
}

function noteSeen({ database, now }, { userId, hash }) {
  return database.inScope(userId, (db) =>
    db
      .updateTable("sessions")
      .set({ last_seen_at: new Date(now()) })
      .where("user_id", "=", userId)
      .where("token_hash", "=", hash)
      .execute(),
  );
}

/** Sets the request's `userId`, `sessionId` and `lastChange`, or answers 401. */
export async function requireSession(app, request) {
  const bearer = bearerOf(request);
  if (!bearer) throw signedOut();
  const { rows } = await sql`
    select id, last_seen_at, last_change, ${hasExpired(app.now())} as expired
    from find_session(${bearer.userId}, ${bearer.hash})`.execute(app.database.db);
  const [session] = rows;
  if (!session && wasIssuedHere(app.keyring, bearer.token)) throw signedOut({ deleted: true });
  if (!session?.id || session.expired) throw signedOut();
  if (app.now() - session.last_seen_at > HOUR_MS) await noteSeen(app, bearer);
  request.userId = bearer.userId;
  request.sessionId = session.id;
  request.lastChange = Number(session.last_change);
}
