import { lazily } from "../../../utils/remember.js";
import { phrasesIn, phraseTree, readList } from "./lists.js";
import { spellingKey } from "./spelling.js";

const SHORTEST_CUT_WORD = 5;
const LONG_WORD = 8;

const trades = lazily(() => {
  const [phrases, stems, cutWords] = [[], new Map(), new Map()];
  for (const [category, entries] of readList("trades")) {
    const [sure, loose] = [[], []];
    for (const entry of entries) {
      if (entry.endsWith("?")) loose.push(entry);
      else if (entry.endsWith("*")) stems.set(spellingKey(entry), category);
      else sure.push(entry);
      if (entry.length < LONG_WORD || /[ ?]/.test(entry)) continue;
      const key = spellingKey(entry);
      for (let end = SHORTEST_CUT_WORD; end < key.length; end += 1) {
        cutWords.set(key.slice(0, end), category);
      }
    }
    phrases.push([{ category, isSure: true }, sure], [{ category, isSure: false }, loose]);
  }
  const anyStem = new RegExp([...stems.keys()].sort((a, b) => b.length - a.length).join("|"));
  return { tree: phraseTree(phrases), stems, anyStem, cutWords };
});

function stemTrade(words) {
  const { stems, anyStem } = trades();
  return stems.get(anyStem.exec(words.map(({ key }) => key).join(" "))?.[0]);
}

/** The category of the last trade word that leaves no doubt, such as "pizzeria". */
export function sureTradeOf(words) {
  return (
    phrasesIn(trades().tree, words).findLast(({ isSure }) => isSure)?.category ?? stemTrade(words)
  );
}

/** As `sureTradeOf`, then loose words such as "market", then a last word that was cut short. */
export function tradeOf(words) {
  return (
    sureTradeOf(words) ??
    phrasesIn(trades().tree, words).at(-1)?.category ??
    (words.length > 1 ? trades().cutWords.get(words.at(-1).key) : undefined)
  );
}
