import { bookOf, changed, row, written } from "../../test/books.js";
import { monthTotals, savedInMonth } from "../../utils/ledger/monthTotals.js";
import { pairCandidates } from "../../utils/ledger/pairing.js";
import { findRecord } from "../../utils/records/book.js";

const [checking, savings, card] = ["checking", "savings", "credit"].map((type) =>
  written("linked-accounts", { name: type, type }),
);
const out = row("2026-03-02", -200_00, "Move", { accountId: checking.id });
const toCard = row("2026-03-09", 200_00, "Move", { accountId: card.id, category: "Other" });
const toSavings = row("2026-03-03", 200_00, "Move", { accountId: savings.id, type: "saving" });
const tooLate = row("2026-03-28", 200_00, "Move", { accountId: card.id, category: "Other" });
const apart = bookOf(checking, savings, card, out, toCard, toSavings);

const edit = (book, { id }, fields) => changed(book, "edit", "transactions", { id, ...fields });
const read = (book, { id }) => findRecord(book, "transactions", id);

test("offers opposite amounts in other accounts, nearest first", () => {
  const book = bookOf(checking, savings, card, out, toCard, toSavings, tooLate);
  expect(pairCandidates(book, out.record).map(({ id }) => id)).toEqual([toSavings.id, toCard.id]);
});

test("pairing with a card row makes both a transfer, and unpairing undoes both", () => {
  const paired = edit(apart, out, { pairId: toCard.id });
  expect(read(paired, out)).toMatchObject({ transfer: true, pairId: toCard.id });
  expect(read(paired, toCard)).toMatchObject({ transfer: true, pairId: out.id });
  for (const fields of [{ pairId: null }, { transfer: false }]) {
    const unpaired = edit(paired, toCard, fields);
    const alone = { transfer: false, pairId: null, transferUserSet: true };
    expect([read(unpaired, out), read(unpaired, toCard)]).toMatchObject([alone, alone]);
  }
});

test("a savings move counts once, paired or unpaired", () => {
  const paired = edit(apart, out, { pairId: toSavings.id });
  expect(savedInMonth(paired, "2026-03")).toBe(200_00);
  expect(read(paired, out)).toMatchObject({ type: "saving", transfer: false });
  const unpaired = edit(paired, toSavings, { pairId: null });
  expect(savedInMonth(unpaired, "2026-03")).toBe(200_00);
  expect(read(unpaired, out).type).toBe("expense");
});

test("pairing with another row frees the first partner", () => {
  const book = edit(edit(apart, out, { pairId: toSavings.id }), toCard, { pairId: out.id });
  expect(read(book, toSavings).pairId).toBeNull();
  expect(read(book, out).pairId).toBe(toCard.id);
});

test("refuses a partner that is not the opposite amount in another account", () => {
  expect(() => edit(apart, toCard, { pairId: toSavings.id })).toThrow("opposite amount");
});

test("deleting a row, or changing its amount, frees its partner", () => {
  const paired = edit(apart, out, { pairId: toCard.id });
  const deleted = changed(paired, "delete", "transactions", { id: toCard.id });
  for (const book of [deleted, edit(paired, toCard, { amount: 5_00 })]) {
    expect(read(book, out)).toMatchObject({ transfer: false, pairId: null });
  }
});

test("deleting a card with its history makes its payments spending again", () => {
  const paired = edit(apart, out, { pairId: toCard.id });
  const book = changed(paired, "delete", "linked-accounts", { id: card.id });
  expect(monthTotals(book, "2026-03").spent).toBe(200_00);
});
