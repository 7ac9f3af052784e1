// An entry is what a row of `records` seals: `{ record, times, deletedAt, side }`.
// Blank fields are left out, which nearly halves a transaction. Opening fills in every default,
// so a field that is added with one needs no migration.
import { oncePerKey } from "../../utils/collections.js";
import { RECORD_TYPES } from "../../utils/records/index.js";

const defaultsOf = oncePerKey((type) => {
  const fields = Object.entries(RECORD_TYPES[type]?.fields ?? {});
  return Object.fromEntries(fields.map(([name, field]) => [name, field.safeParse().data]));
});

function isBlank(value, blank) {
  if (Array.isArray(blank)) return blank.length === 0 && value?.length === 0;
  return !value && value === blank;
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

export function openEntry(keys, row) {
  const { type, id, shelf, change, sealed } = row;
  const { record: kept, times, deletedAt, side } = keys.open(keyOf(row), sealed);
  const record = kept && { id, updatedAt: kept.updatedAt, ...defaultsOf(type), ...kept };
  return { type, id, shelf, change: Number(change), record, times, deletedAt, side };
}
