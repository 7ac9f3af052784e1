// A phone first gets a snapshot, then everything numbered after the change at which it began.
// Changes are numbered under the member's lock, so a cursor never passes one that is yet to commit.
import { z } from "zod";
import { RECORD_TYPES } from "../../utils/records/index.js";
import { asWrite, pageOf, position, readCursor, RECORDS_PER_PAGE, writeCursor } from "./paging.js";
import { countShelved, selectChanged } from "./rows.js";

const CURSOR = z.object({
  history: z.string(),
  since: z.int().nonnegative(),
  snapshot: z.object({ after: position, remaining: z.int() }).optional(),
});

function isSynced({ type }) {
  return type in RECORD_TYPES;
}

async function snapshotPage(ledger, { history, since, snapshot }) {
  const { member } = ledger;
  const { entries, next } = await pageOf(ledger, { after: snapshot?.after });
  const expected = next && (snapshot?.remaining ?? (await countShelved(member)));
  const remaining = next ? Math.max(expected - entries.length, 1) : member.lastChange - since;
  const rest = next ? { after: next, remaining } : undefined;
  return { entries, remaining, place: { history, since, snapshot: rest } };
}

async function changesPage(ledger, { history, since }) {
  const { member } = ledger;
  // A phone that was up to date lacks only what its own request wrote.
  if (since === member.foundChange && member.lastChange - since < RECORDS_PER_PAGE) {
    const place = { history, since: member.lastChange };
    return { entries: ledger.savedEntries(), remaining: 0, place };
  }
  const entries = await selectChanged(member, { since, limit: RECORDS_PER_PAGE });
  const reached = entries.length === RECORDS_PER_PAGE ? entries.at(-1).change : member.lastChange;
  return { entries, remaining: member.lastChange - reached, place: { history, since: reached } };
}

/**
 * Where a cursor stands. It is reset if it is another member's, from before a restore, or ahead of the
 * server. Read it before the request's own changes move the server on.
 */
export function placeOf(ledger, cursor, epoch) {
  const history = ledger.keyedId(`history/${epoch}`).slice(0, 13);
  const place = cursor ? readCursor(CURSOR, cursor) : null;
  const honoured = place?.history === history && place.since <= ledger.member.lastChange;
  return honoured ? place : { history, reset: Boolean(cursor) };
}

export async function pull(ledger, from) {
  await ledger.save();
  const { entries, remaining, place } =
    from.since === undefined || from.snapshot
      ? await snapshotPage(ledger, { since: ledger.member.lastChange, ...from })
      : await changesPage(ledger, from);
  return {
    writes: entries.filter(isSynced).map(asWrite),
    cursor: writeCursor(place),
    more: remaining > 0,
    remaining,
    ...(from.reset && { reset: true }),
  };
}
