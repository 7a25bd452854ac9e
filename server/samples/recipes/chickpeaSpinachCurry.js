import { buy, pantry, step } from '../recipeLines.js';

export const chickpeaSpinachCurry = {
  title: 'Chickpea and spinach curry',
  summary: 'A creamy coconut curry that comes mostly out of tins.',
  kitchen: 'vegPatch',
  source: 'quick',
  tags: ['vegan'],
  baseServings: 4,
  prepMin: 5,
  cookMin: 25,
  cover: {
    background: '#36C464',
    dish: 'curry-rice',
    garnishes: ['leafy-green', 'coconut', 'tomato', 'ginger-root'],
  },
  ingredients: [
    buy(800, 'g', 'Tinned chickpeas', [3], 'chickpeas'),
    buy(400, 'g', 'Chopped tomatoes', [3]),
    buy(400, 'ml', 'Coconut milk', [3]),
    buy(200, 'g', 'Spinach', [5]),
    buy(300, 'g', 'Basmati rice', [4, 5]),
    buy(1, 'piece', 'Onion', [1]),
    buy(3, 'piece', 'Garlic cloves', [2], 'garlic'),
    buy(20, 'g', 'Fresh ginger', [2], 'ginger'),
    buy(2, 'tbsp', 'Medium curry powder', [2]),
    pantry(2, 'tbsp', 'Vegetable oil', [1]),
    pantry(1, 'tsp', 'Salt', [3]),
  ],
  steps: [
    step('Finely chop the onion and fry it in the oil in a large pan until soft and golden.', 6),
    step('Grate in the garlic and ginger, add the curry powder and stir until fragrant.', 1),
    step(
      'Drain the chickpeas and add them with the tomatoes, coconut milk and salt. Simmer uncovered until thick.',
      15,
    ),
    step('Meanwhile, rinse the rice and boil it in plenty of water until tender, then drain.', 10),
    step('Stir the spinach into the curry by the handful until it wilts. Serve with the rice.'),
  ],
};
