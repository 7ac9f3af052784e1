import { startsLongBrand } from "./brands.js";
import { lazily, phraseAt, phraseTree, readList } from "./lists.js";

const LONGEST_PROCESSOR_CODE = 3;

// Formats that label the other party somewhere inside the text.
const LABELLED_NAME = new RegExp(
  [
    /\/NAME\/([^/]{2,70})/,
    /\bNaam: ?(.{2,70}?)(?= {2}| (?:Omschrijving|Machtiging|IBAN|Kenmerk)|$)/,
    /\bCO NAME: ?(.{2,40}?)(?= {2}| (?:ORIG|CO ENTRY)|$)/,
    /\b(?:your purchase at|ihr einkauf bei|votre achat chez) (.{2,70})/,
    /\b(?:card transaction of .{4,20} issued by|receipt ref.{1,40} from) (.{2,70})/,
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

function isNoise(word, next) {
  if (word.isReference || word.key === "") return true;
  return word.isNumber && (!next || next.isReference || next.isNumber || next.mark !== "");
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
    const opening = phraseAt(openings(), words, start);
    const through = processorAt(words, start);
    const isSkipped = opening || through || isNoise(words[start], words[start + 1]);
    if (!isSkipped || startsLongBrand(words, start)) break;
    if (through && !(opening?.end > through.end)) {
      processor = { start, value: through.value };
      [start, isOpen] = [through.end, false];
    } else if (opening) {
      const next = words[opening.end];
      const standsAlone = !next || next.isReference || next.mark !== "";
      if (opening.value === "Account" || !(opening.value === "Opening" || isOpen || standsAlone))
        break;
      [start, isOpen] = [opening.end, opening.value !== "Last link"];
    } else start += 1;
  }
  return { start, processor };
}

/** Whether a text names the member's own account and no merchant, as in "transfer to savings". */
export function namesAnAccount(words, start) {
  return phraseAt(openings(), words, start)?.value === "Account";
}

function closesName(words, index, isPlain) {
  const closing = phraseAt(closings(), words, index);
  if (!closing) return false;
  const next = words[closing.end];
  if (closing.value === "Before a reference")
    return !!next && (next.isReference || next.mark === ":");
  if (closing.value === "Last")
    return (!next || next.isReference || next.mark !== "") && words[index - 1].key !== "";
  return closing.value === "Company" || !isPlain;
}

/** Finds where a name that starts at the first word ends: at a field, number or company form. */
export function nameEnd(words, isPlain) {
  for (let index = 1; index < words.length; index += 1) {
    const [last, word] = [words[index - 1], words[index]];
    const isInitial = index === 1 && last.key.length < 3;
    if (last.domain || word.isReference || (word.mark && !isInitial)) return index;
    if (word.domain && (index > 1 || word.key.startsWith(last.key))) return index;
    if (word.isNumber && !isPlain && (index > 1 || word.text.length > 2)) return index;
    if (closesName(words, index, isPlain)) return index;
  }
  return words.length;
}
