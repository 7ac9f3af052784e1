import { createAction, createSlice } from "@reduxjs/toolkit";

/** Empties everything that belongs to a member. */
export const memberForgotten = createAction("memberForgotten");

// Whose cache and queue these are. It outlives a session, so an expired one loses no edit.
export const member = createSlice({
  name: "member",
  initialState: { userId: null, email: "", signedIn: false },
  reducers: {
    signedIn: (_, { payload: { userId, email } }) => ({ userId, email, signedIn: true }),
    sessionEnded: (state) => ({ ...state, signedIn: false }),
    emailChanged: (state, { payload: email }) => ({ ...state, email }),
  },
});

export const { signedIn, sessionEnded, emailChanged } = member.actions;
