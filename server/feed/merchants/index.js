import { CATEGORY } from "../../../constants/categories.js";
import { LIMITS } from "../../../constants/limits.js";
import { CASH_MACHINE } from "../../../constants/merchants.js";
import { rememberRecent } from "../../../utils/remember.js";
import { categoryOfCode, categoryOfLabel } from "./fileCategories.js";
import { hintOf, mentionsFee } from "./hints.js";
import { partyOf } from "./naming.js";
import { sureTradeOf, tradeOf } from "./trades.js";
import { wordsOf } from "./words.js";

const REFERENCES = /\d{4,}|\d\d[/.:]\d\d(?:[/.:]\d+)?/g;
const NEEDS_TIDYING = /[^ -~]/;
const FULL_WIDTH = /[！-～]+/g;
const CATEGORY_BY_PROCESSOR = { Restaurants: "Dining", Shops: "Shopping" };

function tidy(text) {
  const cut = (text ?? "").slice(0, LIMITS.descriptorLength);
  if (!NEEDS_TIDYING.test(cut)) return cut.trim();
  return cut
    .replace(FULL_WIDTH, (letters) => letters.normalize("NFKC"))
    .replace(/[^\P{Cc}\t\n]|[\p{Cf}\p{Cs}]/gu, "")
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

function categoryOf(party, words, hint) {
  if (party?.brand) return party.brand.category;
  if (hint && mentionsFee(words)) return sureTradeOf(words) ?? "Bills";
  return (
    tradeOf(party?.words ?? []) ?? CATEGORY_BY_PROCESSOR[party?.processor] ?? sureTradeOf(words)
  );
}

const readMaskedText = rememberRecent((text) => {
  const words = wordsOf(text);
  const hint = hintOf(words);
  const party = partyOf(text, words);
  const isBankWording = !party || party.isBankWording;
  return { name: party?.name, isBankWording, category: categoryOf(party, words, hint), hint };
});

// Long numbers and dates are never part of a name, so a merchant's rows share one reading.
function readText(text) {
  return readMaskedText(text.replace(REFERENCES, "0000"));
}

const NOTHING = { isBankWording: true, hint: null };

// A type such as "Transfer" or "Direct deposit" says how money travelled, and not what for.
const TELLING_TYPES = new Set(["fee", "interest"]);

/** What the file's type and category say. A known shop can be a refund, but no fee or transfer. */
function filedHint({ bankType, fileCategory }, isShop) {
  const [typed, filed] = [bankType, fileCategory].map((text) => text && readText(tidy(text)).hint);
  if (typed === "refund") return typed;
  // "Payments and refunds" says neither.
  if (filed === "refund") return /pay/i.test(fileCategory) ? null : filed;
  if (isShop && filed !== "income") return null;
  return (TELLING_TYPES.has(typed) ? typed : filed) || null;
}

/**
 * Turns a bank's text into the name a person would say, a built-in expense category, and a hint
 * at the row's type: one of the headings of data/hints.txt, "payReversal" or null.
 */
export function describeMerchant(row) {
  const { descriptor, memo, fileCategory, merchantCode } = row;
  const text = tidy(descriptor);
  const main = readText(text);
  const extra = memo ? readText(tidy(memo)) : NOTHING;
  const worded = main.hint ?? extra.hint;
  // Every cash machine is one merchant, whichever street it stands in.
  if (worded === "cash")
    return { merchant: CASH_MACHINE, categoryId: CATEGORY.Other, hint: worded };
  // Some banks put "POS PURCHASE" in the payee's field and the merchant in the memo.
  const isInMemo = !main.name || (main.isBankWording && !main.hint && !extra.isBankWording);
  const isShop = (main.category ?? extra.category ?? "Other") !== "Other";
  const hint = worded ?? filedHint(row, isShop);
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
