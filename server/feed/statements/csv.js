import Papa from "papaparse";
import { sumOf } from "../../../utils/collections.js";
import { STATEMENT_LIMITS, guardRowCount, unreadable } from "./refusals.js";
import { readTable } from "./table/index.js";
import { headingScore, looksLikeTransaction } from "./table/sections.js";

const DELIMITERS = [",", ";", "\t", "|"];
const SAMPLE_LENGTH = 16_384;
const LONGEST_LINE = 20_000;
const WRAPPED = /^"(?:[^"]|"")*"$/;
const SAMPLE_ROWS = 60;
const COMPARED_ROWS = 20;
// Titles, headings and totals, which do not count toward the row limit.
const SPARE_LINES = 1000;

// Spreadsheets guard text with ="…" or a leading apostrophe.
function unguarded(cell) {
  const text = cell.trim();
  if (text[0] === "'") return /^'[-+=@＝＋－＠\d\s'A-Z]/.test(text) ? text.slice(1).trim() : text;
  return text[0] === "=" ? text.replace(/^="(.*)"$/, "$1") : text;
}

function parse(text, delimiter, preview) {
  return Papa.parse(text, { delimiter, newline: "\n", preview });
}

// Before any parsing, so that the refusal is quick. A transaction may take two lines.
function guardLines(text) {
  for (let [line, start] = [1, 0]; start < text.length; line++) {
    const next = text.indexOf("\n", start) + 1 || text.length;
    if (next - start > LONGEST_LINE)
      throw unreadable(`Line ${line} is too long for a table's row.`);
    guardRowCount((line - SPARE_LINES) / 2);
    start = next;
  }
}

// A spreadsheet that expected another separator saves each whole line as one quoted cell.
function unwrapped(text) {
  const lines = text.slice(0, SAMPLE_LENGTH).split("\n").slice(0, SAMPLE_ROWS).filter(Boolean);
  if (!lines.every((line) => WRAPPED.test(line))) return text;
  return text.replace(/^"(.*)"$/gm, (_, inside) => inside.replaceAll('""', '"'));
}

// Titles above the table mislead a count of separators, so each is tried for what it yields.
function bestDelimiter(text) {
  const sample = text.trimStart().slice(0, SAMPLE_LENGTH);
  const scores = DELIMITERS.map((delimiter) => {
    if (!sample.includes(delimiter)) return 0;
    const { data } = parse(withTightQuotes(sample, delimiter), delimiter, SAMPLE_ROWS);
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
  const { data, errors } = parse(text, delimiter);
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

// A download that broke off ends without a line break, before cells that the rows above fill.
// A row typed in by hand may too, but then on a whole amount.
function endsShort(text, rows) {
  if (/(?:\n|[.,]\d\d)$/.test(text.slice(-3))) return false;
  const above = rows.slice(-1 - COMPARED_ROWS, -1);
  const fillsMore = ({ cells }) => cells.findLastIndex(Boolean) >= rows.at(-1).cells.length;
  return above.length > 1 && above.every(fillsMore);
}

export function readCsv(written, options) {
  guardLines(written);
  const text = unwrapped(written);
  const delimiter = bestDelimiter(text);
  const rows = [];
  let line = 1;
  for (const record of recordsOf(withTightQuotes(text, delimiter), delimiter)) {
    const cells = record.map(unguarded);
    if (cells.some(Boolean)) rows.push({ line, cells });
    line += 1 + sumOf(record, (cell) => (cell.includes("\n") ? cell.split("\n").length - 1 : 0));
  }
  guardRowCount(rows.length - SPARE_LINES);
  if (endsShort(text, rows)) rows.at(-1).isCutOff = true;
  return readTable(rows, options);
}
