import assert from 'node:assert/strict';
import test from 'node:test';
import {
  build,
  edit,
  editLine,
  lineFor,
  meal,
  ordered,
  product,
  uses,
} from '../testing/kitchen.js';
import { undoFor } from './undo.js';

const onions = product('Onions', '1kg', 120);
const smallOnions = product('Onions', '500g', 70, { range: 'value' });
const milk = product('Milk', '1l', 115);
const stock = {
  onion: [onions, smallOnions],
  'brown onion': [onions],
  rice: [product('Rice', '1kg', 150)],
};
const stew = (grams) => [meal('Stew', [uses('onion', grams), uses('rice', 300)])];
const withMilk = (basket) => edit(basket, { extraId: 'extra', product: milk, qty: 2 });

test('rebuilding keeps extras, swaps, removals and "already have"', () => {
  const swapped = editLine(withMilk(build(stew(900), stock)), 'onion', { product: smallOnions });
  for (const aside of [{ removed: true }, { haveAlready: true }]) {
    const rebuilt = build(stew(1200), stock, [editLine(swapped, 'rice', aside)]);
    assert.equal(rebuilt.totalPence, 3 * 70 + 2 * 115);
  }
});

test('a quantity raised by hand is never lowered, and one lowered stays until the need grows', () => {
  const qtyAfter = (draft, grams) => lineFor(build(stew(grams), stock, [draft]), 'onion').qty;
  const raised = editLine(build(stew(900), stock), 'onion', { qty: 4 });
  assert.deepEqual(
    [100, 900, 950, 4500].map((grams) => qtyAfter(raised, grams)),
    [4, 4, 4, 5],
  );
  const lowered = editLine(build(stew(3500), stock), 'onion', { qty: 2 });
  assert.deepEqual(
    [900, 3000, 3500, 3600].map((grams) => qtyAfter(lowered, grams)),
    [1, 2, 2, 4],
  );
});

test('a quantity raised on a shared line stays when one of its needs goes', () => {
  const soup = meal('Soup', [uses('brown onion', 900)]);
  const draft = editLine(build([...stew(900), soup], stock), 'onion', { qty: 4 });
  assert.equal(lineFor(build(stew(900), stock, [draft]), 'onion').qty, 4);
});

test('a swap keeps an amount that was set by hand, of a need or an extra', () => {
  const draft = editLine(withMilk(build(stew(400), stock)), 'onion', { qty: 3 });
  const qtyIn = (packSize) =>
    lineFor(editLine(draft, 'onion', { product: product('Onions', packSize, 99) }), 'onion').qty;
  assert.deepEqual(['500g', '2kg', 'Each'].map(qtyIn), [6, 2, 20]);
  const swapped = edit(draft, { itemIds: ['extra'], product: product('Milk', '500ml', 70) });
  assert.equal(swapped.lines.at(-1).qty, 4);
});

test('undoing a swap after the plan has changed gives the pack that is now needed', () => {
  const rice = [product('Rice', '500g', 90), product('Rice', '1kg', 150)];
  const value = product('Value Rice', '1kg', 100, { range: 'value' });
  const meals = ['A', 'B'].map((title) => meal(title, [uses('rice', 400)]));
  const both = build(meals, { rice });
  const swap = { itemIds: both.lines[0].itemIds, product: value };
  const dropped = build(meals.slice(1), { rice }, [edit(both, swap)]);
  assert.equal(edit(dropped, ...undoFor(both, [swap])).totalPence, 90);
});

test('adding an extra twice can be undone in either order', () => {
  const add = (extraId) => ({ extraId, product: milk, qty: 1 });
  const none = build([], stock);
  const one = edit(none, add('first'));
  const undos = [undoFor(none, [add('first')]), undoFor(one, [add('second')])];
  for (const [sooner, later] of [undos, undos.toReversed()]) {
    const half = edit(one, add('second'), ...sooner);
    assert.deepEqual([half.totalPence, edit(half, ...later).totalPence], [115, 0]);
  }
});

test('a decision follows its ingredient when the search term is changed', () => {
  const draft = editLine(build(stew(900), stock), 'onion', { product: smallOnions });
  const renamed = meal('Stew', [{ ...uses('onion', 900), searchTerm: 'brown onion' }]);
  assert.equal(build([renamed], stock, [draft]).totalPence, 140);
});

test('a pantry line says when its need has grown', () => {
  const salted = (grams) => [meal('Stew', [uses('rice', grams, 'g', true)])];
  const draft = build(salted(10), stock);
  assert.deepEqual(
    [10, 20].map((grams) => build(salted(grams), stock, [draft]).lines[0].needGrew),
    [false, true],
  );
});

test('a line that was put aside says when its need has grown', () => {
  for (const aside of [{ removed: true }, { haveAlready: true }]) {
    const draft = editLine(build(stew(500), stock), 'onion', aside);
    const grew = (meals) => lineFor(build(meals, stock, [draft]), 'onion').needGrew;
    assert.equal(grew(stew(400)), false);
    assert.equal(grew(stew(600)), true);
    assert.equal(grew([...stew(500), meal('Soup', [uses('brown onion', 100)])]), true);
  }
});

test('decisions return with a meal that was dropped and planned again', () => {
  const draft = editLine(build(stew(900), stock), 'onion', { product: smallOnions });
  const emptied = build([], stock, [draft]);
  assert.deepEqual(emptied.lines, []);
  assert.equal(build(stew(900), stock, [emptied]).totalPence, draft.totalPence);
});

test('after an order only the shortfall is bought, and extras are not repeated', () => {
  const order = ordered(withMilk(build(stew(700), stock)));
  const enough = build(stew(900), stock, [order]);
  assert.deepEqual([enough.lines, enough.coveredLines.length], [[], 2]);
  const [line, ...others] = build(stew(1200), stock, [order]).lines;
  assert.deepEqual([line.productId, line.qty, line.partlyOrdered], [onions.productId, 1, true]);
  assert.deepEqual(others, []);
});

test('several orders add up, and what is left of a pack serves another term', () => {
  const first = ordered(build(stew(700), stock));
  const second = ordered(build(stew(1200), stock, [first]));
  const week = (grams) => [...stew(1200), meal('Soup', [uses('brown onion', grams)])];
  assert.equal(build(week(800), stock, [first, second]).totalPence, 0);
  assert.equal(build(week(801), stock, [first, second]).totalPence, 120);
});

test('a failed order covers nothing', () => {
  const failed = { ...ordered(build(stew(700), stock)), status: 'failed' };
  assert.equal(build(stew(700), stock, [failed]).totalPence, 270);
});

test('a removal says so when a different meal comes to need the same thing', () => {
  const draft = editLine(build(stew(500), stock), 'onion', { removed: true });
  const emptied = build([], stock, [draft]);
  const grew = (meals) => lineFor(build(meals, stock, [emptied]), 'onion').needGrew;
  assert.equal(grew(stew(500)), false);
  assert.equal(grew([meal('Soup', [uses('onion', 500)])]), true);
});

test('a top-up does not buy the packs that the user took off the order', () => {
  const order = ordered(editLine(build(stew(2000), stock), 'onion', { qty: 1 }));
  assert.equal(build(stew(2000), stock, [order]).totalPence, 0);
  assert.equal(build(stew(2500), stock, [order]).totalPence, 120);
});

test('packs that the user went without are bought for a meal that takes its place', () => {
  const order = ordered(editLine(build(stew(6000), stock), 'onion', { qty: 1 }));
  assert.equal(build([meal('Soup', [uses('onion', 6000)])], stock, [order]).lines[0].qty, 5);
});

test('packs that could not be counted cover what they were ordered for, and no more', () => {
  const widgets = { widget: [product('Widgets', '6 pack', 100)] };
  const needing = (grams) => [meal('Stew', [uses('widget', grams)])];
  const order = ordered(build(needing(400), widgets));
  assert.deepEqual(
    [400, 401].map((grams) => build(needing(grams), widgets, [order]).totalPence),
    [0, 100],
  );
});

test('what was ordered does not cover a meal whose diet it breaks', () => {
  const pestos = {
    pesto: [
      product('Pesto', '190g', 100, { animal: 'dairyOrEgg' }),
      product('Vegan Pesto', '190g', 200),
    ],
  };
  const pasta = meal('Pasta', [uses('pesto', 50)]);
  const order = ordered(build([pasta], pestos));
  const topUp = (tags) =>
    build([pasta, meal('Salad', [uses('pesto', 50)], { tags })], pestos, [order]);
  assert.deepEqual([topUp([]).totalPence, topUp(['vegan']).totalPence], [0, 200]);
});
