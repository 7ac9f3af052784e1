// The one write to the `records` table.
import { shelfOf } from "../../utils/records/book.js";
import { RECORD_TYPES } from "../../utils/records/index.js";
import { oncePerKey } from "../../utils/remember.js";
import { sealEntry } from "./entries.js";
import { columnsOf, lookupId, shelfNumber } from "./rows.js";

const ROWS_PER_STATEMENT = 500;

// One binary value cut by offsets goes in much faster than an array, which travels as hex text.
const UPSERT = `
  with counted as (update members set last_change = $2 + cardinality($4::text[]) where user_id = $1)
  insert into records (user_id, type, id, shelf, change, lookup, sealed)
  select $1, type, id, shelf, $2::bigint + place, lookup, substring($3::bytea from start for size)
  from unnest($4::text[], $5::uuid[], $6::integer[], $7::uuid[], $8::integer[], $9::integer[])
    with ordinality as given (type, id, shelf, lookup, start, size, place)
  on conflict (user_id, type, id) do update set
    shelf = excluded.shelf, change = excluded.change, lookup = excluded.lookup,
    sealed = excluded.sealed`;

function rowValuesOf(entries, keys, lookupOf) {
  const sealed = entries.map((entry) => sealEntry(keys, entry));
  let end = 1;
  return [
    Buffer.concat(sealed),
    ...columnsOf(entries, "type", "id"),
    entries.map(({ record }) => record && shelfNumber(shelfOf(record))),
    entries.map(lookupOf),
    sealed.map(({ length }) => (end += length) - length),
    sealed.map(({ length }) => length),
  ];
}

/**
 * Numbers the entries on from the member's last change, and moves that counter with them. The last
 * of them go with the transaction's next statement.
 */
export async function saveEntries(member, entries) {
  const lookupIds = oncePerKey((type) => oncePerKey((value) => lookupId(member, type, value)));
  const lookupOf = ({ type, record }) =>
    record && lookupIds(type)(RECORD_TYPES[type].lookup?.(record));
  if (entries.length > ROWS_PER_STATEMENT) member.beginLongWrite();
  for (let start = 0; start < entries.length; start += ROWS_PER_STATEMENT) {
    const some = entries.slice(start, start + ROWS_PER_STATEMENT);
    const values = [member.userId, member.lastChange];
    const seal = () => values.push(...rowValuesOf(some, member.keys, lookupOf));
    // These are sealed while those before them go in.
    if (start > 0) await member.pause(seal);
    else seal();
    member.pipeline.queue({ text: UPSERT, values });
    for (const entry of some) entry.change = ++member.lastChange;
  }
}
