import assert from 'node:assert/strict';
import test from 'node:test';
import { build, edit, inSlot, meal, ordered, product, uses } from '../testing/kitchen.js';
import { billOf, NO_DELIVERY_TERMS } from './bill.js';
import { breakdownOf } from './breakdown.js';
import { changeFrom } from './change.js';
import { smallBasketGap } from './delivery.js';
import { effectOf, omissionsOf, orderedText, standingOf, weekPenceOf } from './standing.js';
import { alternativesFor } from './swaps.js';

test('a total is amber only when it is past the limit', () => {
  const lines = [{ productId: 'p', unitPricePence: 1950, qty: 3, haveAlready: false }];
  const totalOf = (slot) => billOf(lines, slot, NO_DELIVERY_TERMS).totalPence;
  const cases = [
    [3450, 3000, true, '£4.50 over your limit'],
    [3000, 3000, false, '£0.00 left'],
    [3001, 3000, true, '£0.01 over your limit'],
    [120, 0, true, '£1.20 over your limit'],
    [999999, null, false, null],
    [totalOf(null), 6000, false, '£1.50 left'],
    [totalOf({ pricePence: 450 }), 6000, true, '£3.00 over your limit'],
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

test('the limit is held against the whole week, and both figures show', () => {
  const shown = (figures) => [standingOf(weekPenceOf(figures), 6000).message, orderedText(figures)];
  assert.deepEqual(shown({ totalPence: 1040, orderedPence: 5650 }), [
    '£6.90 over your limit',
    '£56.50 already ordered + £10.40 to order',
  ]);
  assert.deepEqual(shown({ totalPence: 0, orderedPence: 5650 }), [
    '£3.50 left',
    '£56.50 already ordered',
  ]);
});

test('a small-basket charge is part of the slot, so dropping something can raise the bill', () => {
  const terms = { cheapestSlotPence: 150, smallBasket: { underPence: 5000, chargePence: 500 } };
  const beef = build(
    [meal('A', [uses('beef', 900)])],
    { beef: [product('Beef', '1kg', 4800)] },
    [],
    terms,
  );
  assert.deepEqual(
    [beef.totalPence, omissionsOf(beef)],
    [4800, ['Delivery not included yet: at least £6.50']],
  );
  assert.deepEqual(smallBasketGap(beef), { chargePence: 500, morePence: 200 });

  const basket = inSlot(
    edit(beef, { extraId: 'tea', product: product('Tea', '250g', 300), qty: 1 }),
    300,
  );
  assert.deepEqual([basket.totalPence, smallBasketGap(basket)], [5400, null]);
  const drop = { itemIds: ['tea'], removed: true };
  assert.equal(changeFrom(basket, [drop]), 200);
  assert.deepEqual(edit(basket, drop).bill, {
    groceriesPence: 4800,
    deliveryPence: 800,
    smallBasketPence: 500,
    totalPence: 5600,
  });
});

test('Swap lists right products and then near ones, a slightly short pack among them', () => {
  const shelves = {
    beef: [
      product('Beef', '1kg', 800),
      product('Best Beef', '1kg', 1200),
      product('Beef', '950g', 700),
      product('Frozen Beef', '1kg', 600, { difference: 'frozen' }),
    ],
  };
  const basket = build([meal('A', [uses('beef', 1000)])], shelves);
  assert.deepEqual(
    alternativesFor(basket, basket.lines[0], shelves).map((one) => [
      one.result.qty,
      one.difference,
      one.changePence,
    ]),
    [
      [1, null, 400],
      [2, null, 600],
      [1, 'frozen', -200],
      [1, '5% less than you need', -100],
    ],
  );
});

test('a choice shows its cost, and whether it would end over the limit', () => {
  const basket = { totalPence: 2930, orderedPence: 0 };
  assert.deepEqual(effectOf(70, basket, 3000), { change: '+£0.70', warning: null, crosses: false });
  assert.equal(effectOf(71, basket, 3000).crosses, true);
  assert.equal(effectOf(71, basket, 2900).crosses, false);
  assert.equal(effectOf(110, basket, 3000).warning, '£0.40 over your limit');
  const topUp = { totalPence: 100, orderedPence: 2900 };
  assert.equal(effectOf(50, topUp, 3000).warning, '£0.50 over your limit');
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

test("a top-up is the later meal's", () => {
  const shelves = { onion: [product('Onions', '1kg', 120)] };
  const monday = meal('Monday', [uses('onion', 900)]);
  const meals = [monday, meal('Saturday', [uses('onion', 300)], { date: '2027-01-09' })];
  const baskets = [ordered(build([monday], shelves))];
  const topUp = build(meals, shelves, baskets);
  assert.deepEqual(
    breakdownOf(topUp).meals.map(({ pence }) => pence),
    [0, 120],
  );
  const { meals: weekMeals, totalPence } = breakdownOf(topUp, baskets);
  assert.deepEqual([weekMeals.map(({ pence }) => pence), totalPence], [[120, 120], 240]);
});
