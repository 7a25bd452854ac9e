import { recipeSchema } from '../../core/validation/recipe.js';
import {
  missingFrom,
  NEW_RECIPE,
  newIngredient,
  newStep,
  recipeValuesSchema,
  toRecipeValues,
} from './recipeValues';

const recipe = recipeSchema.parse({
  chefId: 'ada',
  title: 'Lime rice',
  source: 'cookbook',
  tags: ['vegan', 'fruity'],
  cookMin: 15,
  imageKey: 'picture',
  nutritionPerServing: { kcal: 310, proteinG: 6.5, fatG: 0, carbG: 68 },
  ingredients: [
    { name: 'Basmati', quantity: 0.25, unit: 'kg', searchTerm: 'rice', stepRefs: [1, 3] },
    { name: 'Lime', quantity: 1 / 3, unit: 'piece', searchTerm: '', pantry: true, stepRefs: [2] },
  ],
  steps: [{ text: 'Rinse' }, { text: 'Squeeze', timerSec: 20 }, { text: 'Boil', timerSec: 600 }],
});
const values = toRecipeValues(recipe);

const saved = (changes) => recipeValuesSchema.parse({ ...values, ...changes });
const mistakes = (changes) =>
  recipeValuesSchema
    .safeParse({ ...values, ...changes })
    .error.issues.map(({ path, message }) => `${path.join('.')}: ${message}`);

test('a recipe that is opened and saved is unchanged', () => {
  expect(saved()).toEqual(recipe);
});

test('every timer comes back as the same second', () => {
  const steps = Array.from({ length: 180 }, (_, index) => ({ text: 'Wait', timerSec: index + 1 }));
  expect(saved(toRecipeValues({ ...recipe, steps })).steps).toEqual(steps);
});

test('references follow their steps, and go with a removed one', () => {
  const [rinse, , boil] = values.steps;
  const { ingredients } = saved({ steps: [{ ...newStep(), text: 'Weigh' }, boil, rinse] });
  expect(ingredients.map(({ stepRefs }) => stepRefs)).toEqual([[2, 3], []]);
});

test('typed tags are tidied, and join the chips once', () => {
  expect(saved({ tags: ' One Pot,, VEGAN ,one pot' }).tags).toEqual(['vegan', 'one pot']);
  expect(mistakes({ tags: 'x'.repeat(41) })).toEqual([
    'tags: A tag can have at most 40 characters',
  ]);
});

test('each wrong number gets a message at its own field', () => {
  expect(
    mistakes({
      prepMin: '7,5',
      cookMin: 'an hour',
      ingredients: ['-1', ''].map((quantity) => ({ ...values.ingredients[0], quantity })),
      steps: [{ ...values.steps[0], timerMin: '20000' }],
      nutritionPerServing: { ...values.nutritionPerServing, fatG: ' ' },
    }),
  ).toEqual([
    'prepMin: Preparation minutes must be a whole number from 0 to 10080',
    'cookMin: Type just a number, such as 30',
    'nutritionPerServing.fatG: Fill in all four, or none',
    'ingredients.0.quantity: Ingredient quantity must be more than 0',
    'ingredients.1.quantity: Ingredient quantity must be more than 0',
    'steps.0.timerMin: A timer can run from a second to a week',
  ]);
});

test('publishing names what is missing together with what is wrong', () => {
  expect(missingFrom(values)).toEqual([]);
  expect(missingFrom({ ...toRecipeValues(NEW_RECIPE), ingredients: [newIngredient()] })).toEqual([
    'Add a title',
    'Choose a chef',
    'Add at least one step',
    'Add the preparation or cooking time',
    'Give each ingredient a name',
    'Ingredient quantity must be more than 0',
  ]);
});
