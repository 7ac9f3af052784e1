import { sumOf } from "../../../utils/collections.js";
import { readUngroupedAmount, splitAmount } from "./amounts.js";
import { currencyNamed } from "./currencies.js";
import { dayInOrder, splitDate } from "./dateSpellings.js";
import { nodesNamed, readMarkup, textOf } from "./markup.js";
import { purchaseStamp } from "./purchaseTimes.js";
import { NO_DIRECTION, faultIn, unreadable } from "./refusals.js";

const LONGEST_POSTING_DAYS = 10;
const NOT_GIVEN = /^(?:|not ?provided|nonref|keine (?:information|angabe).*)$/i;

const namePathsOf = (...parties) =>
  parties.flatMap((party) => [`RltdPties/${party}/Nm`, `RltdPties/${party}/Pty/Nm`]);
// The creditor may be only a payment processor, collecting for the ultimate one.
const CREDITOR_NAME = namePathsOf("UltmtCdtr", "Cdtr");
const DEBTOR_NAME = namePathsOf("Dbtr");

function allAt(node, path) {
  let nodes = node ? [node] : [];
  for (const name of path.toUpperCase().split("/")) {
    nodes = nodes.flatMap(({ children }) => children.filter((child) => child.name === name));
  }
  return nodes;
}

/** The text at the first of the paths that has any. */
function textAt(node, ...paths) {
  for (const path of paths) {
    const text = allAt(node, path).map(textOf).find(Boolean);
    if (text) return text;
  }
  return "";
}

function nameAt(node, paths) {
  return paths.map((path) => textAt(node, path)).find((name) => !NOT_GIVEN.test(name)) ?? "";
}

function stampAt(node, ...paths) {
  const date = splitDate(textAt(node, ...paths).replace(/^(.{10})(?:Z|[-+]\d\d:\d\d)$/, "$1"));
  return date?.order && dayInOrder(date) ? { date: dayInOrder(date), time: date.time } : null;
}

// The indicator gives the direction of the entry itself, also where the entry is a reversal.
function signedAmount(node) {
  const amount = readUngroupedAmount(textAt(node, "Amt"));
  const side = { DBIT: -1, CRDT: 1 }[textAt(node, "CdtDbtInd").toUpperCase()];
  return amount === null || !side ? null : side * Math.abs(amount) + 0;
}

function stampOf(entry, details) {
  const booked = stampAt(entry, "BookgDt/Dt", "BookgDt/DtTm", "ValDt/Dt", "ValDt/DtTm");
  const made = stampAt(details, "RltdDts/TxDtTm", "RltdDts/AccptncDtTm");
  return purchaseStamp(made, booked, LONGEST_POSTING_DAYS);
}

function readEntry(entry) {
  const { line } = entry;
  const batch = allAt(entry, "NtryDtls/TxDtls");
  const [details] = batch;
  const stamp = stampOf(entry, details);
  const amount = signedAmount(entry);
  const status = textAt(entry, "Sts/Cd", "Sts");
  if (status === "INFO")
    return { line, reason: "The bank lists it for information only.", isVoid: true };
  if (!stamp) return { line, reason: faultIn("date", textAt(entry, "BookgDt/Dt")) };
  if (amount === null) {
    const written = textAt(entry, "Amt");
    return { line, reason: splitAmount(written) ? NO_DIRECTION : faultIn("amount", written) };
  }

  const isReversal = textAt(entry, "RvslInd") === "true";
  const namePaths = amount < 0 !== isReversal ? CREDITOR_NAME : DEBTOR_NAME;
  const names = new Set(batch.map((part) => nameAt(part, namePaths)));
  const name = names.size === 1 ? [...names][0] : "";
  const purpose = allAt(details, "RmtInf/Ustrd").map(textOf).join(" ");
  const remark = textAt(entry, "AddtlNtryInf") || textAt(details, "AddtlTxInf");
  const [descriptor, memo] = [name, purpose, remark].filter(Boolean);
  const reference = textAt(entry, "AcctSvcrRef") || textAt(details, "Refs/AcctSvcrRef");
  return {
    line,
    ...stamp,
    externalId: NOT_GIVEN.test(reference) ? null : reference,
    amount,
    descriptor,
    memo,
    pending: status === "PDNG" || status === "FUTR",
    bankType: isReversal ? "Reversal" : textAt(entry, "BkTxCd/Domn/Fmly/SubFmlyCd"),
    currency: currencyNamed(allAt(entry, "Amt")[0].attributes.Ccy ?? ""),
  };
}

function balanceCoded(statement, codes) {
  const node = allAt(statement, "Bal").find((balance) =>
    codes.includes(textAt(balance, "Tp/CdOrPrtry/Cd", "Tp/Cd")),
  );
  const amount = node ? signedAmount(node) : null;
  if (amount === null) return null;
  return { amount, line: node.line, date: stampAt(node, "Dt/Dt", "Dt/DtTm")?.date };
}

function readAccount(statement) {
  const entries = allAt(statement, "Ntry").map(readEntry);
  const opening = balanceCoded(statement, ["OPBD", "PRCD"]);
  const closing = balanceCoded(statement, ["CLBD"]);
  const moved = sumOf(entries, (entry) => (entry.pending ? 0 : (entry.amount ?? 0)));
  const addsUp = opening && closing && opening.amount + moved === closing.amount;
  return {
    number: textAt(statement, "Acct/Id/IBAN", "Acct/Id/Othr/Id"),
    name: textAt(statement, "Acct/Nm"),
    currency: currencyNamed(textAt(statement, "Acct/Ccy")),
    from: opening?.date ?? stampAt(statement, "FrToDt/FrDtTm")?.date,
    through: closing?.date ?? stampAt(statement, "FrToDt/ToDtTm")?.date,
    closingBalance: closing?.amount,
    balanceDate: closing?.date,
    balancesChecked: Boolean(addsUp),
    balanceGapLine: addsUp === false ? closing.line : null,
    entries,
  };
}

/** CAMT.053 statements, and the .052 reports and .054 notices that share their entries. */
export function readCamt(text) {
  const statements = nodesNamed(readMarkup(text, "NTRY"), ["STMT", "RPT", "NTFCTN"]);
  if (statements.length === 0) throw unreadable("This CAMT file holds no statement.");
  if (!/<\/(?:\w+:)?(?:Document|BkToCstmr\w+)\s*>/i.test(text.slice(-2000))) {
    throw unreadable("This CAMT file is cut off before its end. Download it again.");
  }
  return statements.map(readAccount);
}
