import { foldText } from "../../../utils/wording.js";

const PLAIN_LETTERS = { ß: "ss", ø: "o", æ: "ae", œ: "oe", ł: "l", đ: "d", ı: "i" };
const IS_PLAIN = /^[a-z0-9]*$/;

/** A spelling without case, accents, spaces or punctuation, as banks drop all four. */
export function spellingKey(text) {
  const lower = text.toLowerCase();
  if (IS_PLAIN.test(lower)) return lower;
  // "Walmart+" is another merchant than "Walmart".
  const bare = lower.replace(/(?<=[a-z])\+$/, "plus").replace(/[ -/:-@[-`{-~]/g, "");
  if (IS_PLAIN.test(bare)) return bare;
  return foldText(bare)
    .replace(/[ßøæœłđı]/g, (letter) => PLAIN_LETTERS[letter])
    .replace(/[^\p{L}\p{N}]/gu, "");
}

/** "Marks and Spencer" and "Marks & Spencer" are one name. */
export function nameKey(name) {
  return spellingKey(name.replace(/^the | and /gi, ""));
}

/** Makes a search for the first of `keys` that starts with a text which a bank cut short. */
export function completerOf(keys) {
  const sorted = [...keys].sort();
  return (start) => {
    let [low, high] = [0, sorted.length];
    while (low < high) {
      const middle = (low + high) >> 1;
      if (sorted[middle] < start) low = middle + 1;
      else high = middle;
    }
    return sorted[low]?.startsWith(start) ? sorted[low] : undefined;
  };
}
