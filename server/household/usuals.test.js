import assert from 'node:assert/strict';
import { after, afterEach, before, test } from 'node:test';
import { addDays } from '../../core/calendar.js';
import { bodyOf } from '../testing/client.js';
import { addExtra, startCornerShop, WEEK } from '../testing/cornerShop.js';
import { checkOut, signUpShopper } from '../testing/shopper.js';
import { buildWeek } from '../testing/week.js';

let shop;
before(async () => (shop = await startCornerShop()));
afterEach(() => shop.switches.reset());
after(() => shop.close());

async function order(user, weeksOn, searches, decision) {
  let basket = await buildWeek(user, addDays(WEEK, 7 * weeksOn));
  for (const search of searches) basket = await addExtra(user, basket, search);
  await checkOut(user, basket, decision);
}

const usualsOf = async (user) => bodyOf(await user.get('/usuals')).items;

test("usuals are the extras of recent confirmed orders, at today's prices, with sold-out ones marked", async () => {
  const user = await signUpShopper(shop, 'corner');
  await order(user, 0, ['washing', 'milk']);
  await order(user, 1, ['milk', 'milk']);
  await order(user, 2, ['rice'], 'cancel');
  const [milk, washingUp] = await usualsOf(user);
  shop.switches.setPrice(milk.productId, 125);
  shop.switches.runOut(washingUp.productId);

  assert.deepEqual(
    (await usualsOf(user)).map((one) => [
      one.productId,
      one.qty,
      one.unitPricePence,
      one.regular,
      one.available,
    ]),
    [
      [milk.productId, 2, 125, true, true],
      [washingUp.productId, 1, 95, false, false],
    ],
  );
  assert.deepEqual(await usualsOf(await signUpShopper(shop, 'corner')), []);
});
