import { buy, pantry, step } from '../recipeLines.js';

export const margheritaPizza = {
  title: 'Margherita pizza',
  summary: 'Home-made dough with tomato, mozzarella and basil. An hour of the time is just rising.',
  kitchen: 'family',
  source: 'cookbook',
  tags: ['vegetarian'],
  baseServings: 4,
  prepMin: 85,
  cookMin: 25,
  cover: {
    background: '#6C63C9',
    dish: 'pizza',
    garnishes: ['tomato', 'herb', 'garlic', 'sheaf-of-rice'],
  },
  ingredients: [
    buy(500, 'g', 'Strong white bread flour', [1], 'strong white flour'),
    buy(7, 'g', 'Fast-action yeast', [1], 'yeast'),
    buy(250, 'g', 'Passata', [3]),
    buy(250, 'g', 'Mozzarella', [5]),
    buy(150, 'g', 'Cherry tomatoes', [5]),
    buy(15, 'g', 'Fresh basil', [6], 'basil'),
    buy(1, 'piece', 'Garlic clove', [3], 'garlic'),
    buy(1, 'tsp', 'Dried oregano', [3]),
    pantry(2, 'tbsp', 'Olive oil', [1]),
    pantry(1.5, 'tsp', 'Salt', [1]),
  ],
  steps: [
    step(
      'Mix the flour, yeast, salt and oil with enough warm water to make a soft dough, about 65 ml for every 100 g of flour. Knead until smooth.',
      10,
    ),
    step('Cover the bowl and leave somewhere warm until the dough has doubled.', 60),
    step(
      'Heat the oven as high as it goes, with baking trays inside. Crush the garlic and stir it into the passata with the oregano.',
    ),
    step(
      'Divide the dough into a ball for each person. Roll each one out thinly on baking paper and spread with the sauce.',
    ),
    step(
      'Drain and tear the mozzarella, halve the tomatoes and scatter both over. Slide onto the hot trays and bake, in batches if need be, until blistered.',
      10,
    ),
    step('Tear the basil over the top and slice.'),
  ],
};
