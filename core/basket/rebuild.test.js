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

test('a quantity set by hand stays until the amount needed changes', () => {
  const draft = editLine(build(stew(900), stock), 'onion', { qty: 4 });
  assert.equal(lineFor(build(stew(900), stock, [draft]), 'onion').qty, 4);
  assert.equal(lineFor(build(stew(950), stock, [draft]), 'onion').qty, 1);
});

test('a quantity set by hand on a shared line ends when one of its needs goes', () => {
  const soup = meal('Soup', [uses('brown onion', 900)]);
  const draft = editLine(build([...stew(900), soup], stock), 'onion', { qty: 4 });
  assert.equal(lineFor(build(stew(900), stock, [draft]), 'onion').qty, 1);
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

test('a chosen product takes its new price, and gives way when it is sold out', () => {
  const draft = editLine(build(stew(900), stock), 'onion', { product: smallOnions });
  const rebuilt = (now) =>
    lineFor(build(stew(900), stock, [draft], { [smallOnions.productId]: now }), 'onion');
  assert.equal(rebuilt({ ...smallOnions, unitPricePence: 75 }).unitPricePence, 75);
  assert.equal(rebuilt(null).productId, onions.productId);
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
