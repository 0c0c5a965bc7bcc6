// Who is signed in, whether they must sign in again, and whether the server answers.
import { createSlice } from '@reduxjs/toolkit';
import { userChanged } from './actions';

const initialState = {
  user: null,
  // Why the app must show Sign-in: 'no-choice', 'expired' or null.
  signInCause: null,
  isOnline: true,
  // What a guest left on this device, while the artist is asked whether to take it over.
  guestWork: null,
};

const account = createSlice({
  name: 'account',
  initialState,
  reducers: {
    userRefreshed(state, { payload }) {
      state.user = payload;
    },
    signInCauseChanged(state, { payload }) {
      state.signInCause = payload;
    },
    reachChanged(state, { payload }) {
      state.isOnline = payload;
    },
    guestWorkChanged(state, { payload }) {
      state.guestWork = payload;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(userChanged, (state, { payload }) => ({ ...initialState, user: payload })),
});

export const { guestWorkChanged, reachChanged, signInCauseChanged, userRefreshed } =
  account.actions;
export default account.reducer;
