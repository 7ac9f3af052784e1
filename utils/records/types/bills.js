import { CATEGORY } from "../../../constants/categories.js";
import { CADENCES } from "../../bills/cadences.js";
import { FieldError } from "../../FieldError.js";
import { findCategory } from "../../ledger/categories.js";
import { declareType } from "../declare.js";
import { day, flag, id, name, oneOf, optional, positiveAmount } from "../fields.js";

/** A repeating payment that the member typed in, or answered for when it was detected. */
export const bills = declareType({
  type: "bills",
  label: "bill",
  fields: {
    merchant: name,
    amount: positiveAmount,
    cadence: oneOf(Object.keys(CADENCES)).default("monthly"),
    /** The first day on which it is owed; the others follow from the cadence. */
    dueDate: day,
    categoryId: id.default(CATEGORY.Bills),
    status: oneOf(["set_aside", "dismissed"]).default("set_aside"),
    /** Whether it came from a suggestion, which two phones may both answer. */
    detected: flag,
    /** The bank's name for it, when the member gives one. Otherwise it is worked out. */
    payee: optional(name),
    /** Nothing is owed for the dates up to this one. */
    skippedThrough: optional(day),
  },
  money: ["amount"],
  references: { categoryId: "categories" },
  guard(bill, { book, input }) {
    if (input.categoryId && bill && findCategory(book, bill.categoryId).kind !== "expense") {
      throw new FieldError("categoryId", "Choose a spending category.");
    }
  },
});
