import { z } from "zod";
import { DEFAULT_CATEGORY_BY_KIND, KINDS } from "../../../constants/categories.js";
import { LIMITS } from "../../../constants/limits.js";
import { sumOf } from "../../collections.js";
import { FieldError } from "../../FieldError.js";
import { findCategory } from "../../ledger/categories.js";
import { lookupOfRow } from "../../ledger/lookups.js";
import { ruleOutcome } from "../../ledger/merchantRules.js";
import { arePairable, pairedFields, unpairedFields, withoutPartner } from "../../ledger/pairing.js";
import { findRecord, putting } from "../book.js";
import { declareType } from "../declare.js";
import * as field from "../fields.js";

const BANK_OWNED = ["amount", "date", "accountId", "postedAt", "timeKnown"];

const CHOICE_MARKS = {
  categoryId: "categoryUserSet",
  merchant: "merchantUserSet",
  transfer: "transferUserSet",
  pairId: "transferUserSet",
};

function categoryOfKind(book, kind, preferredId) {
  const fits = findCategory(book, preferredId)?.kind === kind;
  return fits ? preferredId : DEFAULT_CATEGORY_BY_KIND[kind];
}

// A row's type is always its category's kind, whichever of the two was given.
function categoryAndType(input, { book, before }) {
  if (input.categoryId) return { type: findCategory(book, input.categoryId)?.kind ?? "expense" };
  if (before)
    return input.type ? { categoryId: categoryOfKind(book, input.type, before.categoryId) } : {};
  const ruled = typeof input.merchant === "string" && ruleOutcome(book, input.merchant).categoryId;
  const type =
    input.type ?? findCategory(book, ruled)?.kind ?? (input.amount > 0 ? "income" : "expense");
  return { type, categoryId: categoryOfKind(book, type, ruled) };
}

// Marks what the member chose, so that no import or rule overwrites it.
function choiceMarks(input, before) {
  const chosen = before && input.type ? { ...input, categoryId: true } : input;
  const marked = Object.keys(CHOICE_MARKS).filter((name) => chosen[name] !== undefined);
  return Object.fromEntries(marked.map((name) => [CHOICE_MARKS[name], true]));
}

function guardSplits({ amount, splits, type }, book) {
  if (splits.length === 0) return;
  if (type !== "expense") throw new FieldError("splits", "Only spending can be split.");
  if (splits.some((part) => findCategory(book, part.categoryId)?.kind !== "expense")) {
    throw new FieldError("splits", "Choose a spending category for each part.");
  }
  if (splits.some((part) => Math.sign(part.amount) !== Math.sign(amount))) {
    throw new FieldError("splits", "Each part needs an amount with the transaction's sign.");
  }
  if (Math.abs(sumOf(splits, (part) => part.amount)) > Math.abs(amount)) {
    throw new FieldError("splits", "The parts add up to more than the transaction.");
  }
}

function findRow(book, id) {
  return typeof id === "string" ? findRecord(book, "transactions", id.toLowerCase()) : null;
}

// Setting `pairId` pairs the row. Clearing it, or `transfer`, unpairs it.
function pairChoice(input, { book, before }) {
  const row = { ...before, ...input };
  const other = input.pairId !== before?.pairId && findRow(book, input.pairId);
  if (other) return pairedFields(book, row, other);
  if (!before?.pairId) return {};
  if (!row.pairId || (before.transfer && !row.transfer)) return unpairedFields(book, row);
  const partner = findRow(book, before.pairId);
  return partner && !arePairable(row, partner) ? withoutPartner(book, row) : {};
}

function partnerWrites(row, { book, before }) {
  const [was, is] = [findRow(book, before?.pairId), findRow(book, row?.pairId)];
  if (was === is) {
    const differs = is && row.transfer !== before.transfer;
    return differs ? [{ ...is, transfer: row.transfer, transferUserSet: true }] : [];
  }
  const saidUnrelated = was && row?.transferUserSet && !is;
  const displaced = findRow(book, is?.pairId);
  return [
    was && (saidUnrelated ? { ...was, ...unpairedFields(book, was) } : withoutPartner(book, was)),
    is && { ...is, ...pairedFields(book, is, row), transferUserSet: true },
    displaced && displaced.id !== row.id && withoutPartner(book, displaced),
  ].filter(Boolean);
}

function touchesPair({ action, fields }) {
  const pairFields = ["pairId", "transfer", ...(action === "edit" ? ["amount", "accountId"] : [])];
  return action === "delete" || pairFields.some((name) => fields[name] !== undefined);
}

export const transactions = declareType({
  type: "transactions",
  label: "transaction",
  fields: {
    amount: field.amount,
    date: field.day,
    merchant: field.name,
    type: field.oneOf(KINDS),
    categoryId: field.id,
    accountId: field.optional(field.id),
    /** Set on a manual entry that no bank will list. */
    cash: z.boolean("Use true or false.").optional(),
    note: field.note,
    /** The purchase's own time when `timeKnown`. */
    postedAt: field.optional(field.instant),
    timeKnown: field.flag,
    splits: z
      .array(z.object({ categoryId: field.id, amount: field.amount }), "Give a list of parts.")
      .max(LIMITS.splitParts, `Use at most ${LIMITS.splitParts} parts.`)
      .default([]),
    excluded: field.flag,
    transfer: field.flag,
    /** The row for the same move in the member's other account. */
    pairId: field.optional(field.id),
    categoryUserSet: field.flag,
    merchantUserSet: field.flag,
    transferUserSet: field.flag,
    source: field.oneOf(["feed", "manual"]).default("manual"),
    pending: field.flag,
    descriptor: field.text(LIMITS.descriptorLength).default(""),
    externalId: field.optional(z.string()),
    importId: field.optional(field.id),
  },
  money: ["amount", "splits"],
  serverOnly: [
    ...new Set(Object.values(CHOICE_MARKS)),
    ...["source", "pending", "descriptor", "externalId", "importId"],
  ],
  references: { accountId: "linked-accounts", categoryId: "categories", pairId: "transactions" },
  reads: (change) => [
    ...(change.action === "create" ? ["merchant-rules"] : []),
    ...(touchesPair(change) ? ["linked-accounts"] : []),
  ],
  readsRecords: ({ id, fields }, book) =>
    [id, fields.pairId]
      .flatMap((each) => findRow(book, each)?.pairId ?? [])
      .map((pairId) => ({ type: "transactions", id: pairId })),
  lookup: lookupOfRow,
  complete(input, context) {
    const implied = categoryAndType(input, context);
    const noLongerSpending =
      context.before && (implied.type ?? input.type ?? "expense") !== "expense";
    const chosen = {
      ...(noLongerSpending && { splits: [] }),
      ...input,
      ...implied,
      ...choiceMarks(input, context.before),
    };
    return { ...chosen, ...pairChoice(chosen, context) };
  },
  guard(row, { book, before, input }) {
    if (before?.source === "feed") {
      if (!row)
        throw new FieldError("id", "Only manual entries can be deleted. Exclude this one instead.");
      const changed = BANK_OWNED.find((name) => row[name] !== before[name]);
      if (changed) throw new FieldError(changed, "This comes from the bank and cannot be changed.");
    }
    if (!row) return;
    if (row.source === "manual" && row.amount === 0)
      throw new FieldError("amount", "Enter an amount other than 0.");
    if (row.timeKnown && !row.postedAt)
      throw new FieldError("postedAt", "Give the time of the purchase.");
    if ("splits" in input || "amount" in input) guardSplits(row, book);
    const partner = input.pairId && findRow(book, row.pairId);
    if (partner && !arePairable(row, partner)) {
      throw new FieldError("pairId", "Choose the opposite amount in another of your accounts.");
    }
  },
  followUps: (row, context) =>
    partnerWrites(row, context).map((partner) => putting("transactions", partner)),
  present: (row) => (row.postedAt ? row : { ...row, postedAt: `${row.date}T12:00:00.000Z` }),
});
