// What the REST routes do with one record. Fields come and go in decimals.
import { randomUUID } from "node:crypto";
import { isDeepStrictEqual } from "node:util";
import { BUILT_IN_CATEGORIES } from "../../constants/categories.js";
import { findRecord } from "../../utils/records/book.js";
import { requiredId } from "../../utils/records/changes.js";
import { inDecimals, inHundredths } from "../../utils/records/decimals.js";
import { RECORD_TYPES } from "../../utils/records/index.js";
import { notFound } from "../errors.js";
import { attempt } from "./attempt.js";

export function builtInsOf(type) {
  return type === "categories" ? BUILT_IN_CATEGORIES : [];
}

/** The records as the API shows them. */
export async function shown(ledger, type, records) {
  const book = await ledger.load({ types: RECORD_TYPES[type].presentReads });
  return records.map((record) => ({ userId: ledger.userId, ...inDecimals(type, record, book) }));
}

export async function shownOne(ledger, type, record) {
  return (await shown(ledger, type, [record]))[0];
}

/** The member's record, or a 404. */
export async function ownRecord(ledger, type, givenId) {
  const id = givenId.toLowerCase();
  const record =
    findRecord(await ledger.load({ records: [{ type, id }] }), type, id) ??
    builtInsOf(type).find((builtIn) => builtIn.id === id);
  if (!record) throw notFound(RECORD_TYPES[type].label);
  return record;
}

export function createFromBody(ledger, type, { id, updatedAt, ...given }) {
  const fields = inHundredths(type, given);
  // A key too odd to make an id from is refused further in, by its field's name.
  const newId = id ?? attempt(() => requiredId(type, fields)).value ?? randomUUID();
  return ledger.applyOne({ type, id: newId, action: "create", fields, updatedAt });
}

/**
 * Only fields that differ are applied, so sending a record back whole marks nothing else as the
 * member's choice. Naming a field with the value that it already has confirms that value.
 */
export async function editFromBody(ledger, type, record, { id, updatedAt, ...given }) {
  const { fields: declared } = RECORD_TYPES[type];
  const current = await shownOne(ledger, type, record);
  const named = Object.entries(given).filter(([name]) => Object.hasOwn(declared, name));
  const differing = named.filter(([name, value]) => !isDeepStrictEqual(value, current[name]));
  const confirmed = id ? [] : named.filter(([name, value]) => value === record[name]);
  const applied = differing.length > 0 ? differing : confirmed;
  if (applied.length === 0) return record;
  const fields = inHundredths(type, Object.fromEntries(applied));
  return ledger.applyOne({ type, id: record.id, action: "edit", fields, updatedAt });
}
