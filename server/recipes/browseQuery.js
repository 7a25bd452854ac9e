import { z } from 'zod';
import { RECIPE_STATUSES } from '../../core/recipes.js';
import { textUpTo, wholeNumber } from '../../core/validation/fields.js';
import { dateSchema, servingsSchema } from '../../core/validation/plan.js';
import { cursorSchema } from '../http/cursors.js';

const DEFAULT_PAGE_SIZE = 50;
const MAX_PAGE_SIZE = 200;
const STATUS_FILTERS = [...RECIPE_STATUSES, 'all'];

const commaSeparated = (text) =>
  z
    .preprocess((values) => [values].flat().join(','), text)
    .transform((joined) =>
      joined
        .split(',')
        .map((value) => value.trim())
        .filter(Boolean),
    );

/** A field that may be left out or left empty. */
const optional = (schema, read = String) =>
  z.preprocess((text) => (text ? read(text) : undefined), schema.optional()).optional();

export const browseQuery = z
  .object({
    status: z
      .preprocess(
        (status) => status || 'published',
        z.enum(STATUS_FILTERS, `The status must be one of: ${STATUS_FILTERS.join(', ')}`),
      )
      .default('published'),
    tag: commaSeparated(textUpTo('The filter', 200).toLowerCase())
      .default([])
      .describe('Comma-separated chips or tags, all of which must hold.'),
    ids: commaSeparated(textUpTo('The list of ids', 8000))
      .optional()
      .describe('Comma-separated ids. Only those recipes are listed.'),
    q: textUpTo('A search', 200).default(''),
    limit: z
      .preprocess(
        (limit) => Math.min(Number(limit || DEFAULT_PAGE_SIZE), MAX_PAGE_SIZE),
        wholeNumber('The page size', 1, MAX_PAGE_SIZE),
      )
      .default(DEFAULT_PAGE_SIZE),
    cursor: cursorSchema(z.int(), z.string()),
    pricedFor: optional(dateSchema).describe(
      "A week's first day. Each recipe then has `addsPence` and `unpricedCount` for that week.",
    ),
    servings: optional(servingsSchema, Number).describe("By default, the user's default servings."),
    sort: optional(z.literal('cost', 'The only sort is "cost"')).describe(
      'Cheapest first, with part-priced recipes last.',
    ),
  })
  .refine(({ sort, pricedFor }) => !sort || pricedFor, {
    message: 'Sorting by cost needs the week to price for, in pricedFor',
    path: ['pricedFor'],
  });
