import { chefSchema } from '../../core/validation/recipe.js';
import { forEditors, idParams, idempotencyHeaders, wholeList } from '../http/schemas.js';
import { createChef, deleteChef, findChef, listChefs, updateChef } from './chefs.js';
import { createOnce } from './createOnce.js';

export default async function chefRoutes(app) {
  const { db } = app;

  app.get('/chefs', { schema: { summary: 'Every chef, by name' } }, async () =>
    wholeList(await listChefs(db)),
  );

  app.get('/chefs/:id', { schema: { summary: 'One chef', params: idParams } }, (request) =>
    findChef(db, request.params.id),
  );

  app.post(
    '/chefs',
    forEditors({ summary: 'Add a chef', headers: idempotencyHeaders, body: chefSchema }),
    async (request, reply) => reply.code(201).send(await createOnce(db, createChef, request)),
  );

  app.put(
    '/chefs/:id',
    forEditors({ summary: 'Replace a chef', params: idParams, body: chefSchema }),
    (request) => updateChef(db, request.params.id, request.body),
  );

  app.delete(
    '/chefs/:id',
    forEditors({ summary: 'Delete a chef who has no recipes', params: idParams }),
    async (request, reply) => {
      await deleteChef(db, request.params.id);
      return reply.code(204).send();
    },
  );
}
