import { v5 as uuidFromName } from "uuid";
import { z } from "zod";

const ID_NAMESPACE = "6f1d3c0e-52b4-4b7a-9a57-0c8e1f4d2b93";

/**
 * Declares a record type. The declaration drives validation on both sides, routes, sync and export.
 * Every record also has `id` and `updatedAt`. A type with a `date` field is stored by month.
 *
 * - `label`: what a member calls one.
 * - `fields`: a zod field for each name. `money` names those in hundredths, or lists of `{ amount }`.
 * - `serverOnly`: fields that a member's input never sets. `fixed`: those set only on creation.
 * - `actions`: which of create, edit and delete a member may do.
 * - `naturalKey(record)`: for one record per key; its id is derived, so two phones agree on it.
 * - `references`: `{ field: type }` for ids that must be the member's own records.
 * - `removesWith`: `{ type: field }` for records that are deleted with this one.
 * - `reads(change)`: other types that the three hooks below need whole.
 * - `readsRecords(change, book)`: further `{ type, id }` that they need, given those loaded so far.
 * - `lookup(record)`: a text by which the server can find the record, stored as a keyed hash.
 * - `complete(input, context)`: the input with what it implies, before validation.
 * - `guard(record, context)`: throws a FieldError to refuse. `record` is null for a deletion.
 * - `followUps(record, context)`: writes to other records that come with this one.
 * - `present(record, book)` and `presentReads`: derived fields that are never stored.
 *
 * `context` is `{ book, before, input, at }`: `before` is null on creation, `at` is the change's time.
 */
export function declareType(declaration) {
  const { fields, serverOnly = [], fixed = [] } = declaration;
  const creatable = Object.keys(fields).filter((field) => !serverOnly.includes(field));
  return {
    money: [],
    actions: ["create", "edit", "delete"],
    references: {},
    removesWith: {},
    presentReads: [],
    reads: () => [],
    readsRecords: () => [],
    complete: (input) => input,
    guard: () => {},
    followUps: () => [],
    present: (record) => record,
    ...declaration,
    dated: "date" in fields,
    schema: z.object(fields),
    writable: { create: creatable, edit: creatable.filter((field) => !fixed.includes(field)) },
  };
}

export function naturalId(type, key) {
  return uuidFromName(`${type}:${key}`, ID_NAMESPACE);
}
