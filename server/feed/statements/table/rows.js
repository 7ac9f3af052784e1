// Sorts a table's body into transactions, lines that belong to one, and the rest.
import { oncePerKey } from "../../../../utils/remember.js";
import { splitAmount } from "../amounts.js";
import { dateOrderOf } from "../dateOrder.js";
import { dayInOrder, readTimeOfDay, splitDate, withoutClock } from "../dateSpellings.js";
import { CUT_OFF, faultIn } from "../refusals.js";
import { realigned } from "./alignment.js";
import { isBlankAmount } from "./moneyColumns.js";
import { NOT_CARRIED_OUT, PENDING, TOTAL_LINE, isBalanceText, plainWords } from "./vocabulary.js";

export function cellOf(row, column) {
  return (column && row.cells[column.index]) || "";
}

const hasWords = (text) => /\p{L}{4}/u.test(text);

function dateReader(body, column, options, nearby) {
  const lineByText = new Map();
  for (const row of body) {
    const day = withoutClock(cellOf(row, column));
    if (!lineByText.has(day)) lineByText.set(day, row.line);
  }
  const cells = [...lineByText].map(([text, line]) => ({ text, line }));
  const order = dateOrderOf(cells, options, nearby);
  return oncePerKey((text) => {
    const spelled = splitDate(text);
    const date = spelled && dayInOrder(spelled, order);
    return date && { date, time: spelled.time };
  });
}

// "Pending - 03/14/2026" is a status and a date in one cell.
function withStatusApart(row, { dates: [column] }) {
  const [, status, date] = /^(\p{L}{5,})[\s:–-]+(\d.*)$/u.exec(cellOf(row, column)) ?? [];
  if (!status || !PENDING.test(plainWords(status))) return row;
  return { ...row, pending: true, cells: row.cells.with(column.index, date) };
}

/** Rows with their `date`, `time` and `pending`, or with the `reason` that they cannot be taken. */
export function datedRows(body, titleTexts, layout, options) {
  const moneyColumns = [layout.amount, layout.debit, layout.credit].filter(Boolean);
  const aligned = body.map((row) => withStatusApart(realigned(row, layout, moneyColumns), layout));
  const nearby = () => [
    ...titleTexts,
    ...layout.dates.flatMap((column) => aligned.map((row) => cellOf(row, column))),
  ];
  const readers = [];
  const wordsOf = oncePerKey(plainWords);
  const timeOf = oncePerKey(readTimeOfDay);

  function stampOf(row) {
    for (const [at, column] of layout.dates.entries()) {
      const text = cellOf(row, column);
      if (!/\d/.test(text)) continue;
      readers[at] ??= dateReader(aligned, column, options, nearby);
      return readers[at](text);
    }
    return null;
  }

  const rows = [];
  let followsLabels = false;
  for (const row of aligned) {
    const { line, cells } = row;
    const stamp = stampOf(row);
    const hasMoney = moneyColumns.some((column) => !isBlankAmount(cellOf(row, column)));
    const dateText = cellOf(row, layout.dates[0]);
    const states = layout.statuses.map((column) => {
      const words = wordsOf(cellOf(row, column));
      return /^(?:true|yes)$/.test(words) ? wordsOf(column.heading) : words;
    });
    const hasWordsForDate = !/\d/.test(dateText);
    if (hasWordsForDate) states.push(wordsOf(dateText));
    const pending = row.pending || states.some((state) => PENDING.test(state));
    // Not in any cell: "Balance" is also where some wallets say that money came from.
    const labels = [layout.texts.find((column) => cellOf(row, column)), layout.type];
    const isBalance = stamp
      ? (hasWordsForDate && isBalanceText(dateText)) ||
        labels.some((column) => isBalanceText(cellOf(row, column)))
      : cells.some(isBalanceText) ||
        (followsLabels && !splitDate(dateText) && !cells.some(hasWords));
    // A summary may have its labels on one line and their figures on the next.
    followsLabels = isBalance && !stamp;

    if (stamp && row.isCutOff && !isBalance) {
      rows.push({ line, cells, reason: CUT_OFF });
    } else if (stamp || (pending && hasMoney)) {
      const time = stamp?.time ?? timeOf(cellOf(row, layout.time));
      const isVoid = states.some((state) => NOT_CARRIED_OUT.test(state));
      rows.push({
        line,
        cells,
        date: stamp?.date,
        time,
        pending,
        side: row.side,
        isVoid,
        isBalance,
      });
    } else if (isBalance || (hasMoney && cells.some((cell) => TOTAL_LINE.test(plainWords(cell))))) {
      continue;
    } else if (
      moneyColumns.some((column) => splitAmount(cellOf(row, column))) ||
      splitDate(dateText)
    ) {
      rows.push({ line, cells, reason: faultIn("date", dateText), isUndated: dateText === "" });
    } else if (dateText === "" && !hasMoney && rows.length > 0) {
      const more = layout.texts.map((column) => cellOf(row, column)).filter(Boolean);
      rows.at(-1).continued = [rows.at(-1).continued, ...more].join(" ").slice(0, 300);
    } else if (cells.length > 2 && cells.slice(1).some(splitAmount) && cells.some(splitDate)) {
      rows.push({ line, cells, reason: "Its cells do not line up with the headings." });
    }
  }
  // A row that is too new to have a date takes the statement's last.
  const lastDay = rows.reduce((last, { date }) => (date > last ? date : last), "") || options.today;
  for (const row of rows) if (row.pending) row.date ??= lastDay;
  return withDatesCarriedDown(rows, layout);
}

// Some statements write a day's date on its first row only.
function withDatesCarriedDown(rows, layout) {
  const hasText = (row) => layout.texts.some((column) => cellOf(row, column));
  const undated = rows.filter((row) => row.isUndated && hasText(row));
  if (undated.length < 2 || undated.length * 5 < rows.length) return rows;
  let date = null;
  return rows.map((row) => {
    date = row.date ?? date;
    return row.isUndated && date && hasText(row) ? { ...row, date, reason: null } : row;
  });
}
