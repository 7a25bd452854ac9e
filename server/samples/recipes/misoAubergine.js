import { buy, pantry, step } from '../recipeLines.js';

export const misoAubergine = {
  title: 'Miso-glazed aubergine',
  summary: 'Roasted until silky, then grilled under a sweet and salty glaze.',
  kitchen: 'bistro',
  source: 'restaurant',
  tags: ['vegan'],
  baseServings: 2,
  prepMin: 10,
  cookMin: 35,
  cover: {
    background: '#FFCB52',
    dish: 'eggplant',
    garnishes: ['cooked-rice', 'ginger-root', 'chopsticks', 'pea-pod'],
  },
  ingredients: [
    buy(2, 'piece', 'Aubergines', [1, 4]),
    buy(150, 'g', 'Basmati rice', [3, 5]),
    buy(200, 'g', 'Green beans', [3, 5]),
    buy(2, 'tbsp', 'Miso paste', [2]),
    buy(1, 'tbsp', 'Maple syrup', [2]),
    buy(1, 'tbsp', 'Light soy sauce', [2]),
    buy(10, 'g', 'Fresh ginger', [2], 'ginger'),
    buy(2, 'piece', 'Spring onions', [5]),
    buy(2, 'tsp', 'Sesame seeds', [5]),
    pantry(2, 'tbsp', 'Vegetable oil', [1]),
  ],
  steps: [
    step(
      'Heat the oven to 220°C (200°C fan). Halve the aubergines lengthways, score the flesh deeply in diamonds and brush with the oil. Roast until completely soft.',
      30,
    ),
    step(
      'Meanwhile, grate the ginger and mix it with the miso, maple syrup, soy sauce and a splash of water.',
    ),
    step(
      'Rinse the rice and boil it until tender. Trim the beans and add them halfway through, then drain.',
      10,
    ),
    step(
      'Spread the glaze over the aubergines and put them under a hot grill until bubbling. Watch closely, as it burns quickly.',
      4,
    ),
    step(
      'Serve on the rice and beans. Slice the spring onions and scatter them over with the sesame seeds.',
    ),
  ],
};
