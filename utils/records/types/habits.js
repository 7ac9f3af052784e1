import { z } from "zod";
import { FieldError } from "../../FieldError.js";
import { isCashedIn, RESERVE_TYPES, reserveBalance } from "../../habits/ledgers.js";
import { findRecord } from "../book.js";
import { declareType } from "../declare.js";
import { day, flag, id, instant, name, optional, positiveAmount, wholeNumber } from "../fields.js";
import { withTime } from "./moments.js";

export const habits = declareType({
  type: "habits",
  label: "habit",
  fields: {
    name,
    targetPerWeek: wholeNumber(1, 7).default(7),
    rewardLabel: optional(name),
    rewardAmount: optional(positiveAmount),
    archived: flag,
    sample: flag,
  },
  money: ["rewardAmount"],
  serverOnly: ["sample"],
  removesWith: { "habit-logs": "habitId" },
});

export const habitLogs = declareType({
  type: "habit-logs",
  label: "habit's day",
  fields: { habitId: id, date: day, kept: z.boolean("Use true or false.").default(true) },
  fixed: ["habitId", "date"],
  naturalKey: ({ habitId, date }) => `${habitId}/${date}`.toLowerCase(),
  references: { habitId: "habits" },
});

export const reserveEntries = declareType({
  type: "reserve-entries",
  label: "reserve entry",
  fields: { amount: positiveAmount, at: instant },
  money: ["amount"],
  reads: () => RESERVE_TYPES,
  complete: withTime,
  guard(entry, { book, before }) {
    if (reserveBalance(book) + (entry?.amount ?? 0) < (before?.amount ?? 0)) {
      throw new FieldError("amount", "That money has already been paid out as rewards.");
    }
  },
});

function findLog(book, { habitLogId }) {
  return findRecord(book, "habit-logs", id.safeParse(habitLogId).data);
}

function earnedReward(input, { book, before }) {
  const refuse = (message) => new FieldError("habitLogId", message);
  const log = findLog(book, input);
  if (before || isCashedIn(book, log?.id)) throw refuse("Already cashed in");
  const habit = log && findRecord(book, "habits", log.habitId);
  if (!habit) throw refuse("Choose a day on which you kept a habit.");
  if (!log.kept) throw refuse("Keep the habit first, then cash in.");
  if (!habit.rewardAmount) throw refuse("This habit has no reward.");
  if (habit.rewardAmount > reserveBalance(book)) throw refuse("Set aside more first");
  return { amount: habit.rewardAmount, label: habit.rewardLabel ?? habit.name };
}

/**
 * A payout keeps its own amount and label, and outlives its habit and its log. It has no natural
 * key: two phones' payouts would then merge in silence, where the second must be refused.
 */
export const rewardPayouts = declareType({
  type: "reward-payouts",
  label: "payout",
  fields: { habitLogId: id, amount: positiveAmount, label: name, at: instant },
  money: ["amount"],
  serverOnly: ["amount", "label"],
  actions: ["create"],
  references: { habitLogId: "habit-logs" },
  reads: () => ["habits", ...RESERVE_TYPES],
  complete: (input, context) => ({ ...withTime(input, context), ...earnedReward(input, context) }),
});
