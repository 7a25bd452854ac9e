import { buildContents } from '../basket/build.js';
import { linesOf } from '../basket/lines.js';
import { isAvailable, weekTerms } from '../basket/needs.js';
import { carriedItems, openBasketOf, orderedPenceOf } from '../basket/week.js';
import { totalOf, unpricedLines } from './total.js';

/** Contents with their lines and every figure that the spend bar shows. */
export function summarise(contents, slot, orderedPence) {
  const derived = linesOf(contents.items);
  return {
    ...contents,
    ...derived,
    slot,
    orderedPence,
    totalPence: totalOf(derived.lines, slot),
    hasSlot: slot !== null,
    unpricedCount: unpricedLines(derived.lines).length,
  };
}

/** What building the week now would give, or null until every price that it needs is known. */
export function estimateWeek({ meals, baskets, prices }) {
  const draft = openBasketOf(baskets);
  if (draft && draft.retailerId !== prices.retailerId) return null;
  if (meals.some((meal) => isAvailable(meal) && !meal.recipe.ingredients)) return null;
  if (weekTerms(meals).some((term) => !Array.isArray(prices.shelves[term]))) return null;
  const carried = carriedItems(baskets, prices.retailerId);
  const contents = buildContents({ meals, carried, baskets, prices });
  return summarise(contents, draft?.slot ?? null, orderedPenceOf(baskets));
}
