import { selectSummary, selectWhole, toRecipe } from '../recipes/rows.js';
import { inWeek, selectEntries, toEntry } from './entries.js';

/** The week's entries with only their recipes' summaries, which is all that `planKeyOf` reads. */
export async function loadWeekOutline(db, userId, weekStart) {
  const rows = await inWeek(selectSummary(selectEntries(db, userId)), weekStart).execute();
  return rows.map((row) => toEntry(row));
}

/** The week's entries in order, each with its whole `recipe`, withdrawn ones included. */
export async function loadWeekMeals(db, userId, weekStart) {
  const rows = await inWeek(selectWhole(selectEntries(db, userId)), weekStart).execute();
  return rows.map((row) => toEntry(row, toRecipe));
}
