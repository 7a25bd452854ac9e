// Between a Recipe and the form's values. In the form, numbers are text, and an ingredient points
// at its steps by their `key`, so that references follow a step wherever it moves.
import { nanoid } from '@reduxjs/toolkit';
import { z } from 'zod';
import { DIETS } from '../../core/recipes.js';
import {
  ingredientSchema,
  nutritionSchema,
  publishProblems,
  recipeSchema,
  stepSchema,
} from '../../core/validation/recipe.js';
import { formatTypedNumber, parseTypedNumber } from './typedNumber';

const NUTRIENTS = Object.keys(nutritionSchema.shape);
const byNutrient = (valueOf) => Object.fromEntries(NUTRIENTS.map((key) => [key, valueOf(key)]));

const savedStepKey = (order) => `saved-${order}`;

export const newStep = () => ({ key: nanoid(), text: '', timerMin: '' });

export const newIngredient = () => ({
  name: '',
  quantity: '',
  unit: 'g',
  pantry: false,
  searchTerm: '',
  stepKeys: [],
});

export const NEW_RECIPE = { ...recipeSchema.parse({}), status: 'draft' };

export const toRecipeValues = (recipe) => ({
  chefId: recipe.chefId,
  title: recipe.title,
  summary: recipe.summary,
  source: recipe.source,
  diets: DIETS.filter((diet) => recipe.tags.includes(diet)),
  tags: recipe.tags.filter((tag) => !DIETS.includes(tag)).join(', '),
  baseServings: recipe.baseServings,
  prepMin: formatTypedNumber(recipe.prepMin || null),
  cookMin: formatTypedNumber(recipe.cookMin || null),
  imageKey: recipe.imageKey,
  nutritionPerServing: byNutrient((key) => formatTypedNumber(recipe.nutritionPerServing?.[key])),
  ingredients: recipe.ingredients.map(({ name, quantity, unit, pantry, searchTerm, stepRefs }) => ({
    name,
    quantity: formatTypedNumber(quantity),
    unit,
    pantry,
    // Left blank, the search term follows the name when that is changed.
    searchTerm: searchTerm === name ? '' : searchTerm,
    stepKeys: stepRefs.map(savedStepKey),
  })),
  steps: recipe.steps.map(({ text, timerSec }, index) => ({
    key: savedStepKey(index + 1),
    text,
    // Two decimal places of a minute are enough to get the same second back.
    timerMin: timerSec ? String(Number((timerSec / 60).toFixed(2))) : '',
  })),
});

/** Text that holds a number or nothing. `example` completes the message for anything else. */
const typedNumber = (example) =>
  z
    .string()
    .transform(parseTypedNumber)
    .pipe(z.number(`Type just a number, such as ${example}`).optional());

const ingredientValues = ingredientSchema.omit({ stepRefs: true }).extend({
  quantity: typedNumber('250 or 1/2').pipe(ingredientSchema.shape.quantity),
  stepKeys: z.array(z.string()),
});

const stepValues = z.object({
  key: z.string(),
  text: stepSchema.shape.text,
  timerMin: typedNumber('10 or 1.5')
    .transform((minutes) => (minutes ? Math.round(minutes * 60) : null))
    .refine(
      (seconds) => stepSchema.shape.timerSec.safeParse(seconds).success,
      'A timer can run from a second to a week',
    ),
});

const nutritionValues = z
  .object(byNutrient((key) => typedNumber('12.5').pipe(nutritionSchema.shape[key].optional())))
  .transform((nutrition, context) => {
    const blank = NUTRIENTS.filter((key) => nutrition[key] === undefined);
    if (blank.length === NUTRIENTS.length) return null;
    for (const key of blank)
      context.addIssue({ path: [key], message: 'Fill in all four, or none' });
    return nutrition;
  });

/** The numbers, from 1, of the steps with these keys. A removed step has none. */
const stepNumbers = (stepKeys, steps) =>
  steps.flatMap(({ key }, index) => (stepKeys.includes(key) ? [index + 1] : []));

function toRecipeFields({ diets, tags, ingredients, steps, ...fields }, context) {
  const typedTags = tags.split(',').filter((tag) => tag.trim());
  const allTags = recipeSchema.shape.tags.safeParse([...diets, ...typedTags]);
  if (allTags.error) context.addIssue({ path: ['tags'], message: allTags.error.issues[0].message });

  return {
    ...fields,
    tags: [...new Set(allTags.data)],
    ingredients: ingredients.map(({ stepKeys, ...line }) => ({
      ...line,
      stepRefs: stepNumbers(stepKeys, steps),
    })),
    steps: steps.map(({ text, timerMin: timerSec }) => ({ text, timerSec })),
  };
}

/** Checks the form's values by the server's own rules, and gives the fields to save. */
export const recipeValuesSchema = recipeSchema
  .extend({
    diets: z.array(z.string()),
    tags: z.string(),
    prepMin: typedNumber('15').pipe(recipeSchema.shape.prepMin),
    cookMin: typedNumber('30').pipe(recipeSchema.shape.cookMin),
    nutritionPerServing: nutritionValues,
    ingredients: z.array(ingredientValues),
    steps: z.array(stepValues),
  })
  .transform(toRecipeFields);

/** What the form lacks for publication. If it lacks anything, its fields' mistakes are listed too. */
export function missingFrom(values) {
  const ingredients = values.ingredients.map(({ name }) => ({ name, stepRefs: [] }));
  const missing = publishProblems({ ...values, ingredients });
  // The API takes a recipe without times, but in the form they are far more likely forgotten.
  const hasTime = [values.prepMin, values.cookMin].some(
    (typed) => (parseTypedNumber(typed) ?? 0) !== 0,
  );
  if (!hasTime) missing.push('Add the preparation or cooking time');
  if (missing.length === 0) return [];

  const mistakes = recipeValuesSchema.safeParse(values).error?.issues ?? [];
  return [...new Set([...missing, ...mistakes.map(({ message }) => message)])];
}
