import { findRecord, recordsOf } from "../../utils/records/book.js";

export const TOTAL_LABELS = { expense: "Spent", income: "Received", saving: "Saved" };

function nameOf(account) {
  return account.status === "removed" ? `${account.name} (removed)` : account.name;
}

export function accountLabel(book, row) {
  const account = findRecord(book, "linked-accounts", row.accountId);
  if (account) return nameOf(account);
  return row.cash ? "Cash" : "Manual entry";
}

/** Picker options for the member's accounts that pass `test`, by name. */
export function accountOptions(book, test = () => true) {
  return recordsOf(book, "linked-accounts")
    .filter(test)
    .map((account) => ({
      value: account.id,
      label: nameOf(account),
      detail: account.mask ? `•••• ${account.mask}` : undefined,
    }))
    .sort((a, b) => a.label.localeCompare(b.label));
}

/** The one word that says why a row does not count as it seems to, if any. */
export function statusOf(row) {
  if (row.excluded) return "Excluded";
  if (row.pending) return "Pending";
  return row.type === "expense" && row.amount > 0 && !row.transfer ? "Refund" : null;
}
