// Finds the two rows of each move between a member's accounts.
import { CATEGORY } from "../../../constants/categories.js";
import { dayNumber } from "../../../utils/calendar.js";
import { ascending } from "../../../utils/collections.js";
import { merchantKey } from "../../../utils/ledger/merchantKey.js";
import { arePairable, isSavingsMove } from "../../../utils/ledger/pairing.js";
import { bankView, readsAsMove } from "./classify.js";
import { gapsFrom, poolOf } from "./pool.js";
import { isSameMerchant } from "./sameMerchant.js";

export const DAYS_TO_ARRIVE = 4;
const GAPS = gapsFrom(-DAYS_TO_ARRIVE, DAYS_TO_ARRIVE);

/** Categories that say nothing against a move. */
const VAGUE = new Set([CATEGORY.Other, CATEGORY.Bills, CATEGORY.Savings]);

// A shop's own card is paid off under the shop's name.
const CARD_BILL =
  /\be-?pay|py?mt\b|crd|\bcard s(?:rvc|erv)|\bbank\b|credit ?card|(?<!debit) card$/i;

function readsAsPurchase(entry) {
  const isTypedInflow = entry.row.source === "manual" && entry.row.amount > 0;
  return !readsAsMove(entry) && !VAGUE.has(bankView(entry).categoryId) && !isTypedInflow;
}

function isBill(entry) {
  return bankView(entry).categoryId === CATEGORY.Bills;
}

function couldBeMove(draft, entry) {
  if (entry.row.splits.length > 0 || entry.row.amount === 0) return false;
  if (readsAsMove(entry)) return true;
  const isCardPurchase =
    entry.row.amount < 0 && draft.accountOf(entry.row.accountId).type === "credit";
  if (bankView(entry).hint || isCardPurchase) return false;
  return !readsAsPurchase(entry) || (entry.row.amount < 0 && CARD_BILL.test(entry.row.descriptor));
}

function isInSavings(draft, { row }) {
  return draft.accountOf(row.accountId).type === "savings";
}

// "Car fund" reads as a purchase, but not when it stands in a savings account too.
function isNamedPot(draft, out, into) {
  const isPlain = (leg) => leg.row.splits.length === 0 && !bankView(leg).hint;
  return (
    isSavingsMove(draft.book, out.row, into.row) &&
    [out, into].every((leg) => isPlain(leg) || readsAsMove(leg)) &&
    isSameMerchant(out.row, into.row)
  );
}

function areOneMove(draft, history, out, into) {
  if (!arePairable(out.row, into.row)) return false;
  const [from, to] = [out, into].map(({ row }) => draft.accountOf(row.accountId));
  if (from.sample !== to.sample) return false;
  const keepsCategory = ({ row }) => row.categoryUserSet && row.type !== "saving";
  const legs = [out, into];
  if (legs.some(keepsCategory) && isSavingsMove(draft.book, out.row, into.row)) return false;
  if (isNamedPot(draft, out, into)) return true;
  if (!legs.every((leg) => couldBeMove(draft, leg))) return false;
  if (readsAsPurchase(out)) return to.type === "credit" && readsAsMove(into);
  if (readsAsMove(into) || merchantKey(out.row.merchant) === merchantKey(into.row.merchant)) {
    return true;
  }
  if (history.boughtInSameAccount(into.row)) return false;
  return readsAsMove(out) || !legs.some((leg) => leg.row.categoryUserSet || isBill(leg));
}

// Sorted by what the bank said, so that the outcome does not depend on the order of arrival.
function inBankOrder({ row: a }, { row: b }) {
  return (
    ascending(a.date, b.date) || ascending(a.descriptor, b.descriptor) || ascending(a.id, b.id)
  );
}

/** Each entry's partner. Rows that both read as a move pair first, then the nearest in time. */
export async function findMoves(draft, entries, history) {
  const sizeOf = ({ row }) => Math.abs(row.amount);
  const inSavings = new Set(entries.filter((entry) => isInSavings(draft, entry)).map(sizeOf));
  const legs = entries
    .filter((entry) => inSavings.has(sizeOf(entry)) || couldBeMove(draft, entry))
    .sort(inBankOrder);
  const partners = new Map();
  const keyOf = (amount, readsSo) => `${amount}|${readsSo}`;
  const inflows = legs.filter(({ row }) => row.amount > 0);
  const pool = poolOf(inflows, (into) => keyOf(into.row.amount, readsAsMove(into)), partners);
  const rounds = [true, false].flatMap((outReads) => [true, false].map((so) => [outReads, so]));
  for (const [outReads, intoReads] of rounds) {
    const wanted = (out) => keyOf(-out.row.amount, intoReads);
    let outflows = legs.filter((out) => readsAsMove(out) === outReads && pool.has(wanted(out)));
    for (const gap of GAPS) {
      outflows = outflows.filter((out) => !partners.has(out));
      await draft.inTurns(outflows, (out) => {
        const into = pool.find(wanted(out), dayNumber(out.row.date) + gap, (other) =>
          areOneMove(draft, history, out, other),
        );
        if (into) partners.set(out, into).set(into, out);
      });
    }
  }
  return partners;
}
