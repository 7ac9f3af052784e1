import { bookOf, row } from "../../../test/books.js";
import { searchRows } from "../../../utils/ledger/search.js";
import { recordsOf } from "../../../utils/records/book.js";

const rows = recordsOf(
  bookOf(
    row("2026-03-06", -12_50, "Café Müller", { note: "Lunch with Zoë" }),
    row("2026-03-05", -12_05, "McDonald’s"),
    row("2026-03-04", -125_00, "Marks & Spencer"),
    row("2026-03-03", 1200_00, "Acme Payroll"),
    row("2026-02-02", -3_99, "7-Eleven"),
  ),
  "transactions",
);

test.each([
  ["cafe muller", ["Café Müller"]],
  ["MCDONALD'S", ["McDonald’s"]],
  ["spencer & marks", ["Marks & Spencer"]],
  ["zoe", ["Café Müller"]],
  ["12", ["Café Müller", "McDonald’s"]],
  ["12.", ["Café Müller", "McDonald’s"]],
  ["12.5", ["Café Müller"]],
  ["12,05", ["McDonald’s"]],
  ["−$12.50", ["Café Müller"]],
  ["1,200", ["Acme Payroll"]],
  ["7", ["7-Eleven"]],
  ["lunch 12", ["Café Müller"]],
  ["lunch 125", []],
  ["12.345", []],
])("%s", (query, merchants) => {
  expect(searchRows([rows], query).map((found) => found.merchant)).toEqual(merchants);
});

test("a blank query finds everything", () => {
  expect(searchRows([rows], "  ")).toEqual(rows);
});
