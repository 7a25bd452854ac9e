import { scaleIngredient, sumAmounts } from '../amounts.js';
import { needTerm } from '../needTerm.js';
import { compareText } from './choose.js';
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

const termOf = (ingredient) => needTerm(ingredient.searchTerm || ingredient.name, ingredient);

export const termsOf = (recipes) => [
  ...new Set(recipes.flatMap((recipe) => recipe.ingredients.map(termOf))),
];

/** One need per search term, summed over the meals, in order of first use. */
export function needsOf(meals) {
  const needs = new Map();
  for (const { id: entryId, date, servings, recipe } of mealsToShopFor(meals)) {
    const diet = strictestDiet(recipe.tags);
    for (const ingredient of recipe.ingredients) {
      const term = termOf(ingredient);
      if (!needs.has(term)) {
        needs.set(term, { term, name: ingredient.name, pantry: true, diet: null, uses: [] });
      }
      const need = needs.get(term);
      need.pantry &&= Boolean(ingredient.pantry);
      need.diet = strictestDiet([need.diet, diet]);
      if (need.uses.at(-1)?.entryId !== entryId) {
        need.uses.push({
          entryId,
          recipeId: recipe.id,
          title: recipe.title,
          date,
          diet,
          amounts: [],
        });
      }
      need.uses.at(-1).amounts.push(scaleIngredient(ingredient, servings, recipe.baseServings));
    }
  }
  return [...needs.values()].map((need) => ({
    ...need,
    recipeIds: [...new Set(need.uses.map((use) => use.recipeId))],
    amounts: sumAmounts(need.uses.flatMap((use) => use.amounts)),
  }));
}

export const weekTerms = (meals) => termsOf(meals.filter(isAvailable).map(({ recipe }) => recipe));
