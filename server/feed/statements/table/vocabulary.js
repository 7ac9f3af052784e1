// What banks call things, in lower case without accents. The first pattern that fits a heading wins.
import { foldText } from "../../../../utils/wording.js";

const LONGEST_HEADING = 80;
const PLAIN_LETTERS = { ø: "o", æ: "ae", ß: "ss", ł: "l", ı: "i" };

/** Lower-case words without accents or punctuation. */
export function plainWords(text) {
  return foldText(text.slice(0, LONGEST_HEADING).replace(/(?<=[a-z])(?=[A-Z][a-z]|ID)/g, " "))
    .replace(/[øæßłı]/g, (letter) => PLAIN_LETTERS[letter])
    .replace(/[^\p{L}\p{N}]+/gu, " ")
    .trim()
    .normalize("NFC");
}

function anyOf(...lines) {
  return `(?:${lines.join("|")})`;
}

const DATE = anyOf(
  "\\bdat[eao]\\b|datum|dato\\b|\\bfecha\\b|\\bdt\\b|tag\\b|dag\\b|paiva|\\bpvm\\b|tarih|tanggal",
  "kuupaev|timestamp|datetime|дата|日付|日$|日期|时间|ημερομηνια|תאריך",
);
const AMOUNT = anyOf(
  "amount|\\bamt\\b|betrag|bedrag|montant|\\bimport[eo]?\\b|\\bmonto\\b|\\bvalor\\b|belopp?|beloe?b",
  "maara|kwota|castka|\\bobjem\\b|osszeg|\\bsumm?a\\b|tutar|jumlah|iznos|cantidad|сумма|сума|金額|金额|ποσο",
);
const OUT = anyOf(
  "debits?|debet|debito|debe|addebit[io]|withdrawals?|withdrawn|(?:paid|money|funds|amount) out|out",
  "outflow|subtractions?|spent|charges?|expenses?|soll|belastung(?:en)?|lastschrift|ausgang|ausgaben?|af|uscite",
  "cargos?|retiros?|retraits?|saidas?|uttag|ut|ut (?:av|fra) konto|haevet|obciazenia|terheles|dr|borc",
  "расход|списание|出金|お?引出し?|お?支払い?|支出",
);
const IN = anyOf(
  "credits?|credito|kredit|haber|accredit[io]|deposits?|depositos?|(?:paid|money|funds|amount) in|in",
  "inflow|additions?|receipts|received|income|haben|gutschrift(?:en)?|eingang|einnahmen?|bij|entrate|abonos?|ingresos?",
  "depots?|entradas?|insattning|inn|inn pa konto|innskudd|indsat|uznania|jovairas|cr|alacak|lodgements?",
  "приход|зачисление|入金|お?預入れ?|お?預か?り|收入",
);
const OWN = "(?:transaction |billing |booking )?";
const UNIT = "(?: ?amount| amt| ?金額)?(?: (?:in |en )?(?!cre|deb|out|bij)[a-z]{3}| euros?| r)?";
const AMOUNT_FIRST = "(?:(?:amount|betrag|montant|importo|importe|valor|suma) )?";

function whole(...lines) {
  return new RegExp(`^${anyOf(...lines)}$`);
}

function within(...lines) {
  return new RegExp(anyOf(...lines));
}

const ROLES = [
  [
    "ignored",
    within(
      "exchange|\\brate\\b|kurs\\b|\\bdue\\b|limit|\\bvat\\b|\\btax\\b|split|cashback",
      "\\b(?:tip|points|miles)\\b|fee currency|^target (?:fee|amount|currency)",
    ),
  ],
  ["status", whole("balance impact")],
  [
    "payeeAccount",
    within(
      "(?:partner|counter ?party|payee|beneficiary|gegen|tegen).*(?:iban|acc|konto|rekening|szamla|bic)",
    ),
  ],
  [
    "time",
    whole(
      "(?:transaction |trans )?time(?: of day)?|uhrzeit|zeit|heure|hora|ora|tijd|tid|godzina|время",
    ),
  ],
  [
    "valueDate",
    within(
      "value ?date|valuta ?(?:datum|dag|dato)|wertstellung|de valeur|(?:fecha|data|f) val(?:or|uta)|rente ?dat|erteknap|arvopaiva|interest date|data waluty",
    ),
  ],
  [
    "purchaseDate",
    within(
      "(?:trans(?:action)?|txn|purchase|started|trade|authori[sz](?:ed|ation)) ?(?:date|time)|date of (?:transaction|purchase)",
      "(?:date|data|fecha|f) (?:d |de |da |de l |de la |di )?(?:opera|trans|achat|compra)",
      "beleg ?datum|umsatz(?:tag|datum)|kaufdatum|trans(?:aktions|actie|aksjons) ?da|kopdatum|tranzakcio datuma|дата операции|利用日",
    ),
  ],
  [
    "postedDate",
    within(
      "post(?:ed|ing)? ?date|date posted|book(?:ing|ed)? date|buchungs? ?(?:tag|datum)|^buchung$|completed date|clear(?:ing|ed) date|settle\\w* date|process\\w* date",
      "boek\\w*datum|bo[kg]for(?!\\w* saldo)|comptab|contab|ksiegowania|kirjauspaiva",
    ),
  ],
  ["date", within(DATE, "^(?:created|day|when|posted|completed)(?: at| on)?$")],
  [
    "foreign",
    within("origin|foreign|\\blocal\\b|fremd|ursprung|etrang|extranj|\\borig\\b|\\bfx\\b"),
  ],
  [
    "balance",
    within(
      "balance|\\bbal\\b|running total|^disponible$|saldo|\\bsolde?\\b|kontostand|egyenleg|zustatek|bakiye|остаток|残高|余额|υπολοιπο|יתרה",
    ),
  ],
  [
    "direction",
    whole(
      `(?:${OUT} (?:or )?${IN}|${IN} (?:or )?${OUT})(?: indicator| flag| ind| kennzeichen)?`,
      "d c|c d|s h|d k|sign|direction|sens|cdt dbt ind|bevetel kiadas",
    ),
  ],
  ["debit", whole(`${AMOUNT_FIRST}${OUT}${UNIT}`)],
  ["credit", whole(`${AMOUNT_FIRST}${IN}${UNIT}`)],
  [
    "fee",
    whole("(?:amount |total |source |transaction )?fees?(?: amount)?|gebuhr(?:en)?|frais|comision"),
  ],
  ["netAmount", whole("net(?: amount)?|netto|(?:billing|billed|settled|account) amount.*")],
  [
    "currency",
    within(
      "currency|wahrung|waehrung|devise|divisa|moneda|moeda|^valuta$|waluta|deviza|^munt|^monn|^mena$|^ccy$|валюта",
    ),
  ],
  [
    "amount",
    within(
      AMOUNT,
      "^(?:value|sum|total|umsatz|gross|brutto|mutatie|movimiento)(?: (?:in )?[a-z]{3})?$",
    ),
  ],
  [
    "id",
    whole(
      `${OWN}id|(?:trans|txn|unique|external) id|fitid|transaktions? ?id|n de transaction|identificador|id (?:de )?transac\\w+`,
    ),
  ],
  ["status", whole(`${OWN}status|state|statut|etat|estado|stato|stav|статус|info|pending`)],
  ["merchantCode", whole("mcc|sic|(?:merchant category|mcc|sic) code")],
  ["category", within("categor|kategor|категория")],
  [
    "account",
    whole(
      "account(?: name| nickname)?|auftragskonto|iban auftragskonto|iban bban|rekening|produ[ck]t|produit|kontoname",
    ),
  ],
  [
    "accountNumber",
    whole(
      "(?:account|acct) ?(?:number|no|nr|num)|konto(?:nummer|nr)?|rekeningnummer|iban|numero de (?:compte|cuenta)|compte|cuenta|szamlaszam",
    ),
  ],
  [
    "type",
    within(
      "\\btype?\\b|typ$|\\btipo\\b|tipusa|buchungsart|umsatzart|^vorgang$|mutatiesoort|tapahtumalaji|^transaction code$",
    ),
  ],
  [
    "ignored",
    within(
      "iban|\\bbic\\b|\\bblz\\b|\\bid\\b|number|nummer|\\bno\\b|\\bnr\\b|\\bcode\\b|address|card ?(?:member|holder|used)|name on card|purchased by|account|konto|szamla|mandat|emoji|\\b(?:city|country|zip|state|bank)\\b",
    ),
  ],
  [
    "party",
    within(
      "(?:auftraggeber|beguenstigter|begunstigter|empfanger|saaja|payee|payer|nadawca) (?:zahlungspfl|begunst|beguenst|empf|auftrag|maksaja|payer|payee|odbiorca)",
    ),
  ],
  [
    "payer",
    within(
      "zahlungspflichtig|auftraggeber|^payer|^sender|^from$|^source name$|avs[ae]nder|afsender|nadawca|maksaja",
    ),
  ],
  [
    "recipient",
    within(
      "empfa?e?nger|beg[u]e?nstig|recipient|^to$|^target name$|mottag|mottak|modtager|odbiorca|saaja",
    ),
  ],
  [
    "party",
    within(
      "payee|merchant|counter ?party|partner|beneficia|vendor|tegenpartij|^naam|zahlungsbeteiligter|kontrahent|comercio|estabelecimento|esercente|^name$|^nom$|^nombre$|^navn$|^namn$|other party|handelaar|gavejas|店名|交易对方|摘要内容",
    ),
  ],
  [
    "description",
    within(
      "descri[pczt]|^desc$|beschreibung|omschrijving|libelle|concepto|historico|lancamento|narrati|beskrivelse|beskrivning|\\bopis\\b|popis|forklaring|aciklama|paaiskinim|keterangan|causale|описание|摘要|内容|περιγραφη",
      "^(?:te[kx]s?t|title|titel|rubrik|label|transaction|transaktion|operation)$",
    ),
  ],
  [
    "details",
    within(
      "^action$|detail|detalle|dettagli|particulars|verwendungszweck|text$|tytul|reszletek|назначение",
    ),
  ],
  [
    "memo",
    within(
      "memo|\\bnotes?\\b|reference|referenz|remark|comment|message|mededeling|meddelande|melding|viesti|kozlemeny|communication|notiz|purpose",
    ),
  ],
];

// "Amount in EUR" is no column of money in.
const IN_A_CURRENCY = /^([Aa]mount|Betrag|Importo) in (?=[A-Z]{3}$|€)/;

/** What a column holds, going by its heading. Null for a heading that is not known. */
export function roleOfHeading(heading) {
  const words = plainWords(heading.replace(/#$/, " no").replace(IN_A_CURRENCY, "$1 "));
  return ROLES.find(([, pattern]) => pattern.test(words))?.[0] ?? null;
}

export const DATE_ROLES = ["purchaseDate", "date", "postedDate", null, "valueDate"];
export const MONEY_ROLES = ["netAmount", "amount", "debit", "credit"];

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

/** The heading of an amount from which a fee beside it has been left out. */
export const AFTER_FEES = /after fees?/i;

/** A request for money is from the one who receives it. */
export const REQUEST_TYPE = /^(?:charge|(?:payment |money )?request)$/i;

export const PENDING = whole(
  "pending(?: transactions?)?|authori[sz](?:ed|ation)|processing|(?:on )?hold|uncleared|reserv[ae]\\w+",
  "(?:umsatz )?vorgemerkt\\w*(?: umsatze)?|offen|en attente|en cours|pendiente|pendente|in attesa|blokada|varaus",
);

export const NOT_CARRIED_OUT = whole(
  "declined|denied|reverted|failed|cancell?ed|rejected|void(?:ed)?|expired|abgelehnt|storniert",
  "memo|refuse|annule|rechazad[oa]|cancelad[oa]",
);

const MAY_BE_BALANCE = /bal|forward|s ?a ?l ?d ?o|solde|kontostand|limit|likutis|apyvarta/i;
const BALANCE_LINE = within(
  "^(?:opening|closing|beginning|ending|starting|previous|final|statement|ledger|available) (?:ledger )?balance(?: as (?:of|at).*|[ \\d]*)$",
  "^balance(?: (?:brought|carried) forward| b f| c f| forward)?[ \\d]*$|^(?:brought|carried) forward$",
  "^(?:anfangs|end|schluss|begin|eind)saldo|^(?:alter|neuer) (?:kontostand|saldo)|^kontostand",
  "^s ?a ?l ?d ?o(?: (?:anterior|inicial|final|iniziale|finale|(?:do )?dia|contabile).*)?$",
  "^(?:ancien|nouveau) solde|^solde (?:au|initial|final|precedent)\\b|^(?:in|ut)gaende saldo",
  "^(?:arranged )?(?:overdraft|credit) limit$|^likutis (?:pradziai|pabaigai)$|^apyvarta$",
);

/** Whether a row's text says that it states a balance and moves no money. */
export function isBalanceText(text = "") {
  return MAY_BE_BALANCE.test(text) && BALANCE_LINE.test(plainWords(text));
}

export const TOTAL_LINE = within(
  "\\b(?:(?:sub)?tota(?:l[se]?|al|ux)|summe?|summa|gesamt\\w*|razem|balance|saldo|solde|итого)\\b|合計",
);

export const ACCOUNT_LINE = within(
  "account|acct|konto|compte|cuenta|\\bconta\\b|conto|rekening|iban|card|karte",
);
