import assert from 'node:assert/strict';
import test from 'node:test';
import fc from 'fast-check';
import { needIdOf } from '../basket/needs.js';
import {
  deliveryTerms,
  overlappingShops,
  SEED,
  shops,
  tapper,
  taps,
  TERMS,
  weeks,
} from '../testing/arbitraries.js';
import { build, edit, inSlot, meal, ordered, product, uses, weekOf } from '../testing/kitchen.js';
import { mealPricer } from './mealPrice.js';
import { costOfAdding } from './meals.js';

const withShelves = (week, shelves) => ({ ...week, prices: { ...week.prices, shelves } });

function afterTaps(basket, someTaps, stock) {
  const editsFor = tapper(stock);
  return someTaps.reduce((now, tap) => edit(now, ...editsFor(tap, now)), basket);
}

const renamed = (meals, prefix) =>
  meals.map((one) => ({
    ...one,
    id: prefix + one.id,
    recipe: { ...one.recipe, id: prefix + one.id },
  }));

// The week may have an order, then a draft, and a plan that has moved on from either.
const situations = fc
  .record({
    stock: fc.oneof(shops, overlappingShops),
    terms: deliveryTerms,
    planned: weeks,
    others: weeks,
    order: fc.option(fc.record({ count: fc.nat(5), taps }), { freq: 2 }),
    draft: fc.option(fc.record({ count: fc.nat(5), taps, hasSlot: fc.boolean() })),
    count: fc.nat(5),
    choice: fc.option(fc.tuple(fc.constantFrom(...TERMS), fc.nat(20)), { freq: 2 }),
  })
  .map(({ stock, terms, planned, others, order, draft, count, choice }) => {
    const baskets = [];
    const basketFor = (step) =>
      afterTaps(build(planned.slice(0, step.count), stock, baskets, terms), step.taps, stock);
    if (order) baskets.push(ordered(inSlot(basketFor(order), 200)));
    if (draft) baskets.push(draft.hasSlot ? inSlot(basketFor(draft), 200) : basketFor(draft));
    const week = withShelves(weekOf(planned.slice(0, count), stock, baskets, terms), stock);
    const chosen = choice && Object.values(stock).flat()[choice[1]];
    if (chosen) week.household.choices = { [needIdOf(choice[0])]: chosen };
    return { week, candidates: [...planned, ...renamed(others, 'Other ')] };
  });

test("a recipe's price is the change that planning it makes to the estimate", () => {
  const property = fc.property(situations, ({ week, candidates }) => {
    const priceOf = mealPricer(week);
    for (const { recipe, servings } of candidates) {
      const added = { id: 'the last meal', date: '2027-01-10', servings, recipe };
      assert.equal(priceOf(recipe, servings).addsPence, costOfAdding(week, added).changePence);
    }
  });
  fc.assert(property, { seed: SEED, numRuns: 500 });
});

const STOCK = { onion: [product('Onions', '1000g', 120)], saffron: [], salt: [] };
const soup = meal('Soup', [uses('onion', 250), uses('saffron', 1), uses('salt', 5, 'g', true)]);

test('a pack that the week already buys costs nothing until it runs out', () => {
  const priceOf = mealPricer(weekOf([soup], STOCK));
  assert.equal(priceOf(soup.recipe, 12).addsPence, 0);
  assert.equal(priceOf(meal('Tart', [uses('onion', 800)]).recipe, 4).addsPence, 120);
});

test("a recipe's unpriced lines count whether or not the week lacks them too, but not its pantry", () => {
  for (const meals of [[], [soup]]) {
    const priceOf = mealPricer(withShelves(weekOf(meals, STOCK), STOCK));
    assert.equal(priceOf(soup.recipe, 4).unpricedCount, 1);
  }
});

test('an ingredient that an editor gave another term keeps its decision in the price', () => {
  const stock = { ...STOCK, shallot: [product('Shallots', '400g', 150)] };
  const draft = build([soup], stock);
  const had = edit(draft, { itemIds: [needIdOf('onion')], haveAlready: true });
  const week = withShelves(weekOf([], stock, [had]), stock);
  const { recipe } = meal('Stew', [{ ...uses('onion', 250), searchTerm: 'shallot' }]);
  assert.equal(mealPricer(week)(recipe, 4).addsPence, 0);
});

test('new prices are used at once', () => {
  const dearer = { ...STOCK, onion: [product('Onions', '1000g', 135)] };
  const prices = [STOCK, dearer].map(
    (stock) => mealPricer(withShelves(weekOf([], stock), stock))(soup.recipe, 4).addsPence,
  );
  assert.deepEqual(prices, [120, 135]);
});

test('there is no price until every shelf is known', () => {
  assert.equal(mealPricer(weekOf([], STOCK))(soup.recipe, 4), null);
  assert.equal(mealPricer({ ...weekOf([soup], STOCK), prices: null })(soup.recipe, 4), null);
});
