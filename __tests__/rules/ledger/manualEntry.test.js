import { randomUUID } from "node:crypto";
import { bookOf, row, written } from "../../../test/books.js";
import {
  blankEntry,
  CASH,
  changedRowFields,
  entryOf,
  newRowFields,
} from "../../../utils/ledger/manualEntry.js";

const TODAY = "2026-03-04";
const NOW = "2026-03-04T21:40:00.000Z";
const SAVINGS_ID = randomUUID();
const book = bookOf(written("linked-accounts", { id: SAVINGS_ID, name: "Pot", type: "savings" }));

function fieldsFor(entry) {
  return newRowFields(book, { ...blankEntry(TODAY), amount: "12,50", ...entry }, TODAY, NOW);
}

test.each([
  [{ kind: "expense" }, { type: "expense", amount: -12_50 }],
  [{ kind: "refund" }, { type: "expense", amount: 12_50 }],
  [{ kind: "income" }, { type: "income", amount: 12_50 }],
  [{ kind: "saving" }, { type: "saving", amount: -12_50 }],
  [
    { kind: "saving", accountId: SAVINGS_ID },
    { type: "saving", amount: 12_50 },
  ],
])("%j takes its sign from its kind", (entry, expected) => {
  expect(fieldsFor(entry)).toMatchObject(expected);
});

test("only an entry for today has a known time", () => {
  expect(fieldsFor({})).toMatchObject({ postedAt: NOW, timeKnown: true });
  expect(fieldsFor({ date: "2026-03-03" })).not.toHaveProperty("timeKnown");
});

test.each(["", "0", "-5"])("the amount %j is refused", (amount) => {
  expect(() => fieldsFor({ amount })).toThrow(/^Enter an amount/);
});

test("an edit holds only what changed, and a withdrawal stays one", () => {
  const { record } = row(TODAY, 50_00, "Jar", { type: "saving", postedAt: NOW, timeKnown: true });
  const edited = (fields) => changedRowFields(book, { ...entryOf(record), ...fields }, record);
  expect(edited({})).toEqual({});
  expect(edited({ amount: "60" })).toEqual({ amount: 60_00 });
  expect(edited({ date: "2026-03-01" })).toEqual({
    date: "2026-03-01",
    postedAt: null,
    timeKnown: false,
  });
});

test("cash is a choice of account, and can be taken back", () => {
  expect(fieldsFor({ accountId: CASH })).toMatchObject({ accountId: null, cash: true });
  const { record } = row(TODAY, -5_00, "Kiosk", { cash: true });
  const edited = (fields) => changedRowFields(book, { ...entryOf(record), ...fields }, record);
  expect([edited({}), edited({ accountId: null })]).toEqual([{}, { cash: false }]);
});
