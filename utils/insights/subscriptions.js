import { CASH_MACHINE } from "../../constants/merchants.js";
import { detectRepeats, HOUSEHOLD_CATEGORIES, standingsWith } from "../bills/index.js";
import { sumOf } from "../collections.js";
import { roundHalfAway } from "../money.js";

/**
 * The latest change of a price that had been steady, as `{ from, to, date }`, if it was a rise. A
 * bill that varies every time has no price to rise.
 */
export function priceRiseOf({ payments }) {
  const to = -payments.at(-1).amount;
  let at = payments.length - 1;
  while (at > 0 && payments[at - 1].amount === -to) at -= 1;
  if (at < 2 || payments[at - 1].amount !== payments[at - 2].amount) return null;
  const from = -payments[at - 1].amount;
  return to > from ? { from, to, date: payments[at].date } : null;
}

/** The running repeats, less cash withdrawals and those that the member said are not bills. */
export function runningRepeats(book, today) {
  const dismissed = new Set(
    standingsWith("dismissed", book, today).flatMap(({ payments }) => payments),
  );
  return detectRepeats(book, today).filter(
    ({ merchant, payments }) => merchant !== CASH_MACHINE && !dismissed.has(payments.at(-1)),
  );
}

function groupOf(lines) {
  const sum = (field) => sumOf(lines, (line) => line[field]);
  return { lines, monthlyCost: sum("monthlyCost"), yearlyCost: sum("yearlyCost") };
}

/** `{ subscriptions, household }`, each `{ lines, monthlyCost, yearlyCost }`, dearest first. */
export function repeatingCosts(book, today) {
  const lines = runningRepeats(book, today).map((repeat) => ({
    ...repeat,
    monthlyCost: roundHalfAway(repeat.yearlyCost / 12),
    rise: priceRiseOf(repeat),
  }));
  return {
    subscriptions: groupOf(lines.filter(({ categoryId }) => !HOUSEHOLD_CATEGORIES.has(categoryId))),
    household: groupOf(lines.filter(({ categoryId }) => HOUSEHOLD_CATEGORIES.has(categoryId))),
  };
}
