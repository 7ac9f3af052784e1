// The part of a member's ledger that a delivery or an undo works on. An entry is a row with its
// reports. Both are replaced, never changed in place, so comparing with `stored` shows what to save.
import { findRecord } from "../../../utils/records/book.js";
import { oncePerKey } from "../../../utils/remember.js";
import { manualReport } from "./reports.js";

/** `book` holds the member's accounts, imports, categories and merchant rules. */
export function startDraft(book) {
  const entries = new Map();
  return {
    book,
    entries,
    accountOf: oncePerKey((id) => (id && findRecord(book, "linked-accounts", id)) || null),
    standing: () => [...entries.values()].filter((entry) => !entry.dropped),

    include({ row, reports }) {
      const stored = { row, reports: row.source === "manual" ? [manualReport(row)] : reports };
      entries.set(row.id, { row, reports: stored.reports, stored, dropped: false });
    },

    add(row, reports) {
      const entry = { row, reports, stored: null, dropped: false };
      entries.set(row.id, entry);
      return entry;
    },
  };
}

export function amend(entry, fields) {
  for (const name in fields) {
    if (entry.row[name] === fields[name]) continue;
    entry.row = { ...entry.row, ...fields };
    return;
  }
}

export function isChanged({ row, reports, stored, dropped }) {
  return dropped || row !== stored?.row || reports !== stored.reports;
}
