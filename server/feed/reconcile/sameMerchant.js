import { merchantKey } from "../../../utils/ledger/merchantKey.js";
import { oncePerObject } from "../../../utils/remember.js";

const SHORTEST_PART = 4;

const wordsOf = oncePerObject(({ merchant, descriptor }) =>
  `${merchant} ${descriptor}`
    .split(/[\s*]+/)
    .filter(Boolean)
    .map(merchantKey),
);

// Spaces are ignored, because banks squeeze them out, but the name must start where a word does.
function mentions(report, key) {
  const words = wordsOf(report);
  const startsAt = (word, index) =>
    word[0] === key[0] && words.slice(index).join("").startsWith(key);
  return key.length >= SHORTEST_PART ? words.some(startsAt) : words[0] === key;
}

/** Whether two sources name one merchant, though one adds a town or cuts the name short. */
export function isSameMerchant(a, b) {
  const [keyA, keyB] = [merchantKey(a.merchant), merchantKey(b.merchant)];
  return keyA === keyB || mentions(a, keyB) || mentions(b, keyA);
}
