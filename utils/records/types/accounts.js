import { z } from "zod";
import { declareType } from "../declare.js";
import { day, flag, id, instant, name, oneOf, optional, total } from "../fields.js";

const count = z.int().nonnegative();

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
    "sample",
    "balance",
    "balanceDate",
  ],
  fixed: ["type"],
  removesWith: { transactions: "accountId", imports: "accountId" },
});

export const imports = declareType({
  type: "imports",
  label: "import",
  fields: {
    accountId: id,
    at: instant,
    from: optional(day),
    through: optional(day),
    added: count,
    updated: count,
    skipped: count,
    closingBalance: optional(total),
  },
  money: ["closingBalance"],
  actions: [],
  references: { accountId: "linked-accounts" },
});
