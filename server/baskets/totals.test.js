import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import fc from 'fast-check';
import { applyEdits, asSent } from '../../core/basket/edits.js';
import { addDays } from '../../core/calendar.js';
import { estimateWeek, summarise } from '../../core/spend/summary.js';
import { cheaperSwaps } from '../../core/spend/swaps.js';
import { SEED, tapper, taps, TERMS, weeks } from '../../core/testing/arbitraries.js';
import { bodyOf } from '../testing/client.js';
import { startTestServer } from '../testing/server.js';
import { signUpShopper, submit, withSlot } from '../testing/shopper.js';
import { switchesFor } from '../testing/switches.js';
import { openTill } from '../testing/till.js';
import { NEXT_WEEK, buildWeek, planMeal, stocked } from '../testing/week.js';

// The arithmetic doesn't depend on the database, so the second one gets a tenth of the run.
const WEEKS = process.env.TEST_DATABASE_URL ? 10 : 100;
const SEQUENCES_PER_WEEK = 100;
const SEQUENCES_PER_PRICE_CHANGE = 20;
const SHOPS = ['north', 'east', 'south', 'west'];
const smallBasket = { underPence: 2500, chargePence: 300 };

const catalogue = ['Rice', 'Lentils', 'Pearl Barley', 'Tofu'].flatMap((name, n) => [
  stocked(name, '250g', 83 + 17 * n),
  stocked(name, '1000g', 239 + 31 * n),
  stocked(name, '500g', 71 + 13 * n, 'value'),
  stocked(name, 'per kg', 305 + 41 * n),
]);

let server;
before(async () => {
  const catalogues = Object.fromEntries(SHOPS.map((id) => [id, catalogue]));
  server = await startTestServer({ catalogues });
});
after(() => server.close());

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

const figuresOf = (basket) =>
  summarise(basket, basket.slot && { pricePence: basket.slot.basePence }, 0);

/** What the app holds once it has read a week and its prices. */
async function openWeek(cook, weekStart) {
  const { items, household } = bodyOf(await cook.get(`/baskets?weekStart=${weekStart}`));
  const prices = bodyOf(await cook.post('/prices', { terms: TERMS }));
  const priceOf = new Map(
    Object.values(prices.shelves)
      .flat()
      .map((one) => [one.productId, one.unitPricePence]),
  );
  return { basket: items[0], baskets: items.map(figuresOf), household, prices, priceOf };
}

async function buildAsEstimated(cook, meals, weekStart) {
  const estimate = estimateWeek({ meals, ...(await openWeek(cook, weekStart)) });
  const built = await buildWeek(cook, weekStart);
  assert.equal(estimate.totalPence, built.totalPence);
  return built;
}

/** Taps on the device, checking each total against the till. Answers with the edits to send. */
function tapThrough(sequence, editsFor, { basket, prices, priceOf }, till) {
  let device = figuresOf(basket);
  const sent = [];
  function make(edits) {
    sent.push(...edits.map(asSent));
    edits.forEach(till.apply);
    device = summarise(applyEdits(device, edits), device.slot, 0);
    assert.equal(device.totalPence, till.total(priceOf));
  }
  // An Undo that was offered before a change of price is made at today's.
  const atToday = (edit) =>
    edit.product
      ? {
          ...edit,
          product: { ...edit.product, unitPricePence: priceOf.get(edit.product.productId) },
        }
      : edit;
  for (const tap of sequence) make(editsFor(tap, device).map(atToday));
  const [saving] = cheaperSwaps(device, prices.shelves);
  if (saving) {
    const promised = device.totalPence + saving.changePence;
    make([saving.edit]);
    assert.equal(device.totalPence, promised);
  }
  return sent;
}

async function shopOneWeek(cook, switches, week, index) {
  const weekStart = addDays(NEXT_WEEK, 7 * index);
  const meals = await plan(cook, week, weekStart);
  const first = await withSlot(cook, await buildAsEstimated(cook, meals, weekStart));
  const till = openTill(meals, first.lines, { slotPence: first.slot.basePence, smallBasket });
  let held = await openWeek(cook, weekStart);
  const editsFor = tapper(held.prices.shelves);

  const sequences = fc.sample(taps, { seed: SEED + index, numRuns: SEQUENCES_PER_WEEK });
  for (const [count, sequence] of sequences.entries()) {
    if (count % SEQUENCES_PER_PRICE_CHANGE === 1) {
      const ids = [...held.priceOf.keys()];
      switches.setPrice(ids[(index + count) % ids.length], 40 + ((index * count) % 300));
      held = await openWeek(cook, weekStart);
    }
    const edits = tapThrough(sequence, editsFor, held, till);
    const { id, version: since } = held.basket;
    const changes = bodyOf(await cook.post(`/baskets/${id}/edits`, { edits, since }));
    held.basket = { ...held.basket, ...changes };
    assert.equal(changes.totalPence, till.total(held.priceOf));
  }

  bodyOf(await cook.delete(`/plan-entries/${meals[0].id}`));
  const last = await buildAsEstimated(cook, meals.slice(1), weekStart);
  // The shop's own till refuses an order whose total differs from its sum.
  assert.equal((await submit(cook, last)).status, figuresOf(last).buysSomething ? 200 : 422);
}

test(`over ${WEEKS * SEQUENCES_PER_WEEK} sequences of edits, device, server and till agree`, async () => {
  const all = [...fc.sample(weeks, { seed: SEED, numRuns: WEEKS }).entries()];
  await Promise.all(
    SHOPS.map(async (id, place) => {
      const switches = switchesFor(server, id);
      switches.setSmallBasket(smallBasket);
      for (const [index, week] of all.filter(([at]) => at % SHOPS.length === place)) {
        await shopOneWeek(await signUpShopper(server, id), switches, week, index);
      }
    }),
  );
});
