// Finds the rows that another source reported, or that were pending, in other words or on other days.
import { dayNumber, daysApart } from "../../../utils/calendar.js";
import { addTo } from "../../../utils/collections.js";
import { merchantKey } from "../../../utils/ledger/merchantKey.js";
import { gapsFrom, poolOf } from "./pool.js";
import { FEED, isSameSource, leadingReport, MANUAL, stageOf } from "./reports.js";
import { isSameMerchant } from "./sameMerchant.js";

export const DAYS_TO_POST = 7;
const DAYS_BETWEEN_SOURCES = 4;
const GAPS = gapsFrom(-DAYS_TO_POST, DAYS_TO_POST);
const MOST_VOTERS = 2_000;

/** Posted over pending amounts, likeliest first: a tip, a changed order, any hold. */
const AMOUNT_CHANGES = [
  [1, 1.35],
  [0.25, 4],
  [0, Infinity],
];

// A file lists every row of the days strictly inside its span. Its first and last may be cut short.
function listsWholly(span, date) {
  return Boolean(span?.from) && span.from < date && date < span.through;
}

function sameness({ delivery, importOf, isOnlyOne }) {
  const listedBefore = (entry, date) =>
    entry.reports.some(({ importId }) => listsWholly(importOf(importId), date));
  const isBrief = !delivery.from || daysApart(delivery.from, delivery.through) < 2;

  // Tomorrow's fare looks like today's. It is the same one only if a file that
  // should have listed both has just one, or there is no such file and no habit.
  function isDatedOtherwise(report, entry, held) {
    if (listsWholly(delivery, held.date) || listedBefore(entry, report.date)) return true;
    return isBrief && isOnlyOne(report) && report.descriptor !== held.descriptor;
  }

  function fitsDays(report, entry) {
    const held = leadingReport(entry.reports);
    const gap = daysApart(held.date, report.date);
    const progress = stageOf(report) - stageOf(held);
    if (progress < 0) {
      const importedAt = importOf(held.importId)?.at;
      const couldPrecede = gap <= 0 || (gap === 1 && listedBefore(entry, report.date));
      return couldPrecede && !(report.at && importedAt && importedAt < report.at);
    }
    if (gap === 0) return true;
    if (progress === 0) {
      return Math.abs(gap) <= DAYS_BETWEEN_SOURCES && isDatedOtherwise(report, entry, held);
    }
    if (held.withoutAccount && gap > DAYS_BETWEEN_SOURCES) return false;
    if (held.format === MANUAL && report.format === FEED && report.pending) return false;
    return gap > 0 || (gap === -1 && listsWholly(delivery, held.date));
  }

  return function isSamePurchase(report, entry) {
    const named = () => entry.reports.some((held) => isSameMerchant(report, held));
    const isTwin = entry.row.date === report.date && entry.row.amount === report.amount;
    const earlier = entry.reports.find((held) => isSameSource(held, report));
    if (earlier) {
      const toldApart = report.format === FEED || (earlier.externalId && report.externalId);
      const timesDiffer = earlier.at && report.at && earlier.at !== report.at;
      return isTwin && !toldApart && !timesDiffer && named();
    }
    const onBothLists =
      isTwin && listsWholly(delivery, report.date) && listedBefore(entry, report.date);
    const bothPosted = !report.pending && !entry.row.pending;
    return (onBothLists && bothPosted) || (fitsDays(report, entry) && named());
  };
}

// Two sources tend to date rows the same number of days apart. Trying that gap first
// keeps a run of daily coffees in step. Between posted rows, only a one-off shows the gap.
function likeliestGaps(reports, pool, { isSamePurchase, isOnlyOne }) {
  const votes = new Map();
  for (const report of reports.slice(0, MOST_VOTERS)) {
    const found = GAPS.map((gap) => [
      gap,
      pool.find(report.amount, dayNumber(report.date) - gap, (entry) =>
        isSamePurchase(report, entry),
      ),
    ]).filter(([, entry]) => entry);
    const isOneOff = found.length === 1 && isOnlyOne(report);
    for (const [gap, entry] of found) {
      if (isOneOff || entry.row.pending !== report.pending) addTo(votes, gap, 1);
    }
  }
  const usual = GAPS.reduce((a, b) => ((votes.get(b) ?? 0) > (votes.get(a) ?? 0) ? b : a));
  return [...GAPS].sort((a, b) => Math.abs(a - usual) - Math.abs(b - usual));
}

// Each gap is tried for the same name first, and then for names that are merely alike.
async function matchOnDays({ openReports, openEntries, claim, taken, matches, inTurns }, rules) {
  const { keyOf, accepts, gaps, fits = () => true } = rules;
  let reports = openReports();
  if (reports.length === 0) return;
  const entries = openEntries().filter(({ row }) => fits(row));
  const namedKey = (item, { merchant }) => `${keyOf(item)}|${merchantKey(merchant)}`;
  const alike = poolOf(entries, ({ row }) => keyOf(row), taken);
  reports = reports.filter((report) => alike.has(keyOf(report)));
  if (reports.length === 0) return;
  const named = poolOf(entries, ({ row, reports: [first] }) => namedKey(row, first), taken);
  const rounds = [
    [named, (report) => namedKey(report, report)],
    [alike, keyOf],
  ];
  for (const gap of gaps(reports, alike)) {
    for (const [pool, keyIn] of rounds) {
      await inTurns(reports, (report) => {
        const day = dayNumber(report.date) - gap;
        const entry = pool.find(keyIn(report), day, (held) => accepts(report, held));
        if (entry) claim(report, entry);
      });
      reports = reports.filter((report) => !matches.has(report));
    }
  }
}

function changeInAmount(report, row) {
  return report.pending ? row.amount / report.amount : report.amount / row.amount;
}

export async function matchLoosely(matching, { reports, delivery, importOf }) {
  if (matching.openReports().length === 0 || matching.openEntries().length === 0) return;
  const habitOf = ({ amount, merchant }) => `${amount}|${merchant}`;
  const habits = new Map();
  for (const report of reports) addTo(habits, habitOf(report), 1);
  const isOnlyOne = (report) => habits.get(habitOf(report)) === 1;
  const isSamePurchase = sameness({ delivery, importOf, isOnlyOne });

  let gaps = GAPS;
  await matchOnDays(matching, {
    keyOf: ({ amount }) => amount,
    accepts: isSamePurchase,
    gaps: (open, pool) => (gaps = likeliestGaps(open, pool, { isSamePurchase, isOnlyOne })),
  });

  for (const [least, most] of AMOUNT_CHANGES) {
    for (const heldIsPending of [true, false]) {
      const wanted = (report) => report.pending !== heldIsPending;
      await matchOnDays(
        { ...matching, openReports: () => matching.openReports().filter(wanted) },
        {
          keyOf: ({ amount }) => Math.sign(amount),
          fits: (row) => row.source === "feed" && row.pending === heldIsPending,
          gaps: () => gaps,
          accepts(report, entry) {
            const change = changeInAmount(report, entry.row);
            return change >= least && change <= most && isSamePurchase(report, entry);
          },
        },
      );
    }
  }
}
