import { z } from 'zod';
import { MAX_HAND_QTY } from '../basket/handQuantity.js';
import { MAX_PRICE_LOOKUPS, MAX_TERM_LENGTH } from '../basket/needs.js';
import { wholeNumber } from './fields.js';
import { dateSchema } from './plan.js';

export const MAX_EDITS = 500;

export const weekSchema = z.object({ weekStart: dateSchema });

/** A line's id holds its term, which in drafts from 0.1.0 can be 18 times a recipe's 120 characters. */
export const MAX_ID_LENGTH = 2200;

const key = z.string().min(1).max(MAX_ID_LENGTH);
const qty = wholeNumber('The quantity', 1, MAX_HAND_QTY);

export const newLineSchema = z.object({ productId: key, qty: qty.default(1) });

export const lineChangesSchema = z
  .object({ qty, productId: key, haveAlready: z.boolean() })
  .partial();

// Null takes a decision back, which is how Undo reaches a line's first state.
const itemChanges = z
  .object({
    qty: qty.nullable(),
    productId: key.nullable(),
    fewer: qty,
    haveAlready: z.boolean().nullable(),
    removed: z.boolean(),
    useExtra: key.nullable(),
  })
  .partial()
  .extend({ itemIds: z.array(key).min(1).max(50) });

// The caller names a new extra, so that it can be edited before the reply. Needs have their own ids.
const extraId = z.string().regex(/^(?!need-)[\w-]{1,64}$/);

export const editsSchema = z.object({
  edits: z
    .array(
      z.union([
        itemChanges,
        newLineSchema.extend({ extraId }),
        z.object({ notesRead: z.literal(true) }),
        z.object({ usualsAnswered: z.boolean() }),
      ]),
    )
    .max(MAX_EDITS, `Send at most ${MAX_EDITS} changes at once`),
  since: wholeNumber('The version', 1, Number.MAX_SAFE_INTEGER).optional(),
});

const lookups = (schema) =>
  z
    .array(schema)
    .max(MAX_PRICE_LOOKUPS, `Ask for at most ${MAX_PRICE_LOOKUPS} prices at once`)
    .default([]);
const term = z
  .string()
  .min(1)
  .max(MAX_TERM_LENGTH, `A term can have at most ${MAX_TERM_LENGTH} characters`);
export const priceLookupSchema = z.object({ terms: lookups(term), productIds: lookups(key) });
