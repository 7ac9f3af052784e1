import { BUILT_IN_CATEGORIES } from "../../constants/categories.js";
import { recordsOf } from "../records/book.js";
import { oncePerObject } from "../remember.js";

const withBuiltIns = oncePerObject((own) => {
  const list = [...BUILT_IN_CATEGORIES, ...[...own].sort((a, b) => a.name.localeCompare(b.name))];
  return { list, byId: new Map(list.map((category) => [category.id, category])) };
});

/** The built-in categories, then the member's own by name. */
export function categoriesOf(book) {
  return withBuiltIns(recordsOf(book, "categories")).list;
}

export function findCategory(book, id) {
  return withBuiltIns(recordsOf(book, "categories")).byId.get(id) ?? null;
}
