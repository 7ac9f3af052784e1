// What the member can tidy: merchants left in Other, and names that belong together.
import { CATEGORY } from "../../constants/categories.js";
import { merchantKey } from "../ledger/merchantKey.js";
import { ruleOutcome } from "../ledger/merchantRules.js";
import { monthTotals } from "../ledger/monthTotals.js";
import { monthsOf } from "../records/book.js";
import { oncePerObject } from "../remember.js";
import { byMerchant } from "./spending.js";

const MONTHS_READ = 12;
const SHARED_START = 4;

const unsortedAmong = oncePerObject((rows) =>
  rows.filter((row) => row.categoryId === CATEGORY.Other && !row.categoryUserSet),
);

function recentMonths(book) {
  return monthsOf(book, "transactions")
    .slice(0, MONTHS_READ)
    .map((month) => monthTotals(book, month).expenseRows);
}

/** Merchants whose spending is in Other without the member having said so, biggest first. */
export function merchantsToReview(book) {
  return byMerchant(recentMonths(book).flatMap(unsortedAmong), CATEGORY.Other).filter(
    ({ name, spent }) => spent !== 0 && !ruleOutcome(book, name).categoryId,
  );
}

/** The merchants that one could be merged into: similar names first, then the biggest. */
export function mergeCandidates(book, merchant) {
  const own = merchantKey(merchant);
  const startOf = (key) => key.slice(0, SHARED_START);
  const isSimilar = ({ key }) => key.includes(startOf(own)) || own.includes(startOf(key));
  const others = byMerchant(recentMonths(book).flat()).filter(({ key }) => key !== own);
  return [...others.filter(isSimilar), ...others.filter((other) => !isSimilar(other))];
}
