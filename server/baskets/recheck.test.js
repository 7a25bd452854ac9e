import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { addDays } from '../../core/calendar.js';
import { bodyOf } from '../testing/client.js';
import { addExtra, build, packsIn, startCornerShop, WEEK } from '../testing/cornerShop.js';
import { checkOut, decide, signUpShopper, submit, withSlot } from '../testing/shopper.js';
import { buildWeek, byWeight, planMeal } from '../testing/week.js';

let shop;
before(async () => (shop = await startCornerShop()));
after(() => shop.close());

const readDraft = async (user) =>
  bodyOf(await user.get(`/baskets?weekStart=${WEEK}`)).items.find(({ open }) => open);

test("a top-up that takes a failed order back adds that order's packs to its own", async () => {
  const { user, basket } = await shop.shopperWithDraft();
  const first = await withSlot(user, await addExtra(user, basket, 'milk'));
  const sent = bodyOf(await submit(user, first));
  await shop.planMeal(user, 8);
  const { id } = await addExtra(user, await build(user), 'milk');
  await user.patch(`/baskets/${id}/lines/need-basmati-rice`, { qty: 4 });

  await decide(sent.checkoutUrl, 'cancel');
  const packs = packsIn(await readDraft(user));
  assert.deepEqual([packs['Basmati Rice 1kg'], packs['Whole Milk 1l']], [5, 2]);
});

test('a withdrawn recipe is named at hand-off, and has still used its food if its day has passed', async () => {
  const [user, editor] = [await signUpShopper(shop, 'corner'), await shop.signUpEditor()];
  const lastWeek = addDays(WEEK, -14);
  const soup = await shop.publishRecipe({ title: 'Soup', ingredients: byWeight({ onion: 1000 }) });
  await planMeal(user, soup, { date: lastWeek });
  await checkOut(user, await buildWeek(user, lastWeek));
  await planMeal(user, soup, { date: WEEK });
  const draft = await withSlot(user, await build(user));
  bodyOf(await editor.post(`/recipes/${soup.id}/withdraw`));
  assert.match((await submit(user, draft)).body.message, /^We have withdrawn Soup since/);

  const tart = await shop.publishRecipe({ ingredients: byWeight({ onion: 1000 }) });
  await planMeal(user, tart, { date: addDays(lastWeek, 1) });
  assert.deepEqual(packsIn(await buildWeek(user, lastWeek)), { 'Brown Onions 1kg': 1 });
});
