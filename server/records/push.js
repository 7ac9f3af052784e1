// Applies a phone's queue. Each device's highest number and its refusals are kept, so a repeated
// request applies nothing twice and gets the same answer.
import { z } from "zod";
import { id, instant, oneOf } from "../../utils/records/fields.js";
import { RECORD_TYPES } from "../../utils/records/index.js";

const DEVICES = "sync-devices";
const NUMBER = "A change needs a whole number above 0.";
const fields = z.record(z.string(), z.unknown(), "Give an object of fields.");

export const CHANGE = z.object({
  number: z.int(NUMBER).positive(NUMBER),
  type: z.enum(Object.keys(RECORD_TYPES), "This server does not keep that kind of record."),
  id,
  action: oneOf(["create", "edit", "delete"]),
  fields: fields.default({}),
  whole: fields.nullish(),
  updatedAt: instant.optional(),
});

function isNumbered(change) {
  return CHANGE.shape.number.safeParse(change?.number).success;
}

function unanswered(changes, lastNumber) {
  const byNumber = new Map(changes.map((change) => [change.number, change]));
  const fresh = [...byNumber.values()].filter(({ number }) => number > lastNumber);
  return fresh.sort((a, b) => a.number - b.number);
}

async function refusalsFrom(ledger, changes) {
  const refused = [];
  const wellFormed = [];
  for (const change of changes) {
    const { data, error } = CHANGE.safeParse(change);
    const { path, message } = error?.issues[0] ?? {};
    if (error) refused.push({ number: change.number, field: String(path[0]), message });
    else wellFormed.push(data);
  }
  for (const [index, { error }] of (await ledger.apply(wellFormed)).entries()) {
    if (!error) continue;
    refused.push({ number: wellFormed[index].number, field: error.field, message: error.message });
  }
  return refused.sort((a, b) => a.number - b.number);
}

/** The record that `push` reads first, so that it can be loaded along with others. */
export function deviceRecord(ledger, deviceId) {
  return { type: DEVICES, id: ledger.keyedId(`device/${deviceId}`) };
}

/** Returns the refusals, as `{ number, field, message }`. */
export async function push(ledger, deviceId, changes) {
  if (changes.length === 0) return [];
  const device = deviceRecord(ledger, deviceId);
  await ledger.load({ records: [device] });
  const { lastNumber, refused } = ledger.sideOf(DEVICES, device.id) ?? {
    lastNumber: 0,
    refused: [],
  };
  const numbered = changes.filter(isNumbered);
  const fresh = unanswered(numbered, lastNumber);
  const answers = refused.filter(({ number }) => numbered.some((each) => each.number === number));
  if (fresh.length > 0) {
    answers.push(...(await refusalsFrom(ledger, fresh)));
    await ledger.commit([
      { ...device, side: { lastNumber: fresh.at(-1).number, refused: answers } },
    ]);
  }
  const unnumbered = { number: null, field: "number", message: NUMBER };
  return [...answers, ...Array(changes.length - numbered.length).fill(unnumbered)];
}
