// The limit on what one member stores. Their row keeps the total, so checking it costs no query.
import { FieldError } from "../../utils/FieldError.js";

/** About what a row takes beside its sealed value, with its indexes. A tombstone takes it too. */
export const ROW_BYTES = 400;

export function bytesOf(sealed) {
  return sealed.length + ROW_BYTES;
}

export function isFull({ storedBytes }, megabytes) {
  return storedBytes >= megabytes * 1e6;
}

export function noRoom(megabytes) {
  const limit = `${megabytes.toLocaleString("en")} MB`;
  return new FieldError(
    "storage",
    `Your account has reached its storage limit of ${limit}, so this was not saved. ` +
      "Undo an import or delete entries to make room.",
  );
}
