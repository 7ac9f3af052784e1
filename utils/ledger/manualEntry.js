// Between a manual entry's form and its record. The member types an amount without a sign, and says
// what kind of entry it is: "expense", "refund", "income" or "saving".
import { FieldError } from "../FieldError.js";
import { readTypedAmount, toTypedAmount } from "../money.js";
import { recordsOf } from "../records/book.js";
import { changedFields } from "../records/changes.js";
import { merchantKey } from "./merchantKey.js";
import { accountTypeOf } from "./pairing.js";

const ROWS_TO_RECALL = 600;

/** What the form holds in place of an account's id for an entry paid in cash. */
export const CASH = "cash";

export function typeOfEntry(kind) {
  return kind === "refund" ? "expense" : kind;
}

function kindOfRow({ type, amount }) {
  return type === "expense" && amount > 0 ? "refund" : type;
}

export function readUnsigned(text, field) {
  const size = readTypedAmount(text, field);
  if (size === null) throw new FieldError(field, "Enter an amount.");
  if (size <= 0) throw new FieldError(field, "Enter an amount above 0, without a sign.");
  return size;
}

export function blankEntry(today) {
  const blank = { amount: "", merchant: "", note: "", categoryId: null };
  return { ...blank, kind: "expense", date: today, accountId: null };
}

export function entryOf(row) {
  const { merchant, note, categoryId, date } = row;
  const accountId = row.accountId ?? (row.cash ? CASH : null);
  const amount = toTypedAmount(Math.abs(row.amount));
  return { kind: kindOfRow(row), amount, merchant, note, categoryId, date, accountId };
}

function fieldsOf(book, { kind, amount, categoryId, ...rest }) {
  const isOutflow =
    kind === "expense" || (kind === "saving" && accountTypeOf(book, rest) !== "savings");
  return {
    ...rest,
    ...(rest.accountId === CASH && { accountId: null, cash: true }),
    amount: readUnsigned(amount, "amount") * (isOutflow ? -1 : 1),
    type: typeOfEntry(kind),
    ...(categoryId && { categoryId }),
  };
}

/** An entry for today is taken to be made as it happens, so its time is known. */
export function newRowFields(book, entry, today, now) {
  return {
    ...fieldsOf(book, entry),
    ...(entry.date === today && { postedAt: now, timeKnown: true }),
  };
}

/** Only what differs from the row, so that another phone's edits to the rest are kept. */
export function changedRowFields(book, entry, row) {
  const fields = fieldsOf(book, entry);
  const keepsDirection = entry.kind === kindOfRow(row) && fields.accountId === row.accountId;
  if (row.cash) fields.cash ??= false;
  if (keepsDirection) fields.amount = Math.abs(fields.amount) * Math.sign(row.amount);
  if (entry.date !== row.date) Object.assign(fields, { postedAt: null, timeKnown: false });
  return changedFields(row, fields);
}

/** Names from recent rows of a type that complete what is typed, the latest first. */
export function recallMerchants(book, typed, type, count) {
  const wanted = merchantKey(typed.trim());
  const names = recordsOf(book, "transactions")
    .slice(0, ROWS_TO_RECALL)
    .filter((row) => row.type === type && !row.transfer)
    .map((row) => row.merchant)
    .filter((name) => name !== typed && merchantKey(name).includes(wanted));
  return [...new Set(names)].slice(0, count);
}
