import { sumOf } from "../collections.js";
import { shortDate } from "../dateLabels.js";
import { recordsIn } from "../records/book.js";

/** The last day of the account's history, or null without any. */
export function dataThrough(account, today) {
  return account.live ? today : (account.covered.at(-1)?.through ?? null);
}

/** What moved through one account in a month, transfers included. Both totals are positive. */
export function accountFlow(book, accountId, month) {
  const rows = recordsIn(book, "transactions", month).filter((row) => row.accountId === accountId);
  return {
    moneyIn: sumOf(rows, ({ amount }) => Math.max(0, amount)),
    moneyOut: sumOf(rows, ({ amount }) => Math.max(0, -amount)),
  };
}

/** "3 Jan – 15 Jan 2025", or one day. */
export function spanLabel({ from, through }, today) {
  if (!from) return "No dates";
  const last = shortDate(through, today);
  if (from === through) return last;
  const isOneYear = from.slice(0, 4) === through.slice(0, 4);
  return isOneYear
    ? `${shortDate(from, from)} – ${last}`
    : `${shortDate(from)} – ${shortDate(through)}`;
}
