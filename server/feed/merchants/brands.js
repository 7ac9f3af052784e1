import { lazily } from "../../../utils/remember.js";
import { phraseAt, phraseTree, readList } from "./lists.js";
import { startsWithPlace } from "./places.js";
import { completerOf, nameKey } from "./spelling.js";
import { sureTradeOf, tradeOf } from "./trades.js";
import { keyOfWords } from "./words.js";

const MOST_BRAND_WORDS = 6;
const LONGEST_NUMBER_IN_BRAND = 8;
const SHORTEST_CUT_NAME = 13;
const SHORTEST_GLUED_BRAND = 6;

// An entry is "Name = spelling = spelling". See data/brands.txt for the marks after a spelling.
function addBrands(table, list, isListed) {
  for (const [category, entries] of readList(list)) {
    for (const entry of entries) {
      const spellings = entry.split(" = ");
      const name = withoutMark(spellings[0]);
      // The generated table has its keys ready, which keeps loading short.
      for (const spelling of isListed ? spellings : spellings.slice(1)) {
        const isOrdinary = spelling.endsWith("?");
        const isDistinctive = isListed && !isOrdinary && !spelling.endsWith("~");
        const key = isListed ? nameKey(spelling) : withoutMark(spelling);
        table.set(key, { name, category, isOrdinary, isDistinctive, isListed });
      }
    }
  }
}

function withoutMark(spelling) {
  return spelling.endsWith("?") || spelling.endsWith("~") ? spelling.slice(0, -1) : spelling;
}

const brands = lazily(() => {
  const table = new Map();
  addBrands(table, "generated/brands", false);
  addBrands(table, "brands", true);
  return { table, complete: completerOf(table.keys()) };
});

const branchWords = lazily(() => phraseTree(readList("branchWords")));

/** The brands that the words from `start` spell, longest first, as `{ brand, end }`. */
function brandsAt(words, start) {
  const { table } = brands();
  const found = [];
  const first = words[start].key === "the" ? start + 1 : start;
  let key = "";
  for (let index = first; index < Math.min(words.length, first + MOST_BRAND_WORDS); index += 1) {
    const word = words[index];
    if (word.isReference && word.key.length > LONGEST_NUMBER_IN_BRAND) break;
    if (word.key === "" || word.key === "and") continue;
    key += word.key;
    // A store's number may be glued to the brand's last word.
    const isGlued = word.isReference && index > first;
    const brand =
      (word.domain && table.get(key + word.domain)) ||
      table.get(key) ||
      (isGlued && /^\D+\d+$/.test(word.key) && table.get(key.replace(/\d+$/, "")));
    if (brand) found.unshift({ brand, end: index + 1 });
  }
  return found;
}

/** Whether a brand of several words starts here, as "Card Factory" does with a bank's word. */
export function startsLongBrand(words, start) {
  return brandsAt(words, start).some(({ brand, end }) => end > start + 1 && !brand.isOrdinary);
}

function isBranch(rest) {
  let index = 0;
  while (index < rest.length) {
    const end = rest[index].isNumber ? index + 1 : phraseAt(branchWords(), rest, index)?.end;
    if (!end) return startsWithPlace(rest.slice(index)) && !sureTradeOf(rest.slice(index));
    index = end;
  }
  return true;
}

// "Shell Service Station" is Shell, while "Shell Beach Cafe" is somebody else.
function fits(brand, rest, isPlain) {
  if (rest.length === 0 || (brand.isDistinctive && !isPlain)) return true;
  if (isPlain && !brand.isListed) return false;
  if (isBranch(rest)) return true;
  if (brand.isOrdinary || (isPlain && !brand.isDistinctive)) return false;
  const trade = brand.isListed ? sureTradeOf(rest) : tradeOf(rest);
  return !trade || (brand.isListed && trade === brand.category);
}

function cutShortBrand(name) {
  const { table, complete } = brands();
  const key = keyOfWords(name, name[0].key === "the" ? 1 : 0);
  return key.length >= SHORTEST_CUT_NAME ? table.get(complete(key)) : undefined;
}

function gluedBrand([{ key }]) {
  for (let length = key.length - 2; length >= SHORTEST_GLUED_BRAND; length -= 1) {
    const brand = brands().table.get(key.slice(0, length));
    if (brand?.isDistinctive) return brand;
  }
  return undefined;
}

/** A distinctive brand after a name's first word, which is then a bank's code. */
export function brandAmong(words) {
  for (let start = 1; start < words.length; start += 1) {
    if (words[start].isReference) continue;
    const found = brandsAt(words, start).find(({ brand }) => brand.isDistinctive);
    if (found && keyOfWords(words, start, found.end).length > 3) return found.brand;
  }
  return undefined;
}

/**
 * The brand that `words` begin with, where `name` is the part of them that reads as a name.
 * Text that `isPlain` was written by a person, so nothing is guessed about it.
 */
export function brandOf(words, name, isPlain) {
  const whole = brandsAt(words, 0).find(({ brand, end }) => fits(brand, name.slice(end), isPlain));
  if (whole || isPlain) return whole?.brand;
  return cutShortBrand(name) ?? (sureTradeOf(name) ? undefined : gluedBrand(name));
}
