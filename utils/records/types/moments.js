// What a member notes at one moment: a check-in, or an urge to buy.
import { z } from "zod";
import { MOOD_NAMES, MOOD_TAGS } from "../../../constants/checkIns.js";
import { putting, recordsOf } from "../book.js";
import { declareType } from "../declare.js";
import * as field from "../fields.js";
import { memberDay } from "./profiles.js";

const mood = field.wholeNumber(1, MOOD_NAMES.length);

/** A `complete` for types with `at`: a new record without one happened when it was made. */
export function withTime(input, { before, at }) {
  return before ? input : { at, ...input };
}

function withTimeAndDay(input, context) {
  const timed = withTime(input, context);
  const at = field.instant.safeParse(timed.at).data;
  return at ? { date: memberDay(context.book, at), ...timed } : timed;
}

export const checkIns = declareType({
  type: "check-ins",
  label: "check-in",
  fields: {
    at: field.instant,
    date: field.day,
    mood,
    tags: z
      .array(field.oneOf(MOOD_TAGS), "Give a list of tags.")
      .overwrite((tags) => [...new Set(tags)])
      .default([]),
    sample: field.flag,
  },
  serverOnly: ["sample"],
  complete: withTimeAndDay,
});

export const impulseEvents = declareType({
  type: "impulse-events",
  label: "impulse",
  fields: {
    at: field.instant,
    date: field.day,
    amount: field.optional(field.positiveAmount),
    note: field.note,
    mood,
    outcome: field.oneOf(["redirected", "purchased", "dismissed"]),
  },
  money: ["amount"],
  reads: ({ action }) => (action === "delete" ? ["goal-contributions"] : []),
  complete: withTimeAndDay,
  followUps: (event, { book, before }) =>
    event
      ? []
      : recordsOf(book, "goal-contributions")
          .filter(({ impulseEventId }) => impulseEventId === before.id)
          .map((each) => putting("goal-contributions", { ...each, impulseEventId: null })),
});
