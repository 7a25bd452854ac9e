import { buy, pantry, step } from '../recipeLines.js';

export const spaghettiBolognese = {
  title: 'Spaghetti bolognese',
  summary: 'A rich, slowly simmered meat sauce. Any that is left over freezes well.',
  kitchen: 'family',
  source: 'cookbook',
  tags: [],
  baseServings: 4,
  prepMin: 15,
  cookMin: 55,
  cover: {
    background: '#2FA866',
    dish: 'spaghetti',
    garnishes: ['tomato', 'carrot', 'cheese-wedge', 'garlic'],
  },
  ingredients: [
    buy(500, 'g', 'Beef mince', [2]),
    buy(400, 'g', 'Spaghetti', [5, 6]),
    buy(800, 'g', 'Chopped tomatoes', [4]),
    buy(1, 'piece', 'Onion', [1]),
    buy(2, 'piece', 'Carrots', [1]),
    buy(2, 'piece', 'Celery sticks', [1], 'celery'),
    buy(3, 'piece', 'Garlic cloves', [3], 'garlic'),
    buy(2, 'tbsp', 'Tomato purée', [3]),
    buy(2, 'tsp', 'Dried oregano', [3]),
    buy(200, 'ml', 'Beef stock', [4]),
    buy(40, 'g', 'Parmesan', [6]),
    pantry(1, 'tbsp', 'Olive oil', [1]),
    pantry(1, 'tsp', 'Salt', [5]),
    pantry(0.5, 'tsp', 'Black pepper', [4]),
  ],
  steps: [
    step(
      'Finely chop the onion, carrots and celery. Soften them in the oil in a large pan over a medium heat.',
      8,
    ),
    step('Turn up the heat, add the mince and break it up as it browns.', 6),
    step('Crush in the garlic, then stir in the tomato purée and oregano.', 1),
    step(
      'Add the tomatoes, stock and black pepper. Simmer gently, half covered, until thick. Stir now and then.',
      40,
    ),
    step(
      'When the sauce is nearly ready, boil the spaghetti in salted water until just tender.',
      10,
    ),
    step('Drain the spaghetti, toss it with the sauce and grate the Parmesan over the top.'),
  ],
};
