import { waitFor } from '@testing-library/react-native';
import { pictureUri } from '../api/pictures';
import { today } from '../core/calendar.js';
import { launchStore, signInDevice, storedText } from '../testing/app';
import { device, moveApp } from '../testing/device';
import { installFakeApi, listOf } from '../testing/fakeApi';
import { recipeOf } from '../testing/fixtures';
import { syncAccount } from './account';
import { keepRecipesOffline } from './offlineRecipes';
import { loadRecipe, summaryOf } from './recipes';

const LATER = '2027-02-01T10:00:00.000Z';

let api, store, recipes;

async function sync() {
  await store.dispatch(syncAccount());
  await store.dispatch(keepRecipesOffline());
}

beforeEach(async () => {
  recipes = Object.fromEntries(
    ['saved', 'planned', 'browsed'].map((id) => [id, recipeOf({ id, imageKey: `${id}-picture` })]),
  );
  api = installFakeApi();
  api.on('GET /recipes/:id', ({ id }) => recipes[id]);
  api.on('GET /favourites', () => listOf([{ recipe: summaryOf(recipes.saved) }]));
  api.on('GET /plan-entries', () =>
    listOf([
      { id: 'meal', recipeId: 'planned', date: today(), recipe: summaryOf(recipes.planned) },
    ]),
  );
  await signInDevice(api);
  store = await launchStore();
  // Nothing but the sync asks for these: they were saved and planned on another device.
  await store.dispatch(syncAccount());
  await waitFor(() => expect(pictureUri('planned-picture')).toMatch(/^file:/));
});

test('saved and planned recipes, and no others, open after an offline restart', async () => {
  await store.dispatch(loadRecipe('browsed'));
  moveApp('background');
  device.setOnline(false);
  store = await launchStore();
  await sync();

  expect(store.getState().recipes).toEqual({ saved: recipes.saved, planned: recipes.planned });
  expect(pictureUri('saved-picture', 'thumb')).toBe('file:///documents/pictures/saved-picture');
});

test('only an edited recipe is fetched again, and its old picture goes', async () => {
  recipes.saved = { ...recipes.saved, title: 'Better', imageKey: 'new-picture', updatedAt: LATER };
  await sync();

  expect(store.getState().recipes.saved.title).toBe('Better');
  expect(api.count('GET /recipes/planned')).toBe(1);
  expect([...device.files.keys()].map((uri) => uri.split('/').pop()).sort()).toEqual([
    'new-picture',
    'planned-picture',
  ]);
});

test('a withdrawn recipe in the plan stays whole, and is marked', async () => {
  recipes.planned = { ...recipes.planned, status: 'withdrawn', updatedAt: LATER };
  await sync();
  expect(store.getState().recipes.planned).toMatchObject({
    status: 'withdrawn',
    steps: recipes.planned.steps,
  });
});

test('a recipe that is no longer saved leaves the device', async () => {
  api.on('GET /favourites', () => listOf([]));
  await sync();
  await waitFor(async () => {
    const stored = await storedText();
    expect(stored).toContain('planned-picture');
    expect(stored).not.toContain('saved-picture');
  });
  expect(pictureUri('saved-picture')).toMatch(/^http:/);
});
