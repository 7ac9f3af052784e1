// Reads the JSON that an automation or a script sends to the feed address.
import { TZDate } from "@date-fns/tz";
import { z } from "zod";
import { LIMITS } from "../../constants/limits.js";
import { wallClock } from "../../utils/calendar.js";
import { FieldError } from "../../utils/FieldError.js";
import { toHundredths } from "../../utils/money.js";
import * as field from "../../utils/records/fields.js";
import { readLocalAmount, STATEMENT_LIMITS } from "./statements/index.js";

const LONGEST_ID = 200;
const TIME = "Enter a time such as 2026-03-04T21:40:00+01:00.";
const NO_REAL_TIME = /T(00|12):00(:00(\.0+)?)?(Z|[+-]|$)/;

// Automations send an empty text for a variable that has no value.
function blankable(schema) {
  return z.preprocess((value) => (value === "" ? null : value), schema.nullish());
}

const ROW = z.object(
  {
    externalId: blankable(
      z
        .union([z.string(), z.int()], "Give the id as text.")
        .transform(String)
        .refine((id) => id.length <= LONGEST_ID, `Use at most ${LONGEST_ID} characters.`),
    ),
    amount: z.union([z.number(), z.string()], "Enter an amount.").nullable(),
    merchant: z.string("Enter the merchant's name."),
    date: blankable(field.day),
    at: blankable(
      z.iso
        .datetime({ offset: true, local: true, abort: true, error: TIME })
        .refine((at) => field.day.safeParse(at.slice(0, 10)).success, TIME),
    ),
    pending: blankable(z.union([z.boolean(), z.stringbool()], "Use true or false.")),
  },
  "Send each transaction as an object.",
);

// A wallet writes what was paid, with no sign. A plus marks money coming back.
function amountOf({ amount, date }, currency) {
  if (typeof amount === "number") return toHundredths(amount);
  if (!/[\p{L}\d]/u.test(amount ?? "")) return 0;
  const local = readLocalAmount(amount, currency);
  if (!local) throw new FieldError("amount", "This cannot be read as an amount.");
  if (local.currency && local.currency !== currency) {
    throw new FieldError(
      "amount",
      `This is in ${local.currency}, and your budget is in ${currency}.`,
    );
  }
  const isSigned = /\+|CR\b/i.test(amount) || (date && /^[\d.]+$/.test(amount));
  return isSigned ? local.amount : -Math.abs(local.amount);
}

function instantOf(at, timezone) {
  if (/(Z|[+-]\d\d:\d\d)$/.test(at)) return new Date(at).toISOString();
  const [year, month, ...rest] = at.match(/\d+/g).slice(0, 6).map(Number);
  return new Date(new TZDate(year, month - 1, ...rest, timezone).getTime()).toISOString();
}

function whenOf({ date, at }, { timezone, now }) {
  if (date && !at) return { date, at: null };
  if (at && NO_REAL_TIME.test(at)) return { date: date ?? at.slice(0, 10), at: null };
  // To the minute, so that an automation's immediate retry is the same tap.
  const instant = at ? instantOf(at, timezone) : `${now.slice(0, 16)}:00.000Z`;
  return { date: date ?? wallClock(instant, timezone).day, at: instant };
}

function rowOf(sent, member) {
  const given = field.validated(ROW, sent, "transactions");
  const amount = field.validated(field.amount, amountOf(given, member.currency), "amount");
  return {
    externalId: given.externalId,
    ...whenOf(given, member),
    amount,
    descriptor: given.merchant.slice(0, LIMITS.descriptorLength).replace(/[\s\p{Cc}]+/gu, " "),
    pending: given.pending ?? (!given.date && amount < 0),
  };
}

/** Takes `{ transactions }`, or one transaction alone. `member` is `{ currency, timezone, now }`. */
export async function readFeedRows(body, member, inTurns) {
  const sent = body.transactions ?? (body.merchant === undefined ? null : [body]);
  if (!Array.isArray(sent)) throw new FieldError("transactions", "Send a list of transactions.");
  if (sent.length > STATEMENT_LIMITS.rows) {
    const most = STATEMENT_LIMITS.rows.toLocaleString("en");
    throw new FieldError("transactions", `Send at most ${most} at a time.`);
  }
  const rows = [];
  await inTurns(sent, (each, index) => {
    try {
      rows.push(rowOf(each, member));
    } catch (error) {
      if (sent.length > 1) error.message = `Transaction ${index + 1}: ${error.message}`;
      throw error;
    }
  });
  return rows;
}
