import { ascending } from "../../../utils/collections.js";
import { findRecord } from "../../../utils/records/book.js";
import { matchByIds, matchByWording } from "./matchExactly.js";
import { matchLoosely } from "./matchLoosely.js";

function byTime(a, b) {
  return ascending(a.date, b.date) || ascending(a.at ?? "", b.at ?? "");
}

/**
 * Decides, one to one, which of an account's rows each report is about, surest evidence first.
 * Gives the reports, less the ids that proved unusable, and a map from report to entry.
 */
export async function matchReports(draft, accountId, delivery, given) {
  // What a member types without choosing an account may be in any, unless it was cash.
  const takesTyped = !draft.accountOf(accountId).sample;
  const mayBeHere = (row) => takesTyped && row.accountId === null && !row.cash;
  const entries = draft
    .standing()
    .filter(({ row }) => row.accountId === accountId || mayBeHere(row))
    .sort((a, b) => !a.row.accountId - !b.row.accountId || byTime(a.reports[0], b.reports[0]));
  const { inTurns } = draft;
  const [matches, taken] = [new Map(), new Set()];
  function claim(report, entry) {
    matches.set(report, entry);
    taken.add(entry);
  }
  if (entries.length === 0) return { reports: given, matches };

  const reports = await matchByIds([...given].sort(byTime), entries, { claim, inTurns });
  const matching = {
    matches,
    taken,
    claim,
    inTurns,
    openReports: () => reports.filter((report) => !matches.has(report)),
    openEntries: () => entries.filter((entry) => !taken.has(entry)),
  };
  await matchByWording(matching, delivery);
  const importOf = (id) => id && findRecord(draft.book, "imports", id);
  await matchLoosely(matching, { reports, delivery, importOf });
  return { reports, matches };
}
