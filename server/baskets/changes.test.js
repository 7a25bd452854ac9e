// What becomes of a week's basket when the shop, or the days, move on beneath it.
import assert from 'node:assert/strict';
import { after, afterEach, before, test } from 'node:test';
import { addDays, today, weekStartOf } from '../../core/calendar.js';
import { bodyOf } from '../testing/client.js';
import { WEEK, addExtra, build, lineFor, packsIn, startCornerShop } from '../testing/cornerShop.js';
import { checkOut, signUpShopper } from '../testing/shopper.js';
import { buildWeek, byWeight, planMeal } from '../testing/week.js';

let shop;
before(async () => (shop = await startCornerShop()));
afterEach(() => shop.switches.reset());
after(() => shop.close());

const draftOf = async (user) => bodyOf(await user.get(`/baskets?weekStart=${WEEK}`)).items.at(-1);

test('reading the week brings new prices, with a note that stays until it is read', async () => {
  const { user, basket } = await shop.shopperWithDraft();
  const [onions, rice] = basket.lines.map((line) => line.productId);
  shop.switches.setPrice(onions, 125);
  await draftOf(user);
  shop.switches.setPrice(onions, 130);
  shop.switches.setPrice(rice, 190);
  const draft = await draftOf(user);
  assert.deepEqual(
    draft.priceChanges.map(({ fromPence, toPence }) => [fromPence, toPence]),
    [
      [120, 130],
      [200, 190],
    ],
  );
  assert.deepEqual([draft.totalPence, (await build(user)).totalPence], [320, 320]);

  await user.post(`/baskets/${basket.id}/edits`, { edits: [{ notesRead: true }] });
  assert.deepEqual((await draftOf(user)).priceChanges, []);
});

test('a week can be read at its old prices while the shop is silent', async () => {
  const { user, basket } = await shop.shopperWithDraft();
  shop.switches.failCatalogue();
  assert.deepEqual(await draftOf(user), basket);
});

test('an extra keeps its product under a new id, and has it back after selling out', async () => {
  const { user, basket } = await shop.shopperWithDraft();
  const { productId } = lineFor(await addExtra(user, basket, 'milk'), 'Milk');
  shop.switches.runOut(productId);
  assert.equal(lineFor(await draftOf(user), 'Milk').productId, null);

  shop.switches.reset();
  assert.equal(lineFor(await build(user), 'Milk').productId, productId);
  shop.switches.renumber(productId);
  const draft = await draftOf(user);
  assert.equal(lineFor(draft, 'Milk').unitPricePence, 115);
  assert.equal(
    (await checkOut(user, draft)).totalPence,
    435 + (await draftOf(user)).slot.pricePence,
  );
});

/** Orders a kilo of onions for `date`, removes that meal, and plans another that needs a kilo. */
async function topUpAfterReplacing(date, andThen = async () => {}) {
  const user = await signUpShopper(shop, 'corner');
  const recipe = () => shop.publishRecipe({ ingredients: byWeight({ onion: 1000 }) });
  const weekStart = weekStartOf(date);
  const entry = await planMeal(user, await recipe(), { date });
  await checkOut(user, await buildWeek(user, weekStart));
  await user.delete(`/plan-entries/${entry.id}`);
  await planMeal(user, await recipe(), { date: addDays(weekStart, 6) });
  await andThen(user, entry);
  return packsIn(await buildWeek(user, weekStart));
}

test("a meal that is removed after its day has used its food, and one removed before hasn't", async () => {
  const passed = addDays(today(), -2);
  assert.deepEqual(await topUpAfterReplacing(passed), { 'Brown Onions 1kg': 1 });
  assert.deepEqual(await topUpAfterReplacing(addDays(today(), 1)), {});

  const planAgain = (user, { recipe, date }) => planMeal(user, recipe, { date });
  assert.deepEqual(await topUpAfterReplacing(passed, planAgain), { 'Brown Onions 1kg': 1 });
});

test('a top-up buys the product that the user chose for the order', async () => {
  const { user, basket } = await shop.shopperWithDraft();
  const [{ productId }] = bodyOf(await user.get('/products?q=onions 500g')).items;
  const swapped = bodyOf(await user.patch(`/baskets/${basket.id}/lines/need-onion`, { productId }));
  await checkOut(user, swapped);
  await shop.planMeal(user, 8);
  assert.equal(packsIn(await build(user))['Brown Onions 500g'], 2);
});
