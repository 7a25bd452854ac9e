import { londonDate } from '../../core/london.js';
import { MAX_ENTRIES_PER_WEEK } from '../../core/validation/plan.js';
import { selectWhole, toRecipe } from '../recipes/rows.js';
import { inWeek, selectEntries, selectEveryEntry, toEntry } from './entries.js';

/** The week's entries in order, each with its whole `recipe`, withdrawn ones included. */
export async function loadWeekMeals(db, userId, weekStart) {
  const rows = await inWeek(selectWhole(selectEntries(db, userId)), weekStart).execute();
  return rows.map((row) => toEntry(row, toRecipe));
}

/**
 * The week's meals that were removed after their day and after `since`, and so were probably eaten.
 * One that was only added after its day is `plannedLate`.
 */
export async function loadMealsRemovedLate(db, userId, weekStart, since) {
  const rows = await inWeek(selectWhole(selectEveryEntry(db, userId)), weekStart)
    .select('removedAt')
    .where('removedAt', '>', since)
    .whereRef('removedAt', '>', 'date')
    .limit(MAX_ENTRIES_PER_WEEK)
    .execute();
  return rows
    .filter(({ date, removedAt }) => date < londonDate(removedAt))
    .map((row) => ({
      ...toEntry(row, toRecipe),
      plannedLate: row.date < londonDate(row.createdAt),
    }));
}
