// A file is one or more sections: titles, perhaps a row of headings, then the body.
import { groupBy } from "../../../../utils/collections.js";
import { splitAmount } from "../amounts.js";
import { isDate } from "../dateSpellings.js";
import { DATE_ROLES, MONEY_ROLES, roleOfHeading } from "./headings.js";
import { plainWords } from "./vocabulary.js";

const SAMPLE_ROWS = 200;
const MOST_TITLES = 12;
const MOST_HEADING_CANDIDATES = 2000;
const DAY_NUMBER = /^[3-5]\d{4}(?:[.,]\d+)?$/;
const DAY_NUMBER_OF_1970 = 25_569;
const UNSEPARATED = /^(?!20\d\d[01]\d[0-3]\d)(\d\d)(\d\d)((?:20)?\d\d)$/;
// A heading may start with a month, as "4月支払金額" does.
const STARTS_WITH_NUMBER = /^[-+(]?\d(?!\d?月\D)/;

export function looksLikeTransaction(cells) {
  const dateAt = cells.findIndex(isDate);
  return dateAt >= 0 && cells.some((cell, index) => index !== dateAt && splitAmount(cell));
}

function couldBeHeadings(cells) {
  return !cells.some((cell) => STARTS_WITH_NUMBER.test(cell)) && cells.filter(Boolean).length >= 2;
}

/** How many of the cells are known headings; 0 unless they name both a date and an amount. */
export function headingScore(cells) {
  if (!couldBeHeadings(cells)) return 0;
  const roles = cells.map(roleOfHeading).filter(Boolean);
  const names = (wanted) => roles.some((role) => wanted.includes(role));
  return names(DATE_ROLES) && names(MONEY_ROLES) && !cells.some(isDate) ? roles.length : 0;
}

// With no headings in a known language, the body starts at the first row shaped like most others.
function sectionByContents(rows) {
  const found = rows.slice(0, SAMPLE_ROWS).filter(({ cells }) => looksLikeTransaction(cells));
  const shapes = [...groupBy(found, ({ cells }) => cells.findIndex(isDate)).values()];
  const usual = shapes.sort((a, b) => b.length - a.length)[0] ?? [];
  const width = Math.min(...usual.slice(-5).map(({ cells }) => cells.length));
  const first = usual.find(({ cells }) => cells.length >= width) ?? rows[1];
  const start = Math.max(0, rows.indexOf(first));
  const headingAt = rows
    .slice(0, start)
    .findLastIndex(
      ({ cells }) => couldBeHeadings(cells) && cells.length * 1.5 >= first.cells.length,
    );
  if (headingAt < 0) return { titles: rows.slice(0, start), headings: [], body: rows.slice(start) };
  const headings = rows[headingAt].cells;
  return { titles: rows.slice(0, headingAt), headings, body: rows.slice(headingAt + 1) };
}

// The lines between one section's last transaction and the next one's headings are its titles.
function takeTitles(body) {
  const tail = body.slice(-MOST_TITLES);
  const count = tail.length - 1 - tail.findLastIndex(({ cells }) => looksLikeTransaction(cells));
  return body.splice(body.length - count, count);
}

// Under a date heading, 46083 is a spreadsheet's day number and 260302 a date without separators.
function spellOutBareDates({ headings, body }) {
  headings.forEach((heading, index) => {
    if (!DATE_ROLES.includes(roleOfHeading(heading) ?? "")) return;
    for (const { cells } of body) {
      if (DAY_NUMBER.test(cells[index])) {
        const seconds = Math.round((cells[index].replace(",", ".") - DAY_NUMBER_OF_1970) * 86_400);
        cells[index] = new Date(seconds * 1000).toISOString().slice(0, 19);
      } else if (UNSEPARATED.test(cells[index])) {
        cells[index] = cells[index].replace(UNSEPARATED, "$1/$2/$3");
      }
    }
  });
}

export function sectionsOf(rows) {
  const sections = [];
  const opening = [];
  let candidates = 0;
  for (const row of rows) {
    const body = sections.at(-1)?.body ?? opening;
    const isCandidate = couldBeHeadings(row.cells) && ++candidates <= MOST_HEADING_CANDIDATES;
    if (isCandidate && headingScore(row.cells) > 0) {
      const titles = sections.length === 0 ? opening : takeTitles(body);
      sections.push({ titles, headings: row.cells, body: [] });
    } else body.push(row);
  }
  if (sections.length === 0) return [sectionByContents(rows)];
  sections.forEach(spellOutBareDates);
  // A summary above the table can have headings too, but no transactions beneath them.
  const filled = sections.filter(({ body }) =>
    body.some(({ cells }) => looksLikeTransaction(cells)),
  );
  return filled.length > 0 ? filled : sections.slice(-1);
}

export function layoutKey({ headings }) {
  return headings.map(plainWords).join("|");
}
