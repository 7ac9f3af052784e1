// Every figure is the sum of the rows behind it, and the screens agree with each other.
import fc from "fast-check";
import { CATEGORY } from "../../../constants/categories.js";
import { bookOf } from "../../../test/books.js";
import { anyLife, TODAY } from "../../../test/budgetBooks.js";
import { money } from "../../../test/insightBooks.js";
import { budgetFor } from "../../../utils/budget/index.js";
import { monthsEndingWith } from "../../../utils/calendar.js";
import { sumOf } from "../../../utils/collections.js";
import * as insights from "../../../utils/insights/index.js";
import { filteredRows, totalsByKind } from "../../../utils/ledger/listing.js";
import { recordsIn, recordsOf } from "../../../utils/records/book.js";

const MONTHS = monthsEndingWith("2026-06", 5);

function withSplitsAndTransfers(write, index) {
  const { record } = write;
  if (write.type !== "transactions" || record.type !== "expense") return write;
  const part = { categoryId: CATEGORY.Health, amount: Math.trunc(record.amount / 3) };
  const splits = index % 4 === 0 && part.amount !== 0 ? [part] : [];
  return { ...write, record: { ...record, splits, transfer: index % 11 === 0 } };
}

function holdsForAnyBook(check) {
  const anyBook = anyLife(TODAY).map((writes) => bookOf(writes.map(withSplitsAndTransfers)));
  fc.assert(fc.property(anyBook, check), { seed: 2026, numRuns: 60 });
}

const spentOn = (lines) => sumOf(lines, ({ spent }) => spent);

// Deliberately not the app's own counting.
function spentByHand(book, month) {
  const counts = (row) => row.type === "expense" && !row.transfer && !row.excluded;
  return 0 - sumOf(recordsIn(book, "transactions", month).filter(counts), (row) => row.amount);
}

test("a month is its categories, a category its merchants, and a merchant its rows", () => {
  holdsForAnyBook((book) => {
    for (const month of MONTHS) {
      const categories = insights.categoryRanking(book, month, TODAY);
      expect(spentOn(categories.lines)).toBe(spentByHand(book, month));
      expect(spentOn(insights.merchantRanking(book, month, TODAY).lines)).toBe(categories.total);
      for (const { key: categoryId, spent } of categories.lines) {
        const { lines } = insights.merchantRanking(book, month, TODAY, { categoryId });
        expect(spentOn(lines)).toBe(spent);
        for (const line of lines) expect(insights.totalOf(line.rows, categoryId)).toBe(line.spent);
      }
    }
  });
});

test("every merchant's figure is the total of the list that it opens", () => {
  holdsForAnyBook((book) => {
    const accountId = recordsOf(book, "linked-accounts")[0]?.id;
    const scopes = [{}, { everyday: true }, { accountId }, { categoryId: CATEGORY.Health }];
    for (const month of MONTHS) {
      for (const scope of scopes) {
        for (const { name, spent } of insights.merchantRanking(book, month, TODAY, scope).lines) {
          const rows = filteredRows(book, TODAY, {
            ...scope,
            month,
            type: "expense",
            merchant: name,
          });
          expect(totalsByKind(book, rows, scope.categoryId).expense).toBe(spent);
        }
      }
    }
  });
});

test("the trend agrees with the rows, with the budget, and with its own filters", () => {
  holdsForAnyBook((book) => {
    const { months } = insights.spendingTrend(book, TODAY, { count: "all" });
    for (const { month, spent } of months) expect(spent ?? 0).toBe(spentByHand(book, month));
    const running = months.find(({ state }) => state === "running");
    const budget = budgetFor(book, TODAY);
    if (running)
      expect([running.spent, running.allowance]).toEqual([budget.spent, budget.spendable]);
    for (const { id: accountId } of recordsOf(book, "linked-accounts")) {
      for (const { month, spent } of insights.spendingTrend(book, TODAY, { accountId }).months) {
        expect(spent ?? 0).toBe(insights.categoryRanking(book, month, TODAY, { accountId }).total);
      }
    }
  });
});

test("a merchant's page adds up to its chart and agrees with the month's list", () => {
  holdsForAnyBook((book) => {
    const { months, spent } = insights.merchantProfile(book, "Market", TODAY);
    expect(sumOf(months, (month) => month.spent ?? 0)).toBe(spent);
    for (const each of months) {
      const { lines } = insights.merchantRanking(book, each.month, TODAY);
      expect(lines.find(({ name }) => name === "Market")?.spent ?? 0).toBe(each.spent ?? 0);
    }
  });
});

test("shares stay within the whole, buckets equal their rows, and no sentence is garbled", () => {
  holdsForAnyBook((book) => {
    for (const month of MONTHS) {
      const shares = insights.merchantRanking(book, month, TODAY).lines.map(({ share }) => share);
      expect(sumOf(shares)).toBeLessThan(1 + 1e-9);
      const { findings, throughDay } = insights.whatChanged(book, month, TODAY);
      const texts = findings.map((finding) => insights.findingText(finding, throughDay, money));
      expect(JSON.stringify(texts)).not.toMatch(/NaN|undefined|null|∞/);
    }
    const { weekday, payday } = insights.spendingTimes(book, TODAY);
    for (const { rows, spent } of [...weekday.buckets, ...payday.buckets]) {
      expect(insights.totalOf(rows)).toBe(spent);
    }
  });
});
