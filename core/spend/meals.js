import { isAvailable } from '../basket/needs.js';
import { estimateWeek } from './summary.js';

// `week` is what `estimateWeek` takes: `{meals, baskets, prices}`.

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

/** The meals whose dropping would bring `totalPence` down, biggest saving first. */
export function savingsFromDropping(week, totalPence) {
  return week.meals
    .filter(isAvailable)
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
