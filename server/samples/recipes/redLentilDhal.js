import { buy, pantry, step } from '../recipeLines.js';

export const redLentilDhal = {
  title: 'Red lentil dhal',
  summary: 'Soft, golden lentils finished with sizzled garlic and cumin.',
  kitchen: 'vegPatch',
  source: 'cookbook',
  tags: ['vegan', 'diet'],
  baseServings: 4,
  prepMin: 10,
  cookMin: 35,
  cover: { background: '#D9508A', dish: 'dhal', garnishes: ['onion', 'herb', 'lemon', 'garlic'] },
  ingredients: [
    buy(300, 'g', 'Red lentils', [3]),
    buy(1000, 'ml', 'Vegetable stock', [3]),
    buy(400, 'g', 'Chopped tomatoes', [3]),
    buy(200, 'g', 'Basmati rice', [4, 6]),
    buy(2, 'piece', 'Onions', [1]),
    buy(4, 'piece', 'Garlic cloves', [2, 5], 'garlic'),
    buy(25, 'g', 'Fresh ginger', [2], 'ginger'),
    buy(2, 'tbsp', 'Medium curry powder', [2]),
    buy(1, 'tsp', 'Ground cumin', [5]),
    buy(1, 'piece', 'Lemon', [6]),
    buy(15, 'g', 'Fresh coriander', [6]),
    pantry(2, 'tbsp', 'Vegetable oil', [1, 5]),
    pantry(0.5, 'tsp', 'Salt', [6]),
  ],
  steps: [
    step('Finely chop the onions and fry them in half the oil in a large pan until golden.', 8),
    step(
      'Grate in the ginger and half the garlic. Add the curry powder and stir until fragrant.',
      1,
    ),
    step(
      'Rinse the lentils and add them with the stock and tomatoes. Simmer, stirring often, until they fall apart. Add water if the dhal starts to stick.',
      25,
    ),
    step('Meanwhile, rinse the rice and boil it in plenty of water until tender, then drain.', 10),
    step(
      'Slice the rest of the garlic and fry it in the remaining oil until pale gold. Add the cumin off the heat, then pour it all over the dhal.',
    ),
    step(
      'Season with the salt and lemon juice to taste. Chop the coriander, scatter it over and serve with the rice.',
    ),
  ],
};
