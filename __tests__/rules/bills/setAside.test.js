import { randomUUID } from "node:crypto";
import { CATEGORY } from "../../../constants/categories.js";
import { plan } from "../../../test/budgetBooks.js";
import { billsInMonth, billStandings } from "../../../utils/bills/index.js";
import { budgetFor } from "../../../utils/budget/index.js";
import { bookOf, changed, row, written } from "../../../test/books.js";

const PLAN = plan();

const bill = (fields) =>
  written("bills", {
    merchant: "Oakwood",
    amount: 1500_00,
    dueDate: "2026-04-28",
    categoryId: CATEGORY.Housing,
    ...fields,
  });
const rent = (date, amount = 1500_00, fields) =>
  row(date, -amount, "Oakwood", { category: "Housing", ...fields });
const expensesOn = (day, ...writes) => budgetFor(bookOf(PLAN, ...writes), day).monthExpenses;
const dueOn = (day, ...writes) => billsInMonth(bookOf(...writes), day).due.map(({ date }) => date);

test("with rent set aside the 27th offers 77, not 452", () => {
  const spent = row("2026-04-10", -1392_00);
  expect(budgetFor(bookOf(PLAN, spent), "2026-04-27").remainingToday).toBe(452_00);
  expect(budgetFor(bookOf(PLAN, spent, bill()), "2026-04-27").remainingToday).toBe(77_00);
});

test("a bill counts from the 1st, and once only at the amount really paid", () => {
  expect(expensesOn("2026-04-01", bill())).toBe(1500_00);
  expect(expensesOn("2026-04-29", bill(), rent("2026-04-27", 1540_00))).toBe(1540_00);
  expect(expensesOn("2026-05-02", bill(), rent("2026-04-27", 1540_00))).toBe(1540_00);
});

test("paid early across the month's edge, it counts in the month that it is due", () => {
  const writes = [bill({ dueDate: "2026-04-01" }), rent("2026-04-01"), rent("2026-04-29")];
  expect(expensesOn("2026-04-30", writes)).toBe(1500_00);
  expect(expensesOn("2026-05-01", writes)).toBe(1500_00);
  expect(dueOn("2026-05-01", writes)).toEqual([]);
});

test("paid late across the month's edge, it does not count a second time", () => {
  const writes = [bill(), rent("2026-03-28")];
  expect(expensesOn("2026-04-30", writes)).toBe(1500_00);
  expect(expensesOn("2026-05-01", writes)).toBe(1500_00);
  expect(expensesOn("2026-05-04", writes, rent("2026-05-03"))).toBe(1500_00);
});

test("a weekly bill is due on each of its days, and the 31st on a short month's last", () => {
  const weekly = bill({ cadence: "weekly", dueDate: "2026-04-03" });
  expect(dueOn("2026-05-01", weekly)).toHaveLength(5);
  expect(dueOn("2026-02-01", bill({ dueDate: "2026-01-31" }))).toEqual(["2026-02-28"]);
});

test("nothing is owed before the first due date, when skipped or when dismissed", () => {
  expect(dueOn("2026-03-05", bill())).toEqual([]);
  expect(dueOn("2026-04-05", bill({ skippedThrough: "2026-04-28" }))).toEqual([]);
  expect(dueOn("2026-05-05", bill({ skippedThrough: "2026-04-28" }))).toEqual(["2026-05-28"]);
  expect(dueOn("2026-04-05", bill({ status: "dismissed" }))).toEqual([]);
});

describe("a typed name that the bank does not use", () => {
  const power = (fields) =>
    bill({ merchant: "Electricity", amount: 90_00, categoryId: CATEGORY.Bills, ...fields });

  test("is matched by amount and date", () => {
    expect(dueOn("2026-04-29", bill({ merchant: "Rent" }), rent("2026-04-27"))).toEqual([]);
    expect(
      dueOn("2026-04-29", power(), row("2026-04-29", -104_37, "City Power", { category: "Bills" })),
    ).toEqual([]);
  });

  test("is not settled by a purchase of the same amount, or by another bill's payment", () => {
    const shop = row("2026-04-28", -90_00, "Greenfield", { category: "Groceries" });
    const fibre = row("2026-04-28", -85_00, "Fibreline", { category: "Bills" });
    const internet = bill({ merchant: "Internet", amount: 85_00, categoryId: CATEGORY.Bills });
    const { due } = billsInMonth(bookOf(power(), internet, shop, fibre), "2026-04-29");
    expect(due.map((each) => each.bill.merchant)).toEqual(["Electricity"]);
  });

  test("follows the payee once the member names it", () => {
    const fibre = row("2026-04-28", -90_00, "Fibreline", { category: "Bills" });
    expect(dueOn("2026-04-29", power({ payee: "City Power" }), fibre)).toEqual(["2026-04-28"]);
  });
});

test("a bill that stops is released after its grace, lapses, and comes back when paid again", () => {
  const writes = [bill({ dueDate: "2026-04-05" }), rent("2026-03-05")];
  expect(dueOn("2026-04-15", writes)).toEqual(["2026-04-05"]);
  expect(dueOn("2026-04-16", writes)).toEqual([]);
  expect(dueOn("2026-05-01", writes)).toEqual(["2026-05-05"]);
  expect(billStandings(bookOf(writes), "2026-06-01")[0].lapsed).toBe(true);
  expect(dueOn("2026-06-01", writes)).toEqual([]);
  expect(dueOn("2028-06-01", writes)).toEqual([]);
  expect(dueOn("2026-07-01", writes, rent("2026-06-05"))).toEqual(["2026-07-05"]);
});

test("a bill is not given up on while its account's statement is behind", () => {
  const accountId = randomUUID();
  const covered = [{ from: "2026-03-01", through: "2026-03-31" }];
  const account = written("linked-accounts", {
    id: accountId,
    name: "Main",
    type: "checking",
    covered,
  });
  const writes = [
    account,
    bill({ dueDate: "2026-04-05" }),
    rent("2026-03-05", 1500_00, { accountId }),
  ];
  expect(dueOn("2026-06-25", writes)).toEqual(["2026-06-05"]);
});

test("a bill that is never seen, such as one paid in cash, stays counted all month", () => {
  expect(expensesOn("2026-04-30", bill({ dueDate: "2026-04-02" }))).toBe(1500_00);
});

test("one suggestion set aside on two phones counts once", () => {
  expect(expensesOn("2026-04-02", bill({ detected: true }), bill({ detected: true }))).toBe(
    1500_00,
  );
  expect(expensesOn("2026-04-02", bill(), bill())).toBe(3000_00);
});

test("a bill needs a spending category", () => {
  const fields = {
    merchant: "Rent",
    amount: 1,
    dueDate: "2026-04-01",
    categoryId: CATEGORY.Income,
  };
  expect(() => changed(bookOf(), "create", "bills", fields)).toThrow("Choose a spending category.");
});
