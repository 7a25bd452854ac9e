import { createSlice } from '@reduxjs/toolkit';

const initialState = {
  status: 'starting', // then 'signedIn' or 'signedOut'
  userId: null,
  role: null,
  offerSetup: false, // a new sign-in with no supermarket opens on Supermarket Setup
  endReason: null, // why the user was signed out, unless they chose it
};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    /** `stored` is the device cache, which the root reducer hands to the other slices. */
    signedIn: (_state, { payload: { userId, role, offerSetup = false } }) => ({
      ...initialState,
      status: 'signedIn',
      userId,
      role,
      offerSetup,
    }),
    roleChanged(state, { payload }) {
      state.role = payload;
    },
    signedOut: (_state, { payload: endReason = null }) => ({
      ...initialState,
      status: 'signedOut',
      endReason,
    }),
  },
});

export const { signedIn, roleChanged, signedOut } = sessionSlice.actions;

export const selectSession = (state) => state.session;
export const selectIsEditor = (state) => state.session.role === 'editor';
