import { spellingKey } from "./spelling.js";

// A word, or a mark that parts a bank's fields. A slash counts only beside a letter, unlike a date's.
const PIECES = /#?(?:[^\s*,;:|\\/()[\]<>"#_]|(?<=\d)[/:,](?=\d))+|\s\s+|[*,;:|\\/([\t\n]/g;
const FIELD_MARK = /^(?:[\s,;:|\\/([]|[-–—.]+$)/;
const WEB_ADDRESS =
  /^(?:[\w-]+\.)*?([\w&'-]{2,})\.(com?|net|org|gov|io|ai|app|tv|fm|me|eu|us|uk|de|fr|nl|es|it|ca|au|nz|se|dk|no|fi|pl|ch|at|be|ie|in|sg|br|pt|cz)(?:\.[a-z]{0,3})?$/i;
const WORD_THEN_NUMBER = /^(\p{L}[\p{L}'.&-]{3,}|POS)(\d{3}.*|\d\d\D.*)$/iu;
const NUMBER_IN_A_NAME =
  /^(?:[1-9]\d{0,2}(?:-?\p{L}{4,}|st|nd|rd|th)?|\p{L}+-?\d\d?|\p{L}{0,2}\d\p{L}{1,3})(?:'s)?$/iu;
const MONTH = /^(?:jan|feb|mar|apr|ma[iy]|ju[nl]|aug|sept?|o[ck]t|nov|de[cz])$/;
const MOST_REMEMBERED = 50_000;

const remembered = new Map();

function readWord(piece) {
  const address = piece.includes(".") && WEB_ADDRESS.exec(piece);
  const text = address ? address[1] : piece.replace(/^www\.|^[-.'+=@]+|-+$/gi, "");
  const hasDigit = /\d/.test(text);
  const key = spellingKey(text);
  return {
    text,
    key,
    domain: address ? address[2].toLowerCase() : "",
    isNumber: hasDigit && /^\d+$/.test(text),
    isReference: hasDigit ? !NUMBER_IN_A_NAME.test(text) : /^(?:#|x{3})|.@/i.test(text),
    isMonth: MONTH.test(key),
  };
}

function readPiece(piece) {
  if (FIELD_MARK.test(piece)) return [];
  const glued = WORD_THEN_NUMBER.exec(piece);
  return glued && !piece.includes(".")
    ? [readWord(glued[1]), readWord(glued[2])]
    : [readWord(piece)];
}

function wordsOfPiece(piece) {
  let words = remembered.get(piece);
  if (!words) {
    if (remembered.size >= MOST_REMEMBERED) remembered.clear();
    remembered.set(piece, (words = readPiece(piece)));
  }
  return words;
}

/**
 * Splits a bank's text into words. `mark` is what parts a word from the one before when that is
 * more than a space, and `isReference` covers store numbers, dates, amounts and masked cards.
 */
export function wordsOf(text) {
  const words = [];
  let mark = "";
  for (const piece of text.match(PIECES) ?? []) {
    const found = piece === "*" ? [] : wordsOfPiece(piece);
    if (found.length === 0 && mark !== "*") mark = piece;
    for (const { text, key, domain, isNumber, isReference, isMonth } of found) {
      const word = { text, key, domain, isNumber, isReference, isMonth, mark };
      const last = words.at(-1);
      if (last && (isMonth ? last.isNumber : isNumber && last.isMonth)) {
        last.isReference = word.isReference = true;
      }
      words.push(word);
      mark = "";
    }
  }
  return words;
}

/** The key of a run of words, as `nameKey` would give for their text. */
export function keyOfWords(words, start = 0, end = words.length) {
  let key = "";
  for (let index = start; index < end; index += 1) {
    if (words[index].key !== "and") key += words[index].key;
  }
  return key;
}
