import { buy, pantry, step } from '../recipeLines.js';

export const bakedFalafel = {
  title: 'Baked falafel with houmous',
  summary: 'Herby chickpea patties, crisped in the oven and served with salad and pitta.',
  kitchen: 'vegPatch',
  source: 'cookbook',
  tags: ['vegan'],
  baseServings: 4,
  prepMin: 20,
  cookMin: 25,
  cover: {
    background: '#5BC0EB',
    dish: 'golden-falafel',
    garnishes: ['flatbread', 'cucumber', 'lemon', 'tomato'],
  },
  ingredients: [
    buy(800, 'g', 'Tinned chickpeas', [1, 2], 'chickpeas'),
    buy(1, 'piece', 'Red onion', [2, 5]),
    buy(3, 'piece', 'Garlic cloves', [2], 'garlic'),
    buy(30, 'g', 'Fresh parsley', [2], 'parsley'),
    buy(1, 'tbsp', 'Ground cumin', [2]),
    buy(40, 'g', 'Plain flour', [3]),
    buy(200, 'g', 'Houmous', [6]),
    buy(4, 'piece', 'Pitta breads', [6]),
    buy(0.5, 'piece', 'Cucumber', [5]),
    buy(200, 'g', 'Cherry tomatoes', [5]),
    buy(1, 'piece', 'Lemon', [5]),
    pantry(3, 'tbsp', 'Olive oil', [3]),
    pantry(1, 'tsp', 'Salt', [2]),
  ],
  steps: [
    step(
      'Heat the oven to 220°C (200°C fan). Drain the chickpeas and dry them very well in a tea towel.',
    ),
    step(
      'Pulse the chickpeas, garlic, parsley, cumin, salt and half the onion in a food processor to a coarse paste, or chop and mash them by hand.',
    ),
    step(
      'Mix in the flour. Press into walnut-sized balls, flatten them a little and turn them in the oil on a lined tray.',
    ),
    step('Bake until crisp and deep gold, turning halfway.', 25),
    step(
      'Meanwhile, chop the cucumber, tomatoes and the rest of the onion, and dress with the lemon juice.',
    ),
    step('Toast the pittas and serve with the houmous, salad and hot falafel.'),
  ],
};
