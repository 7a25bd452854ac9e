import { buy, pantry, step } from '../recipeLines.js';

export const chickenFajitas = {
  title: 'Chicken fajitas',
  summary: 'Smoky chicken and charred peppers, rolled up at the table with soured cream.',
  kitchen: 'weeknight',
  source: 'quick',
  tags: [],
  baseServings: 4,
  prepMin: 15,
  cookMin: 12,
  cover: {
    background: '#8E6FD8',
    dish: 'burrito',
    garnishes: ['red-pepper', 'lime', 'red-onion', 'hot-pepper'],
  },
  ingredients: [
    buy(600, 'g', 'Chicken breasts', [1, 2, 4]),
    buy(2, 'piece', 'Red peppers', [3]),
    buy(1, 'piece', 'Red onion', [3]),
    buy(8, 'piece', 'Tortilla wraps', [5]),
    buy(150, 'ml', 'Soured cream', [5]),
    buy(1, 'piece', 'Lime', [1, 4]),
    buy(2, 'tsp', 'Smoked paprika', [1]),
    buy(2, 'tsp', 'Ground cumin', [1]),
    pantry(2, 'tbsp', 'Vegetable oil', [1, 3]),
    pantry(0.5, 'tsp', 'Salt', [1]),
  ],
  steps: [
    step(
      'Slice the chicken into thin strips. Toss with the paprika, cumin, salt, half the oil and half the lime juice.',
    ),
    step(
      'Fry the chicken in a large pan over a high heat until browned, then lift it onto a plate. Slice the vegetables while it cooks.',
      5,
    ),
    step(
      'Add the rest of the oil and fry the sliced peppers and onion until charred at the edges.',
      4,
    ),
    step(
      'Return the chicken and toss until it is cooked through, with no pink inside. Squeeze over the rest of the lime.',
      2,
    ),
    step(
      'Warm the wraps in a dry pan or the microwave. Fill them, add a spoonful of soured cream and roll up.',
    ),
  ],
};
