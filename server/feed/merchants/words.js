import { rememberRecent } from "../../../utils/remember.js";
import { spellingKey } from "./spelling.js";

// A word, or a mark that parts a bank's fields. Between digits, a slash or comma is not a mark.
// A letter before "#" belongs to the number, as in "C#1234" for a card.
const PIECES =
  /(?:#|(?<!\S)[A-Z]#(?=\d))?(?:[^\s*,;:|\\/()[\]<>"#_]|(?<=\d)[/:,](?=\d))+|\s\s+|[*,;:|\\/([\t\n]/g;
const ONLY_LETTERS = /^[a-z]+$/i;
const FIELD_MARK = /^(?:[\s*,;:|\\/([]|[-–—.]+$)/;
const WEB_ADDRESS =
  /^(?:[\w-]+\.){0,3}?([\w&'-]{2,})\.(com?|net|org|gov|io|ai|app|tv|fm|me|eu|us|uk|de|fr|nl|es|it|ca|au|nz|se|dk|no|fi|pl|ch|at|be|ie|in|sg|br|pt|cz)(?:\.[a-z]{0,3})?$/i;
// Where one piece holds several words: "POS-SIG", "AMZN.Mktp", "TESCO1234".
const JOINTS =
  /((?<=\p{L})-(?=[\p{L}\d])|(?<=\d)-(?=\p{L})|(?<=\p{L}{3})\.(?=\p{L}{2}|\d)|(?<=^\p{L}[\p{L}'&]{3,30}|^POS)(?=\d{3}|\d\d\D))/iu;
const NUMBER_IN_A_NAME =
  /^(?:[1-9]\d{0,2}(?:\p{L}{4,}|st|nd|rd|th)?|\p{L}+\d\d?|\p{L}{0,2}\d\p{L}{1,3})(?:'s)?$/iu;
const MONTH = /^(?:jan|feb|mar|apr|ma[iy]|ju[nl]|aug|sept?|o[ck]t|nov|de[cz])(\d*)$/;

function readWord(text, joint, domain = "") {
  const key = spellingKey(text);
  const month = MONTH.exec(key);
  const isCode = /\d/.test(text) ? !NUMBER_IN_A_NAME.test(text) : /^(?:#|x{3}|xx$)|.@/i.test(text);
  return {
    text,
    key,
    joint,
    domain,
    mark: "",
    isNumber: /^\d+$/.test(text),
    isReference: isCode || !!month?.[1],
    isMonth: !!month,
  };
}

const wordsOfPiece = rememberRecent((piece) => {
  if (ONLY_LETTERS.test(piece)) return [readWord(piece, " ")];
  if (FIELD_MARK.test(piece)) return [];
  const text = piece.replace(/^www\.|^[-.'+=@]+|-$/gi, "");
  const address = WEB_ADDRESS.exec(text);
  if (address) return [readWord(address[1], " ", address[2].toLowerCase())];
  const parts = [" ", ...text.split(JOINTS)];
  const words = [];
  for (let index = 0; index < parts.length; index += 2) {
    words.push(readWord(parts[index + 1], parts[index]));
  }
  return words;
});

/**
 * Splits a bank's text into words, which are shared and must not be changed. `joint` is what ties
 * a word to the one before, `mark` is set where a new field starts, and `isReference` covers store
 * numbers, dates, amounts and masked cards.
 */
export function wordsOf(text) {
  const words = [];
  let mark = "";
  for (const piece of text.match(PIECES) ?? []) {
    const found = wordsOfPiece(piece);
    if (found.length === 0 && mark !== "*") mark = piece;
    for (let word of found) {
      const last = words[words.length - 1];
      if (last && (word.isMonth ? last.isNumber : word.isNumber && last.isMonth)) {
        words[words.length - 1] = { ...last, isReference: true };
        word = { ...word, isReference: true };
      }
      words.push(mark ? { ...word, mark } : word);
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

export function textOfWords(words) {
  return words.map(({ text, joint }, index) => (index > 0 ? joint + text : text)).join("");
}
