import { FieldError } from "../../../utils/FieldError.js";
import { toDecimal } from "../../../utils/money.js";
import {
  currencyMarked,
  currencyNamed,
  hasThreeDecimals,
  isCurrencyMark,
  isWrittenWhole,
} from "./currencies.js";
import { quoted } from "./refusals.js";

const LONGEST_AMOUNT = 40;
const SIGNS = { "-": -1, "+": 1, "": 0 };
const PLAIN = /^([-+]?)((\d+)(?:([.,])(\d\d?))?)$/;
// Larger powers are card and reference numbers that a spreadsheet has shortened.
const SCIENTIFIC = /^-?\d(?:\.\d+)?e(?:-\d\d?|\+0?[0-5])$/i;
const DECORATED = /^(\D*?)([.,]?\d(?:[\d.,'’\s]*\d)?)(?:[.,][-–—]{0,2})?(\D*)$/;
const WELL_GROUPED = [
  /^\d*(?:[.,]\d+)?$/,
  /^\d{1,3}(?:,\d{2,3})*,\d{3}(?:\.\d+)?$/,
  /^\d{1,3}(?:\.\d{3})+(?:,\d+)?$/,
  /^\d{1,3}(?:['’\s]\d{3})+(?:[.,]\d+)?$/,
];
const SIDE_BY_WORD = new Map([
  ...["DR", "DB", "D", "S", "DEBIT", "AF"].map((word) => [word, -1]),
  ...["CR", "C", "H", "CREDIT", "BIJ"].map((word) => [word, 1]),
]);

/**
 * Takes an amount apart without yet deciding what its dots and commas mean. `sign` is what a plus,
 * minus or brackets say and `side` what a "DR" or "CR" says, each 0 when absent. Null if no amount.
 */
export function splitAmount(text) {
  if (text === "" || text.length > LONGEST_AMOUNT) return null;
  const plain = PLAIN.exec(text);
  if (plain) {
    const size = Number(plain[3]) * 100 + Number((plain[5] ?? "").padEnd(2, "0"));
    return { digits: plain[2], mark: plain[4] ?? "", size, sign: SIGNS[plain[1]], side: 0 };
  }

  if (SCIENTIFIC.test(text)) return splitAmount(Number(text).toFixed(5));
  const [, before, digits, after] =
    DECORATED.exec(text.normalize("NFKC").replace(/(\p{L})\./gu, "$1 ")) ?? [];
  if (!digits || !WELL_GROUPED.some((grouping) => grouping.test(digits))) return null;
  const around = `${before} ${after}`;
  const bare = digits.replace(/['’\s]/g, "");
  const amount = { digits: bare, mark: provenMark(bare), size: null, sign: 0, side: 0 };
  // Some banks negate a negative amount by writing a second minus.
  if (before === "--") amount.sign = 1;
  else if (/[-−–—]|\(.*\)/.test(around)) amount.sign = -1;
  else if (around.includes("+")) amount.sign = 1;
  for (const word of around.match(/[^-−–—+()'*\s\u200e\u200f]+/g) ?? []) {
    const side = after.includes(word) || word.length > 1 ? SIDE_BY_WORD.get(word.toUpperCase()) : 0;
    if (side) amount.side = side;
    else if (isCurrencyMark(word)) amount.unit = currencyNamed(word) ?? amount.unit ?? word;
    else return null;
  }
  return amount;
}

// "." or "," where the digits prove their decimal mark, "" with no mark, and null for "1.234".
function provenMark(digits) {
  const last = Math.max(digits.lastIndexOf("."), digits.lastIndexOf(","));
  if (last < 0) return "";
  const mark = digits[last];
  if (digits.indexOf(mark) < last) return mark === "." ? "," : ".";
  return digits.length - last === 4 && last >= 1 && last <= 3 && digits[0] !== "0" ? null : mark;
}

/** The decimal mark that most of the amounts prove, or null. */
export function provenDecimalMark(amounts) {
  let lead = 0;
  for (const amount of amounts) {
    if (amount?.mark) lead += amount.mark === "." ? 1 : -1;
  }
  if (lead === 0) return null;
  return lead > 0 ? "." : ",";
}

/** A column's decimal mark. `nearby` are the file's other amounts. Asks when nothing settles it. */
export function decimalMarkOf(amounts, { currency, answers }, nearby = []) {
  const proven = provenDecimalMark(amounts) ?? provenDecimalMark(nearby);
  const open = !proven && amounts.find((amount) => amount?.mark === null);
  if (!open) return proven ?? ".";
  if (hasThreeDecimals(currency)) return open.digits.includes(",") ? "," : ".";
  if (open.digits.includes(",")) return ".";
  const someAreWhole = amounts.some((amount) => amount && /^[1-9]\d*$/.test(amount.digits));
  if (someAreWhole || !open.digits.endsWith("0") || isWrittenWhole(currency)) return ",";
  if (answers.decimalMark) return answers.decimalMark === "comma" ? "," : ".";
  const readings = {
    point: toDecimal(sizeOfAmount(open, ".")),
    comma: toDecimal(sizeOfAmount(open, ",")),
  };
  const question = `How much is ${quoted(open.digits)}?`;
  throw Object.assign(new FieldError("decimalMark", question, ["point", "comma"]), {
    details: { readings },
  });
}

/** The amount's size in hundredths. `decimalMark` decides only what the digits leave open. */
export function sizeOfAmount({ digits, mark: ownMark, size }, decimalMark) {
  if (size !== null) return size;
  const mark = ownMark ?? decimalMark;
  const at = mark ? digits.lastIndexOf(mark) : -1;
  const whole = Number((at < 0 ? digits : digits.slice(0, at)).replace(/[.,]/g, ""));
  const fraction = at < 0 ? "000" : digits.slice(at + 1).padEnd(3, "0");
  return whole * 100 + Number(fraction.slice(0, 2)) + Number(fraction[2] >= "5");
}

export function valueOfAmount(amount, decimalMark) {
  return (amount.side || amount.sign || 1) * sizeOfAmount(amount, decimalMark) + 0;
}

/**
 * An amount from a format that has no thousands marks, so that "8.850" is 8.85. Null if none.
 * "1,200" is 1200 all the same in a currency without decimals, or if `markOfFile` gives a point.
 */
export function readUngroupedAmount(text, currency, markOfFile) {
  const amount = splitAmount(text);
  if (amount?.mark !== null) return amount && valueOfAmount(amount);
  const hasCommaDecimals = amount.digits.includes(",") && !(currency && isWrittenWhole(currency));
  return valueOfAmount(amount, markOfFile?.() || (hasCommaDecimals ? "," : "."));
}

/** A lone amount as a phone writes it ("12,50 €", "$1,200"): `{ amount, currency }`, or null. */
export function readLocalAmount(text, ownCurrency) {
  const amount = splitAmount(text.trim());
  if (!amount) return null;
  const decimalMark = amount.digits.includes(",") ? "." : ",";
  return {
    amount: valueOfAmount(amount, decimalMark),
    currency: currencyMarked(amount.unit, ownCurrency),
  };
}
