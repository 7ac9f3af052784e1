// What the lines above a table say about its account.
import { currencyNamed } from "../currencies.js";
import { isDate } from "../dateSpellings.js";
import { roleOfHeading } from "./headings.js";
import { ACCOUNT_LINE, PENDING, TOTAL_LINE, directionOfTitle, plainWords } from "./vocabulary.js";

const IBAN = /\b[A-Z]{2}\d\d(?: ?[A-Z\d]{4}){2,7}(?: ?\d{1,3})?\b/;
const NUMBER = /[*xX•]{2,}[ -]?\d{4,}|\d[\d -]{4,30}\d(?![.,/]\d)/g;
const MOST_TITLES = 40;

function accountNumberIn(cells) {
  const text = cells.join(" | ").slice(0, 300);
  const words = plainWords(text);
  const iban = IBAN.exec(text)?.[0];
  if (iban || !ACCOUNT_LINE.test(words) || TOTAL_LINE.test(words)) return iban;
  return text.match(NUMBER)?.findLast((number) => !number.split(" ").some(isDate));
}

function currencyIn(cells) {
  const [label, value = ""] = cells.join(":").split(/\s*:+\s*/);
  return roleOfHeading(label) === "currency" ? currencyNamed(value) : null;
}

export function readTitles(titles) {
  const lines = titles.slice(-MOST_TITLES).map(({ cells }) => cells.filter(Boolean));
  const last = lines.at(-1)?.join(" ") ?? "";
  return {
    number: lines.map(accountNumberIn).find(Boolean),
    currency: lines.map(currencyIn).find(Boolean),
    pending: PENDING.test(plainWords(last)),
    side: TOTAL_LINE.test(plainWords(last)) ? 0 : directionOfTitle(last),
    texts: lines.flat(),
  };
}
