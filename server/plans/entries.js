import { randomUUID } from 'node:crypto';
import { addDays, weekStartOf } from '../../core/calendar.js';
import { MAX_ENTRIES_PER_WEEK } from '../../core/validation/plan.js';
import { owned } from '../database/owned.js';
import { lockUser } from '../database/transactions.js';
import { ApiError, notFound } from '../errors.js';
import { findPublishedRecipe } from '../recipes/recipes.js';
import { selectSummary, toSummary } from '../recipes/rows.js';
import { now } from '../time.js';

const entriesOf = (db, userId) => owned(db, 'planEntries', userId);

/** A user's entries joined to their recipes, by day and then in the order they were added. */
export const selectEntries = (db, userId) =>
  entriesOf(db, userId)
    .select()
    .innerJoin('recipes', 'recipes.id', 'planEntries.recipeId')
    .select(['planEntries.id as entryId', 'userId', 'date', 'servings', 'planEntries.createdAt'])
    .orderBy('date')
    .orderBy('planEntries.createdAt')
    .orderBy('planEntries.id');

export const inWeek = (query, weekStart) =>
  query.where('date', '>=', weekStart).where('date', '<=', addDays(weekStart, 6));

export const toEntry = (row, toRecipe = toSummary) => ({
  id: row.entryId,
  userId: row.userId,
  recipeId: row.id,
  date: row.date,
  servings: row.servings,
  recipe: toRecipe(row),
});

async function findEntry(db, userId, column, value) {
  const row = await selectSummary(selectEntries(db, userId))
    .where(`planEntries.${column}`, '=', value)
    .executeTakeFirst();
  return row && toEntry(row);
}

async function assertWeekNotOverfull(trx, userId, date) {
  const { count } = await inWeek(entriesOf(trx, userId).select(), weekStartOf(date))
    .select((eb) => eb.fn.countAll().as('count'))
    .executeTakeFirst();
  if (count > MAX_ENTRIES_PER_WEEK) {
    throw new ApiError(422, 'week_full', `A week can hold at most ${MAX_ENTRIES_PER_WEEK} meals`);
  }
}

/** Repeating an `idempotencyKey` returns the entry that it first made. */
export const addEntry = (db, userId, { recipeId, date, servings }, idempotencyKey = null) =>
  db.transaction().execute(async (trx) => {
    await lockUser(trx, userId);
    const earlier =
      idempotencyKey && (await findEntry(trx, userId, 'idempotencyKey', idempotencyKey));
    if (earlier?.recipeId === recipeId) return earlier;
    if (earlier) {
      throw new ApiError(409, 'key_reused', 'That Idempotency-Key was used for another meal');
    }

    await findPublishedRecipe(trx, recipeId);
    const id = randomUUID();
    const createdAt = now();
    await entriesOf(trx, userId)
      .insert({ id, recipeId, date, servings, idempotencyKey, createdAt })
      .execute();
    await assertWeekNotOverfull(trx, userId, date);
    return findEntry(trx, userId, 'id', id);
  });

export const changeEntry = (db, userId, id, changes) =>
  db.transaction().execute(async (trx) => {
    await lockUser(trx, userId);
    if (Object.keys(changes).length > 0) {
      await entriesOf(trx, userId).update(changes).where('id', '=', id).execute();
    }
    const entry = await findEntry(trx, userId, 'id', id);
    if (!entry) throw notFound('meal');
    if (changes.date) await assertWeekNotOverfull(trx, userId, changes.date);
    return entry;
  });

export const removeEntry = (db, userId, id) =>
  entriesOf(db, userId)
    .delete()
    .where('id', '=', id)
    .returning('id')
    .executeTakeFirstOrThrow(() => notFound('meal'));
