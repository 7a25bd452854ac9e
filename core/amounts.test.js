import assert from 'node:assert/strict';
import test from 'node:test';
import { formatAmount, scaleIngredient } from './amounts.js';

const cases = [
  ['400 g is halved', 400, 'g', 4, 2, '200 g'],
  ['pieces are scaled once, so none is gained', 5, 'piece', 3, 3, '5'],
  ['kilograms become grams before rounding', 0.25, 'kg', 4, 2, '125 g'],
  ['litres become millilitres before rounding', 1.005, 'l', 4, 4, '1005 ml'],
  ['one decimal place is shown', 250, 'g', 6, 4, '166.7 g'],
  ['floating-point noise is not shown', 0.2, 'tbsp', 1, 3, '0.6 tbsp'],
  ['floating-point noise does not add a piece', 0.28, 'piece', 1, 25, '7'],
  ['pieces round up', 1, 'piece', 3, 4, '2'],
  ['a positive need is never 0', 0.25, 'tsp', 12, 1, '0.1 tsp'],
  ['pinches are plural', 1, 'pinch', 2, 4, '2 pinches'],
];

for (const [name, quantity, unit, base, servings, shown] of cases) {
  test(name, () => {
    assert.equal(formatAmount(scaleIngredient({ quantity, unit }, servings, base)), shown);
  });
}
