import { buy, pantry, step } from '../recipeLines.js';

export const spaghettiCarbonara = {
  title: 'Spaghetti carbonara',
  summary: 'Crisp bacon, eggs and Parmesan, stirred into a silky sauce by the heat of the pasta.',
  kitchen: 'weeknight',
  source: 'quick',
  tags: [],
  baseServings: 4,
  prepMin: 10,
  cookMin: 15,
  cover: {
    background: '#E2574C',
    dish: 'carbonara',
    garnishes: ['bacon', 'egg', 'cheese-wedge', 'garlic'],
  },
  ingredients: [
    buy(400, 'g', 'Spaghetti', [2, 4]),
    buy(200, 'g', 'Smoked streaky bacon', [3]),
    buy(4, 'piece', 'Eggs', [1, 5]),
    buy(80, 'g', 'Parmesan', [1, 5]),
    buy(2, 'piece', 'Garlic cloves', [3], 'garlic'),
    pantry(1, 'tsp', 'Salt', [2]),
    pantry(1, 'tsp', 'Black pepper', [1]),
  ],
  steps: [
    step(
      'Put a large pan of water on to boil. Finely grate the Parmesan and beat most of it with the eggs and black pepper.',
    ),
    step(
      'Salt the water and boil the spaghetti until just tender. Start the next step while it cooks.',
      10,
    ),
    step(
      'Cut the bacon into strips and fry in a large, dry frying pan over a medium heat until crisp. Crush in the garlic for the last minute, then turn off the heat.',
      6,
    ),
    step('Save a mugful of the cooking water. Drain the spaghetti and toss it in the bacon fat.'),
    step(
      'Still off the heat, pour in the eggs and toss quickly, adding splashes of the hot cooking water until the sauce is thick and glossy. Serve with the rest of the Parmesan.',
    ),
  ],
};
