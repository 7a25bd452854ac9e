import { refusal } from '../testing/accountsFake';
import { launchStore, signInDevice } from '../testing/app';
import { device, moveApp } from '../testing/device';
import { createGate, installFakeApi, listOf } from '../testing/fakeApi';
import { recipeOf } from '../testing/fixtures';
import { selectIsFavourite, syncFavourites, toggleFavourite } from './favourites';
import { summaryOf } from './recipes';

const rice = recipeOf();
let api, store, onServer;
const isSaved = () => selectIsFavourite(store.getState(), rice.id);

beforeEach(async () => {
  api = installFakeApi();
  onServer = new Set();
  api.on('PUT /favourites/:id', ({ id }) => void onServer.add(id));
  api.on('DELETE /favourites/:id', ({ id }) => void onServer.delete(id));
  api.on('GET /favourites', () => listOf([...onServer].map(() => ({ recipe: summaryOf(rice) }))));
  api.on('GET /recipes/:id', () => rice);
  await signInDevice(api);
  store = await launchStore();
});

test.each([1, 2, 3, 4, 5])('%i quick taps end as the last one says', async (taps) => {
  await Promise.all(Array.from({ length: taps }, () => store.dispatch(toggleFavourite(rice))));
  expect([isSaved(), onServer.has(rice.id)]).toEqual([taps % 2 === 1, taps % 2 === 1]);
});

test('a heart tapped offline survives a restart, and is sent by the next sync', async () => {
  device.setOnline(false);
  await store.dispatch(toggleFavourite(rice));
  moveApp('background');
  store = await launchStore();
  expect([isSaved(), onServer.size]).toEqual([true, 0]);

  device.setOnline(true);
  await store.dispatch(syncFavourites());
  expect([isSaved(), onServer.size]).toEqual([true, 1]);
});

test('a list fetched before a tap does not undo it', async () => {
  const [arrived, release] = [createGate(), createGate()];
  api.on('GET /favourites', () => (arrived.open(), release.opened.then(() => listOf([]))));
  const sync = store.dispatch(syncFavourites());
  await arrived.opened;
  const tap = store.dispatch(toggleFavourite(rice));
  release.open();
  await Promise.all([sync, tap]);

  expect([isSaved(), onServer.size]).toEqual([true, 1]);
});

test('a heart that the server refuses is taken back, with its reason', async () => {
  api.on('PUT /favourites/:id', () => Promise.reject(refusal(404, 'not_found')));
  await expect(store.dispatch(toggleFavourite(rice))).rejects.toMatchObject({ status: 404 });
  expect(isSaved()).toBe(false);
});
