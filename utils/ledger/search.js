import { readTypedAmount } from "../money.js";
import { oncePerObject } from "../remember.js";
import { foldText } from "../wording.js";
import { merchantKey } from "./merchantKey.js";

const AMOUNT_TERM = /^[^\p{L}\d.,]*([\d.,]+)[^\p{L}\d]*$/u;

// Kept for each month, so the next letter, or a search after an edit, reads little but these.
export const textsOf = oncePerObject((rows) => ({
  merchants: rows.map(({ merchant }) => merchantKey(merchant)),
  notes: rows.map(({ note }) => note && foldText(note)),
}));

// What is typed so far: "12" finds 12.00 to 12.99, and "12.5" finds 12.50 to 12.59.
function amountsMeantBy(word) {
  const digits = AMOUNT_TERM.exec(word)?.[1];
  if (!digits) return null;
  try {
    const least = readTypedAmount(digits);
    const decimals = /[.,](\d{1,2})$/.exec(digits)?.[1].length ?? 0;
    return { least, below: least + 10 ** (2 - decimals) };
  } catch {
    return null;
  }
}

function termOf(word) {
  return { key: merchantKey(word), folded: foldText(word), amounts: amountsMeantBy(word) };
}

function isWithin({ least, below }, amount) {
  return amount >= least && amount < below;
}

function rowsWith(terms, rows) {
  const { merchants, notes } = textsOf(rows);
  const holds = (at, { key, folded, amounts }) =>
    merchants[at].includes(key) ||
    notes[at].includes(folded) ||
    (amounts !== null && isWithin(amounts, Math.abs(rows[at].amount)));
  return rows.filter((_, at) => terms.every((term) => holds(at, term)));
}

/**
 * The rows, out of several lists, in which every word of the query is found in the merchant, the
 * note or the amount.
 */
export function searchRows(lists, query) {
  // A lone "&" or "-" is left out of merchant keys, so it would find nothing.
  const words = query.split(/\s+/).filter((word) => /[^!-/:-@[-`{-~]/.test(word));
  const terms = words.map(termOf);
  return [].concat(...lists.map((rows) => rowsWith(terms, rows)));
}
