import { ruleFor, ruleOutcome } from "../../utils/ledger/merchantRules.js";
import { useBook, useRecordActions } from "../store";

/** `(merchant, fields) => name`: adds to the merchant's one rule, and gives the name it now has. */
export function useMerchantRule() {
  const book = useBook();
  const { create, edit } = useRecordActions();
  return (merchant, fields) => {
    const rule = ruleFor(book, merchant);
    const saved = rule
      ? edit("merchant-rules", rule.id, fields)
      : create("merchant-rules", { merchant, ...fields });
    const leadsTo = saved.renameTo && ruleOutcome(book, saved.renameTo).merchant;
    return leadsTo && leadsTo !== merchant ? leadsTo : (saved.renameTo ?? merchant);
  };
}
