import { scaleIngredient, sumAmounts } from '../amounts.js';
import { compareText, groupBy } from '../lists.js';
import { shoppingParts } from '../needTerm.js';
import { rememberingLast } from '../remember.js';
import { strictestDiet } from './diet.js';

// A meal is a plan entry joined with its recipe: `{id, date, servings, recipe}`.

export const isAvailable = (meal) => meal.recipe.status === 'published';

/** Calendar order, settled the same way whichever order the meals were loaded in. */
export const mealsToShopFor = (meals) =>
  meals.filter(isAvailable).sort((a, b) => compareText(a.date, b.date) || compareText(a.id, b.id));

/** Changes whenever a change to the plan or its recipes could change the basket. */
export const planKeyOf = (meals) =>
  mealsToShopFor(meals)
    .map((meal) => [meal.date, meal.recipe.id, meal.servings, meal.recipe.updatedAt].join(','))
    .sort()
    .join(';');

const partsIn = (recipe) =>
  recipe.ingredients.flatMap((ingredient) =>
    shoppingParts(ingredient).map((part) => ({ ...part, pantry: ingredient.pantry })),
  );
const termOf = (part) => part.term;

const termsIn = rememberingLast((recipe) => partsIn(recipe).map(termOf));

export const termsOf = (recipes) => [...new Set(recipes.flatMap((recipe) => termsIn(recipe)))];

/** What one meal asks for, a part for each search term. */
const partsOf = rememberingLast(({ id: entryId, date, servings, recipe }) => {
  const use = {
    entryId,
    recipeId: recipe.id,
    title: recipe.title,
    date,
    diet: strictestDiet(recipe.tags),
  };
  return [...groupBy(partsIn(recipe), termOf)].map(([term, ingredients]) => ({
    term,
    name: ingredients[0].name,
    pantry: ingredients.every((ingredient) => ingredient.pantry),
    use: {
      ...use,
      amounts: ingredients.map((one) => scaleIngredient(one, servings, recipe.baseServings)),
    },
  }));
});

const needFrom = rememberingLast((...parts) => {
  const uses = parts.map((part) => part.use);
  return {
    term: parts[0].term,
    name: parts[0].name,
    pantry: parts.every((part) => part.pantry),
    diet: strictestDiet(uses.map((use) => use.diet)),
    uses,
    recipeIds: [...new Set(uses.map((use) => use.recipeId))],
    amounts: sumAmounts(uses.flatMap((use) => use.amounts)),
    outstanding: 1,
  };
});

/** One need per search term, summed over the meals, in order of first use. */
export function needsOf(meals) {
  const parts = mealsToShopFor(meals).flatMap((meal) => partsOf(meal));
  return [...groupBy(parts, (part) => part.term).values()].map((group) => needFrom(...group));
}

export const weekTerms = (meals) => termsOf(meals.filter(isAvailable).map(({ recipe }) => recipe));
