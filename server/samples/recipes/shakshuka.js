import { buy, pantry, step } from '../recipeLines.js';

export const shakshuka = {
  title: 'Shakshuka with feta',
  summary: 'Eggs poached in a spiced tomato and pepper sauce, with warm pitta for dipping.',
  kitchen: 'weeknight',
  source: 'quick',
  tags: ['vegetarian', 'diet'],
  baseServings: 4,
  prepMin: 5,
  cookMin: 25,
  cover: {
    background: '#F7C04A',
    dish: 'shakshuka',
    garnishes: ['tomato', 'red-pepper', 'flatbread', 'onion'],
  },
  ingredients: [
    buy(8, 'piece', 'Eggs', [4]),
    buy(800, 'g', 'Chopped tomatoes', [3]),
    buy(2, 'piece', 'Red peppers', [1]),
    buy(1, 'piece', 'Onion', [1]),
    buy(2, 'piece', 'Garlic cloves', [2], 'garlic'),
    buy(2, 'tsp', 'Ground cumin', [2]),
    buy(2, 'tsp', 'Smoked paprika', [2]),
    buy(100, 'g', 'Feta', [5]),
    buy(4, 'piece', 'Pitta breads', [5]),
    pantry(1, 'tbsp', 'Olive oil', [1]),
    pantry(0.5, 'tsp', 'Salt', [3]),
  ],
  steps: [
    step(
      'Thinly slice the onion and peppers. Fry them in the oil in a wide, lidded pan until soft.',
      7,
    ),
    step('Crush in the garlic, add the cumin and paprika and stir until fragrant.', 1),
    step('Add the tomatoes and salt. Simmer briskly until a spoon leaves a trail in the sauce.', 9),
    step(
      'Make a hollow for each egg and crack it in. Cover and cook gently until the whites are set.',
      6,
    ),
    step('Toast the pittas. Crumble the feta over the pan and serve straight away.'),
  ],
};
