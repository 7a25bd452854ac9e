import { buy, pantry, step } from '../recipeLines.js';

export const blackBeanTacos = {
  title: 'Black bean and sweetcorn tacos',
  summary: 'Smoky beans, charred corn and crushed avocado in soft tortillas.',
  kitchen: 'vegPatch',
  source: 'quick',
  tags: ['vegan'],
  baseServings: 4,
  prepMin: 15,
  cookMin: 10,
  cover: {
    background: '#FF6060',
    dish: 'taco',
    garnishes: ['avocado', 'ear-of-corn', 'black-beans', 'lime'],
  },
  ingredients: [
    buy(800, 'g', 'Tinned black beans', [4], 'black beans'),
    buy(200, 'g', 'Tinned sweetcorn', [3], 'sweetcorn'),
    buy(8, 'piece', 'Tortilla wraps', [5]),
    buy(2, 'piece', 'Avocados', [2, 5]),
    buy(1, 'piece', 'Red onion', [1]),
    buy(200, 'g', 'Cherry tomatoes', [1]),
    buy(2, 'piece', 'Limes', [1, 2]),
    buy(15, 'g', 'Fresh coriander', [1]),
    buy(2, 'tsp', 'Smoked paprika', [4]),
    buy(2, 'tsp', 'Ground cumin', [4]),
    pantry(1, 'tbsp', 'Vegetable oil', [3]),
    pantry(0.5, 'tsp', 'Salt', [2, 4]),
  ],
  steps: [
    step(
      'For the salsa, finely chop the onion, tomatoes and coriander and mix with half the lime juice.',
    ),
    step('Crush the avocados with the rest of the lime juice and half the salt.'),
    step(
      'Drain the sweetcorn well and fry it in the oil over a high heat until it starts to char.',
      4,
    ),
    step(
      'Drain the beans and add them with the paprika, cumin, the rest of the salt and a splash of water. Simmer, crushing some of the beans, until thick.',
      5,
    ),
    step(
      'Warm the wraps in a dry pan. Spread with the avocado, pile on the beans and salsa, and fold in half.',
    ),
  ],
};
