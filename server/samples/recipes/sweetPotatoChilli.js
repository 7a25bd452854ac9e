import { buy, pantry, step } from '../recipeLines.js';

export const sweetPotatoChilli = {
  title: 'Sweet potato and bean chilli',
  summary: 'A filling one-pot chilli that tastes even better the next day.',
  kitchen: 'vegPatch',
  source: 'cookbook',
  tags: ['vegan', 'diet'],
  baseServings: 4,
  prepMin: 15,
  cookMin: 40,
  cover: {
    background: '#F4B63F',
    dish: 'pot-of-food',
    garnishes: ['roasted-sweet-potato', 'beans', 'hot-pepper', 'lime'],
  },
  ingredients: [
    buy(750, 'g', 'Sweet potatoes', [3]),
    buy(400, 'g', 'Tinned kidney beans', [4], 'kidney beans'),
    buy(400, 'g', 'Tinned black beans', [4], 'black beans'),
    buy(800, 'g', 'Chopped tomatoes', [3]),
    buy(300, 'ml', 'Vegetable stock', [3]),
    buy(1, 'piece', 'Onion', [1]),
    buy(1, 'piece', 'Red pepper', [1]),
    buy(3, 'piece', 'Garlic cloves', [2], 'garlic'),
    buy(1, 'tbsp', 'Smoked paprika', [2]),
    buy(2, 'tsp', 'Ground cumin', [2]),
    buy(1, 'tsp', 'Chilli flakes', [2]),
    buy(1, 'piece', 'Lime', [5]),
    pantry(1, 'tbsp', 'Olive oil', [1]),
    pantry(0.5, 'tsp', 'Salt', [5]),
  ],
  steps: [
    step('Chop the onion and pepper. Fry them in the oil in a large pan until soft.', 7),
    step(
      'Crush in the garlic, add the paprika, cumin and chilli flakes and stir until fragrant.',
      1,
    ),
    step(
      'Peel the sweet potatoes and cut them into bite-sized chunks. Add with the tomatoes and stock, cover and simmer until almost tender.',
      20,
    ),
    step(
      'Drain and rinse the kidney beans and black beans. Stir them in and simmer uncovered until the sauce is thick.',
      10,
    ),
    step('Season with the salt and lime juice to taste, and ladle into bowls.'),
  ],
};
