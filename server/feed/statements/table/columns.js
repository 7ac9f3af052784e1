// Headings suggest what each column is, and its contents have the last word.
import { sumOf } from "../../../../utils/collections.js";
import { splitAmount } from "../amounts.js";
import { currencyNamed } from "../currencies.js";
import { isDate, readTimeOfDay } from "../dateSpellings.js";
import { STATEMENT_LIMITS, unreadable } from "../refusals.js";
import { guardDecimalCommas, usualLength } from "./alignment.js";
import { AS_BILLED, DATE_ROLES, roleOfHeading } from "./headings.js";
import { chooseMoneyColumns, isNegative } from "./moneyColumns.js";
import { askForColumns, withPointedColumns } from "./pointedColumns.js";
import { looksLikeTransaction } from "./sections.js";
import { directionOf, plainWords } from "./vocabulary.js";

const SAMPLE_ROWS = 120;
const MOST_ACCOUNTS = 20;
const IBAN = /^[A-Z]{2}\d\d[A-Z]{0,4}\d[A-Z\d]{8,25}$/;
const TEXT_ROLES = ["party", "recipient", "payer", "description", "details", "memo"];

function sampleOf(body) {
  const step = Math.max(1, body.length / SAMPLE_ROWS);
  const spread = Array.from({ length: body.length / step }, (_, at) => body[Math.floor(at * step)]);
  const transactions = spread.filter(({ cells }) => looksLikeTransaction(cells));
  return transactions.length > 0 ? transactions : spread;
}

function isTimestamp(text) {
  return isDate(text) && !readTimeOfDay(text);
}

function describeColumns(headings, sample) {
  const width = Math.max(headings.length, ...sample.map(({ cells }) => cells.length));
  if (width > STATEMENT_LIMITS.columns) {
    throw unreadable(`This table has over ${STATEMENT_LIMITS.columns} columns.`);
  }
  return Array.from({ length: width }, (_, index) => {
    const heading = headings[index] ?? "";
    const cells = sample.map((row) => row.cells[index] ?? "");
    const values = cells.filter((cell) => cell !== "");
    const share = (test) => values.filter(test).length / (values.length || 1);
    const named = roleOfHeading(heading);
    // Some banks head a whole timestamp "Time".
    const role = named === "time" && share(isTimestamp) > 0.9 ? "date" : named;
    return { index, heading, role, cells, values, share };
  });
}

function dateColumnsOf(columns) {
  const hasDates = ({ role, share, values }) =>
    role
      ? values.some(isDate)
      : share(isDate) > 0.6 && values.length * 2 >= columns[0].cells.length;
  return DATE_ROLES.flatMap((role) =>
    columns.filter((each) => each.role === role && hasDates(each)),
  );
}

function directionColumnOf(columns) {
  return columns.find(({ role, values, cells, share }) => {
    if (role === "direction") return share(directionOf) > 0.5;
    if (["status", "category", "party", "description"].includes(role)) return false;
    const sides = new Set(values.map(directionOf));
    const isTelling = role === "type" || (sides.has(1) && sides.has(-1)) || values[0]?.length > 3;
    return isTelling && values.length === cells.length && share(directionOf) >= 0.6;
  });
}

// The likeliest first: an account has one currency, while its purchases may have several.
function currencyColumnsOf(columns, money) {
  const isBeside = ({ index }) => Math.abs(index - money?.index) === 1;
  const isSteady = ({ values }) => new Set(values).size === 1;
  const firstWord = (column) => plainWords(column?.heading ?? "").split(" ")[0];
  const isFor = (column) => firstWord(column) === firstWord(money);
  const isBilled = AS_BILLED.test(plainWords(money?.heading ?? ""));
  return columns
    .filter((column) => column.role === "currency" || (!column.role && isBeside(column)))
    .filter((column) => column.share(currencyNamed) > 0.9 && (!isBilled || isFor(column)))
    .sort((a, b) => isFor(b) - isFor(a) || isBeside(b) - isBeside(a) || isSteady(b) - isSteady(a));
}

// Beside "Counterparty name", a plain "Name" that never changes is the member's own.
function namesHolder({ heading, values }, columns) {
  const word = plainWords(heading);
  const isQualified = (other) =>
    other.role === "party" && other.heading !== heading && plainWords(other.heading).includes(word);
  return (
    /^(?:name|naam|nom)$/.test(word) && new Set(values).size === 1 && columns.some(isQualified)
  );
}

function textColumnsOf(candidates) {
  const columns = candidates.filter(
    (column) => column.share((text) => IBAN.test(text)) < 1 && !namesHolder(column, candidates),
  );
  const named = TEXT_ROLES.flatMap((role) => columns.filter((column) => column.role === role));
  // Beside "Description 1" and "Description 2", a plain "Description" is the account's own name.
  const numbered = named.filter(({ heading }) => /\D ?[1-9]$/.test(heading));
  const stem = numbered.length > 1 && plainWords(numbered[0].heading.slice(0, -1));
  const texts = named.filter(({ heading }) => plainWords(heading) !== stem);
  if (texts.some(({ role }) => role !== "memo")) return texts;
  const letters = ({ values }) =>
    sumOf(new Set(values), (text) => text.replace(/\P{L}/gu, "").length);
  const unnamed = columns.filter((column) => !column.role && letters(column) > 0);
  return [...texts, ...unnamed].sort((a, b) => letters(b) - letters(a));
}

// "Account number" is as often the other party's. The member's own stands before the text.
function accountColumnOf(columns, texts) {
  const firstText = Math.min(...texts.map(({ index }) => index));
  return columns.find(({ role, index, values, cells }) => {
    const count = new Set(values).size;
    if (count === 0 || count > MOST_ACCOUNTS) return false;
    if (role === "account") return true;
    const repeats = count === 1 || count * 2 <= values.length;
    return (
      role === "accountNumber" && index < firstText && values.length === cells.length && repeats
    );
  });
}

/** Which columns hold what. Asks the member to point them out when that cannot be told. */
export function layoutOf({ headings, body }, options) {
  const sample = sampleOf(body);
  const columns = describeColumns(headings, sample);
  const withRole = (role) => columns.find((column) => column.role === role);
  const dates = dateColumnsOf(columns);
  const rest = columns.filter((column) => !dates.includes(column));
  const time = rest.find(
    ({ role, share }) =>
      role === "time" ||
      (!role && share((text) => text.includes(":") && readTimeOfDay(text)) > 0.9),
  );
  const direction = directionColumnOf(rest);
  const money = chooseMoneyColumns(
    rest.filter((column) => column !== time),
    options,
  );
  const currencies = currencyColumnsOf(rest, money.amount ?? money.debit);
  const taken = [time, direction, ...currencies, ...Object.values(money)];
  const isFree = (column) =>
    !taken.includes(column) && (column.role || column.share(splitAmount) < 0.9);
  const texts = textColumnsOf(rest.filter(isFree));
  const layout = withPointedColumns(
    {
      ...money,
      dates,
      time,
      direction,
      isSigned: money.amount?.share(isNegative) > 0,
      texts,
      currency: currencies[0],
      account: accountColumnOf(rest, texts),
      id: withRole("id"),
      statuses: columns.filter(({ role }) => role === "status"),
      type: withRole("type"),
      category: withRole("category"),
      merchantCode: withRole("merchantCode"),
      width: headings.length,
      usualWidth: usualLength(sample),
    },
    columns,
    options.answers,
  );
  const isComplete = layout.dates.length > 0 && (layout.amount || (layout.debit && layout.credit));
  if (!isComplete || options.answers.askAgain === "columns")
    throw askForColumns(columns, sample, layout);
  guardDecimalCommas(layout.amount, columns, options.currency);
  return layout;
}
