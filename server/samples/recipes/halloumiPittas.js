import { buy, pantry, step } from '../recipeLines.js';

export const halloumiPittas = {
  title: 'Halloumi pittas with minted yoghurt',
  summary: 'Golden halloumi glazed with honey, packed into pittas with a crunchy salad.',
  kitchen: 'weeknight',
  source: 'quick',
  tags: ['vegetarian'],
  baseServings: 4,
  prepMin: 12,
  cookMin: 8,
  cover: {
    background: '#FF7A6B',
    dish: 'stuffed-flatbread',
    garnishes: ['cucumber', 'tomato', 'honey-pot', 'lemon'],
  },
  ingredients: [
    buy(450, 'g', 'Halloumi', [3, 4]),
    buy(4, 'piece', 'Pitta breads', [5]),
    buy(200, 'g', 'Cherry tomatoes', [2]),
    buy(0.5, 'piece', 'Cucumber', [2]),
    buy(1, 'piece', 'Red onion', [2]),
    buy(150, 'g', 'Greek yoghurt', [1, 5]),
    buy(15, 'g', 'Fresh mint', [1], 'mint'),
    buy(1, 'piece', 'Lemon', [1, 2]),
    buy(1, 'tbsp', 'Honey', [4]),
    buy(0.5, 'tsp', 'Chilli flakes', [4]),
    pantry(1, 'tbsp', 'Olive oil', [3]),
  ],
  steps: [
    step('Chop the mint and stir it into the yoghurt with the lemon zest.'),
    step(
      'Thinly slice the onion and toss it in the lemon juice. Chop the tomatoes and cucumber and mix them in.',
    ),
    step(
      'Cut the halloumi into finger-thick slices and pat dry. Fry in the oil over a medium heat, turning once, until golden.',
      5,
    ),
    step(
      'Take the pan off the heat. Add the honey and chilli flakes and turn the halloumi to coat it.',
    ),
    step(
      'Toast and split the pittas. Spread with the yoghurt and fill with the salad and hot cheese.',
    ),
  ],
};
