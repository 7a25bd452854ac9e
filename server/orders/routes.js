import { z } from 'zod';
import { idParams, wholeList } from '../http/schemas.js';
import { originOf } from '../retailers/origin.js';
import { presentHandoff, presentOrder } from './present.js';
import { refreshOrder, takeBackOrder } from './settle.js';
import { findOrder, ordersInSlot } from './store.js';
import { submitBasket } from './submit.js';

const slotId = z.string('Name a slot').max(2000);
const slotQuery = z.object({ slotId });
const submitBody = z.object({
  expectedTotalPence: z.int().min(0),
  expectedSlotId: slotId.nullish(),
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
    '/orders',
    { schema: { summary: 'The live orders in a slot', querystring: slotQuery } },
    async ({ user, query }) => wholeList(await ordersInSlot(app.db, user.id, query.slotId)),
  );

  /** A route that answers with the order that `act` makes of the stored one. */
  const orderRoute = (method, url, summary, act) =>
    app.route({
      method,
      url,
      schema: { summary, params: idParams },
      async handler(request) {
        const stored = await findOrder(app.db, request.user.id, request.params.id);
        return presentOrder(app, await act(app, request.user, stored), originOf(request));
      },
    });

  orderRoute('GET', '/orders/:id', 'An order, as its partner now has it', refreshOrder);
  orderRoute(
    'POST',
    '/orders/:id/cancel',
    'Take back an order whose checkout is unfinished',
    takeBackOrder,
  );
}
