import { buy, pantry, step } from '../recipeLines.js';

export const chickenLeekPie = {
  title: 'Chicken and leek pie',
  summary: 'A creamy mustard filling with a puff pastry lid, and peas on the side.',
  kitchen: 'family',
  source: 'cookbook',
  tags: [],
  baseServings: 4,
  prepMin: 20,
  cookMin: 55,
  cover: {
    background: '#3E9B5F',
    dish: 'pie',
    garnishes: ['poultry-leg', 'pea-pod', 'butter', 'egg'],
  },
  ingredients: [
    buy(600, 'g', 'Chicken thigh fillets', [1, 3]),
    buy(2, 'piece', 'Leeks', [2]),
    buy(320, 'g', 'Ready-rolled puff pastry', [5], 'puff pastry'),
    buy(30, 'g', 'Butter', [2]),
    buy(3, 'tbsp', 'Plain flour', [3]),
    buy(300, 'ml', 'Chicken stock', [3]),
    buy(150, 'ml', 'Crème fraîche', [4]),
    buy(1, 'tbsp', 'Dijon mustard', [4]),
    buy(1, 'piece', 'Egg', [5]),
    buy(300, 'g', 'Frozen peas', [7]),
    pantry(1, 'tbsp', 'Vegetable oil', [1]),
    pantry(0.5, 'tsp', 'Salt', [1]),
    pantry(0.5, 'tsp', 'Black pepper', [1]),
  ],
  steps: [
    step(
      'Cut the chicken into chunks and season with the salt and pepper. Brown it in the oil in a large pan, then lift it out.',
      6,
    ),
    step('Slice and wash the leeks. Cook them gently in the butter until soft.', 8),
    step(
      'Stir in the flour, then the stock a little at a time. Return the chicken and simmer until the sauce is thick.',
      8,
    ),
    step(
      'Stir in the crème fraîche and mustard. Tip into a pie dish and leave to cool a little while the oven heats to 200°C (180°C fan).',
    ),
    step(
      'Lay the pastry on top, trim it and press it onto the rim. Cut a slit in the middle, then beat the egg and brush it over.',
    ),
    step('Bake until the pastry is risen and deep gold.', 30),
    step('Boil the peas just before serving.', 3),
  ],
};
