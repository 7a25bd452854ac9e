import { z } from 'zod';
import { idParams } from '../http/schemas.js';
import { originOf } from '../retailers/origin.js';
import { presentHandoff, presentOrder } from './present.js';
import { refreshOrder } from './settle.js';
import { findOrder } from './store.js';
import { submitBasket } from './submit.js';

const submitBody = z.object({
  expectedTotalPence: z.int().min(0),
  keepStale: z.boolean().optional(),
});

export default async function orderRoutes(app) {
  app.post(
    '/baskets/:id/submit',
    { schema: { summary: 'Send a basket to its partner', params: idParams, body: submitBody } },
    async (request, reply) => {
      const { user, params, body } = request;
      const origin = originOf(request);
      const order = await submitBasket(app, user, params.id, body);
      reply.code(order.status === 'unknown' ? 202 : 200);
      return presentHandoff(order, origin);
    },
  );

  app.get(
    '/orders/:id',
    { schema: { summary: 'An order, as its partner now has it', params: idParams } },
    async (request) => {
      const stored = await findOrder(app.db, request.user.id, request.params.id);
      const order = await refreshOrder(app, request.user, stored);
      return presentOrder(app, order, originOf(request));
    },
  );
}
