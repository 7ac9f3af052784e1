import { z } from "zod";
import { LIMITS } from "../../../constants/limits.js";
import { isTimeZone, wallClock } from "../../calendar.js";
import { FieldError } from "../../FieldError.js";
import { monthsOf, recordsOf, removing } from "../book.js";
import { declareType } from "../declare.js";
import { flag, text, wholeNumber } from "../fields.js";

const minuteOfDay = wholeNumber(0, 24 * 60 - 1);
const CURRENCY_CODE = "Use a three-letter currency code, such as USD.";
const ZONE_NAME = "Use a time zone such as Europe/Paris.";

export const profiles = declareType({
  type: "profiles",
  label: "profile",
  fields: {
    name: text(LIMITS.nameLength).default(""),
    currency: z
      .string(CURRENCY_CODE)
      .toUpperCase()
      .regex(/^[A-Z]{3}$/, CURRENCY_CODE)
      .default("USD"),
    timezone: z.string(ZONE_NAME).default("UTC"),
    sleepConnected: flag,
    nudgeFrom: minuteOfDay.default(21 * 60),
    nudgeUntil: minuteOfDay.default(0),
  },
  actions: ["create", "edit"],
  naturalKey: () => "member",
  reads: ({ fields }) => [
    ...(fields?.currency ? ["transactions"] : []),
    ...(fields?.sleepConnected === false ? ["sleep-nights"] : []),
  ],
  guard({ currency, timezone }, { book }) {
    // Only a new zone is checked, so a phone that does not know the present one can edit the rest.
    if (timezone !== profileOf(book).timezone && !isTimeZone(timezone)) {
      throw new FieldError("timezone", ZONE_NAME);
    }
    if (currency !== profileOf(book).currency && monthsOf(book, "transactions").length > 0) {
      throw new FieldError("currency", "The currency is fixed once there are transactions.");
    }
  },
  followUps: ({ sleepConnected }, { book, before }) =>
    before?.sleepConnected && !sleepConnected
      ? recordsOf(book, "sleep-nights")
          .filter(({ sample }) => !sample)
          .map((night) => removing("sleep-nights", night))
      : [],
});

const BLANK_PROFILE = profiles.schema.parse({});

export function profileOf(book) {
  return recordsOf(book, "profiles")[0] ?? BLANK_PROFILE;
}

/** The member's own day at an instant. */
export function memberDay(book, instant) {
  return wallClock(instant, profileOf(book).timezone).day;
}
