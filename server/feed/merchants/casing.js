import { capitalised } from "../../../utils/wording.js";

const SMALL_WORDS = new Set(
  "and of the for to at on in by from de del della di da do du des la le les et y und am im der van von".split(
    " ",
  ),
);
const INITIALS = /^(?:[a-z]{1,2}|[b-df-hj-np-tv-xz]+|atm|ach|pos|nyc|usa|hoa|diy|isa|ymca)$/;
const SHORT_WORDS = /^(?:[aeiou][hlmnprstxz]|[b-df-hj-z][aeiouy]|st|mr|mrs|dr|mt|nd|rd|th)$/;
const WORD = /(?<![\p{L}\d'’])\p{L}[\p{L}'’]*/gu;

function caseWord(word, position) {
  if (position > 0 && SMALL_WORDS.has(word)) return word;
  if (INITIALS.test(word) && !SHORT_WORDS.test(word)) return word.toUpperCase();
  const prefix = /^(?:mc|[odl]['’])(?=.{3})/.exec(word)?.[0] ?? "";
  return capitalised(prefix) + capitalised(word.slice(prefix.length));
}

/** Case that somebody chose stays. A name in all upper or all lower case is retyped. */
export function inNameCase(name) {
  const lower = name.toLowerCase();
  return name === lower || name === name.toUpperCase() ? lower.replace(WORD, caseWord) : name;
}
