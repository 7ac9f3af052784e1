// A split as it is typed: parts of `{ categoryId, amount }`, with the amount as unsigned text.
import { sumOf } from "../collections.js";
import { FieldError } from "../FieldError.js";
import { toTypedAmount } from "../money.js";
import { readUnsigned } from "./manualEntry.js";

export function typedSplitParts(row) {
  return row.splits.map((part) => ({ ...part, amount: toTypedAmount(Math.abs(part.amount)) }));
}

/** The parts with the row's sign. An error's field is a path such as `parts.0.amount`. */
export function readSplitParts(row, parts) {
  return parts.map(({ categoryId, amount }, index) => {
    if (!categoryId) throw new FieldError(`parts.${index}.categoryId`, "Choose a category.");
    const size = readUnsigned(amount, `parts.${index}.amount`);
    return { categoryId, amount: size * Math.sign(row.amount) };
  });
}

function sizeSoFar({ amount }) {
  try {
    return readUnsigned(amount);
  } catch {
    return 0;
  }
}

/** What the parts leave in the row's own category. One that is not yet a number counts as 0. */
export function splitRemainder(row, parts) {
  return Math.abs(row.amount) - sumOf(parts, sizeSoFar);
}
