import { LIMITS } from "../../../constants/limits.js";
import { daysApart } from "../../../utils/calendar.js";
import { FieldError } from "../../../utils/FieldError.js";
import { chooseAccount, lastFourOf } from "./accounts.js";
import { readByFormat } from "./formats.js";
import { orientationOf, signTurner } from "./purchaseSign.js";
import { instantReader } from "./purchaseTimes.js";
import { STATEMENT_LIMITS, inMegabytes, unreadable } from "./refusals.js";

export { readLocalAmount } from "./amounts.js";
export { STATEMENT_LIMITS } from "./refusals.js";

const LONGEST_QUIET_START_DAYS = 366;

const CHOICES = {
  dateOrder: ["dmy", "mdy"],
  purchases: ["negative", "positive"],
  decimalMark: ["point", "comma"],
};

function guardAnswers(answers) {
  for (const [field, choices] of Object.entries(CHOICES)) {
    if (answers[field] && !choices.includes(answers[field])) {
      throw new FieldError(field, `Choose ${choices.join(" or ")}.`, choices);
    }
  }
}

function guardCurrency(account, currency) {
  const named = account.entries.filter((entry) => !entry.reason).map((entry) => entry.currency);
  const isOther = (code) => code && code !== currency;
  const other = account.currency ?? (named.every(isOther) ? named[0] : null);
  if (isOther(other)) {
    throw unreadable(`This statement is in ${other}, and your budget is in ${currency}.`);
  }
}

function reasonToSkip(entry, currency) {
  if (entry.reason) return entry.reason;
  if ((entry.currency ?? currency) !== currency) return `It is in ${entry.currency}.`;
  return Math.abs(entry.amount) < LIMITS.amount ? null : "Its amount is 1,000,000 or more.";
}

// Some banks write 1970 for "everything". Believed, it would make unknown months unpaid ones.
function believedStart(from, entries) {
  const isNear = ({ date }) => daysApart(from, date) <= LONGEST_QUIET_START_DAYS;
  return from && (entries.length === 0 || entries.some(isNear)) ? from : null;
}

function tidy(text) {
  if (!text) return "";
  return text
    .slice(0, LIMITS.descriptorLength)
    .replace(/[\s\p{Cc}]{2,}|[^\S ]|\p{Cc}/gu, " ")
    .trim()
    .toWellFormed();
}

function finishedRow(entry, at, turn) {
  const [descriptor, memo, bankType] = [
    tidy(entry.descriptor),
    tidy(entry.memo),
    tidy(entry.bankType),
  ];
  const row = {
    line: entry.line,
    externalId: tidy(entry.externalId) || null,
    date: entry.date,
    at,
    amount: entry.amount * turn,
    descriptor: descriptor || memo || bankType,
    memo: descriptor && memo !== descriptor ? memo : "",
    pending: entry.pending ?? false,
    fileCategory: tidy(entry.fileCategory) || null,
    merchantCode: tidy(entry.merchantCode) || null,
    bankType: bankType || null,
  };
  if (entry.splits) {
    row.splits = entry.splits.map((part) => ({ ...part, amount: part.amount * turn }));
  }
  return row;
}

/**
 * Reads a statement file of any supported format. Throws a FieldError: on "file" for what cannot be
 * read, or on the name of the answer that it needs. docs/statement-formats.md has the shapes.
 */
export async function readStatement(
  bytes,
  { accountType, currency, timezone, today, answers = {}, earlierFormats = [] },
) {
  if (bytes.length === 0) throw unreadable("This file is empty.");
  if (bytes.length > STATEMENT_LIMITS.bytes) {
    const limit = inMegabytes(STATEMENT_LIMITS.bytes);
    throw unreadable(`This file is over ${limit}. Download a shorter period.`);
  }
  guardAnswers(answers);
  const options = { accountType, currency, today, answers };
  const { format, postingTimes, statements } = await readByFormat(bytes, options);
  const account = chooseAccount(statements, options);
  guardCurrency(account, currency);

  const [entries, skippedLines] = [[], []];
  let firstFault = null;
  for (const entry of account.entries) {
    const reason = reasonToSkip(entry, currency);
    if (reason) skippedLines.push({ line: entry.line, reason });
    else if (entry.amount !== 0) entries.push(entry);
    // A declined row, or one in another currency, was never part of this account's total.
    const belongs = !entry.isVoid && (entry.currency ?? currency) === currency;
    if (reason && belongs) firstFault ??= skippedLines.at(-1);
  }
  if (entries.length === 0 && skippedLines.length > 0) {
    const [{ line, reason }] = skippedLines;
    throw unreadable(`No row of this file can be taken. Line ${line}: ${reason}`);
  }

  // QIF defines its signs, so a short file of that format leaves no doubt either.
  const isFamiliar = format === "qif" || earlierFormats.includes(format);
  const orientation = account.signsAreOpen ? orientationOf(entries, { ...options, isFamiliar }) : 1;
  const turnOf = signTurner(entries, orientation, accountType);
  const instantOf = instantReader(entries, { timezone, postingTimes });
  const hasBalance = Number.isSafeInteger(account.closingBalance) && Boolean(account.balanceDate);
  const balanceSign = account.balanceFollowsRows ? orientation : 1;
  return {
    format,
    currency: account.currency ?? entries[0]?.currency ?? null,
    mask: lastFourOf(account.number),
    accountType: account.type ?? null,
    otherAccounts: account.otherAccounts ?? [],
    from: believedStart(account.from, entries),
    through: account.through ?? null,
    closingBalance: hasBalance ? account.closingBalance * balanceSign + 0 : null,
    balanceDate: hasBalance ? account.balanceDate : null,
    balancesChecked: account.balancesChecked ?? false,
    balanceGapLine: account.balanceGapLine ?? null,
    rows: entries.map((entry) => finishedRow(entry, instantOf(entry), turnOf(entry))),
    skippedLines,
    firstFault,
  };
}
