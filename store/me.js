import { createSlice } from '@reduxjs/toolkit';
import { client, refreshTokens } from '../api/client';
import { createQueue } from '../api/queue';
import { currentTokens } from '../api/tokens';
import { DEFAULT_SERVINGS } from '../core/servings.js';

export const meSlice = createSlice({
  name: 'me',
  initialState: { user: null, link: null, questionsClosed: false },
  reducers: {
    meLoaded: (state, { payload }) => ({ ...state, ...payload }),
    questionsClosed(state) {
      state.questionsClosed = true;
    },
    userChanged(state, { payload }) {
      state.user = { ...state.user, ...payload };
    },
  },
});

export const { meLoaded, questionsClosed, userChanged } = meSlice.actions;

export const selectUser = (state) => state.me.user;
/** The current RetailerLink (linked or expired), or null. */
export const selectLink = (state) => state.me.link;
export const selectDefaultServings = (state) =>
  selectUser(state)?.defaultServings ?? DEFAULT_SERVINGS;

const NEW_FOR_MS = 14 * 24 * 60 * 60_000;

/** Whether to ask for servings and a limit: of a new user who has set neither, on any device. */
export const selectAsksQuestions = ({ me: { user, questionsClosed: closed } }) =>
  !closed &&
  user?.spendLimitPence === null &&
  user.defaultServings === DEFAULT_SERVINGS &&
  Date.now() - Date.parse(user.createdAt) < NEW_FOR_MS;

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
