// Which days the member's history speaks for. On any other day, no rows means "unknown", not zero.
import { dayOfMonth, daysOf, lastDayOf, lengthOfMonth, monthOf } from "../calendar.js";
import { sourcesOf } from "./sources.js";

export const EDGE_DAYS = 3;
/** Statements without dates of their own leave quiet days between them. More is a missing one. */
const QUIET_DAYS = 7;

const isChecking = ({ account }) => account?.type === "checking";

const SPEAKS_FOR = {
  income: (source) => source.paid && (!source.account || isChecking(source)),
  // A card or a few typed purchases show some spending. They cannot show that it was all of it.
  allSpending: (source) => isChecking(source) || (!source.account && source.paid),
  spending: ({ account }) => account?.type !== "savings",
  importedSpending: ({ account }) => Boolean(account) && account.type !== "savings",
};

/**
 * One list of `{ from, through }` spans for each source that speaks for a subject: "income",
 * "spending", "allSpending" or "importedSpending".
 */
export function coverageOf(book, today, subject = "spending") {
  return sourcesOf(book, today)
    .filter(SPEAKS_FOR[subject])
    .map(({ spans }) => spans);
}

/** The same for one account alone. */
export function accountCoverage(book, today, accountId) {
  return sourcesOf(book, today)
    .filter(({ account }) => account?.id === accountId)
    .map(({ spans }) => spans);
}

function coversDay(coverage, day) {
  return coverage.some((spans) => spans.some(({ from, through }) => from <= day && day <= through));
}

export function coveredDaysIn(coverage, month) {
  return daysOf(month).filter((day) => coversDay(coverage, day));
}

function reachesBothEnds(days, month) {
  const daysAfter = lengthOfMonth(month) - dayOfMonth(days.at(-1));
  return dayOfMonth(days[0]) - 1 <= EDGE_DAYS && daysAfter <= EDGE_DAYS;
}

/**
 * How far history covers a month, as `{ extent, from, through }`. The extent is "whole", "part",
 * "none", or "holed" where an account reaches past both ends but a statement between is missing.
 */
export function coverageIn(coverage, month) {
  const all = { from: `${month}-01`, through: lastDayOf(month) };
  const holdsAll = ({ from, through }) => from <= all.from && through >= all.through;
  if (coverage.some((spans) => spans.some(holdsAll))) return { extent: "whole", ...all };
  const days = coveredDaysIn(coverage, month);
  if (days.length === 0) return { extent: "none", from: null, through: null };
  const range = { from: days[0], through: days.at(-1) };
  const unbroken = days.every(
    (day, index) => index === 0 || dayOfMonth(day) - dayOfMonth(days[index - 1]) - 1 <= QUIET_DAYS,
  );
  if (unbroken && reachesBothEnds(days, month)) return { extent: "whole", ...range };
  const bridged = coverage.map((spans) => [{ from: spans[0].from, through: spans.at(-1).through }]);
  if (!reachesBothEnds(coveredDaysIn(bridged, month), month)) return { extent: "part", ...range };
  // A quiet month's own file starts and ends inside it. A missing statement cuts across months.
  const isCut = coverage
    .flat()
    .some(({ from, through }) => from.startsWith(month) !== through.startsWith(month));
  return { extent: isCut ? "holed" : "whole", ...range };
}

export function coversMonth(coverage, month) {
  return coverageIn(coverage, month).extent === "whole";
}

/** The account in use whose data ends earliest, as `{ account, through }`, if before `day`. */
export function accountBehind(book, today, day) {
  let oldest = null;
  for (const { account, spans } of sourcesOf(book, today)) {
    if (!account || account.status === "removed" || account.type === "savings") continue;
    const { through } = spans.at(-1);
    if (through < (oldest?.through ?? day)) oldest = { account, through };
  }
  return oldest;
}

/** The days of this month before the member joined that no history covers. */
export function daysBeforeJoining(book, today, joinedOn) {
  const month = monthOf(today);
  if (!joinedOn?.startsWith(month)) return [];
  const coverage = coverageOf(book, today, "allSpending");
  const days = daysOf(month).filter((day) => day < joinedOn);
  const unknown = days.filter((day) => !coversDay(coverage, day));
  return unknown.length < days.length && unknown.length <= EDGE_DAYS ? [] : unknown;
}
