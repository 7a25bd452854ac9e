import { randomUUID } from 'node:crypto';
import { z } from 'zod';
import {
  editsSchema,
  lineChangesSchema,
  newLineSchema,
  priceLookupSchema,
  weekSchema,
} from '../../core/validation/basket.js';
import { usualsOf } from '../household/usuals.js';
import { idempotencyHeaders as headers, idParams, wholeList } from '../http/schemas.js';
import { settleOrders } from '../orders/settle.js';
import { assertWeekStart } from '../plans/weeks.js';
import { linkedPartner } from '../retailers/links.js';
import { productsFor } from '../retailers/shelves.js';
import { buildBasket } from './build.js';
import { editBasket, editLine } from './edit.js';
import { basketJson, presentBasket, presentChanges } from './present.js';
import { pricesFrom } from './prices.js';
import { readWeek } from './readWeek.js';
import { findBasket } from './store.js';

const lineParams = idParams.extend({ lineId: z.string() });

export default async function basketRoutes(app) {
  /** A route that answers with the basket that `act` gives. */
  const basketRoute = (method, url, schema, act) =>
    app.route({
      method,
      url,
      schema: { params: idParams, ...schema },
      handler: async (request) => presentBasket(app.db, await act(request)),
    });

  app.post(
    '/baskets/build',
    { schema: { summary: "Build or rebuild a week's draft", body: weekSchema } },
    async ({ user, body: { weekStart } }) => {
      assertWeekStart(user, weekStart);
      await settleOrders(app, user);
      const { partner } = await linkedPartner(app, user);
      const { record, meals } = await buildBasket(app, user, partner, weekStart);
      return basketJson(record, meals);
    },
  );

  app.get(
    '/baskets',
    { schema: { summary: "A week's orders and draft, oldest first", querystring: weekSchema } },
    async ({ user, query: { weekStart } }) => {
      assertWeekStart(user, weekStart);
      await settleOrders(app, user);
      const { records, meals, household } = await readWeek(app, user, weekStart);
      return { ...wholeList(records.map((record) => basketJson(record, meals))), household };
    },
  );

  app.post(
    '/prices',
    {
      schema: {
        summary: 'Right and near products by term, and products by id',
        body: priceLookupSchema,
      },
    },
    async ({ user, body }) => {
      const { partner } = await linkedPartner(app, user);
      const [prices, inStock] = await Promise.all([
        pricesFrom(partner, body.terms),
        productsFor(partner, body.productIds),
      ]);
      const products = Object.fromEntries(
        body.productIds.map((id) => [id, inStock.get(id) ?? null]),
      );
      return { ...prices, products };
    },
  );

  app.get('/usuals', { schema: { summary: 'The extras of recent orders' } }, async ({ user }) => {
    await settleOrders(app, user);
    return wholeList(await usualsOf(app, user, (await linkedPartner(app, user)).partner));
  });

  basketRoute('GET', '/baskets/:id', { summary: 'A basket' }, async ({ user, params }) => {
    const record = await findBasket(app.db, user.id, params.id);
    if (record.status !== 'submitted') return record;
    await settleOrders(app, user);
    return findBasket(app.db, user.id, params.id);
  });

  const editOnce = (request, editsFor) =>
    editBasket(app, request.user, request.params.id, editsFor, request.headers['idempotency-key']);

  basketRoute(
    'POST',
    '/baskets/:id/lines',
    { summary: 'Add an extra', body: newLineSchema, headers },
    (request) => editOnce(request, () => [{ extraId: randomUUID(), ...request.body }]),
  );

  app.post(
    '/baskets/:id/edits',
    {
      schema: {
        summary: 'Make several changes, all or none',
        params: idParams,
        body: editsSchema,
        headers,
      },
    },
    async (request) => {
      const { edits, since } = request.body;
      let callerWasCurrent = false;
      const record = await editOnce(request, (before) => {
        callerWasCurrent = before.version === since;
        return edits;
      });
      return callerWasCurrent ? presentChanges(record) : presentBasket(app.db, record);
    },
  );

  basketRoute(
    'PATCH',
    '/baskets/:id/lines/:lineId',
    { summary: 'Change a line', params: lineParams, body: lineChangesSchema },
    ({ user, params, body }) => editLine(app, user, params, body),
  );

  basketRoute(
    'DELETE',
    '/baskets/:id/lines/:lineId',
    { summary: 'Remove a line', params: lineParams },
    ({ user, params }) => editLine(app, user, params, { removed: true }),
  );
}
