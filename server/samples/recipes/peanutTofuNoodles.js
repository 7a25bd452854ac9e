import { buy, pantry, step } from '../recipeLines.js';

export const peanutTofuNoodles = {
  title: 'Peanut noodles with crisp tofu',
  summary: 'Rice noodles and crunchy vegetables in a peanut and lime sauce.',
  kitchen: 'vegPatch',
  source: 'quick',
  tags: ['vegan'],
  baseServings: 4,
  prepMin: 15,
  cookMin: 15,
  cover: {
    background: '#7CC242',
    dish: 'teal-noodle-bowl',
    garnishes: ['peanuts', 'carrot', 'red-pepper', 'lime'],
  },
  ingredients: [
    buy(400, 'g', 'Firm tofu', [2, 5], 'tofu'),
    buy(250, 'g', 'Rice noodles', [3, 5]),
    buy(2, 'piece', 'Carrots', [4]),
    buy(1, 'piece', 'Red pepper', [4]),
    buy(4, 'piece', 'Spring onions', [4]),
    buy(80, 'g', 'Peanut butter', [1]),
    buy(4, 'tbsp', 'Light soy sauce', [1]),
    buy(1, 'piece', 'Lime', [1]),
    buy(2, 'piece', 'Garlic cloves', [1], 'garlic'),
    buy(0.5, 'tsp', 'Chilli flakes', [1]),
    buy(2, 'tbsp', 'Cornflour', [2]),
    pantry(3, 'tbsp', 'Vegetable oil', [2]),
  ],
  steps: [
    step(
      'Crush the garlic and whisk it with the peanut butter, soy sauce, lime juice and chilli flakes. Thin with hot water until it pours like cream.',
    ),
    step(
      'Press the tofu dry, cut it into cubes and toss in the cornflour. Fry in the oil in a wok until crisp on all sides, then lift it out.',
      8,
    ),
    step('Meanwhile, soak the noodles in boiling water until just tender. Drain and rinse.', 5),
    step(
      'Cut the carrots, pepper and spring onions into thin strips and stir-fry them in the hot wok.',
      3,
    ),
    step(
      'Add the noodles and sauce and toss until hot, loosening with water if needed. Top with the tofu.',
    ),
  ],
};
