import { buy, pantry, step } from '../recipeLines.js';

export const roastedVegCouscous = {
  title: 'Roasted vegetable couscous with feta',
  summary: 'A tray of sweet roasted vegetables, tossed through lemon and mint couscous.',
  kitchen: 'vegPatch',
  source: 'cookbook',
  tags: ['vegetarian', 'diet'],
  baseServings: 4,
  prepMin: 15,
  cookMin: 35,
  cover: {
    background: '#FF8A4C',
    dish: 'couscous',
    garnishes: ['eggplant', 'red-pepper', 'lemon', 'herb'],
  },
  ingredients: [
    buy(2, 'piece', 'Courgettes', [1]),
    buy(1, 'piece', 'Aubergine', [1]),
    buy(2, 'piece', 'Red peppers', [1]),
    buy(2, 'piece', 'Red onions', [1]),
    buy(200, 'g', 'Couscous', [3, 4]),
    buy(250, 'ml', 'Vegetable stock', [3]),
    buy(100, 'g', 'Feta', [5]),
    buy(1, 'piece', 'Lemon', [4]),
    buy(15, 'g', 'Fresh mint', [4], 'mint'),
    buy(2, 'tsp', 'Ground cumin', [1]),
    pantry(3, 'tbsp', 'Olive oil', [1]),
    pantry(0.5, 'tsp', 'Salt', [1]),
  ],
  steps: [
    step(
      'Heat the oven to 220°C (200°C fan). Cut the courgettes, aubergine, peppers and onions into chunks and toss with the oil, cumin and salt.',
    ),
    step(
      'Spread the vegetables over trays in a single layer. Roast until tender and browned, turning once.',
      35,
    ),
    step(
      'Shortly before they are ready, put the couscous in a large bowl. Pour over the boiling stock, cover and leave to swell.',
      6,
    ),
    step(
      'Fluff the couscous with a fork. Chop the mint and stir it in with the lemon zest and juice.',
    ),
    step('Fold in the vegetables with their juices and crumble the feta on top.'),
  ],
};
