import fc from "fast-check";
import { CATEGORY } from "../../../constants/categories.js";
import { bookOf, row } from "../../../test/books.js";
import { spentIn } from "../../../utils/insights/index.js";
import { filteredRows, totalsByKind, withDayHeadings } from "../../../utils/ledger/listing.js";

const TODAY = "2026-03-31";
const NAMES = ["Groceries", "Dining", "Health"];

test("a query is looked for in every month, within the filter, newest first", () => {
  const book = bookOf([
    row("2025-11-02", -5_00, "Elm Market"),
    row("2026-03-01", -6_00, "Pier Cafe", { note: "after Elm" }),
    row("2026-03-02", -7_00, "Pier Cafe"),
  ]);
  const found = (filter) => filteredRows(book, TODAY, filter).map(({ amount }) => amount);
  expect(found({ query: "elm" })).toEqual([-6_00, -5_00]);
  expect(found({ query: "elm", month: "2025-11" })).toEqual([-5_00]);
  expect(found({ query: "elm", merchant: "Pier Cafe" })).toEqual([-6_00]);
});

const anyRow = fc
  .record({
    day: fc.constantFrom("2026-02-28", "2026-03-01", "2026-03-15"),
    amount: fc.integer({ min: -90_00, max: 20_00 }),
    merchant: fc.constantFrom("Elm Market", "ELM MARKET", "Pier Cafe"),
    category: fc.constantFrom(...NAMES),
    part: fc.option(fc.constantFrom(...NAMES), { freq: 2 }),
    excluded: fc.constantFrom(false, false, true),
    transfer: fc.constantFrom(false, false, true),
  })
  .map(({ day, amount, merchant, part, ...fields }) => {
    const splits = part ? [{ categoryId: CATEGORY[part], amount: Math.trunc(amount / 3) }] : [];
    return row(day, amount, merchant, { splits, ...fields });
  });

const anyScope = fc.record({
  categoryId: fc.constantFrom(null, CATEGORY.Groceries, CATEGORY.Dining),
  merchant: fc.constantFrom(null, "elm market"),
  everyday: fc.boolean(),
});

test("a drill-down's total, and the sum of its days, are the figure that opened it", () => {
  const agrees = (writes, scope) => {
    const book = bookOf(writes);
    const figure = spentIn(book, "2026-03", TODAY, scope);
    const rows = filteredRows(book, TODAY, { month: "2026-03", ...scope });
    const days = withDayHeadings(rows, Infinity, scope.categoryId).filter((item) => item.day);
    expect(totalsByKind(book, rows, scope.categoryId).expense).toBe(figure);
    expect(days.reduce((sum, day) => sum + day.spent, 0)).toBe(figure);
  };
  fc.assert(fc.property(fc.array(anyRow, { maxLength: 30 }), anyScope, agrees), { seed: 7 });
});

test("a page of the list ends on a whole day", () => {
  const days = ["2026-03-03", "2026-03-02", "2026-03-02", "2026-03-01"];
  const rows = filteredRows(bookOf(days.map((day) => row(day, -5_00))), TODAY, {});
  expect(withDayHeadings(rows, 2).map((item) => item.spent ?? "row")).toEqual([
    5_00,
    "row",
    10_00,
    "row",
    "row",
  ]);
});
