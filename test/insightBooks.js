// Steady lives for insight tests, to which a test adds the one thing that should stand out.
import { dayIn, monthsEndingWith } from "../utils/calendar.js";
import { showMoney } from "../utils/money.js";
import { bookOf } from "./books.js";
import { bankAccount, pay, plan, TODAY } from "./budgetBooks.js";

export const money = (amount, options) => showMoney(amount, "USD", options);

export function buy(date, amount, merchant, category, fields) {
  return [date, -amount, merchant, { category, ...fields }];
}

/** Pay of 4,000, rent of 1,200, and 520 of groceries and dining: 377 of it by the 20th. */
export function steadyMonth(month) {
  const on = (day) => dayIn(month, day);
  // The same price on the same day of every month would be a bill.
  const wobble = Number(month.slice(5)) * 1_01;
  return [
    pay(on(1), 4000_00),
    buy(on(2), 1200_00, "Oak Lettings", "Housing"),
    buy(on(3), 60_00 + wobble, "Greenway", "Groceries"),
    buy(on(8), 140_00 - 3 * wobble, "Greenway", "Groceries"),
    buy(on(17), 97_00 + 2 * wobble, "Greenway", "Groceries"),
    buy(on(22), 50_00 + 4 * wobble, "Greenway", "Groceries"),
    buy(on(27), 53_00 - 4 * wobble, "Greenway", "Groceries"),
    ...[4, 9, 13, 19, 23, 28].map((day) => buy(on(day), 20_00, "Elm Diner", "Dining")),
  ];
}

/** Steady months from January through `today`, and the extra rows. */
export function steadyBook(extra = [], today = TODAY) {
  const steady = monthsEndingWith("2026-06", 6).flatMap(steadyMonth);
  const rows = [...steady.filter(([date]) => date <= today), ...extra];
  return bookOf(plan(), bankAccount(rows, { spans: [["2026-01-01", today]] }));
}
