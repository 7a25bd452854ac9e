import { buy, pantry, step } from '../recipeLines.js';

export const ovenFishAndChips = {
  title: 'Oven fish and chips',
  summary: 'Cod in lemony crumbs with chunky chips and minted peas, and no deep-frying.',
  kitchen: 'family',
  source: 'cookbook',
  tags: ['diet'],
  baseServings: 4,
  prepMin: 15,
  cookMin: 40,
  cover: {
    background: '#4BA3E3',
    dish: 'french-fries',
    garnishes: ['fish', 'lemon', 'pea-pod', 'potato'],
  },
  ingredients: [
    buy(4, 'piece', 'Cod fillets', [3, 4]),
    buy(1000, 'g', 'Potatoes', [1]),
    buy(80, 'g', 'Breadcrumbs', [2, 3]),
    buy(1, 'piece', 'Egg', [3]),
    buy(2, 'tbsp', 'Plain flour', [3]),
    buy(400, 'g', 'Frozen peas', [5]),
    buy(10, 'g', 'Fresh mint', [5], 'mint'),
    buy(1, 'piece', 'Lemon', [2, 5]),
    pantry(3, 'tbsp', 'Vegetable oil', [1, 2]),
    pantry(1, 'tsp', 'Salt', [1, 2]),
  ],
  steps: [
    step(
      'Heat the oven to 220°C (200°C fan). Cut the potatoes into chips, dry them and toss with most of the oil and half the salt. Bake in a single layer.',
      25,
    ),
    step('Meanwhile, mix the breadcrumbs with the lemon zest and the rest of the oil and salt.'),
    step(
      'Beat the egg. Pat the cod dry and coat it in the flour, then the egg, then the breadcrumbs.',
    ),
    step(
      'Turn the chips. Bake the cod on a lined tray above them until it is golden and flakes easily.',
      14,
    ),
    step(
      'Boil and drain the peas. Chop the mint, crush it into them and serve with wedges of lemon.',
      3,
    ),
  ],
};
