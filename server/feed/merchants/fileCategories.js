import { lazily } from "../../../utils/remember.js";
import { phrasesIn, phraseTree, readList } from "./lists.js";
import { sureTradeOf } from "./trades.js";
import { wordsOf } from "./words.js";

const labels = lazily(() => phraseTree(readList("categoryLabels")));

// Narrow ranges come first, so that a single code wins over the range around it.
const codeRanges = lazily(() =>
  readList("merchantCodes")
    .flatMap(([category, ranges]) =>
      ranges.map((range) => {
        const [from, to = from] = range.split("-").map(Number);
        return { category, from, to };
      }),
    )
    .sort((a, b) => a.to - a.from - (b.to - b.from)),
);

/** The category for a file's own label. In "Auto:Insurance" the last part says most. */
export function categoryOfLabel(label) {
  if (!label) return undefined;
  const words = wordsOf(label);
  return phrasesIn(labels(), words).at(-1) ?? sureTradeOf(words);
}

/** The category for a merchant category code (MCC) or the SIC code of an OFX file. */
export function categoryOfCode(merchantCode) {
  const code = Number(merchantCode);
  return code
    ? codeRanges().find(({ from, to }) => from <= code && code <= to)?.category
    : undefined;
}
