import { z } from 'zod';
import { dateSchema, planEntryChangesSchema, planEntrySchema } from '../../core/validation/plan.js';
import { cursorSchema, pageOf } from '../http/cursors.js';
import { idParams, idempotencyHeaders } from '../http/schemas.js';
import { selectSummary } from '../recipes/rows.js';
import savingRoutes from '../savings/routes.js';
import {
  addEntry,
  changeEntry,
  removeEntry,
  restoreEntry,
  selectEntries,
  toEntry,
} from './entries.js';

const PAGE_SIZE = 2000;
const ORDER_COLUMNS = ['date', 'planEntries.createdAt', 'planEntries.id'];

const listQuery = z.object({
  from: dateSchema.optional(),
  to: dateSchema.optional(),
  cursor: cursorSchema(dateSchema, z.iso.datetime(), z.uuid()),
});

async function listEntries(db, userId, { from, to, cursor }) {
  const rows = await selectSummary(selectEntries(db, userId))
    .$if(Boolean(from), (query) => query.where('date', '>=', from))
    .$if(Boolean(to), (query) => query.where('date', '<=', to))
    .$if(Boolean(cursor), (query) =>
      query.where((eb) => eb(eb.refTuple(...ORDER_COLUMNS), '>', eb.tuple(...cursor))),
    )
    .limit(PAGE_SIZE + 1)
    .execute();
  return pageOf(rows, {
    limit: PAGE_SIZE,
    toItem: (row) => toEntry(row),
    positionOf: (row) => [row.date, row.createdAt, row.entryId],
  });
}

export default async function planRoutes(app) {
  const { db } = app;

  app.register(savingRoutes);

  app.get(
    '/plan-entries',
    {
      schema: {
        summary: 'Planned meals from one day to another, inclusive',
        querystring: listQuery,
      },
    },
    (request) => listEntries(db, request.user.id, request.query),
  );

  app.post(
    '/plan-entries',
    { schema: { summary: 'Plan a meal', headers: idempotencyHeaders, body: planEntrySchema } },
    async ({ user, body, headers }, reply) =>
      reply.code(201).send(await addEntry(db, user.id, body, headers['idempotency-key'])),
  );

  app.patch(
    '/plan-entries/:id',
    {
      schema: { summary: 'Move or resize a meal', params: idParams, body: planEntryChangesSchema },
    },
    ({ user, params, body }) => changeEntry(db, user.id, params.id, body),
  );

  app.post(
    '/plan-entries/:id/restore',
    { schema: { summary: 'Put a removed meal back', params: idParams } },
    ({ user, params }) => restoreEntry(db, user.id, params.id),
  );

  app.delete(
    '/plan-entries/:id',
    { schema: { summary: 'Remove a meal', params: idParams } },
    async ({ user, params }, reply) => {
      await removeEntry(db, user.id, params.id);
      return reply.code(204).send();
    },
  );
}
