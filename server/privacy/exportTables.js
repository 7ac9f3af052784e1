// A member's records as CSV that a spreadsheet opens as it is.
import { setImmediate as nextTurn } from "node:timers/promises";
import Papa from "papaparse";
import { findCategory } from "../../utils/ledger/categories.js";
import { findRecord, recordsOf } from "../../utils/records/book.js";
import { inDecimals } from "../../utils/records/decimals.js";
import { RECORD_TYPES } from "../../utils/records/index.js";
import { profileOf } from "../../utils/records/types/profiles.js";

const LINES_PER_SLICE = 250;
const TYPES_THAT_NAME = ["profiles", "categories", "linked-accounts"];
const READ_FIRST = [
  "date",
  "merchant",
  "name",
  "amount",
  "currency",
  "category",
  "account",
  "note",
];
// Also after leading spaces, and on any line count, which Papa's own pattern misses.
const STARTS_A_FORMULA = /^(\s*[=+\-@＝＋－＠]|[\t\r])/;

export function typesNeededFor(type) {
  return [type, ...TYPES_THAT_NAME, ...RECORD_TYPES[type].presentReads];
}

function namesIn(book, { categoryId, accountId }) {
  return {
    category: findCategory(book, categoryId)?.name,
    account: accountId && findRecord(book, "linked-accounts", accountId)?.name,
  };
}

function columnsOf({ fields, money }, first) {
  const named = [
    ...(money.length > 0 ? ["currency"] : []),
    ...("categoryId" in fields ? ["category"] : []),
    ...("accountId" in fields ? ["account"] : []),
  ];
  const all = new Set([...Object.keys(fields), ...named, ...Object.keys(first), "id", "updatedAt"]);
  return [...new Set([...READ_FIRST.filter((column) => all.has(column)), ...all])];
}

function cellOf(value) {
  if (!Array.isArray(value)) return value;
  return value.length > 0 ? JSON.stringify(value) : "";
}

function bytesOfLines(lines) {
  return Buffer.from(`${Papa.unparse(lines, { escapeFormulae: STARTS_A_FORMULA })}\r\n`);
}

/**
 * Oldest first, with a byte order mark so that Excel reads it as UTF-8. It is written in slices, and
 * other requests run between them.
 */
export async function csvOf(book, type) {
  const { currency } = profileOf(book);
  const records = recordsOf(book, type).toReversed();
  const columns = columnsOf(
    RECORD_TYPES[type],
    records.length > 0 ? inDecimals(type, records.at(-1), book) : {},
  );
  function lineOf(stored) {
    const record = inDecimals(type, stored, book);
    const extra = { currency, ...namesIn(book, record) };
    return columns.map((column) => cellOf(record[column] ?? extra[column]));
  }
  const slices = [Buffer.from("\uFEFF"), bytesOfLines([columns])];
  for (let start = 0; start < records.length; start += LINES_PER_SLICE) {
    slices.push(bytesOfLines(records.slice(start, start + LINES_PER_SLICE).map(lineOf)));
    await nextTurn();
  }
  return Buffer.concat(slices);
}
