import { daysApart } from "../../../utils/calendar.js";
import { FieldError } from "../../../utils/FieldError.js";
import { dayInOrder, splitDate } from "./dateSpellings.js";
import { quoted, unreadable } from "./refusals.js";

const DATE_IN_TEXT = /\b\d{1,2}[-./]\d{1,2}[-./]\d{4}\b/g;
const MOST_DAYS_AHEAD = 45;

function readingsOf(dates, order) {
  const days = dates.map((date) => dayInOrder(date, order));
  const sorted = days.filter(Boolean).sort();
  const span = sorted.length > 0 ? daysApart(sorted[0], sorted.at(-1)) : 0;
  return { order, days, count: sorted.length, span, last: sorted.at(-1) };
}

// "24/01/15" and "24/01/16" are neighbours with the year first, and a year apart otherwise.
function isYearFirst(yearFirst, other, today) {
  if (yearFirst.count !== other.count) return yearFirst.count > other.count;
  if (yearFirst.count === 0 || yearFirst.last > today) return false;
  return yearFirst.span * 10 < other.span || daysApart(today, other.last) > 366;
}

// A statement may list a payment that is due soon, but none that is months away.
function onlyPastOrder(readings, today) {
  const past = readings.find(({ last }) => last <= today);
  const isFarOff = ({ last }) => daysApart(today, last) > MOST_DAYS_AHEAD;
  return past && readings.some(isFarOff) ? past.order : null;
}

function provenOrder(dates) {
  const dayFirst = dates.some((date) => dayInOrder(date, "dmy") && !dayInOrder(date, "mdy"));
  const monthFirst = dates.some((date) => dayInOrder(date, "mdy") && !dayInOrder(date, "dmy"));
  if (dayFirst === monthFirst) return null;
  return dayFirst ? "dmy" : "mdy";
}

/**
 * The order in which a column's dates are written. `cells` are `{ text, line }`, and `nearby` gives
 * other text of the file whose dates may settle it. Asks when nothing does.
 */
export function dateOrderOf(cells, { today, answers }, nearby = () => []) {
  const open = [];
  for (const { text, line } of cells) {
    const date = splitDate(text);
    if (date && !date.order)
      open.push({ text, line, parts: date.parts, separator: date.separator });
  }
  if (open.length === 0) return "ymd";
  const [dmy, mdy, ymd] = ["dmy", "mdy", "ymd"].map((order) => readingsOf(open, order));
  if (isYearFirst(ymd, dmy.count >= mdy.count ? dmy : mdy, today)) return "ymd";

  const dayFirst = open.find((_, index) => dmy.days[index] && !mdy.days[index]);
  const monthFirst = open.find((_, index) => mdy.days[index] && !dmy.days[index]);
  if (dayFirst && monthFirst) {
    throw unreadable(
      `Line ${dayFirst.line} puts the day first (${quoted(dayFirst.text)}) and line ` +
        `${monthFirst.line} the month (${quoted(monthFirst.text)}). Download the file again.`,
    );
  }
  if (dayFirst || monthFirst) return dayFirst ? "dmy" : "mdy";

  const example = open.find((_, index) => dmy.days[index] !== mdy.days[index]);
  if (!example) return "dmy";
  const others = nearby()
    .flatMap((text) => text.match(DATE_IN_TEXT) ?? [])
    .map(splitDate)
    .filter((date) => date?.separator === example.separator);
  // Dates with dots put the day first wherever they are in use.
  const usual = example.separator === "." ? "dmy" : onlyPastOrder([dmy, mdy], today);
  const assumed = answers.askAgain === "dateOrder" ? null : (answers.dateOrder ?? usual);
  const order = provenOrder(others) ?? assumed;
  if (order) return order;
  const question = `Which day is ${quoted(example.text)}?`;
  throw Object.assign(new FieldError("dateOrder", question, ["dmy", "mdy"]), {
    details: { readings: { dmy: dayInOrder(example, "dmy"), mdy: dayInOrder(example, "mdy") } },
  });
}
