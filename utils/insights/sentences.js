// The insights in words. `money` is `(hundredths, options) => text`.
import { dayIn } from "../calendar.js";
import { monthName, monthTitle, ordinalDay, shortDate } from "../dateLabels.js";
import { roundHalfAway } from "../money.js";
import { countOf } from "../wording.js";
import { monthExtent } from "./history.js";
import { lastMonthAlike } from "./rankings.js";
import { spentIn } from "./spending.js";
import { allowanceIn } from "./trend.js";

export function percentText(share) {
  if (share > 0 && share < 0.005) return "<1%";
  return `${roundHalfAway(share * 100).toLocaleString("en")}%`.replace("-", "−");
}

/** "December", or "December by the 6th". */
export function pointText({ month, throughDay }) {
  const day = throughDay ? ` by the ${ordinalDay(dayIn(month, throughDay))}` : "";
  return `${monthName(month)}${day}`;
}

/** "$120 more than December by the 6th" */
function changeText(change, against, money) {
  if (change === 0) return `The same as ${pointText(against)}`;
  const amount = money(Math.abs(change), { whole: Math.abs(change) >= 100 });
  return `${amount} ${change > 0 ? "more" : "less"} than ${pointText(against)}`;
}

/** What a month's figure covers, or null for a whole month. */
export function extentText({ state, from, through }) {
  if (state === "whole") return null;
  if (state === "gap") return "No data";
  if (state === "running") return `So far, to ${shortDate(through, through)}`;
  return `Part of the month, ${shortDate(from, from)} to ${shortDate(through, through)}`;
}

/** "March 2026", "March so far", or the days that are known. */
export function periodText(month, { state, from, through }) {
  if (state === "running") return `${monthName(month)} so far`;
  return state === "part" ? `${shortDate(from, from)} to ${shortDate(through)}` : monthTitle(month);
}

/** Spending against the budget. Being under it says nothing of a month that is partly known. */
export function allowanceText({ state, spent, allowance }, money) {
  if (allowance === null) return null;
  const round = (amount) => money(amount, { whole: amount >= 100 });
  if (spent > allowance) return `${round(spent - allowance)} over ${round(allowance)}`;
  if (state === "part") return null;
  // What is left of a running month is the budget's to say: bills may be set aside from it.
  if (state === "running")
    return `${percentText(Math.max(0, spent) / (allowance || 1))} of ${round(allowance)}`;
  return `${round(allowance - spent)} under ${round(allowance)}`;
}

export function billsLeftOutText(amount, money) {
  return amount === 0 ? null : `Leaves out ${money(amount)} of bills.`;
}

/** What to say under a month's total. */
export function monthNotes(book, month, today, scope, money) {
  const extent = monthExtent(book, month, today, scope.accountId);
  const against = lastMonthAlike(book, month, today, scope.accountId);
  const allowance = scope.everyday ? null : allowanceIn(book, month, today, scope);
  const standing = allowanceText(
    { ...extent, allowance, spent: spentIn(book, month, today, scope) },
    money,
  );
  return [
    extentText(extent),
    against && changeText(against.changeIn(scope), against, money),
    standing && `${standing} ${scope.categoryId ? "allocated" : "spendable"}`,
  ];
}

/** "12 purchases over 26 days" */
export function bucketText({ visits, daily }) {
  return `${countOf(visits, "purchase")} over ${countOf(daily.length, "day")}`;
}

export function savingDaysText(days) {
  return days < 0.95 ? "Less than a day" : countOf(Math.round(days), "day");
}

function causeText({ cause, price, visits, usual }, money) {
  if (!cause) return "";
  if (cause === "visits") return ` ${countOf(visits, "visit")}, against a usual ${usual.visits}.`;
  return ` ${money(price)} a visit, against a usual ${money(usual.price)}.`;
}

// The gap between the two rounded figures beside it, so that the three add up.
function roundedGap({ spent, usual }) {
  return Math.abs(roundHalfAway(spent / 100) - roundHalfAway(usual.spent / 100)) * 100;
}

const MERCHANT_RISES = { visits: "More visits to", price: "Dearer visits at" };

const SENTENCES = {
  category: (finding, { round, against, money }) => ({
    title: `${finding.name} is ${round(roundedGap(finding))} ${finding.change > 0 ? "above" : "below"} usual`,
    detail: `${round(finding.spent)}${finding.hasBills ? " outside bills" : ""}${against}.${causeText(finding, money)}`,
  }),
  merchant: (finding, { round, against, money }) => ({
    title: `${MERCHANT_RISES[finding.cause] ?? "More spent at"} ${finding.name}`,
    detail: `${round(finding.spent)}${against}.${causeText(finding, money)}`,
  }),
  newMerchant: ({ name, spent, visits }, { round }) => ({
    title: `${name} is new`,
    detail: `${round(spent)} in ${countOf(visits, "visit")}, with none in the months before.`,
  }),
  priceRise: ({ name, rise, yearly }, { round, money }) => ({
    title: `${name} raised its price`,
    detail: `From ${money(rise.from)} to ${money(rise.to)}, which adds ${round(yearly)} a year.`,
  }),
  small: ({ visits, under, spent, history }, { round, against }) => ({
    title: `Small purchases added up to ${round(spent)}`,
    detail: `${countOf(visits, "purchase")} under ${round(under)} came to ${round(spent)}${history.length > 1 ? against : ""}.`,
  }),
};

/** `{ title, detail }` for one of `whatChanged`'s findings. */
export function findingText(finding, throughDay, money) {
  const round = (amount) => money(amount, { whole: true });
  const against = `, where ${round(finding.usual.spent)} is usual${throughDay ? " by this point" : ""}`;
  return SENTENCES[finding.kind](finding, { round, against, money });
}
