import { client } from '../api/client';
import { SIGNED_OUT } from '../api/errors';
import { clearPictures, restorePictures } from '../api/pictures';
import { noteSignOut, sendNotedSignOuts, sendSignOut } from '../api/signOuts';
import {
  clearTokens,
  currentTokens,
  restoreTokens,
  saveTokens,
  sessionEndReason,
} from '../api/tokens';
import { clearCache, readCache } from './deviceCache';
import { syncFavourites } from './favourites';
import { fetchMe, syncMe, userChanged } from './me';
import { syncPlan } from './plan';
import { serverApi } from './serverApi';
import { signedIn, signedOut } from './session';
import { USER_SLICES } from './userSlices';

const ANONYMOUS = { anonymous: true };
// Sent again, the old password would be refused as wrong.
const ONCE_ONLY = { repeatable: false };

/** Removes everything of the user's from memory and from the device. */
export const forgetUser = () => async (dispatch) => {
  dispatch(signedOut(sessionEndReason()));
  dispatch(serverApi.util.resetApiState());
  await Promise.allSettled([clearCache(), clearPictures()]);
};

/** Opens the app from what the device holds, without asking the server. */
export const restoreSession = () => async (dispatch) => {
  const tokens = await restoreTokens();
  // This also finishes a sign-out that was cut short.
  if (!tokens) return dispatch(forgetUser());

  const { userId, role } = tokens;
  const names = USER_SLICES.map(({ slice }) => slice.name);
  const [stored] = await Promise.all([readCache(names, userId), restorePictures().catch(() => {})]);
  dispatch(signedIn({ userId, role, stored }));
};

/** Catches up with the server. What can't be fetched stays as it is. */
export const syncAccount = () => (dispatch) =>
  Promise.allSettled([
    dispatch(syncMe()),
    dispatch(syncFavourites()),
    dispatch(syncPlan()),
    sendNotedSignOuts(),
  ]);

const enterThrough = (url) => (credentials) => async (dispatch) => {
  const { data } = await client.post(url, credentials, ANONYMOUS);
  await saveTokens(data);
  // The credentials were right, so a failure here only delays the profile until the next sync.
  const me = await fetchMe().catch(() => undefined);
  if (!currentTokens()) throw SIGNED_OUT;

  const { userId, role } = currentTokens();
  dispatch(signedIn({ userId, role, offerSetup: me?.link === null, stored: { me } }));
  return { passwordRemoved: data.passwordRemoved === true };
};

export const signUp = enterThrough('/auth/signup');
export const signIn = enterThrough('/auth/login');
export const signInWithCode = enterThrough('/auth/otp');

export const requestCode =
  ({ email }) =>
  async () => {
    await client.post('/auth/otp', { email }, ANONYMOUS);
  };

export const setPassword = (passwords) => async (dispatch) => {
  const { data } = await client.put('/me/password', passwords, ONCE_ONLY).catch((error) => {
    // The code that stood in for the current password has grown too old.
    if (error.details?.field === 'currentPassword')
      dispatch(userChanged({ justEnteredCode: false }));
    throw error;
  });
  await saveTokens(data);
  dispatch(userChanged({ hasPassword: true }));
};

/** Works offline too: the device never waits for the server, which is told when it can be. */
export const signOut = () => async () => {
  const tokens = currentTokens();
  if (!tokens) return;
  // A device too full to take the note gets one try.
  noteSignOut(tokens.sessionId)
    .then(sendNotedSignOuts, () => sendSignOut(tokens.sessionId))
    .catch(() => {});
  await clearTokens();
};

export const deleteAccount = () => async () => {
  await client.delete('/account');
  await clearTokens();
};
