// Every read of the `records` table. Each is written so that only one index fits it, which keeps
// its cost from depending on the planner's statistics or on the length of a member's history.
import { UNDATED } from "../../utils/records/book.js";
import { openEntry } from "./entries.js";
import { bytesOf } from "./room.js";

// A shelf is stored as YYYYMM. Undated records sort as the newest, and tombstones have no shelf.
const UNDATED_SHELF = 999_999;
export const LOWEST_ID = "00000000-0000-0000-0000-000000000000";
const ROWS_PER_READ = 500;
const COLUMNS = "type, id, shelf, change, sealed";

export function shelfNumber(shelf) {
  return shelf === UNDATED ? UNDATED_SHELF : Number(shelf.replace("-", ""));
}

export function lookupId({ keys }, type, value) {
  return value ? keys.keyedId(`lookup/${type}/${value}`) : null;
}

/** As PostgreSQL reads an array of numbers, ids or types' names. The client's own way is slower. */
export function arrayOf(values) {
  return `{${JSON.stringify(values).slice(1, -1)}}`;
}

/** One array for each of the fields, as `unnest` takes them. */
export function columnsOf(items, ...fields) {
  return fields.map((field) => arrayOf(items.map((item) => item[field])));
}

// The rows come back as one text, which is read twice as fast as separate columns.
function asLines(query, part = "0") {
  return `
    select string_agg(
      concat_ws(' ', ${part}, type, id, coalesce(shelf, 0), change, encode(sealed, 'base64')), ','
    ) as lines from (${query}) as selected`;
}

/** `$1` is the member's id, and the values follow it. `meanwhile()` runs while they are read. */
async function selectRows({ pipeline, userId }, text, values, meanwhile) {
  pipeline.queue({ text, values: [userId, ...values] });
  const [{ lines }] = (await pipeline.send(meanwhile)).rows;
  return (lines?.split(",") ?? []).map((line) => {
    const [part, type, id, shelf, change, base64] = line.split(" ");
    return { part: +part, type, id, shelf: +shelf, change: +change, base64 };
  });
}

function opened({ keys }, rows) {
  return rows.map(({ type, id, shelf, change, base64 }) => {
    const sealed = Buffer.from(base64, "base64");
    const { record, times, deletedAt, side } = openEntry(keys, type, id, sealed);
    return { type, id, record, times, deletedAt, side, shelf, change, bytes: bytesOf(sealed) };
  });
}

async function selectEntries(member, query, values) {
  return opened(member, await selectRows(member, asLines(query), values));
}

// Whole types and spans of shelves are the parts of a read. Each gives its rows from one onwards.
const NEEDED = asLines(
  `
  select part, found.* from unnest($2::integer[], $3::text[], $4::uuid[])
    as wanted (part, wanted_type, first_id),
  lateral (
    select ${COLUMNS} from records where user_id = $1 and type = wanted_type and id >= first_id
    and coalesce(shelf, 0) > 0 order by id limit ${ROWS_PER_READ}
  ) as found
  union all
  select -1, found.* from unnest($5::text[], $6::uuid[]) as wanted (wanted_type, wanted_id),
  lateral (
    select ${COLUMNS} from records where user_id = $1 and type = wanted_type and id = wanted_id limit 1
  ) as found
  union all
  select part, found.* from unnest($7::integer[], $8::text[], $9::uuid[], $10::integer[], $11::integer[])
    as wanted (part, wanted_type, first_id, first_shelf, last_shelf),
  lateral (
    select ${COLUMNS} from records where user_id = $1 and type || '' = wanted_type
    and (shelf, type, id) >= (first_shelf, wanted_type, first_id) and shelf <= last_shelf
    order by shelf, type, id limit ${ROWS_PER_READ}
  ) as found`,
  "part",
);

/**
 * Whole types, spans of shelves (`{ type, shelf, through }`) and single records: one query, or for
 * a long read several, with a pause between them. An entry may come twice.
 */
export async function selectNeeded(member, { types, spans, records }) {
  const entries = [];
  let rows = [];
  const openRows = () => entries.push(...opened(member, rows));
  let parts = [...types.map((type) => ({ type })), ...spans].map((wanted, part) => ({
    ...wanted,
    part,
    id: LOWEST_ID,
  }));
  for (let done = 0; parts.length > 0 || done < records.length; done += ROWS_PER_READ) {
    if (done > 0) await member.pause();
    const [whole, spanned] = [false, true].map((is) =>
      parts.filter((each) => "through" in each === is),
    );
    const values = [
      ...columnsOf(whole, "part", "type", "id"),
      ...columnsOf(records.slice(done, done + ROWS_PER_READ), "type", "id"),
      ...columnsOf(spanned, "part", "type", "id", "shelf", "through"),
    ];
    // The last rows are opened while the next are read.
    rows = await selectRows(member, NEEDED, values, openRows);
    parts = parts.flatMap((each) => {
      const last = rows.filter(({ part }) => part === each.part)[ROWS_PER_READ - 1];
      return last ? { ...each, id: last.id, shelf: last.shelf } : [];
    });
  }
  openRows();
  return entries;
}

/** For each value, its entries, or those of the newest month that has any. */
export function selectByLookup(member, type, values, newestMonthOnly) {
  const matching = "from records where user_id = $1 and lookup = wanted.lookup";
  const months = newestMonthOnly ? `and shelf = (select max(shelf) ${matching})` : "";
  const query = `
    select found.* from unnest($2::uuid[]) as wanted (lookup),
    lateral (select ${COLUMNS} ${matching} ${months} offset 0) as found`;
  const lookups = values.map((value) => lookupId(member, type, value));
  return selectEntries(member, query, [arrayOf(lookups)]);
}

/** Live entries, newest shelf first, that come after the position `{ shelf, type, id }`. */
export function selectShelved(member, { type, after, limit }) {
  const position = after ? [after.shelf, after.type, after.id] : [];
  const query = `
    select ${COLUMNS} from records where user_id = $1 and shelf is not null
    ${after ? "and (shelf, type, id) < ($3, $4, $5)" : ""}
    ${type ? `and type = $${position.length + 3}` : ""}
    order by shelf desc, type desc, id desc limit $2`;
  return selectEntries(member, query, [limit, ...position, ...(type ? [type] : [])]);
}

export async function countShelved({ pipeline, userId }) {
  const text = "select count(*) from records where user_id = $1 and shelf is not null";
  return Number((await pipeline.query({ text, values: [userId] })).rows[0].count);
}

export function selectChanged(member, { since, limit }) {
  const query = `
    select ${COLUMNS} from records where user_id = $1 and change > 0 and change > $2
    order by change limit $3`;
  return selectEntries(member, query, [since, limit]);
}
