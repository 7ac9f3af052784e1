// A book is a member's records: `{ [type]: { [shelf]: records } }`. A dated record's shelf is its
// month. Books are immutable, and a write replaces only the shelves that it touches, so whatever
// was worked out from the other shelves stays valid.
import { monthOf } from "../calendar.js";
import { ascending, groupBy } from "../collections.js";
import { oncePerObject } from "../remember.js";

export const EMPTY_BOOK = Object.freeze({});
export const UNDATED = "undated";

const NO_SHELVES = Object.freeze({});
const NO_RECORDS = Object.freeze([]);

export function shelfOf(record) {
  return record.date ? monthOf(record.date) : UNDATED;
}

/** Keeps its identity until a record of the type changes. */
export function shelvesOf(book, type) {
  return book[type] ?? NO_SHELVES;
}

/** One month's records, newest first. */
export function recordsIn(book, type, month) {
  return shelvesOf(book, type)[month] ?? NO_RECORDS;
}

const shelfNames = oncePerObject((shelves) => Object.keys(shelves).sort().reverse());

/** The months that hold records of a dated type, newest first. */
export function monthsOf(book, type) {
  return shelfNames(shelvesOf(book, type));
}

const flattened = oncePerObject((shelves) =>
  [].concat(...shelfNames(shelves).map((shelf) => shelves[shelf])),
);

/** Every record of a type, newest first. Its cost grows with history: prefer `recordsIn`. */
export function recordsOf(book, type) {
  return flattened(shelvesOf(book, type));
}

export const byId = oncePerObject(
  (records) => new Map(records.map((record) => [record.id, record])),
);

export function findRecord(book, type, id) {
  if (!id) return null;
  for (const shelf of monthsOf(book, type)) {
    const record = byId(book[type][shelf]).get(id);
    if (record) return record;
  }
  return null;
}

function newestFirst(a, b) {
  return (
    ascending(b.date, a.date) ||
    ascending(b.postedAt ?? b.at ?? "", a.postedAt ?? a.at ?? "") ||
    ascending(a.id, b.id)
  );
}

function holdsAny(records, written) {
  if (written.size > records.length) return records.some(({ id }) => written.has(id));
  const held = byId(records);
  for (const id of written.keys()) if (held.has(id)) return true;
  return false;
}

function reshelve(shelves, writes) {
  const written = new Map(writes.map(({ id, record }) => [id, record]));
  const next = { ...shelves };
  // Most edits are to recent records, and then the older shelves are never looked into.
  let unfound = written.size;
  for (const shelf of shelfNames(shelves)) {
    if (unfound === 0) break;
    const records = shelves[shelf];
    if (!holdsAny(records, written)) continue;
    next[shelf] = records.filter(({ id }) => !written.has(id));
    unfound -= records.length - next[shelf].length;
    if (next[shelf].length === 0) delete next[shelf];
  }
  for (const [shelf, records] of groupBy([...written.values()].filter(Boolean), shelfOf)) {
    next[shelf] = records.concat(next[shelf] ?? []).sort(newestFirst);
  }
  return next;
}

/** A write is `{ type, id, record }`, and a null record is a deletion. The last for an id wins. */
export function applyWrites(book, writes) {
  if (writes.length === 0) return book;
  const next = { ...book };
  for (const [type, ofType] of groupBy(writes, (write) => write.type)) {
    next[type] = reshelve(shelvesOf(book, type), ofType);
  }
  return next;
}

export function putting(type, record) {
  return { type, id: record.id, record };
}

export function removing(type, { id }) {
  return { type, id, record: null };
}
