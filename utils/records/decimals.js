// Records hold hundredths; the REST routes and the export carry decimals.
import { toDecimal, toHundredths } from "../money.js";
import { RECORD_TYPES } from "./index.js";

function convertMoney(type, fields, convert) {
  const converted = { ...fields };
  for (const field of RECORD_TYPES[type].money) {
    const one = (value) => (typeof value === "number" ? convert(value, field) : value);
    if (Array.isArray(fields[field])) {
      converted[field] = fields[field].map((part) => ({ ...part, amount: one(part?.amount) }));
    } else if (field in fields) {
      converted[field] = one(fields[field]);
    }
  }
  return converted;
}

export function inHundredths(type, fields) {
  return convertMoney(type, fields, toHundredths);
}

/** The record as the API shows it. The book holds the types in its `presentReads`. */
export function inDecimals(type, record, book) {
  return convertMoney(type, RECORD_TYPES[type].present(record, book), toDecimal);
}
