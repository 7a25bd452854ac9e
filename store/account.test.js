import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';
import { currentTokens } from '../api/tokens';
import { today } from '../core/calendar.js';
import { EMAIL, launchStore, PASSWORD, signInDevice, storedText } from '../testing/app';
import { device } from '../testing/device';
import { createGate, installFakeApi, listOf, LOST } from '../testing/fakeApi';
import { recipeOf } from '../testing/fixtures';
import { deleteAccount, signIn, signOut, signUp, syncAccount } from './account';
import { syncMe } from './me';
import { addPlanEntry } from './plan';
import { summaryOf } from './recipes';
import { selectIsEditor } from './session';

const rice = recipeOf();
let api, store, user;

function expectSignedOut() {
  expect(store.getState().session).toMatchObject({ status: 'signedOut', endReason: null });
  expect(JSON.stringify(store.getState())).not.toMatch(/sam@|\brice/i);
  expect([device.keychain.size, device.files.size]).toEqual([0, 0]);
}

beforeEach(async () => {
  api = installFakeApi();
  api.on('GET /favourites', () => listOf([{ recipe: summaryOf(rice) }]));
  api.on('GET /recipes/:id', () => rice);
  user = await signInDevice(api);
  store = await launchStore();
  await store.dispatch(syncAccount());
  await waitFor(async () => expect(await storedText()).toContain(rice.steps[0].text));
});

test.each([
  ['signing out', signOut],
  ['deleting the account', deleteAccount],
])('%s leaves nothing in memory or on the device', async (_case, leave) => {
  expect([device.keychain.size, device.files.size]).toEqual([1, 1]);
  await store.dispatch(leave());

  expectSignedOut();
  await waitFor(async () => expect(await storedText()).toBe(''));
});

test("signing out offline keeps only the session's id, until the server has been told", async () => {
  const { sessionId, refreshToken } = currentTokens();
  const refresh = () => api.routes['POST /auth/refresh']({ body: { refreshToken } });
  device.setOnline(false);
  await store.dispatch(signOut());
  expectSignedOut();
  expect(await storedText()).toBe(`recipe-grocery.signOuts/${sessionId}\n1`);
  expect(refresh).not.toThrow();

  store = await launchStore();
  device.setOnline(true);
  await store.dispatch(signUp({ email: 'alex@example.com', password: PASSWORD }));
  await store.dispatch(syncAccount());
  expect(refresh).toThrow();
  expect(await storedText()).not.toContain(sessionId);
});

test('a device too full to note a sign-out still signs out, and tells the server', async () => {
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('Disk full'));
  await store.dispatch(signOut());
  expectSignedOut();
  await waitFor(() => expect(api.count('POST /auth/logout')).toBe(1));
});

test('a deletion that fails keeps the user signed in', async () => {
  api.on('DELETE /account', () => Promise.reject(LOST));
  await expect(store.dispatch(deleteAccount())).rejects.toMatchObject({ code: 'network' });
  expect(store.getState().me.user.email).toBe(EMAIL);
});

test("one user's late reply never reaches the next user", async () => {
  const [arrived, release] = [createGate(), createGate()];
  api.on('POST /plan-entries', () => (arrived.open(), release.opened.then(() => ({ id: 'meal' }))));
  const late = store.dispatch(addPlanEntry({ recipe: rice, date: today(), servings: 2 }));
  await arrived.opened;
  await store.dispatch(signOut());
  await store.dispatch(signUp({ email: 'alex@example.com', password: PASSWORD }));
  release.open();

  await expect(late).rejects.toMatchObject({ code: 'signed_out' });
  expect(store.getState().plan).toMatchObject({ entries: [], unanswered: [] });
});

test.each([
  [[], true],
  [[{ status: 'revoked' }], true],
  [[{ status: 'linked' }], false],
])('with links %j, signing in offers Supermarket Setup: %s', async (links, offered) => {
  await store.dispatch(signOut());
  api.on('GET /retailer-links', () => listOf(links));
  await store.dispatch(signIn({ email: EMAIL, password: PASSWORD }));
  expect(store.getState().session.offerSetup).toBe(offered);
});

test('a role granted after sign-in arrives with the next sync', async () => {
  expect(selectIsEditor(store.getState())).toBe(false);
  user.role = 'editor';
  await store.dispatch(syncMe());
  expect(selectIsEditor(store.getState())).toBe(true);
});
