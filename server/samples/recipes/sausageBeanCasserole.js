import { buy, pantry, step } from '../recipeLines.js';

export const sausageBeanCasserole = {
  title: 'Sausage and butter bean casserole',
  summary: 'Browned sausages simmered with beans in a smoky tomato sauce.',
  kitchen: 'family',
  source: 'cookbook',
  tags: [],
  baseServings: 4,
  prepMin: 10,
  cookMin: 45,
  cover: {
    background: '#2BB3A3',
    dish: 'casserole',
    garnishes: ['butter-beans', 'leafy-green', 'onion', 'canned-food'],
  },
  ingredients: [
    buy(8, 'piece', 'Pork sausages', [1, 4], 'sausages'),
    buy(800, 'g', 'Tinned butter beans', [4], 'butter beans'),
    buy(400, 'g', 'Chopped tomatoes', [4]),
    buy(250, 'ml', 'Chicken stock', [4]),
    buy(1, 'piece', 'Onion', [2]),
    buy(2, 'piece', 'Carrots', [2]),
    buy(2, 'piece', 'Celery sticks', [2], 'celery'),
    buy(2, 'piece', 'Garlic cloves', [3], 'garlic'),
    buy(1, 'tbsp', 'Tomato purée', [3]),
    buy(2, 'tsp', 'Smoked paprika', [3]),
    buy(100, 'g', 'Spinach', [5]),
    pantry(1, 'tbsp', 'Olive oil', [1]),
    pantry(0.5, 'tsp', 'Black pepper', [5]),
  ],
  steps: [
    step('Brown the sausages all over in the oil in a casserole, then lift them out.', 8),
    step('Dice the onion, carrots and celery and soften them in the same pan.', 8),
    step('Crush in the garlic, then stir in the tomato purée and paprika.', 1),
    step(
      'Drain the beans and add them with the tomatoes, stock and sausages. Simmer, half covered, until the sauce is thick and the sausages are cooked through.',
      25,
    ),
    step('Stir in the spinach until it wilts, and season with the black pepper.'),
  ],
};
