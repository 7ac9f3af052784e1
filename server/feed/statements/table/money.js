// Gives each row its signed amount, from whatever the table offers as evidence.
import { sumOf } from "../../../../utils/collections.js";
import { oncePerKey } from "../../../../utils/remember.js";
import { decimalMarkOf, sizeOfAmount, splitAmount, valueOfAmount } from "../amounts.js";
import { currencyMarked, currencyNamed } from "../currencies.js";
import { followBalances } from "./balances.js";
import { AFTER_FEES, IN_CENTS } from "./headings.js";
import { cellOf } from "./rows.js";
import { directionOf, directionOfType } from "./vocabulary.js";

const MONEY_COLUMNS = ["amount", "debit", "credit", "balance", "fee"];

function fromCents(amount) {
  return amount?.mark === "" ? { ...amount, size: Number(amount.digits) } : amount;
}

function readColumns(rows, layout, options) {
  const names = MONEY_COLUMNS.filter((name) => layout[name]);
  const split = names.map((name) => {
    const { index, heading } = layout[name];
    const written = rows.map(({ cells }) => splitAmount(cells[index] ?? ""));
    return IN_CENTS.test(heading) ? written.map(fromCents) : written;
  });
  const all = [].concat(...split);
  return Object.fromEntries(
    names.map((name, at) => {
      const mark = decimalMarkOf(split[at], options, all);
      const values = split[at].map((amount) => amount && valueOfAmount(amount, mark));
      return [name, { written: split[at], mark, values }];
    }),
  );
}

// Some banks write a whole column with minus signs. Against the column's habit, one is a reversal.
function habitOf({ values }) {
  const lead = sumOf(values, (value) => Math.sign(value));
  const isClear = Math.abs(lead) * 2 >= values.filter(Boolean).length;
  return Math.sign(isClear ? lead : sumOf(values)) || 1;
}

function fromTwoColumns({ debit, credit }) {
  const [out, into] = [habitOf(debit), habitOf(credit)];
  return debit.values.map((paid, index) => {
    const received = credit.values[index];
    return paid === null && received === null ? null : received * into - paid * out;
  });
}

function directionsOf(rows, { amount, direction, type }, { written }) {
  const read = (column, sideOf) =>
    rows.map(({ cells }) => cells[column.index] ?? "").map(oncePerKey(sideOf));
  if (direction) return read(direction, directionOf);
  if (written.some((each) => each?.sign)) return null;
  const headed = { debit: -1, credit: 1 }[amount.role];
  if (headed) return rows.map(() => headed);
  const sides = type && read(type, directionOfType);
  if (sides?.filter(Boolean).length >= rows.length * 0.6) return sides;
  return rows.some(({ side }) => side) ? rows.map(({ side }) => side) : null;
}

function fromOneColumn({ written, values, mark }, directions, isSigned) {
  const has = (field, value) => written.some((amount) => amount?.[field] === value);
  const sizes = (signOf) =>
    written.map((amount, index) => amount && signOf(amount, index) * sizeOfAmount(amount, mark));
  // One account of several may have had only money in, so the whole column has a say.
  const isUnsigned = !isSigned && !has("sign", -1);
  if (has("side", 1) || has("side", -1)) {
    const unmarked = has("side", 1) && isUnsigned ? -1 : 1;
    return { amounts: sizes(({ side, sign }) => side || sign || unmarked), isProven: true };
  }
  if (directions && isUnsigned) {
    return { amounts: sizes((_, index) => directions[index] || NaN), isProven: true };
  }
  const agreement = directions
    ? sumOf(values.map((value, at) => Math.sign(value) * directions[at]))
    : 0;
  if (agreement !== 0) {
    return {
      amounts: values.map((value) => value && value * Math.sign(agreement)),
      isProven: true,
    };
  }
  if (isUnsigned && has("sign", 1)) {
    return { amounts: sizes(({ sign }) => sign || -1), isProven: true };
  }
  return { amounts: values, isProven: false, isUnsigned };
}

// Where nothing else gives a direction, the step from one balance to the next does.
function signsFromBalances(rows, amounts, balances) {
  const back = rows[0]?.date > rows.at(-1)?.date ? 1 : -1;
  const steps = amounts.map((_, at) => (balances[at] ?? NaN) - (balances[at + back] ?? NaN));
  const fits = (amount, at) => Math.abs(steps[at]) === Math.abs(amount);
  return amounts.map((amount, at) => (amount && fits(amount, at) ? steps[at] : amount && NaN));
}

// The amounts with and without their fees, the likelier first. Balances can decide between them.
function feeReadings({ amounts, isUnsigned }, fees, column, isCard) {
  if (!fees) return [amounts];
  const lessFees = amounts.map((value, at) => (fees[at] ? value - Math.abs(fees[at]) : value));
  if (AFTER_FEES.test(column?.heading)) {
    return [amounts.map((value, at) => (value < 0 ? lessFees[at] : value)), lessFees];
  }
  // A row that is only a fee shows that the amounts leave the fees out.
  const standApart = fees.some((fee, at) => fee && (amounts[at] ?? 0) === 0);
  const comeOnTop = standApart && !isCard && !isUnsigned && column?.role !== "netAmount";
  return comeOnTop ? [lessFees, amounts] : [amounts, lessFees];
}

/**
 * `amounts` has null for a row without one and NaN where its direction is unknown. `signsAreOpen`
 * says that nothing in the table proves which sign a purchase has.
 */
export function readMoney(rows, layout, options) {
  const columns = readColumns(rows, layout, options);
  const directions = layout.amount && directionsOf(rows, layout, columns.amount);
  const read = layout.amount
    ? fromOneColumn(columns.amount, directions, layout.isSigned)
    : { amounts: fromTwoColumns(columns), isProven: !layout.sidesAreGuessed };
  const isCard = options.accountType === "credit";
  const readings = feeReadings(read, columns.fee?.values, layout.amount, isCard);
  [read.amounts] = readings;
  const written = (columns.amount ?? columns.debit).written;
  const currencyOf = oncePerKey((unit) => currencyMarked(unit, options.currency));
  const currencies = written.map((amount, at) =>
    currencyOf((amount ?? columns.credit?.written[at])?.unit),
  );
  const result = { amounts: read.amounts, currencies, signsAreOpen: !read.isProven };
  const balances = columns.balance?.values;
  // Some banks repeat the day's balance on every row.
  if (!balances || (rows.length > 1 && new Set(balances).size === 1 && balances[0] !== 0))
    return result;

  // A wallet of several currencies has a balance in each.
  const isForeign = oncePerKey(
    (text) => (currencyNamed(text) ?? options.currency) !== options.currency,
  );
  const movesBalance = (row) =>
    !row.pending && !row.isVoid && !isForeign(cellOf(row, layout.currency));
  const follow = (amounts) => {
    const steps = rows
      .map(({ line, date }, at) => ({
        line,
        date,
        amount: amounts[at] || 0,
        balance: balances[at],
      }))
      .filter((_, at) => movesBalance(rows[at]));
    return { amounts, ...followBalances(steps) };
  };
  if (!isCard && (read.isUnsigned || read.amounts.includes(NaN))) {
    const stepped = signsFromBalances(rows, read.amounts, balances);
    const keepsOwn = (value, at) =>
      read.isProven && Number.isNaN(value) ? read.amounts[at] : value;
    if (stepped.some((value) => value > 0)) readings.push(stepped.map(keepsOwn));
  }
  const chain = readings.map(follow).reduce((a, b) => (b.held > a.held ? b : a));
  const holds = chain.share > 0.5;
  // A card's balance may be what is owed or what is left, so it proves nothing about signs.
  const turn = holds && !isCard && !read.isProven ? chain.sign : 1;
  const owedSign = holds ? chain.sign : null;
  return {
    ...result,
    amounts: chain.amounts.map((amount) => amount && amount * turn),
    signsAreOpen: result.signsAreOpen && (isCard || !holds),
    balancesChecked: chain.checked > 0 && !chain.gap,
    balanceGapLine: chain.gap?.line,
    closingBalance: isCard ? owedSign && owedSign * chain.last.balance : chain.last?.balance,
    balanceDate: chain.last?.date,
    balanceFollowsRows: isCard,
  };
}
