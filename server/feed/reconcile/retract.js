// Takes one import's reports out of a draft.
import { monthOf, shiftDay } from "../../../utils/calendar.js";
import { amend } from "./draft.js";
import { DAYS_A_HOLD_LASTS } from "./matchExactly.js";
import { bankFields } from "./reports.js";
import { settle } from "./settle.js";

/**
 * `heirs` maps a row's id to a later import that also lists it, and `restored` holds the pending
 * `{ row, reports }` that the import dropped. Gives the counts of rows removed, restored and kept.
 */
export async function retract(draft, { id, from, through }, { heirs, restored }) {
  if (from) {
    const monthAt = (day, way) => monthOf(shiftDay(day, way * DAYS_A_HOLD_LASTS));
    await draft.loadMonths(monthAt(from, -1), monthAt(through, 1));
  }
  await draft.loadAround(restored.map(({ row }) => row.date));
  const counts = { removed: 0, restored: restored.length, kept: 0 };
  const touched = [];
  await draft.inTurns(draft.standing(), (entry) => {
    if (!entry.reports.some(({ importId }) => importId === id)) return;
    const heir = heirs.get(entry.row.id);
    const reports = entry.reports.flatMap((report) => {
      if (report.importId !== id) return [report];
      return heir ? [{ ...report, importId: heir }] : [];
    });
    entry.dropped = reports.length === 0;
    if (!heir) touched.push(entry);
    if (entry.dropped) return counts.removed++;
    entry.reports = reports;
    const { pending, source } = entry.row;
    amend(entry, bankFields(entry.row.id, reports));
    if (reports.every((report) => report.withoutAccount)) amend(entry, { accountId: null });
    counts[pending === entry.row.pending && source === entry.row.source ? "kept" : "restored"]++;
  });
  for (const { row, reports } of restored) {
    if (!draft.entries.has(row.id)) touched.push(draft.add({ ...row, pairId: null }, reports));
  }
  await settle(draft, touched);
  return counts;
}
