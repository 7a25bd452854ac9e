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
