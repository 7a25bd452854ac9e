import { selectWhole, toRecipe } from '../recipes/rows.js';
import { inWeek, selectEntries, toEntry } from './entries.js';

/** The week's entries in order, each with its whole `recipe`, withdrawn ones included. */
export async function loadWeekMeals(db, userId, weekStart) {
  const rows = await inWeek(selectWhole(selectEntries(db, userId)), weekStart).execute();
  return rows.map((row) => toEntry(row, toRecipe));
}
