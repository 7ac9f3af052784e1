import { bandOf } from "../../habits/bands.js";
import { declareType } from "../declare.js";
import { day, flag, name, oneOf, wholeNumber } from "../fields.js";

/** Dated by the waking day. A sample night never takes the place of the member's own. */
export const sleepNights = declareType({
  type: "sleep-nights",
  label: "night",
  fields: {
    date: day,
    minutesAsleep: wholeNumber(0, 24 * 60),
    source: name.default("manual"),
    sample: flag,
  },
  serverOnly: ["sample"],
  fixed: ["date"],
  naturalKey: ({ date, sample }) => (sample ? `sample/${date}` : date),
});

export const readinessScores = declareType({
  type: "readiness-scores",
  label: "readiness score",
  fields: { date: day, score: wholeNumber(0, 100), band: oneOf(["low", "steady", "ready"]) },
  serverOnly: ["band"],
  fixed: ["date"],
  naturalKey: ({ date }) => date,
  complete: (input) =>
    typeof input.score === "number" ? { ...input, band: bandOf(input.score) } : input,
});
