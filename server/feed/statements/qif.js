import { sumOf } from "../../../utils/collections.js";
import { decimalMarkOf, splitAmount, valueOfAmount } from "./amounts.js";
import { dateOrderOf } from "./dateOrder.js";
import { dayInOrder, splitDate } from "./dateSpellings.js";
import { CUT_OFF, faultIn, guardRowCount, unreadable } from "./refusals.js";
import { isBalanceText } from "./table/vocabulary.js";

const MONEY_SECTION = /^!type:\s*(?:bank|cash|ccard|oth|credit|checking|savings)/i;
const ENDS_IN_AMOUNT = /\n[TU][-+]?[\d,.]*(?<![.,]\d\d)$/;

// Records are `{ line, splits }` and the first value of each one-letter field.
function recordsByAccount(text) {
  const accounts = new Map();
  let [section, name, record, count] = ["!Type:Bank", "", null, 0];

  function close() {
    if (record && /^!account/i.test(section)) name = record.N ?? "";
    else if (record && MONEY_SECTION.test(section)) {
      guardRowCount(++count);
      if (!accounts.has(name)) accounts.set(name, []);
      accounts.get(name).push(record);
    }
    record = null;
  }

  text.split("\n").forEach((written, index) => {
    const content = written.trim();
    if (content === "") return;
    const [code, value] = [content[0].toUpperCase(), content.slice(1).trim()];
    // A second date is the next record, even where the "^" between them is missing.
    if (code === "^" || code === "!" || (code === "D" && record?.D && record.T)) close();
    if (code === "!" && !/^!(?:option|clear)/i.test(content)) section = content;
    if (code === "^" || code === "!") return;
    record ??= { line: index + 1, splits: [] };
    if (code === "S") record.splits.push({ category: value });
    else if (code === "$" && record.splits.length > 0) record.splits.at(-1).amount = value;
    else record[code] ??= value;
  });
  if (record && ENDS_IN_AMOUNT.test(text.slice(-40))) record.isCutOff = true;
  close();
  return accounts;
}

// "[Savings]" names an account, and what follows a slash is a class.
function categoryIn(text = "") {
  return text.startsWith("[") ? null : text.split("/")[0] || null;
}

function readRecords(records, options) {
  const amounts = records.map((record) => splitAmount(record.T ?? record.U ?? ""));
  const decimalMark = decimalMarkOf(amounts, options);
  const dates = records.map(({ D = "", line }) => ({ text: D, line }));
  const order = dateOrderOf(dates, options);

  function splitsOf(record, total) {
    const parts = record.splits.map(({ category, amount = "" }) => {
      const split = splitAmount(amount);
      return {
        fileCategory: categoryIn(category),
        amount: split && valueOfAmount(split, decimalMark),
      };
    });
    const addsUp = sumOf(parts, (part) => part.amount ?? NaN) === total;
    return parts.length > 1 && addsUp ? parts : undefined;
  }

  return records.flatMap((record, index) => {
    const { line } = record;
    if (isBalanceText(record.P)) return [];
    if (record.isCutOff) return { line, reason: CUT_OFF };
    const spelled = splitDate(record.D ?? "");
    const date = spelled && dayInOrder(spelled, order);
    if (!date) return { line, reason: faultIn("date", record.D) };
    if (!amounts[index]) return { line, reason: faultIn("amount", record.T) };
    const amount = valueOfAmount(amounts[index], decimalMark);
    return {
      line,
      date,
      amount,
      descriptor: record.P,
      memo: record.M,
      fileCategory: categoryIn(record.L),
      bankType: record.L?.startsWith("[") ? "XFER" : null,
      splits: splitsOf(record, amount),
    };
  });
}

export function readQif(text, options) {
  const accounts = [...recordsByAccount(text)];
  if (accounts.length === 0) {
    throw unreadable("This QIF file holds no bank, cash or card transactions.");
  }
  // One program wrote the whole file, so every account's dates and amounts are spelled alike.
  const entries = readRecords(
    accounts.flatMap(([, records]) => records),
    options,
  );
  const entryByLine = new Map(entries.map((entry) => [entry.line, entry]));
  return accounts.map(([name, records]) => ({
    name,
    signsAreOpen: true,
    entries: records.flatMap(({ line }) => entryByLine.get(line) ?? []),
  }));
}
