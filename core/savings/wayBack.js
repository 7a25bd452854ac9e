import { fixFor } from './fix.js';
import { changeableMeals, cheaperDinners, ifItSaves, recipesOpenTo } from './meals.js';
import { basketOffers } from './offers.js';
import { mealStep, STEP_KINDS } from './steps.js';

/**
 * A week's way back under `limitPence`: its `offers`, least painful first, and the one-tap `fix`.
 *
 * `week` is what `estimateWeek` takes, with shelves for all of `recipes`, and `diets` are the user's.
 * `figures` is its estimate, or with `keepMeals` a draft that may be behind the plan. `equivalents` and
 * `slots` are the shop's. `pause` is awaited between pieces of work, so that a server can serve others.
 */
export async function wayBack(figures, given) {
  const { week, keepMeals, today, pause = () => {} } = given;
  const context = { ...given, pause, shelves: week.prices.shelves };
  const meals = keepMeals ? [] : changeableMeals(week, figures, today);

  const recipes = recipesOpenTo(week, given.recipes, given.diets);
  const dinners = await cheaperDinners({ week, figures, meals, recipes, pause });
  const drops = [];
  for (const meal of meals) {
    await pause();
    drops.push(...ifItSaves(week, figures, { meal }));
  }
  drops.sort((a, b) => a.changePence - b.changePence);
  await pause();
  const offers = [...basketOffers(figures, context), ...[...dinners, ...drops].map(mealStep)];
  await pause();

  return {
    offers: offers.sort((a, b) => STEP_KINDS.indexOf(a.kind) - STEP_KINDS.indexOf(b.kind)),
    fix: await fixFor(figures, { ...context, dinners }),
  };
}
