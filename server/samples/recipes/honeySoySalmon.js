import { buy, step } from '../recipeLines.js';

export const honeySoySalmon = {
  title: 'Honey and soy salmon',
  summary: 'Sticky baked salmon with steamed broccoli and rice.',
  kitchen: 'weeknight',
  source: 'quick',
  tags: ['diet'],
  baseServings: 4,
  prepMin: 10,
  cookMin: 15,
  cover: {
    background: '#2F7FC4',
    dish: 'salmon',
    garnishes: ['honey-pot', 'broccoli', 'lime', 'ginger-root'],
  },
  ingredients: [
    buy(4, 'piece', 'Salmon fillets', [2, 5]),
    buy(250, 'g', 'Basmati rice', [3, 5]),
    buy(350, 'g', 'Broccoli', [4, 5]),
    buy(3, 'tbsp', 'Light soy sauce', [1]),
    buy(2, 'tbsp', 'Honey', [1]),
    buy(15, 'g', 'Fresh ginger', [1], 'ginger'),
    buy(2, 'piece', 'Garlic cloves', [1], 'garlic'),
    buy(1, 'piece', 'Lime', [1, 5]),
  ],
  steps: [
    step(
      'Heat the oven to 200°C (180°C fan). Grate the ginger and garlic, and mix with the soy sauce, honey and half the lime juice.',
    ),
    step(
      'Put the salmon in a snug, lined dish and pour the glaze over. Bake until it flakes easily, cooking the rest of the meal meanwhile.',
      14,
    ),
    step('Rinse the rice and boil it in plenty of water until tender, then drain.', 10),
    step('Cut the broccoli into florets and steam or boil until just tender.', 4),
    step(
      'Serve the salmon on the rice with the broccoli. Spoon over the juices from the dish and squeeze on the rest of the lime.',
    ),
  ],
};
