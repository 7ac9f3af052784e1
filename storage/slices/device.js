import { createSlice } from "@reduxjs/toolkit";

// The two slices that belong to the phone and not to a member.
export const preferences = createSlice({
  name: "preferences",
  initialState: { appearance: "system" },
  reducers: { appearanceChosen: (state, { payload }) => ({ ...state, appearance: payload }) },
});

export const clock = createSlice({
  name: "clock",
  initialState: 0,
  reducers: { clockTicked: (_, { payload }) => payload },
});

export const { appearanceChosen } = preferences.actions;
export const { clockTicked } = clock.actions;
