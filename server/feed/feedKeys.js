// A feed key lets an automation add rows to one account, and do nothing else. Only its hash is
// kept, sealed with the account, so it ends with the account or the member.
import { FULL_DAY_MS } from "../../utils/durations.js";
import { findRecord, recordsOf } from "../../utils/records/book.js";
import { bearerOf, hashToken, newToken } from "../auth/tokens.js";
import { Refusal } from "../errors.js";
import { ACCOUNTS, accountWrite, notesOn, receivingAccount } from "./accountState.js";

const KEY_LIFETIME = 365 * FULL_DAY_MS;
const SILENCE_ALLOWED = 10 * FULL_DAY_MS;

export async function issueKey(ledger, accountId) {
  const account = await receivingAccount(ledger, accountId);
  const key = newToken(ledger.userId);
  const expiresAt = new Date(Date.parse(ledger.now) + KEY_LIFETIME).toISOString();
  const fields = { status: "active", feedKeyExpiresAt: expiresAt };
  const keyHash = hashToken(key).toString("base64");
  await ledger.commit([accountWrite(ledger, account, fields, { keyHash })]);
  return { key, expiresAt };
}

function keyEnded(ledger, account) {
  const fields = { status: "needs_reauth", live: false, feedKeyExpiresAt: null };
  return accountWrite(ledger, account, fields, { keyHash: null });
}

export async function revokeKey(ledger, accountId) {
  const account = await receivingAccount(ledger, accountId);
  if (account.feedKeyExpiresAt) await ledger.commit([keyEnded(ledger, account)]);
  return { revoked: Boolean(account.feedKeyExpiresAt) };
}

/** Ends the keys that have expired, and stops counting a silent feed as live. */
export function lapseFeeds(ledger) {
  const isSilent = (account) =>
    Date.parse(ledger.now) - Date.parse(notesOn(ledger, account).postedAt) > SILENCE_ALLOWED;
  return ledger.commit(
    recordsOf(ledger.book, ACCOUNTS).flatMap((account) => {
      if (account.feedKeyExpiresAt && account.feedKeyExpiresAt <= ledger.now) {
        return [keyEnded(ledger, account)];
      }
      return account.live && isSilent(account)
        ? [accountWrite(ledger, account, { live: false })]
        : [];
    }),
  );
}

function refusedKey() {
  return new Refusal(401, "This feed key no longer works. Reconnect the account for a new one.");
}

/** `{ userId, accountId }` for the request's feed key, or a 401. */
export async function holderOfKey(app, request) {
  const bearer = bearerOf(request);
  if (!bearer) throw refusedKey();
  const keyHash = bearer.hash.toString("base64");
  const account = await app
    .readLedger(bearer.userId, async (ledger) => {
      const accounts = recordsOf(await ledger.load({ types: [ACCOUNTS] }), ACCOUNTS);
      const keyed = accounts.find((each) => notesOn(ledger, each).keyHash === keyHash);
      if (!keyed) return null;
      await lapseFeeds(ledger);
      return findRecord(ledger.book, ACCOUNTS, keyed.id);
    })
    .catch((error) => {
      throw error.statusCode === 401 ? refusedKey() : error;
    });
  if (!account?.feedKeyExpiresAt) throw refusedKey();
  return { userId: bearer.userId, accountId: account.id };
}
