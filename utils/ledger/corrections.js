// A member corrects a row with one choice: a category's id, or TRANSFER.
import { DEFAULT_CATEGORY_BY_KIND } from "../../constants/categories.js";
import { recordsOf } from "../records/book.js";
import { findCategory } from "./categories.js";
import { TRANSFER } from "./listing.js";
import { merchantKey } from "./merchantKey.js";
import { ruleOutcome } from "./merchantRules.js";
import { accountTypeOf } from "./pairing.js";

export function choiceOf(row) {
  return row.transfer ? TRANSFER : row.categoryId;
}

/** The kinds of category that the row can take. Money into a card is never income. */
export function kindsOpenTo(book, row) {
  const canBeIncome = row.amount > 0 && accountTypeOf(book, row) !== "credit";
  return [...(canBeIncome || row.type === "income" ? ["income"] : []), "expense", "saving"];
}

/** The category of this kind that the member's rule, or else their latest row, gives a merchant. */
export function usualCategoryId(book, merchant, kind) {
  const ruled = findCategory(book, ruleOutcome(book, merchant).categoryId);
  if (ruled?.kind === kind) return ruled.id;
  const key = merchantKey(merchant);
  if (!key) return DEFAULT_CATEGORY_BY_KIND[kind];
  const latest = recordsOf(book, "transactions").find(
    (row) => row.type === kind && !row.transfer && merchantKey(row.merchant) === key,
  );
  return latest?.categoryId ?? DEFAULT_CATEGORY_BY_KIND[kind];
}

/** The choice that makes the row count as a kind, or as a TRANSFER. */
export function choiceFor(book, row, kind) {
  if (kind === TRANSFER) return TRANSFER;
  return kind === row.type ? row.categoryId : usualCategoryId(book, row.merchant, kind);
}

/** Whether the choice says that a paired row is no move between accounts after all. */
export function breaksPair(book, row, choice) {
  if (!row.pairId || choice === TRANSFER) return false;
  return row.transfer || findCategory(book, choice).kind !== "saving";
}

/** The edits that carry out a choice, in order. Unpairing sets a category, so it goes first. */
export function editsFor(book, row, choice) {
  if (choice === TRANSFER) return [{ transfer: true }];
  if (breaksPair(book, row, choice)) return [{ pairId: null }, { categoryId: choice }];
  return [{ categoryId: choice, ...(row.transfer && { transfer: false }) }];
}

/** Whether a merchant rule for this choice would be new. */
export function canBecomeRule(book, row, choice) {
  return (
    choice !== TRANSFER && !row.pairId && ruleOutcome(book, row.merchant).categoryId !== choice
  );
}
