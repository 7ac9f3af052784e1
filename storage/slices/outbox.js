import { createSlice } from "@reduxjs/toolkit";
import { signedIn } from "./member.js";
import { pageReceived } from "./cache.js";

function settle(state, { answeredThrough, refused }) {
  const answered = state.changes.filter(({ number }) => number <= answeredThrough);
  if (answered.length === 0) return;
  for (const { number, message } of refused) {
    const change = answered.find((each) => each.number === number);
    if (change) state.refusals.push({ change, message });
  }
  state.changes.splice(0, answered.length);
}

// The write queue, and the changes that the server refused until the member has seen why.
export const outbox = createSlice({
  name: "outbox",
  initialState: { deviceId: null, lastNumber: 0, changes: [], refusals: [] },
  reducers: {
    changeQueued(state, { payload: change }) {
      state.changes.push(change);
      state.lastNumber = change.number;
    },
    refusalsDismissed(state) {
      state.refusals = [];
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(signedIn, (state, { payload }) => {
        state.deviceId ??= payload.deviceId;
      })
      .addCase(pageReceived, (state, { payload }) => {
        // Until the last page, the confirmed book may not show these changes yet.
        if (!payload.more) settle(state, payload);
      }),
});

export const { changeQueued, refusalsDismissed } = outbox.actions;
