import { isAvailable } from '../basket/needs.js';
import { isOrdered } from '../basket/week.js';
import { estimateWeek } from './summary.js';

// `week` is what `estimateWeek` takes: `{meals, baskets, household, prices}`.

/** What one more meal adds, given the packs that the others already buy; null without prices. */
export function costOfAdding(week, meal) {
  const before = estimateWeek(week);
  const after = before && estimateWeek({ ...week, meals: [...week.meals, meal] });
  if (!after) return null;
  return {
    before,
    after,
    changePence: after.totalPence - before.totalPence,
    unpricedCount: after.unpricedCount - before.unpricedCount,
  };
}

/**
 * The meals whose dropping would bring `totalPence` down, biggest saving first. Once there is an
 * order, a meal before `today` has used its food, and dropping it would free none.
 */
export function savingsFromDropping(week, totalPence, today) {
  const hasOrder = week.baskets.some(isOrdered);
  return week.meals
    .filter((meal) => isAvailable(meal) && !(hasOrder && meal.date < today))
    .flatMap((meal) => {
      const without = estimateWeek({
        ...week,
        meals: week.meals.filter((other) => other !== meal),
      });
      return without ? [{ meal, changePence: without.totalPence - totalPence }] : [];
    })
    .filter(({ changePence }) => changePence < 0)
    .sort((a, b) => a.changePence - b.changePence);
}
