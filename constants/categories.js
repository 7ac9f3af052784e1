// The numbers are part of stored records' ids: never reuse or change one.
const BUILT_INS = [
  [1, "Groceries", "expense"],
  [2, "Dining", "expense"],
  [3, "Transport", "expense"],
  [4, "Shopping", "expense"],
  [5, "Entertainment", "expense"],
  [6, "Subscriptions", "expense"],
  [7, "Bills", "expense"],
  [8, "Housing", "expense"],
  [9, "Health", "expense"],
  [10, "Travel", "expense"],
  [11, "Other", "expense"],
  [12, "Income", "income"],
  [13, "Savings", "saving"],
];

export const BUILT_IN_CATEGORIES = BUILT_INS.map(([number, name, kind]) => ({
  id: `00000000-0000-4000-8000-${String(number).padStart(12, "0")}`,
  userId: null,
  name,
  kind,
}));

/** Built-in ids by name, as in `CATEGORY.Groceries`. */
export const CATEGORY = Object.fromEntries(BUILT_IN_CATEGORIES.map(({ name, id }) => [name, id]));

export const KINDS = ["expense", "income", "saving"];

export const KIND_LABELS = { expense: "Expense", income: "Income", saving: "Saving" };
export const KIND_OPTIONS = KINDS.map((kind) => ({ value: kind, label: KIND_LABELS[kind] }));

export const DEFAULT_CATEGORY_BY_KIND = {
  expense: CATEGORY.Other,
  income: CATEGORY.Income,
  saving: CATEGORY.Savings,
};
