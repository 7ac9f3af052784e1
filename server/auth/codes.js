// One-time codes. A subject, the keyed id of what the code proves, has one code at a time.
import { randomInt } from "node:crypto";
import { z } from "zod";
import { FULL_DAY_MS, MINUTE_MS } from "../../utils/durations.js";
import { FieldError } from "../../utils/FieldError.js";
import { countAttempt, uncountAttempt } from "./limits.js";

export const CODE_MINUTES = 10;
const WRONG_TRIES = 5;
// Signing in clears these, so they count only codes that went unanswered.
const CODES_PER_EMAIL = [
  { kind: "codes", most: 5, period: 15 * MINUTE_MS },
  { kind: "codes-a-day", most: 12, period: FULL_DAY_MS },
];

const SIX_DIGITS = "Enter the 6 digits of the code.";
export const codeField = z
  .string(SIX_DIGITS)
  .overwrite((text) => text.replace(/[\s-]/g, ""))
  .regex(/^\d{6}$/, SIX_DIGITS);

export function randomCode() {
  return String(randomInt(1_000_000)).padStart(6, "0");
}

function hashOf({ keyring }, subject, code) {
  return keyring.keyedId(`code/${subject}/${code}`);
}

/** The last code stays good until `send(code)` has succeeded. */
export async function issueCode(app, { subject, emailId, send }) {
  await countAttempt(app, emailId, CODES_PER_EMAIL);
  const code = app.newCode();
  try {
    await send(code);
  } catch (error) {
    await uncountAttempt(app, emailId);
    throw error;
  }
  const fresh = {
    code_hash: hashOf(app, subject, code),
    wrong_tries: 0,
    expires_at: new Date(app.now() + CODE_MINUTES * MINUTE_MS),
  };
  await app.database.inScope(subject, (db) =>
    db
      .insertInto("codes")
      .values({ subject, ...fresh })
      .onConflict((conflict) => conflict.column("subject").doUpdateSet(fresh))
      .execute(),
  );
}

async function problemWith(app, db, subject, code) {
  const own = (query) => query.where("subject", "=", subject);
  const stored = await own(db.selectFrom("codes")).selectAll().forUpdate().executeTakeFirst();
  if (!stored || stored.expires_at <= app.now() || stored.wrong_tries >= WRONG_TRIES) {
    return "That code is no longer valid. Ask for a new one.";
  }
  if (stored.code_hash === hashOf(app, subject, code)) {
    await own(db.deleteFrom("codes")).execute();
    return null;
  }
  const wrongTries = stored.wrong_tries + 1;
  await own(db.updateTable("codes")).set({ wrong_tries: wrongTries }).execute();
  return wrongTries < WRONG_TRIES
    ? "That code is not right. Check it and try again."
    : "That was wrong too many times. Ask for a new code.";
}

/** Uses the code up and runs `work(db)` in the same transaction, or answers 422. */
export async function redeemCode(app, { subject, code }, work) {
  // The transaction must commit for a wrong try to count, so the refusal is thrown after it.
  const { problem, result } = await app.database.inScope(subject, async (db) => {
    const found = await problemWith(app, db, subject, code);
    return found ? { problem: found } : { result: await work(db) };
  });
  if (problem) throw new FieldError("code", problem);
  return result;
}
