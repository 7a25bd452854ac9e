import assert from 'node:assert/strict';
import { it } from 'node:test';
import { FOODS, readFoods } from './foods.js';

it("starts a food from its kind's fields", () => {
  const [leek] = readFoods('# Note\n[veg] | near: frozen baby | least: 80\nleeks | allow: baby');
  assert.deepEqual(
    [leek.names, [...leek.rules], leek.least],
    [
      [['leek']],
      [
        ['frozen', 'near'],
        ['baby', 'allow'],
      ],
      80,
    ],
  );
});

it('names a field that it does not know', () => {
  assert.throws(() => readFoods('leek | alow: baby'), /"alow: baby" must be a field/);
});

it('gives no name to two foods', () => {
  const names = FOODS.flatMap((food) => [...new Set(food.names.map((name) => name.join(' ')))]);
  assert.deepEqual(
    names.filter((name, at) => names.indexOf(name) !== at),
    [],
  );
});
