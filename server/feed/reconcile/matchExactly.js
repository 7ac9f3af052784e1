// Finds the rows that a source has reported before: by the bank's id, then by the very same words.
import { daysApart } from "../../../utils/calendar.js";
import { groupBy } from "../../../utils/collections.js";
import { FEED, isSameSource, wordingOf } from "./reports.js";
import { isSameMerchant } from "./sameMerchant.js";

const DAYS_A_DATE_MOVES = 7;
export const DAYS_A_HOLD_LASTS = 45;

function withoutId(report) {
  return { ...report, externalId: null };
}

function isRepeat(a, b) {
  return a.date === b.date && a.amount === b.amount && a.descriptor === b.descriptor;
}

// Some banks number each file's rows from 1, so an id alone does not make two rows one.
function couldShareId(a, b) {
  if (isRepeat(a, b)) return true;
  const days = Math.abs(daysApart(a.date, b.date));
  const [sameAmount, sameMerchant] = [a.amount === b.amount, isSameMerchant(a, b)];
  if (a.pending || b.pending) {
    return days <= DAYS_A_DATE_MOVES || (days <= DAYS_A_HOLD_LASTS && (sameAmount || sameMerchant));
  }
  if (a.format === FEED && b.format === FEED) return sameAmount || sameMerchant;
  return days <= DAYS_A_DATE_MOVES && (days === 0) + sameAmount + sameMerchant >= 2;
}

/** A row listed twice under one id is kept once. An id on rows that differ is no id at all. */
export function withUsableIds(reports) {
  const byId = groupBy(reports, (report) => report.externalId);
  const kept = new Map();
  for (const [id, group] of byId) {
    if (id === null || group.length === 1) continue;
    const last = group.findLast((report) => !report.pending) ?? group.at(-1);
    const isVersion = (other) =>
      other.format === FEED || other.pending !== last.pending
        ? couldShareId(other, last) && (other.amount === last.amount || isSameMerchant(other, last))
        : isRepeat(other, last);
    const at = group.find((report) => report.at)?.at ?? null;
    kept.set(id, group.every(isVersion) ? { listed: last, report: { ...last, at } } : null);
  }
  if (kept.size === 0) return reports;
  return reports.flatMap((report) => {
    if (!kept.has(report.externalId)) return [report];
    const one = kept.get(report.externalId);
    if (!one) return [withoutId(report)];
    return one.listed === report ? [one.report] : [];
  });
}

/** Matches by id, and returns the reports with the ids taken away that belong to other rows. */
export async function matchByIds(reports, entries, { claim, inTurns }) {
  const byId = new Map();
  for (const entry of entries) {
    for (const { externalId } of entry.reports) if (externalId) byId.set(externalId, entry);
  }
  const [agreeing, clashing] = [new Map(), new Set()];
  await inTurns(reports, (report) => {
    const entry = byId.get(report.externalId);
    if (!entry) return;
    if (entry.reports.some((held) => couldShareId(report, held))) agreeing.set(report, entry);
    else clashing.add(report);
  });
  const isRenumbered = clashing.size > 1 && clashing.size >= agreeing.size;
  if (isRenumbered && reports[0].format !== FEED) return reports.map(withoutId);
  for (const [report, entry] of agreeing) claim(report, entry);
  return reports.map((report) => (clashing.has(report) ? withoutId(report) : report));
}

async function sameWordings(reports, entries, accepts, inTurns) {
  const byWording = new Map();
  await inTurns(entries, (entry) => {
    for (const held of entry.reports) {
      if (!accepts(held)) continue;
      const wording = wordingOf(held);
      if (byWording.has(wording)) byWording.get(wording).push(entry);
      else byWording.set(wording, [entry]);
    }
  });
  const found = new Map();
  await inTurns(byWording.size > 0 ? reports : [], (report) => {
    const twins = byWording.get(wordingOf(report));
    while (found.has(twins?.at(-1))) twins.pop();
    if (twins?.length > 0) found.set(twins.pop(), report);
  });
  return found;
}

// Two ids for the same words are two purchases, unless the bank gives new ids with each download.
// Then none of the ids is known, and most of what it listed for those days is there again.
function hasNewIds(found, { open, spans, matched }) {
  const reports = [...found.values()];
  if (matched > 0 || new Set(reports.map(({ date }) => date)).size < 2) return false;
  const listedBefore = open.filter(
    (entry) =>
      spans(entry.row.date) && entry.reports.some((held) => isSameSource(held, reports[0])),
  );
  return found.size * 2 > listedBefore.length;
}

export async function matchByWording(matching, { from, through }) {
  const { openReports, openEntries, claim, matches } = matching;
  const matched = matches.size;
  const round = (isWanted, accepts) => {
    const reports = openReports().filter(isWanted);
    return sameWordings(
      reports,
      reports.length > 0 ? openEntries() : [],
      accepts,
      matching.inTurns,
    );
  };
  const claimAll = (found) => found.forEach((report, entry) => claim(report, entry));
  const hasId = (report) => report.externalId !== null;
  const hasNone = (report) => !hasId(report);

  claimAll(await round(hasNone, () => true));
  claimAll(await round(hasId, hasNone));
  if (!from) return;
  const underOtherIds = await round(hasId, hasId);
  const spans = (date) => date >= from && date <= through;
  if (hasNewIds(underOtherIds, { open: openEntries(), spans, matched })) claimAll(underOtherIds);
}
