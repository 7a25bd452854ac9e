import { buy, pantry, step } from '../recipeLines.js';

export const peppercornSteak = {
  title: 'Steak with peppercorn sauce',
  summary: 'Butter-basted sirloin with sautéed potatoes, green beans and a pan sauce.',
  kitchen: 'bistro',
  source: 'restaurant',
  tags: [],
  baseServings: 2,
  prepMin: 10,
  cookMin: 35,
  cover: {
    background: '#35566B',
    dish: 'cut-of-meat',
    garnishes: ['potato', 'pea-pod', 'butter', 'onion'],
  },
  ingredients: [
    buy(450, 'g', 'Sirloin steak', [2, 3, 6]),
    buy(400, 'g', 'New potatoes', [1]),
    buy(200, 'g', 'Green beans', [6]),
    buy(1, 'piece', 'Shallot', [4]),
    buy(25, 'g', 'Butter', [3]),
    buy(150, 'ml', 'Beef stock', [5]),
    buy(100, 'ml', 'Double cream', [5]),
    buy(1, 'tsp', 'Dijon mustard', [5]),
    pantry(2, 'tsp', 'Coarse black pepper', [4], 'black pepper'),
    pantry(2, 'tbsp', 'Vegetable oil', [1, 2]),
    pantry(1, 'tsp', 'Salt', [2]),
  ],
  steps: [
    step(
      'Halve the potatoes and boil until just tender. Drain, then leave them to brown in half the oil over a medium heat, shaking now and then, while you cook the rest.',
      12,
    ),
    step(
      'Pat the steak dry and rub it with the salt and the rest of the oil. Heat a heavy frying pan until very hot.',
    ),
    step(
      'Sear the steak, turning once: the timer is for medium-rare. Add the butter for the last minute and spoon it over, then move the meat to a warm plate to rest.',
      5,
    ),
    step(
      'Finely chop the shallot and soften it in the same pan over a low heat with the black pepper.',
      3,
    ),
    step(
      'Add the stock and boil until it has halved. Stir in the cream and mustard and simmer until the sauce coats a spoon.',
      5,
    ),
    step(
      'Trim the beans and boil until just tender. Slice the steak, stir its resting juices into the sauce and serve.',
      4,
    ),
  ],
};
