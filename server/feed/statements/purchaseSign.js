// Which way the money went, in a file whose columns do not say.
import { CATEGORY } from "../../../constants/categories.js";
import { sumOf } from "../../../utils/collections.js";
import { FieldError } from "../../../utils/FieldError.js";
import { toDecimal } from "../../../utils/money.js";
import { foldText } from "../../../utils/wording.js";
import { describeMerchant } from "../merchants/index.js";

const CARD_PAYMENT =
  /^payment$|payment.{0,12}(?:thank|received)|^(?:auto(?:matic)?|online|mobile|internet) ?(?:payment|pay)\b(?! to)|^pagamento (?:recebido|efetuado)|paiement.{0,12}merci|^ausgleich kreditkarte|^payment from|^directpay|^direct debit payment/;
const PURCHASE_TYPE = /^(?:sale|purchase|card payment|card purchase|pos)$/i;
const PAID = /\b(?:to|withdrawal|purchase|debit|pos)\b/;
const RECEIVED =
  /deposit|transfer|invoice|client|employer|income|bonus|cash ?back|received|gutschrift|\b(?:from|pay$)\b/;
const MANY_PAYERS = 4;
const MOST_ROWS_JUDGED = 200;

const payerOf = (row) => foldText(row.descriptor ?? "").replace(/\P{L}+/gu, " ");
const isUnsigned = (rows) => rows.every(({ amount }) => amount > 0);
const payersIn = (rows) => new Set(rows.slice(0, MOST_ROWS_JUDGED).map(payerOf)).size;

export function paysOffCard({ descriptor }) {
  return CARD_PAYMENT.test(foldText(descriptor ?? ""));
}

// Positive when the rows say that purchases are written as negative, as they are stored.
function cardEvidence(rows) {
  const inward = Math.sign(
    sumOf(rows, (row) => {
      if (PURCHASE_TYPE.test(row.bankType)) return -Math.sign(row.amount);
      return paysOffCard(row) ? Math.sign(row.amount) : 0;
    }),
  );
  // A payment proves nothing where the shops have its sign too.
  const others = rows.slice(0, MOST_ROWS_JUDGED).filter((row) => !paysOffCard(row));
  const alike = others.filter((row) => Math.sign(row.amount) === inward);
  const shops = alike.filter((row) => readingOf(row) === "out");
  return shops.length > others.length - alike.length ? 0 : inward;
}

// Nearly all of a card's rows are purchases. Many shops do not refund in one statement.
function cardHabit(rows) {
  return [-1, 1].find((sign) => {
    const alike = rows.filter((row) => Math.sign(row.amount) === sign);
    return alike.length >= rows.length * 0.75 && payersIn(alike) >= MANY_PAYERS;
  });
}

/** What a row reads as, whatever its sign: "pay", "in", "out" or null. */
function readingOf(row) {
  const { hint, categoryId } = describeMerchant(row);
  if (hint === "income") return "pay";
  if (hint === "interest" || hint === "refund") return "in";
  if (PAID.test(payerOf(row))) return "out";
  if (RECEIVED.test(payerOf(row).trim())) return "in";
  return hint || categoryId !== CATEGORY.Other ? "out" : null;
}

// Money leaving a bank account is negative nearly everywhere, so only an odd file is asked about.
// This gives the row that makes it odd.
function rowInDoubt(all, isFamiliar) {
  if (all.filter(({ amount }) => amount > 0).length * 2 <= all.length) return null;
  const rows = all.slice(0, MOST_ROWS_JUDGED);
  const found = (sign, ...readings) =>
    rows.filter((row) => Math.sign(row.amount) === sign && readings.includes(readingOf(row)));
  const [purchases, unclear, received] = [found(1, "out"), found(1, null), found(1, "pay", "in")];
  const doubted = [...purchases, ...unclear];
  const isOddThoughShort = isUnsigned(all)
    ? purchases.length >= received.length
    : payersIn(purchases) > 1 && found(-1, "out").length + received.length === 0;
  const doubts = [
    doubted.length * 2 > rows.length && payersIn(doubted) >= MANY_PAYERS,
    found(-1, "pay").length > 0 && found(1, "pay").length === 0,
    !isFamiliar && isOddThoughShort,
  ];
  return doubts.includes(true) ? (doubted[0] ?? rows[0]) : null;
}

function unsignedWithdrawal(rows) {
  return isUnsigned(rows) && rows.find((row) => /withdraw/i.test(row.descriptor));
}

function questionAbout({ date, descriptor, amount }) {
  const question = "Does this file write purchases as negative or as positive amounts?";
  return Object.assign(new FieldError("purchases", question, ["negative", "positive"]), {
    details: {
      example: { date, descriptor: descriptor?.slice(0, 80) ?? "", amount: toDecimal(amount) },
    },
  });
}

/**
 * 1 where a file writes purchases as negative and -1 where positive. Asks when it cannot tell.
 * `isFamiliar` says that the account has taken files of this format before.
 */
export function orientationOf(rows, { accountType, answers, isFamiliar }) {
  if (rows.length === 0) return 1;
  const isCard = accountType === "credit";
  const proven = isCard && cardEvidence(rows);
  if (proven) return proven;
  const mustAsk = answers.askAgain === "purchases";
  if (!mustAsk && answers.purchases) return answers.purchases === "positive" ? -1 : 1;
  const doubted =
    accountType === "checking" ? rowInDoubt(rows, isFamiliar) : !isCard && unsignedWithdrawal(rows);
  if (doubted) throw questionAbout(doubted);
  const habit = !mustAsk && (isCard ? cardHabit(rows) : -1);
  if (habit) return -habit;
  const usualSign = Math.sign(sumOf(rows, (row) => Math.sign(row.amount))) || -1;
  throw questionAbout(rows.find((row) => Math.sign(row.amount) === usualSign));
}

// A card's file with no minus is most often one without a payment, and then all of it is purchases.
function inwardRows(rows, accountType) {
  const hinted = (...hints) => rows.filter((row) => hints.includes(describeMerchant(row).hint));
  if (accountType === "checking") return hinted("income", "refund");
  if (accountType === "savings") return rows.filter((row) => readingOf(row) !== "out");
  return rows.some(paysOffCard) ? hinted("cardPayment", "refund") : [];
}

/** What to multiply each row by. In a file with no signs at all, pay and the like still come in. */
export function signTurner(rows, orientation, accountType) {
  const goesByWords = orientation === -1 && isUnsigned(rows);
  const inward = new Set(goesByWords ? inwardRows(rows, accountType) : []);
  return (row) => (inward.has(row) ? 1 : orientation);
}
