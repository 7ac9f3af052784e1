import { lazily } from "../../../utils/remember.js";
import { phrasesIn, phraseTree, readList } from "./lists.js";

const hints = lazily(() => {
  const sections = readList("hints");
  return { tree: phraseTree(sections), order: sections.map(([hint]) => hint) };
});

/** What the wording says of a row's type. The list's order decides: "ATM fee refund" is a refund. */
export function hintOf(words) {
  const { tree, order } = hints();
  const found = phrasesIn(tree, words);
  if (found.length === 0) return null;
  if (found.includes("savingsAccount") && (found.includes("transfer") || words.length === 1)) {
    return order.find((hint) => hint === "saving" || found.includes(hint));
  }
  const hint = order.find((each) => found.includes(each));
  return hint === "savingsAccount" || hint === "none" ? null : hint;
}
