import { buy, pantry, step } from '../recipeLines.js';

export const mushroomRisotto = {
  title: 'Mushroom and thyme risotto',
  summary: 'Deeply browned mushrooms folded through rice that is finished with mascarpone.',
  kitchen: 'bistro',
  source: 'restaurant',
  tags: ['vegetarian'],
  baseServings: 4,
  prepMin: 10,
  cookMin: 35,
  cover: {
    background: '#4E9A6B',
    dish: 'risotto',
    garnishes: ['brown-mushroom', 'garlic', 'butter', 'herb'],
  },
  ingredients: [
    buy(320, 'g', 'Risotto rice', [3]),
    buy(500, 'g', 'Chestnut mushrooms', [1, 5]),
    buy(1200, 'ml', 'Vegetable stock', [4]),
    buy(150, 'ml', 'White wine', [3]),
    buy(1, 'piece', 'Onion', [2]),
    buy(3, 'piece', 'Garlic cloves', [2], 'garlic'),
    buy(5, 'g', 'Fresh thyme', [1], 'thyme'),
    buy(40, 'g', 'Butter', [2]),
    buy(100, 'g', 'Mascarpone', [5]),
    pantry(2, 'tbsp', 'Olive oil', [1]),
    pantry(0.5, 'tsp', 'Black pepper', [5]),
  ],
  steps: [
    step(
      'Slice the mushrooms and fry them in the oil over a high heat with the thyme leaves until well browned. Lift them out.',
      7,
    ),
    step(
      'Finely chop the onion and garlic and soften them gently in the butter in the same pan.',
      5,
    ),
    step('Stir in the rice until it is glossy. Add the wine and let it bubble away.', 2),
    step(
      'Add the hot stock a ladleful at a time, stirring until each is absorbed. Stop when the grains are creamy but still have a little bite.',
      18,
    ),
    step(
      'Off the heat, beat in the mascarpone, black pepper and most of the mushrooms. Cover and rest, then serve topped with the remainder.',
      2,
    ),
  ],
};
