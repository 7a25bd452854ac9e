import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { addDays } from '../../core/calendar.js';
import { bodyOf } from '../testing/client.js';
import { packsIn, refusalOf, rowsOf } from '../testing/cornerShop.js';
import { startTestServer } from '../testing/server.js';
import {
  checkOut,
  decide,
  linkRetailer,
  signUpShopper,
  submit,
  withSlot,
} from '../testing/shopper.js';
import { buildWeek, byWeight, findProduct, NEXT_WEEK, planMeal, stocked } from '../testing/week.js';

const shelves = (shop) => [
  stocked(`${shop} Basmati Rice`, '1kg', 200),
  stocked(`${shop} Organic Basmati Rice`, '1kg', 300),
  stocked(`${shop} Carrots`, '1kg', 60),
  stocked(`${shop} Cheddar`, '400g', 300),
  stocked(`${shop} Chopped Tomatoes`, '4 x 400g', 180),
  stocked(`${shop} Pesto`, '190g', 120),
  stocked(`${shop} Best Pesto`, '190g', 250, 'premium'),
  stocked(`${shop} Vegan Pesto`, '190g', 200),
  { ...stocked(`${shop} Garden Peas`, '1kg', 150), category: 'Frozen' },
];

let server;
before(async () => {
  server = await startTestServer({
    catalogues: { north: shelves('North'), south: shelves('South') },
  });
});
after(() => server.close());

const weekOf = (count) => addDays(NEXT_WEEK, 7 * count);
const suggested = ({ lines }) =>
  lines.filter((line) => line.probablyHave).map((line) => line.ingredientName);

/** A cook, with steps on the week that is `count` weeks on. */
async function household() {
  const cook = await signUpShopper(server, 'north');
  const plan = async (count, grams, fields) =>
    planMeal(cook, await server.publishRecipe({ ingredients: byWeight(grams), ...fields }), {
      date: weekOf(count),
    });
  const build = (count) => buildWeek(cook, weekOf(count));
  const shop = async (count, grams) => (await plan(count, grams), build(count));
  const change = async (basket, name, fields) => {
    const { id } = basket.lines.find((line) => line.ingredientName === name);
    return bodyOf(await cook.patch(`/baskets/${basket.id}/lines/${id}`, fields));
  };
  return { cook, plan, build, shop, change };
}

test('what keeps is suggested, at any shop, and is still bought until the user says', async () => {
  const { cook, shop } = await household();
  const meal = { 'basmati rice': 400, carrots: 200, cheddar: 100, 'chopped tomatoes': 200 };
  await checkOut(cook, await shop(0, meal));
  await linkRetailer(cook, 'south');
  const second = await shop(1, meal);
  assert.deepEqual(suggested(second), ['basmati rice', 'cheddar', 'chopped tomatoes']);
  assert.equal(second.totalPence, 740);

  // Week 1's meal leaves 200 g of rice and two sealed tins, and by week 5 the cheese is too old.
  assert.deepEqual(
    suggested(await shop(5, { ...meal, 'basmati rice': 201, 'chopped tomatoes': 801 })),
    [],
  );
});

test('only a confirmed order fills the cupboard, and only its own', async () => {
  const { cook, shop, build } = await household();
  const meal = { 'basmati rice': 400 };
  await checkOut(cook, await shop(0, meal), 'cancel');
  assert.deepEqual(suggested(await shop(1, meal)), []);
  await checkOut(cook, await build(0));
  assert.deepEqual(suggested(await build(1)), ['basmati rice']);
  assert.deepEqual(suggested(await (await household()).shop(1, meal)), []);
});

test('one remainder is never promised to two weeks, whichever is planned first', async () => {
  const { cook, shop, build } = await household();
  const meal = { 'basmati rice': 400 };
  await checkOut(cook, await shop(0, meal));
  const later = await shop(2, meal);
  assert.deepEqual(
    [suggested(await shop(1, meal)), suggested(await build(2))],
    [['basmati rice'], []],
  );

  const other = await household();
  await checkOut(other.cook, await other.shop(0, meal));
  await other.change(await other.shop(2, meal), 'basmati rice', { haveAlready: true });
  assert.deepEqual(
    [suggested(later), suggested(await other.shop(1, meal))],
    [['basmati rice'], []],
  );
});

test('an accepted item is bought after all once the cupboard no longer covers it', async () => {
  const { cook, plan, shop, change } = await household();
  await checkOut(cook, await shop(0, { 'basmati rice': 400 }));
  const draft = await change(await shop(1, { 'basmati rice': 400, carrots: 100 }), 'basmati rice', {
    haveAlready: true,
  });
  assert.equal(draft.totalPence, 60);

  await plan(0, { 'basmati rice': 300 });
  const reply = await submit(cook, await withSlot(cook, draft));
  assert.deepEqual(refusalOf(reply), [409, 'total_changed']);
  assert.deepEqual(reply.body.changes, [{ kind: 'cupboard', productName: 'basmati rice' }]);
  assert.equal(reply.body.basket.bill.groceriesPence, 260);
});

test('an unticked item is not suggested again until it is bought', async () => {
  const { cook, shop, build, change } = await household();
  const meal = { 'basmati rice': 100 };
  await checkOut(cook, await shop(0, meal));
  assert.deepEqual(
    suggested(await change(await shop(1, meal), 'basmati rice', { haveAlready: false })),
    [],
  );
  assert.deepEqual(suggested(await shop(2, meal)), []);
  await checkOut(cook, await build(2));
  assert.deepEqual(suggested(await shop(3, meal)), ['basmati rice']);
});

test('"Have it" on something that keeps is believed for four weeks, and accepting that does not renew it', async () => {
  const { shop, change } = await household();
  const meal = { 'basmati rice': 100, carrots: 100 };
  await change(
    await change(await shop(0, meal), 'carrots', { haveAlready: true }),
    'basmati rice',
    { haveAlready: true },
  );
  const third = await shop(3, meal);
  assert.deepEqual(suggested(third), ['basmati rice']);
  await change(third, 'basmati rice', { haveAlready: true });
  assert.deepEqual(suggested(await shop(5, meal)), []);
});

test("an ordered swap is the pick at that shop from then on, unless it breaks a meal's diet", async () => {
  const { cook, plan, shop, build, change } = await household();
  const meal = { pesto: 190 };
  const { productId } = bodyOf(await cook.get('/products?q=pesto')).items.find(
    ({ range }) => range === 'premium',
  );
  await change(await shop(0, meal), 'pesto', { productId });
  assert.deepEqual(packsIn(await shop(20, meal)), { 'North Pesto 190g': 1 });

  await checkOut(cook, await build(0));
  const [line] = (await build(20)).lines;
  assert.deepEqual([line.productId, line.chosen], [productId, true]);
  await plan(21, meal, { tags: ['vegan'] });
  assert.notEqual((await build(21)).lines[0].productId, productId);
  await linkRetailer(cook, 'south');
  assert.equal((await build(20)).lines[0].chosen, false);
});

test('an extra that covers a need is offered, and the need is bought again without it', async () => {
  const { cook, shop, build } = await household();
  const { id } = await shop(0, { 'basmati rice': 100 });
  const { productId } = await findProduct(cook, 'organic basmati rice');
  const [rice, extra] = bodyOf(await cook.post(`/baskets/${id}/lines`, { productId })).lines;
  assert.equal(rice.coveringExtra.id, extra.id);

  const totalAfter = async (...edits) =>
    bodyOf(await cook.post(`/baskets/${id}/edits`, { edits })).totalPence;
  assert.equal(await totalAfter({ itemIds: rice.itemIds, useExtra: extra.id }), 300);
  assert.equal(await totalAfter({ itemIds: [extra.id], removed: true }), 200);
  assert.equal(await totalAfter({ itemIds: [extra.id], removed: false }), 300);
  await checkOut(cook, await build(0));
  assert.equal((await build(0)).totalPence, 0);
});

test('a meal that is left out buys nothing until it is moved', async () => {
  const { cook, plan, build } = await household();
  const { id } = await plan(0, { carrots: 100 });
  await cook.patch(`/plan-entries/${id}`, { leftOut: true });
  assert.equal((await build(0)).totalPence, 0);
  await cook.patch(`/plan-entries/${id}`, { date: addDays(NEXT_WEEK, 1) });
  assert.equal((await build(0)).totalPence, 60);
});

test('the stocktakes go with the account', async () => {
  const { cook, shop } = await household();
  await checkOut(cook, await shop(0, { 'basmati rice': 100 }));
  await shop(1, { 'basmati rice': 100 });
  assert.equal((await rowsOf(server, 'stocktakes', cook)).length, 1);
  await cook.delete('/account');
  assert.deepEqual(await rowsOf(server, 'stocktakes', cook), []);
});

test('food from the freezer aisle keeps, also when its order was confirmed unseen', async () => {
  const { cook, shop } = await household();
  const sent = bodyOf(await submit(cook, await withSlot(cook, await shop(0, { peas: 200 }))));
  await decide(sent.checkoutUrl, 'confirm');
  assert.deepEqual(suggested(await shop(1, { peas: 200 })), ['peas']);
});

test('what has run out stays so when its meal moves to a later week', async () => {
  const { cook, plan, build, shop, change } = await household();
  await checkOut(cook, await shop(0, { 'basmati rice': 100 }));
  const meal = await plan(1, { 'basmati rice': 100 });
  await change(await build(1), 'basmati rice', { haveAlready: false });
  await cook.patch(`/plan-entries/${meal.id}`, { date: weekOf(2) });
  await build(1);
  assert.deepEqual(suggested(await build(2)), []);
});

test('the cupboard is counted again when an earlier recipe turns out to use more', async () => {
  const { cook, plan, build, shop } = await household();
  const { recipeId } = await plan(0, { 'basmati rice': 100 });
  await checkOut(cook, await build(0));
  assert.deepEqual(suggested(await shop(1, { 'basmati rice': 400 })), ['basmati rice']);

  const editor = await server.signUpEditor();
  const recipe = bodyOf(await editor.get(`/recipes/${recipeId}`));
  recipe.ingredients[0].quantity = 900;
  bodyOf(await editor.put(`/recipes/${recipeId}`, recipe));
  assert.deepEqual(suggested(await build(1)), []);
});
