// The insights in words. `money` is `(hundredths, options) => text`.
import { dayIn } from "../calendar.js";
import { monthName, ordinalDay, shortDate } from "../dateLabels.js";
import { roundHalfAway } from "../money.js";
import { countOf } from "../wording.js";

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
export function changeText(change, against, money) {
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

export function savingDaysText(days) {
  return days < 0.95 ? "less than a day" : countOf(Math.round(days), "day");
}

function causeText({ cause, spent, visits, usual }, money) {
  if (!cause) return "";
  if (cause === "visits") return ` ${countOf(visits, "visit")}, against a usual ${usual.visits}.`;
  const each = (amount, count) => money(roundHalfAway(amount / count));
  return ` ${each(spent, visits)} a visit, against a usual ${each(usual.spent, usual.visits)}.`;
}

const SENTENCES = {
  category: (finding, { round, against, money }) => ({
    title: `${finding.name} is ${round(Math.abs(finding.change))} ${finding.change > 0 ? "above" : "below"} usual`,
    detail: `${round(finding.spent)}${finding.hasBills ? " outside bills" : ""}${against}.${causeText(finding, money)}`,
  }),
  merchant: (finding, { round, against, money }) => ({
    title: `${finding.cause === "visits" ? "More visits to" : "Dearer visits at"} ${finding.name}`,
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
