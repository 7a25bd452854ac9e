import assert from 'node:assert/strict';
import test from 'node:test';
import { formatAmounts } from '../amounts.js';
import { weekDays } from '../calendar.js';
import { build, editLine, lineFor, meal, product, uses } from '../testing/kitchen.js';

const days = weekDays('2027-01-04');
const onDays = (count, ingredients, more) =>
  days.slice(0, count).map((date) => meal('Dinner', ingredients, { date, ...more }));
const onions = { onion: [product('Onions', '1kg', 120)] };

function onlyLine(meals, stock) {
  const { lines } = build(meals, stock);
  assert.equal(lines.length, 1);
  return lines[0];
}

test('packs are counted from exact sums, not from what is shown', () => {
  const meals = onDays(3, [uses('rice', 250)], { baseServings: 6 });
  const line = onlyLine(meals, { rice: [product('Rice', '500g', 90)] });
  assert.deepEqual([formatAmounts(line.amounts), line.qty], ['500 g', 1]);
});

test('floating-point noise never buys a pack, and a counted quantity has no cap', () => {
  const stock = { rice: [product('Rice', '10g', 1)] };
  assert.equal(onlyLine([meal('A', [uses('rice', 4.03, 'kg')])], stock).qty, 403);
});

test('pieces round up per meal, then add', () => {
  const meals = onDays(3, [uses('avocado', 0.5, 'piece')]);
  assert.equal(onlyLine(meals, { avocado: [product('Avocado', 'Each', 80)] }).qty, 3);
});

test('repeats add up within a recipe and across days', () => {
  const doubled = meal('A', [uses('butter', 100), uses('butter', 50)], { servings: 8 });
  assert.equal(formatAmounts(onlyLine([doubled], {}).amounts), '300 g');
  assert.equal(onlyLine(onDays(7, [uses('onion', 250)]), onions).qty, 2);
});

test('spelling does not split a line, which sits under its earliest meal', () => {
  const late = meal('Soup', [uses('Onions ', 250)], { date: days[3] });
  const line = onlyLine([late, meal('Stew', [uses('onion', 250)])], onions);
  assert.deepEqual([line.qty, line.recipeTitle, line.alsoFor], [1, 'Stew', ['Soup']]);
});

test('the price is per pack', () => {
  const stock = { milk: [product('Milk', '1l', 115)] };
  assert.equal(build([meal('A', [uses('milk', 300, 'ml')])], stock).totalPence, 115);
});

test('spoons stay apart but share one bottle', () => {
  const sauce = meal('A', [uses('soy sauce', 1, 'tsp'), uses('soy sauce', 2, 'tbsp')]);
  const line = onlyLine([sauce], { 'soy sauce': [product('Soy Sauce', '150ml', 65)] });
  assert.deepEqual([formatAmounts(line.amounts), line.qty], ['2 tbsp + 1 tsp', 1]);
});

test('different terms that land on one product are counted together', () => {
  const stock = { ...onions, 'brown onion': onions.onion };
  assert.equal(onlyLine([meal('A', [uses('onion', 400), uses('brown onion', 400)])], stock).qty, 1);
});

test('with no honest conversion, one pack is taken and marked', () => {
  const line = onlyLine([meal('A', [uses('widget', 400)])], {
    widget: [product('Widgets', '6 pack', 100)],
  });
  assert.deepEqual([line.qty, line.checkAmount], [1, true]);
});

test('the pick is the cheapest at the till in the standard range', () => {
  const small = product('Rice', '500g', 70);
  const large = product('Rice', '1kg', 120);
  const value = product('Value Rice', '1kg', 50, { range: 'value' });
  const pick = (grams, rice) => onlyLine([meal('A', [uses('rice', grams)])], { rice }).productId;
  assert.equal(pick(400, [value, large, small]), small.productId);
  assert.equal(pick(900, [value, large, small]), large.productId);
  assert.equal(pick(900, [value]), value.productId);
});

test('a swap recounts packs', () => {
  const basket = build([meal('A', [uses('onion', 900)])], onions);
  const swapped = editLine(basket, 'onion', { product: product('Onions', '500g', 70) });
  assert.deepEqual([swapped.lines[0].qty, swapped.totalPence], [2, 140]);
});

test('a line starts as "already have" only when every recipe calls it pantry', () => {
  const stock = { oil: [product('Oil', '1l', 200)] };
  const fry = meal('Fry', [uses('oil', 1, 'tbsp', true)]);
  assert.equal(build([fry], stock).totalPence, 0);
  assert.equal(build([fry, meal('Cake', [uses('oil', 200, 'ml')])], stock).totalPence, 200);
});

test('a line that was not found has no product and no price until it is filled', () => {
  const basket = build([meal('A', [uses('yuzu', 150)])], {});
  const { productId, unitPricePence } = basket.lines[0];
  assert.deepEqual([productId, unitPricePence, basket.unpricedCount], [null, null, 1]);
  const filled = editLine(basket, 'yuzu', { product: product('Yuzu', '100g', 300) });
  assert.deepEqual([filled.lines.length, filled.totalPence], [1, 600]);
});

test('withdrawn recipes are left out and named', () => {
  const gone = meal('Old Stew', [uses('onion', 100)], { status: 'withdrawn' });
  const { lines, leftOut } = build([gone], onions);
  assert.deepEqual([lines, leftOut], [[], ['Old Stew']]);
});

test('a vegan meal gets no animal product, and says so when the user chose one', () => {
  const egg = product('Egg Noodles', '250g', 80, { animal: 'dairyOrEgg' });
  const stock = { noodle: [egg, product('Wheat Noodles', '250g', 130)] };
  const basket = build([meal('A', [uses('noodles', 200)], { tags: ['vegan'] })], stock);
  assert.equal(basket.totalPence, 130);
  assert.equal(
    lineFor(editLine(basket, 'noodle', { product: egg }), 'noodle').unsuitableFor,
    'vegan',
  );
});

test('terms that share a line get the best size for both together', () => {
  const shelf = [product('Onions', '500g', 70), product('Onions', '1kg', 120)];
  const both = meal('A', [uses('onion', 400), uses('brown onion', 400)]);
  assert.equal(build([both], { onion: shelf, 'brown onion': shelf }).totalPence, 120);
});

test('a near product is taken only when none is right, and the line says how it differs', () => {
  const frozen = product('Frozen Spinach', '500g', 100, { difference: 'frozen' });
  const pick = (spinach) => onlyLine([meal('A', [uses('spinach', 200)])], { spinach });
  assert.equal(pick([frozen, product('Spinach', '250g', 150)]).difference, null);
  assert.equal(pick([frozen]).difference, 'frozen');
});
