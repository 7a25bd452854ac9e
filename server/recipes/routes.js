import { z } from 'zod';
import { RECIPE_STATUSES } from '../../core/recipes.js';
import { textUpTo, wholeNumber } from '../../core/validation/fields.js';
import { recipeSchema } from '../../core/validation/recipe.js';
import { assertEditor } from '../accounts/guard.js';
import { cursorSchema } from '../http/cursors.js';
import { forEditors, idParams, idempotencyHeaders } from '../http/schemas.js';
import { createBrowser } from './browse.js';
import chefRoutes from './chefRoutes.js';
import { createOnce } from './createOnce.js';
import favouriteRoutes from './favouriteRoutes.js';
import {
  createRecipe,
  findPublishedRecipe,
  findRecipe,
  publishRecipe,
  updateRecipe,
  withdrawRecipe,
} from './recipes.js';

const DEFAULT_PAGE_SIZE = 50;
const MAX_PAGE_SIZE = 200;
const STATUS_FILTERS = [...RECIPE_STATUSES, 'all'];

const browseQuery = z.object({
  status: z
    .preprocess(
      (status) => status || 'published',
      z.enum(STATUS_FILTERS, `The status must be one of: ${STATUS_FILTERS.join(', ')}`),
    )
    .default('published'),
  tag: z
    .preprocess((tags) => [tags].flat().join(','), textUpTo('The filter', 200).toLowerCase())
    .default('')
    .describe('Comma-separated chips or tags, all of which must hold.'),
  q: textUpTo('A search', 200).default(''),
  limit: z
    .preprocess(
      (limit) => Math.min(Number(limit || DEFAULT_PAGE_SIZE), MAX_PAGE_SIZE),
      wholeNumber('The page size', 1, MAX_PAGE_SIZE),
    )
    .default(DEFAULT_PAGE_SIZE),
  cursor: cursorSchema(z.int().min(0), z.string()),
});

export default async function recipeRoutes(app) {
  const { db } = app;
  const browse = createBrowser(db);

  app.register(chefRoutes);
  app.register(favouriteRoutes);

  app.get(
    '/recipes',
    { schema: { summary: 'List, filter and search recipes', querystring: browseQuery } },
    (request) => {
      const { status, tag, q, limit, cursor } = request.query;
      if (status !== 'published') assertEditor(request.user);
      const chips = tag
        .split(',')
        .map((chip) => chip.trim())
        .filter(Boolean);
      return browse({ status, chips, query: q, limit, after: cursor });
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
