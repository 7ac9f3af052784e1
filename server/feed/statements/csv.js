import Papa from "papaparse";
import { sumOf } from "../../../utils/collections.js";
import { STATEMENT_LIMITS, guardRowCount } from "./refusals.js";
import { readTable } from "./table/index.js";
import { headingScore, looksLikeTransaction } from "./table/sections.js";

const DELIMITERS = [",", ";", "\t", "|"];
const SAMPLE_LENGTH = 16_384;
const SAMPLE_ROWS = 60;
// Titles, headings and totals, which do not count toward the row limit.
const SPARE_LINES = 1000;

// Spreadsheets guard text with ="…" or a leading apostrophe.
function unguarded(cell) {
  const text = cell.trim();
  if (text[0] === "'") return /^'[-+=@\d\t\r']/.test(text) ? text.slice(1).trim() : text;
  return text[0] === "=" ? text.replace(/^="(.*)"$/, "$1") : text;
}

function parse(text, delimiter, more) {
  const preview = STATEMENT_LIMITS.rows * 2 + SPARE_LINES;
  return Papa.parse(text, { delimiter, newline: "\n", preview, ...more });
}

// Titles above the table mislead a count of separators, so each is tried for what it yields.
function bestDelimiter(text) {
  const sample = text.trimStart().slice(0, SAMPLE_LENGTH);
  const scores = DELIMITERS.map((delimiter) => {
    const { data } = parse(withTightQuotes(sample, delimiter), delimiter, { preview: SAMPLE_ROWS });
    const rows = data.map((cells) => cells.slice(0, STATEMENT_LIMITS.columns).map(unguarded));
    const fit = sumOf(rows, (cells) =>
      Number(looksLikeTransaction(cells) || headingScore(cells) > 0),
    );
    return fit + sumOf(rows, (cells) => cells.length) / SAMPLE_LENGTH;
  });
  return DELIMITERS[scores.indexOf(Math.max(...scores))];
}

function withTightQuotes(text, delimiter) {
  return text.replaceAll(`${delimiter} "`, `${delimiter}"`);
}

// A quote that never closes would swallow the lines below it, so each line is then read alone.
function recordsOf(text, delimiter) {
  const { data, errors, meta } = parse(text, delimiter);
  if (meta.truncated) guardRowCount(Infinity);
  const swallows = ({ row }) => data[row]?.some((cell) => cell.includes("\n"));
  if (!errors.some(swallows)) return data;
  const lines = text.split("\n");
  guardRowCount(lines.length - SPARE_LINES);
  return lines.map((line) => {
    const alone = parse(line, delimiter);
    const isOpen = alone.errors.some(({ code }) => code === "MissingQuotes");
    return isOpen ? line.replaceAll('"', "").split(delimiter) : (alone.data[0] ?? []);
  });
}

export function readCsv(text, options) {
  const delimiter = bestDelimiter(text);
  const rows = [];
  let line = 1;
  for (const record of recordsOf(withTightQuotes(text, delimiter), delimiter)) {
    const cells = record.map(unguarded);
    if (cells.some(Boolean)) rows.push({ line, cells });
    line += 1 + sumOf(record, (cell) => (cell.includes("\n") ? cell.split("\n").length - 1 : 0));
  }
  guardRowCount(rows.length - SPARE_LINES);
  return readTable(rows, options);
}
