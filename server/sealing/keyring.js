// The master key seals nothing but other keys: one for the installation's lookups, and one for
// each member. Rotating it rewraps those and leaves every record as it is.
import { randomBytes, randomUUID } from "node:crypto";
import { sql } from "kysely";
import { SetupError } from "../errors.js";
import { addMasterKey, readMasterKeys } from "./keyFile.js";
import { cipherOf, KEY_BYTES, keyedIdsOf, memberKeysOf, newMemberSecret } from "./keys.js";

export const INSTALLATION = "installation";

export function installationOf(db) {
  const noData = () => new SetupError("No server has stored anything in this database.");
  return db.selectFrom("installation").selectAll().executeTakeFirstOrThrow(noData);
}

/** The master key that opens an installation's wrapped key, and what it finds inside. */
export async function unlock(wrappedKey, keyFile) {
  const keys = await readMasterKeys(keyFile);
  for (const master of keys.map(cipherOf)) {
    try {
      return { master, secret: master.open(INSTALLATION, wrappedKey) };
    } catch {
      // The next key may fit.
    }
  }
  const problem = keys.length === 0 ? "is missing" : "is not the one that sealed this data";
  throw new SetupError(
    `The master key at ${keyFile} ${problem}. Put the right file back, or set KEY_FILE to it. ` +
      "The data cannot be read without it.",
  );
}

async function lockedInstallation(db, keyFile) {
  await sql`lock table installation in exclusive mode`.execute(db);
  const existing = await db.selectFrom("installation").selectAll().executeTakeFirst();
  if (existing) return existing;
  const [key = await addMasterKey(keyFile)] = await readMasterKeys(keyFile);
  const wrapped = cipherOf(key).seal(INSTALLATION, randomBytes(KEY_BYTES));
  const created = { wrapped_key: wrapped, epoch: randomUUID() };
  await db.insertInto("installation").values(created).execute();
  return created;
}

/** Makes the master key only when the database has never been sealed with one. */
export async function openKeyring(database, keyFile) {
  const installation = await database.asOperator((db) => lockedInstallation(db, keyFile));
  const { master, secret } = await unlock(installation.wrapped_key, keyFile);
  return {
    /** Changes when a backup is restored, which voids every sync cursor. */
    epoch: installation.epoch,
    keyedId: keyedIdsOf(secret),
    memberKeys: ({ user_id, wrapped_key }) =>
      memberKeysOf(user_id, master.open(user_id, wrapped_key)),
    async newWrappedKey(db, userId) {
      // A server left running through a rotation must not wrap keys with the retired master key.
      const current = await db.selectFrom("installation").selectAll().forShare().executeTakeFirst();
      master.open(INSTALLATION, current.wrapped_key);
      return master.seal(userId, newMemberSecret());
    },
  };
}
