import { buy, pantry, step } from '../recipeLines.js';

export const garlicPrawnSpaghetti = {
  title: 'Garlic and chilli prawn spaghetti',
  summary: 'King prawns and burst cherry tomatoes, sharpened with lemon.',
  kitchen: 'weeknight',
  source: 'quick',
  tags: [],
  baseServings: 4,
  prepMin: 10,
  cookMin: 15,
  cover: {
    background: '#3AA7E0',
    dish: 'shrimp',
    garnishes: ['tomato', 'lemon', 'garlic', 'hot-pepper'],
  },
  ingredients: [
    buy(350, 'g', 'Spaghetti', [1, 5]),
    buy(300, 'g', 'Raw king prawns', [4]),
    buy(300, 'g', 'Cherry tomatoes', [3]),
    buy(4, 'piece', 'Garlic cloves', [2], 'garlic'),
    buy(0.5, 'tsp', 'Chilli flakes', [2]),
    buy(1, 'piece', 'Lemon', [5]),
    buy(15, 'g', 'Fresh parsley', [5], 'parsley'),
    pantry(3, 'tbsp', 'Olive oil', [2]),
    pantry(1, 'tsp', 'Salt', [1]),
  ],
  steps: [
    step(
      'Boil the spaghetti in salted water until just tender, making the sauce while it cooks. Save a mugful of the water before you drain it.',
      10,
    ),
    step(
      'Thinly slice the garlic. Sizzle it gently in the oil with the chilli flakes until pale gold.',
      2,
    ),
    step(
      'Halve the tomatoes, add them to the pan and cook over a medium heat until they collapse.',
      4,
    ),
    step(
      'Add the prawns, thawed if frozen, and cook until pink and opaque all the way through.',
      3,
    ),
    step(
      'Toss in the spaghetti with a splash of its water. Chop the parsley and add it with the lemon zest, then lemon juice to taste.',
    ),
  ],
};
