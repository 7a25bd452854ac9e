import assert from 'node:assert/strict';
import test from 'node:test';
import { build, meal, ordered, product, uses } from '../testing/kitchen.js';
import { breakdownOf } from './breakdown.js';
import { savingsFromDropping } from './meals.js';
import { effectOf, omissionsOf, standingOf, weekStandingOf } from './standing.js';
import { totalOf } from './total.js';

test('a total is amber only when it is past the limit', () => {
  const lines = [{ productId: 'p', unitPricePence: 1950, qty: 3, haveAlready: false }];
  const cases = [
    [3450, 3000, true, '£4.50 over your limit'],
    [3000, 3000, false, '£0.00 left'],
    [3001, 3000, true, '£0.01 over your limit'],
    [120, 0, true, '£1.20 over your limit'],
    [999999, null, false, null],
    [totalOf(lines, null), 6000, false, '£1.50 left'],
    [totalOf(lines, { pricePence: 450 }), 6000, true, '£3.00 over your limit'],
  ];
  for (const [total, limit, ...expected] of cases) {
    const { over, message } = standingOf(total, limit);
    assert.deepEqual([over, message], expected);
  }
});

test('a total says what it leaves out', () => {
  assert.deepEqual(omissionsOf({ hasSlot: false, unpricedCount: 2 }), [
    'Delivery not included yet',
    '2 items not priced',
  ]);
  assert.deepEqual(omissionsOf({ hasSlot: true, unpricedCount: 0 }), []);
});

test('earlier orders count towards the week, not towards the basket', () => {
  assert.equal(standingOf(1040, 6000).over, false);
  assert.deepEqual(weekStandingOf(1040, 5650, 6000), {
    over: true,
    message: '£56.50 already ordered: the week is £6.90 over',
  });
});

test('a choice shows its cost, and whether it would end over the limit', () => {
  const basket = { totalPence: 2930, orderedPence: 0 };
  assert.deepEqual(effectOf(70, basket, 3000), { change: '+£0.70', warning: null });
  assert.equal(effectOf(110, basket, 3000).warning, '£0.40 over your limit');
  const topUp = { totalPence: 100, orderedPence: 2900 };
  assert.equal(effectOf(50, topUp, 3000).warning, 'Week £0.50 over your limit');
});

test('a shared pack is split by use, and dropping one meal saves nothing on it', () => {
  const stock = { onion: [product('Onions', '1kg', 121)] };
  const meals = [meal('A', [uses('onion', 600)]), meal('B', [uses('onion', 200)])];
  const basket = build(meals, stock);
  const shares = breakdownOf(basket).meals.map((m) => [m.pence, m.perServingPence]);
  assert.deepEqual(shares, [
    [91, 23],
    [30, 8],
  ]);
  assert.equal(build([meals[0]], stock, [basket]).totalPence, basket.totalPence);
});

test("a top-up is the later meal's, and a meal already eaten is no saving", () => {
  const shelves = { onion: [product('Onions', '1kg', 120)] };
  const monday = meal('Monday', [uses('onion', 900)]);
  const meals = [monday, meal('Saturday', [uses('onion', 300)], { date: '2027-01-09' })];
  const baskets = [ordered(build([monday], shelves))];
  const topUp = build(meals, shelves, baskets);
  assert.deepEqual(
    breakdownOf(topUp).meals.map(({ pence }) => pence),
    [0, 120],
  );

  const week = { meals, baskets, prices: { retailerId: 'shop', shelves, products: {} } };
  const offers = savingsFromDropping(week, topUp.totalPence, '2027-01-06');
  assert.deepEqual(
    offers.map((offer) => [offer.meal.recipe.title, offer.changePence]),
    [['Saturday', -120]],
  );
});
