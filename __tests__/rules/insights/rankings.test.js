import { CATEGORY } from "../../../constants/categories.js";
import { bookOf, changed, row } from "../../../test/books.js";
import { bankAccount, TODAY } from "../../../test/budgetBooks.js";
import { buy, steadyBook } from "../../../test/insightBooks.js";
import {
  categoryRanking,
  latestMonth,
  merchantRanking,
  merchantsToReview,
  mergeCandidates,
  spendingDaysNeeded,
} from "../../../utils/insights/index.js";

const figures = ({ lines }) => lines.map(({ name, spent }) => [name, spent]);

describe("top merchants", () => {
  test("join spellings, are net of refunds, and skip what counts toward nothing", () => {
    const book = bookOf(
      row("2026-06-09", -60_00, "Café Lumen"),
      row("2026-06-03", -40_00, "CAFE LUMEN"),
      row("2026-06-04", 25_00, "cafe-lumen", { category: "Dining" }),
      row("2026-06-05", -25_00, "Tram"),
      row("2026-06-06", -900_00, "Card payment", { transfer: true }),
      row("2026-06-07", -500_00, "Work hotel", { excluded: true }),
      row("2026-06-08", -300_00, "Savings", { type: "saving" }),
    );
    expect(merchantRanking(book, "2026-06", TODAY).lines).toMatchObject([
      { name: "Café Lumen", spent: 75_00, visits: 2, share: 0.75, change: null },
      { name: "Tram", spent: 25_00, visits: 1, share: 0.25 },
    ]);
  });

  test("a refund of last month's purchase does not lift a share past the whole", () => {
    const book = bookOf(
      row("2026-06-02", 80_00, "Shoes", { category: "Shopping" }),
      row("2026-06-03", -100_00, "Greenway"),
    );
    const { total, lines } = merchantRanking(book, "2026-06", TODAY);
    expect([total, lines.map(({ share }) => share)]).toEqual([20_00, [1, 0]]);
  });

  test("a running month is held against the same day of last month, a closed one against all", () => {
    const book = steadyBook([buy("2026-06-11", 15_00, "Elm Diner", "Dining")]);
    const diner = (month) => merchantRanking(book, month, TODAY).lines.at(-1);
    expect(diner("2026-06")).toMatchObject({ spent: 95_00, change: 15_00 });
    expect(diner("2026-05")).toMatchObject({ spent: 120_00, change: 0 });
    expect(diner("2026-01").change).toBeNull();
  });

  test("a statement that ends mid-month is compared up to its last day", () => {
    const ranking = merchantRanking(steadyBook([], "2026-05-14"), "2026-05", TODAY);
    expect(ranking.against).toMatchObject({ month: "2026-04", throughDay: 14 });
    expect(ranking.lines.map(({ change }) => change)).toEqual([0, -2_02, 0]);
  });

  test("everyday leaves the landlord out, and the total is of every merchant", () => {
    const top = (everyday) =>
      merchantRanking(steadyBook(), "2026-06", TODAY, { everyday, limit: 1 });
    expect(figures(top(false))).toEqual([["Oak Lettings", 1200_00]]);
    expect(top(true)).toMatchObject({ total: 377_00, count: 2, lines: [{ name: "Greenway" }] });
  });

  test("open on the newest month with spending", () => {
    expect(latestMonth(steadyBook([], "2026-04-30"), TODAY)).toBe("2026-04");
    expect(latestMonth(bookOf(row("2026-09-01", -5_00)), TODAY)).toBe("2026-06");
  });
});

test("a split counts each part in its own category, down to the merchant", () => {
  const splits = [{ categoryId: CATEGORY.Health, amount: -30_00 }];
  const book = bookOf(row("2026-06-03", -100_00, "Greenway", { category: "Groceries", splits }));
  expect(figures(categoryRanking(book, "2026-06", TODAY))).toEqual([
    ["Groceries", 70_00],
    ["Health", 30_00],
  ]);
  const inHealth = merchantRanking(book, "2026-06", TODAY, { categoryId: CATEGORY.Health });
  expect(figures(inHealth)).toEqual([["Greenway", 30_00]]);
});

describe("the 14-day rule", () => {
  const statement = (from, through) =>
    bookOf(bankAccount([buy(through, 5_00, "Tram", "Transport")], { spans: [[from, through]] }));

  test.each([
    ["no data", bookOf(), 14],
    ["a first entry today", bookOf(row(TODAY, -5_00)), 13],
    ["a first entry nine days ago", bookOf(row("2026-06-11", -5_00)), 4],
    ["an entry dated ahead", bookOf(row("2026-08-01", -5_00)), 14],
    ["an old statement of ten days", statement("2025-02-25", "2025-03-06"), 4],
    ["a statement across the month's turn", statement("2026-05-20", "2026-06-02"), 0],
  ])("%s", (_, book, needed) => expect(spendingDaysNeeded(book, TODAY)).toBe(needed));
});

describe("tidying", () => {
  const book = bookOf(
    row("2026-05-03", -30_00, "Zed Kiosk"),
    row("2026-06-03", -30_00, "Zed Kiosk"),
    row("2026-06-04", -45_00, "Zedkiosk North"),
    row("2026-06-05", -99_00, "Chosen", { categoryUserSet: true }),
    row("2026-06-06", -500_00, "Greenway", { category: "Groceries" }),
  );
  const names = (lines) => lines.map(({ name }) => name);
  const rule = (from, fields) => changed(from, "create", "merchant-rules", fields);

  test("the review list is what was left in Other, biggest first, until it is answered", () => {
    expect(names(merchantsToReview(book))).toEqual(["Zed Kiosk", "Zedkiosk North"]);
    const kept = rule(book, { merchant: "Zed Kiosk", categoryId: CATEGORY.Other });
    expect(names(merchantsToReview(kept))).toEqual(["Zedkiosk North"]);
  });

  test("a merge offers similar names first and joins the figures", () => {
    expect(names(mergeCandidates(book, "Zedkiosk North"))).toEqual([
      "Zed Kiosk",
      "Greenway",
      "Chosen",
    ]);
    const merged = rule(book, { merchant: "Zedkiosk North", renameTo: "Zed Kiosk" });
    expect(figures(merchantRanking(merged, "2026-06", TODAY))).toContainEqual(["Zed Kiosk", 75_00]);
  });

  test("a rename can be taken back", () => {
    const renamed = rule(book, { merchant: "Greenway", renameTo: "The Grocer" });
    const updatedAt = "2026-06-20T10:00:00.000Z";
    const back = rule(renamed, { merchant: "The Grocer", renameTo: "Greenway", updatedAt });
    expect(merchantRanking(back, "2026-06", TODAY).lines[0].name).toBe("Greenway");
  });
});
