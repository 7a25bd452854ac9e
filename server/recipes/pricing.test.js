import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { addDays } from '../../core/calendar.js';
import { assertRefused } from '../testing/assertions.js';
import { bodyOf } from '../testing/client.js';
import { startTestServer } from '../testing/server.js';
import { checkOut, linkRetailer, signUpShopper, withSlot } from '../testing/shopper.js';
import { switchesFor } from '../testing/switches.js';
import { buildWeek, byWeight, NEXT_WEEK, planMeal, stocked } from '../testing/week.js';

const shop = [
  stocked('Brown Onions', '1kg', 120),
  stocked('Basmati Rice', '1kg', 200),
  stocked('Beef Mince', '500g', 450),
];
const server = await startTestServer({ catalogues: { shop } });
after(server.close);

const publish = (title, grams) => server.publishRecipe({ title, ingredients: byWeight(grams) });
const chilli = await publish('Chilli', { 'beef mince': 500, onion: 200 });
const paella = await publish('Paella', { saffron: 1, onion: 100 });
const pilaf = await publish('Pilaf', { 'basmati rice': 400, onion: 300 });
const soup = await publish('Soup', { onion: 900 });

const ask = (user, query) =>
  user.get(`/recipes?${new URLSearchParams({ pricedFor: NEXT_WEEK, servings: 4, ...query })}`);
const pricesOf = async (user, query) =>
  bodyOf(await ask(user, query)).items.map((one) => [one.title, one.addsPence, one.unpricedCount]);

test('each recipe has what it adds to the week, given the packs already bought', async () => {
  const user = await signUpShopper(server);
  assert.deepEqual(await pricesOf(user), [
    ['Chilli', 570, 0],
    ['Paella', 120, 1],
    ['Pilaf', 320, 0],
    ['Soup', 120, 0],
  ]);
  await planMeal(user, pilaf);
  assert.equal(bodyOf(await ask(user)).weekPence, 320);
  assert.deepEqual(await pricesOf(user), [
    ['Chilli', 450, 0],
    ['Paella', 0, 1],
    ['Pilaf', 0, 0],
    ['Soup', 120, 0],
  ]);
});

test("a price is the change in the basket's total, after edits and after an order", async () => {
  const user = await signUpShopper(server);
  async function assertAdds(recipe, beforePence, servings) {
    const [[, addsPence]] = await pricesOf(user, { ids: recipe.id, servings });
    await planMeal(user, recipe, { servings });
    const basket = await buildWeek(user);
    assert.equal(basket.totalPence - beforePence, addsPence);
    return basket;
  }
  const draft = await assertAdds(pilaf, 0, 4);
  const onions = draft.lines.find((line) => line.ingredientName === 'onion');
  const raised = bodyOf(await user.patch(`/baskets/${draft.id}/lines/${onions.id}`, { qty: 3 }));
  await checkOut(user, await assertAdds(soup, raised.totalPence, 6));
  assert.equal((await assertAdds(chilli, 0, 8)).totalPence, 900);
});

test('sorting by cost puts part-priced recipes last, across pages', async () => {
  const user = await signUpShopper(server);
  const seen = [];
  for (let cursor = ''; cursor !== null;) {
    const page = bodyOf(await ask(user, { sort: 'cost', limit: 1, cursor }));
    seen.push(...page.items.map(({ id }) => id));
    cursor = page.nextCursor;
  }
  assert.deepEqual(seen, [soup.id, pilaf.id, chilli.id, paella.id]);
  assert.deepEqual(await pricesOf(user, { sort: 'cost', q: 'rice' }), [['Pilaf', 320, 0]]);
});

test("servings default to the user's own", async () => {
  const user = await signUpShopper(server);
  await user.patch('/me', { defaultServings: 8 });
  assert.deepEqual(await pricesOf(user, { ids: soup.id, servings: '' }), [['Soup', 240, 0]]);
});

test('a recipe that cannot be planned has no price', async () => {
  const editor = await server.signUpEditor();
  await linkRetailer(editor, 'shop');
  await editor.post('/recipes', { title: 'Draft', ingredients: byWeight({ onion: 1 }) });
  assert.deepEqual(await pricesOf(editor, { status: 'draft' }), [['Draft', null, null]]);
});

test('prices need a link, a week and sensible servings', async () => {
  assertRefused(await ask(await server.signUp()), 409, 'link_required');
  const user = await signUpShopper(server);
  for (const [query, message] of [
    [{ pricedFor: 'Monday' }, /real day/],
    [{ pricedFor: addDays(NEXT_WEEK, 1) }, /start on a Monday/],
    [{ servings: 13 }, /Servings/],
    [{ servings: 'two' }, /Servings/],
    [{ sort: 'title' }, /cost/],
    [{ sort: 'cost', pricedFor: '' }, /pricedFor/],
  ]) {
    assertRefused(await ask(user, query), 400, 'invalid_input', message);
  }
});

test('a small-basket charge counts once, and a meal that ends it adds that much less', async (t) => {
  const { setSmallBasket } = switchesFor(server, 'shop');
  setSmallBasket({ underPence: 700, chargePence: 300 });
  t.after(() => setSmallBasket(null));
  const user = await signUpShopper(server);
  await planMeal(user, pilaf);
  const { totalPence } = await withSlot(user, await buildWeek(user));
  const { weekPence, items } = bodyOf(await ask(user, { ids: chilli.id }));
  assert.deepEqual([weekPence, items[0].addsPence], [totalPence, 450 - 300]);
});
