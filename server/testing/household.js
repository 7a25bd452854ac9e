import fc from 'fast-check';
import { termsOf } from '../../core/basket/needs.js';
import { addDays, weekdayOf, weekStartOf } from '../../core/calendar.js';
import { suggestedLines } from '../../core/cupboard/suggest.js';
import { boughtLines } from '../../core/spend/bill.js';
import { bodyOf } from './client.js';
import { shortagesOf } from './larder.js';
import { checkOut } from './shopper.js';
import { buildWeek, NEXT_WEEK, planMeal } from './week.js';

const DINNERS = 5;
const EVENTS = ['none', 'cancelled', 'topUp', 'movedOn', 'movedWithin', 'weekStart'];

/** The published recipes, whole, in an order that doesn't depend on their ids. */
export async function wholeRecipes(cook) {
  const { items } = bodyOf(await cook.get('/recipes?limit=50'));
  const recipes = await Promise.all(
    items.map(async ({ id }) => bodyOf(await cook.get(`/recipes/${id}`))),
  );
  return recipes.sort((a, b) => a.title.localeCompare(b.title));
}

const weeksFor = (recipes, count, seed) =>
  fc.sample(
    fc.noBias(
      fc.record({
        picks: fc.shuffledSubarray(recipes, { minLength: DINNERS + 1, maxLength: DINNERS + 1 }),
        event: fc.constantFrom(...EVENTS),
      }),
    ),
    { seed, numRuns: count },
  );

/**
 * Lives some seeded weeks of five dinners for four over HTTP. With `acceptsCupboard` it takes every
 * suggestion, and if `eventful` its plans go astray. Answers with each week's `groceriesPence`, and
 * with the `shortages` that a larder of its own found.
 */
export async function liveWeeks(cook, recipes, { weeks, seed, acceptsCupboard, eventful }) {
  const orders = [];
  async function shop(weekStart, decision = 'confirm') {
    let basket = await buildWeek(cook, weekStart);
    const edits = suggestedLines(basket.lines).map(({ itemIds }) => ({
      itemIds,
      haveAlready: true,
    }));
    if (acceptsCupboard) basket = bodyOf(await cook.post(`/baskets/${basket.id}/edits`, { edits }));
    if (boughtLines(basket.lines).length === 0) return 0;
    if ((await checkOut(cook, basket, decision)).status === 'confirmed') orders.push(basket);
    return basket.bill.groceriesPence;
  }

  const groceriesPence = [];
  let weekStart = NEXT_WEEK;
  for (const {
    picks: [spare, ...dinners],
    event: drawn,
  } of weeksFor(recipes, weeks, seed)) {
    const event = eventful && drawn;
    const entries = [];
    for (const [day, recipe] of dinners.entries())
      entries.push(await planMeal(cook, recipe, { date: addDays(weekStart, day) }));
    if (event === 'cancelled') await shop(weekStart, 'cancel');
    groceriesPence.push(await shop(weekStart));

    const move = (days) =>
      cook.patch(`/plan-entries/${entries[0].id}`, { date: addDays(weekStart, days) });
    if (event === 'topUp') await planMeal(cook, spare, { date: addDays(weekStart, 5) });
    if (event === 'movedWithin') await move(6);
    if (event === 'movedOn') await move(12);
    if (event) await shop(weekStart);
    // The new first week holds the last two of the dinners that were just ordered.
    weekStart = addDays(weekStart, event === 'weekStart' ? 3 : 7);
    if (event === 'weekStart') await cook.patch('/me', { weekStartsOn: weekdayOf(weekStart) });
  }

  // A meal that was moved on may have left the weeks that were shopped for.
  const entries = bodyOf(await cook.get('/plan-entries')).items;
  for (const { date } of entries.filter((entry) => entry.date >= weekStart))
    await shop(weekStartOf(date, weekdayOf(weekStart)));
  const meals = entries.map((entry) => ({
    ...entry,
    recipe: recipes.find(({ id }) => id === entry.recipeId),
  }));
  const { shelves } = bodyOf(await cook.post('/prices', { terms: termsOf(recipes) }));
  return { groceriesPence, shortages: shortagesOf(orders, meals, shelves) };
}
