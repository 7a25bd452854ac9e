import { screen } from '@testing-library/react-native';
import { openAuthSessionAsync } from 'expo-web-browser';
import { Platform } from 'react-native';
import { launchApp, launchStore, press, signInDevice, storedText } from '../testing/app';
import { refusal } from '../testing/accountsFake';
import { device } from '../testing/device';
import { createGate, installFakeApi, listOf, TIMED_OUT } from '../testing/fakeApi';
import { signOut } from './account';
import { linkRetailer } from './retailerLink';

const FINISH = 'POST /retailer-links';
const ALLOWED = 'recipegrocery://linked?code=c&state=s';
const DENIED = 'recipegrocery://linked?error=access_denied&state=s';
const LINK = { retailerId: 'shop', retailerName: 'The Shop', status: 'linked', linkedAt: 'now' };

let api, store, finish;

beforeEach(async () => {
  api = installFakeApi();
  finish = jest.fn(({ body }) => {
    api.on('GET /retailer-links', () => listOf([LINK]));
    return body;
  });
  api.on('POST /retailer-links/start', () => ({ signInUrl: 'https://shop.test/sign-in' }));
  api.on(FINISH, finish);
  await signInDevice(api);
  store = await launchStore();
});

const link = () => store.dispatch(linkRetailer('shop', 'M1 1AE'));

/** The app is closed with the partner's page open, so its promise never settles. */
async function beginAndBeClosed() {
  const page = createGate();
  openAuthSessionAsync.mockImplementation(() => new Promise(page.open));
  link();
  await page.opened;
}

test.each([
  // iOS has a session that is cancelled. Android has a browser tab, and sees the app come back.
  ['closes the page', { type: Platform.OS === 'ios' ? 'cancel' : 'dismiss' }],
  ['denies', { type: 'success', url: DENIED }],
])('nothing changes when the user %s', async (_case, result) => {
  openAuthSessionAsync.mockResolvedValue(result);
  expect(await link()).toBe(false);
  expect(api.calls).toEqual(['POST /retailer-links/start']);
});

test('a return link that has to start the app finishes the link, once', async () => {
  await beginAndBeClosed();
  device.linkingUrl = ALLOWED;
  await launchApp();
  expect(await screen.findByText('The Shop is linked')).toBeVisible();
  expect(finish).toHaveReturnedWith({
    retailerId: 'shop',
    postcode: 'M1 1AE',
    code: 'c',
    state: 's',
  });

  // Android hands a restored app the link that started it again.
  screen.unmount();
  await launchApp();
  expect(api.count(FINISH)).toBe(1);
});

test.each([
  ['offers Retry if the server is slow', TIMED_OUT],
  ['says so if the sign-in has expired', refusal(400, 'link_failed')],
])('such a start %s', async (_case, thrown) => {
  await beginAndBeClosed();
  device.linkingUrl = ALLOWED;
  finish.mockRejectedValueOnce(thrown);
  await launchApp();
  expect(await screen.findByText("This supermarket can't be linked right now")).toBeVisible();

  if (thrown.status) return expect(screen.queryByText('Retry')).toBeNull();
  await press('Retry');
  expect(await screen.findByText('The Shop is linked')).toBeVisible();
});

test('a link that the user never began is ignored', async () => {
  device.linkingUrl = ALLOWED;
  await launchApp();
  expect(await screen.findByText('No recipes yet')).toBeVisible();
  expect(api.count(FINISH)).toBe(0);
});

test('sign-out removes the note of what was begun', async () => {
  await beginAndBeClosed();
  expect(await storedText()).toContain('M1 1AE');
  await store.dispatch(signOut());
  expect(await storedText()).not.toContain('M1 1AE');
});
