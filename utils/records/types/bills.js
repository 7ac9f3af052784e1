import { CATEGORY } from "../../../constants/categories.js";
import { declareType } from "../declare.js";
import { day, id, name, oneOf, positiveAmount } from "../fields.js";

/** A repeating payment that the member typed in, or answered for when it was detected. */
export const bills = declareType({
  type: "bills",
  label: "bill",
  fields: {
    merchant: name,
    amount: positiveAmount,
    cadence: oneOf(["weekly", "fortnightly", "monthly", "yearly"]).default("monthly"),
    /** One day on which it falls due; the others follow from the cadence. */
    dueDate: day,
    categoryId: id.default(CATEGORY.Bills),
    status: oneOf(["set_aside", "dismissed"]).default("set_aside"),
  },
  money: ["amount"],
  references: { categoryId: "categories" },
});
