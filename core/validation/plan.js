import { z } from 'zod';
import { isCalendarDate } from '../calendar.js';
import { idSchema, wholeNumber } from './fields.js';

export const MIN_SERVINGS = 1;
export const MAX_SERVINGS = 12;
export const MAX_ENTRIES_PER_WEEK = 200;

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
