import { weekTerms } from '../../core/basket/needs.js';
import { sumOf } from '../../core/money.js';
import {
  MAX_ENTRIES_PER_WEEK,
  MAX_INGREDIENTS_PER_WEEK,
  MAX_NEEDS_PER_WEEK,
} from '../../core/validation/plan.js';
import { ApiError } from '../errors.js';

function assertAtMost(limit, count, what) {
  if (count <= limit) return;
  const [most, has] = [limit, count].map((number) => number.toLocaleString('en-GB'));
  const message = `A week can hold at most ${most} ${what}, and this comes to ${has}. Remove a meal.`;
  throw new ApiError(422, 'week_full', message);
}

/** Refuses meals that are too much to shop for at once, since everyone waits while they are counted. */
export function assertShoppable(meals) {
  const ingredientCount = sumOf(meals, ({ recipe }) => recipe.ingredients.length);
  assertAtMost(MAX_INGREDIENTS_PER_WEEK, ingredientCount, 'ingredients');
  assertAtMost(MAX_NEEDS_PER_WEEK, weekTerms(meals).length, 'different ingredients');
}

export function assertPlannable(meals) {
  assertAtMost(MAX_ENTRIES_PER_WEEK, meals.length, 'meals');
  assertShoppable(meals);
}
