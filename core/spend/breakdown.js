import { itemFinder, linesOf } from '../basket/lines.js';
import { waitingUses } from '../basket/uses.js';
import { splitPence, sumOf } from '../money.js';
import { rememberingLast } from '../remember.js';
import { boughtLines, costOf } from './total.js';

/** Each meal's part of a line: by how much of it the meal uses, or evenly when that is unknown. */
const sharesOf = rememberingLast((line, ...items) => {
  const uses = items.flatMap(waitingUses);
  const measured = uses.every((use) => use.countable);
  const weights = uses.map((use) => (measured ? use.packs : 1));
  return splitPence(costOf(line), weights).map((pence, index) => [uses[index].entryId, pence]);
});

/**
 * Where the total goes. Meals, extras and delivery add up to it exactly. A top-up holds only
 * part of each meal, so it has no cost per serving.
 */
export function breakdownOf({ items, meals, slot, orderedPence }) {
  const itemsOf = itemFinder(items);
  const bought = boughtLines(linesOf(items).lines);
  const byMeal = new Map();
  for (const line of bought.filter(({ recipeId }) => recipeId)) {
    for (const [entryId, pence] of sharesOf(line, ...itemsOf(line))) {
      byMeal.set(entryId, (byMeal.get(entryId) ?? 0) + pence);
    }
  }
  const extras = bought.filter(({ recipeId }) => !recipeId);
  return {
    meals: meals.map((meal) => {
      const pence = byMeal.get(meal.entryId) ?? 0;
      const perServingPence = orderedPence > 0 ? null : Math.round(pence / meal.servings);
      return { ...meal, pence, perServingPence };
    }),
    extras,
    extrasPence: sumOf(extras, costOf),
    deliveryPence: slot?.pricePence ?? null,
  };
}
