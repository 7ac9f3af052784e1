// Every query on the `records` table. Each is written so that only one index fits it, which keeps
// its cost from depending on the planner's statistics or on the length of a member's history.
import { sql } from "kysely";
import { shelfOf, UNDATED } from "../../utils/records/book.js";
import { RECORD_TYPES } from "../../utils/records/index.js";
import { oncePerKey } from "../../utils/remember.js";
import { openEntry, sealEntry } from "./entries.js";

// A shelf is stored as YYYYMM. Undated records sort as the newest, and tombstones have no shelf.
const UNDATED_SHELF = 999_999;
export const LOWEST_ID = "00000000-0000-0000-0000-000000000000";
const ROWS_PER_READ = 1000;
const COLUMNS = sql`type, id, shelf, change, sealed`;

export function shelfNumber(shelf) {
  return shelf === UNDATED ? UNDATED_SHELF : Number(shelf.replace("-", ""));
}

function lookupId({ keys }, type, value) {
  return value ? keys.keyedId(`lookup/${type}/${value}`) : null;
}

// The rows come back as one text, which both drivers read twice as fast as separate columns.
async function selectEntries(member, query, part = sql`0`) {
  const { rows } = await sql`
    select string_agg(
      concat_ws(' ', ${part}, type, id, coalesce(shelf, 0), change, encode(sealed, 'hex')), ','
    ) as lines from (${query}) as selected`.execute(member.db);
  return (rows[0].lines?.split(",") ?? []).map((line) => {
    const [from, type, id, shelf, change, hex] = line.split(" ");
    const { record, times, deletedAt, side } = openEntry(member.keys, type, id, hex);
    return {
      type,
      id,
      record,
      times,
      deletedAt,
      side,
      part: +from,
      shelf: +shelf,
      change: +change,
    };
  });
}

// A part of a read gives its query from a row onwards.
function wholeType(userId, type) {
  return ({ id = LOWEST_ID }) => sql`
    from records where user_id = ${userId} and type = ${type} and id >= ${id}
    and coalesce(shelf, 0) > 0 order by id limit ${sql.lit(ROWS_PER_READ)}`;
}

function spanOfShelves(userId, { type, from, through }) {
  return ({ shelf = from, id = LOWEST_ID }) => sql`
    from records where user_id = ${userId} and type || '' = ${type}
    and (shelf, type, id) >= (${shelf}, ${type}, ${id}) and shelf <= ${through}
    order by shelf, type, id limit ${sql.lit(ROWS_PER_READ)}`;
}

function singleRecords(userId, records) {
  return sql`
    from unnest(${records.map(({ type }) => type)}::text[], ${records.map(({ id }) => id)}::uuid[])
      as wanted (wanted_type, wanted_id),
    lateral (
      select * from records
      where user_id = ${userId} and type = wanted_type and id = wanted_id limit 1
    ) as found`;
}

/**
 * Whole types, spans of shelves (`{ type, from, through }`) and single records: one query, or for
 * a long read several, with a pause between them. An entry may come twice.
 */
export async function selectNeeded(member, { types, spans, records }) {
  const { userId } = member;
  const entries = [];
  let parts = [
    ...types.map((type) => wholeType(userId, type)),
    ...spans.map((span) => spanOfShelves(userId, span)),
  ].map((query) => ({ query, start: {} }));
  for (let done = 0; parts.length > 0 || done < records.length; done += ROWS_PER_READ) {
    if (done > 0) await member.pause();
    const some = records.slice(done, done + ROWS_PER_READ);
    const selects = parts
      .map(({ query, start }) => query(start))
      .concat(some.length > 0 ? singleRecords(userId, some) : [])
      .map((query, part) => sql`(select ${sql.lit(part)} as part, ${COLUMNS} ${query})`);
    const rows = await selectEntries(member, sql.join(selects, sql` union all `), sql`part`);
    entries.push(...rows);
    parts = parts
      .map(({ query }, part) => ({
        query,
        start: rows.filter((row) => row.part === part)[ROWS_PER_READ - 1],
      }))
      .filter(({ start }) => start);
  }
  return entries;
}

/** For each value, its entries, or those of the newest month that has any. */
export function selectByLookup(member, type, values, newestMonthOnly) {
  const matching = sql`from records where user_id = ${member.userId} and lookup = wanted.lookup`;
  const months = newestMonthOnly ? sql`and shelf = (select max(shelf) ${matching})` : sql``;
  const lookups = values.map((value) => lookupId(member, type, value));
  return selectEntries(
    member,
    sql`
      select found.* from unnest(${lookups}::uuid[]) as wanted (lookup),
      lateral (select ${COLUMNS} ${matching} ${months} offset 0) as found`,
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
      select ${COLUMNS} from records where user_id = ${member.userId} and change > 0 and change > ${since}
      order by change limit ${limit}`,
  );
}

/** Numbers the entries on from the member's last change, and moves that counter with them. */
export async function upsertEntries(member, entries) {
  const { userId, keys, lastChange } = member;
  const sealed = entries.map((entry) => sealEntry(keys, entry));
  const lookupIds = oncePerKey((type) => oncePerKey((value) => lookupId(member, type, value)));
  const lookupOf = ({ type, record }) =>
    record && lookupIds(type)(RECORD_TYPES[type].lookup?.(record));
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
