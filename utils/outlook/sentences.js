// `money` writes hundredths in the member's currency.
import { dayIn } from "../calendar.js";
import { monthName, ordinalDay, shortDate } from "../dateLabels.js";
import { findCategory } from "../ledger/categories.js";
import { WHOLE } from "../money.js";

/** A gap within this share of the usual is no news. */
const ABOUT_USUAL = 0.03;

function whenDue({ date, paidOn }, today) {
  if (paidOn) return `for ${monthName(date)} was paid on ${shortDate(paidOn, today)}`;
  if (date === today) return "is due today";
  return `${date < today ? "was" : "is"} due on the ${ordinalDay(date)}`;
}

function whatIsUncounted({ uncounted, total }, today, money) {
  const amount = money(total, { whole: total % 100 === 0 });
  const [first] = uncounted;
  if (uncounted.length === 1) return `${first.bill.merchant} of ${amount} ${whenDue(first, today)}`;
  const state = uncounted.some(({ paidOn }) => paidOn)
    ? "for this month are not counted yet"
    : "are still due this month";
  return `${uncounted.length} bills ${state}, ${amount} in all`;
}

export function billQuestion(offer, today, money) {
  const { uncounted, alreadyPaid, remainingToday, overspend } = offer;
  const effect =
    overspend > 0
      ? `That puts the month ${money(overspend, WHOLE)} over.`
      : `That leaves ${money(remainingToday, WHOLE)} a day.`;
  const them = uncounted.length > 1 ? "them" : "it";
  const which = alreadyPaid > 0 ? "all of this month’s bills" : them;
  return `${whatIsUncounted(offer, today, money)}. ${effect} Set ${which} aside?`;
}

/** `{ title, message }`, or null while the money is on course to last. */
export function runOutWarning({ runOut }, book, today, money) {
  if (!runOut) return null;
  const { date, cause } = runOut;
  const { name } = findCategory(book, cause.categoryId);
  return {
    title: `At this rate you run out ${date === today ? "today" : `on the ${ordinalDay(date)}`}.`,
    message: cause.amount > 0 ? `${name} is ${money(cause.amount, WHOLE)} of the gap.` : "",
  };
}

/** How this month's spending compares with the earlier months', or null without any. */
export function paceAgainstUsual({ current, usualByNow, month, forecast }, money) {
  if (usualByNow === null || forecast.lastKnown === 0) return null;
  const gap = current.at(-1) - usualByNow;
  const by = `by the ${ordinalDay(dayIn(month, forecast.lastKnown))}`;
  if (Math.abs(gap) <= Math.abs(usualByNow) * ABOUT_USUAL)
    return `You have spent about the usual ${by}.`;
  return `You have spent ${money(Math.abs(gap), WHOLE)} ${gap > 0 ? "more" : "less"} than usual ${by}.`;
}

/** What a closed month came to against its target, as `{ text, tone }`. */
export function monthVerdict({ budget, isWhole, leftOver }, money) {
  if (!isWhole) return { text: "Only partly recorded", tone: "muted" };
  if (!budget) return { text: "Before your first budget", tone: "muted" };
  const gap = leftOver - budget.savingsTarget;
  if (Math.abs(gap) < 100) return { text: "On target", tone: "good" };
  const size = money(Math.abs(gap));
  return gap > 0
    ? { text: `${size} above target`, tone: "good" }
    : { text: `${size} short of target`, tone: "bad" };
}
