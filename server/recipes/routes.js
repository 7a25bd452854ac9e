import { recipeSchema } from '../../core/validation/recipe.js';
import { assertEditor } from '../accounts/guard.js';
import { forEditors, idParams, idempotencyHeaders } from '../http/schemas.js';
import { browse } from './browse.js';
import { browseQuery } from './browseQuery.js';
import chefRoutes from './chefRoutes.js';
import { createOnce } from './createOnce.js';
import favouriteRoutes from './favouriteRoutes.js';
import { indexedRecipes } from './recipeIndex.js';
import {
  createRecipe,
  findPublishedRecipe,
  findRecipe,
  publishRecipe,
  updateRecipe,
  withdrawRecipe,
} from './recipes.js';

export default async function recipeRoutes(app) {
  const { db } = app;

  // Otherwise each request that met a fresh server would load every recipe for itself.
  await indexedRecipes(db, 'published');

  app.register(chefRoutes);
  app.register(favouriteRoutes);

  app.get(
    '/recipes',
    { schema: { summary: 'List, filter, search and price recipes', querystring: browseQuery } },
    ({ user, query }) => {
      if (query.status !== 'published') assertEditor(user);
      return browse(app, user, query);
    },
  );

  app.get(
    '/recipes/:id',
    { schema: { summary: 'A whole recipe', params: idParams } },
    (request) => {
      const find = request.user.role === 'editor' ? findRecipe : findPublishedRecipe;
      return find(db, request.params.id);
    },
  );

  app.post(
    '/recipes',
    forEditors({ summary: 'Start a draft', headers: idempotencyHeaders, body: recipeSchema }),
    async (request, reply) => reply.code(201).send(await createOnce(db, createRecipe, request)),
  );

  app.put(
    '/recipes/:id',
    forEditors({ summary: 'Replace a recipe', params: idParams, body: recipeSchema }),
    (request) => updateRecipe(db, request.params.id, request.body),
  );

  app.post(
    '/recipes/:id/publish',
    forEditors({ summary: 'Show a recipe to cooks', params: idParams }),
    (request) => publishRecipe(db, request.params.id),
  );

  app.post(
    '/recipes/:id/withdraw',
    forEditors({ summary: 'Hide a published recipe', params: idParams }),
    (request) => withdrawRecipe(db, request.params.id),
  );
}
