// Reads rows into a draft, and saves it. A row's reports are its server-only side value.
import { monthOf, shiftDay } from "../../../utils/calendar.js";
import { recordsOf } from "../../../utils/records/book.js";
import { isChanged, startDraft } from "./draft.js";
import { DAYS_TO_ARRIVE } from "./findMoves.js";
import { DAYS_TO_POST } from "./matchLoosely.js";

const TYPE = "transactions";
const DAYS_AROUND = DAYS_TO_POST + DAYS_TO_ARRIVE;

const READ_BY_IMPORTS = ["profiles", "categories", "merchant-rules", "linked-accounts", "imports"];

// Most reports say just what their row does, and no member can change that, so it is stored once.
function repeatedIn({ date, amount, descriptor, pending, importId, externalId, postedAt }) {
  return { date, amount, descriptor, pending, importId, externalId, at: postedAt };
}

function packed({ row, reports }) {
  if (row.source === "manual") return null;
  const repeated = repeatedIn(row);
  return reports.map((report) => {
    const own = {};
    for (const name in report) if (report[name] !== repeated[name]) own[name] = report[name];
    return own;
  });
}

function unpacked(row, side) {
  const { merchant, categoryId } = row;
  const reports = side ?? [{ format: "", merchant, categoryId, hint: null }];
  return { row, reports: reports.map((report) => Object.assign(repeatedIn(row), report)) };
}

/** The runs of months that hold every row which could match or pair with one on these days. */
function monthsAround(days) {
  const runs = [];
  for (const day of [...new Set(days)].sort()) {
    const [from, through] = [-1, 1].map((way) => monthOf(shiftDay(day, way * DAYS_AROUND)));
    if (from <= runs.at(-1)?.through) runs.at(-1).through = through;
    else runs.push({ type: TYPE, from, through });
  }
  return runs;
}

export async function openDraft(ledger) {
  const draft = startDraft(await ledger.load({ types: READ_BY_IMPORTS }));
  const { inTurns, pauseIfDue } = ledger.turns;
  const include = (rows) =>
    inTurns(rows, (row) => {
      if (!draft.entries.has(row.id)) draft.include(unpacked(row, ledger.sideOf(TYPE, row.id)));
    });
  const load = async (needs) => include(recordsOf(await ledger.load(needs), TYPE));

  return {
    ...draft,
    inTurns,
    pauseIfDue,
    rowIdOf: (accountId, externalId) => ledger.keyedId(`row/${accountId}/${externalId}`),
    loadAround: (days) => load({ months: monthsAround(days) }),
    loadMonths: (from, through) => load({ months: [{ type: TYPE, from, through }] }),
    async loadIds(ids) {
      const missing = ids.filter((id) => !draft.entries.has(id));
      if (missing.length > 0) await load({ records: missing.map((id) => ({ type: TYPE, id })) });
    },
    loadLookups: async (values, options) =>
      include(await ledger.loadByLookup(TYPE, values, options)),

    async writes() {
      const writes = [];
      await inTurns(draft.entries.values(), (entry) => {
        if (!isChanged(entry)) return;
        const { row, stored, dropped } = entry;
        if (dropped) return stored && writes.push({ type: TYPE, id: row.id, record: null });
        const record = row === stored?.row ? undefined : row;
        writes.push({ type: TYPE, id: row.id, record, side: packed(entry), isNew: !stored });
      });
      return writes;
    },
  };
}
