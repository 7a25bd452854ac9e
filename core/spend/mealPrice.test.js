import assert from 'node:assert/strict';
import test from 'node:test';
import fc from 'fast-check';
import { buildContents } from '../basket/build.js';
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

/** Says yes to every suggestion from the cupboard, and takes some needs from the first extra. */
function usingWhatIsThere(basket, termsFromExtra) {
  const [extra] = basket.extras;
  return edit(
    basket,
    ...basket.needs.flatMap(({ id, term, probablyHave }) => {
      if (probablyHave) return { itemIds: [id], haveAlready: true };
      return extra && termsFromExtra.includes(term) ? { itemIds: [id], useExtra: extra.id } : [];
    }),
  );
}

const LAST_WEEK = { firstDay: '2026-12-28', lastDay: '2027-01-03', keepsUntil: '2027-01-08' };

const someTerms = fc.subarray(TERMS);
const termsWithProducts = fc.array(fc.tuple(fc.constantFrom(...TERMS), fc.nat(20)), {
  maxLength: 2,
});

// The week may have a cupboard, an order, then a draft, and a plan that has moved on from either.
const situations = fc
  .record({
    stock: fc.oneof(shops, overlappingShops),
    terms: deliveryTerms,
    planned: weeks,
    others: weeks,
    order: fc.option(fc.record({ count: fc.nat(5), taps }), { freq: 2 }),
    draft: fc.option(
      fc.record({ count: fc.nat(5), taps, hasSlot: fc.boolean(), fromExtra: someTerms }),
    ),
    count: fc.nat(5),
    choices: termsWithProducts,
    cupboard: termsWithProducts,
    had: fc.subarray(TERMS, { maxLength: 1 }),
  })
  .map(({ stock, terms, planned, others, order, draft, count, choices, cupboard, had }) => {
    const products = Object.values(stock).flat();
    const inStock = (pairs) =>
      pairs.filter(([, at]) => products[at]).map(([term, at]) => [term, products[at]]);
    const baskets = [];

    function weekWith(mealCount) {
      const week = withShelves(weekOf(planned.slice(0, mealCount), stock, baskets, terms), stock);
      const leftOver = inStock(cupboard).map(([term, one]) => ({
        ...{ product: one, packs: 2.5, terms: [term], orderedFor: [] },
        ...LAST_WEEK,
      }));
      const household = {
        ...week.household,
        supplies: [...leftOver, ...week.household.supplies],
        had: had.map(needIdOf),
        choices: Object.fromEntries(inStock(choices).map(([term, one]) => [needIdOf(term), one])),
      };
      return { ...week, household };
    }
    const basketFor = (step) =>
      afterTaps(edit(buildContents(weekWith(step.count))), step.taps, stock);

    if (order) baskets.push(ordered(inSlot(basketFor(order), 200)));
    if (draft) {
      const basket = usingWhatIsThere(basketFor(draft), draft.fromExtra);
      baskets.push(draft.hasSlot ? inSlot(basket, 200) : basket);
    }
    return { week: weekWith(count), candidates: [...planned, ...renamed(others, 'Other ')] };
  });

test("a recipe's price is the change that planning it makes to the estimate", () => {
  const property = fc.property(situations, ({ week, candidates }) => {
    const priceOf = mealPricer(week);
    for (const { recipe, servings, date } of candidates) {
      const { changePence } = costOfAdding(week, { id: 'new-meal', date, servings, recipe });
      assert.equal(priceOf(recipe, servings, date).addsPence, changePence);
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

test('with no day given, what an order has to spare still counts', () => {
  const order = ordered(inSlot(build([soup], STOCK), 200));
  const week = withShelves(weekOf([], STOCK, [order]), STOCK);
  assert.equal(mealPricer(week)(meal('Tart', [uses('onion', 800)]).recipe, 4).addsPence, 0);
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
