import { ascending, groupBy } from "../../../utils/collections.js";
import { FieldError } from "../../../utils/FieldError.js";
import { unreadable } from "./refusals.js";

const MOST_ACCOUNTS = 50;

export function lastFourOf(number) {
  const digits = number?.match(/\d/g) ?? [];
  return digits.length >= 4 ? digits.slice(-4).join("") : null;
}

// A choice is remembered, so it never holds more of a number than its last four digits.
function labelOf({ name, number }) {
  const words = (name ?? "").replace(/\S*\d(?:[\d .-]*\d){3}\S*/g, "").trim() || "Account";
  const mask = lastFourOf(number);
  return `${words[0].toUpperCase()}${words.slice(1, 40)}${mask ? ` ending ${mask}` : ""}`;
}

// Several statements of one account, such as one a day, read as one.
function joined(statements) {
  if (statements.length === 1) return statements[0];
  const daysIn = (field) => statements.flatMap((statement) => statement[field] ?? []).sort();
  const latest = statements.toSorted((a, b) => ascending(a.balanceDate ?? "", b.balanceDate ?? ""));
  return {
    ...latest.at(-1),
    from: daysIn("from")[0],
    through: daysIn("through").at(-1),
    balancesChecked: statements.every((statement) => statement.balancesChecked),
    balanceGapLine: statements.find((statement) => statement.balanceGapLine)?.balanceGapLine,
    entries: statements.flatMap((statement) => statement.entries),
  };
}

/** The one account of the file that is to be imported. Asks when it holds several. */
export function chooseAccount(statements, { currency, answers }) {
  const keyOf = (statement) => `${statement.number || statement.name} ${statement.currency}`;
  let accounts = [...groupBy(statements, keyOf).values()].map(joined);
  const narrowTo = (test) => (accounts = accounts.some(test) ? accounts.filter(test) : accounts);
  narrowTo((account) => account.entries.length > 0);
  narrowTo((account) => (account.currency ?? currency) === currency);
  if (accounts.length === 1) return accounts[0];
  if (accounts.length > MOST_ACCOUNTS) {
    throw unreadable(`This file holds over ${MOST_ACCOUNTS} accounts. Download one at a time.`);
  }

  const labels = accounts.map(labelOf);
  const choices = labels.map((label, index) =>
    labels.indexOf(label) === labels.lastIndexOf(label) ? label : `${label} (${index + 1})`,
  );
  const chosen = accounts[choices.indexOf(answers.statementAccount)];
  const otherAccounts = choices.filter((choice) => choice !== answers.statementAccount);
  if (chosen) return { ...chosen, otherAccounts };
  const question = `This file holds ${accounts.length} accounts. Which one is this?`;
  throw new FieldError("statementAccount", question, choices);
}
