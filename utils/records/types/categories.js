import { DEFAULT_CATEGORY_BY_KIND, KINDS } from "../../../constants/categories.js";
import { FieldError } from "../../FieldError.js";
import { categoriesOf, findCategory } from "../../ledger/categories.js";
import { foldText } from "../../wording.js";
import { putting, recordsOf } from "../book.js";
import { declareType } from "../declare.js";
import { name, oneOf } from "../fields.js";

const CATEGORISED_TYPES = ["transactions", "merchant-rules", "bills", "budget-months"];
const CATEGORISED_LISTS = ["splits", "allocations"];

function movedRecords(book, from, to) {
  const isIn = (item) => item.categoryId === from;
  const move = (item) => (isIn(item) ? { ...item, categoryId: to } : item);
  return CATEGORISED_TYPES.flatMap((type) =>
    recordsOf(book, type).flatMap((record) => {
      const list = CATEGORISED_LISTS.find((field) => record[field]?.some(isIn));
      if (!list && !isIn(record)) return [];
      return [putting(type, { ...move(record), ...(list && { [list]: record[list].map(move) }) })];
    }),
  );
}

/** A deletion may carry `moveTo`, the category that takes over its rows. */
export const categories = declareType({
  type: "categories",
  label: "category",
  fields: { name, kind: oneOf(KINDS).default("expense") },
  fixed: ["kind"],
  reads: ({ action }) => (action === "delete" ? CATEGORISED_TYPES : []),
  guard(category, { book, before, input }) {
    const others = categoriesOf(book).filter(({ id }) => id !== before?.id);
    if (category && others.some(({ id }) => id === category.id)) {
      throw new FieldError("id", "Built-in categories cannot be changed.");
    }
    if (category && others.some((other) => foldText(other.name) === foldText(category.name))) {
      throw new FieldError("name", "You already have a category with this name.");
    }
    const heir = input.moveTo && findCategory(book, input.moveTo);
    if (input.moveTo && (heir?.kind !== before.kind || heir.id === before.id)) {
      throw new FieldError("moveTo", "Choose another category of the same kind.");
    }
  },
  followUps: (category, { book, before, input }) =>
    category
      ? []
      : movedRecords(book, before.id, input.moveTo ?? DEFAULT_CATEGORY_BY_KIND[before.kind]),
});
