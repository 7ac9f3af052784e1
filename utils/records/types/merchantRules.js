import { FieldError } from "../../FieldError.js";
import { merchantKey } from "../../ledger/merchantKey.js";
import { ruledRow, ruleOutcome } from "../../ledger/merchantRules.js";
import { applyWrites, putting, recordsOf } from "../book.js";
import { declareType } from "../declare.js";
import { id, name, optional } from "../fields.js";

/** Renames or merges a merchant, or gives it a category, in past rows and in later imports. */
export const merchantRules = declareType({
  type: "merchant-rules",
  label: "merchant rule",
  fields: { merchant: name, renameTo: optional(name), categoryId: optional(id) },
  fixed: ["merchant"],
  references: { categoryId: "categories" },
  reads: ({ action }) => (action === "delete" ? [] : ["merchant-rules", "transactions", "bills"]),
  guard(rule) {
    if (rule && !rule.renameTo && !rule.categoryId) {
      throw new FieldError("categoryId", "Choose a category or a new name.");
    }
  },
  followUps(rule, { book }) {
    if (!rule) return [];
    const ruled = applyWrites(book, [putting("merchant-rules", rule)]);
    const key = merchantKey(rule.merchant);
    const matching = (type) =>
      recordsOf(book, type).filter(({ merchant }) => merchantKey(merchant) === key);
    const { merchant } = ruleOutcome(ruled, rule.merchant);
    return [
      ...matching("transactions").flatMap((row) => {
        const next = ruledRow(ruled, row);
        return next === row ? [] : [putting("transactions", next)];
      }),
      ...(rule.renameTo
        ? matching("bills").map((bill) => putting("bills", { ...bill, merchant }))
        : []),
    ];
  },
});
