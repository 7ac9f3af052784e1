import { Unzip, UnzipInflate, zipSync } from "fflate";
import readWorkbook from "read-excel-file/node";
import { sumOf } from "../../../utils/collections.js";
import { FieldError } from "../../../utils/FieldError.js";
import { STATEMENT_LIMITS, guardRowCount, inMegabytes, unreadable } from "./refusals.js";
import { readTable } from "./table/index.js";
import { headingScore, looksLikeTransaction } from "./table/sections.js";

const CHUNK_BYTES = 16_384;
const MOST_PARTS = 1000;
const MOST_CELLS = 10_000_000;
const ADDRESS = /(?<!\w|xmlns:)r\s*=\s*(?:["']([A-Z]{0,3})(\d{1,7})["']|["'])/g;
const DAMAGED = "This workbook is damaged. Download it again.";
const SAMPLE_ROWS = 100;
const SPARE_ROWS = 1000;

// A zip can lie about its sizes, so what comes out is counted as it comes.
function unzipWithinLimit(bytes) {
  const parts = new Map();
  let [size, count] = [0, 0];
  const unzip = new Unzip((file) => {
    if (++count > MOST_PARTS) throw unreadable(`This zip holds over ${MOST_PARTS} files.`);
    if (!/\.(?:xml|rels)$/.test(file.name)) return;
    const chunks = [];
    file.ondata = (error, chunk, isLast) => {
      if (error) throw error;
      size += chunk.length;
      if (size > STATEMENT_LIMITS.unzippedBytes) {
        const limit = inMegabytes(STATEMENT_LIMITS.unzippedBytes);
        throw unreadable(`This file expands to over ${limit}. Download a shorter period.`);
      }
      chunks.push(chunk);
      if (isLast) parts.set(file.name, Buffer.concat(chunks));
    };
    file.start();
  });
  unzip.register(UnzipInflate);
  for (let at = 0; at < bytes.length; at += CHUNK_BYTES) {
    unzip.push(bytes.subarray(at, at + CHUNK_BYTES), at + CHUNK_BYTES >= bytes.length);
  }
  return parts;
}

// The library fills in every cell up to the farthest address, so addresses are checked first.
function cellsIn(sheet) {
  let [rows, columns] = [0, 1];
  for (const [, letters = "", row] of sheet.toString("latin1").matchAll(ADDRESS)) {
    if (!row) throw unreadable(DAMAGED);
    let column = 0;
    for (const letter of letters) column = column * 26 + letter.charCodeAt(0) - 64;
    [rows, columns] = [Math.max(rows, Number(row)), Math.max(columns, column)];
  }
  guardRowCount(rows - SPARE_ROWS);
  return rows * columns;
}

async function sheetsOf(bytes) {
  try {
    const parts = unzipWithinLimit(bytes);
    if (!parts.has("xl/workbook.xml")) {
      throw unreadable("This is a zip archive, not an XLSX workbook. Unzip it and choose a file.");
    }
    const sheets = [...parts.values()].filter((part) => part.includes("sheetData"));
    if (sumOf(sheets, cellsIn) > MOST_CELLS) {
      throw unreadable(`This workbook has over ${MOST_CELLS.toLocaleString("en")} cells.`);
    }
    return await readWorkbook(Buffer.from(zipSync(Object.fromEntries(parts), { level: 0 })));
  } catch (error) {
    if (error instanceof FieldError) throw error;
    throw unreadable(DAMAGED);
  }
}

function cellText(value) {
  if (value instanceof Date) {
    if (Number.isNaN(value.getTime())) return "";
    const text = new Date(Math.round(value / 1000) * 1000).toISOString().slice(0, 19);
    // A time of day alone is stored as a moment of the spreadsheet's day zero.
    return text < "1905" ? text.slice(11) : text.replace("T00:00:00", "");
  }
  // Five decimals, so that 1.234 is never taken for a thousand and more.
  if (typeof value === "number" && !Number.isInteger(value)) return value.toFixed(5);
  return String(value ?? "").trim();
}

export async function readXlsx(bytes, options) {
  const tables = (await sheetsOf(bytes)).map(({ sheet, data }) => ({
    sheet,
    rows: data
      .map((values, index) => ({ line: index + 1, cells: values.map(cellText) }))
      .filter(({ cells }) => cells.some(Boolean)),
  }));
  const having = (test) =>
    tables.filter(({ rows }) => rows.slice(0, SAMPLE_ROWS).some(({ cells }) => test(cells)));
  // A cover sheet has a date and a balance too, but no headings.
  const headed = having(headingScore);
  const ledgers = headed.length > 0 ? headed : having(looksLikeTransaction);
  if (ledgers.length <= 1) return readTable((ledgers[0] ?? tables[0])?.rows ?? [], options);
  return ledgers.flatMap(({ sheet, rows }) =>
    readTable(rows, options).map((account) => ({ ...account, name: account.name || sheet })),
  );
}
