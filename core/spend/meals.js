import { needFinder } from '../basket/lines.js';
import { unpricedLines } from './bill.js';
import { estimateWeek } from './summary.js';

// `week` is what `estimateWeek` takes: `{meals, baskets, household, prices}`.

/** How many of the lines that one planned meal needs have no price. */
export function unpricedCountOf({ needs, lines }, entryId) {
  const needsOf = needFinder(needs);
  const isForMeal = (need) => need.uses.some((use) => use.entryId === entryId);
  return unpricedLines(lines).filter((line) => needsOf(line).some(isForMeal)).length;
}

/** What one more meal adds, given the packs that the others already buy; null without prices. */
export function costOfAdding(week, meal) {
  const before = estimateWeek(week);
  const after = before && estimateWeek({ ...week, meals: [...week.meals, meal] });
  if (!after) return null;
  return {
    before,
    after,
    changePence: after.totalPence - before.totalPence,
    unpricedCount: unpricedCountOf(after, meal.id),
  };
}
