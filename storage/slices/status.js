import { createSlice } from "@reduxjs/toolkit";
import { pageReceived } from "./cache.js";

// How things stand right now. Never stored.
export const status = createSlice({
  name: "status",
  initialState: {
    syncing: false,
    offline: false,
    lastSyncedAt: null,
    /** `{ received, remaining }` while a sync needs more pages. */
    download: null,
    cacheUnsaved: false,
    queueUnsaved: false,
    queueUnreadable: false,
    onboarding: false,
    sleepDenied: false,
    nudgeAccess: null,
  },
  reducers: {
    statusChanged: (state, { payload }) => void Object.assign(state, payload),
  },
  extraReducers: (builder) =>
    builder.addCase(pageReceived, (state, { payload: { writes, more, remaining } }) => {
      const received = (state.download?.received ?? 0) + writes.length;
      state.download = more ? { received, remaining } : null;
      state.offline = false;
    }),
});

export const { statusChanged } = status.actions;
