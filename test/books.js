// Builds books for rule tests.
import { randomUUID } from "node:crypto";
import { CATEGORY, DEFAULT_CATEGORY_BY_KIND } from "../constants/categories.js";
import { applyWrites, EMPTY_BOOK, putting } from "../utils/records/book.js";
import { requiredId, validFields, writesFor } from "../utils/records/changes.js";

const LONG_AGO = "2020-01-01T00:00:00.000Z";

/** A write of a valid record with its defaults. Server-only fields may be set. */
export function written(type, { id, updatedAt = LONG_AGO, ...fields }) {
  const recordId = id ?? requiredId(type, fields) ?? randomUUID();
  return putting(type, { id: recordId, updatedAt, ...validFields(type, fields) });
}

/** `row("2026-03-04", -12_50, "Elm Diner", { category: "Dining" })` */
export function row(date, amount, merchant = "Corner Shop", { category, ...fields } = {}) {
  const type = fields.type ?? (amount > 0 && !category ? "income" : "expense");
  const categoryId = CATEGORY[category] ?? DEFAULT_CATEGORY_BY_KIND[type];
  return written("transactions", { date, amount, merchant, type, categoryId, ...fields });
}

export function bookOf(...writes) {
  return applyWrites(EMPTY_BOOK, writes.flat());
}

/** The book after a member's change, made as the phone and the server make it. */
export function changed(book, action, type, { id, updatedAt = LONG_AGO, ...fields }) {
  const recordId = id ?? requiredId(type, fields) ?? randomUUID();
  return applyWrites(book, writesFor(book, { type, id: recordId, action, fields, updatedAt }));
}
