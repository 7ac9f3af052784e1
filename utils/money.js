import { FieldError } from "./FieldError.js";
import { oncePerKey } from "./remember.js";

const TWO_DECIMALS = "Use at most 2 decimals.";

export function roundHalfAway(number) {
  // Adding zero turns -0 into 0.
  return Math.sign(number) * Math.round(Math.abs(number)) + 0;
}

export function toDecimal(hundredths) {
  return hundredths / 100;
}

export function toHundredths(decimal, field = "amount") {
  const hundredths = roundHalfAway(decimal * 100);
  if (hundredths / 100 !== decimal) throw new FieldError(field, TWO_DECIMALS);
  return hundredths;
}

const TYPED_AMOUNT_SPELLINGS = [
  /^(-?)([1-9]\d{0,2}(?:,\d{2,3})*,\d{3})(?:\.(\d*))?$/,
  /^(-?)([1-9]\d{0,2}(?:\.\d{3})+),(\d*)$/,
  /^(-?)(\d*)(?:[.,](\d*))?$/,
];

/** Reads what a member types: "12.5", "12,50", "1,200", "1.200,50". Blank is null. */
export function readTypedAmount(text, field = "amount") {
  const compact = text.replace(/[\s'’]/g, "");
  if (compact === "") return null;
  const match = TYPED_AMOUNT_SPELLINGS.map((spelling) => spelling.exec(compact)).find(Boolean);
  const [, sign, whole = "", fraction = ""] = match ?? [];
  if (whole + fraction === "") throw new FieldError(field, "Enter a number.");
  if (fraction.length > 2) throw new FieldError(field, TWO_DECIMALS);
  return Number(`${sign}${whole.replace(/\D/g, "")}${fraction.padEnd(2, "0")}`) + 0;
}

/** The text that `readTypedAmount` reads back as the same amount. */
export function toTypedAmount(hundredths) {
  if (hundredths === null) return "";
  return toDecimal(hundredths).toFixed(hundredths % 100 === 0 ? 0 : 2);
}

const formatsOf = oncePerKey((currency) => {
  const style = { style: "currency", currency };
  const noFraction = { minimumFractionDigits: 0, maximumFractionDigits: 0 };
  return {
    exact: new Intl.NumberFormat(undefined, style),
    whole: new Intl.NumberFormat(undefined, { ...style, ...noFraction }),
  };
});

/** The hundredths in a currency's smallest coin: 1 for dollars, 100 for yen. */
export const smallestUnitOf = oncePerKey((currency) =>
  formatsOf(currency).exact.resolvedOptions().maximumFractionDigits === 0 ? 100 : 1,
);

export const WHOLE = { whole: true };

/** The change between two amounts as `WHOLE` shows them, so that the three figures add up. */
export function shownChange(from, to) {
  return (roundHalfAway(to / 100) - roundHalfAway(from / 100)) * 100;
}

/** `whole` rounds to whole units; `signed` puts a plus before money coming in. */
export function showMoney(hundredths, currency, { whole = false, signed = false } = {}) {
  const shown = whole ? roundHalfAway(hundredths / 100) : toDecimal(hundredths);
  const digits = formatsOf(currency)[whole ? "whole" : "exact"].format(Math.abs(shown));
  if (shown < 0) return `−${digits}`;
  return signed && shown > 0 ? `+${digits}` : digits;
}
