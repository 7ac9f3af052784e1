// An import's side value holds the pending rows that it dropped. Its trail, which can be long and
// so is kept apart, holds the ids of the rows that it repeated, by the import that brought them.
import { findRecord, removing } from "../../utils/records/book.js";
import { ownRecord } from "../records/rest.js";
import { ACCOUNTS, accountWrite, fieldsFromHistory, importsOf, notesOn } from "./accountState.js";
import { retract } from "./reconcile/retract.js";
import { openDraft } from "./reconcile/stored.js";

const TRAILS = "import-trails";

export function trailWrite({ id }, repeats) {
  return { type: TRAILS, id, side: repeats };
}

/** Hands each row to the first other import that lists it, and points the rest at that one. */
function handOver(ledger, undone, others) {
  const heirs = new Map();
  const writes = [];
  for (const other of others) {
    const { [undone.id]: rowIds, ...trail } = structuredClone(
      ledger.sideOf(TRAILS, other.id) ?? {},
    );
    if (!rowIds) continue;
    for (const rowId of rowIds) {
      if (heirs.has(rowId)) (trail[heirs.get(rowId)] ??= []).push(rowId);
      else heirs.set(rowId, other.id);
    }
    writes.push(trailWrite(other, trail));
  }
  return { heirs, writes };
}

// A dropped row comes back with what the imports that still stand said of it.
function stillReported(dropped, others) {
  const standing = new Set([null, ...others.map(({ id }) => id)]);
  return dropped
    .map(({ row, reports }) => ({
      row,
      reports: reports.filter((each) => standing.has(each.importId)),
    }))
    .filter(({ reports }) => reports.length > 0);
}

export async function undoImport(ledger, importId) {
  const draft = await openDraft(ledger);
  const undone = await ownRecord(ledger, "imports", importId);
  const account = findRecord(draft.book, ACCOUNTS, undone.accountId);
  const others = importsOf(draft.book, account).filter(({ id }) => id !== undone.id);
  await ledger.load({ records: others.map(({ id }) => ({ type: TRAILS, id })) });
  const { heirs, writes } = handOver(ledger, undone, others);
  const restored = stillReported(ledger.sideOf("imports", undone.id) ?? [], others);
  const counts = await retract(draft, undone, { heirs, restored });

  const fields = {
    ...fieldsFromHistory(others, notesOn(ledger, account).fed),
    lastSyncAt: [others.at(-1)?.at, account.lastFeedAt].filter(Boolean).sort().at(-1) ?? null,
  };
  await ledger.commit([
    ...(await draft.writes()),
    ...writes,
    removing("imports", undone),
    removing(TRAILS, undone),
    // A wrong answer is a likely reason for the undo, so the questions are asked again.
    accountWrite(ledger, account, fields, { answers: {} }),
  ]);
  return counts;
}
