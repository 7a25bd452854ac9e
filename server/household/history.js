import { addDays } from '../../core/calendar.js';
import { compareText } from '../../core/lists.js';
import { owned } from '../database/owned.js';
import { mapInTurns } from '../http/turns.js';
import { loadMealsIn } from '../plans/entries.js';
import { loadMealsRemovedLate } from '../plans/weekMeals.js';

// Days are `{from, to}`, both included.

/** What the user's orders and drafts for some days say of their stock, oldest first. */
export async function loadBasketHistory(db, userId, { from, to }) {
  const rows = await owned(db, 'baskets', userId)
    .select()
    .select([
      'id',
      'retailerId',
      'status',
      'open',
      'weekStart',
      'firstDay',
      'purchases',
      'cupboardNotes',
      'createdAt',
    ])
    .where('firstDay', '>=', from)
    .where('firstDay', '<=', to)
    .where((eb) => eb.or([eb('open', '=', 1), eb('status', '<>', 'failed')]))
    .orderBy('firstDay')
    .orderBy('createdAt')
    .execute();
  return mapInTurns(rows, (row) => ({
    ...row,
    purchases: JSON.parse(row.purchases),
    cupboardNotes: JSON.parse(row.cupboardNotes),
  }));
}

/**
 * Meals that have left the plan but used their food: they were removed after their day, and either
 * stood on the plan by then or were ordered for. One that was planned again is counted there.
 */
export async function loadEatenMeals(db, userId, days, planned) {
  const removed = await loadMealsRemovedLate(db, userId, days);
  const near = { from: addDays(days.from, -6), to: days.to };
  const orders = removed.some((meal) => meal.plannedLate)
    ? await loadBasketHistory(db, userId, near)
    : [];
  const wasOrderedFor = ({ recipeId, date }) =>
    orders.some(
      ({ firstDay, purchases }) =>
        date >= firstDay &&
        date <= addDays(firstDay, 6) &&
        purchases?.some(({ uses }) => uses.some((use) => use.recipeId === recipeId)),
    );
  const counted = new Set(planned.map(({ date, recipeId }) => `${date} ${recipeId}`));
  return removed.filter((meal) => {
    const key = `${meal.date} ${meal.recipeId}`;
    return (!meal.plannedLate || wasOrderedFor(meal)) && !counted.has(key) && counted.add(key);
  });
}

export const inCalendarOrder = (meals) => meals.toSorted((a, b) => compareText(a.date, b.date));

/** Every meal of some days that uses food, planned or eaten. */
export async function loadMealsCooked(db, userId, days) {
  const planned = await loadMealsIn(db, userId, days);
  return inCalendarOrder([...planned, ...(await loadEatenMeals(db, userId, days, planned))]);
}

/** Changes whenever a meal, its recipe or a basket from before `date` does. Null if there is no such basket. */
export async function historyKeyOf(db, userId, date) {
  const baskets = await owned(db, 'baskets', userId)
    .select()
    .select((eb) => [eb.fn.countAll().as('count'), eb.fn.sum('version').as('versions')])
    .where('firstDay', '<', date)
    .executeTakeFirst();
  if (Number(baskets.count) === 0) return null;
  const entries = owned(db, 'planEntries', userId).select().where('date', '<', date);
  const editedAt = db
    .selectFrom('recipes')
    .select((eb) => eb.fn.max('updatedAt').as('latest'))
    .where('id', 'in', entries.select('recipeId'));
  const meals = await entries
    .select((eb) => [eb.fn.countAll().as('count'), eb.fn.max('changedAt').as('changedAt')])
    .select(editedAt.as('editedAt'))
    .executeTakeFirst();
  return [baskets.count, baskets.versions, meals.count, meals.changedAt, meals.editedAt].join();
}
