import { merchantKey } from "../../utils/ledger/merchantKey.js";
import { ruleFor, ruleOutcome } from "../../utils/ledger/merchantRules.js";
import { recordsOf } from "../../utils/records/book.js";
import { useBook, useRecordActions } from "../store";

/**
 * `(merchant, fields) => { name, undo }`: adds to the merchant's one rule, and gives the name that it
 * now has. `undo` puts the rule back, with the rows and bills that it changed.
 */
export function useMerchantRule() {
  const book = useBook();
  const { create, edit, remove } = useRecordActions();

  function restore(type, key) {
    for (const { id, merchant, categoryId } of recordsOf(book, type)) {
      if (merchantKey(merchant) !== key) continue;
      // A category is written only where it moved, since writing it marks it as the member's choice.
      const renamed = edit(type, id, { merchant });
      if (renamed && renamed.categoryId !== categoryId) edit(type, id, { categoryId });
    }
  }

  return (merchant, fields) => {
    const rule = ruleFor(book, merchant);
    const saved = rule
      ? edit("merchant-rules", rule.id, fields)
      : create("merchant-rules", { merchant, ...fields });
    const leadsTo = saved.renameTo && ruleOutcome(book, saved.renameTo).merchant;

    function undo() {
      const { renameTo, categoryId } = rule ?? {};
      if (rule) edit("merchant-rules", rule.id, { renameTo, categoryId });
      else remove("merchant-rules", saved.id);
      for (const type of ["transactions", "bills"]) restore(type, merchantKey(merchant));
    }

    const name = leadsTo && leadsTo !== merchant ? leadsTo : (saved.renameTo ?? merchant);
    return { name, undo };
  };
}
