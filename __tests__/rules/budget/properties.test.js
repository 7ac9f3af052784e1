import fc from "fast-check";
import { HISTORY_MONTHS } from "../../../constants/limits.js";
import { bookOf } from "../../../test/books.js";
import { anyLife, TODAY } from "../../../test/budgetBooks.js";
import { budgetFor, categoryProgress, realityCheck } from "../../../utils/budget/index.js";
import { monthOf, shiftMonth } from "../../../utils/calendar.js";
import { sumOf } from "../../../utils/collections.js";
import { applyWrites, EMPTY_BOOK } from "../../../utils/records/book.js";

function holds(check, ...extras) {
  fc.assert(fc.property(anyLife(TODAY), ...extras, check), { seed: 7301, numRuns: 120 });
}

function numbersIn(value) {
  if (typeof value === "number") return [value];
  return value && typeof value === "object" ? Object.values(value).flatMap(numbersIn) : [];
}

test("the parts add up exactly", () => {
  holds((writes) => {
    const { incomeBasis, savingsTarget, spendable, allocations } = budgetFor(bookOf(writes), TODAY);
    expect(sumOf(allocations, ({ amount }) => amount)).toBe(spendable);
    expect(savingsTarget + spendable).toBe(incomeBasis);
  });
});

test("every figure is a whole number of hundredths, and only spending can be negative", () => {
  holds((writes) => {
    const book = bookOf(writes);
    const budget = budgetFor(book, TODAY);
    const { incomeMonths, spent, monthExpenses, spentToday, spentSoFar, ...rest } = budget;
    const { billsShifted, ...unsigned } = rest;
    const derived = [
      categoryProgress(book, TODAY, budget.allocations),
      realityCheck(book, TODAY, budget),
    ];
    expect(numbersIn([budget, derived]).filter((n) => !Number.isSafeInteger(n))).toEqual([]);
    expect(numbersIn(unsigned).filter((n) => n < 0 || Object.is(n, -0))).toEqual([]);
  });
});

test("the order in which records arrive changes nothing", () => {
  holds((writes, places) => {
    const shuffled = writes
      .map((write) => ({ write, place: places.next().value }))
      .sort((a, b) => a.place - b.place);
    const oneByOne = shuffled.reduce((book, { write }) => applyWrites(book, [write]), EMPTY_BOOK);
    expect(budgetFor(oneByOne, TODAY)).toEqual(budgetFor(bookOf(writes), TODAY));
  }, fc.infiniteStream(fc.nat()));
});

test("months older than those that load first change nothing", () => {
  const oldest = shiftMonth(monthOf(TODAY), 1 - HISTORY_MONTHS);
  holds((writes) => {
    const recent = writes.filter(({ record }) => !(record.date < oldest));
    expect(budgetFor(bookOf(recent), TODAY)).toEqual(budgetFor(bookOf(writes), TODAY));
  });
});

test("saving more never leaves more to spend today", () => {
  holds((writes, percent) => {
    const book = bookOf(writes);
    const at = (savingsPercent) => budgetFor(book, TODAY, { savingsPercent }).remainingToday;
    expect(at(percent + 1)).toBeLessThanOrEqual(at(percent));
  }, fc.nat(79));
});
