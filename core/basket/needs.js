import { scaleIngredient, sumAmounts } from '../amounts.js';
import { compareText, groupBy, unique } from '../lists.js';
import { shoppingParts } from '../needTerm.js';
import { termKey } from '../terms.js';
import { strictestDiet } from './diet.js';

// A meal is a plan entry joined with its recipe: `{id, date, servings, recipe}`. The user may have
// `leftOut` its shopping.

export const isAvailable = (meal) => meal.recipe.status === 'published';

/** Calendar order, settled the same way whichever order the meals were loaded in. */
export const mealsToShopFor = (meals) =>
  meals
    .filter((meal) => isAvailable(meal) && !meal.leftOut)
    .sort((a, b) => compareText(a.date, b.date) || compareText(a.id, b.id));

/** As long as a recipe's search term may be. Folding can lengthen one, which is then cut to this. */
export const MAX_TERM_LENGTH = 120;
const withinLimit = (term) =>
  term.length > MAX_TERM_LENGTH ? termKey(term.slice(0, MAX_TERM_LENGTH)) : term;

/** What a recipe asks the shop for: `{term, name, quantity, unit, pantry}`. */
export const partsOf = (recipe) =>
  recipe.ingredients.flatMap((ingredient) =>
    shoppingParts(ingredient).map(({ term, name, quantity, unit }) => ({
      term: withinLimit(term),
      name,
      quantity,
      unit,
      pantry: ingredient.pantry,
    })),
  );

/** The most terms, or products, that one request may ask the prices of. */
export const MAX_PRICE_LOOKUPS = 200;

export const termsOf = (recipes) => unique(recipes.flatMap(partsOf).map((part) => part.term));

export const weekTerms = (meals) => termsOf(meals.filter(isAvailable).map(({ recipe }) => recipe));

export const needIdOf = (term) => `need-${term.replace(/ /g, '-')}`;

export const termOfNeed = (id) => id.replace(/^need-/, '').replace(/-/g, ' ');

function useOf(meal, parts) {
  const amounts = parts.map((part) =>
    scaleIngredient(part, meal.servings, meal.recipe.baseServings),
  );
  return { entryId: meal.id, amounts: sumAmounts(amounts) };
}

/**
 * One need for each search term, in order of first use. A need has the week's `amounts`, and its
 * `uses` say how much of that each meal takes. `meals` are in calendar order.
 */
export function needsOf(meals) {
  const asked = meals.flatMap((meal) => partsOf(meal.recipe).map((part) => ({ meal, part })));
  return [...groupBy(asked, ({ part }) => part.term)].map(([term, rows]) => {
    const uses = [...groupBy(rows, ({ meal }) => meal)].map(([meal, own]) =>
      useOf(
        meal,
        own.map(({ part }) => part),
      ),
    );
    return {
      id: needIdOf(term),
      term,
      name: rows[0].part.name,
      pantry: rows.every(({ part }) => part.pantry),
      diet: strictestDiet(rows.flatMap(({ meal }) => meal.recipe.tags)),
      uses,
      amounts: sumAmounts(uses.flatMap((use) => use.amounts)),
    };
  });
}

/** What is still to buy of a need or a use. It has a `shortfall` once some is already in the house. */
export const shortfallOf = (need) => need.shortfall ?? need.amounts;

export const isCovered = (need) => shortfallOf(need).length === 0;

/** Needs as pack counting takes them. */
export const amountsToBuy = (needs) =>
  needs.map((need) => ({ term: need.term, amounts: shortfallOf(need) }));
