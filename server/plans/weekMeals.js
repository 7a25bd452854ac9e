import { daysOfWeek } from '../../core/calendar.js';
import { londonDate } from '../../core/london.js';
import { MAX_ENTRIES_PER_WEEK } from '../../core/validation/plan.js';
import { selectWhole, toRecipe } from '../recipes/rows.js';
import { inDays, selectEntries, selectEveryEntry, toEntry } from './entries.js';

/** The entries of some days in order, each with its whole `recipe`, withdrawn ones included. */
export async function loadMealsIn(db, userId, days) {
  const rows = await inDays(selectWhole(selectEntries(db, userId)), days).execute();
  return rows.map((row) => toEntry(row, toRecipe));
}

export const loadWeekMeals = (db, userId, weekStart) =>
  loadMealsIn(db, userId, daysOfWeek(weekStart));

/** The meals of up to a week that were removed after their day. One added after it is `plannedLate`. */
export async function loadMealsRemovedLate(db, userId, days) {
  const rows = await inDays(selectWhole(selectEveryEntry(db, userId)), days)
    .select('removedAt')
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
