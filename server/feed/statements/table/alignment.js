// An unquoted separator in a cell pushes the cells after it along.
import { groupBy } from "../../../../utils/collections.js";
import { isWrittenWhole } from "../currencies.js";
import { unreadable } from "../refusals.js";
import { isUnreadable } from "./moneyColumns.js";

const NEEDS_QUOTES = "An amount with a comma needs quotes around it.";

function unclearAmount({ line }) {
  return unreadable(`Line ${line} seems to have its amount in two cells. ${NEEDS_QUOTES}`);
}

/** How many cells most of the rows have, empty ones included. The fewer, where that is open. */
export function usualLength(rows) {
  const groups = [...groupBy(rows, ({ cells }) => cells.length)];
  return groups.sort(([a, alikeA], [b, alikeB]) => alikeB.length - alikeA.length || a - b)[0][0];
}

/** Without headings, decimal commas in a file of commas look like two columns. */
export function guardDecimalCommas(amount, columns, currency) {
  const next = amount && !amount.heading && columns[amount.index + 1];
  if (!next || isWrittenWhole(currency) || !next.cells.every((cell) => /^\d\d$/.test(cell))) return;
  if (amount.cells.some((cell) => /[.,]\d\d?$/.test(cell))) return;
  throw unreadable(`"${amount.cells[0]},${next.cells[0]}" stands in two cells. ${NEEDS_QUOTES}`);
}

/** The row with a text that was cut in two put together. An amount that was is refused. */
export function realigned(row, { width, usualWidth, texts }, moneyColumns) {
  const { cells } = row;
  const spillsIntoText = ({ index }) =>
    texts.some((text) => text.index === index + 1) &&
    /^\d{3}\.\d\d$/.test(cells[index + 1]) &&
    /^\D{0,4}\d{1,3}$/.test(cells[index]);
  if (moneyColumns.some(spillsIntoText)) throw unclearAmount(row);
  const headed = width || usualWidth;
  if (cells.length <= headed) return row;
  const extra = Math.max(
    cells.findLastIndex(Boolean) + 1 - headed,
    cells.length - Math.max(headed, usualWidth),
  );
  if (extra <= 0) return row;
  const fits = (tried) => !moneyColumns.some(({ index }) => isUnreadable(tried[index] ?? ""));
  const textAt = texts[0]?.index;
  if (!fits(cells) && textAt !== undefined) {
    const text = cells.slice(textAt, textAt + extra + 1).join(", ");
    const mended = cells.toSpliced(textAt, extra + 1, text);
    if (fits(mended)) return { ...row, cells: mended };
  }
  const isCut = ({ index }) =>
    /^\D{0,4}(?:\d+|\d{1,3}(?:\.\d{3})+)$/.test(cells[index]) &&
    /^\d{1,3}(?:\.\d+)?\D{0,4}$/.test(cells[index + 1]);
  if (moneyColumns.some(isCut)) throw unclearAmount(row);
  return row;
}
