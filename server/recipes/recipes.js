import { randomUUID } from 'node:crypto';
import { publishProblems } from '../../core/validation/recipe.js';
import { ApiError, notFound } from '../errors.js';
import { assertPictureExists } from '../media/store.js';
import { now } from '../time.js';
import { asEdit, assertNotOvertaken, nextUpdatedAt } from './edits.js';
import { selectWhole, toColumns, toRecipe } from './rows.js';

/** The whole recipe, whatever its status. */
export async function findRecipe(db, id) {
  const row = await selectWhole(db.selectFrom('recipes'))
    .where('recipes.id', '=', id)
    .executeTakeFirstOrThrow(() => notFound('recipe'));
  return toRecipe(row);
}

export async function findPublishedRecipe(db, id) {
  const recipe = await findRecipe(db, id);
  if (recipe.status !== 'published') throw notFound('recipe');
  return recipe;
}

function assertPublishable(recipe) {
  const problems = publishProblems(recipe);
  if (problems.length > 0) {
    throw new ApiError(422, 'not_publishable', problems.join('. '), { problems });
  }
}

async function assertReferencesExist(db, { chefId, imageKey }) {
  await assertPictureExists(db, imageKey);
  if (!chefId) return;
  await db
    .selectFrom('chefs')
    .select('id')
    .where('id', '=', chefId)
    .executeTakeFirstOrThrow(
      () => new ApiError(422, 'unknown_chef', "That chef can't be found. Choose another."),
    );
}

async function save(trx, stored, columns) {
  await trx
    .updateTable('recipes')
    .set({ ...columns, updatedAt: nextUpdatedAt(stored) })
    .where('id', '=', stored.id)
    .execute();
  return findRecipe(trx, stored.id);
}

/** Makes a draft from fields that have passed recipeSchema. */
export const createRecipe = (db, fields) =>
  asEdit(db, async (trx, revision) => {
    await assertReferencesExist(trx, fields);
    const id = randomUUID();
    const updatedAt = now();
    await trx
      .insertInto('recipes')
      .values({ ...toColumns(id, fields), id, status: 'draft', updatedAt, revision })
      .execute();
    return findRecipe(trx, id);
  });

export const updateRecipe = (db, id, fields) =>
  asEdit(db, async (trx, revision) => {
    const stored = await findRecipe(trx, id);
    assertNotOvertaken('recipe', stored, fields);
    if (stored.status === 'published') assertPublishable(fields);
    await assertReferencesExist(trx, fields);
    return save(trx, stored, { ...toColumns(id, fields), revision });
  });

const moveTo = (status, assertAllowed) => (db, id) =>
  asEdit(db, async (trx, revision) => {
    const stored = await findRecipe(trx, id);
    if (stored.status === status) return stored;
    assertAllowed(stored);
    return save(trx, stored, { status, revision });
  });

export const publishRecipe = moveTo('published', assertPublishable);

export const withdrawRecipe = moveTo('withdrawn', ({ status }) => {
  if (status === 'draft') {
    throw new ApiError(409, 'not_published', 'Only a published recipe can be withdrawn');
  }
});
