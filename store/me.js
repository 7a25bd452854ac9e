import { createSlice } from '@reduxjs/toolkit';
import { client, refreshTokens } from '../api/client';
import { createQueue } from '../api/queue';
import { currentTokens } from '../api/tokens';

export const meSlice = createSlice({
  name: 'me',
  initialState: { user: null, link: null },
  reducers: {
    meLoaded: (_state, { payload }) => payload,
    userChanged(state, { payload }) {
      state.user = { ...state.user, ...payload };
    },
  },
});

export const { meLoaded, userChanged } = meSlice.actions;

export const selectUser = (state) => state.me.user;
/** The current RetailerLink (linked or expired), or null. */
export const selectLink = (state) => state.me.link;

// Reads wait for writes, so that a slow read never undoes a newer change.
const inOrder = createQueue();

export async function fetchMe() {
  const [user, links] = await Promise.all([client.get('/me'), client.get('/retailer-links')]);
  const link = links.data.items.find(({ status }) => status !== 'revoked') ?? null;
  return { user: user.data, link };
}

export const syncMe = () => (dispatch) =>
  inOrder(async () => {
    const me = await fetchMe();
    dispatch(meLoaded(me));
    // The role is read from the token, which predates a role granted since.
    if (me.user.role !== currentTokens()?.role) await refreshTokens();
    return me;
  });

/** Saves fields of the User, and resolves to the whole record. */
export const updateMe = (fields) => (dispatch) =>
  inOrder(async () => {
    const { data } = await client.patch('/me', fields);
    dispatch(userChanged(data));
    return data;
  });
