// The words that banks write in a table, in lower case without accents.
import { foldText } from "../../../../utils/wording.js";

const LONGEST_TEXT = 80;
const PLAIN_LETTERS = { ø: "o", æ: "ae", ß: "ss", ł: "l", ı: "i" };

/** Lower-case words without accents or punctuation. */
export function plainWords(text) {
  return foldText(text.slice(0, LONGEST_TEXT).replace(/(?<=[a-z])(?=[A-Z][a-z]|ID)/g, " "))
    .replace(/[øæßłı]/g, (letter) => PLAIN_LETTERS[letter])
    .replace(/[^\p{L}\p{N}]+/gu, " ")
    .trim()
    .normalize("NFC");
}

export function anyOf(...lines) {
  return `(?:${lines.join("|")})`;
}

export const OUT = anyOf(
  "debits?|debet|debito|debe|addebit[io]|withdrawals?|withdrawn|(?:paid|money|funds|amount) out|out",
  "outflow|subtractions?|spent|charges?|expenses?|soll|belastung(?:en)?|lastschrift|ausgang|ausgaben?|af|uscite",
  "cargos?|retiros?|retraits?|saidas?|uttag|ut|ut (?:av|fra) konto|haevet|obciazenia|terheles|dr|borc",
  "расход|списание|出金|お?引出し?|お?支払い?|支出",
);
export const IN = anyOf(
  "credits?|credito|kredit|haber|accredit[io]|deposits?|depositos?|(?:paid|money|funds|amount) in|in",
  "inflow|additions?|receipts|received|income|haben|gutschrift(?:en)?|eingang|einnahmen?|bij|entrate|abonos?|ingresos?",
  "depots?|entradas?|insattning|inn|inn pa konto|innskudd|indsat|uznania|jovairas|cr|alacak|lodgements?",
  "приход|зачисление|入金|お?預入れ?|お?預か?り|收入",
);
export function whole(...lines) {
  return new RegExp(`^${anyOf(...lines)}$`);
}

export function within(...lines) {
  return new RegExp(anyOf(...lines));
}

const OUT_WORD = whole(OUT, "d|db|dbit|s|sale|purchase|outgoing|kiadas|debit card|gasto|despesa");
const IN_WORD = whole(IN, "c|k|h|crdt|refund|return|incoming|bevetel|receita");

/** -1 for a cell that says money went out, 1 for in, and 0 for any other. */
export function directionOf(text) {
  if (text === "-" || text === "+") return text === "-" ? -1 : 1;
  const words = plainWords(text);
  return IN_WORD.test(words) - OUT_WORD.test(words);
}

/** The same from a type such as "POS Withdrawal". Good only where amounts have no signs. */
export function directionOfType(text) {
  const words = plainWords(text);
  if (/\b(?:deposit|refund|credit(?! card| transfer))\b/.test(words)) return 1;
  return /\b(?:withdrawal|purchase|debit|fee|charge|check|atm|pos)\b/.test(words) ? -1 : 0;
}

/** The same from a title over part of a table, such as "Withdrawals and other debits". */
export function directionOfTitle(text) {
  const words = plainWords(text);
  const isIn = /\b(?:deposits|credits|additions|(?:money|paid) in)\b/.test(words);
  return (
    isIn - /\b(?:withdrawals|debits|purchases|charges|fees|checks|(?:money|paid) out)\b/.test(words)
  );
}

/** A request for money is from the one who receives it. */
export const REQUEST_TYPE = /^(?:charge|(?:payment |money )?request)$/i;

export const PENDING = whole(
  "pending(?: transactions?)?|authori[sz](?:ed|ation)|processing|(?:on )?hold|uncleared|reserv[ae]\\w+",
  "(?:umsatz )?vorgemerkt\\w*(?: umsatze)?|offen|en attente|en cours|pendiente|pendente|in attesa|blokada|varaus",
);

export const NOT_CARRIED_OUT = whole(
  "(?:\\w+ )?(?:(?:declined|denied|failed|rejected)(?: .*)?|cancell?ed)",
  "reverted|void(?:ed)?|expired|scheduled|forecasted|abgelehnt|storniert",
  "memo|refuse|annule|rechazad[oa]|cancelad[oa]",
);

const MAY_BE_BALANCE =
  /bal|forward|s ?a ?l ?d ?o|solde|kontostand|limit|total|likutis|atlikums|apyvarta|apgroz|turnover|k[aä]ive/i;
const BALANCE_LINE = within(
  "^(?:opening|closing|beginning|ending|starting|previous|final|statement|ledger|available|current|daily|end of day) (?:ledger )?bal(?:ance)?(?: as (?:of|at).*|[ \\d]*)$",
  "^balance(?: (?:brought|carried) forward| b f| c f| forward)?[ \\d]*$|^(?:brought|carried) forward$",
  "^(?:anfangs|end|schluss|begin|eind|alg|lopp)saldo|^(?:alter|neuer|letzter) (?:kontostand|saldo)|^kontostand",
  "^s ?a ?l ?d ?o(?: (?:anterior|inicial|final|iniziale|finale|(?:do )?dia|contabile).*)?$",
  "^(?:ancien|nouveau) solde|^solde (?:au|initial|final|precedent)\\b|^(?:in|ut)gaende saldo",
  "^(?:arranged )?(?:overdraft|credit) limit$|^likutis (?:pradziai|pabaigai)$|^(?:sakuma|beigu) atlikums$",
  "^(?:turnover|apyvarta|apgrozijums|kaive)$|^total (?:debits|credits|deposits|withdrawals|money (?:in|out))$",
);

/** Whether a row's text says that it states a balance or a total, and moves no money. */
export function isBalanceText(text = "") {
  return MAY_BE_BALANCE.test(text) && BALANCE_LINE.test(plainWords(text));
}

export const TOTAL_LINE = within(
  "\\b(?:(?:sub)?tota(?:l[se]?|al|ux)|summe?|summa|gesamt\\w*|razem|balance|saldo|solde|итого)\\b|合計",
);

export const GRAND_TOTAL = whole("(?:grand |net )?tota(?:l[se]?|al)|(?:gesamt)?summe|sum");

export const ACCOUNT_LINE = within(
  "account|acct|konto|compte|cuenta|\\bconta\\b|conto|rekening|iban|card|karte",
);
