import { mealsToShopFor } from '../basket/needs.js';
import { isOrdered } from '../basket/week.js';
import { DIETS, matchesChip, totalMinutes } from '../recipes.js';
import { mealPricer } from '../spend/mealPrice.js';
import { mealsWithShares } from '../spend/shares.js';
import { estimateWeek } from '../spend/summary.js';
import { deliveredPence } from './delivered.js';

// `week` is what `estimateWeek` takes, and `figures` what it gives. A change of meal is
// `{meal, recipe}`, with no recipe for a meal that is dropped.

const MOST_MINUTES_LONGER = 15;
const DINNERS_PER_MEAL = 3;
// These bound the work on a crowded week and a large catalogue.
const MOST_MEALS = 14;
const SHORTLIST = 40;

/** The estimate of a week after some changes of meal. */
export function estimateAfter(week, changes) {
  const meals = week.meals.flatMap((meal) => {
    const change = changes.find((one) => one.meal.id === meal.id);
    if (!change) return meal;
    return change.recipe ? { ...meal, id: `${meal.id} replaced`, recipe: change.recipe } : [];
  });
  return estimateWeek({ ...week, meals });
}

/**
 * The meals that are worth changing, dearest first. Once there is an order, a meal before `today` has
 * used its food, and changing it would free none.
 */
export function changeableMeals(week, figures, today) {
  const hasOrder = week.baskets.some(isOrdered);
  const shares = new Map(mealsWithShares(figures, figures.lines).map((m) => [m.entryId, m.pence]));
  return mealsToShopFor(week.meals)
    .filter((meal) => !(hasOrder && meal.date < today))
    .sort((a, b) => shares.get(b.id) - shares.get(a.id))
    .slice(0, MOST_MEALS);
}

/** A change with its `changePence`, or nothing if it wouldn't save, with delivery as well as without. */
export function ifItSaves(week, figures, change) {
  const after = estimateAfter(week, [change]);
  const changePence = after.totalPence - figures.totalPence;
  const saves = changePence < 0 && deliveredPence(after) < deliveredPence(figures);
  return saves ? [{ ...change, changePence }] : [];
}

/** The recipes that keep to the user's `diets` and aren't in the week already. */
export function recipesOpenTo({ meals }, recipes, diets) {
  const planned = new Set(meals.map(({ recipe }) => recipe.id));
  return recipes.filter(
    (recipe) => !planned.has(recipe.id) && diets.every((diet) => matchesChip(recipe, diet)),
  );
}

const couldReplace = (recipe, planned) =>
  totalMinutes(recipe) <= totalMinutes(planned) + MOST_MINUTES_LONGER &&
  DIETS.every((diet) => !matchesChip(planned, diet) || matchesChip(recipe, diet));

/** The `count` recipes that add least. One with an unpriced ingredient only looks cheap. */
async function cheapestOf(recipes, count, priceOf, pause) {
  const priced = [];
  for (const recipe of recipes) {
    await pause();
    const price = priceOf(recipe);
    if (price?.unpricedCount === 0) priced.push({ recipe, pence: price.addsPence });
  }
  return priced
    .sort((a, b) => a.pence - b.pence)
    .slice(0, count)
    .map(({ recipe }) => recipe);
}

/** Each meal's best dinner, no two the same, and then the rest. Both go by the size of the saving. */
function variedFirst(dinners) {
  const bySaving = dinners.sort((a, b) => a.changePence - b.changePence);
  const varied = [];
  for (const dinner of bySaving) {
    if (!varied.some((other) => clash(dinner, other))) varied.push(dinner);
  }
  return [...new Set([...varied, ...bySaving])];
}

/** Whether two changes are of one meal or to one recipe, so that only one can be made. */
export const clash = (one, other) => one.meal === other.meal || one.recipe === other.recipe;

/** A few cheaper dinners from `recipes` for each of `meals`, on the same day and for as many people. */
export async function cheaperDinners({ week, figures, meals, recipes, pause }) {
  let priceInWeek;
  const dinners = [];
  for (const meal of meals) {
    const { servings, date } = meal;
    let open = recipes.filter((recipe) => couldReplace(recipe, meal.recipe));
    if (open.length > SHORTLIST) {
      priceInWeek ??= mealPricer(week, figures);
      open = await cheapestOf(open, SHORTLIST, (one) => priceInWeek(one, servings, date), pause);
    }
    if (open.length === 0) continue;
    const price = mealPricer({ ...week, meals: week.meals.filter((other) => other !== meal) });
    const best = await cheapestOf(
      open,
      DINNERS_PER_MEAL,
      (one) => price(one, servings, date),
      pause,
    );
    for (const recipe of best) {
      await pause();
      dinners.push(...ifItSaves(week, figures, { meal, recipe }));
    }
  }
  return variedFirst(dinners);
}
