// A declared type as the REST routes take and give it, for the API's reference.
import { z } from "zod";
import { id, instant } from "../../utils/records/fields.js";

/** The type's own fields are checked on the one write path, by its declaration. */
export const RECORD_BODY = z.looseObject(
  { id: id.optional(), updatedAt: instant.optional() },
  "Send a JSON object.",
);

const decimal = z.number().describe("A decimal amount. Outflows are negative.");

function inDecimals(field) {
  if (field instanceof z.ZodArray) return z.array(field.element.extend({ amount: decimal }));
  if (field instanceof z.ZodNullable) return inDecimals(field.unwrap()).nullable();
  return field instanceof z.ZodDefault ? inDecimals(field.unwrap()) : decimal;
}

function fieldsNamed({ fields, money }, names) {
  return Object.fromEntries(
    names.map((name) => [name, money.includes(name) ? inDecimals(fields[name]) : fields[name]]),
  );
}

export function shapesOf(declaration) {
  const taken = (action) =>
    RECORD_BODY.extend(fieldsNamed(declaration, declaration.writable[action])).partial();
  const fields = fieldsNamed(declaration, Object.keys(declaration.fields));
  return {
    created: taken("create"),
    edited: taken("edit"),
    shown: z.looseObject({ id, userId: id.nullable(), updatedAt: instant.optional(), ...fields }),
  };
}
