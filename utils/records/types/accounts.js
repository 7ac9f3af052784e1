import { z } from "zod";
import { withoutPartner } from "../../ledger/pairing.js";
import { putting, recordsOf } from "../book.js";
import { declareType } from "../declare.js";
import { day, flag, id, instant, name, oneOf, optional, total } from "../fields.js";

const count = z.int().nonnegative();

function freedPartners(book, accountId) {
  const rows = recordsOf(book, "transactions");
  const leaving = new Set(rows.filter((row) => row.accountId === accountId).map(({ id }) => id));
  return rows
    .filter((row) => leaving.has(row.pairId))
    .map((row) => putting("transactions", withoutPartner(book, row)));
}

/** Removing an account is a `status` of "removed", which keeps its history. Deleting it does not. */
export const linkedAccounts = declareType({
  type: "linked-accounts",
  label: "account",
  fields: {
    name,
    type: oneOf(["checking", "savings", "credit"]),
    status: oneOf(["active", "needs_reauth", "removed"]).default("active"),
    providerAccountId: optional(z.string()),
    mask: optional(z.string().max(4)),
    lastSyncAt: optional(instant),
    /** The spans of days that the account's history covers, oldest first and not touching. */
    covered: z.array(z.object({ from: day, through: day })).default([]),
    /** While a live feed is active, its history reaches today. */
    live: flag,
    /** When the feed key stops working; null without a key. */
    feedKeyExpiresAt: optional(instant),
    lastFeedAt: optional(instant),
    sample: flag,
    balance: optional(total),
    balanceDate: optional(day),
  },
  money: ["balance"],
  serverOnly: [
    "providerAccountId",
    "mask",
    "lastSyncAt",
    "covered",
    "live",
    "feedKeyExpiresAt",
    "lastFeedAt",
    "sample",
    "balance",
    "balanceDate",
  ],
  fixed: ["type"],
  removesWith: { transactions: "accountId", imports: "accountId" },
  reads: ({ action }) => (action === "delete" ? ["linked-accounts"] : []),
  complete: (input) =>
    input.status === "removed" ? { ...input, live: false, feedKeyExpiresAt: null } : input,
  followUps: (account, { book, before }) => (account ? [] : freedPartners(book, before.id)),
});

export const imports = declareType({
  type: "imports",
  label: "import",
  fields: {
    accountId: id,
    at: instant,
    format: z.string().default(""),
    from: optional(day),
    through: optional(day),
    added: count,
    updated: count,
    skipped: count,
    closingBalance: optional(total),
    balanceDate: optional(day),
    mask: optional(z.string().max(4)),
  },
  money: ["closingBalance"],
  actions: [],
  references: { accountId: "linked-accounts" },
});
