import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { changesFor } from '../../core/savings/steps.js';
import { assertRefused } from '../testing/assertions.js';
import { bodyOf } from '../testing/client.js';
import { startTestServer } from '../testing/server.js';
import { reserve, signUpShopper, slotsOf, submit, withSlot } from '../testing/shopper.js';
import { switchesFor } from '../testing/switches.js';
import {
  buildWeek,
  byWeight,
  findProduct,
  NEXT_WEEK as weekStart,
  planMeal,
  stocked,
} from '../testing/week.js';

const corner = [
  stocked('Onions', '1kg', 120),
  stocked('Beef Mince', '500g', 600),
  stocked('Value Beef Mince', '500g', 450, 'value'),
  stocked('Rice', '1kg', 150),
  stocked('Red Lentils', '500g', 100),
  stocked('Tropicana Orange Juice', '1l', 175),
  stocked('Corner Orange Juice', '1l', 89),
];
const server = await startTestServer({ catalogues: { corner }, logLevel: 'silent' });
after(server.close);
const shop = switchesFor(server, 'corner');

const publish = (title, grams) => server.publishRecipe({ title, ingredients: byWeight(grams) });
const stew = await publish('Stew', { onions: 900, 'beef mince': 1000 });
const dhal = await publish('Dhal', { onions: 200, 'red lentils': 400 });
const pilaf = await publish('Pilaf', { onions: 200, rice: 400 });

const offersTo = async (user, more = '') =>
  bodyOf(await user.get(`/savings/offers?weekStart=${weekStart}${more}`));
const offerOf = async (user, kind) =>
  (await offersTo(user)).offers.find((one) => one.kind === kind);
const send = (user, steps, key, more) =>
  user.post(
    '/savings',
    { weekStart, ...changesFor(steps), ...more },
    key && { 'Idempotency-Key': key },
  );
const take = async (...given) => bodyOf(await send(...given));
const undo = (user, { id }) => user.post(`/savings/${id}/undo`);

/** What a saving can change: the meals, and each basket's total and slot. */
async function weekOf(user) {
  const entries = bodyOf(await user.get('/plan-entries')).items;
  const baskets = bodyOf(await user.get(`/baskets?weekStart=${weekStart}`)).items;
  return {
    meals: entries.map(({ id, recipe, date, servings }) => [recipe.title, date, servings, id]),
    baskets: baskets.map(({ totalPence, slotId, stale }) => ({ totalPence, slotId, stale })),
  };
}

async function planner() {
  const user = await signUpShopper(server);
  await planMeal(user, stew);
  await user.patch('/me', { spendLimitPence: 100 });
  return user;
}

/** A week of £20.95: the stew, branded juice and the dearest slot. */
async function overspender() {
  const user = await planner();
  const basket = await buildWeek(user);
  const { productId } = await findProduct(user, 'tropicana');
  await user.post(`/baskets/${basket.id}/lines`, { productId });
  const dearest = (await slotsOf(user)).findLast((slot) => slot.pricePence === 600);
  bodyOf(await reserve(user, basket, dearest));
  return user;
}

test('each offer, and the fix, moves the total by what it says, and Undo restores the week', async () => {
  const user = await overspender();
  const before = await weekOf(user);
  const { offers, fix, totalPence } = await offersTo(user);
  assert.deepEqual(
    [...new Set(offers.map(({ kind }) => kind))],
    ['rightProduct', 'extraForLess', 'slot', 'dinner', 'dropExtra', 'dropMeal'],
  );
  for (const { steps, changePence } of [...offers.map((one) => ({ ...one, steps: [one] })), fix]) {
    const { baskets, taken } = await take(user, steps);
    assert.deepEqual([baskets[0].totalPence, baskets[0].stale], [totalPence + changePence, false]);
    assert.deepEqual(
      taken.map((saving) => saving.changePence),
      [changePence],
    );
    assert.deepEqual(bodyOf(await undo(user, taken[0])).taken, []);
    assert.deepEqual(await weekOf(user), before);
  }
});

test('a saving on an estimate builds the basket, and a dinner keeps its day and servings', async () => {
  const user = await planner();
  const dinner = await offerOf(user, 'dinner');
  assert.deepEqual((await weekOf(user)).baskets, []);
  const { planEntries, baskets } = await take(user, [dinner]);
  assert.deepEqual(
    planEntries.map(({ recipeId, date, servings }) => [recipeId, date, servings]),
    [[dhal.id, weekStart, 4]],
  );
  assert.equal(baskets[0].totalPence, 220);
});

test('a saving or an Undo that is sent again, even at the same moment, is made once', async () => {
  const user = await overspender();
  const before = await weekOf(user);
  const { steps } = (await offersTo(user)).fix;
  await Promise.all([1, 2, 3].map(() => take(user, steps, 'same')));
  const { taken, planEntries } = await take(user, steps, 'same');
  assert.deepEqual([taken.length, planEntries.length], [1, 1]);

  (await Promise.all([1, 2, 3].map(() => undo(user, taken[0])))).forEach(bodyOf);
  await take(user, steps, 'same');
  assert.deepEqual(await weekOf(user), before);
});

test('when any part of a saving is refused, none of it is made', async () => {
  const user = await overspender();
  const before = await weekOf(user);
  const dinner = await offerOf(user, 'dinner');
  const slot = await offerOf(user, 'slot');
  const mince = await offerOf(user, 'rightProduct');
  assertRefused(await send(user, [dinner, mince]), 404, 'not_found');
  assertRefused(await send(user, [dinner, dinner]), 404, 'not_found');
  const same = { ...dinner, recipe: stew };
  assertRefused(await send(user, [same]), 409, 'already_planned');
  await shop.takeSlot(slot.slot.id);
  assertRefused(await send(user, [dinner, slot]), 409, 'slot_taken');
  assertRefused(await send(user, []), 400, 'invalid_input');
  assert.deepEqual(await weekOf(user), before);
  assert.deepEqual(bodyOf(await user.get(`/savings?weekStart=${weekStart}`)).items, []);
});

test('savings are undone in any order, even one on a line that a later one took away', async () => {
  const user = await overspender();
  const before = await weekOf(user);
  for (const kind of ['rightProduct', 'extraForLess', 'dropMeal']) {
    await take(user, [await offerOf(user, kind)]);
  }
  const taken = bodyOf(await user.get(`/savings?weekStart=${weekStart}`)).items;
  for (const saving of taken.reverse()) bodyOf(await undo(user, saving));
  assert.deepEqual(await weekOf(user), before);
});

test('a dinner that was replaced twice is never doubled by Undo', async () => {
  const user = await planner();
  const replace = async (entryId, recipe) => take(user, [{ meal: { id: entryId }, recipe }]);
  const first = await replace((await weekOf(user)).meals[0].at(-1), pilaf);
  const second = await replace(first.planEntries[0].id, dhal);
  assertRefused(await undo(user, first.taken[0]), 409, 'meal_changed');
  for (const saving of second.taken) bodyOf(await undo(user, saving));
  assert.deepEqual(
    (await weekOf(user)).meals.map(([title]) => title),
    ['Stew'],
  );
});

test('a basket that is behind the plan can be kept, and saved on as it stands', async () => {
  const user = await planner();
  const { totalPence } = await buildWeek(user);
  await planMeal(user, pilaf);
  const kept = await offersTo(user, '&keepStale=true');
  assert.deepEqual(
    [kept.totalPence, kept.offers.map(({ kind }) => kind)],
    [totalPence, ['rightProduct']],
  );
  const [basket] = (await take(user, kept.offers, null, { keepStale: true })).baskets;
  assert.deepEqual([basket.totalPence, basket.stale], [totalPence - 300, true]);
});

test('an unfinished checkout starts no second basket', async () => {
  const user = await planner();
  const drop = await offerOf(user, 'dropMeal');
  bodyOf(await submit(user, await withSlot(user, await buildWeek(user))));
  const before = await weekOf(user);
  assertRefused(await send(user, [drop]), 409, 'checkout_unfinished');
  assert.deepEqual(await weekOf(user), before);
});

test('a week has offers once the cheapest delivery would tip it over, and not before', async () => {
  const user = await planner();
  await user.patch('/me', { spendLimitPence: 1520 });
  assert.deepEqual(await offersTo(user), {
    totalPence: 1320,
    toSavePence: 0,
    offers: [],
    fix: null,
  });
  await user.patch('/me', { spendLimitPence: 1519 });
  const { toSavePence, fix } = await offersTo(user);
  assert.deepEqual([toSavePence, fix.changePence, fix.leftPence], [1, -300, 299]);
});

test("a product's equivalents say how they differ", async () => {
  const user = await planner();
  const { productId } = await findProduct(user, 'tropicana');
  const { items } = bodyOf(
    await user.get(`/equivalents?productId=${encodeURIComponent(productId)}`),
  );
  assert.deepEqual(
    items.map(({ unitPricePence, difference }) => [unitPricePence, difference]),
    [
      [175, undefined],
      [89, "Corner's own, not Tropicana"],
    ],
  );
});
