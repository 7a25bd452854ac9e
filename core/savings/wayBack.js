import { fixFor } from './fix.js';
import { mealSavings } from './meals.js';
import { basketOffers } from './offers.js';
import { byPain, mealStep } from './steps.js';

const NO_MEAL_SAVINGS = { dinners: [], drops: [] };

/**
 * A week's way back under `limitPence`: its `offers`, least painful first, and the one-tap `fix`.
 *
 * `week` is what `estimateWeek` takes, with shelves for all of `recipes`, and `diets` are the user's.
 * `figures` is its estimate, or with `keepMeals` a draft that may be behind the plan. `equivalents` and
 * `slots` are the shop's. `pause` is awaited between pieces of work, so that a server can serve others.
 */
export async function wayBack(figures, { keepMeals, pause = () => {}, ...given }) {
  const context = { ...given, pause, shelves: given.week.prices.shelves };
  const { dinners, drops } = keepMeals ? NO_MEAL_SAVINGS : await mealSavings(figures, context);
  await pause();
  const offers = [...basketOffers(figures, context), ...[...dinners, ...drops].map(mealStep)];
  await pause();
  return { offers: offers.sort(byPain), fix: await fixFor(figures, { ...context, dinners }) };
}
