import { buy, pantry, step } from '../recipeLines.js';

export const eggFriedRice = {
  title: 'Egg fried rice with peas',
  summary: 'A cheap, fast supper from the cupboard and the freezer.',
  kitchen: 'weeknight',
  source: 'quick',
  tags: ['vegetarian'],
  baseServings: 4,
  prepMin: 10,
  cookMin: 20,
  cover: {
    background: '#FFC02D',
    dish: 'fried-rice',
    garnishes: ['pea-pod', 'carrot', 'egg', 'ginger-root'],
  },
  ingredients: [
    buy(300, 'g', 'Long grain rice', [1, 4]),
    buy(6, 'piece', 'Eggs', [3, 5]),
    buy(200, 'g', 'Frozen peas', [4]),
    buy(2, 'piece', 'Carrots', [2]),
    buy(6, 'piece', 'Spring onions', [2, 5]),
    buy(2, 'piece', 'Garlic cloves', [2], 'garlic'),
    buy(15, 'g', 'Fresh ginger', [2], 'ginger'),
    buy(4, 'tbsp', 'Light soy sauce', [5]),
    pantry(3, 'tbsp', 'Vegetable oil', [2, 3]),
  ],
  steps: [
    step(
      'Boil the rice in plenty of water until just tender. Rinse under the cold tap, drain very well and spread on a tray to dry.',
      11,
    ),
    step(
      'Finely dice the carrots, slice the spring onions and grate the garlic and ginger. Stir-fry them in a wok with half the oil, keeping back the green onion tops.',
      3,
    ),
    step(
      'Push the vegetables aside and add the rest of the oil. Beat the eggs, pour them in and scramble until just set, then lift them onto a plate.',
    ),
    step(
      'Turn the heat to high. Add the rice and peas and toss until steaming hot all the way through.',
      4,
    ),
    step('Stir in the soy sauce and eggs, and scatter with the spring onion tops.'),
  ],
};
