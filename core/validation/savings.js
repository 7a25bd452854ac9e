import { z } from 'zod';
import { editsSchema, MAX_ID_LENGTH, weekSchema } from './basket.js';
import { idSchema, textUpTo } from './fields.js';

export const MAX_LABEL_LENGTH = 300;
const MAX_MEAL_CHANGES = 20;

const key = z.string().min(1).max(MAX_ID_LENGTH);

export const offersQuerySchema = weekSchema.extend({ keepStale: z.stringbool().default(false) });

export const equivalentsQuerySchema = z.object({ productId: key });

const mealChange = z.object({
  entryId: idSchema('Choose a meal'),
  recipeId: idSchema('Choose a recipe').nullable().default(null),
});

export const savingSchema = weekSchema
  .extend({
    label: textUpTo('The label', MAX_LABEL_LENGTH).default('Saving'),
    keepStale: z.boolean().default(false),
    meals: z
      .array(mealChange)
      .max(MAX_MEAL_CHANGES, `Change at most ${MAX_MEAL_CHANGES} meals at once`)
      .default([]),
    edits: editsSchema.shape.edits.default([]),
    slotId: key.optional(),
  })
  .refine(
    ({ meals, edits, slotId }) => meals.length + edits.length > 0 || slotId,
    'Name a meal, a line or a slot to change',
  );
