import {
  isMonthAt,
  nameEnd,
  namesNobody,
  nameStart,
  opensLoosely,
  opensPersonally,
  partyText,
} from "./bankWording.js";
import { brandAmong, brandOf } from "./brands.js";
import { inNameCase } from "./casing.js";
import { endsInPlace, isRegionWord, partGluedCity, withoutPlace } from "./places.js";
import { sureTradeOf } from "./trades.js";
import { textOfWords, wordsOf } from "./words.js";

const DANGLING = /^(?:|and|of|the|at|on|in|to|for|de|del|di|da|do|du|la|le|am|im|von|van|no|nr)$/;
const PUNCTUATION = /^(?:|[-–—,/(:])$/;

// "Cafe Berlin" and "Taste of London" need their towns.
function isName(words) {
  return !DANGLING.test(words.at(-1).key) && (words.length > 1 || !sureTradeOf(words));
}

/**
 * A text `isBare` without references, fields or a place, so its commas belong to the name.
 * It `isPlain` if it is in mixed case too, as a person would type it.
 */
function styleOf(text, words) {
  const isBare =
    words.every((word) => PUNCTUATION.test(word.mark) && !word.isReference && !word.domain) &&
    !endsInPlace(words);
  return { isBare, isPlain: isBare && text !== text.toUpperCase() };
}

const BANK_STYLE = { isBare: false, isPlain: false };

function nameIn(words, style) {
  const end = nameEnd(words, style);
  const name = words.slice(0, end);
  if (style.isPlain && end === words.length) return name;
  while (name.length > 1 && DANGLING.test(name.at(-1).key) && !isRegionWord(name.at(-1))) {
    name.pop();
  }
  if (style.isPlain) return name;
  return withoutPlace(name, { regionFollows: isRegionWord(words[end]), isName });
}

function identify(words, style, wholeText) {
  const name = nameIn(words, style);
  const brand =
    brandOf(words, name, style.isPlain) ??
    (style.isPlain || sureTradeOf(name) ? undefined : brandAmong(name));
  if (brand) return { words: name, brand, name: brand.name };
  const isWhole = style.isBare && name.length === words.length;
  return { words: name, name: inNameCase(isWhole ? wholeText : textOfWords(name)) };
}

// The bank's own words name a row that has no other party: "Transfer to Savings".
function bankWordingIn(words) {
  const start = words.findIndex(
    ({ isReference, isNumber, key }) => key && !isReference && !isNumber,
  );
  if (start < 0) return undefined;
  const end = words.findIndex(
    ({ isReference }, index) => index > start && (isReference || isMonthAt(words, index)),
  );
  const name = words.slice(start, end < 0 ? undefined : end);
  return { words: name, name: inNameCase(textOfWords(name)), isBankWording: true };
}

/**
 * Works out whom a bank's text is about: `{ name, words, brand?, processor?, isBankWording? }`.
 * `allWords` are the text's words. It gives nothing for a text with no letters to go by.
 */
export function partyOf(text, allWords) {
  const party = partGluedCity(partyText(text));
  const words = party === text ? allWords : wordsOf(party);
  const { start, processor } = nameStart(words);

  if (start < words.length && !namesNobody(words, start)) {
    const style = styleOf(party, words);
    if (start === 0) return identify(words, style, party);
    const found = identify(words.slice(start), BANK_STYLE);
    const mayBeFirstName = found.words.length === 1 && found.brand?.isDistinctive === false;
    if (mayBeFirstName && opensPersonally(words.slice(0, start))) {
      return { words: found.words, name: inNameCase(textOfWords(found.words)) };
    }
    if (found.brand) return found;
    if (start === 1 && style.isPlain && opensLoosely(words)) return identify(words, style, party);
    if (processor?.value !== "Seller") return { ...found, processor: processor?.value };
  }
  return processor ? identify(words.slice(processor.start), BANK_STYLE) : bankWordingIn(words);
}
