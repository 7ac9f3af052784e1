import { ascending } from "../collections.js";
import { recordsOf } from "../records/book.js";
import { oncePerObject } from "../remember.js";
import { findCategory } from "./categories.js";
import { merchantKey } from "./merchantKey.js";

// Two offline phones may each make a rule for one merchant; the later one holds.
const rulesByKey = oncePerObject((rules) => {
  const oldestFirst = [...rules].sort((a, b) => ascending(a.updatedAt, b.updatedAt));
  return new Map(oldestFirst.map((rule) => [merchantKey(rule.merchant), rule]));
});

export function ruleFor(book, merchant) {
  return rulesByKey(recordsOf(book, "merchant-rules")).get(merchantKey(merchant)) ?? null;
}

/** The name and category that the member's rules give a merchant, following renames and merges. */
export function ruleOutcome(book, merchant) {
  const outcome = { merchant, categoryId: null };
  const followed = new Set();
  let rule = ruleFor(book, merchant);
  while (rule && !followed.has(rule)) {
    followed.add(rule);
    outcome.merchant = rule.renameTo ?? outcome.merchant;
    outcome.categoryId = rule.categoryId ?? outcome.categoryId;
    rule = ruleFor(book, outcome.merchant);
  }
  return outcome;
}

/** The row as the member's rules have it, or the same row when they change nothing. */
export function ruledRow(book, row) {
  const outcome = ruleOutcome(book, row.merchant);
  const category = !row.categoryUserSet && !row.pairId && findCategory(book, outcome.categoryId);
  const { id: categoryId, kind: type } = category || { id: row.categoryId, kind: row.type };
  const unchanged = outcome.merchant === row.merchant && categoryId === row.categoryId;
  return unchanged ? row : { ...row, merchant: outcome.merchant, categoryId, type };
}
