import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import fc from 'fast-check';
import { expandItems } from '../../core/basket/briefItems.js';
import { applyEdits, asSent } from '../../core/basket/edits.js';
import { pinnedProductIds } from '../../core/basket/items.js';
import { linesOf } from '../../core/basket/lines.js';
import { weekTerms } from '../../core/basket/needs.js';
import { addDays } from '../../core/calendar.js';
import { estimateWeek, summarise } from '../../core/spend/summary.js';
import { cheaperSwaps } from '../../core/spend/swaps.js';
import { editFor, SEED, taps, TERMS, weeks } from '../../core/testing/arbitraries.js';
import { bodyOf } from '../testing/client.js';
import { startTestServer } from '../testing/server.js';
import { signUpShopper } from '../testing/shopper.js';
import { NEXT_WEEK, buildWeek, planMeal, stocked } from '../testing/week.js';

// The arithmetic doesn't depend on the database, so the second one gets a tenth of the run.
const WEEKS = process.env.TEST_DATABASE_URL ? 10 : 100;
const SEQUENCES_PER_WEEK = 100;

const shop = ['Rice', 'Lentils', 'Pearl Barley', 'Tofu'].flatMap((name, n) => [
  stocked(name, '250g', 83 + 17 * n),
  stocked(name, '1000g', 239 + 31 * n),
  stocked(name, '500g', 71 + 13 * n, 'value'),
]);

let server;
before(async () => (server = await startTestServer({ catalogues: { shop } })));
after(() => server.close());

/** A till that shares no code with core: it keeps its own rows and adds them up in whole numbers. */
function independentTill(meals, firstLines) {
  const rows = [];
  for (const { servings, recipe } of meals) {
    for (const { name, quantity, pantry } of recipe.ingredients) {
      const id = `need-${name.replace(' ', '-')}`;
      const line = firstLines.find(({ itemIds }) => itemIds.includes(id));
      const product = line.productId && line;
      // Sixtieths of a gram divide exactly by every base of one to six servings.
      rows.push({ id, product, pantry, size: (quantity * servings * 60) / recipe.baseServings });
    }
  }
  function apply({ itemIds, product, qty, haveAlready, removed, extraId }) {
    if (extraId) {
      const same = (row) =>
        row.extra && !row.removed && !row.have && row.product.productId === product.productId;
      if (rows.some(same)) rows.find(same).hand += qty;
      else rows.push({ id: extraId, extra: true, product, hand: qty });
      return;
    }
    for (const row of rows.filter(({ id }) => itemIds.includes(id))) {
      if (product) Object.assign(row, { product, hand: row.extra ? row.hand : undefined });
      row.hand = qty ?? row.hand;
      row.have = haveAlready ?? row.have;
      row.removed = removed ?? row.removed;
    }
  }
  function total() {
    const wanted = rows.filter((row) => row.product && !row.removed && !row.have);
    const key = (row) => (row.extra ? row.id : row.product.productId);
    let pence = 0;
    for (const name of new Set(wanted.map(key))) {
      const group = wanted.filter((row) => key(row) === name);
      if (group.every((row) => row.pantry && row.have === undefined)) continue;
      const { product, hand } = group[0];
      const size = group.reduce((sum, row) => sum + row.size, 0);
      const counted = Math.ceil(size / (parseInt(product.packSize, 10) * 60));
      const byHand = hand && group.every((row) => row.hand === hand);
      pence += product.unitPricePence * (byHand ? hand : counted);
    }
    return pence;
  }
  return { apply, total };
}

async function plan(cook, week, date) {
  const meals = [];
  for (const {
    servings,
    recipe: { ingredients, baseServings, tags },
  } of week) {
    const recipe = await server.publishRecipe({ ingredients, baseServings, tags });
    meals.push({ ...(await planMeal(cook, recipe, { date, servings })), recipe });
  }
  return meals;
}

async function buildAsEstimated(cook, meals, weekStart, baskets) {
  const productIds = pinnedProductIds(baskets.flatMap(({ items }) => items));
  const prices = bodyOf(await cook.post('/prices', { terms: weekTerms(meals), productIds }));
  const built = await buildWeek(cook, weekStart);
  assert.equal(estimateWeek({ meals, baskets, prices }).totalPence, built.totalPence);
  return built;
}

async function shopOneWeek(cook, week, index) {
  const weekStart = addDays(NEXT_WEEK, 7 * index);
  const meals = await plan(cook, week, weekStart);
  const { shelves } = bodyOf(await cook.post('/prices', { terms: TERMS }));
  let basket = await buildAsEstimated(cook, meals, weekStart, []);
  const till = independentTill(meals, basket.lines);

  for (const sequence of fc.sample(taps, { seed: SEED + index, numRuns: SEQUENCES_PER_WEEK })) {
    let device = basket;
    const edits = [];
    const tap = (edit) => {
      edits.push(asSent(edit));
      till.apply(edit);
      device = summarise({ items: applyEdits(device.items, [edit]) }, null, 0);
      assert.equal(device.totalPence, till.total());
    };
    for (const edit of sequence) {
      const made = editFor(edit, device, shelves);
      if (made) tap(made);
    }
    const [saving] = cheaperSwaps(device.items, shelves);
    if (saving) {
      const promised = device.totalPence + saving.changePence;
      tap(saving.edit);
      assert.equal(device.totalPence, promised);
    }
    const since = basket.version;
    const reply = bodyOf(await cook.post(`/baskets/${basket.id}/edits`, { edits, since }));
    const items = expandItems(reply.items, basket.items);
    basket = { ...reply, items, ...linesOf(items) };
    assert.equal(basket.totalPence, till.total());
  }

  assert.deepEqual(basket.items, bodyOf(await cook.get(`/baskets/${basket.id}`)).items);

  bodyOf(await cook.delete(`/plan-entries/${meals[0].id}`));
  await buildAsEstimated(cook, meals.slice(1), weekStart, [basket]);
}

test(`over ${WEEKS * SEQUENCES_PER_WEEK} sequences of edits, device, server and till agree`, async () => {
  const cook = await signUpShopper(server);
  const waiting = fc.sample(weeks, { seed: SEED, numRuns: WEEKS }).entries();
  const shopper = async () => {
    for (const [index, week] of waiting) await shopOneWeek(cook, week, index);
  };
  await Promise.all([shopper(), shopper(), shopper(), shopper()]);
});
