// The one write to the `records` table.
import { shelfOf } from "../../utils/records/book.js";
import { RECORD_TYPES } from "../../utils/records/index.js";
import { oncePerKey } from "../../utils/remember.js";
import { sealEntry } from "./entries.js";
import { bytesOf } from "./room.js";
import { arrayOf, columnsOf, lookupId, shelfNumber } from "./rows.js";

const ROWS_PER_STATEMENT = 500;

/** A record that was taken to be new has a tombstone. The work is then done again, warily. */
export function metTombstone(error) {
  return error.constraint === "records_pkey";
}

// One binary value cut by offsets goes in much faster than an array, which travels as hex text.
const INSERT = `
  with counted as (update members set last_change = $9, stored_bytes = $10 where user_id = $1)
  insert into records (user_id, type, id, shelf, change, lookup, sealed)
  select $1, type, id, shelf, $9::bigint - cardinality($3::text[]) + place, lookup,
    substring($2::bytea from start for size)
  from unnest($3::text[], $4::uuid[], $5::integer[], $6::uuid[], $7::integer[], $8::integer[])
    with ordinality as given (type, id, shelf, lookup, start, size, place)`;

// A third slower, since it looks for each row first.
const UPSERT = `${INSERT}
  on conflict (user_id, type, id) do update set
    shelf = excluded.shelf, change = excluded.change, lookup = excluded.lookup,
    sealed = excluded.sealed`;

function statementFor(member, entries, lookupOf) {
  const sealed = entries.map((entry) => sealEntry(member.keys, entry));
  for (const [index, entry] of entries.entries()) {
    member.storedBytes += bytesOf(sealed[index]) - entry.bytes;
    entry.bytes = bytesOf(sealed[index]);
    entry.change = ++member.lastChange;
  }
  let end = 1;
  return {
    text: !member.wary && entries.every(({ isNew }) => isNew) ? INSERT : UPSERT,
    values: [
      member.userId,
      Buffer.concat(sealed),
      ...columnsOf(entries, "type", "id"),
      arrayOf(entries.map(({ record }) => record && shelfNumber(shelfOf(record)))),
      arrayOf(entries.map(lookupOf)),
      arrayOf(sealed.map(({ length }) => (end += length) - length)),
      arrayOf(sealed.map(({ length }) => length)),
      member.lastChange,
      member.storedBytes,
    ],
  };
}

/**
 * Numbers the entries on from the member's last change, and moves their counters along. The last
 * of them go with the transaction's next statement.
 */
export async function saveEntries(member, entries) {
  const lookupIds = oncePerKey((type) => oncePerKey((value) => lookupId(member, type, value)));
  const lookupOf = ({ type, record }) =>
    record && lookupIds(type)(RECORD_TYPES[type].lookup?.(record));
  if (entries.length > ROWS_PER_STATEMENT) member.beginLongWrite();
  for (let start = 0; start < entries.length; start += ROWS_PER_STATEMENT) {
    const some = entries.slice(start, start + ROWS_PER_STATEMENT);
    const seal = () => statementFor(member, some, lookupOf);
    // These are sealed while those before them go in.
    member.pipeline.queue(start > 0 ? await member.pause(seal) : seal());
  }
}
