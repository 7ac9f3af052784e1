// The write queue, and the changes that the server refused until the member has seen why. A plain
// reducer: Immer would walk the whole queue on every edit.
import { createAction } from "@reduxjs/toolkit";
import { pageReceived } from "./cache.js";
import { signedIn } from "./member.js";

export const changeQueued = createAction("outbox/changeQueued");
export const refusalsDismissed = createAction("outbox/refusalsDismissed");

const EMPTY_OUTBOX = { deviceId: null, lastNumber: 0, changes: [], refusals: [] };

function settled(state, { answeredThrough, refused }) {
  const answered = state.changes.filter(({ number }) => number <= answeredThrough);
  if (answered.length === 0) return state;
  const refusals = refused.flatMap(({ number, message }) => {
    const change = answered.find((each) => each.number === number);
    return change ? { change, message } : [];
  });
  return {
    ...state,
    changes: state.changes.slice(answered.length),
    refusals: refusals.length > 0 ? [...state.refusals, ...refusals] : state.refusals,
  };
}

export function outboxReducer(state = EMPTY_OUTBOX, { type, payload }) {
  switch (type) {
    case changeQueued.type:
      return { ...state, changes: [...state.changes, payload], lastNumber: payload.number };
    case refusalsDismissed.type:
      return { ...state, refusals: [] };
    case signedIn.type:
      return state.deviceId ? state : { ...state, deviceId: payload.deviceId };
    case pageReceived.type:
      // Until the last page, the confirmed book may not show these changes yet.
      return payload.more ? state : settled(state, payload);
    default:
      return state;
  }
}
