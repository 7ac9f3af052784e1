import { groupBy, sumOf } from "../../../../utils/collections.js";
import { oncePerKey } from "../../../../utils/remember.js";
import { lastFourOf } from "../accounts.js";
import { currencyInHeading, currencyNamed } from "../currencies.js";
import { NO_DIRECTION, faultIn, guardRowCount, unreadable } from "../refusals.js";
import { layoutOf } from "./columns.js";
import { readMoney } from "./money.js";
import { isUnreadable } from "./moneyColumns.js";
import { cellOf, datedRows } from "./rows.js";
import { layoutKey, sectionsOf } from "./sections.js";
import { readTitles } from "./titles.js";
import { GRAND_TOTAL, REQUEST_TYPE, plainWords } from "./vocabulary.js";

const SHORTEST_ID = 5;
const MOST_TABLES = 50;
const NO_TEXT = /^(?:|no description|n\/a|null)$/i;

function textsOf(row, amount, { texts, type }) {
  if (texts.length === 1 && !row.continued && /[a-z]/i.test(cellOf(row, texts[0]))) {
    return { descriptor: cellOf(row, texts[0]) };
  }
  const isSender = amount < 0 !== REQUEST_TYPE.test(cellOf(row, type));
  const [ownSide, otherSide] = isSender ? ["payer", "recipient"] : ["recipient", "payer"];
  const hasBothSides = texts.some(({ role }) => role === otherSide);
  const filled = texts.filter(
    (column) => !NO_TEXT.test(cellOf(row, column)) && !(hasBothSides && column.role === ownSide),
  );
  // "Description 1" and "Description 2" are one text.
  const isNumbered = filled.length > 1 && /\d$/.test(filled[0].heading);
  const count = isNumbered ? filled.filter(({ role }) => role === filled[0].role).length : 1;
  const parts = filled.map((column) => cellOf(row, column));
  const descriptor = parts.slice(0, count).join(" ") + (row.continued ?? "");
  const memo = parts.slice(count).join(" ");
  if (/\p{L}/u.test(descriptor)) return { descriptor, memo };
  return { descriptor: `${memo || cellOf(row, type)} ${descriptor}`, memo: "" };
}

// Total is a petrol station too, so a dated line of that name must also hold the sum of the rest.
function withoutTotal(entries) {
  const last = entries.at(-1);
  if (entries.length < 3 || !GRAND_TOTAL.test(plainWords(last.descriptor ?? ""))) return entries;
  const others = entries.slice(0, -1);
  return sumOf(others, (entry) => entry.amount ?? 0) === last.amount ? others : entries;
}

function readAccount(rows, layout, options) {
  const dated = rows.filter((row) => !row.reason);
  const { amounts, currencies, ...account } = readMoney(dated, layout, options);
  const moneyColumns = [layout.amount, layout.debit, layout.credit].filter(Boolean);
  const headed = currencyInHeading(moneyColumns[0].heading);
  const codeOf = oncePerKey(currencyNamed);

  const entries = dated.map((row, index) => {
    const { line, date, time, pending } = row;
    const amount = amounts[index];
    if (row.isBalance) return null;
    if (row.isVoid) return { line, reason: "The bank did not carry it out.", isVoid: true };
    if (Number.isNaN(amount)) return { line, reason: NO_DIRECTION };
    if (!amount || cellOf(row, layout.fee)) {
      // A zero or a fee beside it must not stand in for a cell that cannot be read.
      const unread = moneyColumns.map((column) => cellOf(row, column)).find(isUnreadable);
      if (unread || amount === null) return { line, reason: faultIn("amount", unread) };
    }
    const id = cellOf(row, layout.id);
    const { descriptor, memo } = textsOf(row, amount, layout);
    return {
      line,
      date,
      time,
      pending,
      amount,
      descriptor,
      memo,
      // A short number only counts the rows of this file.
      externalId: id.length >= SHORTEST_ID || /\D/.test(id) ? id : null,
      fileCategory: cellOf(row, layout.category),
      merchantCode: cellOf(row, layout.merchantCode),
      bankType: cellOf(row, layout.type),
      currency: headed ?? currencies[index] ?? codeOf(cellOf(row, layout.currency)),
    };
  });
  const faults = rows.filter((row) => row.reason).map(({ line, reason }) => ({ line, reason }));
  const balanceDays = dated.filter((row) => row.isBalance).map((row) => row.date);
  return {
    ...account,
    from: balanceDays.sort().find((day) => dated.every((row) => row.date >= day)),
    through: balanceDays.findLast((day) => dated.every((row) => row.date <= day)),
    entries: withoutTotal(entries.filter(Boolean))
      .concat(faults)
      .sort((a, b) => a.line - b.line),
  };
}

function readSections(sections, options) {
  const [{ headings, number, currency, texts }] = sections;
  const isPartedBySide = [1, -1].every((wanted) => sections.some(({ side }) => side === wanted));
  const body = [].concat(
    ...sections.map(({ body, pending, side }) =>
      pending || isPartedBySide
        ? body.map((row) => ({ ...row, pending, side: isPartedBySide ? side : 0 }))
        : body,
    ),
  );
  if (body.length === 0) return [{ number, currency, entries: [] }];
  const layout = layoutOf({ headings, body }, options);
  const rows = datedRows(body, texts, layout, options);
  guardRowCount(rows.length);
  const byAccount = groupBy(rows, (row) => cellOf(row, layout.account).replace('"', ""));
  return [...byAccount].map(([name, ownRows]) => ({
    ...readAccount(ownRows, layout, options),
    name: name || (byAccount.size > 1 ? "No account" : ""),
    number: lastFourOf(name) ? name : byAccount.size === 1 ? number : undefined,
    currency,
  }));
}

/** The statements in a table of `{ line, cells }` rows, from a CSV file or a sheet. */
export function readTable(rows, options) {
  if (rows.length === 0) throw unreadable("This file is empty.");
  let number;
  // Headings that repeat on each page continue the table, unless a title names another account.
  const sections = sectionsOf(rows).map((section) => {
    const titles = readTitles(section.titles);
    number = titles.number ?? number;
    return { ...section, ...titles, number };
  });
  const tables = groupBy(sections, (section) => `${section.number} ${layoutKey(section)}`);
  if (tables.size > MOST_TABLES) throw unreadable(`This file holds over ${MOST_TABLES} tables.`);
  const statements = [...tables.values()].flatMap((parts, index) =>
    readSections(parts, options).map((statement) =>
      tables.size > 1 && !statement.name && !parts[0].pending
        ? { ...statement, name: `Table ${index + 1}` }
        : statement,
    ),
  );
  if (statements.length === 0) throw unreadable("No transactions were found in this file.");
  return statements;
}
