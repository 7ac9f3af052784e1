import { CATEGORY } from "../../../constants/categories.js";
import { bookOf, changed, row, written } from "../../../test/books.js";
import { plan, TODAY } from "../../../test/budgetBooks.js";
import {
  budgetFor,
  budgetOfMonth,
  keepingMonth,
  monthsToKeep,
  planChange,
} from "../../../utils/budget/index.js";
import { applyWrites, EMPTY_BOOK } from "../../../utils/records/book.js";

function withMonthsKept(book) {
  const keep = (month) => keepingMonth(book, month);
  return applyWrites(book, monthsToKeep(book, TODAY).map(keep));
}

const choose = (book, day, choices) =>
  changed(book, "create", "budget-plans", planChange(book, day, choices));

const start = bookOf(plan({ periodStart: "2026-04-01" }));

test("every closed month since the first plan is kept once", () => {
  expect(monthsToKeep(start, TODAY)).toEqual(["2026-04", "2026-05"]);
  expect(monthsToKeep(withMonthsKept(start), TODAY)).toEqual([]);
  expect(budgetOfMonth(start, "2026-03", TODAY)).toBeNull();
});

test("a later import and a later choice leave a kept month alone", () => {
  const imported = applyWrites(withMonthsKept(start), [row("2026-04-01", 9000_00)]);
  const book = choose(imported, TODAY, { savingsPercent: 50, incomeEstimate: 100_00 });
  expect(budgetOfMonth(book, "2026-05", TODAY)).toMatchObject({
    incomeBasis: 4000_00,
    savingsPercent: 20,
    spendable: 3200_00,
  });
  expect(budgetOfMonth(book, "2026-06", TODAY).spendable).toBe(2250_00);
});

test("a percentage chosen offline before the month closed still reaches it", () => {
  const book = choose(withMonthsKept(start), "2026-05-31", { savingsPercent: 45 });
  const { spendable, allocations } = budgetOfMonth(book, "2026-05", TODAY);
  expect([spendable, allocations[0].amount]).toEqual([2200_00, 200_00]);
});

test("a phone that is behind does not bring back an old percentage", () => {
  const fromStalePhone = planChange(start, TODAY, { seenBasis: 4100_00 });
  for (const day of ["2026-05-30", TODAY]) {
    const chosen = choose(start, day, { savingsPercent: 35 });
    const book = changed(chosen, "create", "budget-plans", fromStalePhone);
    expect(budgetFor(book, TODAY).savingsPercent).toBe(35);
  }
});

test("a removed category's past allocation goes where its rows went", () => {
  const pets = written("categories", { name: "Pets" });
  const spent = [pets.id, CATEGORY.Health].map((categoryId) =>
    row("2026-04-09", -50_00, "Clinic", { categoryId }),
  );
  const kept = withMonthsKept(applyWrites(start, [pets, ...spent]));
  const book = changed(kept, "delete", "categories", { id: pets.id, moveTo: CATEGORY.Health });
  expect(budgetOfMonth(book, "2026-05", TODAY).allocations.filter(({ amount }) => amount)).toEqual([
    { categoryId: CATEGORY.Health, amount: 3200_00 },
  ]);
});

test("the first plan holds when a new time zone puts today before it", () => {
  const book = choose(start, "2026-03-31", { savingsPercent: 30 });
  expect(["2026-03-31", TODAY].map((day) => budgetFor(book, day).savingsPercent)).toEqual([30, 30]);
});

test("a first plan needs an estimate", () => {
  expect(() => choose(EMPTY_BOOK, TODAY, { savingsPercent: 30 })).toThrow("monthly income");
});
