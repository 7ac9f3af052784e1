import { lazily } from "../../../utils/remember.js";
import { provenDecimalMark, readUngroupedAmount, splitAmount } from "./amounts.js";
import { currencyNamed } from "./currencies.js";
import { dayInOrder, splitDate } from "./dateSpellings.js";
import { nodesNamed, readMarkup, textOf } from "./markup.js";
import { paysOffCard } from "./purchaseSign.js";
import { purchaseStamp } from "./purchaseTimes.js";
import { faultIn, unreadable } from "./refusals.js";
import { isBalanceText } from "./table/vocabulary.js";

const STATEMENTS = ["STMTRS", "CCSTMTRS", "INVSTMTRS"];
const ACCOUNT_TYPES = new Map([
  ["CHECKING", "checking"],
  ["SAVINGS", "savings"],
]);
const ROWS = ["STMTTRN", "STMTTRNP"];
const CDATA_OR_BARE_ANGLE = /<!\[CDATA\[.{0,300}?\]\]>|<(?![?!]|\/?[A-Za-z][\w.:]*\s*\/?>|OFX\s)/g;
const STAMP = /^(\d{8})(\d{4}(?:\d\d)?)?[^[]*(?:\[([-+]?\d+(?:\.\d+)?))?/;
const ALWAYS_OUT = /^(?:DEBIT|POS|ATM|CASH|CHECK|REPEATPMT|FEE|SRVCHG|DIRECTDEBIT)$/;
const LONGEST_POSTING_DAYS = 45;

// Older OFX leaves its tags open, so a record's fields nest in each other. The first of a name wins.
function fieldsOf(node, fields = Object.create(null)) {
  for (const child of node?.children ?? []) {
    if (ROWS.includes(child.name)) continue;
    fields[child.name] ||= textOf(child);
    fieldsOf(child, fields);
  }
  return fields;
}

function readStamp(text = "") {
  const [, day, clock = "", hoursEast] = STAMP.exec(text) ?? [];
  const date = splitDate(day ? day + (clock && clock.padEnd(6, "0")) : text);
  if (!date?.order || !dayInOrder(date)) return null;
  const offset = Math.abs(hoursEast) <= 14 ? hoursEast * 60 : date.time?.offset;
  return { date: dayInOrder(date), time: date.time && { ...date.time, offset } };
}

function stampOf(fields) {
  const posted = readStamp(fields.DTPOSTED);
  const made = readStamp(fields.DTUSER || fields.DTTRAN);
  return purchaseStamp(made, posted, LONGEST_POSTING_DAYS);
}

function readRow(node, currency, markOfFile) {
  const fields = fieldsOf(node);
  const { line } = node;
  if (isBalanceText(fields.NAME || fields.MEMO)) return [];
  const corrects = fields.CORRECTFITID;
  if (corrects && /^DELETE$/i.test(fields.CORRECTACTION)) {
    return { line, corrects, reason: "It withdraws an earlier transaction.", isVoid: true };
  }
  const stamp = stampOf(fields);
  const amount = readUngroupedAmount(fields.TRNAMT ?? "", currency, markOfFile);
  if (!stamp) return { line, reason: faultIn("date", fields.DTPOSTED) };
  if (amount === null) return { line, reason: faultIn("amount", fields.TRNAMT) };
  const { NAME: name = "", MEMO: memo = "" } = fields;
  // NAME is cut at 32 characters, and many banks give the whole of it in MEMO.
  const memoIsName = memo.startsWith(name) && (name === "" || name.length >= 30);
  // Under CURRENCY the amount is in that currency; under ORIGCURRENCY it is already converted.
  const isForeign = "CURRENCY" in fields && currency && fields.CURSYM !== currency;
  const rate = isForeign ? Number(fields.CURRATE?.replace(",", ".")) || 1 : 1;
  return {
    line,
    ...stamp,
    externalId: corrects || fields.FITID,
    corrects,
    amount: Math.sign(amount) * Math.round(Math.abs(amount) * rate),
    descriptor: memoIsName ? memo : name,
    memo: memoIsName ? "" : memo,
    pending: node.name === "STMTTRNP" || /^HOLD$/i.test(fields.TRNTYPE),
    merchantCode: Number(fields.SIC) > 0 ? fields.SIC : null,
    bankType: fields.TRNTYPE?.toUpperCase(),
    currency: currency ?? ("CURRENCY" in fields ? currencyNamed(fields.CURSYM ?? "") : null),
  };
}

// A correction has taken the id of the row that it replaces or withdraws.
function withCorrections(rows) {
  const corrected = new Set(rows.map((row) => row.corrects).filter(Boolean));
  return rows.filter((row) => row.corrects || !corrected.has(row.externalId));
}

function turned(row) {
  return { ...row, amount: -row.amount };
}

// Some banks leave every amount unsigned, or sign a card's from their own side. The types tell.
function withOutflowsNegative(rows, isCard) {
  const outflows = rows.filter((row) => ALWAYS_OUT.test(row.bankType) && row.amount);
  const negative = rows.filter((row) => row.amount < 0);
  const isMostlyIn = negative.length * 2 < rows.length;
  if (isCard && isMostlyIn && negative.some(paysOffCard)) return rows.map(turned);
  if (outflows.length === 0 || outflows.some((row) => row.amount < 0)) return rows;
  if (negative.length === 0) {
    const isOut = ({ bankType, descriptor }) =>
      ALWAYS_OUT.test(bankType) ||
      (!isCard && (bankType === "PAYMENT" || (bankType === "XFER" && /\bto\b/i.test(descriptor))));
    return rows.map((row) => (isOut(row) ? turned(row) : row));
  }
  const inflows = rows.filter(
    ({ bankType }) => bankType === "CREDIT" || (isCard && bankType === "PAYMENT"),
  );
  const isMirrored = inflows.length > 0 && inflows.every((row) => row.amount < 0);
  return isMirrored ? rows.map(turned) : rows;
}

function readAccount(node) {
  const fields = fieldsOf(node);
  const ledger = fieldsOf(nodesNamed(node, ["LEDGERBAL"])[0]);
  const balanceDate = readStamp(ledger.DTASOF)?.date;
  const currency = currencyNamed(fields.CURDEF ?? "");
  const isCard = node.name === "CCSTMTRS";
  const markOfFile = lazily(
    () =>
      provenDecimalMark(nodesNamed(node, ["TRNAMT", "BALAMT"]).map(textOf).map(splitAmount)) ?? "",
  );
  const rows = withCorrections(
    nodesNamed(node, ROWS).flatMap((row) => readRow(row, currency, markOfFile)),
  );
  return {
    number: fields.ACCTID,
    type: isCard ? "credit" : ACCOUNT_TYPES.get(fields.ACCTTYPE),
    name: isCard ? "Credit card" : fields.ACCTTYPE?.toLowerCase(),
    currency,
    from: readStamp(fields.DTSTART)?.date,
    through: readStamp(fields.DTEND)?.date,
    closingBalance: balanceDate && readUngroupedAmount(ledger.BALAMT ?? "", currency, markOfFile),
    balanceDate,
    entries: withOutflowsNegative(rows, isCard),
  };
}

export function readOfx(text) {
  const escaped = text.replace(CDATA_OR_BARE_ANGLE, (match) => (match === "<" ? "&lt;" : match));
  const root = readMarkup(escaped, "STMTTRN");
  const statements = nodesNamed(root, STATEMENTS);
  if (statements.length === 0) {
    const [failure] = nodesNamed(root, ["STATUS"])
      .map((status) => fieldsOf(status))
      .filter(({ SEVERITY }) => /error/i.test(SEVERITY));
    const said = failure?.MESSAGE?.slice(0, 200);
    throw unreadable(`This OFX file holds no statement.${said ? ` The bank says: ${said}` : ""}`);
  }
  if (!/<\/(?:OFX|(?:CC|INV)?STMTRS|\w+MSGSRSV1)>/i.test(text.slice(-2000))) {
    throw unreadable("This OFX file is cut off before its end. Download it again.");
  }
  return statements.map(readAccount);
}
