import { sumOf } from "../../../utils/collections.js";
import { FieldError } from "../../../utils/FieldError.js";
import { toDecimal } from "../../../utils/money.js";
import { foldText } from "../../../utils/wording.js";

const CARD_PAYMENT =
  /^payment$|payment.{0,12}(?:thank|received)|^(?:auto(?:matic)?|online|mobile|internet) ?(?:payment|pay)\b(?! to)|^pagamento (?:recebido|efetuado)|paiement.{0,12}merci|^ausgleich kreditkarte|^payment from|^directpay|^direct debit payment/;
const PURCHASE_TYPE = /^(?:sale|purchase|card payment|card purchase|pos)$/i;
const PAY = /\b(?:payroll|salary|direct dep(?:osit)?|wages|gehalt|lohn|salaire|nomina|salaris)\b/;
const OTHER_INCOME = /interest|dividend|refund|deposit|transfer|invoice|client|income|bonus|from /;
const MANY_PAYERS = 4;

// Positive when the rows say that purchases are written as negative, as they are stored.
function cardEvidence(rows) {
  return Math.sign(
    sumOf(rows, ({ amount, descriptor, bankType }) => {
      if (PURCHASE_TYPE.test(bankType)) return -Math.sign(amount);
      return CARD_PAYMENT.test(foldText(descriptor ?? "")) ? Math.sign(amount) : 0;
    }),
  );
}

const payerOf = (row) => foldText(row.descriptor ?? "").replace(/\P{L}+/gu, " ");

// Nearly all of a card's rows are purchases. Many shops do not refund in one statement.
function cardHabit(rows) {
  return [-1, 1].find((sign) => {
    const alike = rows.filter((row) => Math.sign(row.amount) === sign);
    return alike.length >= rows.length * 0.75 && new Set(alike.map(payerOf)).size >= MANY_PAYERS;
  });
}

// Money leaving a bank account is negative nearly everywhere, so only an odd file is asked about.
function looksMirrored(rows) {
  const inflows = rows.filter((row) => row.amount > 0);
  if (inflows.length * 2 <= rows.length) return false;
  const payers = inflows.map(payerOf);
  const unusual = new Set(payers.filter((payer) => !PAY.test(payer) && !OTHER_INCOME.test(payer)));
  if (inflows.length >= rows.length * 0.75 && unusual.size >= MANY_PAYERS) return true;
  const pay = rows.filter((row) => PAY.test(foldText(row.descriptor ?? "")));
  return pay.length > 0 && pay.every((row) => row.amount < 0);
}

/** 1 where a file writes purchases as negative and -1 where positive. Asks when it cannot tell. */
export function orientationOf(rows, { accountType, answers }) {
  if (rows.length === 0) return 1;
  const isCard = accountType === "credit";
  const proven = isCard && cardEvidence(rows);
  if (proven) return proven;
  if (answers.askAgain !== "purchases") {
    if (answers.purchases) return answers.purchases === "positive" ? -1 : 1;
    if (!isCard && !(accountType === "checking" && looksMirrored(rows))) return 1;
    const habit = isCard && cardHabit(rows);
    if (habit) return -habit;
  }

  const usualSign = Math.sign(sumOf(rows, (row) => Math.sign(row.amount))) || -1;
  const { date, descriptor, amount } = rows.find((row) => Math.sign(row.amount) === usualSign);
  const question = "Does this file write purchases as negative or as positive amounts?";
  throw Object.assign(new FieldError("purchases", question, ["negative", "positive"]), {
    details: {
      example: { date, descriptor: descriptor?.slice(0, 80) ?? "", amount: toDecimal(amount) },
    },
  });
}
