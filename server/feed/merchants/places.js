import { lazily } from "../../../utils/remember.js";
import { readList } from "./lists.js";
import { completerOf, spellingKey } from "./spelling.js";
import { keyOfWords } from "./words.js";

const MOST_TOWN_WORDS = 4;
const SHORTEST_CUT_TOWN = 7;
// Card networks give the name a field of fixed width, and a full field runs into the town.
const NAME_FIELD_WIDTHS = [25, 23, 22, 20];

const places = lazily(() => {
  const towns = Object.fromEntries(readList("generated/towns"));
  const listed = Object.fromEntries(readList("places"));
  const keysOf = (heading) => listed[heading].map(spellingKey);
  const cities = new Set([...towns.Cities, ...keysOf("Cities")]);
  return {
    cities,
    towns: new Set(towns.Towns),
    regions: new Set(keysOf("Regions")),
    wordlikeRegions: new Set(keysOf("Regions that are also words")),
    completeCity: completerOf(cities),
  };
});

function isTown(key) {
  const { cities, towns, completeCity } = places();
  return (
    cities.has(key) || towns.has(key) || (key.length >= SHORTEST_CUT_TOWN && !!completeCity(key))
  );
}

function isRegion(key) {
  return places().regions.has(key) || places().wordlikeRegions.has(key);
}

function isCityWithRegion(key) {
  return key.length > 6 && isRegion(key.slice(-2)) && places().cities.has(key.slice(0, -2));
}

function isCity(key) {
  return places().cities.has(key) || isCityWithRegion(key);
}

/** Puts a field break between a name and a city that a bank printed with no space. */
export function partGluedCity(text) {
  if (text.length < 25 || text.length > 42) return text;
  for (const width of NAME_FIELD_WIDTHS) {
    if (text[width - 1] === " " || text[width] === " ") continue;
    const tail = spellingKey(text.slice(width));
    const isPlace =
      tail.length > 8 ? isCity(tail) || isTown(tail) : tail.length > 5 && isCity(tail);
    if (isPlace) return `${text.slice(0, width)}  ${text.slice(width)}`;
  }
  return text;
}

function townStart(words, end, isKnown) {
  for (let start = Math.max(1, end - MOST_TOWN_WORDS); start < end; start += 1) {
    if (isKnown(keyOfWords(words, start, end))) return start;
  }
  return end;
}

/**
 * Drops the town, region and country from the end of a name. A small town goes only when a region
 * follows it, since many are also surnames. `isName` says whether what would be left can stand.
 */
export function withoutPlace(words, { regionFollows, isName }) {
  let end = words.length;
  while (end > 1 && words.length - end < 3 && isRegion(words[end - 1].key)) end -= 1;
  // In "Acme Commerce Co" the last word is no state, although a small town is called Commerce.
  const hasRegion = end < words.length;
  const isSure = regionFollows || (hasRegion && (words.length > 3 || words[end].key !== "co"));
  const start = townStart(words, end, isSure ? isTown : isCity);
  if (start < end && (hasRegion || regionFollows || isName(words.slice(0, start)))) {
    const rest = words.slice(0, start);
    // A branch is often named for its town, which then stands twice.
    const town = keyOfWords(words, start, end);
    const branchStart = townStart(rest, start, (key) => key === town || isCity(key));
    if (branchStart < start && isName(rest.slice(0, branchStart)))
      return rest.slice(0, branchStart);
    return hasRegion || isName(rest) ? rest : words;
  }
  while (end < words.length && places().wordlikeRegions.has(words[end].key)) end += 1;
  return end < words.length && isName(words.slice(0, end)) ? words.slice(0, end) : words;
}

/** Whether a word is a state, province or country. */
export function isRegionWord(word) {
  return !!word && isRegion(word.key);
}

/** Whether a text ends as a card network's does: with a region's code, or a field for a city. */
export function endsInPlace(words) {
  const last = words.at(-1);
  if (words.length > 2 && isRegion(last.key) && last.text === last.text.toUpperCase()) return true;
  const field = words.findLastIndex(({ mark }) => mark);
  return field > 0 && isCity(keyOfWords(words, field));
}

/** Whether some words begin with a town or region. */
export function startsWithPlace(words) {
  for (let end = 1; end <= Math.min(words.length, MOST_TOWN_WORDS); end += 1) {
    if (places().cities.has(keyOfWords(words, 0, end))) return true;
  }
  return places().regions.has(words[0].key) || places().towns.has(keyOfWords(words));
}
