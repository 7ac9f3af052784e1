// An entry is what a row of `records` seals: `{ record, times, deletedAt, side }`.
// Blank fields are left out, which nearly halves a transaction. Opening fills in every default,
// so a field that is added with one needs no migration.
import { RECORD_TYPES } from "../../utils/records/index.js";
import { oncePerKey } from "../../utils/remember.js";

const defaultsOf = oncePerKey((type) => {
  const fields = Object.entries(RECORD_TYPES[type]?.fields ?? {});
  const defaults = fields.map(([name, field]) => [name, field.safeParse().data]);
  return { id: null, updatedAt: null, ...Object.fromEntries(defaults) };
});

function isBlank(value, blank) {
  if (Array.isArray(blank)) return blank.length === 0 && value?.length === 0;
  return value === undefined || (!value && value === blank);
}

function withoutBlanks(type, record) {
  const defaults = defaultsOf(type);
  const kept = {};
  for (const name in record) {
    if (name !== "id" && !isBlank(record[name], defaults[name])) kept[name] = record[name];
  }
  return kept;
}

export function keyOf({ type, id }) {
  return `${type}/${id}`;
}

export function sealEntry(keys, entry) {
  const { type, record, times, deletedAt, side } = entry;
  const kept = record && withoutBlanks(type, record);
  return keys.seal(keyOf(entry), { record: kept, times, deletedAt, side });
}

function withDefaults(type, id, kept) {
  return kept && { ...defaultsOf(type), ...kept, id };
}

export function openEntry(keys, type, id, sealed) {
  const entry = keys.open(keyOf({ type, id }), sealed);
  entry.record = withDefaults(type, id, entry.record);
  return entry;
}

/** The entry as it would be after sealing and opening. */
export function asStored(entry) {
  const { type, id, record } = entry;
  return { ...entry, record: record && withDefaults(type, id, withoutBlanks(type, record)) };
}
