// One member's records inside one transaction: the only way in which records are read or written.
//
//   app.writeLedger(userId, async (ledger) => { … })   holds the member's lock; all or nothing
//   app.readLedger(userId, async (ledger) => { … })    takes no lock; if the work turns out to
//                                                      write, it is run again from the start
//
// Inside, query other tables through `ledger.db` (read it anew each time), never `app.database`.
import { FieldError } from "../../utils/FieldError.js";
import { applyWrites, EMPTY_BOOK } from "../../utils/records/book.js";
import { needsOf, writesFor } from "../../utils/records/changes.js";
import { RECORD_TYPES } from "../../utils/records/index.js";
import { takingTurns } from "../turns.js";
import { attempt } from "./attempt.js";
import { asStored, keyOf } from "./entries.js";
import { later, timesAfter, winningPart } from "./lastWins.js";
import { isFull, noRoom } from "./room.js";
import { selectByLookup, selectNeeded, shelfNumber } from "./rows.js";
import { saveEntries } from "./saving.js";

const UUID = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;

export function isId(text) {
  return UUID.test(text);
}

export class Ledger {
  /** What is known of each record that was asked for or written. Null when it never existed. */
  #entries = new Map();
  #wholeTypes = new Set();
  #unsaved = new Map();
  #unshelved = [];
  #book = EMPTY_BOOK;
  #report;
  #megabytes;

  /**
   * `member` is an open MemberTransaction. `report(error)` logs a rule that failed, and `megabytes`
   * is what a member may store.
   */
  constructor(member, now, { report, megabytes }) {
    this.#report = report;
    this.#megabytes = megabytes;
    this.member = member;
    this.userId = member.userId;
    /** The transaction's time, as an ISO instant. */
    this.now = now;
    this.turns = takingTurns(() => this.pause());
  }

  /** Kysely, inside the transaction and the member's row-level scope. */
  get db() {
    return this.member.pipeline.db;
  }

  /** Everything loaded so far, with this transaction's writes on top. */
  get book() {
    this.#book = applyWrites(this.#book, this.#unshelved.splice(0));
    return this.#book;
  }

  /** Then `apply` refuses all but deletions. Work that adds records by `commit` calls `checkRoom`. */
  get isFull() {
    return isFull(this.member, this.#megabytes);
  }

  checkRoom() {
    if (this.isFull) throw noRoom(this.#megabytes);
  }

  /** A UUID that is the same for the same text and member, and gives the text away to no one. */
  keyedId(text) {
    return this.member.keys.keyedId(text);
  }

  /**
   * Adds to the book in one query, and returns it. Types and records are never fetched twice.
   *
   *   load({
   *     types: ["profiles"],                                             every record of a type
   *     months: [{ type: "transactions", from: "2026-01", through }],    either end may be left out
   *     records: [{ type, id }],
   *   })
   */
  async load(needs) {
    await this.#fetch(needs);
    return this.book;
  }

  /** The server-only value kept with a record that has been loaded. */
  sideOf(type, id) {
    return this.#entries.get(keyOf({ type, id }))?.side;
  }

  /** Loads and returns the records whose declaration's `lookup(record)` gives one of the values. */
  async loadByLookup(type, values, { newestMonthOnly = false } = {}) {
    if (values.length === 0) return [];
    await this.save();
    const found = await selectByLookup(this.member, type, [...new Set(values)], newestMonthOnly);
    this.#keep(found);
    return found.map(({ record }) => record);
  }

  /** What `apply` will load, for a caller that can fetch it along with something else. */
  needsOf(changes) {
    const needs = changes.flatMap(
      (change) => attempt(() => needsOf(change, this.book)).value ?? [],
    );
    return {
      types: needs.flatMap(({ types }) => types),
      records: needs.flatMap(({ records }) => records),
    };
  }

  /**
   * Carries out a member's changes in order. Each gives `{ record }` (null once deleted) or
   * `{ error }`; a refused one writes nothing. A change without `updatedAt` is made now.
   */
  async apply(changes) {
    this.member.checkWritable();
    await this.#fetch(this.needsOf(changes));
    const outcomes = [];
    for (const change of changes) outcomes.push(await this.#applyChange(change));
    return outcomes;
  }

  /** `apply` for one change: returns its record, or throws its FieldError. */
  async applyOne(change) {
    const [{ record, error }] = await this.apply([change]);
    if (error) throw error;
    return record;
  }

  /**
   * Stores the server's own writes, `{ type, id, record, side }`, unchecked and stamped now.
   *
   * `side` is any JSON. It is sealed with the record, never syncs, and stays until it is replaced
   * or the record is deleted. Leave `record` out to set only `side`. For values that belong to no
   * record, use an undeclared type of your own (in kebab case), and load them by id. `isNew` on a
   * write promises that no such record stands, which saves looking for it. If one did once, the
   * whole work may be run again.
   */
  async commit(writes) {
    if (writes.length === 0) return;
    this.member.checkWritable();
    await this.#fetch({
      records: writes.filter(({ type, isNew }) => !isNew && !this.#wholeTypes.has(type)),
    });
    await this.turns.inTurns(writes, (write) => this.#put(write, this.now));
  }

  /**
   * Lets other members' requests run; long work calls it through `turns`.
   * Records stay all or nothing, but on the embedded database it commits writes to other tables.
   */
  pause() {
    return this.member.pause();
  }

  /** Makes what has been written visible to queries. The transaction does so itself as it ends. */
  save() {
    const entries = [...this.#unsaved.values()];
    this.#unsaved.clear();
    return saveEntries(this.member, entries);
  }

  /** The entries that this transaction has saved, as a read would give them. */
  savedEntries() {
    const isOwn = (entry) => entry?.change > this.member.foundChange;
    return [...this.#entries.values()].filter(isOwn).map(asStored);
  }

  async #fetch({ types = [], months = [], records = [] }) {
    const isNew = (type) => !this.#wholeTypes.has(type);
    const unknown = records.filter((each) => !this.#entries.has(keyOf(each)) && isId(each.id));
    const needed = {
      types: [...new Set(types)].filter(isNew),
      spans: months
        .filter(({ type }) => isNew(type))
        .map(({ type, from = "0000-01", through = "9998-12" }) => ({
          type,
          shelf: shelfNumber(from),
          through: shelfNumber(through),
        })),
      records: unknown,
    };
    if (Object.values(needed).every((list) => list.length === 0)) return;
    this.#keep(await selectNeeded(this.member, needed));
    for (const type of needed.types) this.#wholeTypes.add(type);
    for (const key of unknown.map(keyOf)) if (!this.#entries.has(key)) this.#entries.set(key, null);
  }

  #keep(entries) {
    for (const entry of entries) {
      if (this.#entries.has(keyOf(entry))) continue;
      this.#entries.set(keyOf(entry), entry);
      if (entry.record) this.#unshelved.push(entry);
    }
  }

  async #applyChange(asked) {
    const entry = this.#entries.get(keyOf(asked));
    const change = winningPart(asked, entry, this.now);
    if (!change) return { record: entry.record };
    if (this.isFull && change.action !== "delete") return { error: noRoom(this.#megabytes) };
    // What a change needs can depend on those before it, and on its own record.
    await this.#fetch(this.needsOf([change]));
    const { value: writes, error } = attempt(() => writesFor(this.book, change));
    if (error) return { error: this.#asRefusal(error) };
    if (writes.length === 0) return { record: null };
    const [own, ...others] = writes;
    this.#put(own, change.updatedAt, timesAfter(change, entry, own.record));
    await this.#fetch({ records: others.filter(({ type }) => !this.#wholeTypes.has(type)) });
    for (const write of others) this.#put(write, change.updatedAt);
    return { record: this.#entries.get(keyOf(change)).record };
  }

  // A change that trips a rule would otherwise block its phone's queue for good.
  #asRefusal(error) {
    if (error instanceof FieldError) return error;
    this.#report(error);
    return new FieldError("id", "This change could not be understood.");
  }

  #put({ type, id, record, side, isNew = false }, at, timing) {
    const key = keyOf({ type, id });
    const before = this.#entries.get(key);
    const kept = record === null ? undefined : before;
    const entry = {
      type,
      id,
      // A record's time never goes back, so an edit stamped after it beats every field's time.
      record: record
        ? { ...record, updatedAt: later(at, before?.record?.updatedAt) }
        : (kept?.record ?? null),
      times: timing?.times ?? kept?.times,
      deletedAt: record ? undefined : (timing?.deletedAt ?? kept?.deletedAt),
      side: side === undefined ? kept?.side : side,
      change: 0,
      bytes: before?.bytes ?? 0,
      isNew: isNew && !before,
    };
    this.#entries.set(key, entry);
    this.#unsaved.set(key, entry);
    if (record !== undefined && type in RECORD_TYPES) this.#unshelved.push(entry);
  }
}
