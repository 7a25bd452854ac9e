import { z } from 'zod';
import { isCalendarDate } from '../calendar.js';
import { MAX_SERVINGS, MIN_SERVINGS } from '../servings.js';
import { idSchema, wholeNumber } from './fields.js';

export const MAX_ENTRIES_PER_WEEK = 200;
/** Over all of a week's meals, and then with each thing counted once. */
export const MAX_INGREDIENTS_PER_WEEK = 3000;
export const MAX_NEEDS_PER_WEEK = 850;

export const servingsSchema = wholeNumber('Servings', MIN_SERVINGS, MAX_SERVINGS);

const DATE_MESSAGE = 'The date must be a real day, written as YYYY-MM-DD';
export const dateSchema = z
  .string(DATE_MESSAGE)
  .refine(isCalendarDate, DATE_MESSAGE)
  .regex(/^(19|2\d)/, 'The year must be from 1900 to 2999');

export const planEntrySchema = z.object({
  recipeId: idSchema('Choose a recipe'),
  date: dateSchema,
  servings: servingsSchema,
});

export const planEntryChangesSchema = planEntrySchema
  .omit({ recipeId: true })
  .extend({ leftOut: z.boolean('leftOut must be true or false') })
  .partial();
