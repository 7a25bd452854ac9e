import { compareText, groupBy } from '../lists.js';
import { sumOf } from '../money.js';
import { boughtLines } from './bill.js';
import { mealsWithShares } from './shares.js';

/**
 * Where a week's money goes, over its sent baskets (`orders`) and the draft or estimate in
 * `figures`, if any. Meals, extras and delivery add up to `totalPence` exactly.
 */
export function breakdownOf(figures, orders = []) {
  const unsent = figures && { ...figures, meals: mealsWithShares(figures, figures.lines) };
  const baskets = unsent ? [...orders, unsent] : orders;
  const latest = baskets.findLast((basket) => basket.meals.length > 0);
  const planned = new Set(latest?.meals.map((meal) => meal.entryId));
  const meals = [
    ...groupBy(
      baskets.flatMap((basket) => basket.meals),
      (meal) => meal.entryId,
    ).values(),
  ]
    .map((parts) => ({ ...parts.at(-1), pence: sumOf(parts, (part) => part.pence) }))
    // A meal that has left the plan is listed only if it was paid for.
    .filter((meal) => meal.pence > 0 || planned.has(meal.entryId))
    .map((meal) => ({ ...meal, perServingPence: Math.round(meal.pence / meal.servings) }))
    .sort((a, b) => compareText(a.date, b.date));
  const total = (part) => sumOf(baskets, (basket) => basket.bill[part]);

  return {
    meals,
    extras: baskets.flatMap(({ lines }) =>
      boughtLines(lines).filter(({ kind }) => kind === 'extra'),
    ),
    extrasPence: total('groceriesPence') - sumOf(meals, (meal) => meal.pence),
    deliveryPence: total('deliveryPence'),
    smallBasketPence: total('smallBasketPence'),
    totalPence: total('totalPence'),
  };
}
