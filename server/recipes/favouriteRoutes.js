import { z } from 'zod';
import { owned } from '../database/owned.js';
import { wholeList } from '../http/schemas.js';
import { now } from '../time.js';
import { findPublishedRecipe } from './recipes.js';
import { selectSummary, toSummary } from './rows.js';

const params = z.object({ recipeId: z.string() });

export default async function favouriteRoutes(app) {
  const favouritesOf = (request) => owned(app.db, 'favourites', request.user.id);

  // A withdrawn recipe moves from `items` to `withdrawn`, and back if it is published again.
  app.get(
    '/favourites',
    { schema: { summary: 'Saved recipes, newest first' } },
    async (request) => {
      const rows = await favouritesOf(request)
        .select()
        .innerJoin('recipes', 'recipes.id', 'favourites.recipeId')
        .$call(selectSummary)
        .select('favourites.createdAt')
        .orderBy('favourites.createdAt', 'desc')
        .execute();
      const withStatus = (status) =>
        rows
          .filter((row) => row.status === status)
          .map((row) => ({
            userId: request.user.id,
            recipeId: row.id,
            createdAt: row.createdAt,
            recipe: toSummary(row),
          }));
      return { ...wholeList(withStatus('published')), withdrawn: withStatus('withdrawn') };
    },
  );

  app.put(
    '/favourites/:recipeId',
    { schema: { summary: 'Save a recipe', params } },
    async (request, reply) => {
      const { id } = await findPublishedRecipe(app.db, request.params.recipeId);
      await favouritesOf(request)
        .insert({ recipeId: id, createdAt: now() })
        .onConflict((conflict) => conflict.doNothing())
        .execute();
      return reply.code(204).send();
    },
  );

  app.delete(
    '/favourites/:recipeId',
    { schema: { summary: 'Stop saving a recipe', params } },
    async (request, reply) => {
      await favouritesOf(request)
        .delete()
        .where('recipeId', '=', request.params.recipeId)
        .execute();
      return reply.code(204).send();
    },
  );
}
