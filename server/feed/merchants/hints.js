import { lazily } from "../../../utils/remember.js";
import { phraseAt, phrasesIn, phraseTree, readList } from "./lists.js";

const hints = lazily(() => {
  const sections = readList("hints");
  return { tree: phraseTree(sections), order: sections.map(([hint]) => hint) };
});

/** What the wording says of a row's type. The list's order decides: "ATM fee refund" is a refund. */
export function hintOf(words) {
  const { tree, order } = hints();
  const found = phrasesIn(tree, words);
  if (found.length === 0) return null;
  const moves = found.includes("transfer") || found.includes("movement");
  if (found.includes("savingsAccount") && (moves || words.length === 1)) found.push("saving");
  if (found.includes("refund") && found.includes("income")) return "payReversal";
  const hint = order.find((each) => found.includes(each));
  if (hint === "likelyIncome") return "income";
  return ["savingsAccount", "movement", "none"].includes(hint) ? null : hint;
}

/** Whether the wording is of a fee, or of a fee given back. */
export function mentionsFee(words) {
  return phrasesIn(hints().tree, words).includes("fee");
}

/** Where the words that make a row a refund end, if they start here. They are no part of a name. */
export function refundWordsEnd(words, start) {
  const found = phraseAt(hints().tree, words, start);
  return found?.value === "refund" && hintOf(words) === "refund" ? found.end : undefined;
}
