// Settles a change against what is stored. An entry's `times` say when the member last set each
// field. Bank writes and follow-ups leave them alone, so they never beat a member's offline edit.
import { canRestore } from "../../utils/records/changes.js";

export function later(a, b = "") {
  return a > b ? a : b;
}

// A time in the future counts as now, or as the record's own time if that is ahead of this clock.
function clamped(updatedAt, entry, now) {
  const latest = later(now, entry?.record?.updatedAt);
  return updatedAt && updatedAt < latest ? updatedAt : latest;
}

/** The part of the change that wins, or null when all of it has been overtaken. Ties win. */
export function winningPart(change, entry, now) {
  const updatedAt = clamped(change.updatedAt, entry, now);
  const timed = { ...change, updatedAt };
  if (entry?.deletedAt && change.action === "edit") {
    if (updatedAt < entry.deletedAt) return null;
    if (!canRestore(change)) return timed;
    return { ...timed, action: "create", fields: { ...change.whole, ...change.fields } };
  }
  const overtaken = Object.keys(entry?.times ?? {}).filter((name) => entry.times[name] > updatedAt);
  if (overtaken.length === 0) return timed;
  if (change.action === "delete") return null;
  const winning = Object.entries(change.fields).filter(([name]) => !overtaken.includes(name));
  return winning.length > 0 ? { ...timed, fields: Object.fromEntries(winning) } : null;
}

/** What an entry keeps of a change that was carried out. */
export function timesAfter({ action, fields, updatedAt }, entry, record) {
  if (action === "delete") return { deletedAt: updatedAt };
  const set = Object.keys(record).filter((name) => name !== "updatedAt" && name in fields);
  return {
    times: { ...entry?.times, ...Object.fromEntries(set.map((name) => [name, updatedAt])) },
  };
}
