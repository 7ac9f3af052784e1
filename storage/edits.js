// A member's edits. Each is checked by the rules that the server will apply, then queued.
import { findRecord } from "../utils/records/book.js";
import { requiredId, writesFor } from "../utils/records/changes.js";
import { selectBook } from "./selectors.js";
import { changeQueued } from "./slices/outbox.js";

// Later than the record that was read, so the edit wins even when this phone's clock is behind.
function stampAfter(record, now) {
  return new Date(Math.max(now, record ? Date.parse(record.updatedAt) + 1 : 0)).toISOString();
}

function queueChange(action, type, id, fields) {
  return (dispatch, getState, { now }) => {
    const state = getState();
    const book = selectBook(state);
    const before = findRecord(book, type, id);
    const change = { type, id, action, fields, updatedAt: stampAfter(before, now()) };
    const [own] = writesFor(book, change);
    if (!own) return null;
    // Following the clock keeps numbers rising even if the last ones never reached the disk.
    const number = Math.max(state.outbox.lastNumber + 1, now());
    const whole = action === "create" ? undefined : (own.record ?? before);
    dispatch(changeQueued({ ...change, number, whole }));
    return own.record;
  };
}

export function createRecord(type, fields) {
  return (dispatch, _, { newId }) =>
    dispatch(queueChange("create", type, requiredId(type, fields) ?? newId(), fields));
}

export function editRecord(type, id, fields) {
  return queueChange("edit", type, id, fields);
}

export function removeRecord(type, id, fields = {}) {
  return queueChange("delete", type, id, fields);
}
