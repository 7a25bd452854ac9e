import { buy, pantry, step } from '../recipeLines.js';

export const lemonChickenTraybake = {
  title: 'Lemon and thyme chicken traybake',
  summary: 'Crisp-skinned chicken, potatoes and carrots, all roasted in one tin.',
  kitchen: 'family',
  source: 'cookbook',
  tags: [],
  baseServings: 4,
  prepMin: 10,
  cookMin: 50,
  cover: {
    background: '#8BC94F',
    dish: 'poultry-leg',
    garnishes: ['lemon', 'potato', 'carrot', 'red-onion'],
  },
  ingredients: [
    buy(1000, 'g', 'Chicken drumsticks', [2, 4]),
    buy(750, 'g', 'New potatoes', [1]),
    buy(4, 'piece', 'Carrots', [1]),
    buy(2, 'piece', 'Red onions', [1]),
    buy(6, 'piece', 'Garlic cloves', [2], 'garlic'),
    buy(1, 'piece', 'Lemon', [2]),
    buy(10, 'g', 'Fresh thyme', [2], 'thyme'),
    buy(1, 'tbsp', 'Honey', [4]),
    pantry(2, 'tbsp', 'Olive oil', [2]),
    pantry(1, 'tsp', 'Salt', [2]),
    pantry(0.5, 'tsp', 'Black pepper', [2]),
  ],
  steps: [
    step(
      'Heat the oven to 210°C (190°C fan). Halve the potatoes, cut the carrots and onions into wedges and put them in a large roasting tin.',
    ),
    step(
      'Add the chicken, unpeeled garlic, thyme, oil, salt and pepper. Squeeze in the lemon, add the spent halves and toss well.',
    ),
    step('Spread everything out with the meat on top and roast, turning the vegetables once.', 40),
    step(
      'Drizzle the honey over the chicken. Roast until the skin is sticky and the juices run clear at the bone.',
      10,
    ),
    step(
      'Squeeze the soft cloves from their skins into the juices in the tin, and spoon these over each plate.',
    ),
  ],
};
