import { momentLabel } from "../../utils/dateLabels.js";
import { accountFlow, dataThrough, spanLabel } from "../../utils/ledger/accountStanding.js";
import { applyWrites, EMPTY_BOOK, putting } from "../../utils/records/book.js";

const TODAY = "2026-03-20";

test("an account's month counts its own rows only, transfers included", () => {
  const rows = [
    { accountId: "a", date: "2026-03-01", amount: 200000 },
    { accountId: "a", date: "2026-03-02", amount: -1250 },
    { accountId: "a", date: "2026-03-03", amount: -50000, transfer: true },
    { accountId: "a", date: "2026-02-28", amount: -700 },
    { accountId: "b", date: "2026-03-03", amount: 50000, transfer: true },
  ];
  const writes = rows.map((row, index) => putting("transactions", { id: `${index}`, ...row }));
  expect(accountFlow(applyWrites(EMPTY_BOOK, writes), "a", "2026-03")).toEqual({
    moneyIn: 200000,
    moneyOut: 51250,
  });
});

test("data reaches today only while a feed is live", () => {
  const covered = [{ from: "2026-01-01", through: "2026-02-10" }];
  expect(dataThrough({ covered, live: false }, TODAY)).toBe("2026-02-10");
  expect(dataThrough({ covered, live: true }, TODAY)).toBe(TODAY);
  expect(dataThrough({ covered: [], live: false }, TODAY)).toBeNull();
});

test.each([
  ["2026-01-03", "2026-01-15", "3 Jan – 15 Jan"],
  ["2025-01-03", "2025-01-15", "3 Jan – 15 Jan 2025"],
  ["2025-12-03", "2026-01-15", "3 Dec 2025 – 15 Jan 2026"],
  ["2026-01-03", "2026-01-03", "3 Jan"],
])("%s to %s reads %s", (from, through, label) => {
  expect(spanLabel({ from, through }, TODAY)).toBe(label);
});

test("a moment is told on the member's own clock", () => {
  expect(momentLabel("2026-03-20T01:05:00Z", "America/New_York", TODAY)).toBe("Yesterday at 21:05");
});
