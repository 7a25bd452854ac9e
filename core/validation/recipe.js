import { z } from 'zod';
import { UNITS } from '../amounts.js';
import { RECIPE_SOURCES } from '../recipes.js';
import { idSchema, orNull, requiredText, textUpTo, wholeNumber } from './fields.js';
import { servingsSchema } from './plan.js';

export const MAX_INGREDIENTS = 100;
export const MAX_STEPS = 100;
const MAX_TAGS = 20;
const MAX_QUANTITY = 100000;
const MAX_MINUTES = 7 * 24 * 60;

const listOf = (item, plural, max) =>
  z
    .array(item, `The ${plural} must be a list`)
    .max(max, `There can be at most ${max} ${plural}`)
    .default([]);

const imageKeySchema = orNull(idSchema('Choose the picture again'));

/** The `updatedAt` that the editor started from, so that an edit over a newer one is refused. */
const editedFromSchema = textUpTo('updatedAt', 40).nullish();

export const chefSchema = z.object({
  displayName: requiredText('The name', 120, "Enter the chef's name"),
  bio: textUpTo('The bio', 4000)
    .nullish()
    .transform((bio) => bio ?? ''),
  imageKey: imageKeySchema,
  updatedAt: editedFromSchema,
});

const QUANTITY_MESSAGE = 'Ingredient quantity must be more than 0';

export const ingredientSchema = z.object({
  name: requiredText('An ingredient name', 120, 'Give each ingredient a name'),
  quantity: z
    .number(QUANTITY_MESSAGE)
    .positive(QUANTITY_MESSAGE)
    .max(MAX_QUANTITY, `Ingredient quantity can be at most ${MAX_QUANTITY}`),
  unit: z.enum(UNITS, `The unit must be one of: ${UNITS.join(', ')}`),
  pantry: z.boolean('Pantry must be true or false').default(false),
  // Left blank, the ingredient's name is searched for.
  searchTerm: textUpTo('A search term', 120).nullish(),
  stepRefs: listOf(wholeNumber('A step number', 1, MAX_STEPS), 'step numbers', MAX_STEPS),
});

export const stepSchema = z.object({
  text: requiredText('A step', 2000, 'Write something in each step'),
  timerSec: orNull(wholeNumber('A timer, in seconds,', 1, MAX_MINUTES * 60)),
});

function nutrient(label) {
  const message = `${label} must be a number from 0 to 10000`;
  return z.number(message).min(0, message).max(10000, message);
}

export const nutritionSchema = z.object(
  {
    kcal: nutrient('Energy'),
    proteinG: nutrient('Protein'),
    fatG: nutrient('Fat'),
    carbG: nutrient('Carbohydrate'),
  },
  'Nutrition needs energy, protein, fat and carbohydrate',
);

const tagSchema = requiredText('A tag', 40, "A tag can't be blank").toLowerCase();

/** What can be saved. A draft may be incomplete: publishProblems says what it still lacks. */
export const recipeSchema = z.object({
  chefId: orNull(idSchema('Choose a chef')),
  title: textUpTo('The title', 200).default(''),
  summary: textUpTo('The summary', 2000).default(''),
  source: z
    .enum(RECIPE_SOURCES, `The source must be one of: ${RECIPE_SOURCES.join(', ')}`)
    .default('quick'),
  tags: listOf(tagSchema, 'tags', MAX_TAGS),
  baseServings: servingsSchema.default(4),
  prepMin: wholeNumber('Preparation minutes', 0, MAX_MINUTES).default(0),
  cookMin: wholeNumber('Cooking minutes', 0, MAX_MINUTES).default(0),
  imageKey: imageKeySchema,
  nutritionPerServing: orNull(nutritionSchema),
  ingredients: listOf(ingredientSchema, 'ingredients', MAX_INGREDIENTS),
  steps: listOf(stepSchema, 'steps', MAX_STEPS),
  updatedAt: editedFromSchema,
});

/** Everything that stands between a recipe and publication; empty when it is ready. */
export function publishProblems({ title, chefId, ingredients, steps }) {
  const problems = [];
  if (!title.trim()) problems.push('Add a title');
  if (!chefId) problems.push('Choose a chef');
  if (ingredients.length === 0) problems.push('Add at least one ingredient');
  if (steps.length === 0) return [...problems, 'Add at least one step'];

  for (const { name, stepRefs } of ingredients) {
    const missing = stepRefs.find((ref) => ref > steps.length);
    if (missing) problems.push(`"${name}" is used in step ${missing}, which doesn't exist`);
  }
  return problems;
}
