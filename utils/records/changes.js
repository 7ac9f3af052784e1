// A change is what a member asks for: `{ type, id, action, fields, updatedAt }`. The phone and the
// server turn it into the same writes, so an edit made offline looks as it will once it is synced.
import { FieldError } from "../FieldError.js";
import { findCategory } from "../ledger/categories.js";
import { findRecord, putting, recordsOf, removing } from "./book.js";
import { naturalId } from "./declare.js";
import { validated } from "./fields.js";
import { RECORD_TYPES } from "./index.js";

const READ_BY_EVERY_CHANGE = ["profiles", "categories"];

/** The id that a new record must have because its type allows one per key, or null. */
export function requiredId(type, fields) {
  const { naturalKey } = RECORD_TYPES[type];
  return naturalKey ? naturalId(type, naturalKey(fields)) : null;
}

/** What `writesFor` needs in its book: whole types, and single records as `{ type, id }`. */
export function needsOf(change, book) {
  const { type, id, action, fields } = change;
  const { reads, readsRecords, references, removesWith } = RECORD_TYPES[type];
  const referenced = Object.entries(references)
    .filter(([field]) => typeof fields[field] === "string")
    .map(([field, target]) => ({ type: target, id: fields[field].toLowerCase() }));
  const dependents = action === "delete" ? Object.keys(removesWith) : [];
  return {
    types: [...READ_BY_EVERY_CHANGE, ...reads(change), ...dependents],
    records: [{ type, id }, ...referenced, ...readsRecords(change, book)],
  };
}

/** The fields with their defaults, or a FieldError for the first that is wrong. */
export function validFields(type, fields) {
  return validated(RECORD_TYPES[type].schema, fields);
}

function checkReferences({ references }, record, { book, input }) {
  for (const [field, type] of Object.entries(references)) {
    if (!input[field]) continue;
    const id = record[field];
    if (type === "categories" ? findCategory(book, id) : findRecord(book, type, id)) continue;
    throw new FieldError(field, `That ${RECORD_TYPES[type].label} no longer exists.`);
  }
}

function savedRecord(declaration, { id, fields, updatedAt }, context) {
  const writable = declaration.writable[context.before ? "edit" : "create"];
  const given = writable.filter((field) => fields[field] !== undefined);
  context.input = Object.fromEntries(given.map((field) => [field, fields[field]]));
  const completed = { ...context.before, ...declaration.complete(context.input, context) };
  const record = { id, updatedAt, ...validFields(declaration.type, completed) };
  if ((requiredId(declaration.type, record) ?? id) !== id) {
    throw new FieldError("id", `This is not the id of that ${declaration.label}.`);
  }
  checkReferences(declaration, record, context);
  return record;
}

// A record's time never goes back, or a phone whose clock is behind would lose its next edit to it.
function touched(record, at) {
  return record.updatedAt > at ? record : { ...record, updatedAt: at };
}

function dependentsOf({ removesWith }, id, book) {
  return Object.entries(removesWith).flatMap(([type, field]) =>
    recordsOf(book, type)
      .filter((record) => record[field] === id)
      .map((record) => removing(type, record)),
  );
}

/**
 * The writes that carry out a change, its own first, or a FieldError that says why it is refused.
 * Creating a record that exists edits it, and deleting one that is gone does nothing.
 */
export function writesFor(book, change) {
  const { type, id, action, fields, updatedAt } = change;
  const declaration = RECORD_TYPES[type];
  if (!declaration.actions.includes(action)) {
    throw new FieldError("id", `You cannot ${action} this ${declaration.label}.`);
  }
  const before = findRecord(book, type, id);
  if (!before && action === "delete") return [];
  if (!before && action === "edit") {
    throw new FieldError("id", `This ${declaration.label} has been deleted.`);
  }
  const context = { book, before, input: fields, at: updatedAt };
  const record = action === "delete" ? null : savedRecord(declaration, change, context);
  declaration.guard(record, context);
  const followUps = declaration
    .followUps(record, context)
    .map((write) => (write.record ? putting(write.type, touched(write.record, updatedAt)) : write));
  return [
    { type, id, record },
    ...followUps,
    ...(record ? [] : dependentsOf(declaration, id, book)),
  ];
}

/**
 * Whether a change's `whole` brings its record back after an earlier deletion. A bank's row was
 * undone or merged, not deleted by the member: restoring it would count it twice.
 */
export function canRestore({ action, whole }) {
  return action === "edit" && Boolean(whole) && whole.source !== "feed";
}

/** The fields that differ from the record's, so that saving a form undoes no other phone's edit. */
export function changedFields(record, fields) {
  return Object.fromEntries(
    Object.entries(fields).filter(([name, value]) => value !== record[name]),
  );
}
