import { buy, pantry, step } from '../recipeLines.js';

export const braisedLambShanks = {
  title: 'Lamb shanks braised in red wine',
  summary: 'Slowly cooked until the meat slips from the bone, with buttery mash for the gravy.',
  kitchen: 'bistro',
  source: 'restaurant',
  tags: [],
  baseServings: 4,
  prepMin: 20,
  cookMin: 180,
  cover: {
    background: '#C0486B',
    dish: 'meat-on-bone',
    garnishes: ['wine-glass', 'carrot', 'herb', 'potato'],
  },
  ingredients: [
    buy(4, 'piece', 'Lamb shanks', [1, 4, 6]),
    buy(350, 'ml', 'Red wine', [3]),
    buy(500, 'ml', 'Beef stock', [4]),
    buy(2, 'piece', 'Onions', [2]),
    buy(3, 'piece', 'Carrots', [2]),
    buy(2, 'piece', 'Celery sticks', [2], 'celery'),
    buy(4, 'piece', 'Garlic cloves', [3], 'garlic'),
    buy(2, 'tbsp', 'Tomato purée', [3]),
    buy(2, 'tbsp', 'Plain flour', [3]),
    buy(10, 'g', 'Fresh rosemary', [4], 'rosemary'),
    buy(1000, 'g', 'Potatoes', [5]),
    buy(50, 'g', 'Butter', [5]),
    buy(100, 'ml', 'Milk', [5]),
    pantry(1, 'tbsp', 'Olive oil', [1]),
    pantry(1, 'tsp', 'Salt', [1]),
    pantry(0.5, 'tsp', 'Black pepper', [1]),
  ],
  steps: [
    step(
      'Heat the oven to 160°C (140°C fan). Season the lamb with the salt and pepper, brown it all over in the oil in a large casserole and lift it out.',
      10,
    ),
    step(
      'Roughly chop the onions, carrots and celery and fry them in the same pan until golden.',
      8,
    ),
    step(
      'Crush in the garlic and stir in the tomato purée and flour. Add the wine and boil, scraping the bottom of the pan.',
      3,
    ),
    step(
      'Add the stock, rosemary and lamb. Bring to a simmer, cover and cook in the oven until very tender, turning once.',
      150,
    ),
    step(
      'Towards the end, peel and quarter the potatoes and boil until tender. Drain and mash with the butter and milk.',
      18,
    ),
    step(
      'Lift out the lamb. Skim the fat from the sauce, boil it until glossy and pour it over the meat and mash.',
      8,
    ),
  ],
};
