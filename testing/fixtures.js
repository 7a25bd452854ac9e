export const recipeOf = (fields) => ({
  id: 'rice',
  title: 'Plain rice',
  summary: 'Rice, boiled.',
  chefName: 'Test Kitchen',
  source: 'quick',
  tags: ['vegan'],
  status: 'published',
  baseServings: 4,
  prepMin: 5,
  cookMin: 15,
  imageKey: 'rice-picture',
  nutritionPerServing: null,
  updatedAt: '2027-01-04T10:00:00.000Z',
  ingredients: [
    { name: 'Rice', quantity: 400, unit: 'g', stepRefs: [1] },
    { name: 'Lime', quantity: 1, unit: 'piece', stepRefs: [2] },
  ],
  steps: [
    { order: 1, text: 'Boil the rice.', timerSec: 600 },
    { order: 2, text: 'Squeeze the lime over it.', timerSec: null },
  ],
  ...fields,
});
