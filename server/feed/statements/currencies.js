import { smallestUnitOf } from "../../../utils/money.js";
import { oncePerKey } from "../../../utils/remember.js";

const CODES = new Set(Intl.supportedValuesOf("currency"));

// Only signs that one currency has to itself.
const CODE_BY_SIGN = {
  "€": "EUR",
  "£": "GBP",
  "₹": "INR",
  "₽": "RUB",
  "₺": "TRY",
  "₪": "ILS",
  "₴": "UAH",
  "₩": "KRW",
  "฿": "THB",
  "₱": "PHP",
  R$: "BRL",
  US$: "USD",
  CA$: "CAD",
  A$: "AUD",
  AU$: "AUD",
  NZ$: "NZD",
  HK$: "HKD",
  MX$: "MXN",
  "JP¥": "JPY",
  "CN¥": "CNY",
  ZŁ: "PLN",
  KČ: "CZK",
  FT: "HUF",
  EURO: "EUR",
  EUROS: "EUR",
};

const SHARED_SIGNS = /^(?:[A-Z]{0,3}\p{Sc}|KR|S?FR|RS|RM|RP|R|LEI|ЛВ|РУБ|ГРН|TL|円|元)\.?$/u;

const FAMILIES = [
  { signs: /\$/, name: "dollars or pesos" },
  { signs: /[¥円元]/, name: "yen or yuan" },
  { signs: /^kr/i, name: "crowns" },
];

const signOf = oncePerKey(
  (currency) =>
    new Intl.NumberFormat("en", { style: "currency", currency, currencyDisplay: "narrowSymbol" })
      .formatToParts(1)
      .find(({ type }) => type === "currency").value,
);

/** The ISO code that a code or sign stands for, or null. */
export function currencyNamed(text) {
  const name = text.toUpperCase();
  if (CODES.has(name)) return name;
  return Object.hasOwn(CODE_BY_SIGN, name) ? CODE_BY_SIGN[name] : null;
}

/** What an amount's mark says of its currency. "$" names none, and yet it cannot be the euro. */
export function currencyMarked(mark, own) {
  if (!mark) return null;
  const family = FAMILIES.find(({ signs }) => signs.test(mark));
  return currencyNamed(mark) ?? (family && !family.signs.test(signOf(own)) ? family.name : null);
}

export function isCurrencyMark(text) {
  return currencyNamed(text) !== null || SHARED_SIGNS.test(text.toUpperCase());
}

/** The currency in a heading such as "Amount (EUR)" or "Betrag in €". */
export function currencyInHeading(heading) {
  const marks = heading.match(/(?<!\p{L})[A-Z]{3}(?!\p{L})|(?<=\()[a-z]{3}(?=\))|[€£]/gu) ?? [];
  return marks.map(currencyNamed).find(Boolean) ?? null;
}

/** True for pesos, yen and others that are seldom or never written with a fraction. */
export function isWrittenWhole(currency) {
  return smallestUnitOf(currency) > 1 || /HUF|COP|IDR/.test(currency);
}

/** True for the dinars and rials in which "12.345" is twelve and a bit. */
export function hasThreeDecimals(currency) {
  return /BHD|JOD|KWD|LYD|OMR|TND/.test(currency);
}
