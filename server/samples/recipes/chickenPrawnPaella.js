import { buy, pantry, step } from '../recipeLines.js';

export const chickenPrawnPaella = {
  title: 'Chicken, chorizo and prawn paella',
  summary: 'Smoky rice, left unstirred so that it catches a little on the bottom of the pan.',
  kitchen: 'bistro',
  source: 'restaurant',
  tags: [],
  baseServings: 4,
  prepMin: 15,
  cookMin: 45,
  cover: {
    background: '#F0654F',
    dish: 'shallow-pan-of-food',
    garnishes: ['shrimp', 'lemon', 'pea-pod', 'red-pepper'],
  },
  ingredients: [
    buy(300, 'g', 'Paella rice', [3]),
    buy(400, 'g', 'Chicken thigh fillets', [1]),
    buy(100, 'g', 'Chorizo', [1]),
    buy(150, 'g', 'Raw king prawns', [5]),
    buy(900, 'ml', 'Chicken stock', [4]),
    buy(1, 'piece', 'Onion', [2]),
    buy(1, 'piece', 'Red pepper', [2]),
    buy(3, 'piece', 'Garlic cloves', [3], 'garlic'),
    buy(2, 'tsp', 'Smoked paprika', [3]),
    buy(1, 'tbsp', 'Tomato purée', [3]),
    buy(150, 'g', 'Frozen peas', [5]),
    buy(1, 'piece', 'Lemon', [6]),
    buy(10, 'g', 'Fresh parsley', [6], 'parsley'),
    pantry(1, 'tbsp', 'Olive oil', [1]),
  ],
  steps: [
    step(
      'Slice the chorizo and cut the chicken into chunks. Fry both in the oil in your widest pan until browned.',
      6,
    ),
    step('Chop the onion and pepper, add them to the pan and cook until soft.', 7),
    step(
      'Crush in the garlic. Add the paprika, tomato purée and rice and stir to coat every grain.',
      1,
    ),
    step(
      'Pour in the hot stock and level the surface. Simmer uncovered, without stirring, until most of the liquid has gone.',
      16,
    ),
    step(
      'Push in the prawns, thawed if frozen, and the peas. Cover and cook until the prawns are pink right through and the grains are tender.',
      6,
    ),
    step(
      'Rest off the heat, still covered. Chop the parsley, scatter it over and serve with wedges of lemon.',
      5,
    ),
  ],
};
