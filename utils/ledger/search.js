// No index is built, so the first search after a change is as quick as any other.
import { readTypedAmount } from "../money.js";
import { oncePerObject } from "../remember.js";
import { foldText } from "../wording.js";
import { merchantKey } from "./merchantKey.js";

const AMOUNT_TERM = /^[^\p{L}\d.,]*([\d.,]+)[^\p{L}\d]*$/u;
const NO_AMOUNT = { least: 0, below: 0 };

const foldedNote = oncePerObject((row) => foldText(row.note));

// What is typed so far: "12" finds 12.00 to 12.99, and "12.5" finds 12.50 to 12.59.
function amountsMeantBy(word) {
  const digits = AMOUNT_TERM.exec(word)?.[1];
  if (!digits) return NO_AMOUNT;
  try {
    const least = readTypedAmount(digits);
    const decimals = /[.,](\d{1,2})$/.exec(digits)?.[1].length ?? 0;
    return { least, below: least + 10 ** (2 - decimals) };
  } catch {
    return NO_AMOUNT;
  }
}

function wordTest(word) {
  const [key, folded] = [merchantKey(word), foldText(word)];
  const { least, below } = amountsMeantBy(word);
  return (row) =>
    (Math.abs(row.amount) >= least && Math.abs(row.amount) < below) ||
    merchantKey(row.merchant).includes(key) ||
    (row.note !== "" && foldedNote(row).includes(folded));
}

/** The rows in which every word of the query is found in the merchant, the note or the amount. */
export function searchRows(rows, query) {
  // A lone "&" or "-" is left out of merchant keys, so it would find nothing.
  const words = query.split(/\s+/).filter((word) => /[^!-/:-@[-`{-~]/.test(word));
  return words.map(wordTest).reduce((found, test) => found.filter(test), rows);
}
