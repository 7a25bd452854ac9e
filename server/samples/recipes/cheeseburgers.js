import { buy, pantry, step } from '../recipeLines.js';

export const cheeseburgers = {
  title: 'Cheeseburgers with paprika wedges',
  summary: 'Plain beef patties, melted Cheddar and a tray of oven wedges.',
  kitchen: 'family',
  source: 'cookbook',
  tags: [],
  baseServings: 4,
  prepMin: 15,
  cookMin: 35,
  cover: {
    background: '#3FB6D8',
    dish: 'hamburger',
    garnishes: ['cheese-wedge', 'tomato', 'potato', 'leafy-green'],
  },
  ingredients: [
    buy(500, 'g', 'Beef mince', [3]),
    buy(4, 'piece', 'Burger buns', [6]),
    buy(100, 'g', 'Cheddar', [5]),
    buy(1000, 'g', 'Potatoes', [1]),
    buy(1, 'piece', 'Little gem lettuce', [6]),
    buy(2, 'piece', 'Tomatoes', [6]),
    buy(4, 'tbsp', 'Mayonnaise', [6]),
    buy(2, 'tsp', 'Smoked paprika', [1]),
    pantry(3, 'tbsp', 'Vegetable oil', [1, 4]),
    pantry(1, 'tsp', 'Salt', [1, 3]),
    pantry(0.5, 'tsp', 'Black pepper', [3]),
  ],
  steps: [
    step(
      'Heat the oven to 220°C (200°C fan). Cut the potatoes into wedges and toss with the paprika, most of the oil and half the salt.',
    ),
    step(
      'Roast the wedges in a single layer until crisp, turning once. Make the burgers while they cook.',
      35,
    ),
    step(
      'Shape the mince into a patty for each person, a little wider than a bun. Season with the pepper and the rest of the salt.',
    ),
    step(
      'Fry the patties in the rest of the oil over a medium-high heat, turning once, until no pink remains inside.',
      10,
    ),
    step('Slice the Cheddar, lay it on top and cover the pan until it melts.', 1),
    step(
      'Toast the buns and spread with the mayonnaise. Fill with lettuce leaves, sliced tomatoes and the burgers.',
    ),
  ],
};
