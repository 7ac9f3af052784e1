// Columns that the member points out are numbered from 0, as in the question's `details`.
import { FieldError } from "../../../../utils/FieldError.js";
import { splitAmount } from "../amounts.js";
import { isDate } from "../dateSpellings.js";
import { unreadable } from "../refusals.js";
import { holdsAmounts } from "./moneyColumns.js";

const SHOWN_ROWS = 4;
const SHOWN_LENGTH = 60;
const YEARLESS = /^(?:\d\d?[-/]\d\d?|\d\d\.\d\d\.|\d\d?[- ]\p{L}{3}|\p{L}{3} \d\d?)$/u;

function holdsDates({ values }) {
  return values.some(isDate);
}

/** An answer remembered from a file with another layout does not fit, and is passed over. */
export function withPointedColumns(layout, columns, answers) {
  const pointed = (name) => columns[answers[`${name}Column`] ?? -1];
  const [date, text, amount, debit, credit] = [
    "date",
    "description",
    "amount",
    "debit",
    "credit",
  ].map(pointed);
  const money = (debit && credit ? [debit, credit] : [amount]).filter(Boolean);

  if ((date && !holdsDates(date)) || !money.every(holdsAmounts)) return layout;
  const chosen = { ...layout };
  if (date) chosen.dates = [date];
  if (text) chosen.texts = [{ ...text, role: "party" }];
  if (money.length === 0) return chosen;
  return {
    ...chosen,
    ...(money.length === 2
      ? { amount: null, debit, credit }
      : { amount, debit: null, credit: null }),
    balance: money.includes(layout.balance) ? null : layout.balance,
    sidesAreGuessed: false,
  };
}

/** The question that shows the table's first rows, or a refusal if no answer could help. */
export function askForColumns(columns, sample, layout) {
  if (!columns.some(holdsDates)) {
    const yearless = columns.find(({ share }) => share((text) => YEARLESS.test(text)) > 0.5);
    return unreadable(
      yearless
        ? `The dates have no year, such as "${yearless.values[0]}". Download it as OFX instead.`
        : "No column of dates was found. Is this a list of transactions from your bank?",
    );
  }
  if (!columns.some(({ values }) => values.some(splitAmount))) {
    return unreadable("No column of amounts was found. Is this a list of transactions?");
  }
  const shorten = (text) => text.slice(0, SHOWN_LENGTH);
  const error = new FieldError("columns", "Which columns hold the date, description and amount?");
  error.details = {
    headings: columns.map(({ heading }) => shorten(heading)),
    rows: sample
      .slice(0, SHOWN_ROWS)
      .map((_, row) => columns.map(({ cells }) => shorten(cells[row]))),
    dateColumns: columns.filter(holdsDates).map(({ index }) => index),
    moneyColumns: columns.filter(holdsAmounts).map(({ index }) => index),
    suggested: {
      dateColumn: layout.dates[0]?.index,
      descriptionColumn: layout.texts[0]?.index,
      amountColumn: layout.amount?.index,
      debitColumn: layout.debit?.index,
      creditColumn: layout.credit?.index,
    },
  };
  return error;
}
