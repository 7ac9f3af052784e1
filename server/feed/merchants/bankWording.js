import { lazily } from "../../../utils/remember.js";
import { startsLongBrand } from "./brands.js";
import { hintOf, refundWordsEnd } from "./hints.js";
import { phraseAt, phrasesIn, phraseTree, readList } from "./lists.js";
import { isRegionWord } from "./places.js";
import { sureTradeOf } from "./trades.js";

const OPENINGS = new Set(["Opening", "Loose opening", "Personal opening", "Pay opening"]);
const LONGEST_PROCESSOR_CODE = 3;

// Formats that label the other party somewhere inside the text.
const LABELLED_NAME = new RegExp(
  [
    /\/NAME\/([^/]{2,70})/,
    /\bNaam: ?(.{2,70}?)(?= {2}| (?:Omschrijving|Machtiging|IBAN|Kenmerk)|$)/,
    /\bCO NAME: ?(.{2,40}?)(?= {2}| (?:ORIG|CO ENTRY)|$)/,
    /\b(?:your purchase at|ihr einkauf bei|votre achat chez) (.{2,70})/,
    /\b(?:card transaction of .{4,20} issued by|receipt ref.{1,40} from) (.{2,70})/,
    /^\d{4} \d\d[A-Z]{3}\d\d(?: CD?| D)? ?, (.{2,70})/,
    /^Buchungstext: ?(.{2,70})/,
    /^\[[A-Z]{2}\](.{2,70})/,
    /\b(?:auftraggeber|empfänger|empfaenger): ?(.{2,70}?)(?= Buchungstext|$)/,
  ]
    .map(({ source }) => source)
    .join("|"),
  "i",
);

const openings = lazily(() => phraseTree(readList("openings")));
const closings = lazily(() => phraseTree(readList("closings")));
const processors = lazily(() => phraseTree(readList("processors")));

/** The labelled name in a structured text, or else the whole text. */
export function partyText(text) {
  return LABELLED_NAME.exec(text)?.slice(1).find(Boolean) ?? text;
}

function endsField(next) {
  return !next || next.isReference || next.mark !== "";
}

function isOpening(word) {
  return OPENINGS.has(openings().get(word.key)?.value);
}

function openingAt(words, start) {
  const end = refundWordsEnd(words, start);
  return end ? { value: "Opening", end } : phraseAt(openings(), words, start);
}

export function isMonthAt(words, index) {
  return phraseAt(closings(), words, index)?.value === "Month";
}

function isNoise(word, next) {
  if (word.isReference || word.key === "") return true;
  if (!next) return word.isNumber || (word.mark !== "" && isRegionWord(word));
  return word.isNumber && (endsField(next) || next.isNumber || isOpening(next));
}

function processorAt(words, start) {
  const known = phraseAt(processors(), words, start);
  const next = words[known?.end ?? start + 1];
  if (known) return known.value !== "Only before a star" || next?.mark === "*" ? known : undefined;
  const isCode = next?.mark === "*" && words[start].key.length <= LONGEST_PROCESSOR_CODE;
  return isCode && !next.isReference ? { value: "Unknown", end: start + 1 } : undefined;
}

/**
 * Finds where the name starts, past the bank's own words, dates and payment processors.
 * `processor` is the last of those, as `{ start, value }` with its heading in the list.
 */
export function nameStart(words) {
  let [start, isOpen, processor] = [0, false, undefined];
  while (start < words.length) {
    const opening = openingAt(words, start);
    const through = processorAt(words, start);
    const isSkipped = opening || through || isNoise(words[start], words[start + 1]);
    if (!isSkipped || startsLongBrand(words, start)) break;
    if (through && !(opening?.end > through.end)) {
      processor = { start, value: through.value };
      [start, isOpen] = [through.end, false];
    } else if (opening) {
      const next = words[opening.end];
      const standsAlone = endsField(next) || (next.isNumber && endsField(words[opening.end + 1]));
      const isBanks =
        opening.value === "Manner"
          ? OPENINGS.has(phraseAt(openings(), words, opening.end)?.value)
          : OPENINGS.has(opening.value) || isOpen || standsAlone;
      if (!isBanks || opening.value === "Account") break;
      [start, isOpen] = [opening.end, opening.value !== "Last link"];
      if (opening.value === "Pay opening" && isMonthAt(words, start)) start += 1;
    } else start += 1;
  }
  return { start, processor };
}

/** Whether the first word is the bank's only sometimes, as in "Visa Office". */
export function opensLoosely(words) {
  return phraseAt(openings(), words, 0)?.value === "Loose opening";
}

/** Whether the bank's words speak of money sent between people, as in "Zelle payment to". */
export function opensPersonally(words) {
  return phrasesIn(openings(), words).includes("Personal opening");
}

/** Whether no merchant follows the bank's words, as in "transfer to savings" and "Adyen N.V.". */
export function namesNobody(words, start) {
  const closing = start > 0 && phraseAt(closings(), words, start);
  if (closing?.value === "Company" && closing.end === words.length) return true;
  return phraseAt(openings(), words, start)?.value === "Account";
}

// "Rent March" and "Rent April" are one bill, while "Maggie May" is a name.
function isMonthly(words) {
  return ["Housing", "Bills"].includes(sureTradeOf(words)) || hintOf(words) !== null;
}

function closesName(words, index, isPlain) {
  if (refundWordsEnd(words, index)) return true;
  const closing = phraseAt(closings(), words, index);
  const next = closing && words[closing.end];
  switch (closing?.value) {
    case "Company":
      return true;
    case "Last":
      return endsField(next) && words[index - 1].key !== "";
    case "Before a reference":
      return !!next && (next.isReference || next.mark === ":");
    case "Month":
      return !!next?.isReference || isMonthly(words.slice(0, index));
    default:
      return !!closing && !isPlain;
  }
}

/** Finds where a name that starts at the first word ends: at a field, number or company form. */
export function nameEnd(words, { isBare, isPlain }) {
  for (let index = 1; index < words.length; index += 1) {
    const [last, word] = [words[index - 1], words[index]];
    const followsInitial = index === 1 && last.key.length < 3;
    if (last.domain || word.isReference || (word.mark && !isBare && !followsInitial)) return index;
    if (word.domain && (index > 1 || word.key.startsWith(last.key))) return index;
    if (word.isNumber && !isPlain && (index > 1 || word.text.length > 2)) return index;
    if (word.joint === " " && closesName(words, index, isPlain)) return index;
  }
  return words.length;
}
