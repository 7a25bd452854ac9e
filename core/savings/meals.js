import { mealsToShopFor } from '../basket/needs.js';
import { isOrdered } from '../basket/week.js';
import { DIETS, matchesChip, totalMinutes } from '../recipes.js';
import { mealPricer } from '../spend/mealPrice.js';
import { mealsWithShares } from '../spend/shares.js';
import { estimateWeek } from '../spend/summary.js';
import { isSaving } from './delivered.js';
import { bySaving } from './steps.js';

// `week` is what `estimateWeek` takes, and `figures` what it gives. A change of meal is
// `{meal, recipe, changePence}`, with no recipe for a meal that is dropped.

const MOST_MINUTES_LONGER = 15;
const DINNERS_PER_MEAL = 3;
// These bound the work on a crowded week and a large catalogue.
const MOST_MEALS = 14;
const MOST_PRICED_PER_MEAL = 30;
const SHORTLIST = 8;

/** The week after some changes of meal. */
export const weekAfter = (week, changes) => ({
  ...week,
  meals: week.meals.flatMap((meal) => {
    const change = changes.find((one) => one.meal === meal);
    if (!change) return meal;
    return change.recipe ? { ...meal, id: `${meal.id} replaced`, recipe: change.recipe } : [];
  }),
});

/** Whether two changes are of one meal or to one recipe, so that only one can be made. */
export const clash = (one, other) => one.meal === other.meal || one.recipe === other.recipe;

/**
 * The meals that are worth changing, dearest first. Once there is an order, a meal before `today` has
 * used its food, and changing it would free none.
 */
function changeableMeals(week, figures, today) {
  const hasOrder = week.baskets.some(isOrdered);
  const shares = new Map(mealsWithShares(figures, figures.lines).map((m) => [m.entryId, m.pence]));
  return mealsToShopFor(week.meals)
    .filter((meal) => !(hasOrder && meal.date < today))
    .sort((a, b) => shares.get(b.id) - shares.get(a.id))
    .slice(0, MOST_MEALS);
}

/** The recipes that keep to the user's `diets` and aren't in the week already. */
function recipesOpenTo({ meals }, recipes, diets) {
  const planned = new Set(meals.map(({ recipe }) => recipe.id));
  return recipes.filter(
    (recipe) => !planned.has(recipe.id) && diets.every((diet) => matchesChip(recipe, diet)),
  );
}

const couldReplace = (recipe, planned) =>
  totalMinutes(recipe) <= totalMinutes(planned) + MOST_MINUTES_LONGER &&
  DIETS.every((diet) => !matchesChip(planned, diet) || matchesChip(recipe, diet));

/** The `count` recipes that add least, with their `addsPence`. One that is part priced only looks cheap. */
async function cheapestOf(recipes, count, priceOf, pause) {
  const priced = [];
  for (const recipe of recipes) {
    await pause();
    const price = priceOf(recipe);
    if (price?.unpricedCount === 0) priced.push({ recipe, addsPence: price.addsPence });
  }
  return priced.sort((a, b) => a.addsPence - b.addsPence).slice(0, count);
}

/**
 * Gives `shortlist(recipes, servings)`: all of a few recipes, or of many, those that add least to the
 * week as it stands. Each is priced once, however many meals it could replace.
 */
function shortlister(week, figures, pause) {
  let priceOf;
  const known = new Map();
  function priceOnce(recipe, servings) {
    const key = `${recipe.id} ${servings}`;
    priceOf ??= mealPricer(week, figures);
    if (!known.has(key)) known.set(key, priceOf(recipe, servings));
    return known.get(key);
  }
  return async (recipes, servings) => {
    if (recipes.length <= MOST_PRICED_PER_MEAL) return recipes;
    const best = await cheapestOf(recipes, SHORTLIST, (one) => priceOnce(one, servings), pause);
    return best.map(({ recipe }) => recipe);
  };
}

/** Each meal's best dinner, no two the same, and then the rest. Both keep their order. */
function variedFirst(dinners) {
  const varied = [];
  for (const dinner of dinners) {
    if (!varied.some((other) => clash(dinner, other))) varied.push(dinner);
  }
  return [...new Set([...varied, ...dinners])];
}

/**
 * The changes of meal that save: a few cheaper `dinners` for each meal, on its day and for as many
 * people, and the `drops`.
 */
export async function mealSavings(figures, { week, recipes, diets, today, pause }) {
  const open = recipesOpenTo(week, recipes, diets);
  const shortlist = shortlister(week, figures, pause);
  const changes = [];
  for (const meal of changeableMeals(week, figures, today)) {
    await pause();
    const rest = weekAfter(week, [{ meal }]);
    const without = estimateWeek(rest);
    const dropPence = without.totalPence - figures.totalPence;
    changes.push({ meal, changePence: dropPence });

    const fitting = open.filter((recipe) => couldReplace(recipe, meal.recipe));
    if (fitting.length === 0 || dropPence === 0) continue;
    await pause();
    const price = mealPricer(rest, without);
    const best = await cheapestOf(
      await shortlist(fitting, meal.servings),
      DINNERS_PER_MEAL,
      (recipe) => price(recipe, meal.servings, meal.date),
      pause,
    );
    for (const { recipe, addsPence } of best) {
      changes.push({ meal, recipe, changePence: dropPence + addsPence });
    }
  }
  const savings = changes.filter((one) => isSaving(figures, one.changePence)).sort(bySaving);
  return {
    dinners: variedFirst(savings.filter(({ recipe }) => recipe)),
    drops: savings.filter(({ recipe }) => !recipe),
  };
}
