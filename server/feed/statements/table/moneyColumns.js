import { splitAmount, valueOfAmount } from "../amounts.js";
import { currencyInHeading, currencyNamed } from "../currencies.js";
import { followBalances } from "./balances.js";

const MOST_CANDIDATES = 6;
const BLANK = /^[-–—]*$/;

/** Whether a cell of a money column says nothing. */
export function isBlankAmount(text) {
  return BLANK.test(text);
}

export function isUnreadable(text) {
  return !isBlankAmount(text) && !splitAmount(text);
}

export function holdsAmounts({ share }) {
  return share(isUnreadable) <= 0.5;
}

function valuesOf({ cells }) {
  return cells.map(splitAmount).map((amount) => amount && valueOfAmount(amount, "."));
}

function takeTurns(first, second) {
  const others = valuesOf(second);
  return valuesOf(first).every((value, index) => !value !== !others[index]);
}

function byHeadings(columns, currency) {
  const all = (role) => columns.filter((column) => column.role === role && holdsAmounts(column));
  const followsForeignCode = ({ index }) =>
    columns.some(
      (each) =>
        each.index === index - 1 && each.role === "foreign" && each.share(currencyNamed) > 0.9,
    );
  // "Debit/Credit" heads a column of signed amounts as often as one of letters.
  const filled = [...all("netAmount"), ...all("amount"), ...all("direction")].filter(
    ({ values }) => values.length > 0,
  );
  const hasOwn = filled.some(({ heading }) => currencyInHeading(heading) === currency);
  const amounts = filled
    .filter(({ heading }) => !hasOwn || (currencyInHeading(heading) ?? currency) === currency)
    .sort(
      (a, b) => b.values.length - a.values.length || followsForeignCode(a) - followsForeignCode(b),
    );
  const [first] = amounts;
  const inOwnCurrency = amounts.find(
    ({ heading, values }) => currencyInHeading(heading) && values.length === first.values.length,
  );
  const amount = first?.role === "netAmount" ? first : (inOwnCurrency ?? first);
  const [[debit], [credit], [fee]] = [all("debit"), all("credit"), all("fee")];
  const balance = all("balance").find(({ values }) => values.length > 0);
  const isSigned = amount?.values.length === amount?.cells.length && amount?.share(isNegative) > 0;
  if (debit && credit && !isSigned) return { debit, credit, balance, fee };
  // A side whose cells cannot be read is still a side, so that its rows are named.
  const [out, into] = ["debit", "credit"].map((role) => columns.find((each) => each.role === role));
  if (!amount && out && into && (debit || credit)) return { debit: out, credit: into, balance };
  if (amounts.length === 2 && !isSigned && takeTurns(...amounts)) {
    return twoSides(...amounts.sort((a, b) => a.index - b.index), balance);
  }
  return { amount, balance, fee };
}

export function isNegative(text) {
  return splitAmount(text)?.sign < 0;
}

// Amounts have fractions or signs; cheque, card and account numbers have neither.
function looksLikeMoney({ share }) {
  return share((text) => /[.,]\d\d?\D*$|^[-+(]/.test(text) && splitAmount(text)) > 0;
}

function chainsWith(amounts, balance) {
  const balances = valuesOf(balance);
  const steps = amounts.map((amount, index) => ({ amount: amount ?? 0, balance: balances[index] }));
  return followBalances(steps).share > 0.5;
}

// Money out comes first unless signs or balances say otherwise.
function twoSides(first, second, balance) {
  const isSwapped = second.share(isNegative) > 0.5 && first.share(isNegative) === 0;
  const [debit, credit] = isSwapped ? [second, first] : [first, second];
  return { debit, credit, balance, sidesAreGuessed: true };
}

function byContents(columns, knownBalance, accountType) {
  const numeric = columns.filter((column) => !column.role && holdsAmounts(column));
  const nonZero = numeric.filter((column) => valuesOf(column).some(Boolean));
  const money = nonZero.some(looksLikeMoney) ? nonZero.filter(looksLikeMoney) : nonZero;
  const [first, second, third] = money;
  // Out and in, with or without a balance, for a period in which nothing came in.
  const unused = numeric.find(({ index, values }) => index - 1 === first?.index && !values.length);
  const isOutOnly = unused && first.share(isNegative) === 0;
  if (isOutOnly && money.length === 1 && accountType === "checking" && !first.heading) {
    return twoSides(first, unused, knownBalance);
  }
  if (money.length <= 1) return { amount: first, balance: knownBalance };
  if (money.length > MOST_CANDIDATES) return {};

  if (takeTurns(first, second)) return twoSides(first, second, knownBalance ?? third);
  if (isOutOnly && money.length === 2 && second.index === unused.index + 1) {
    return twoSides(first, unused, second);
  }
  for (const amount of money) {
    const others = knownBalance ? [knownBalance] : money.filter((column) => column !== amount);
    const balance = others.find((column) => chainsWith(valuesOf(amount), column));
    if (balance) return { amount, balance };
  }
  const full = money.filter((column) => !valuesOf(column).includes(null));
  const signed = full.filter((column) => column.share(isNegative) > 0);
  if (signed.length !== 1 || signed[0] !== full[0] || full.length > 2) return {};
  return { amount: full[0], balance: full[1] };
}

// One side has a known heading. The other has an unknown one, or the list is of that side alone.
function byOneSide(columns, balance) {
  const sides = columns.filter(
    (each) => /^(?:debit|credit)$/.test(each.role) && holdsAmounts(each),
  );
  if (sides.length !== 1) return null;
  const [side] = sides;
  const unnamed = columns.filter(
    (each) => !each.role && holdsAmounts(each) && looksLikeMoney(each),
  );
  const other = unnamed.find((column) => takeTurns(side, column));
  if (other) return { debit: other, credit: other, [side.role]: side, balance };
  const isAlone = side.values.length === side.cells.length && side.share(isNegative) === 0;
  return isAlone && unnamed.length === 0 ? { amount: side, balance } : null;
}

/** `{ amount }` or `{ debit, credit }`, with `balance` and `fee` where there are such columns. */
export function chooseMoneyColumns(columns, { accountType, currency }) {
  const named = byHeadings(columns, currency);
  if (named.amount || named.debit) return named;
  return byOneSide(columns, named.balance) ?? byContents(columns, named.balance, accountType);
}
