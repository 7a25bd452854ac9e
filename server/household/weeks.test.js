import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { sumOf } from '../../core/money.js';
import { loadSamples } from '../samples/loadSamples.js';
import { liveWeeks, wholeRecipes } from '../testing/household.js';
import { shortagesOf } from '../testing/larder.js';
import { startTestServer } from '../testing/server.js';
import { signUpShopper } from '../testing/shopper.js';
import { NEXT_WEEK } from '../testing/week.js';

const HOUSEHOLDS = 4;

let server, recipes;
before(async () => {
  server = await startTestServer();
  await loadSamples(server.db);
  recipes = await wholeRecipes(await server.signUp());
});
after(() => server.close());

const live = async (options) =>
  liveWeeks(await signUpShopper(server), recipes, { weeks: 8, ...options });

test('a household that accepts every suggestion never runs short, whatever becomes of its plans', async () => {
  for (let seed = 1; seed <= HOUSEHOLDS; seed += 1) {
    assert.deepEqual((await live({ seed, acceptsCupboard: true, eventful: true })).shortages, []);
  }
});

test('accepting the suggestions makes the later weeks cheaper', async () => {
  const later = async (acceptsCupboard) =>
    sumOf((await live({ seed: 1, acceptsCupboard })).groceriesPence.slice(3), Number);
  assert.ok((await later(true)) < 0.9 * (await later(false)));
});

test('the larder notices a meal that nothing was bought for', () => {
  const shelves = new Proxy({}, { get: () => [{ productId: 'any' }] });
  const meal = { date: NEXT_WEEK, servings: 4, recipe: recipes[0] };
  assert.ok(shortagesOf([], [meal], shelves).length > 0);
});
