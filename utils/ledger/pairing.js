// A move between two of the member's accounts has a row in each, and each names the other.
import { CATEGORY } from "../../constants/categories.js";
import { daysApart, monthOf, shiftDay } from "../calendar.js";
import { findRecord, recordsIn } from "../records/book.js";

/** Wider than what pairs by itself: the member knows when a move was slow. */
const DAYS_TO_OFFER = 14;

export function accountTypeOf(book, row) {
  return row.accountId && findRecord(book, "linked-accounts", row.accountId)?.type;
}

export function arePairable(row, other) {
  const inTwoAccounts = row.accountId && other.accountId && row.accountId !== other.accountId;
  return Boolean(inTwoAccounts) && row.amount !== 0 && row.amount === -other.amount;
}

/** The unpaired rows that could be the other side of this one, nearest in time first. */
export function pairCandidates(book, row) {
  const months = new Set([-1, 0, 1].map((way) => monthOf(shiftDay(row.date, way * DAYS_TO_OFFER))));
  const distance = (other) => Math.abs(daysApart(row.date, other.date));
  return [...months]
    .flatMap((month) => recordsIn(book, "transactions", month))
    .filter((other) => !other.pairId && arePairable(row, other) && distance(other) <= DAYS_TO_OFFER)
    .sort((a, b) => distance(a) - distance(b));
}

export function isSavingsMove(book, row, other) {
  const types = [accountTypeOf(book, row), accountTypeOf(book, other)];
  return types.includes("checking") && types.includes("savings");
}

/** The fields that make the row one side of a move whose other side is `other`. */
export function pairedFields(book, row, other) {
  if (!isSavingsMove(book, row, other)) return { pairId: other.id, transfer: true };
  const categoryId = row.type === "saving" ? row.categoryId : CATEGORY.Savings;
  return { pairId: other.id, transfer: false, type: "saving", categoryId, splits: [] };
}

/** The fields of a row once the member says that it and its partner are unrelated. */
export function unpairedFields(book, row) {
  const alone = { pairId: null, transfer: false, transferUserSet: true };
  // Left as savings on both sides, the amount would count as saved twice.
  if (row.type !== "saving" || accountTypeOf(book, row) === "savings") return alone;
  return row.amount > 0
    ? { ...alone, type: "income", categoryId: CATEGORY.Income }
    : { ...alone, type: "expense", categoryId: CATEGORY.Other };
}

/** The row once its partner is gone. A payment into a card is still no refund. */
export function withoutPartner(book, row) {
  const transfer = row.amount > 0 && accountTypeOf(book, row) === "credit";
  return { ...row, pairId: null, transfer, transferUserSet: false };
}
