import { CATEGORY } from "../../constants/categories.js";
import { monthOf, monthsEndingWith } from "../calendar.js";
import { groupBy } from "../collections.js";
import { merchantKey } from "../ledger/merchantKey.js";
import { monthTotals } from "../ledger/monthTotals.js";
import { findRecord } from "../records/book.js";
import { oncePerObject } from "../remember.js";

const idsOf = (...names) => new Set(names.map((name) => CATEGORY[name]));

/** Where most payments are bills, and where most are purchases. The rest can be either. */
export const BILL_CATEGORIES = idsOf("Housing", "Bills", "Subscriptions");
export const PURCHASE_CATEGORIES = idsOf(
  ...["Groceries", "Dining", "Transport", "Shopping", "Entertainment", "Travel"],
);

/** The bills that run a home, which cannot be cancelled as a subscription can. */
export const HOUSEHOLD_CATEGORIES = idsOf("Housing", "Bills");

const byMerchant = oncePerObject((newestFirst) =>
  groupBy(newestFirst.filter((row) => row.amount < 0).reverse(), (row) =>
    merchantKey(row.merchant),
  ),
);

const NO_PAYMENTS = new Map();

// Each step is remembered, so an edit to a recent month leaves the earlier ones joined.
const withMonth = oncePerObject((earlier) =>
  oncePerObject((rows) => {
    const all = new Map(earlier);
    byMerchant(rows).forEach((own, key) => all.set(key, earlier.get(key)?.concat(own) ?? own));
    return all;
  }),
);

/** The payments of the last `count` months by merchant key, each list oldest first. */
export function paymentsByMerchant(book, today, count) {
  return monthsEndingWith(monthOf(today), count).reduce(
    (earlier, month) => withMonth(earlier)(monthTotals(book, month).expenseRows),
    NO_PAYMENTS,
  );
}

/** How many times the larger amount is the smaller, whatever their signs. */
export function ratioOf(one, other) {
  return Math.abs(Math.abs(one) > Math.abs(other) ? one / other : other / one);
}

/** The last day on which a payment from the same account would have been seen. */
export function seenThrough(book, payment, today) {
  const account = payment.accountId && findRecord(book, "linked-accounts", payment.accountId);
  if (!account || account.status === "removed") return today;
  if (account.live && account.status === "active") return today;
  const through = account.covered.at(-1)?.through ?? today;
  return through < today ? through : today;
}
