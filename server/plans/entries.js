import { randomUUID } from 'node:crypto';
import { daysOfWeek, weekStartOf } from '../../core/calendar.js';
import { owned } from '../database/owned.js';
import { inTransaction, lockUser } from '../database/transactions.js';
import { ApiError, notFound } from '../errors.js';
import { mapInTurns } from '../http/turns.js';
import { findPublishedRecipe } from '../recipes/recipes.js';
import {
  selectSummary,
  selectWithIngredients,
  toRecipeWithIngredients,
  toSummary,
} from '../recipes/rows.js';
import { now } from '../time.js';
import { assertPlannable } from './weekLimits.js';

const entriesOf = (db, userId) => owned(db, 'planEntries', userId);

// A removed entry keeps its row, so that Undo brings back the same meal, its Idempotency-Key can't
// plan it again, and the food of one that was eaten isn't counted as spare.
const stillPlanned = (query) => query.where('removedAt', 'is', null);

/** A user's entries, removed ones too, joined to their recipes, by day and then as they were added. */
export const selectEveryEntry = (db, userId) =>
  entriesOf(db, userId)
    .select()
    .innerJoin('recipes', 'recipes.id', 'planEntries.recipeId')
    .select([
      'planEntries.id as entryId',
      'userId',
      'date',
      'servings',
      'leftOut',
      'planEntries.createdAt',
    ])
    .orderBy('date')
    .orderBy('planEntries.createdAt')
    .orderBy('planEntries.id');

export const selectEntries = (db, userId) => stillPlanned(selectEveryEntry(db, userId));

export const inDays = (query, { from, to }) =>
  query.where('date', '>=', from).where('date', '<=', to);

export const toEntry = (row, toRecipe = toSummary) => ({
  id: row.entryId,
  userId: row.userId,
  recipeId: row.id,
  date: row.date,
  servings: row.servings,
  leftOut: row.leftOut === 1,
  recipe: toRecipe(row),
});

export const toMeal = (row) => toEntry(row, toRecipeWithIngredients);

/** The meals of some days in order, those of withdrawn recipes included. */
export async function loadMealsIn(db, userId, days) {
  return mapInTurns(
    await inDays(selectWithIngredients(selectEntries(db, userId)), days).execute(),
    toMeal,
  );
}

async function findEntry(db, userId, id) {
  const row = await selectSummary(selectEntries(db, userId))
    .where('planEntries.id', '=', id)
    .executeTakeFirstOrThrow(() => notFound('meal'));
  return toEntry(row);
}

async function assertWeekNotOverfull(trx, { id, weekStartsOn }, date) {
  const week = daysOfWeek(weekStartOf(date, weekStartsOn));
  assertPlannable(await loadMealsIn(trx, id, week));
}

/** The entry that an Idempotency-Key first made, if it was for the same meal and is still planned. */
async function entryMadeWith(trx, userId, idempotencyKey, plannedAs) {
  const earlier = await entriesOf(trx, userId)
    .select()
    .select(['id', 'plannedAs', 'removedAt'])
    .where('idempotencyKey', '=', idempotencyKey)
    .executeTakeFirst();
  if (!earlier) return null;
  if (earlier.plannedAs !== plannedAs) {
    throw new ApiError(409, 'key_reused', 'That Idempotency-Key was used for another meal');
  }
  if (earlier.removedAt) {
    throw new ApiError(409, 'key_reused', 'That meal was planned, and has since been removed');
  }
  return findEntry(trx, userId, earlier.id);
}

/** Repeating an `idempotencyKey` returns the entry that it first made. */
export const addEntry = (db, userId, { recipeId, date, servings }, idempotencyKey = null) =>
  inTransaction(db, async (trx) => {
    const user = await lockUser(trx, userId);
    const plannedAs = `${recipeId} ${date} ${servings}`;
    const earlier = idempotencyKey && (await entryMadeWith(trx, userId, idempotencyKey, plannedAs));
    if (earlier) return earlier;

    await findPublishedRecipe(trx, recipeId);
    const id = randomUUID();
    await entriesOf(trx, userId)
      .insert({
        id,
        recipeId,
        date,
        servings,
        idempotencyKey,
        plannedAs,
        createdAt: now(),
        changedAt: now(),
      })
      .execute();
    await assertWeekNotOverfull(trx, user, date);
    return findEntry(trx, userId, id);
  });

export const changeEntry = (db, userId, id, changes) =>
  inTransaction(db, async (trx) => {
    const user = await lockUser(trx, userId);
    // A meal that was left out for its day is shopped for again on another.
    const leftOut = changes.leftOut ?? ('date' in changes ? false : undefined);
    await entriesOf(trx, userId)
      .update({
        ...changes,
        leftOut: leftOut === undefined ? undefined : Number(leftOut),
        changedAt: now(),
      })
      .where('id', '=', id)
      .execute();
    const entry = await findEntry(trx, userId, id);
    if ('date' in changes || 'removedAt' in changes)
      await assertWeekNotOverfull(trx, user, entry.date);
    return entry;
  });

export const removeEntry = (db, userId, id) =>
  stillPlanned(entriesOf(db, userId).update({ removedAt: now(), changedAt: now() }))
    .where('id', '=', id)
    .returning('id')
    .executeTakeFirstOrThrow(() => notFound('meal'));

/** Puts a removed entry back. One that was never removed stays as it is, so Undo can't double a meal. */
export const restoreEntry = (db, userId, id) => changeEntry(db, userId, id, { removedAt: null });
