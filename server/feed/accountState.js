// What the server keeps of a linked account beside its record, and what follows from its imports.
import { randomUUID } from "node:crypto";
import { shiftDay } from "../../utils/calendar.js";
import { ascending } from "../../utils/collections.js";
import { FieldError } from "../../utils/FieldError.js";
import { recordsOf } from "../../utils/records/book.js";
import { ownRecord } from "../records/rest.js";

export const ACCOUNTS = "linked-accounts";

/** `{ answers, keyHash, fed, postedAt }`: `fed` are the spans of a feed's posted rows. */
export function notesOn(ledger, account) {
  return ledger.sideOf(ACCOUNTS, account.id) ?? {};
}

export function accountWrite(ledger, account, fields, notes = {}) {
  const side = { ...notesOn(ledger, account), ...notes };
  const providerAccountId = account.providerAccountId ?? randomUUID();
  return {
    type: ACCOUNTS,
    id: account.id,
    record: { ...account, providerAccountId, ...fields },
    side,
  };
}

/** The member's account, if it can take bank data. */
export async function receivingAccount(ledger, id) {
  const account = await ownRecord(ledger, ACCOUNTS, id);
  if (account.sample) throw new FieldError("id", "The sample bank takes no real data.");
  if (account.status === "removed") {
    throw new FieldError("status", "This account has been removed. Restore it first.");
  }
  return account;
}

/** Oldest first. */
export function importsOf(book, account) {
  return recordsOf(book, "imports")
    .filter(({ accountId }) => accountId === account.id)
    .sort((a, b) => ascending(a.at, b.at));
}

export function spanOf(days) {
  const sorted = [...new Set(days)].filter(Boolean).sort();
  return { from: sorted[0] ?? null, through: sorted.at(-1) ?? null };
}

export function joinedSpans(spans) {
  const joined = [];
  const inOrder = spans.filter(({ from }) => from).sort((a, b) => ascending(a.from, b.from));
  for (const { from, through } of inOrder) {
    const last = joined.at(-1);
    if (!last || from > shiftDay(last.through, 1)) joined.push({ from, through });
    else if (through > last.through) last.through = through;
  }
  return joined;
}

/** The account's fields that follow from its imports, oldest first, and its feed's spans. */
export function fieldsFromHistory(imports, fed = []) {
  const balanced = imports
    .filter(({ balanceDate }) => balanceDate)
    .sort((a, b) => ascending(a.balanceDate, b.balanceDate))
    .at(-1);
  return {
    covered: joinedSpans([...imports, ...fed]),
    mask: imports.findLast(({ mask }) => mask)?.mask ?? null,
    balance: balanced?.closingBalance ?? null,
    balanceDate: balanced?.balanceDate ?? null,
  };
}
