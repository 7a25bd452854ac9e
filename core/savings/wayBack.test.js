import assert from 'node:assert/strict';
import test from 'node:test';
import fc from 'fast-check';
import { termsOf } from '../basket/needs.js';
import { sumOf } from '../money.js';
import { estimateWeek, summarise } from '../spend/summary.js';
import { deliveryTerms, SEED, shops, tapper, taps, TERMS, weeks } from '../testing/arbitraries.js';
import {
  build,
  edit,
  editLine,
  inSlot,
  meal,
  ordered,
  product,
  uses,
  weekOf,
} from '../testing/kitchen.js';
import { deliveredPence } from './delivered.js';
import { wayBack } from './wayBack.js';

const TIMES = { prepMin: 10, cookMin: 20 };
const dinner = (title, ingredients, more) => meal(title, ingredients, { ...TIMES, ...more });
const slotAt = (pricePence) => ({
  id: `slot ${pricePence}`,
  start: '2027-01-03T10:00:00Z',
  pricePence,
  available: true,
});
const holding = (basket, pence) => ({ ...inSlot(basket, pence), slot: slotAt(pence) });

function wayBackFor({ meals, stock, baskets = [], terms, recipes = [], ...given }) {
  const week = weekOf(meals, stock, baskets, terms);
  for (const term of termsOf(recipes)) week.prices.shelves[term] = stock[term] ?? [];
  const defaults = { diets: [], slots: [], equivalents: new Map(), limitPence: 0 };
  return wayBack(estimateWeek(week), { ...defaults, today: '2027-01-04', week, recipes, ...given });
}

const kindsOf = (steps) => steps.map((step) => step.kind);
const ofKind = ({ offers }, kind) => offers.filter((step) => step.kind === kind);

// A week of £24.75, with one saving of each kind.
const JUICE = product('Branded Juice', '1l', 175);
const OWN_JUICE = product('Own Juice', '1l', 89, { difference: 'own label' });
const STOCK = {
  beef: [
    product('Beef', '1kg', 1000),
    product('Frozen Beef', '1kg', 800, { difference: 'frozen' }),
  ],
  rice: [product('Rice', '1kg', 300), product('Value Rice', '1kg', 200, { range: 'value' })],
  saffron: [product('Saffron', '1g', 400)],
  lentil: [product('Lentils', '500g', 100)],
};
const STEW = dinner('Stew', [uses('beef', 1000), uses('rice', 400), uses('saffron', 1)]);
const DHAL = dinner('Dhal', [uses('lentil', 400), uses('rice', 400)]).recipe;

function stewWeek(limitPence) {
  const built = build([STEW], STOCK);
  const needs = built.needs.map((need) => ({ ...need, probablyHave: need.term === 'saffron' }));
  const draft = edit({ ...built, needs }, { extraId: 'juice', product: JUICE, qty: 1 });
  return wayBackFor({
    ...{ meals: [STEW], stock: STOCK, baskets: [holding(draft, 600)], recipes: [DHAL], limitPence },
    slots: [slotAt(600), slotAt(200)],
    equivalents: new Map([[JUICE.productId, [JUICE, OWN_JUICE]]]),
  });
}

test('savings come least painful first', async () => {
  assert.deepEqual(
    (await stewWeek(0)).offers.map(({ kind, changePence }) => [kind, changePence]),
    [
      ['cupboard', -400],
      ['rightProduct', -100],
      ['nearProduct', -200],
      ['extraForLess', -86],
      ['slot', -400],
      ['dinner', -1300],
      ['dropExtra', -175],
      ['dropMeal', -1700],
    ],
  );
});

test('the fix goes only as far as it must, drops nothing and assumes no cupboard', async () => {
  const fixSaving = async (pence) => (await stewWeek(2475 - pence)).fix;
  for (const [pence, kinds] of [
    [100, ['rightProduct']],
    [101, ['nearProduct']],
    [300, ['rightProduct', 'nearProduct']],
    [301, ['rightProduct', 'nearProduct', 'extraForLess']],
    [387, ['slot']],
    [786, ['rightProduct', 'nearProduct', 'extraForLess', 'slot']],
    [787, ['dinner']],
    [1301, ['dinner', 'rightProduct']],
  ]) {
    assert.deepEqual(kindsOf((await fixSaving(pence)).steps).sort(), kinds.sort(), `${pence}`);
  }
  const { steps, leftPence } = await fixSaving(2475);
  assert.deepEqual(kindsOf(steps), ['dinner', 'rightProduct', 'extraForLess', 'slot']);
  assert.equal(leftPence, -589);
});

test('with no slot yet, the fix leaves room for the cheapest delivery', async () => {
  const terms = { cheapestSlotPence: 200, smallBasket: null };
  const { fix } = await wayBackFor({ meals: [STEW], stock: STOCK, terms, limitPence: 1750 });
  assert.deepEqual([kindsOf(fix.steps), fix.leftPence], [['nearProduct'], 50]);
});

test('a swap that a small-basket charge would undo is not offered, even before there is a slot', async () => {
  const terms = { cheapestSlotPence: 200, smallBasket: { underPence: 1550, chargePence: 500 } };
  const { offers } = await wayBackFor({ meals: [STEW], stock: STOCK, terms });
  assert.deepEqual(kindsOf(offers), ['rightProduct', 'dropMeal']);
});

test('a cheaper dinner keeps the diets and the time, is new to the week and is priced whole', async () => {
  const lentils = [uses('lentil', 400)];
  const other = (title, more, list = lentils) =>
    dinner(title, list, { tags: ['vegan', 'diet'], ...more });
  const planned = [
    dinner('Paella', [uses('saffron', 5)], { tags: ['vegetarian'] }),
    other('Planned', { date: '2027-01-05' }),
  ];
  const recipes = [
    planned[1],
    other('Meaty', { tags: ['diet'] }),
    other('Rich', { tags: ['vegan'] }),
    other('Slow', { cookMin: 36 }),
    other('Part priced', {}, [...lentils, uses('truffle', 10)]),
    other('Just in time', { cookMin: 35 }),
  ].map(({ recipe }) => recipe);
  const found = await wayBackFor({ meals: planned, stock: STOCK, recipes, diets: ['diet'] });
  assert.deepEqual(
    ofKind(found, 'dinner').map((step) => [step.meal.title, step.recipe.title]),
    [['Paella', 'Just in time']],
  );
});

test('the cheapest dinner is found in a catalogue too large to price against each meal', async () => {
  const recipes = Array.from(
    { length: 120 },
    (_, at) => dinner(`R${at}`, [uses('saffron', 1)]).recipe,
  );
  const found = await wayBackFor({
    meals: [STEW],
    stock: STOCK,
    recipes: [...recipes, dinner('Soup', [uses('lentil', 400)]).recipe],
  });
  assert.equal(ofKind(found, 'dinner').length, 3);
  assert.equal(ofKind(found, 'dinner')[0].recipe.title, 'Soup');
});

test('a line counted by hand is no saving, and an extra keeps its amount', async () => {
  const small = product('Small Juice', '330ml', 70);
  const nearly = product('Nearly Juice', '950ml', 150);
  const byHand = editLine(editLine(build([STEW], STOCK), 'beef', { qty: 2 }), 'rice', { qty: 3 });
  const baskets = [edit(byHand, { extraId: 'juice', product: JUICE, qty: 1 })];
  const swapsWith = async (...others) => {
    const equivalents = new Map([[JUICE.productId, others]]);
    const { offers } = await wayBackFor({ meals: [STEW], stock: STOCK, baskets, equivalents });
    return offers
      .filter((step) => step.edit?.product)
      .map((s) => [s.qty, s.difference, s.changePence]);
  };
  assert.deepEqual(await swapsWith(small), []);
  assert.deepEqual(await swapsWith(small, nearly), [[1, '5% less than now', -25]]);
});

test('an extra that covers a recipe is offered, and the fix leaves it be once it is used', async () => {
  const bag = product('Posh Rice', '1kg', 500);
  const added = edit(build([STEW], STOCK), { extraId: 'bag', product: bag, qty: 1 });
  const draft = edit({ ...added, extras: [{ ...added.extras[0], rightFor: ['rice'] }] });
  const equivalents = new Map([[bag.productId, [product('Plain Rice', '1kg', 450)]]]);
  const given = { meals: [STEW], stock: STOCK, equivalents };
  const [step] = ofKind(await wayBackFor({ ...given, baskets: [draft] }), 'coveredByExtra');
  assert.equal(step.changePence, -300);
  const { fix } = await wayBackFor({ ...given, baskets: [edit(draft, step.edit)] });
  assert.deepEqual(kindsOf(fix.steps), ['nearProduct']);
});

test('once the week is ordered, a meal already eaten is no saving', async () => {
  const stock = { onion: [product('Onions', '1kg', 120)] };
  const monday = dinner('Monday', [uses('onion', 900)]);
  const meals = [monday, dinner('Saturday', [uses('onion', 300)], { date: '2027-01-09' })];
  const baskets = [ordered(build([monday], stock))];
  const { offers } = await wayBackFor({ meals, stock, baskets, today: '2027-01-06' });
  assert.deepEqual(
    offers.map((step) => [step.meal.title, step.changePence]),
    [['Saturday', -120]],
  );
});

/** The draft after some steps, taken as the server takes them: meals, a rebuild, edits, the slot. */
function afterTaking(steps, { draft, meals, recipes, stock }) {
  const changed = meals.flatMap((one) => {
    const step = steps.find((other) => other.meal?.id === one.id);
    if (!step) return one;
    const recipe = recipes.find(({ id }) => id === step.recipe?.id);
    return recipe ? { ...one, id: `new ${recipe.id}`, recipe } : [];
  });
  const rebuilds = steps.some((step) => step.meal);
  const rebuilt = rebuilds ? build(changed, stock, [draft], draft.deliveryTerms) : draft;
  const edited = edit(rebuilt, ...steps.flatMap((step) => step.edit ?? []));
  return summarise(edited, steps.find((step) => step.slot)?.slot ?? draft.slot, 0);
}

test('every saving, and the fix, changes the total by exactly what it says', async () => {
  const seen = new Set();
  const timed = (list, name) =>
    list.map((one) => ({ ...one, recipe: { ...one.recipe, ...TIMES, id: `${name} ${one.id}` } }));
  const cases = fc.record({
    ...{ stock: shops, plan: weeks, others: weeks, someTaps: taps, terms: deliveryTerms },
    hasSlot: fc.boolean(),
    percent: fc.nat(99),
  });
  const property = fc.asyncProperty(
    cases,
    async ({ stock, plan, others, someTaps, terms, ...more }) => {
      const meals = timed(plan, 'planned');
      const recipes = timed(others, 'other').map(({ recipe }) => recipe);
      const editsFor = tapper(stock);
      const tapped = someTaps.reduce(
        (now, tap) => edit(now, ...editsFor(tap, now)),
        build(meals, stock, [], terms),
      );
      const hinted = edit({
        ...tapped,
        needs: tapped.needs.map((need, at) => ({ ...need, probablyHave: at % 2 === 0 })),
        extras: tapped.extras.map((extra) => ({ ...extra, rightFor: TERMS })),
      });
      const draft = more.hasSlot ? holding(hinted, 400) : hinted;
      const limitPence = Math.floor((deliveredPence(draft) * more.percent) / 100);
      const { offers, fix } = await wayBackFor({
        ...{ meals, stock, terms, recipes, limitPence, baskets: [draft], slots: [slotAt(100)] },
        equivalents: new Map(
          Object.values(stock).flatMap((shelf) => shelf.map(({ productId }) => [productId, shelf])),
        ),
      });

      const after = (steps) => afterTaking(steps, { draft, meals, recipes, stock });
      for (const step of offers) {
        seen.add(step.kind);
        assert.equal(after([step]).totalPence - draft.totalPence, step.changePence, step.kind);
        assert.ok(step.changePence < 0 || step.kind === 'dropExtra');
      }
      const fixed = after(fix.steps);
      assert.equal(fixed.totalPence - draft.totalPence, fix.changePence);
      assert.equal(
        sumOf(fix.steps, (step) => step.changePence),
        fix.changePence,
      );
      assert.equal(limitPence - deliveredPence(fixed), fix.leftPence);
      assert.equal(fixed.meals.length, meals.length);
      // An empty fix is what makes the app say that there is nothing cheaper.
      const swaps = offers.filter((step) => step.edit?.product || step.slot || step.recipe);
      if (fix.steps.length === 0) assert.deepEqual(swaps, []);
    },
  );
  await fc.assert(property, { seed: SEED, numRuns: 500 });
  assert.equal(seen.size, 9, [...seen].join());
});
