import assert from 'node:assert/strict';
import test from 'node:test';
import { build, editLine, meal, product, uses } from '../testing/kitchen.js';
import {
  cheaperSlot,
  daysTooEarly,
  lateMeals,
  mealsJoinedBy,
  mealsMissedBy,
  mealsWaiting,
} from './delivery.js';

const stock = { rice: [product('Rice', '1kg', 150)], tofu: [product('Tofu', '400g', 200)] };
const basket = build(
  [
    meal('Pilaf', [uses('rice', 300)], { date: '2027-06-08' }),
    meal('Stir-fry', [uses('tofu', 300)], { date: '2027-06-10' }),
  ],
  stock,
);
const slot = (start, pricePence, available = true) => ({ id: start, start, pricePence, available });
const missed = (start, of = basket) =>
  mealsMissedBy(slot(start), mealsWaiting(of)).map(({ title }) => title);

test("a slot misses earlier days' meals, and that evening's, by London's clock", () => {
  assert.deepEqual(missed('2027-06-08T17:00:00Z'), []);
  assert.deepEqual(missed('2027-06-08T18:00:00Z'), ['Pilaf']);
  assert.deepEqual(missed('2027-06-11T07:00:00Z'), ['Pilaf', 'Stir-fry']);
});

test('a meal that needs nothing from the basket is not missed', () => {
  assert.deepEqual(
    missed('2027-06-09T07:00:00Z', editLine(basket, 'rice', { haveAlready: true })),
    [],
  );
});

test('the cheaper slot offered is free, in time for the same meals, and nearest', () => {
  const held = slot('2027-06-08T09:00:00Z', 600);
  const nearest = slot('2027-06-08T13:00:00Z', 300);
  const others = [
    slot('2027-06-07T13:00:00Z', 300),
    slot('2027-06-08T11:00:00Z', 100, false),
    slot('2027-06-09T13:00:00Z', 100),
  ];
  assert.equal(cheaperSlot({ ...basket, slot: held }, [...others, held, nearest]), nearest);
  assert.equal(cheaperSlot({ ...basket, slot: nearest }, [...others, held]), null);
});

test('a meal is late once its day has passed or the slot comes after it', () => {
  const late = (today, held) =>
    lateMeals({ ...basket, slot: held }, today).map(({ title }) => title);
  assert.deepEqual([late('2027-06-08', null), late('2027-06-09', null)], [[], ['Pilaf']]);
  assert.deepEqual(late('2027-06-07', slot('2027-06-09T07:00:00Z')), ['Pilaf']);
});

test('a slot is too early when it is more than a week before the first meal', () => {
  const early = (start) => daysTooEarly(slot(start), basket.meals);
  assert.deepEqual([early('2027-06-01T09:00:00Z'), early('2027-05-31T09:00:00Z')], [null, 8]);
});

test("a week from the slot's day would join only next week's meals within seven days of it", () => {
  const entries = ['2027-06-13', '2027-06-14', '2027-06-17', '2027-06-18'].map((date) => ({
    date,
  }));
  const joined = (start) => mealsJoinedBy(slot(start), '2027-06-07', entries).length;
  assert.deepEqual(
    ['06-07', '06-11', '06-14'].map((day) => joined(`2027-${day}T09:00:00Z`)),
    [0, 2, 0],
  );
});
