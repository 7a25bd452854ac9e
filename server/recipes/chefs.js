import { randomUUID } from 'node:crypto';
import { ApiError, notFound } from '../errors.js';
import { assertPictureExists } from '../media/store.js';
import { now } from '../time.js';
import { asEdit, assertNotOvertaken, nextUpdatedAt } from './edits.js';

export async function listChefs(db) {
  const chefs = await db.selectFrom('chefs').selectAll().execute();
  return chefs.sort((a, b) => a.displayName.localeCompare(b.displayName, 'en-GB'));
}

export const findChef = (db, id) =>
  db
    .selectFrom('chefs')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => notFound('chef'));

/** Takes fields that have passed chefSchema. */
export async function createChef(db, { displayName, bio, imageKey = null }) {
  await assertPictureExists(db, imageKey);
  const chef = {
    id: randomUUID(),
    displayName,
    bio,
    imageKey,
    updatedAt: now(),
  };
  await db.insertInto('chefs').values(chef).execute();
  return chef;
}

export const updateChef = (db, id, fields) =>
  asEdit(db, async (trx, revision) => {
    const stored = await findChef(trx, id);
    assertNotOvertaken('chef', stored, fields);
    await assertPictureExists(trx, fields.imageKey);

    const changes = { ...fields, updatedAt: nextUpdatedAt(stored) };
    await trx.updateTable('chefs').set(changes).where('id', '=', id).execute();
    // The chef's name is shown and searched with each of their recipes.
    await trx.updateTable('recipes').set({ revision }).where('chefId', '=', id).execute();
    return { ...stored, ...changes };
  });

export const deleteChef = (db, id) =>
  asEdit(db, async (trx) => {
    await findChef(trx, id);
    const recipe = await trx
      .selectFrom('recipes')
      .select('id')
      .where('chefId', '=', id)
      .limit(1)
      .executeTakeFirst();
    if (recipe) throw new ApiError(409, 'chef_has_recipes', "A chef with recipes can't be deleted");
    await trx.deleteFrom('chefs').where('id', '=', id).execute();
  });
