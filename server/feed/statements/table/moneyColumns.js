import { splitAmount, valueOfAmount } from "../amounts.js";
import { currencyInHeading } from "../currencies.js";
import { followBalances } from "./balances.js";

const BLANK = /^[-–—]*$/;

/** Whether a cell of a money column says nothing. */
export function isBlankAmount(text) {
  return BLANK.test(text);
}

function holdsAmounts({ share, values }) {
  return values.length === 0 || share((text) => isBlankAmount(text) || splitAmount(text)) >= 0.5;
}

function valuesOf({ cells }) {
  return cells.map(splitAmount).map((amount) => amount && valueOfAmount(amount, "."));
}

function byHeadings(columns) {
  const all = (role) => columns.filter((column) => column.role === role && holdsAmounts(column));
  // "Debit/Credit" heads a column of signed amounts as often as one of letters.
  const amounts = [...all("netAmount"), ...all("amount"), ...all("direction")]
    .filter(({ values }) => values.length > 0)
    .sort((a, b) => b.values.length - a.values.length);
  const [first] = amounts;
  const inOwnCurrency = amounts.find(
    ({ heading, values }) => currencyInHeading(heading) && values.length === first.values.length,
  );
  const amount = first?.role === "netAmount" ? first : (inOwnCurrency ?? first);
  const [[debit], [credit], [fee]] = [all("debit"), all("credit"), all("fee")];
  const balance = all("balance").find(({ values }) => values.length > 0);
  const isSigned = amount?.values.length === amount?.cells.length && amount?.share(isNegative) > 0;
  if (debit && credit && !isSigned) return { debit, credit, balance };
  return { amount, balance, fee };
}

function isNegative(text) {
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

function byContents(columns, knownBalance) {
  const numeric = columns.filter((column) => !column.role && holdsAmounts(column));
  const nonZero = numeric.filter((column) => valuesOf(column).some(Boolean));
  const money = nonZero.some(looksLikeMoney) ? nonZero.filter(looksLikeMoney) : nonZero;
  const [first, second, third] = money;
  if (money.length <= 1) return { amount: first, balance: knownBalance };
  if (money.length > 6) return {};

  const [left, right] = [valuesOf(first), valuesOf(second)];
  if (left.every((value, index) => !value !== !right[index])) {
    // Money out comes first unless signs or balances say otherwise.
    const isSwapped = second.share(isNegative) > 0.5 && first.share(isNegative) === 0;
    const [debit, credit] = isSwapped ? [second, first] : [first, second];
    const sidesAreGuessed = debit.share(isNegative) === 0;
    return { debit, credit, balance: knownBalance ?? third, sidesAreGuessed };
  }
  for (const amount of money) {
    const others = knownBalance ? [knownBalance] : money.filter((column) => column !== amount);
    const balance = others.find((column) => chainsWith(valuesOf(amount), column));
    if (balance) return { amount, balance };
  }
  const signed = money.filter((column) => column.share(isNegative) > 0);
  const isPlain = money.length === 2 && signed.length === 1 && signed[0] === first;
  return isPlain && !left.includes(null) ? { amount: first, balance: second } : {};
}

/** `{ amount }` or `{ debit, credit }`, with `balance` and `fee` where there are such columns. */
export function chooseMoneyColumns(columns) {
  const named = byHeadings(columns);
  return named.amount || named.debit ? named : byContents(columns, named.balance);
}
