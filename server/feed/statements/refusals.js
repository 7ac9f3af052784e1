import { LIMITS } from "../../../constants/limits.js";
import { FieldError } from "../../../utils/FieldError.js";

const MEGABYTE = 1024 * 1024;

export const STATEMENT_LIMITS = {
  bytes: LIMITS.statementMegabytes * MEGABYTE,
  rows: 200_000,
  columns: 200,
  unzippedBytes: 100 * MEGABYTE,
  nesting: 200,
};

export const NO_DIRECTION = "Nothing says whether it went in or out.";
export const CUT_OFF = "The file ends in the middle of it. Download the file again.";

export function unreadable(message) {
  return new FieldError("file", message);
}

export function inMegabytes(bytes) {
  return `${bytes / MEGABYTE} MB`;
}

export function guardRowCount(count) {
  if (count <= STATEMENT_LIMITS.rows) return;
  const limit = STATEMENT_LIMITS.rows.toLocaleString("en");
  throw unreadable(`This file has over ${limit} rows. Download a shorter period.`);
}

/** A value from the file, short enough for a message. */
export function quoted(text) {
  return `"${text.length > 40 ? `${text.slice(0, 40)}…` : text}"`;
}

/** Why a row's date or amount could not be taken. */
export function faultIn(what, text) {
  return text ? `${quoted(text)} cannot be read as its ${what}.` : `It has no ${what}.`;
}
