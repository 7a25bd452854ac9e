import assert from 'node:assert/strict';
import test from 'node:test';
import fc from 'fast-check';
import { sharingKey } from '../basket/lines.js';
import { sumOf } from '../money.js';
import {
  deliveryTerms,
  overlappingShops,
  SEED,
  shops,
  tapper,
  taps,
  weeks,
} from '../testing/arbitraries.js';
import { build, edit, editLine, inSlot, meal, product, uses } from '../testing/kitchen.js';
import { costOf } from './bill.js';
import { fewestSwaps } from './fewestSwaps.js';
import { swappableLines } from './swaps.js';

const value = (name, size, pence) => product(`Value ${name}`, size, pence, { range: 'value' });

function basketOf(stock) {
  const needs = Object.keys(stock).map((term) => uses(term, 400));
  return build([meal('A', needs)], stock);
}

const withSmallBasketRule = (stock) =>
  inSlot(
    { ...basketOf(stock), deliveryTerms: { smallBasket: { underPence: 5000, chargePence: 500 } } },
    300,
  );

function planFor(stock, target) {
  const { swaps, shortPence } = fewestSwaps(basketOf(stock), stock, target);
  return [swaps.map(({ line }) => line.ingredientName).sort(), shortPence];
}

test('the fewest swaps are chosen, or how near they get is told', () => {
  const shelf = (name, saving) => [product(name, '500g', 300), value(name, '500g', 300 - saving)];
  const stock = { rice: shelf('Rice', 50), tofu: shelf('Tofu', 200), barley: shelf('Barley', 90) };
  assert.deepEqual(planFor(stock, 200), [['tofu'], 0]);
  assert.deepEqual(planFor(stock, 201), [['barley', 'tofu'], 0]);
  assert.deepEqual(planFor(stock, 400), [['barley', 'rice', 'tofu'], 60]);
});

test('a swap that would bring on a small-basket charge gives way to one that would not', () => {
  const shelf = (name, saving) => [product(name, '500g', 2600), value(name, '500g', 2600 - saving)];
  const stock = { rice: shelf('Rice', 150), tofu: shelf('Tofu', 300) };
  const basket = withSmallBasketRule(stock);
  const { swaps, savingPence } = fewestSwaps(basket, stock, 100);
  assert.deepEqual([swaps.map(({ line }) => line.ingredientName), savingPence], [['rice'], 150]);
});

test('the only pair of swaps that saves enough without bringing on the charge is found', () => {
  const shelf = (name, saving) => [product(name, '500g', 1800), value(name, '500g', 1800 - saving)];
  const stock = {
    rice: shelf('Rice', 150),
    tofu: shelf('Tofu', 300),
    barley: shelf('Barley', 200),
  };
  const { swaps, savingPence } = fewestSwaps(withSmallBasketRule(stock), stock, 320);
  assert.deepEqual(swaps.map(({ line }) => line.ingredientName).sort(), ['barley', 'rice']);
  assert.equal(savingPence, 350);
});

test('two swaps that save only by sharing a pack are found', () => {
  const sack = value('Rice', '1kg', 310);
  const stock = {
    rice: [product('Rice', '500g', 300), sack],
    'white rice': [product('White Rice', '500g', 300), sack],
    tofu: [product('Tofu', '500g', 300), value('Tofu', '500g', 200)],
  };
  assert.deepEqual(planFor(stock, 100), [['tofu'], 0]);
  assert.deepEqual(planFor(stock, 290), [['rice', 'white rice'], 0]);
});

test('joining a line that was counted by hand is not offered as a saving', () => {
  const bag = product('Onions', '1kg', 120);
  const stock = { onion: [bag], 'brown onion': [product('Brown Onions', '500g', 70), bag] };
  const basket = build([meal('A', [uses('onion', 300), uses('brown onion', 300)])], stock);
  assert.equal(fewestSwaps(basket, stock, 1).savingPence, 70);
  assert.equal(fewestSwaps(editLine(basket, 'onion', { qty: 5 }), stock, 1).savingPence, 0);
});

test('with more lines on one shelf than are weighed together, the saving is still true', () => {
  const sack = value('Rice', '1kg', 200);
  const stock = Object.fromEntries(
    [...'abcdefghijklmnopqrst'].map((letter) => [
      `rice ${letter}x`,
      [product(`Rice ${letter}`, '500g', 300), value(`Rice ${letter}`, '500g', 280), sack],
    ]),
  );
  const basket = basketOf(stock);
  const { swaps, savingPence } = fewestSwaps(basket, stock, basket.totalPence);
  assert.equal(swaps.length, 20);
  const after = edit(basket, ...swaps.map((swap) => swap.edit));
  assert.equal(basket.totalPence - after.totalPence, savingPence);
});

const painOf = (swaps) => sumOf(swaps, ({ difference }) => (difference ? 1000 : 1));

/** Every way to leave or swap each line, with what it saves. A pack is short only for a line alone. */
function everyPlan(basket, stock, isTried) {
  const choices = swappableLines(basket, stock);
  const plans = choices.reduce(
    (lists, { line, options }) =>
      lists.flatMap((swaps) => [
        swaps,
        ...options.filter((one) => isTried(one, line)).map((one) => [...swaps, { line, ...one }]),
      ]),
    [[]],
  );
  return plans.flatMap((swaps) => {
    const after = edit(
      basket,
      ...swaps.map(({ line: { itemIds }, change }) => ({ itemIds, ...change })),
    );
    const isAlone = ({ line, change }) =>
      after.needs.every(
        (need) =>
          line.itemIds.includes(need.id) ||
          sharingKey(need, after.decisions) !== change.product.productId,
      );
    if (!swaps.every((swap) => !swap.change.qty || isAlone(swap))) return [];
    return { pain: painOf(swaps), saving: basket.totalPence - after.totalPence };
  });
}

function assertBest(basket, stock, part, isTried = () => true) {
  const target = 1 + Math.floor((basket.totalPence * part) / 100);
  const plans = everyPlan(basket, stock, isTried);
  const reachable = Math.min(target, Math.max(...plans.map(({ saving }) => saving)));
  const [best] = plans
    .filter(({ saving }) => saving >= reachable)
    .sort((a, b) => a.pain - b.pain || b.saving - a.saving);

  const { swaps, savingPence, shortPence } = fewestSwaps(basket, stock, target);
  assert.deepEqual({ pain: painOf(swaps), saving: savingPence }, best);
  assert.equal(shortPence, target - reachable);
  const after = edit(basket, ...swaps.map((swap) => swap.edit));
  assert.equal(basket.totalPence - after.totalPence, savingPence);
}

const parts = fc.integer({ min: 1, max: 60 });

test('no other choice of swaps hurts less, saves more for the same, or gets nearer', () => {
  const property = fc.property(overlappingShops, weeks, taps, parts, (stock, meals, some, part) => {
    const editsFor = tapper(stock);
    const basket = some.reduce((now, tap) => edit(now, ...editsFor(tap, now)), build(meals, stock));
    assertBest(basket, stock, part);
  });
  fc.assert(property, { seed: SEED, numRuns: 1000 });
});

test('nor with a small-basket charge, where lines share no shelf', () => {
  const property = fc.property(shops, weeks, deliveryTerms, parts, (shop, meals, terms, part) => {
    const stock = { ...shop, 'pearl barley': [] };
    // Buying dearer to escape the charge is left to the user.
    const isCheaper = (option, line) => option.costPence < costOf(line);
    assertBest(inSlot(build(meals, stock, [], terms), 200), stock, part, isCheaper);
  });
  fc.assert(property, { seed: SEED, numRuns: 1000 });
});
