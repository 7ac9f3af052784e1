// The confirmed book on disk: values for each shelf, and an index that lists them beside the cursor.
// A changed shelf is written under new keys and the index last, so a crash leaves the earlier state.
import { shiftMonth } from "../utils/calendar.js";
import { monthsOf, UNDATED } from "../utils/records/book.js";
import { fromColumns, toColumns } from "./columns.js";

const INDEX_KEY = "cache";
const SHELF_KEY_PREFIX = "shelf/";
const CACHE_VERSION = 1;
const RECORDS_PER_VALUE = 1500;
const MOST_LOOSE_RECORDS = 750;
/** Browsers hold about 5 million characters and Android 6 MB. The rest is left for the queue. */
const CACHE_ROOM = 3_800_000;

const NO_INDEX = { shelves: [], cursor: null, caughtUp: false, missingBefore: null };

function shelvesByPriority(book) {
  const types = Object.keys(book).sort((a, b) => (a === "transactions") - (b === "transactions"));
  return types.flatMap((type) => monthsOf(book, type).map((shelf) => ({ type, shelf })));
}

export function shelfFiles(values, { room = CACHE_ROOM, newId }) {
  let index = NO_INDEX;
  let isRecent;
  const entryOfRecords = new WeakMap();

  async function readShelf(entry, book) {
    const parts = await Promise.all(entry.keys.map(values.read));
    const records = parts.flatMap(fromColumns);
    entryOfRecords.set(records, entry);
    (book[entry.type] ??= {})[entry.shelf] = records;
  }

  async function readShelves(entries) {
    const book = {};
    const results = await Promise.allSettled(entries.map((entry) => readShelf(entry, book)));
    return { book, intact: results.every(({ status }) => status === "fulfilled") };
  }

  async function sealShelf(records, options) {
    const parts = [];
    for (let start = 0; start < records.length; start += RECORDS_PER_VALUE) {
      const part = toColumns(records.slice(start, start + RECORDS_PER_VALUE));
      parts.push(await values.seal(part, options));
    }
    return parts;
  }

  /** Null when the shelf needs more than the room that is left. */
  async function writeShelf(place, records, roomLeft) {
    const known = entryOfRecords.get(records);
    const stands = index.shelves.includes(known) && (place.loose || !known.loose);
    if (stands) return known.size <= roomLeft ? known : null;
    const parts = await sealShelf(records, place);
    const size = parts.reduce((sum, part) => sum + part.length, 0);
    if (size > roomLeft) return null;
    const keys = parts.map(() => SHELF_KEY_PREFIX + newId());
    for (const [number, key] of keys.entries()) await values.put(key, parts[number]);
    const entry = { ...place, keys, size };
    entryOfRecords.set(records, entry);
    return entry;
  }

  async function removeUnlisted() {
    const listed = new Set(index.shelves.flatMap(({ keys }) => keys));
    const shelfKeys = (await values.keys()).filter((key) => key.startsWith(SHELF_KEY_PREFIX));
    await values.remove(shelfKeys.filter((key) => !listed.has(key)));
  }

  async function writeBook({ book, cursor, caughtUp, missingBefore }, limit) {
    const next = { version: CACHE_VERSION, cursor, caughtUp, missingBefore, shelves: [] };
    let used = 0;
    for (const place of shelvesByPriority(book)) {
      const roomLeft = place.type === "transactions" ? limit - used : Infinity;
      const records = book[place.type][place.shelf];
      // What a cold start waits for is left uncompressed, while it takes little of the room.
      const loose = isRecent(place) && records.length <= MOST_LOOSE_RECORDS && used < limit / 4;
      const entry = await writeShelf({ ...place, loose }, records, roomLeft);
      if (!entry) {
        next.missingBefore = shiftMonth(place.shelf, 1);
        break;
      }
      next.shelves.push(entry);
      used += entry.size;
    }
    await values.put(INDEX_KEY, await values.seal(next, { loose: !next.missingBefore }));
    index = next;
  }

  return {
    /** Reads what the first screen needs, and lists the rest for `readShelves`. */
    async open(firstRecentMonth) {
      const stored = await values.read(INDEX_KEY).catch(() => null);
      index = stored?.version === CACHE_VERSION ? stored : NO_INDEX;
      isRecent = ({ shelf }) => shelf === UNDATED || shelf >= firstRecentMonth;
      const { book, intact } = await readShelves(index.shelves.filter(isRecent));
      const { cursor, caughtUp, missingBefore } = index;
      return {
        recent: {
          book,
          cursor: intact ? cursor : null,
          caughtUp: caughtUp && intact,
          missingBefore,
        },
        older: index.shelves.filter((entry) => !isRecent(entry)),
      };
    },

    readShelves,

    /** Where the disk has less room than expected, keeps fewer months. Throws when none fit. */
    async save(cache) {
      for (let limit = room; ; limit = Math.floor(limit / 2)) {
        try {
          return await writeBook(cache, limit);
        } catch (error) {
          if (limit < room / 32) throw error;
        } finally {
          await removeUnlisted();
        }
      }
    },

    async erase() {
      index = NO_INDEX;
      await values.remove([INDEX_KEY]);
      await removeUnlisted();
    },
  };
}
