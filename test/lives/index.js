// Simulated members, for tests and for measuring the bill detector and the forecast.
import { billFrom, suggestedBills } from "../../utils/bills/index.js";
import {
  dayIn,
  dayOfMonth,
  daysApart,
  monthOf,
  shiftDay,
  weekdayOf,
} from "../../utils/calendar.js";
import { bookOf, row, written } from "../books.js";
import { diceFor } from "./dice.js";
import { purchasesOf } from "./everyday.js";
import { obligationsOf } from "./obligations.js";

const FIRST_DAY = "2024-01-01";
const LAST_DAY = "2026-04-30";

function pay(date, amount, merchant = "Northwind Payroll") {
  return { date, amount: Math.round(amount), merchant };
}

function monthlyPay(dice, days) {
  const salary = dice.around(4400_00, 0.1);
  const beforeWeekend = (day) => shiftDay(day, -Math.max(0, weekdayOf(day) - 4));
  return days
    .filter((day) => dayOfMonth(day) === 25)
    .map((day) => pay(beforeWeekend(day), salary * (day >= "2025-04" ? 1.04 : 1)));
}

function fortnightlyPay(dice, days) {
  const wage = dice.around(2050_00, 0.1);
  const phase = dice.pick([4, 11]);
  return days.filter((_, at) => at % 14 === phase).map((day) => pay(day, dice.around(wage, 0.04)));
}

function invoices(dice, days) {
  const clients = ["Alder Studio", "Brook & Vale", "Cobalt Labs"];
  return days
    .filter((day) => weekdayOf(day) < 5 && dice.chance(0.11))
    .map((day) => pay(day, dice.around(1750_00, 0.55), dice.pick(clients)));
}

const INCOMES = {
  salaried: monthlyPay,
  fortnightly: fortnightlyPay,
  freelancer: invoices,
  joiner: monthlyPay,
};

export const LIFE_KINDS = Object.keys(INCOMES);

/**
 * 28 months of one member, who saves 20%. The joiner's history starts in the middle of a month, three
 * weeks or so before the first day that is judged. `bills` is the truth, and `billOf` maps a row's id to its bill's name.
 */
export function lifeOf(kind, seed) {
  const dice = diceFor(`${kind}:${seed}`);
  const dayCount = daysApart(FIRST_DAY, LAST_DAY) + 1;
  const days = Array.from({ length: dayCount }, (_, at) => shiftDay(FIRST_DAY, at));
  const from = kind === "joiner" ? dayIn("2025-03", dice.whole(12, 22)) : FIRST_DAY;
  const { bills, payments } = obligationsOf(dice, FIRST_DAY, dayCount);
  const accountId = dice.id();
  const billOf = new Map();
  const rows = [...INCOMES[kind](dice, days), ...payments, ...purchasesOf(dice, days)]
    .filter(({ date }) => date >= from && date <= LAST_DAY)
    .map(({ date, amount, merchant, category, bill }) => {
      const id = dice.id();
      if (bill) billOf.set(id, bill);
      return row(date, amount, merchant, { id, category, accountId, source: "feed" });
    });
  const setUp = [
    written("linked-accounts", {
      id: accountId,
      name: "Everyday",
      type: "checking",
      live: true,
      covered: [{ from, through: from }],
    }),
    written("budget-plans", {
      periodStart: `${monthOf(from)}-01`,
      incomeEstimate: 4400_00,
      savingsPercent: 20,
      joinedOn: from,
    }),
  ];
  return {
    from,
    through: LAST_DAY,
    accountId,
    bills,
    billOf,
    rows,
    setUp,
    /** What the member's phone holds at the end of a day. */
    bookOn: (day) =>
      bookOf(
        setUp,
        rows.filter(({ record }) => record.date <= day),
      ),
  };
}

/** The writes of a member who sets aside every bill that is suggested on a day. */
export function answersOn(book, day) {
  return suggestedBills(book, day).map((repeat) => written("bills", billFrom(repeat, "set_aside")));
}
