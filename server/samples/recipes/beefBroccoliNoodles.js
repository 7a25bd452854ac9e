import { buy, pantry, step } from '../recipeLines.js';

export const beefBroccoliNoodles = {
  title: 'Beef and broccoli noodles',
  summary: 'Seared strips of steak in a glossy ginger and soy sauce.',
  kitchen: 'weeknight',
  source: 'quick',
  tags: [],
  baseServings: 4,
  prepMin: 15,
  cookMin: 12,
  cover: {
    background: '#FEA11F',
    dish: 'steaming-bowl',
    garnishes: ['broccoli', 'cut-of-meat', 'ginger-root', 'garlic'],
  },
  ingredients: [
    buy(400, 'g', 'Rump steak', [1, 3, 5]),
    buy(250, 'g', 'Egg noodles', [2, 5]),
    buy(350, 'g', 'Broccoli', [2, 4]),
    buy(3, 'piece', 'Garlic cloves', [4], 'garlic'),
    buy(25, 'g', 'Fresh ginger', [4], 'ginger'),
    buy(4, 'piece', 'Spring onions', [4]),
    buy(5, 'tbsp', 'Light soy sauce', [1, 5]),
    buy(1, 'tbsp', 'Honey', [5]),
    buy(1, 'tbsp', 'Cornflour', [1]),
    pantry(2, 'tbsp', 'Vegetable oil', [3, 4]),
  ],
  steps: [
    step(
      'Slice the steak thinly across the grain. Toss it with the cornflour and a splash of the soy sauce.',
    ),
    step(
      'Cut the broccoli into small florets and boil with the noodles until both are just tender. Drain and rinse.',
      4,
    ),
    step(
      'Heat half the oil in a wok until very hot. Sear the steak, in batches if it is crowded, and lift it out.',
      2,
    ),
    step(
      'Chop the garlic, ginger and spring onions. Stir-fry them in the rest of the oil with the broccoli.',
      2,
    ),
    step(
      'Add the noodles, steak, honey, the rest of the soy sauce and a good splash of water. Toss until glossy and piping hot.',
      2,
    ),
  ],
};
