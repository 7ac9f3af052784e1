// The kinds of field that record types are made of. Their messages are shown to members as they are.
import { z } from "zod";
import { LIMITS } from "../../constants/limits.js";
import { FieldError } from "../FieldError.js";

const TOO_LARGE = "Keep the amount under 1,000,000.";

export const amount = z
  .number("Enter an amount.")
  .gt(-LIMITS.amount, TOO_LARGE)
  .lt(LIMITS.amount, TOO_LARGE)
  .int("Use at most 2 decimals.");
export const positiveAmount = amount.positive("Enter an amount above 0.");
export const zeroOrMore = amount.nonnegative("The amount cannot be negative.");

/** A sum of amounts, which may pass the limit of one. */
export const total = z.int();

export function text(maxLength) {
  return z.string("Enter some text.").trim().max(maxLength, `Use at most ${maxLength} characters.`);
}

export const name = z
  .string("Enter a name.")
  .trim()
  .min(1, "Enter a name.")
  .max(LIMITS.nameLength, `Use at most ${LIMITS.nameLength} characters.`);
export const note = text(LIMITS.noteLength).default("");

export const id = z.guid("This is not the id of a record.").toLowerCase();

export const day = z.iso
  .date("Enter a date as YYYY-MM-DD.")
  .refine((value) => value >= "1900" && value < "2200", "Enter a date from 1900 to 2199.");

export const firstOfMonth = day.refine(
  (value) => value.endsWith("-01"),
  "Use a month's first day.",
);

/** Always kept in UTC, so that instants sort as text. */
export const instant = z.iso
  .datetime({ offset: true, abort: true, error: "Enter a time such as 2026-03-04T21:40:00Z." })
  .overwrite((value) => new Date(value).toISOString());

export const flag = z.boolean("Use true or false.").default(false);

export function wholeNumber(least, most) {
  const message = `Enter a whole number from ${least} to ${most}.`;
  return z.int(message).min(least, message).max(most, message);
}

export function oneOf(values) {
  return z.enum(values, `Choose one of: ${values.join(", ")}.`);
}

export function optional(field) {
  return field.nullable().default(null);
}

/** The parsed value, or a FieldError for its first fault. `fieldName` names the value itself. */
export function validated(schema, value, fieldName) {
  const { data, error } = schema.safeParse(value);
  if (error)
    throw new FieldError(String(error.issues[0].path[0] ?? fieldName), error.issues[0].message);
  return data;
}
