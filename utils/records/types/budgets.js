import { z } from "zod";
import { LIMITS } from "../../../constants/limits.js";
import { declareType } from "../declare.js";
import { firstOfMonth, id, optional, total, wholeNumber, zeroOrMore } from "../fields.js";

const savingsPercent = wholeNumber(0, LIMITS.savingsPercent);

/** What the member chose, in force from `periodStart` until a later plan. */
export const budgetPlans = declareType({
  type: "budget-plans",
  label: "budget",
  fields: {
    periodStart: firstOfMonth,
    incomeEstimate: zeroOrMore,
    savingsPercent: savingsPercent.default(20),
    /** The income basis that the member last acknowledged. Null stands for the estimate. */
    seenBasis: optional(total),
  },
  money: ["incomeEstimate", "seenBasis"],
  fixed: ["periodStart"],
  naturalKey: (plan) => plan.periodStart,
});

/** The budget as it last stood in a month, kept so that later imports don't rewrite the past. */
export const budgetMonths = declareType({
  type: "budget-months",
  label: "month's budget",
  fields: {
    periodStart: firstOfMonth,
    savingsPercent,
    incomeBasis: total,
    spendable: total,
    allocations: z.array(z.object({ categoryId: id, amount: total })).max(500),
  },
  money: ["incomeBasis", "spendable", "allocations"],
  fixed: ["periodStart"],
  naturalKey: (month) => month.periodStart,
});
