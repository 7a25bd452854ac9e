import { asSent } from '../basket/edits.js';
import { totalMinutes } from '../recipes.js';

/**
 * A step is one way to save: its `kind`, the `changePence` that it makes to the total, what to show of
 * it, and what it does, which is an `edit` of a line, another `slot`, or a change of `meal`.
 * These are the kinds, least painful first.
 */
const STEP_KINDS = [
  'cupboard',
  'coveredByExtra',
  'rightProduct',
  'nearProduct',
  'extraForLess',
  'slot',
  'dinner',
  'dropExtra',
  'dropMeal',
];

export const byPain = (a, b) => STEP_KINDS.indexOf(a.kind) - STEP_KINDS.indexOf(b.kind);
export const bySaving = (a, b) => a.changePence - b.changePence;

export const lineStep = (kind, line, edit, changePence) => {
  const { id, ingredientName, productName, packSize, unitPricePence, qty, coveringExtra } = line;
  const shown = { id, ingredientName, productName, packSize, unitPricePence, qty, coveringExtra };
  return { kind, changePence, line: shown, edit };
};

function kindOfSwap({ line, difference }) {
  if (line.kind === 'extra') return 'extraForLess';
  return difference ? 'nearProduct' : 'rightProduct';
}

/** `qty` is the packs that the line's new product comes to, with any that it shares. */
export const swapStep = (swap, qty, changePence) => ({
  ...lineStep(kindOfSwap(swap), swap.line, swap.edit, changePence),
  qty,
  difference: swap.difference,
});

export const slotStep = (slot, changePence) => ({ kind: 'slot', changePence, slot });

/** With no `recipe`, the meal is dropped. */
export const mealStep = ({ meal, recipe, changePence }) => ({
  kind: recipe ? 'dinner' : 'dropMeal',
  changePence,
  meal: { id: meal.id, date: meal.date, servings: meal.servings, title: meal.recipe.title },
  ...(recipe && { recipe: { id: recipe.id, title: recipe.title, minutes: totalMinutes(recipe) } }),
});

/** What the server must do to take some steps together. */
export const changesFor = (steps) => ({
  meals: steps
    .filter((step) => step.meal)
    .map(({ meal, recipe }) => ({ entryId: meal.id, recipeId: recipe?.id ?? null })),
  edits: steps.filter((step) => step.edit).map(({ edit }) => asSent(edit)),
  slotId: steps.find((step) => step.slot)?.slot.id,
});
