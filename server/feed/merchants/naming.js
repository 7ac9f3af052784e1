import { nameEnd, namesAnAccount, nameStart, partyText } from "./bankWording.js";
import { brandAmong, brandOf } from "./brands.js";
import { displayName } from "./casing.js";
import { isRegionWord, partGluedCity, withoutPlace } from "./places.js";
import { sureTradeOf } from "./trades.js";
import { wordsOf } from "./words.js";

const DANGLING = /^(?:|and|of|the|at|on|in|to|for|de|del|di|da|do|du|la|le|am|im|von|van|no|nr)$/;

// "Cafe Berlin" and "Taste of London" need their towns.
function isName(words) {
  return !DANGLING.test(words.at(-1).key) && (words.length > 1 || !sureTradeOf(words));
}

// Mixed case with none of a bank's marks: a name as a person would type it.
function isPlainText(text, words) {
  if (text === text.toUpperCase()) return false;
  const last = words.at(-1);
  if (words.length > 2 && isRegionWord(last) && last.text === last.text.toUpperCase()) return false;
  return words.every(({ mark, isReference, domain }) => !mark && !isReference && !domain);
}

function nameIn(words, isPlain) {
  const end = nameEnd(words, isPlain);
  let name = words.slice(0, end);
  if (isPlain) return name;
  while (name.length > 1 && DANGLING.test(name.at(-1).key) && !isRegionWord(name.at(-1)))
    name.pop();
  // When a store number or field break is followed by the town, the name holds none.
  return withoutPlace(name, { regionFollows: isRegionWord(words[end]), isName });
}

function identify(words, isPlain) {
  const name = nameIn(words, isPlain);
  const brand = brandOf(words, name, isPlain);
  return { words: name, brand, name: brand?.name ?? displayName(name) };
}

/**
 * Works out whom a bank's text is about: `{ name, words, brand?, processor?, isBankWording? }`.
 * `allWords` are the text's words. It gives nothing for a text with no letters to go by.
 */
export function partyOf(text, allWords) {
  const party = partGluedCity(partyText(text));
  const words = party === text ? allWords : wordsOf(party);
  const { start, processor } = nameStart(words);

  if (start < words.length && !namesAnAccount(words, start)) {
    const isPlain = start === 0 && isPlainText(party, words);
    const found = identify(words.slice(start), isPlain);
    if (found.brand || isPlain) return found;
    const brand = sureTradeOf(found.words) ? undefined : brandAmong(found.words);
    if (brand) return { ...found, brand, name: brand.name };
    if (processor?.value !== "Seller") return { ...found, processor: processor?.value };
  }
  if (processor) return identify(words.slice(processor.start), false);

  const first = words.findIndex(
    ({ isReference, isNumber, key }) => key && !isReference && !isNumber,
  );
  if (first < 0) return undefined;
  const end = words.findIndex(({ isReference }, index) => isReference && index > first);
  const name = words.slice(first, end < 0 ? undefined : end);
  return { words: name, name: displayName(name), isBankWording: true };
}
