import { FieldError } from "../../FieldError.js";
import { merchantKey } from "../../ledger/merchantKey.js";
import { ruledRow, ruleFor, ruleOutcome } from "../../ledger/merchantRules.js";
import { applyWrites, putting, recordsOf, removing } from "../book.js";
import { declareType } from "../declare.js";
import { id, name, optional } from "../fields.js";

// Going back to an earlier name ends the rule that led away from it, or the two would cancel out.
function undoneRules(book, rule) {
  const earlier = rule.renameTo && ruleFor(book, rule.renameTo);
  if (!earlier?.renameTo || earlier.id === rule.id) return [];
  const leadsTo = ruleOutcome(book, earlier.merchant).merchant;
  if (merchantKey(leadsTo) !== merchantKey(rule.merchant)) return [];
  return earlier.categoryId
    ? [putting("merchant-rules", { ...earlier, renameTo: null })]
    : [removing("merchant-rules", earlier)];
}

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
    const undone = undoneRules(book, rule);
    const ruled = applyWrites(book, [putting("merchant-rules", rule), ...undone]);
    const key = merchantKey(rule.merchant);
    const matching = (type) =>
      recordsOf(book, type).filter(({ merchant }) => merchantKey(merchant) === key);
    const { merchant } = ruleOutcome(ruled, rule.merchant);
    return [
      ...undone,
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
