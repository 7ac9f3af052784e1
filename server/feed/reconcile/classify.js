// Gives a row its merchant, category and type from its reports and the member's own history.
import { CATEGORY } from "../../../constants/categories.js";
import { groupBy } from "../../../utils/collections.js";
import { findCategory } from "../../../utils/ledger/categories.js";
import { spentBy } from "../../../utils/ledger/counting.js";
import { merchantKey } from "../../../utils/ledger/merchantKey.js";
import { ruleOutcome } from "../../../utils/ledger/merchantRules.js";
import { oncePerKey } from "../../../utils/remember.js";
import { FEED, leadingReport, MANUAL } from "./reports.js";

const MOVE_HINTS = new Set(["transfer", "cardPayment", "saving"]);
const PAY_HINTS = new Set(["income", "interest", "payReversal"]);

// Pay from an employer whose canteen the member uses dwarfs anything bought there.
const MOST_REFUNDED_PER_PURCHASE = 3;

/** The name, category and hint that the row's sources give it together. */
export function bankView({ reports }) {
  if (reports.length === 1) return reports[0];
  const ordered = [leadingReport(reports), ...reports.filter(({ format }) => format !== MANUAL)];
  const placed = ordered.find(({ categoryId }) => categoryId !== CATEGORY.Other);
  return {
    // A wallet names the merchant as its sign does.
    merchant: (ordered.find(({ format }) => format === FEED) ?? ordered[0]).merchant,
    categoryId: placed?.categoryId ?? CATEGORY.Other,
    hint: ordered.find(({ hint }) => hint)?.hint ?? null,
  };
}

export function readsAsMove(entry) {
  return MOVE_HINTS.has(bankView(entry).hint);
}

function readsAsPay(entry) {
  return PAY_HINTS.has(bankView(entry).hint);
}

/** A fee counts too: its reversal is a refund like any other. */
export function isPurchase(entry) {
  return entry.row.amount < 0 && (bankView(entry).hint ?? "fee") === "fee";
}

export function couldBeRefund(entry) {
  const { amount, source } = entry.row;
  return amount > 0 && source === "feed" && !readsAsMove(entry) && !readsAsPay(entry);
}

/** The merchant's name under the member's rules. */
export function namer(book) {
  const outcomeOf = oncePerKey((merchant) => ruleOutcome(book, merchant));
  return (entry) => {
    if (!entry.row.merchantUserSet) return outcomeOf(bankView(entry).merchant);
    return { ...outcomeOf(entry.row.merchant), merchant: entry.row.merchant };
  };
}

function latest(entries) {
  return entries.reduce((a, b) => (b.row.date > a.row.date ? b : a));
}

/** What the draft's rows say about merchants. The sample bank's rows and real ones never mix. */
export function merchantHistory(draft) {
  const keyOf = ({ accountId, merchant }) =>
    (draft.accountOf(accountId)?.sample ? "sample|" : "") + merchantKey(merchant);
  const byMerchant = (entries) => groupBy(entries, ({ row }) => keyOf(row));
  const standing = draft.standing();
  const chosen = byMerchant(standing.filter(({ row }) => row.categoryUserSet));
  const bought = byMerchant(standing.filter(isPurchase));

  const choiceOf = [false, true].map((isInflow) =>
    oncePerKey((key) => {
      const rows = (chosen.get(key) ?? []).filter(({ row }) => row.amount > 0 === isInflow);
      return rows.length > 0 ? latest(rows).row.categoryId : null;
    }),
  );
  const purchasesOf = oncePerKey((key) => {
    const purchases = (bought.get(key) ?? []).filter(({ row }) => spentBy(row) > 0 || row.excluded);
    if (purchases.length === 0) return null;
    return {
      latest: latest(purchases),
      largest: purchases.reduce((most, { row }) => Math.max(most, -row.amount), 0),
      byAmount: new Map(purchases.map((entry) => [-entry.row.amount, entry])),
    };
  });
  const accountsOf = oncePerKey((key) => new Set(bought.get(key)?.map(({ row }) => row.accountId)));

  return {
    choiceFor: (row) => choiceOf[Number(row.amount > 0)](keyOf(row)),
    boughtInSameAccount: (row) => accountsOf(keyOf(row)).has(row.accountId),
    /** Ask only once the purchases have their categories. */
    purchaseRefundedBy(row) {
      const purchases = purchasesOf(keyOf(row));
      if (!purchases || row.amount > purchases.largest * MOST_REFUNDED_PER_PURCHASE) return null;
      return (purchases.byAmount.get(row.amount) ?? purchases.latest).row;
    },
  };
}

function outflowCategory({ hint }, named, accountType) {
  if (hint === "payReversal" && accountType !== "credit") return CATEGORY.Income;
  const isSaving = hint === "saving" || (accountType === "savings" && hint === "transfer");
  if (isSaving && accountType !== "credit") return CATEGORY.Savings;
  return named.kind === "income" ? CATEGORY.Other : named.id;
}

function inflowCategory(entry, named, accountType, history) {
  const { hint } = bankView(entry);
  const purchase = couldBeRefund(entry) && history.purchaseRefundedBy(entry.row);
  const refundedIn = purchase?.categoryId ?? (named.kind === "expense" ? named.id : CATEGORY.Other);
  if (accountType === "credit") return refundedIn;
  if (readsAsPay(entry)) return named.kind === "income" ? named.id : CATEGORY.Income;
  if (purchase || hint === "refund" || hint === "fee") return refundedIn;
  if (named.kind !== "expense") return named.id;
  return hint === "saving" || accountType === "savings" ? CATEGORY.Savings : CATEGORY.Income;
}

/** The fields of a row that stands alone, less those that the member has set. */
export function fieldsAlone(draft, entry, { history, outcomeOf }) {
  const { row } = entry;
  if (row.transferUserSet) return {};
  const accountType = draft.accountOf(row.accountId)?.type;
  const intoCard = accountType === "credit" && row.amount > 0;
  const alone = { pairId: null, transfer: intoCard && !row.categoryUserSet && readsAsMove(entry) };
  if (row.categoryUserSet || row.splits.length > 0) return alone;

  const view = bankView(entry);
  const category = (id) => findCategory(draft.book, id);
  const preferred = [outcomeOf(entry).categoryId, history.choiceFor(row)]
    .map(category)
    .find((each) => each && !(intoCard && each.kind === "income"));
  const named = category(view.categoryId) ?? category(CATEGORY.Other);
  if (row.source === "manual") return { ...alone, categoryId: named.id, type: named.kind };
  const { id, kind } =
    preferred ??
    category(
      row.amount > 0
        ? inflowCategory(entry, named, accountType, history)
        : outflowCategory(view, named, accountType),
    );
  return { ...alone, categoryId: id, type: kind };
}
