import { withProgress } from "../../habits/ledgers.js";
import { declareType } from "../declare.js";
import { day, flag, id, instant, name, oneOf, optional, positiveAmount } from "../fields.js";
import { withTime } from "./moments.js";

/** `saved` and the status "reached" follow from the contributions, and are never stored. */
export const goals = declareType({
  type: "goals",
  label: "goal",
  fields: {
    name,
    target: positiveAmount,
    dueDate: optional(day),
    status: oneOf(["active", "reached", "archived"]).default("active"),
    sample: flag,
  },
  money: ["target", "saved"],
  serverOnly: ["sample"],
  removesWith: { "goal-contributions": "goalId" },
  complete: (input) => (input.status === "reached" ? { ...input, status: "active" } : input),
  presentReads: ["goal-contributions"],
  present: withProgress,
});

export const goalContributions = declareType({
  type: "goal-contributions",
  label: "contribution",
  fields: { goalId: id, amount: positiveAmount, at: instant, impulseEventId: optional(id) },
  money: ["amount"],
  references: { goalId: "goals", impulseEventId: "impulse-events" },
  complete: withTime,
});
