import { foldText } from "../../../utils/wording.js";

const LONGEST_DATE = 60;
const LANGUAGES = "en de fr es it pt nl sv da nb fi pl cs hu ro tr ru id".split(" ");

const MONTH_BY_NAME = new Map([
  ["sept", 9],
  ["mrz", 3],
]);
for (const language of LANGUAGES) {
  for (const month of ["long", "short"]) {
    const format = new Intl.DateTimeFormat(language, { day: "numeric", month, timeZone: "UTC" });
    for (let number = 1; number <= 12; number++) {
      const parts = format.formatToParts(Date.UTC(2001, number - 1, 15));
      const name = foldText(parts.find(({ type }) => type === "month").value).replace(".", "");
      if (/\p{L}/u.test(name) && !MONTH_BY_NAME.has(name)) MONTH_BY_NAME.set(name, number);
    }
  }
}

const TIME =
  /(?:^|\s[-/]\s|[T\s,]+)(\d{1,2})[:h](\d\d)(?::(\d\d)(?:[.,]\d+)?)?\s*(?:([ap])\.?m\.?)?\s*(z|utc|gmt)?(?:([-+]\d\d?):?(\d\d)?)?(?:\s*\(?[a-z]{3,4}\)?(?![a-z]))?/i;
const NUMERIC = /^(\d{1,4})\s*([-./:\s年])\s*(\d{1,2})\s*[-./:\s'月]\s*(\d{1,4})[.日]?$/;
const ISO = /^(\d{4})-(\d\d)-(\d\d)(?:[T ](\d\d):(\d\d):(\d\d))?$/;
const COMPACT = /^(\d{4})(\d\d)(\d\d)(?:T?(\d\d)(\d\d)(\d\d)(?:\.\d+)?)?(?:\[.*\])?$/;
const WEEKDAY = /^(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*\.?,?\s+/i;

function timeFrom([, hour, minute, second = 0, half, utc, offsetHours, offsetMinutes = 0]) {
  const hours = half ? (hour % 12) + (half.toLowerCase() === "p" ? 12 : 0) : Number(hour);
  if (hours > 23 || minute > 59) return null;
  const time = { seconds: hours * 3600 + minute * 60 + Number(second), offset: utc ? 0 : null };
  if (offsetHours) time.offset = offsetHours * 60 + Number(`${offsetHours[0]}${offsetMinutes}`);
  return time;
}

/** `{ seconds, offset }`: seconds since midnight, and minutes east of UTC where written. */
export function readTimeOfDay(text) {
  const spelled = text.replace(/^(\d\d)\.?(\d\d)(?:\.?(\d\d))?$/, (_, ...parts) =>
    parts.slice(0, 3).filter(Boolean).join(":"),
  );
  const match = text.length <= LONGEST_DATE && TIME.exec(spelled);
  return match && match[0].length === spelled.length ? timeFrom(match) : null;
}

export function withoutClock(text) {
  return text.length > 10 && text.length <= LONGEST_DATE ? text.replace(TIME, " ").trim() : text;
}

function withMonthName(text) {
  const words = foldText(text.replace(WEEKDAY, ""))
    .replace(/(?<=\d)(?:st|nd|rd|th|er)\b|\b(?:de|of|at)\b/g, " ")
    .match(/\p{L}+|\d+/gu);
  const name = words?.length === 3 && words.find((word) => MONTH_BY_NAME.has(word));
  const numbers = name ? words.filter((word) => /^\d{1,4}$/.test(word)) : [];
  if (numbers.length !== 2) return null;
  const order = numbers[0].length === 4 ? "ymd" : "dmy";
  return { parts: [numbers[0], String(MONTH_BY_NAME.get(name)), numbers[1]], order };
}

function splitDay(text) {
  const numeric = NUMERIC.exec(text.replace(WEEKDAY, ""));
  if (!numeric) return withMonthName(text);
  const [, first, separator, second, third] = numeric;
  return { parts: [first, second, third], order: first.length === 4 ? "ymd" : null, separator };
}

/**
 * Takes a date apart: its three `parts` as written, their `order` where the spelling fixes it, and
 * its `time`. Null if the text is not spelled like a date.
 */
export function splitDate(text) {
  if (text.length < 5 || text.length > LONGEST_DATE) return null;
  const iso = ISO.exec(text) ?? COMPACT.exec(text);
  if (iso) {
    const time = iso[4] ? timeFrom(iso.slice(3, 7)) : null;
    return { parts: iso.slice(1, 4), order: "ymd", time };
  }
  const plain = text.normalize("NFKC");
  const clock = TIME.exec(plain);
  const date = splitDay(withoutClock(plain));
  if (date) date.time = clock && timeFrom(clock);
  return date;
}

const PART_POSITIONS = { ymd: [0, 1, 2], dmy: [2, 1, 0], mdy: [2, 0, 1] };

/** The day that a split date names in an order, or null if there is no such day. */
export function dayInOrder(date, order) {
  const [yearAt, monthAt, dayAt] = PART_POSITIONS[date.order ?? order];
  const [month, day] = [Number(date.parts[monthAt]), Number(date.parts[dayAt])];
  let year = Number(date.parts[yearAt]);
  if (date.parts[yearAt].length <= 2) year += year < 70 ? 2000 : 1900;
  if (year < 1970 || year > 2099 || month < 1 || month > 12 || day < 1) return null;
  if (day > 28 && new Date(Date.UTC(year, month - 1, day)).getUTCDate() !== day) return null;
  return `${year}-${month < 10 ? "0" : ""}${month}-${day < 10 ? "0" : ""}${day}`;
}

export function isDate(text) {
  const date = splitDate(text);
  return date !== null && Object.keys(PART_POSITIONS).some((order) => dayInOrder(date, order));
}
