import { daysOfWeek } from '../../core/calendar.js';
import { londonDate } from '../../core/london.js';
import { MAX_ENTRIES_PER_WEEK } from '../../core/validation/plan.js';
import { selectWithIngredients } from '../recipes/rows.js';
import { inDays, loadMealsIn, selectEveryEntry, toMeal } from './entries.js';

export const loadWeekMeals = (db, userId, weekStart) =>
  loadMealsIn(db, userId, daysOfWeek(weekStart));

/** The meals of up to a week that were removed after their day. One added after it is `plannedLate`. */
export async function loadMealsRemovedLate(db, userId, days) {
  const rows = await inDays(selectWithIngredients(selectEveryEntry(db, userId)), days)
    .select('removedAt')
    .whereRef('removedAt', '>', 'date')
    .limit(MAX_ENTRIES_PER_WEEK)
    .execute();
  return rows
    .filter(({ date, removedAt }) => date < londonDate(removedAt))
    .map((row) => ({
      ...toMeal(row),
      plannedLate: row.date < londonDate(row.createdAt),
    }));
}
