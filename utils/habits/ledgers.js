// A goal's savings and the reserve's balance are sums of ledger rows, so two phones never fight over them.
import { groupBy, sumOf } from "../collections.js";
import { recordsOf } from "../records/book.js";
import { oncePerObject } from "../remember.js";

export const RESERVE_TYPES = ["reserve-entries", "reward-payouts"];

const byGoal = oncePerObject((contributions) => groupBy(contributions, ({ goalId }) => goalId));
const paidLogIds = oncePerObject((payouts) => new Set(payouts.map((each) => each.habitLogId)));

function sumOfAmounts(rows) {
  return sumOf(rows, ({ amount }) => amount);
}

/** Newest first. */
export function contributionsTo(book, goalId) {
  return byGoal(recordsOf(book, "goal-contributions")).get(goalId) ?? [];
}

/** The goal with `saved`, and with the status "reached" while that meets its target. */
export function withProgress(goal, book) {
  const saved = sumOfAmounts(contributionsTo(book, goal.id));
  const isReached = goal.status === "active" && saved >= goal.target;
  return { ...goal, saved, status: isReached ? "reached" : goal.status };
}

export function reserveBalance(book) {
  const [setAside, paid] = RESERVE_TYPES.map((type) => sumOfAmounts(recordsOf(book, type)));
  return setAside - paid;
}

export function isCashedIn(book, habitLogId) {
  return paidLogIds(recordsOf(book, "reward-payouts")).has(habitLogId);
}
