// What banks call their columns. The first pattern that fits a heading wins.
import { anyOf, IN, OUT, plainWords, whole, within } from "./vocabulary.js";

const DATE = anyOf(
  "\\bdat[eao]\\b|datum|dato\\b|\\bfecha\\b|\\bdt\\b|tag\\b|dag\\b|paiva|\\bpvm\\b|tarih|tanggal",
  "kuupaev|timestamp|datetime|дата|日付|日$|日期|时间|ημερομηνια|תאריך",
);
const AMOUNT = anyOf(
  "amount|\\bamt\\b|betrag|bedrag|montant|\\bimport[eo]?\\b|\\bmonto\\b|\\bvalor\\b|belopp?|beloe?b",
  "maara|kwota|castka|\\bobjem\\b|osszeg|\\bsumm?a\\b|tutar|jumlah|iznos|cantidad|сумма|сума|金額|金额|ποσο",
);
const OWN = "(?:transaction |billing |booking )?";
const UNIT = "(?: ?amount| amt| ?金額)?(?: (?:in |en )?(?!cre|deb|out|bij)[a-z]{3}| euros?| r)?";
const AMOUNT_FIRST = "(?:(?:amount|betrag|montant|importo|importe|valor|suma) )?";
const BILLED = anyOf(
  "bill(?:ing|ed) amount.*|(?:account|card) currency amount.*|amount (?:in )?(?:account|card) currency.*",
  "betrag in kontowahrung|kwota w walucie rachunku|сумм?а в валют[еі] (?:счета|карт).*",
);

const ROLES = [
  [
    "ignored",
    within(
      "exchange|\\brate\\b|kurs\\b|\\bdue\\b|limit|\\bvat\\b|\\btax\\b|split|cashback",
      "\\b(?:tip|points|miles)\\b|fee currency|^target (?:fee|amount|currency)",
    ),
  ],
  ["status", whole("balance impact")],
  ["party", whole("counter ?(?:party )?account (?:name|holder)|tegenrekeninghouder")],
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
  ["netAmount", whole("net(?: amount)?|netto|(?:settled|account) amount.*|сумма платежа", BILLED)],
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
      "(?:account|acct) ?(?:number|no|nr|num)|(?:bank|client|posted) account|konto(?:nummer|nr)?|rekeningnummer|iban|numero de (?:compte|cuenta)|compte|cuenta|szamlaszam",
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
  if (/^[A-Z]{3}\$$/.test(heading)) return "amount";
  const words = plainWords(heading.replace(/#$/, " no").replace(IN_A_CURRENCY, "$1 "));
  return ROLES.find(([, pattern]) => pattern.test(words))?.[0] ?? null;
}

export const DATE_ROLES = ["purchaseDate", "date", "postedDate", null, "valueDate"];
export const MONEY_ROLES = ["netAmount", "amount", "debit", "credit"];

/** The heading of an amount in the account's currency, whatever the purchase's was. */
export const AS_BILLED = whole(BILLED);

/** The heading of an amount from which a fee beside it has been left out. */
export const AFTER_FEES = /after fees?/i;

export const IN_CENTS = /(?<![a-z])(?:cents|pence)(?![a-z])/i;
