import { z } from 'zod';

export const idParams = z.object({ id: z.string() });

const KEY_MESSAGE = 'Idempotency-Key must have 1 to 200 characters';

/** Loose, because Fastify replaces the request's headers with whatever the schema keeps. */
export const idempotencyHeaders = z.looseObject({
  'idempotency-key': z.string().min(1, KEY_MESSAGE).max(200, KEY_MESSAGE).optional(),
});

/** A list that always fits on one page. */
export const wholeList = (items) => ({ items, nextCursor: null });

/** Options for a route that only editors may call. */
export const forEditors = (schema) => ({ config: { access: 'editor' }, schema });
