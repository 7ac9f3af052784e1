import { sql } from "kysely";
import { LOWEST_ID } from "../records/rows.js";
import { addMasterKey } from "../sealing/keyFile.js";
import { INSTALLATION, installationOf, unlock } from "../sealing/keyring.js";
import { cipherOf } from "../sealing/keys.js";

const MEMBERS_PER_STATEMENT = 1000;

async function rewrapMembers(db, rewrap) {
  let after = LOWEST_ID;
  for (let count = 0; ;) {
    const { rows } = await sql`
      select user_id, wrapped_key from members where user_id > ${after}
      order by user_id limit ${MEMBERS_PER_STATEMENT}`.execute(db);
    if (rows.length === 0) return count;
    const ids = rows.map((member) => member.user_id);
    const keys = rows.map((member) => rewrap(member.user_id, member.wrapped_key));
    await sql`
      update members set wrapped_key = fresh.key
      from unnest(${ids}::uuid[], ${keys}::bytea[]) as fresh (id, key)
      where user_id = fresh.id and user_id = any (${ids}::uuid[])`.execute(db);
    after = ids.at(-1);
    count += rows.length;
  }
}

/**
 * The new key reaches the file before anything is wrapped with it, and the old one stays there, so
 * the server starts whenever this is interrupted. Returns the number of members.
 */
export function rotateMasterKey(database, keyFile) {
  return database.asOperator(async (db) => {
    await sql`lock table installation in exclusive mode`.execute(db);
    const { master: old, secret } = await unlock((await installationOf(db)).wrapped_key, keyFile);
    const fresh = cipherOf(await addMasterKey(keyFile));
    const wrapped = fresh.seal(INSTALLATION, secret);
    await db.updateTable("installation").set({ wrapped_key: wrapped }).execute();
    return rewrapMembers(db, (userId, key) => fresh.seal(userId, old.open(userId, key)));
  });
}
