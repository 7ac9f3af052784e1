// Names, categorises and pairs the rows that were added, changed or dropped, and those they bear on.
import { ROW_LOOKUP } from "../../../utils/ledger/lookups.js";
import { pairedFields, withoutPartner } from "../../../utils/ledger/pairing.js";
import { recordsOf } from "../../../utils/records/book.js";
import { couldBeRefund, fieldsAlone, isPurchase, merchantHistory, namer } from "./classify.js";
import { amend } from "./draft.js";
import { findMoves } from "./findMoves.js";

function oneForEachMerchant(entries) {
  const [inflows, outflows] = [new Map(), new Map()];
  for (const { row } of entries) (row.amount > 0 ? inflows : outflows).set(row.merchant, row);
  return [...inflows.values(), ...outflows.values()];
}

// A new purchase can make a refund of what looked like income, and its removal can undo that.
async function inflowsInDoubt(draft, touched) {
  const doubted = new Set();
  for (const [type, dropped] of [
    ["income", false],
    ["expense", true],
  ]) {
    const purchases = touched.filter((entry) => entry.dropped === dropped && isPurchase(entry));
    for (const { merchant } of oneForEachMerchant(purchases)) {
      doubted.add(ROW_LOOKUP.received({ type, merchant }));
    }
  }
  await draft.loadLookups([...doubted]);
  return draft
    .standing()
    .filter((entry) => couldBeRefund(entry) && !entry.row.pairId)
    .filter(({ row }) => doubted.has(ROW_LOOKUP.received(row)));
}

async function recallMerchants(draft, entries) {
  const chosen = oneForEachMerchant(entries).map(ROW_LOOKUP.chosen);
  await draft.loadLookups(chosen, { newestMonthOnly: true });
  await draft.loadLookups(
    oneForEachMerchant(entries.filter(couldBeRefund)).flatMap(({ merchant }) => [
      ROW_LOOKUP.bought({ merchant }),
      ROW_LOOKUP.chosen({ merchant, amount: -1 }),
    ]),
  );
}

/** The rows that could pair with a touched one, or with the partner that it leaves. */
function openToPairing(draft, touched) {
  if (recordsOf(draft.book, "linked-accounts").length < 2) return [];
  const sizes = new Set();
  for (const { row, stored } of touched) {
    sizes.add(Math.abs(row.amount)).add(Math.abs(stored?.row.amount));
  }
  const isOpen = ({ row }) =>
    sizes.has(Math.abs(row.amount)) &&
    draft.accountOf(row.accountId) &&
    !row.transferUserSet &&
    (!row.pairId || draft.entries.has(row.pairId));
  return draft.standing().filter(isOpen);
}

// A set that is added to while it is walked takes in the partners of partners too.
function withPartnersAffected(draft, touched, partners) {
  const affected = new Set(touched);
  for (const entry of affected) {
    const [was, is] = [draft.entries.get(entry.row.pairId), partners.get(entry)];
    if (was && entry.dropped) amend(was, withoutPartner(draft.book, was.row));
    if (was && !was.row.transferUserSet) affected.add(was);
    if (is) affected.add(is);
  }
  return affected;
}

export async function settle(draft, touched) {
  if (touched.length === 0) return;
  const outcomeOf = namer(draft.book);
  await draft.inTurns(touched, (entry) => amend(entry, { merchant: outcomeOf(entry).merchant }));
  await draft.loadIds(touched.flatMap(({ row }) => row.pairId ?? []));
  const inDoubt = await inflowsInDoubt(draft, touched);
  await draft.pauseIfDue();
  const open = openToPairing(draft, touched);
  await recallMerchants(draft, touched.concat(inDoubt, open.filter(couldBeRefund)));

  await draft.pauseIfDue();
  const history = merchantHistory(draft);
  await draft.pauseIfDue();
  const partners = await findMoves(draft, open, history);
  const affected = withPartnersAffected(draft, touched, partners);
  const standing = [...affected, ...inDoubt].filter((entry) => !entry.dropped);
  // Purchases come first, since a refund takes its purchase's category.
  for (const isInflow of [false, true]) {
    await draft.inTurns(standing, (entry) => {
      if (entry.row.amount > 0 !== isInflow) return;
      const alone = fieldsAlone(draft, entry, { history, outcomeOf });
      const partner = affected.has(entry) && partners.get(entry);
      const { splits, ...paired } = partner
        ? pairedFields(draft.book, { ...entry.row, ...alone }, partner.row)
        : {};
      amend(entry, { ...alone, ...paired });
    });
  }
}
