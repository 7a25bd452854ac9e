// Every release must open what the earlier ones left on the device: see docs/stored-data.md.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { pictureUri } from '../api/pictures';
import { launchStore } from '../testing/app';
import { device } from '../testing/device';
import firstRelease from '../testing/releases/0.1.0.json';
import secondRelease from '../testing/releases/0.2.0.json';
import {
  selectDraft,
  selectIsStale,
  selectLimit,
  selectMeals,
  selectOrders,
} from './basket/selectors';
import { selectFavourites } from './favourites';
import { selectLink, selectUser } from './me';

/** The state after an offline start on the day that a release's data was saved. */
async function openRelease({ savedAt, keychain, files, storage }) {
  jest.useFakeTimers({ now: new Date(savedAt) });
  Object.entries(keychain).forEach((entry) => device.keychain.set(...entry));
  Object.entries(files).forEach((entry) => device.files.set(...entry));
  await AsyncStorage.multiSet(Object.entries(storage));
  device.setOnline(false);
  return (await launchStore()).getState();
}

test.each([
  ['0.1.0', firstRelease],
  ['0.2.0', secondRelease],
])('the device data of %s opens whole', async (_, release) => {
  const state = await openRelease(release);

  expect(state.session).toMatchObject({ status: 'signedIn', role: 'cook' });
  expect(selectUser(state)).toMatchObject({ email: 'cook@example.com', postcode: 'M1 1AE' });
  expect(selectLimit(state)).toBe(1500);
  expect(selectLink(state)).toMatchObject({ retailerId: 'corner', status: 'linked' });
  expect(selectFavourites(state)).toMatchObject([{ title: 'Pilaf' }, { title: 'Stew' }]);

  const [stew, pilaf] = selectMeals(state);
  expect(pilaf.recipe.ingredients).toMatchObject([{ name: 'onions' }, { name: 'rice' }]);
  expect(stew).toMatchObject({ date: '2027-01-10', servings: 2 });
  expect(stew.recipe.steps[1]).toMatchObject({ text: 'Simmer the stew.', timerSec: 1800 });
  expect(device.files.has(pictureUri(stew.recipe.imageKey))).toBe(true);

  expect(selectOrders(state)).toMatchObject([
    { status: 'checkedOut', bill: { totalPence: 1220 }, meals: [{ pence: 1020 }] },
  ]);
  const { lines, totalPence } = selectDraft(state);
  expect(Object.fromEntries(lines.map((line) => [line.productName, line.qty]))).toEqual({
    'Value Onions 500g': 3,
    'Rice 1kg': 1,
    'Table Salt 750g': 1,
    'Milk 1l': 1,
  });
  expect(totalPence).toBe(400);
  expect(selectIsStale(state)).toBe(false);
});

test('a heart that 0.1.0 had yet to send is still waiting', async () => {
  const key = 'recipe-grocery.cache/favourites/0';
  const { saved, loaded } = JSON.parse(firstRelease.storage[key]);
  const [recipe, other] = saved;
  const unsent = { [recipe.id]: { recipe, on: false } };
  const storage = {
    ...firstRelease.storage,
    [key]: JSON.stringify({ saved: [other], unsent, loaded }),
  };
  const { favourites } = await openRelease({ ...firstRelease, storage });
  expect(favourites.unanswered).toMatchObject([{ recipe, on: false }]);
});
