import { buy, pantry, step } from '../recipeLines.js';

export const cottagePie = {
  title: 'Cottage pie',
  summary: 'Beef, carrots and peas in gravy, under a crisp lid of Cheddar mash.',
  kitchen: 'family',
  source: 'cookbook',
  tags: [],
  baseServings: 4,
  prepMin: 20,
  cookMin: 65,
  cover: {
    background: '#5C7CDB',
    dish: 'cottage-pie',
    garnishes: ['potato', 'carrot', 'pea-pod', 'cheese-wedge'],
  },
  ingredients: [
    buy(500, 'g', 'Beef mince', [2]),
    buy(1000, 'g', 'Potatoes', [4, 5]),
    buy(1, 'piece', 'Onion', [1]),
    buy(3, 'piece', 'Carrots', [1]),
    buy(150, 'g', 'Frozen peas', [6]),
    buy(2, 'tbsp', 'Tomato purée', [3]),
    buy(2, 'tbsp', 'Plain flour', [3]),
    buy(450, 'ml', 'Beef stock', [3]),
    buy(1, 'tbsp', 'Worcestershire sauce', [3]),
    buy(50, 'g', 'Butter', [5]),
    buy(100, 'ml', 'Milk', [5]),
    buy(80, 'g', 'Cheddar', [6]),
    pantry(1, 'tbsp', 'Vegetable oil', [1]),
    pantry(1, 'tsp', 'Salt', [4]),
    pantry(0.5, 'tsp', 'Black pepper', [3]),
  ],
  steps: [
    step('Dice the onion and carrots and soften them in the oil in a large pan.', 7),
    step('Turn up the heat, add the mince and break it up as it browns.', 6),
    step(
      'Stir in the flour and tomato purée, then the stock, Worcestershire sauce and black pepper. Simmer until thick.',
      25,
    ),
    step(
      'Meanwhile, peel and quarter the potatoes and boil them in salted water until tender. Heat the oven to 200°C (180°C fan).',
      18,
    ),
    step('Drain the potatoes, let them steam dry and mash with the butter and milk.'),
    step(
      'Stir the peas into the meat and tip it into a baking dish. Top with the mash, grate over the Cheddar and bake until golden and bubbling.',
      25,
    ),
  ],
};
