// The sample's accounts and transactions, brought in through the same steps as a real bank's.
import { randomUUID } from "node:crypto";
import { shiftDay } from "../../../utils/calendar.js";
import { sumOf } from "../../../utils/collections.js";
import { merchantKey } from "../../../utils/ledger/merchantKey.js";
import { findRecord, putting, recordsOf, removing } from "../../../utils/records/book.js";
import { validFields } from "../../../utils/records/changes.js";
import { profileOf } from "../../../utils/records/types/profiles.js";
import { ACCOUNTS, accountWrite } from "../accountState.js";
import { deliver } from "../reconcile/deliver.js";
import { openDraft } from "../reconcile/stored.js";
import { HELD_MEAL, SAMPLE_ACCOUNTS } from "./patterns.js";
import { instantOn, pricesIn, sampleRows } from "./rows.js";

const BUDGET_TYPES = ["budget-months", "budget-plans"];
const MERCHANT_TYPES = ["bills", "merchant-rules"];

export function sampleAccountsOf(book) {
  return recordsOf(book, ACCOUNTS).filter(({ sample }) => sample);
}

async function link(ledger) {
  const book = await ledger.load({ types: [...BUDGET_TYPES, ...MERCHANT_TYPES] });
  await ledger.commit(
    SAMPLE_ACCOUNTS.map(({ name, type, mask }) => {
      const fields = validFields(ACCOUNTS, { name, type, mask, sample: true, live: true });
      return putting(ACCOUNTS, { id: randomUUID(), ...fields });
    }),
  );
  return {
    months: recordsOf(book, "budget-months"),
    plans: recordsOf(book, "budget-plans"),
    olderIds: MERCHANT_TYPES.flatMap((type) => recordsOf(book, type).map(({ id }) => id)),
  };
}

function heldMeal({ linkedOn, isFirst }, { currency, timezone }) {
  const price = pricesIn(currency);
  const meal = { account: "credit", descriptor: HELD_MEAL.text };
  if (!isFirst) {
    return { ...meal, externalId: "meal", date: linkedOn, amount: price(HELD_MEAL.withTip) };
  }
  const date = shiftDay(linkedOn, -1);
  const at = instantOn(date, 20.25, timezone);
  return {
    ...meal,
    externalId: "meal-hold",
    date,
    at,
    amount: price(HELD_MEAL.amount),
    pending: true,
  };
}

async function catchUp(ledger, time) {
  const { start, from, today } = time;
  const draft = await openDraft(ledger);
  const profile = profileOf(draft.book);
  const planned = sampleRows({ ...profile, start, through: today });
  const hasHappened = ({ date, at }) => date <= today && !(at > ledger.now);
  const happened = [...planned.filter(hasHappened), heldMeal(time, profile)];
  const writes = [];
  for (const account of sampleAccountsOf(draft.book)) {
    if (account.status !== "active") continue;
    const all = happened.filter((row) => row.account === account.type);
    const rows = all.filter(({ date }) => date >= from);
    // Real feeds repeat themselves, so this one sends its first row twice.
    await deliver(draft, account.id, {
      format: "sample",
      importId: null,
      rows: [...rows.slice(0, 1), ...rows],
    });
    const { opening } = SAMPLE_ACCOUNTS.find(({ type }) => type === account.type);
    const balance = pricesIn(profile.currency)(opening) + sumOf(all, ({ amount }) => amount);
    const covered = [{ from: start, through: today }];
    const fields = { balance, balanceDate: today, covered, lastSyncAt: ledger.now };
    writes.push(accountWrite(ledger, account, fields));
  }
  await ledger.commit([...(await draft.writes()), ...writes]);
  return planned.flatMap(({ at }) => (at > ledger.now ? at : [])).sort()[0];
}

/** Bills and rules that were made for a merchant that only the sample has. */
function madeForSample(book, sampleRowsGone, olderIds) {
  const keysOf = (rows) => new Set(rows.map(({ merchant }) => merchantKey(merchant)));
  const [gone, left] = [keysOf(sampleRowsGone), keysOf(recordsOf(book, "transactions"))];
  return MERCHANT_TYPES.flatMap((type) =>
    recordsOf(book, type)
      .filter(({ id, merchant, payee, renameTo }) => {
        const key = merchantKey(payee ?? renameTo ?? merchant);
        return !olderIds.includes(id) && gone.has(key) && !left.has(key);
      })
      .map((record) => removing(type, record)),
  );
}

/** Snapshots go back to how they stood. Plans keep the member's choices, but not the sample's basis. */
function budgetAsBefore(book, { months, plans }) {
  const seenBefore = ({ id }) => plans.find((plan) => plan.id === id)?.seenBasis ?? null;
  return [
    ...recordsOf(book, "budget-months").map((month) => removing("budget-months", month)),
    ...months.map((month) => putting("budget-months", month)),
    ...recordsOf(book, "budget-plans")
      .filter((plan) => plan.seenBasis !== seenBefore(plan))
      .map((plan) => putting("budget-plans", { ...plan, seenBasis: seenBefore(plan) })),
  ];
}

async function unlink(ledger, before) {
  const types = [ACCOUNTS, "transactions", ...MERCHANT_TYPES, ...BUDGET_TYPES];
  const book = await ledger.load({ types });
  const inSample = recordsOf(book, "transactions").filter(
    ({ accountId }) => accountId && findRecord(book, ACCOUNTS, accountId)?.sample,
  );
  const typed = inSample.filter(({ source }) => source === "manual");
  await ledger.commit(typed.map((row) => putting("transactions", { ...row, accountId: null })));
  for (const { id } of sampleAccountsOf(book)) {
    await ledger.applyOne({ type: ACCOUNTS, id, action: "delete", fields: {} });
  }
  await ledger.commit([
    ...madeForSample(ledger.book, inSample, before.olderIds),
    ...budgetAsBefore(ledger.book, before),
  ]);
}

export const bankPart = { name: "bank", link, catchUp, unlink };
