import { z } from "zod";
import { FieldError } from "../../utils/FieldError.js";
import { LOWEST_ID, selectShelved, shelfNumber } from "./rows.js";

export const RECORDS_PER_PAGE = 4000;

export const position = z.object({
  shelf: z.int32(),
  type: z.string().regex(/^[a-z-]*$/),
  id: z.guid(),
});

export function writeCursor(value) {
  return Buffer.from(JSON.stringify(value)).toString("base64url");
}

/** Null when the text is not a cursor of that shape. */
export function readCursor(shape, text) {
  try {
    return shape.parse(JSON.parse(Buffer.from(text, "base64url")));
  } catch {
    return null;
  }
}

export function positionBefore(month) {
  return { shelf: shelfNumber(month), type: "", id: LOWEST_ID };
}

export function positionIn(cursor) {
  const after = cursor ? readCursor(position, cursor) : undefined;
  if (after === null) throw new FieldError("cursor", "Use the `next` of an earlier page.");
  return after;
}

/** Undated records, then months from the newest. A page ends with a whole month where it can. */
export async function pageOf(ledger, { type, after, limit = RECORDS_PER_PAGE }) {
  await ledger.save();
  const found = await selectShelved(ledger.member, { type, after, limit: limit + 1 });
  if (found.length <= limit) return { entries: found, next: null };
  const cutMonthStart = found.findIndex(({ shelf }) => shelf === found[limit].shelf);
  const entries = found.slice(0, cutMonthStart || limit);
  return { entries, next: position.parse(entries.at(-1)) };
}

export function asWrite({ type, id, record }) {
  return { type, id, record };
}
