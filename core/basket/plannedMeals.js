import { unique } from '../lists.js';
import { strictestDiet } from './diet.js';
import { isAvailable, mealsToShopFor, partsOf } from './needs.js';

// A basket remembers the meals that it was built for, to tell when the plan has moved on.

/** A short number that changes when what a recipe needs does, and not with its title or steps. */
function shoppingKeyOf(recipe) {
  const parts = partsOf(recipe).map(
    (part) => `${part.term} ${part.quantity} ${part.unit} ${part.pantry}`,
  );
  const text = [recipe.baseServings, strictestDiet(recipe.tags), ...parts.sort()].join();
  let key = 0;
  for (const letter of text) key = (key * 257 + letter.codePointAt(0)) % 2147483647;
  return key;
}

export const mealFactsOf = ({ id, date, servings, recipe }) => ({
  entryId: id,
  recipeId: recipe.id,
  title: recipe.title,
  date,
  servings,
  diet: strictestDiet(recipe.tags),
});

export const plannedMealOf = (meal) => ({
  ...mealFactsOf(meal),
  recipeUpdatedAt: meal.recipe.updatedAt,
  shoppingKey: shoppingKeyOf(meal.recipe),
});

export const withdrawnTitles = (meals) =>
  unique(meals.filter((meal) => !isAvailable(meal)).map(({ recipe }) => recipe.title));

const outlineOf = (meals) =>
  meals
    .map(({ date, recipeId, servings }) => `${date} ${recipeId} ${servings}`)
    .sort()
    .join();

// A recipe that the device has yet to fetch whole is taken to need what it did.
const needsOtherThings = (recipe, planned) =>
  recipe.updatedAt !== planned.recipeUpdatedAt &&
  Boolean(recipe.ingredients) &&
  shoppingKeyOf(recipe) !== planned.shoppingKey;

/**
 * How the week's `meals` differ from those that a basket was `planned` for, or null if they need the
 * same shopping. `kind` is 'withdrawn' or 'edited', with the recipes' `titles`, or else 'plan'.
 */
export function planChangeOf(planned, meals) {
  const byRecipe = new Map(planned.map((meal) => [meal.recipeId, meal]));
  const withdrawn = withdrawnTitles(meals.filter(({ recipe }) => byRecipe.has(recipe.id)));
  if (withdrawn.length > 0) return { kind: 'withdrawn', titles: withdrawn };

  const current = mealsToShopFor(meals).map((meal) => ({ ...meal, recipeId: meal.recipe.id }));
  if (outlineOf(current) !== outlineOf(planned)) return { kind: 'plan', titles: [] };

  const edited = current.filter(({ recipe }) => needsOtherThings(recipe, byRecipe.get(recipe.id)));
  if (edited.length === 0) return null;
  return { kind: 'edited', titles: unique(edited.map(({ recipe }) => recipe.title)) };
}

export const mealsById = (planned) => new Map(planned.map((meal) => [meal.entryId, meal]));
