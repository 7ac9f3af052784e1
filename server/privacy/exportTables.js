// A member's records as CSV that a spreadsheet opens as it is.
import Papa from "papaparse";
import { findCategory } from "../../utils/ledger/categories.js";
import { findRecord, recordsOf } from "../../utils/records/book.js";
import { inDecimals } from "../../utils/records/decimals.js";
import { RECORD_TYPES } from "../../utils/records/index.js";
import { profileOf } from "../../utils/records/types/profiles.js";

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

function columnsOf({ fields, money }, first = {}) {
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

/** Oldest first, with a byte order mark so that Excel reads it as UTF-8. */
export function csvOf(book, type) {
  const { currency } = profileOf(book);
  const records = recordsOf(book, type).map((record) => inDecimals(type, record, book));
  const columns = columnsOf(RECORD_TYPES[type], records[0]);
  const lines = records.reverse().map((record) => {
    const extra = { currency, ...namesIn(book, record) };
    return columns.map((column) => cellOf(record[column] ?? extra[column]));
  });
  return `\uFEFF${Papa.unparse([columns, ...lines], { escapeFormulae: STARTS_A_FORMULA })}\r\n`;
}
