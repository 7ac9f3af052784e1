import { BUILT_IN_CATEGORIES } from "../../constants/categories.js";
import { addTo, ascending, sumOf } from "../collections.js";
import { categoriesOf } from "../ledger/categories.js";
import { monthTotals } from "../ledger/monthTotals.js";
import { roundHalfAway, smallestUnitOf } from "../money.js";
import { profileOf } from "../records/types/profiles.js";

const isSpending = ({ kind }) => kind === "expense";

const EVEN_SHARES = BUILT_IN_CATEGORIES.filter(isSpending).map(({ id }) => ({
  categoryId: id,
  amount: 1,
}));

/** What each spending category took in these months, net of refunds and never below zero. */
export function spendingShares(book, months) {
  const spent = new Map();
  for (const month of months) {
    monthTotals(book, month).spentByCategory.forEach((amount, id) => addTo(spent, id, amount));
  }
  return categoriesOf(book)
    .filter(isSpending)
    .map(({ id }) => ({ categoryId: id, amount: Math.max(0, spent.get(id) ?? 0) }));
}

/** Splits a total by `{ categoryId, amount }` shares so that the parts add up: largest remainder. */
export function apportion(total, shares) {
  // An amount times a share can pass 2^53.
  const whole = BigInt(sumOf(shares, ({ amount }) => amount));
  const parts = shares.map(({ categoryId, amount }) => {
    const product = BigInt(total) * BigInt(amount);
    return { categoryId, amount: Number(product / whole), remainder: Number(product % whole) };
  });
  const nextInLine = [...parts].sort(
    (a, b) => b.remainder - a.remainder || ascending(a.categoryId, b.categoryId),
  );
  const leftOver = total - sumOf(parts, ({ amount }) => amount);
  for (const part of nextInLine.slice(0, leftOver)) part.amount += 1;
  return parts.map(({ categoryId, amount }) => ({ categoryId, amount }));
}

/** `income` is a mean, as `{ total, count }`, so that nothing is rounded before the end. */
export function savingsTargetOf({ total, count }, savingsPercent) {
  return roundHalfAway((total * savingsPercent) / (count * 100));
}

/**
 * Divides a mean income, `{ total, count }`, into savings and one allocation for each share. It
 * works in the currency's smallest coin, so that figures in yen add up as they are shown.
 */
export function divideIncome(book, { total, count }, savingsPercent, shares) {
  const unit = smallestUnitOf(profileOf(book).currency);
  const inUnits = { total, count: count * unit };
  const incomeBasis = roundHalfAway(total / inUnits.count) * unit;
  const savingsTarget = savingsTargetOf(inUnits, savingsPercent) * unit;
  const spendable = incomeBasis - savingsTarget;
  const hasHistory = shares.some(({ amount }) => amount > 0);
  const allocations = apportion(spendable / unit, hasHistory ? shares : EVEN_SHARES).map(
    ({ categoryId, amount }) => ({ categoryId, amount: amount * unit }),
  );
  return { savingsPercent, incomeBasis, savingsTarget, spendable, allocations };
}
