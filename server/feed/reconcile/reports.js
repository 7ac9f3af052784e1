// A report is what one source said about one purchase:
// `{ format, importId, externalId, date, at, amount, descriptor, pending, merchant, categoryId, hint }`.
// A row keeps every report about it, on the server only, and its bank's fields follow from them.
// So it answers to each source's id, and taking an import back is taking its reports away.
import { LIMITS } from "../../../constants/limits.js";
import { categoriesOf } from "../../../utils/ledger/categories.js";
import { oncePerKey } from "../../../utils/remember.js";
import { foldText } from "../../../utils/wording.js";
import { describeMerchant } from "../merchants/index.js";
import { withoutAccountNumbers } from "./accountNumbers.js";

export const MANUAL = "manual";
export const FEED = "feed";

const PAYING_A_CARD =
  /\b(?:e?payment|(?:auto|direct) ?pay|e?pay|py?mn?t|direct debit|zahlung|lastschrift|paiement|pago|pagamento|betaling)\b/i;
const MOVING_SAVINGS = /\b(?:withdrawal|checking|chequing|current account)\b/i;

// Words that mean little by themselves say more in a certain kind of account.
function hintIn(accountType, { amount, descriptor, bankType }) {
  if (accountType === "credit" && amount > 0) {
    return PAYING_A_CARD.test(descriptor) || /^payment$/i.test(bankType) ? "cardPayment" : null;
  }
  return accountType === "savings" && MOVING_SAVINGS.test(descriptor) ? "transfer" : null;
}

function ownCategoryFinder(book) {
  const own = categoriesOf(book).filter(({ userId }) => userId !== null);
  const byName = new Map(own.map(({ id, name }) => [foldText(name), id]));
  return oncePerKey((name) => (name && byName.get(foldText(name.trim()))) || null);
}

/** A function from a source's rows to reports. It names each distinct text once. */
export function reporter(book, { format, importId }, accountType) {
  const ownCategory = ownCategoryFinder(book);
  const described = new Map();

  function describe(row) {
    const { descriptor, memo, fileCategory, merchantCode, bankType } = row;
    const key = `${descriptor}\n${memo}\n${fileCategory}\n${merchantCode}\n${bankType}`;
    if (!described.has(key)) {
      const found = describeMerchant(row);
      const text = withoutAccountNumbers(descriptor || memo || "");
      described.set(key, {
        descriptor: text.slice(0, LIMITS.descriptorLength).trim(),
        merchant: withoutAccountNumbers(found.merchant),
        categoryId: ownCategory(fileCategory) ?? found.categoryId,
        hint: found.hint,
      });
    }
    return described.get(key);
  }

  return function toReport(row) {
    const { descriptor, merchant, categoryId, hint } = describe(row);
    const report = {
      format,
      importId,
      externalId: row.externalId?.trim() || null,
      date: row.date,
      at: row.at ?? null,
      amount: row.amount,
      pending: Boolean(row.pending),
      descriptor,
      merchant,
      categoryId,
      hint: hint ?? hintIn(accountType, row),
    };
    if (!row.splits) return report;
    const splits = row.splits.map(({ amount, fileCategory }) => ({
      amount,
      categoryId: describe({ descriptor: "", fileCategory }).categoryId,
    }));
    return { ...report, splits };
  };
}

/** What the member typed, as a report that the bank's can take over. */
export function manualReport({
  accountId,
  date,
  amount,
  merchant,
  categoryId,
  postedAt,
  timeKnown,
}) {
  const typed = { date, amount, merchant, categoryId, at: timeKnown ? postedAt : null };
  const blank = { importId: null, externalId: null, descriptor: "", pending: false, hint: null };
  return { format: MANUAL, ...blank, ...typed, withoutAccount: accountId === null };
}

/** A purchase is typed, then tapped, then pending at the bank, then posted. */
export function stageOf({ format, pending }) {
  if (format === MANUAL) return 0;
  if (!pending) return 3;
  return format === FEED ? 1 : 2;
}

export function isSameSource(a, b) {
  return a.format === b.format && a.pending === b.pending;
}

/** Equal for reports in which one source says the very same thing. */
export function wordingOf({ format, pending, date, at, amount, descriptor }) {
  return `${format}|${pending}|${date}|${at}|${amount}|${descriptor}`;
}

/** The first source to reach the furthest stage leads, and its corrections follow it. */
export function leadingReport(reports) {
  return reports.reduce((lead, report) => {
    const corrects = isSameSource(lead, report) && lead.externalId === report.externalId;
    return corrects || stageOf(report) > stageOf(lead) ? report : lead;
  });
}

// Of two sources, one may give the day of posting and the other the day of the purchase.
function dayOfPurchase(lead, reports) {
  if (reports.length === 1) return lead.date;
  const peers = reports.filter((report) => stageOf(report) === stageOf(lead));
  const dayBySource = new Map([...peers, lead].map(({ format, date }) => [format, date]));
  return [...dayBySource.values()].sort()[0];
}

export function bankFields(id, reports) {
  const lead = leadingReport(reports);
  const at = reports.find((report) => report.at)?.at ?? null;
  const manual = lead.format === MANUAL;
  return {
    date: dayOfPurchase(lead, reports),
    amount: lead.amount,
    descriptor: lead.descriptor,
    pending: lead.pending,
    postedAt: at,
    timeKnown: at !== null,
    source: manual ? "manual" : "feed",
    externalId: manual ? null : (lead.externalId ?? `derived:${id.slice(-12)}`),
    importId: lead.importId,
  };
}
