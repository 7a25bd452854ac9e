import assert from 'node:assert/strict';
import test from 'node:test';
import fc from 'fast-check';
import { sumOf } from '../money.js';
import { breakdownOf } from '../spend/breakdown.js';
import { changeFrom } from '../spend/change.js';
import { cheaperSwaps } from '../spend/swaps.js';
import { deliveryTerms, SEED, shops, tapper, taps, weeks } from '../testing/arbitraries.js';
import { build, edit, inSlot } from '../testing/kitchen.js';
import { undoFor } from './undo.js';

function holds(name, check) {
  test(name, () => {
    const property = fc.property(
      shops,
      weeks,
      taps,
      deliveryTerms,
      (stock, meals, someTaps, terms) => {
        const fresh = inSlot(build(meals, stock, [], terms), 200);
        const editsFor = tapper(stock);
        const edits = [];
        const edited = someTaps.reduce((basket, tap) => {
          const next = editsFor(tap, basket);
          edits.push(...next);
          return edit(basket, ...next);
        }, fresh);
        check({ stock, meals, fresh, edited, edits });
      },
    );
    fc.assert(property, { seed: SEED, numRuns: 1000 });
  });
}

holds('the packs cover the need, and one fewer would not', ({ edited }) => {
  for (const line of edited.lines.filter((l) => l.productId && !l.qtyByHand)) {
    const grams = parseInt(line.packSize, 10);
    assert.ok(line.qty * grams >= line.amounts[0].quantity - 1e-6);
    assert.ok((line.qty - 1) * grams < line.amounts[0].quantity - 1e-6);
  }
});

holds('the order of meals does not change the total', ({ stock, meals, fresh }) => {
  const dates = meals.map(({ date }) => date).reverse();
  const shuffled = meals.map((meal, index) => ({ ...meal, date: dates[index] })).reverse();
  assert.equal(build(shuffled, stock).totalPence, fresh.bill.groceriesPence);
});

holds('rebuilding an unchanged plan changes nothing', ({ stock, meals, edited }) => {
  assert.deepEqual(build(meals, stock, [edited], edited.deliveryTerms), edited);
});

holds('Undo brings back the same lines', ({ fresh, edited, edits }) => {
  assert.deepEqual(edit(edited, ...undoFor(fresh, edits)).lines, fresh.lines);
});

holds('the effect shown for edits is the change that they make', ({ fresh, edited, edits }) => {
  assert.equal(changeFrom(fresh, edits), edited.totalPence - fresh.totalPence);
});

holds('meals, extras and delivery add up to the total', ({ edited }) => {
  const { meals, extras, extrasPence, deliveryPence } = breakdownOf(edited);
  assert.equal(
    extrasPence,
    sumOf(extras, (line) => line.qty * line.unitPricePence),
  );
  assert.equal(sumOf(meals, (meal) => meal.pence) + extrasPence + deliveryPence, edited.totalPence);
});

holds('every swap offered saves what it says and keeps the diet', ({ stock, edited }) => {
  const swaps = cheaperSwaps(edited, stock);
  for (const swap of swaps) {
    const after = edit(edited, swap.edit);
    assert.equal(after.totalPence - edited.totalPence, swap.changePence);
    const moved = after.needs.filter((need) => swap.edit.itemIds.includes(need.id));
    if (moved.some((need) => need.diet === 'vegan')) assert.equal(swap.product.animal, null);
    if (moved.some((need) => need.diet)) assert.notEqual(swap.product.animal, 'meat');
  }
});
