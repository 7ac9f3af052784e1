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

function checked(change) {
  const { data, error } = CHANGE.safeParse(change);
  if (!error) return data;
  const [{ path, message }] = error.issues;
  return { number: change.number, malformed: { field: String(path[0]), message } };
}

function wellFormed(changes) {
  return changes.filter(({ malformed }) => !malformed);
}

async function refusalsFrom(ledger, changes) {
  const sound = wellFormed(changes);
  const outcomes = await ledger.apply(sound);
  return changes.flatMap((change) => {
    const error = change.malformed ?? outcomes[sound.indexOf(change)].error;
    return error ? [{ number: change.number, field: error.field, message: error.message }] : [];
  });
}

/** Returns the refusals, as `{ number, field, message }`. `alsoLoad` joins its one query. */
export async function push(ledger, { deviceId, changes }, alsoLoad) {
  const device = { type: DEVICES, id: ledger.keyedId(`device/${deviceId}`) };
  const numbered = changes.filter(isNumbered).map(checked);
  const { types, records } = ledger.needsOf(wellFormed(numbered));
  await ledger.load({ types: [...types, ...alsoLoad], records: [...records, device] });
  const { lastNumber = 0, refused = [] } = ledger.sideOf(DEVICES, device.id) ?? {};
  const fresh = unanswered(numbered, lastNumber);
  const answers = refused.filter(({ number }) => numbered.some((each) => each.number === number));
  if (fresh.length > 0) {
    answers.push(...(await refusalsFrom(ledger, fresh)));
    const side = { lastNumber: fresh.at(-1).number, refused: answers };
    // A full ledger has taken only deletions, which are safe to repeat.
    if (!ledger.isFull) await ledger.commit([{ ...device, side }]);
  }
  const unnumbered = { number: null, field: "number", message: NUMBER };
  return [...answers, ...Array(changes.length - numbered.length).fill(unnumbered)];
}
