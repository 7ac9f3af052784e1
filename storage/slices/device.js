import { createSlice } from "@reduxjs/toolkit";

// The two slices that belong to the phone and not to a member.
export const preferences = createSlice({
  name: "preferences",
  initialState: { appearance: "system" },
  reducers: {
    appearanceChosen: (state, { payload }) => ({ ...state, appearance: payload }),
    /** `nudges` is `{ times, asked }`: the last sent and those scheduled, and whether permission was asked. */
    nudgesChanged: (state, { payload }) => ({ ...state, nudges: { ...state.nudges, ...payload } }),
  },
});

export const clock = createSlice({
  name: "clock",
  initialState: 0,
  reducers: { clockTicked: (_, { payload }) => payload },
});

export const { appearanceChosen, nudgesChanged } = preferences.actions;
export const { clockTicked } = clock.actions;
