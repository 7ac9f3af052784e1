import { bookOf, changed, row } from "../../../test/books.js";
import { bankAccount, pay, plan, TODAY } from "../../../test/budgetBooks.js";
import {
  adjustmentStory,
  basisSource,
  budgetFor,
  extraPaydayNote,
  incomeMonthNote,
  planChange,
} from "../../../utils/budget/index.js";
import { showMoney } from "../../../utils/money.js";

const money = (amount) => showMoney(amount, "USD", { whole: true });
const budgetWith = (...writes) => budgetFor(bookOf(plan(), ...writes), TODAY);
const basisWith = (...writes) => budgetWith(...writes).incomeBasis;
const verdictsOf = (budget) => budget.incomeMonths.map(({ verdict }) => verdict);
const SALARY = [pay("2026-03-26", 4500_00), pay("2026-04-26", 5100_00), pay("2026-05-26", 6000_00)];

describe("the income basis", () => {
  test("is the estimate without history", () => {
    const budget = budgetWith();
    expect(budget).toMatchObject({ incomeBasis: 4000_00, usesEstimate: true, adjusted: false });
    expect(basisSource(budget)).toBe("Your estimate");
  });

  test("is the mean of three completed months, without this one or a fourth", () => {
    const others = [pay("2026-02-26", 100_00), pay("2026-06-01", 9000_00)];
    expect(basisWith(bankAccount(SALARY))).toBe(5200_00);
    expect(basisWith(bankAccount([...SALARY, ...others]))).toBe(5200_00);
  });

  test("skips a part month that missed a payment", () => {
    const days = ["04-16", "05-02", "05-16", "06-02"];
    const rows = days.map((day) => pay(`2026-${day}`, 1800_00));
    const budget = budgetWith(bankAccount(rows, { spans: [["2026-04-09", "2026-06-02"]] }));
    expect(budget.incomeBasis).toBe(3600_00);
    expect(verdictsOf(budget)).toEqual(["uncovered", "missedPayment", "whole"]);
    expect(incomeMonthNote(budget.incomeMonths[1])).toMatch("the 9th to the 30th, with 1 payment.");
  });

  test("counts a covered month without income as zero", () => {
    const budget = budgetWith(
      bankAccount([pay("2026-03-10", 3000_00), pay("2026-05-10", 6000_00)]),
    );
    expect(budget.incomeBasis).toBe(3000_00);
    expect(adjustmentStory(budget, money)).toMatch("No income came in April.");
  });

  test("takes no coverage from a spare account's interest or a typed gift", () => {
    const may = bankAccount([pay("2026-05-26", 6000_00)], { spans: [["2026-05-01", TODAY]] });
    const spare = (amount) =>
      bankAccount(["02-28", "03-31", "04-30"].map((day) => [`2026-${day}`, amount, "Interest"]));
    const gift = row("2026-02-10", 50_00, "Aunt");
    expect([spare(12), spare(300_00), gift].map((more) => basisWith(may, more))).toEqual([
      6000_00, 6000_00, 6000_00,
    ]);
    expect([spare(12), gift].map((alone) => basisWith(alone))).toEqual([4000_00, 4000_00]);
    expect(basisWith(spare(300_00))).toBe(300_00);
  });

  test("does not count a part month without income beside a zero month", () => {
    const rows = [["2026-03-20", -5_00], pay("2026-05-29", 6000_00)];
    expect(verdictsOf(budgetWith(bankAccount(rows)))).toEqual(["noPayment", "whole", "whole"]);
  });

  test.each([
    ["2026-05-04", "2026-05-28", 7000_00],
    ["2026-05-05", "2026-05-28", 4000_00],
    ["2026-05-04", "2026-05-27", 4000_00],
  ])("takes %s to %s as a basis of %i", (from, through, basis) => {
    const account = bankAccount([pay("2026-05-15", 7000_00)], { spans: [[from, through]] });
    expect(basisWith(account)).toBe(basis);
  });

  test("treats a month between two statements as a gap", () => {
    const spans = [
      ["2026-03-01", "2026-03-31"],
      ["2026-05-01", "2026-05-31"],
    ];
    expect(basisWith(bankAccount([SALARY[0], SALARY[2]], { spans }))).toBe(5250_00);
  });

  test("joins statements that each hold only the month's pay", () => {
    const spans = SALARY.map(([date]) => [date, date]);
    expect(basisWith(bankAccount(SALARY, { spans }))).toBe(5200_00);
  });

  test("counts a quiet month's own file as a month without income", () => {
    const rows = [pay("2026-03-10", 3000_00), ["2026-04-12", -5_00], pay("2026-05-10", 6000_00)];
    const spans = rows.map(([date]) => [date, date]);
    expect(basisWith(bankAccount(rows, { spans }))).toBe(3000_00);
  });

  test("does not read a missing statement as missing pay", () => {
    const spans = [
      ["2026-02-15", "2026-04-14"],
      ["2026-05-15", "2026-06-14"],
    ];
    expect(basisWith(bankAccount([SALARY[0], SALARY[2]], { spans }))).toBe(5250_00);
  });

  test("takes no coverage from cards, savings, unpaid accounts or typed purchases", () => {
    const spans = [["2026-01-01", TODAY]];
    const budget = budgetWith(
      bankAccount([["2026-04-03", 9_00, "Cash back"]], { type: "credit", spans }),
      bankAccount([["2026-04-30", 3_00, "Interest"]], { type: "savings", spans }),
      bankAccount([["2026-04-03", -9_00]], { spans }),
      row("2026-03-01", -20_00),
    );
    expect(budget.usesEstimate).toBe(true);
  });

  test("covers manual entries and an active live feed through today", () => {
    const once = [pay("2026-03-02", 9000_00)];
    expect(basisWith(row(...once[0]))).toBe(3000_00);
    expect(basisWith(bankAccount(once, { live: true }))).toBe(3000_00);
    expect(basisWith(bankAccount(once, { live: true, status: "needs_reauth" }))).toBe(4000_00);
  });

  test("leaves out excluded income, transfers and refunds", () => {
    const account = bankAccount([
      ...SALARY,
      ["2026-04-02", 2000_00, "Gift", { excluded: true }],
      ["2026-04-03", 700_00, "From savings", { transfer: true }],
      ["2026-04-04", 80_00, "Shoe Shop", { category: "Shopping" }],
    ]);
    expect(basisWith(account)).toBe(5200_00);
  });

  test("explains a month with three paydays", () => {
    const days = ["03-06", "03-20", "04-03", "04-17", "05-01", "05-15", "05-29"];
    const budget = budgetWith(bankAccount(days.map((day) => pay(`2026-${day}`, 2100_00))));
    const notes = budget.incomeMonths.map((month) => extraPaydayNote(budget, month, money));
    expect(budget.incomeBasis).toBe(4900_00);
    expect(notes).toEqual([null, null, expect.stringMatching(/May had three paydays.*\$700/)]);
  });
});

describe("Budget adjusted", () => {
  const paid = (amount) => row("2026-05-01", amount);
  const choose = (book, choices) =>
    changed(book, "create", "budget-plans", planChange(book, TODAY, choices));

  test.each([
    [4400_00, false],
    [4400_01, true],
    [3600_00, false],
    [3599_99, true],
  ])("at a basis of %i against 4,000 is %s", (amount, adjusted) => {
    expect(budgetWith(paid(amount)).adjusted).toBe(adjusted);
  });

  test("says from what, to what and why", () => {
    expect(adjustmentStory(budgetWith(bankAccount(SALARY)), money)).toBe(
      "Your monthly income rose from your estimate of $4,000 to $5,200. That is your average " +
        "for March, April and May. You now have $4,160 a month to spend.",
    );
  });

  test("outlives a new percentage or estimate, until it is dismissed", () => {
    let book = bookOf(plan(), paid(5000_00));
    book = choose(choose(book, { savingsPercent: 30 }), { incomeEstimate: 5000_00 });
    expect(budgetFor(book, TODAY)).toMatchObject({ adjusted: true, seenBasis: 4000_00 });
    expect(budgetFor(choose(book, { seenBasis: 5000_00 }), TODAY).adjusted).toBe(false);
  });

  test("catches slow drift", () => {
    const raises = [4000, 4150, 4300, 4450, 4600].map((amount, index) =>
      row(`2026-0${index + 1}-01`, amount * 100),
    );
    const book = bookOf(plan(), raises);
    const days = ["2026-04-01", "2026-05-01", "2026-06-01"];
    expect(days.map((day) => budgetFor(book, day).adjusted)).toEqual([false, false, true]);
  });

  test("is not set off by the member's own new estimate", () => {
    const book = choose(bookOf(plan({ seenBasis: 4000_00 })), { incomeEstimate: 9000_00 });
    expect(budgetFor(book, TODAY)).toMatchObject({ incomeBasis: 9000_00, adjusted: false });
  });
});
