import { CATEGORY } from "../../../constants/categories.js";
import { LIMITS } from "../../../constants/limits.js";
import { categoryOfCode, categoryOfLabel } from "./fileCategories.js";
import { hintOf } from "./hints.js";
import { partyOf } from "./naming.js";
import { tradeOf } from "./trades.js";
import { wordsOf } from "./words.js";

const CATEGORY_BY_PROCESSOR = { Restaurants: "Dining", Shops: "Shopping" };

function tidy(text) {
  return (text ?? "")
    .slice(0, LIMITS.descriptorLength)
    .replace(/[^\P{Cc}\t\n]|\p{Cf}/gu, "")
    .normalize()
    .trim();
}

function shorten(name) {
  if (name.length <= LIMITS.nameLength) return name;
  const lastSpace = name.lastIndexOf(" ", LIMITS.nameLength);
  return name
    .slice(0, lastSpace > 0 ? lastSpace : LIMITS.nameLength)
    .replace(/[\ud800-\udbff]$/, "");
}

function readText(text) {
  const words = wordsOf(text);
  const party = partyOf(text, words);
  return {
    name: party?.name,
    isBankWording: !party || party.isBankWording,
    category:
      party?.brand?.category ??
      (party && tradeOf(party.words)) ??
      CATEGORY_BY_PROCESSOR[party?.processor] ??
      tradeOf(words),
    hint: hintOf(words),
  };
}

const NOTHING = { isBankWording: true, hint: null };

/**
 * Turns a bank's text into the name a person would say, a built-in expense category, and a hint
 * at the row's type: income, interest, transfer, cardPayment, saving, refund, fee, cash or null.
 */
export function describeMerchant({ descriptor, memo, fileCategory, merchantCode }) {
  const text = tidy(descriptor);
  const main = readText(text);
  const extra = memo ? readText(tidy(memo)) : NOTHING;
  // Some banks put "POS PURCHASE" in the payee's field and the merchant in the memo.
  const isInMemo = !main.name || (main.isBankWording && !main.hint && !extra.isBankWording);
  const hint = main.hint ?? extra.hint;
  const category =
    categoryOfLabel(tidy(fileCategory)) ??
    categoryOfCode(merchantCode) ??
    main.category ??
    extra.category ??
    (hint === "fee" ? "Bills" : "Other");
  return {
    merchant: shorten((isInMemo ? extra.name : main.name) || text || "Unknown"),
    categoryId: CATEGORY[category],
    hint,
  };
}
