import { z } from "zod";
import { LIMITS } from "../../../constants/limits.js";
import { FieldError } from "../../FieldError.js";
import { recordsOf } from "../book.js";
import { declareType } from "../declare.js";
import * as field from "../fields.js";
import { memberDay } from "./profiles.js";

const savingsPercent = field.wholeNumber(0, LIMITS.savingsPercent);

/**
 * What the member chose in one month. A null field keeps the choice of an earlier month, so a phone
 * that is behind never writes an old choice over a newer one.
 */
export const budgetPlans = declareType({
  type: "budget-plans",
  label: "budget",
  fields: {
    periodStart: field.firstOfMonth,
    incomeEstimate: field.optional(field.zeroOrMore),
    savingsPercent: field.optional(savingsPercent),
    /** The income basis that the member last acknowledged. At first it is the estimate. */
    seenBasis: field.optional(field.total),
    /** The day on which the member made their first plan. */
    joinedOn: field.optional(field.day),
    /** Their answer to counting the days before `joinedOn` as already spent. */
    beforeJoining: field.optional(field.oneOf(["counted", "declined"])),
    /** The day on which they last put a month's review away. */
    reviewedOn: field.optional(field.day),
  },
  money: ["incomeEstimate", "seenBasis"],
  fixed: ["periodStart"],
  naturalKey: (plan) => plan.periodStart,
  reads: () => ["budget-plans"],
  complete: (input, { book, at }) =>
    recordsOf(book, "budget-plans").length > 0
      ? input
      : { joinedOn: memberDay(book, at), ...input },
  guard(plan, { book, before }) {
    const others = recordsOf(book, "budget-plans").filter(({ id }) => id !== before?.id);
    if ([plan, ...others].every((each) => (each?.incomeEstimate ?? null) === null)) {
      throw new FieldError("incomeEstimate", "Enter your monthly income.");
    }
  },
});

/** A closed month's budget. The server keeps it, so that later imports don't rewrite the past. */
export const budgetMonths = declareType({
  type: "budget-months",
  label: "month's budget",
  fields: {
    periodStart: field.firstOfMonth,
    savingsPercent,
    incomeBasis: field.total,
    savingsTarget: field.total,
    spendable: field.total,
    allocations: z.array(z.object({ categoryId: field.id, amount: field.total })),
  },
  money: ["incomeBasis", "savingsTarget", "spendable", "allocations"],
  actions: [],
  naturalKey: (month) => month.periodStart,
});
