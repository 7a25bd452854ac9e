import { isAvailable } from '../../core/basket/needs.js';
import { mealPricer } from '../../core/spend/mealPrice.js';
import { asksOf } from '../../core/spend/mealPricePieces.js';
import { weekPenceOf } from '../../core/spend/standing.js';
import { estimateWeek } from '../../core/spend/summary.js';
import { pricesFrom } from '../baskets/prices.js';
import { readWeek } from '../baskets/readWeek.js';
import { giveWay, mapInTurns } from '../http/turns.js';
import { assertWeekStart } from '../plans/weeks.js';
import { linkedPartner } from '../retailers/links.js';
import { indexedRecipes } from './recipeIndex.js';

const NO_PRICE = Object.freeze({ addsPence: null, unpricedCount: null });

const isPublished = (recipe) => isAvailable({ recipe });

/** The published recipes, with their ingredients and in title order. They are shared, so don't change them. */
export const publishedRecipes = async (db) =>
  (await indexedRecipes(db, 'published')).map(({ recipe }) => recipe);

/** A partner's `prices`, with the shelves for every ingredient of some recipes. */
export async function pricesForRecipes(partner, recipes) {
  const terms = new Set();
  await mapInTurns(recipes, (recipe) => {
    for (const ask of asksOf(recipe)) ask.terms.forEach((term) => terms.add(term));
  });
  return pricesFrom(partner, [...terms]);
}

/** A user's week as `estimateWeek` and `mealPricer` take it, with shelves for `recipes` too. */
export async function weekPricedWith(app, user, weekStart, recipes) {
  assertWeekStart(user, weekStart);
  const { partner } = await linkedPartner(app, user);
  const { records, meals, household } = await readWeek(app, user, weekStart);
  const planned = meals.map(({ recipe }) => recipe);
  return {
    meals,
    household,
    baskets: records.map(({ contents, sent, ...record }) => ({
      ...record,
      ...contents,
      totalPence: sent?.bill.totalPence,
    })),
    prices: await pricesForRecipes(partner, [...planned, ...recipes].filter(isPublished)),
  };
}

/**
 * `prices` has `{addsPence, unpricedCount}` for each recipe, both null for one that can't be planned.
 * `weekPence` is what they would be added to: the week's estimate and its orders.
 */
export async function priceRecipes(app, user, weekStart, recipes, servings) {
  const week = await weekPricedWith(app, user, weekStart, recipes);
  await giveWay();
  const estimate = estimateWeek(week);
  await giveWay();
  const priceOf = mealPricer(week, estimate);
  const prices = await mapInTurns(
    recipes,
    (recipe) => (isPublished(recipe) && priceOf(recipe, servings, weekStart)) || NO_PRICE,
  );
  return { prices, weekPence: estimate && weekPenceOf(estimate) };
}
