// Brings one delivery (a statement, a batch from a feed, a day of the sample bank) into a draft.
import { randomUUID } from "node:crypto";
import { CATEGORY } from "../../../constants/categories.js";
import { LIMITS } from "../../../constants/limits.js";
import { daysApart } from "../../../utils/calendar.js";
import { sumOf } from "../../../utils/collections.js";
import { findCategory } from "../../../utils/ledger/categories.js";
import { ROW_LOOKUP } from "../../../utils/ledger/lookups.js";
import { validFields } from "../../../utils/records/changes.js";
import { importsOf, joinedSpans } from "../accountState.js";
import { amend } from "./draft.js";
import { matchReports } from "./match.js";
import { withUsableIds } from "./matchExactly.js";
import { bankFields, reporter, wordingOf } from "./reports.js";
import { settle } from "./settle.js";

const DAYS_TO_DROP = 10;

const BLANK_FIELDS = validFields("transactions", {
  amount: 0,
  date: "2000-01-01",
  merchant: "Unknown",
  type: "expense",
  categoryId: CATEGORY.Other,
});

// A copy is quick only while it adds no field.
const BLANK_ROW = { id: null, updatedAt: null, ...BLANK_FIELDS };

function isPassedBy(through, date) {
  return Boolean(through) && daysApart(date, through) >= DAYS_TO_DROP;
}

// Whether the statements that are in have passed a pending row by. An old file's own may come from
// any time, while a card tap is given up only if they list the days on which it would have posted.
function lateness(draft, accountId, delivery) {
  const stated = joinedSpans(importsOf(draft.book, { id: accountId }));
  return ({ date }) =>
    stated.some(
      ({ from, through }) => (delivery.through || from <= date) && isPassedBy(through, date),
    );
}

// A row whose id is the bank's can be found by it in any month, however far its date has moved.
// An account has no such rows before its first delivery, which gives it its provider's id.
async function loadCandidates(draft, accountId, reports) {
  await draft.loadAround(reports.map(({ date }) => date));
  const nearby = new Set();
  for (const { row } of draft.entries.values()) {
    if (row.accountId === accountId) nearby.add(row.externalId);
  }
  const rowIds = new Map();
  await draft.inTurns(reports, ({ externalId }) => {
    if (!externalId || nearby.has(externalId)) return;
    rowIds.set(externalId, draft.rowIdOf(accountId, externalId));
  });
  if (draft.accountOf(accountId).providerAccountId) await draft.loadIds([...rowIds.values()]);
  return rowIds;
}

function addRow(draft, accountId, report, keyedId) {
  const id = keyedId && !draft.entries.has(keyedId) ? keyedId : randomUUID();
  const row = { ...BLANK_ROW, id, accountId, merchant: report.merchant };
  return draft.add(Object.assign(row, bankFields(id, [report])), [report]);
}

function splitAsFiled(draft, entry, parts) {
  const { amount, type, pairId } = entry.row;
  const fits = (part) =>
    Math.sign(part.amount) === Math.sign(amount) &&
    findCategory(draft.book, part.categoryId).kind === "expense";
  const isWithin = Math.abs(sumOf(parts, (part) => part.amount)) <= Math.abs(amount);
  const isSound = parts.length <= LIMITS.splitParts && parts.every(fits) && isWithin;
  if (isSound && type === "expense" && !pairId) amend(entry, { splits: parts });
}

async function dropStalePendings(draft, accountId, { through }, listed) {
  if (!through) return [];
  await draft.loadLookups([ROW_LOOKUP.pending({ accountId })]);
  const stale = draft
    .standing()
    .filter(({ row }) => row.pending && row.accountId === accountId)
    .filter((entry) => !listed.has(entry) && isPassedBy(through, entry.row.date));
  for (const entry of stale) entry.dropped = true;
  return stale;
}

/**
 * `delivery` is `{ format, importId, rows }`, with `from` and `through` when it is a statement.
 * Gives the `counts`; `dropped`, the pending entries that it passed by; and `repeats`, the ids of
 * the rows that it lists just as an earlier import did, by that import's id.
 */
export async function deliver(draft, accountId, delivery) {
  const toReport = reporter(draft.book, delivery, draft.accountOf(accountId).type);
  const given = [];
  await draft.inTurns(delivery.rows, (row) => given.push(toReport(row)));
  const usable = withUsableIds(given);
  await draft.pauseIfDue();
  const rowIds = await loadCandidates(draft, accountId, usable);
  const { reports, matches } = await matchReports(draft, accountId, delivery, usable);

  const neverPosted = lateness(draft, accountId, delivery);
  const [added, revised, listed, repeats, filedSplits] = [[], [], new Set(), {}, new Map()];
  await draft.inTurns(reports, (report) => {
    let entry = matches.get(report);
    const { splits } = report;
    if (splits) delete report.splits;
    if (!entry) {
      if (report.pending && neverPosted(report)) return;
      entry = addRow(draft, accountId, report, rowIds.get(report.externalId));
      added.push(entry);
      if (splits) filedSplits.set(entry, splits);
    } else {
      const wording = wordingOf(report);
      const said = entry.reports.find(
        (held) =>
          wordingOf(held) === wording && (report.externalId ?? held.externalId) === held.externalId,
      );
      if (said?.importId) (repeats[said.importId] ??= []).push(entry.row.id);
      if (!said) {
        entry.reports = [...entry.reports, report];
        amend(entry, { ...bankFields(entry.row.id, entry.reports), accountId });
        revised.push(entry);
      }
    }
    listed.add(entry);
  });

  const dropped = await dropStalePendings(draft, accountId, delivery, listed);
  await settle(draft, [...added, ...revised, ...dropped]);
  for (const [entry, parts] of filedSplits) splitAsFiled(draft, entry, parts);
  const updated = new Set(revised.filter(({ row, stored }) => row !== stored.row)).size;
  const skipped = delivery.rows.length - added.length - updated;
  return { counts: { added: added.length, updated, skipped }, dropped, repeats };
}
