import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { assertRefused } from '../testing/assertions.js';
import { bodyOf } from '../testing/client.js';
import { startTestServer } from '../testing/server.js';
import { checkOut, signUpShopper, submit, withSlot } from '../testing/shopper.js';
import { buildWeek, byWeight, findProduct, NEXT_WEEK, planMeal, stocked } from '../testing/week.js';

const server = await startTestServer({ catalogues: { shop: [stocked('Rice', '1kg', 120)] } });
after(server.close);

const hundredThings = (kind) =>
  byWeight(Object.fromEntries(Array.from({ length: 100 }, (_, at) => [`${kind} no${at}`, 10])));
const recipeOf = (kind) => server.publishRecipe({ ingredients: hundredThings(`kind${kind}`) });
const planAgain = (cook, { id }) =>
  cook.post('/plan-entries', { recipeId: id, date: NEXT_WEEK, servings: 4 });

async function planTimes(count, cook, recipe) {
  const meals = [];
  while (meals.length < count) meals.push(await planMeal(cook, recipe));
  return meals;
}

test('a week takes 3,000 ingredients and no more', async () => {
  const cook = await signUpShopper(server);
  const recipe = await server.publishRecipe({ ingredients: hundredThings('spice') });
  await planTimes(30, cook, recipe);
  assertRefused(await planAgain(cook, recipe), 422, 'week_full', /at most 3,000 ingredients/);
  assert.equal((await buildWeek(cook)).meals.length, 30);
});

test('a week takes no more than 850 different ingredients', async () => {
  const cook = await server.signUp();
  for (const kind of [1, 2, 3, 4, 5, 6, 7, 8]) await planMeal(cook, await recipeOf(kind));
  assertRefused(await planAgain(cook, await recipeOf(9)), 422, 'week_full', /850 different/);
});

test('a huge week takes only a few orders, and keeps the draft that it refuses', async () => {
  const cook = await signUpShopper(server);
  for (const kind of [1, 2, 3, 4, 5, 6, 7, 8]) await planMeal(cook, await recipeOf(kind));
  const { productId } = await findProduct(cook, 'rice');
  const withRice = async () =>
    bodyOf(await cook.post(`/baskets/${(await buildWeek(cook)).id}/lines`, { productId }));
  for (let count = 0; count < 6; count += 1) await checkOut(cook, await withRice());

  const draft = await withSlot(cook, await withRice());
  assertRefused(await submit(cook, draft), 422, 'too_many', /too many lines/);
  assert.deepEqual(bodyOf(await cook.get(`/baskets/${draft.id}`)), draft);
});

test('a week that a recipe has outgrown still opens, and builds once a meal is left out', async () => {
  const [cook, editor] = [await signUpShopper(server), await server.signUpEditor()];
  const recipe = await server.publishRecipe();
  const meals = await planTimes(31, cook, recipe);
  const draft = await buildWeek(cook);
  const grown = { ...recipe, ingredients: hundredThings('spice') };
  bodyOf(await editor.put(`/recipes/${recipe.id}`, grown));

  assertRefused(await cook.post('/baskets/build', { weekStart: NEXT_WEEK }), 422, 'week_full');
  const { items } = bodyOf(await cook.get(`/baskets?weekStart=${NEXT_WEEK}`));
  assert.deepEqual(items, [{ ...draft, stale: true }]);
  for (const weekStartsOn of [7, 1]) bodyOf(await cook.patch('/me', { weekStartsOn }));

  bodyOf(await cook.patch(`/plan-entries/${meals[0].id}`, { leftOut: true }));
  assert.equal((await buildWeek(cook)).meals.length, 30);
});
