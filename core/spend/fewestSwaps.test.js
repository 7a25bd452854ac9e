import assert from 'node:assert/strict';
import test from 'node:test';
import fc from 'fast-check';
import { overlappingShops, SEED, tapper, taps, weeks } from '../testing/arbitraries.js';
import { build, edit, editLine, inSlot, meal, product, uses } from '../testing/kitchen.js';
import { fewestSwaps } from './fewestSwaps.js';
import { swappableLines } from './swaps.js';

const value = (name, size, pence) => product(`Value ${name}`, size, pence, { range: 'value' });

function basketOf(stock) {
  const needs = Object.keys(stock).map((term) => uses(term, 400));
  return build([meal('A', needs)], stock);
}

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
  const deliveryTerms = { smallBasket: { underPence: 5000, chargePence: 500 } };
  const basket = inSlot({ ...basketOf(stock), deliveryTerms }, 300);
  const { swaps, savingPence } = fewestSwaps(basket, stock, 100);
  assert.deepEqual([swaps.map(({ line }) => line.ingredientName), savingPence], [['rice'], 150]);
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

/** Every way to leave or swap each line, with what it saves. */
function everyPlan(basket, stock) {
  const editLists = swappableLines(basket, stock).reduce(
    (lists, { line: { itemIds }, options }) =>
      lists.flatMap((edits) => [
        edits,
        ...options.map((option) => [...edits, { itemIds, product: option.product }]),
      ]),
    [[]],
  );
  return editLists.map((edits) => ({
    count: edits.length,
    saving: basket.totalPence - edit(basket, ...edits).totalPence,
  }));
}

test('no other choice of swaps is fewer, saves more with as few, or gets nearer', () => {
  const targets = fc.integer({ min: 1, max: 60 });
  const property = fc.property(
    overlappingShops,
    weeks,
    taps,
    targets,
    (stock, meals, some, part) => {
      const editsFor = tapper(stock);
      const basket = some.reduce(
        (now, tap) => edit(now, ...editsFor(tap, now)),
        build(meals, stock),
      );
      const target = 1 + Math.floor((basket.totalPence * part) / 100);
      const plans = everyPlan(basket, stock);
      const reachable = Math.min(target, Math.max(...plans.map(({ saving }) => saving)));
      const [best] = plans
        .filter(({ saving }) => saving >= reachable)
        .sort((a, b) => a.count - b.count || b.saving - a.saving);

      const { swaps, savingPence, shortPence } = fewestSwaps(basket, stock, target);
      assert.deepEqual({ count: swaps.length, saving: savingPence }, best);
      assert.equal(shortPence, target - reachable);
      const after = edit(basket, ...swaps.map((swap) => swap.edit));
      assert.equal(basket.totalPence - after.totalPence, savingPence);
    },
  );
  fc.assert(property, { seed: SEED, numRuns: 1000 });
});
