import { merchantKey } from "../../../utils/ledger/merchantKey.js";
import { oncePerObject, rememberRecent } from "../../../utils/remember.js";

const SHORTEST_PART = 4;
const SHORTEST_TWO_WORDS = 7;
const LEFT_OUT = new Set(["the", "and", "&"]);

// A bank writes "Müller" as "MUELLER", and drops or spells out a name's small words.
function keysIn(text) {
  return text
    .split(/[\s*]+/)
    .filter(Boolean)
    .map((word) => merchantKey(word).replace(/([aou])e/g, "$1"))
    .filter((key) => !LEFT_OUT.has(key));
}

const wordsOf = oncePerObject(({ merchant, descriptor }) => keysIn(`${merchant} ${descriptor}`));

// A sign and a bank often end a name differently, so its first two words stand for it.
const leadOf = rememberRecent((merchant) => {
  const keys = keysIn(merchant);
  const twoWords = keys.slice(0, 2).join("");
  return twoWords.length >= SHORTEST_TWO_WORDS ? twoWords : keys.join("");
});

// Spaces are ignored, because banks squeeze them out, but the name must start where a word does.
function mentions(report, key) {
  const words = wordsOf(report);
  const startsAt = (word, index) =>
    word[0] === key[0] && words.slice(index).join("").startsWith(key);
  return key.length >= SHORTEST_PART ? words.some(startsAt) : words[0] === key;
}

/** Whether two sources name one merchant, though one adds a town or cuts the name short. */
export function isSameMerchant(a, b) {
  if (merchantKey(a.merchant) === merchantKey(b.merchant)) return true;
  return mentions(a, leadOf(b.merchant)) || mentions(b, leadOf(a.merchant));
}
