// The `records` table. A row's `sealed` holds an entry: `{ record, times, deletedAt, side }`.
import { sql } from "kysely";
import { shelfOf, UNDATED } from "../../utils/records/book.js";
import { RECORD_TYPES } from "../../utils/records/index.js";

// A shelf is stored as YYYYMM. Undated records sort as the newest, and tombstones have no shelf.
const UNDATED_SHELF = 999_999;
const COLUMNS = sql`type, id, shelf, change, sealed`;

export function shelfNumber(shelf) {
  return shelf === UNDATED ? UNDATED_SHELF : Number(shelf.replace("-", ""));
}

export function keyOf({ type, id }) {
  return `${type}/${id}`;
}

function lookupId({ keys }, type, value) {
  return value ? keys.keyedId(`lookup/${type}/${value}`) : null;
}

async function selectEntries(member, query) {
  const { rows } = await query.execute(member.db);
  return rows.map(({ type, id, shelf, change, sealed }) => ({
    type,
    id,
    shelf,
    change: Number(change),
    ...member.keys.open(`${type}/${id}`, sealed),
  }));
}

/** One query for whole types, spans of shelves (`{ type, from, through }`) and single records. */
export function selectNeeded(member, { types, spans, records }) {
  const own = sql`select ${COLUMNS} from records where user_id = ${member.userId}`;
  const parts = [
    ...types.map((type) => sql`${own} and type = ${type} and coalesce(shelf, 0) > 0`),
    ...spans.map(
      ({ type, from, through }) =>
        sql`${own} and type = ${type} and shelf between ${from} and ${through}`,
    ),
  ];
  if (records.length > 0) {
    parts.push(sql`
      select found.* from unnest(
        ${records.map(({ type }) => type)}::text[], ${records.map(({ id }) => id)}::uuid[]
      ) as wanted (type, id),
      lateral (${own} and type = wanted.type and id = wanted.id limit 1) as found`);
  }
  return selectEntries(member, sql.join(parts, sql` union all `));
}

/** For each value, the entries of the newest month that has any. */
export function selectByLookup(member, type, values) {
  const matching = sql`from records where user_id = ${member.userId} and lookup = wanted.lookup`;
  const lookups = values.map((value) => lookupId(member, type, value));
  return selectEntries(
    member,
    sql`
      select found.* from unnest(${lookups}::uuid[]) as wanted (lookup),
      lateral (select ${COLUMNS} ${matching} and shelf = (select max(shelf) ${matching}) offset 0) as found`,
  );
}

/** Live entries, newest shelf first, that come after the position `{ shelf, type, id }`. */
export function selectShelved(member, { type, after, limit }) {
  return selectEntries(
    member,
    sql`
      select ${COLUMNS} from records
      where user_id = ${member.userId} and shelf is not null
      ${type ? sql`and type = ${type}` : sql``}
      ${after ? sql`and (shelf, type, id) < (${after.shelf}, ${after.type}, ${after.id})` : sql``}
      order by shelf desc, type desc, id desc limit ${limit}`,
  );
}

export async function countShelved({ db, userId }) {
  const { rows } = await sql`
    select count(*) from records where user_id = ${userId} and shelf is not null`.execute(db);
  return Number(rows[0].count);
}

export function selectChanged(member, { since, limit }) {
  return selectEntries(
    member,
    sql`
      select ${COLUMNS} from records where user_id = ${member.userId} and change > ${since}
      order by change limit ${limit}`,
  );
}

/** Numbers the entries on from the member's last change, and moves that counter with them. */
export async function upsertEntries(member, entries) {
  const { userId, keys, lastChange } = member;
  const sealed = entries.map(({ type, id, record, times, deletedAt, side }) =>
    keys.seal(`${type}/${id}`, { record, times, deletedAt, side }),
  );
  const lookupOf = ({ type, record }) =>
    record && lookupId(member, type, RECORD_TYPES[type].lookup?.(record));
  // One binary value cut by offsets goes in much faster than an array, which travels as hex text.
  let end = 1;
  const starts = sealed.map(({ length }) => (end += length) - length);
  await sql`
    with counted as (
      update members set last_change = ${lastChange + entries.length} where user_id = ${userId}
    )
    insert into records (user_id, type, id, shelf, change, lookup, sealed)
    select ${userId}, type, id, shelf, ${lastChange}::bigint + place, lookup,
      substring(${Buffer.concat(sealed)}::bytea from start for size)
    from unnest(
      ${entries.map(({ type }) => type)}::text[],
      ${entries.map(({ id }) => id)}::uuid[],
      ${entries.map(({ record }) => record && shelfNumber(shelfOf(record)))}::integer[],
      ${entries.map(lookupOf)}::uuid[],
      ${starts}::integer[],
      ${sealed.map(({ length }) => length)}::integer[]
    ) with ordinality as given (type, id, shelf, lookup, start, size, place)
    on conflict (user_id, type, id) do update set
      shelf = excluded.shelf, change = excluded.change, lookup = excluded.lookup,
      sealed = excluded.sealed`.execute(member.db);
  member.lastChange += entries.length;
}
