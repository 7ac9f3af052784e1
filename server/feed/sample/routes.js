// The sample bank: 13 months of an invented life, for trying the app on a local server.
import { monthOf, shiftDay, shiftMonth } from "../../../utils/calendar.js";
import { MINUTE_MS } from "../../../utils/durations.js";
import { removing } from "../../../utils/records/book.js";
import { memberDay, profileOf } from "../../../utils/records/types/profiles.js";
import { Refusal } from "../../errors.js";
import { ACCOUNTS } from "../accountState.js";
import { bankPart, sampleAccountsOf } from "./bank.js";
import { instantOn } from "./rows.js";
import { habitsPart } from "./habitsAndGoals.js";

/**
 * Each part of the sample life is `{ name, link, catchUp, unlink }`:
 *
 * - `link(ledger)` sets it up, and may return JSON to remember.
 * - `catchUp(ledger, { start, linkedOn, from, today, isFirst }, remembered)` adds the days from
 *   `from` on, and may return the instant at which it next has something to add.
 * - `unlink(ledger, remembered)` removes all that it added.
 */
const PARTS = [bankPart, habitsPart];

const FULL_MONTHS = 12;
const STATE = "sample-bank";
const READS = ["profiles", ACCOUNTS];

async function stateOf(ledger) {
  const place = { type: STATE, id: ledger.keyedId(STATE) };
  await ledger.load({ types: READS, records: [place] });
  return { place, state: ledger.sideOf(STATE, place.id) };
}

async function catchUp(ledger, place, state) {
  const today = memberDay(ledger.book, ledger.now);
  const isFirst = !state.dueAt;
  const due = [instantOn(shiftDay(today, 1), 0, profileOf(ledger.book).timezone)];
  // The pending meal posts on the first sync after a minute.
  if (isFirst) due.push(new Date(Date.parse(ledger.now) + MINUTE_MS).toISOString());
  for (const part of PARTS) {
    due.push(await part.catchUp(ledger, { ...state, today, isFirst }, state.parts[part.name]));
  }
  const dueAt = due.filter(Boolean).sort()[0];
  await ledger.commit([{ ...place, side: { ...state, from: today, dueAt } }]);
  return dueAt;
}

async function catchUpIfDue(ledger) {
  if (sampleAccountsOf(ledger.book).length === 0) return null;
  const { place, state } = await stateOf(ledger);
  return state?.dueAt <= ledger.now ? catchUp(ledger, place, state) : state?.dueAt;
}

async function unlink(ledger) {
  const { place, state } = await stateOf(ledger);
  if (!state) return;
  for (const part of PARTS) await part.unlink(ledger, state.parts[part.name]);
  await ledger.commit([removing(STATE, place)]);
}

async function link(ledger) {
  const { place } = await stateOf(ledger);
  if (sampleAccountsOf(ledger.book).length > 0) return;
  ledger.checkRoom();
  await unlink(ledger);
  const linkedOn = memberDay(ledger.book, ledger.now);
  const start = `${shiftMonth(monthOf(linkedOn), -FULL_MONTHS)}-01`;
  const parts = {};
  for (const part of PARTS) parts[part.name] = await part.link(ledger);
  await catchUp(ledger, place, { start, linkedOn, from: start, parts });
}

export async function sampleRoutes(app) {
  const offered = app.settings.local;
  const described = (summary) => ({ schema: { summary, tags: ["bank data"] } });
  const standing = async (ledger) => ({
    offered,
    linked: sampleAccountsOf(await ledger.load({ types: [ACCOUNTS] })).length > 0,
  });
  const changing =
    (change) =>
    ({ userId }) =>
      app.writeLedger(userId, (ledger) => change(ledger).then(() => standing(ledger)));

  app.pullHooks.push({ reads: [ACCOUNTS], run: catchUpIfDue });
  app.get("/sample-bank", described("Whether the sample bank is offered and linked"), (request) =>
    app.readLedger(request.userId, standing),
  );
  app.post("/sample-bank", described("Link the sample bank"), (request) => {
    if (!offered) throw new Refusal(403, "The sample bank is offered only by a local server.");
    return changing(link)(request);
  });
  app.delete("/sample-bank", described("Remove the sample bank and its data"), changing(unlink));
}
