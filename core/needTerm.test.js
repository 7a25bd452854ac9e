import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { needsOf } from './basket/needs.js';
import { needTerm, plainTerm, shoppingParts } from './needTerm.js';
import { termKey } from './terms.js';

// prettier-ignore
const TYPED = {
  'drops what the cook does to it': [
    ['Onions, finely chopped', 'onion'], ['onion finely chopped', 'onion'], ['unsalted butter (softened)', 'unsalted butter'],
    ['avocado, stone removed', 'avocado'], ['cauliflower - broken into florets', 'cauliflower'], ['garlic, minced', 'garlic'],
    ['chickpeas, drained and rinsed', 'chickpea'], ['flaxseed, lightly toasted', 'flaxseed'],
  ],
  'drops what it is for': [
    ['salt to taste', 'salt'], ['olive oil, plus extra for frying', 'olive oil'], ['butter at room temperature', 'butter'],
  ],
  'keeps what says which to buy': [
    ['mince (lamb)', 'lamb mince'], ['beef, minced', 'minced beef'], ['tomatoes, tinned', 'tinned tomato'],
    ['coriander, ground', 'ground coriander'], ['onions (red), sliced', 'red onion'], ['tuna, in brine', 'tuna in brine'],
    ['chickpeas (drained weight)', 'drained weight chickpea'], ['chopped tomatoes', 'chopped tomato'],
    ['boneless, skinless chicken thighs', 'boneless skinless chicken thigh'], ['ready to eat apricots', 'ready to eat apricot'],
  ],
};

for (const [rule, cases] of Object.entries(TYPED)) {
  test(`a term ${rule}`, () => {
    for (const [typed, term] of cases) assert.equal(plainTerm(typed), term, typed);
  });
}

test('any text gives a key that is not empty', () => {
  const text = fc.oneof(fc.string({ unit: 'binary' }), fc.constantFrom(',', '()', 'chopped', '🌶'));
  fc.assert(
    fc.property(text, (typed) => {
      fc.pre(typed.trim() !== '');
      const term = plainTerm(typed);
      assert.ok(term !== '' && termKey(term) === term);
    }),
    { seed: 5, numRuns: 1000 },
  );
});

test('the amount tells the two peppers apart', () => {
  // prettier-ignore
  const cases = [
    ['pepper', 1, 'pinch', 'black pepper'], ['Pepper, to taste', 2, 'tsp', 'black pepper'], ['pepper', 5, 'g', 'black pepper'],
    ['pepper', 1, 'piece', 'bell pepper'], ['large pepper, sliced', 0.3, 'kg', 'bell pepper'], ['peppers', 30, 'g', 'bell pepper'],
    ['white pepper', 1, 'tsp', 'white pepper'], ['red peppers', 2, 'piece', 'red pepper'],
  ];
  for (const [text, quantity, unit, term] of cases) {
    assert.equal(needTerm(text, { quantity, unit }), term, `${quantity} ${unit} ${text}`);
  }
});

test('a week with pepper and peppers needs both, at any number of servings', () => {
  const line = (searchTerm, quantity, unit) => ({ name: searchTerm, searchTerm, quantity, unit });
  const ingredients = [
    line('pepper', 10, 'g'),
    line('peppers', 2, 'piece'),
    line('black pepper', 1, 'tsp'),
  ];
  const recipe = { id: 'r', status: 'published', baseServings: 1, tags: [], ingredients };
  for (const servings of [1, 12]) {
    const needs = needsOf([{ id: 'e', date: '2027-01-04', servings, recipe }]);
    assert.deepEqual(
      needs.map(({ term }) => term),
      ['black pepper', 'bell pepper'],
    );
  }
});

/** A line's parts, each written as "200 g rice". */
const partsOf = (quantity, unit, name, searchTerm = name) =>
  shoppingParts({ name, searchTerm, quantity, unit }).map(
    (part) => `${Math.round(part.quantity)} ${part.unit} ${part.term}`,
  );

// [quantity, unit, name, parts, search term]
// prettier-ignore
const LINES = {
  'never asks for tap water': [
    [1, 'l', 'water', []], [200, 'ml', 'Hot water', []], [2, 'tbsp', 'ice-cold water', []],
    [1, 'l', 'water, just boiled', []], [100, 'ml', 'reserved pasta water', []], [700, 'ml', 'hot water or beef stock', []],
  ],
  'asks for water that comes from a shop': [
    [1, 'l', 'sparkling water', ['1 l sparkling water']], [1, 'tsp', 'rose water', ['1 tsp rose water']],
    [3, 'piece', 'water chestnuts', ['3 piece water chestnut']], [1, 'l', 'stock or water', ['1 l stock or water']],
  ],
  'asks for salt and pepper as two things': [
    [1, 'pinch', 'Salt & pepper, to taste', ['1 pinch salt', '1 pinch black pepper']],
    [1, 'tsp', 'sea salt and freshly ground black pepper', ['1 tsp sea salt', '1 tsp black pepper']],
    [1, 'piece', 'salt, white pepper', ['1 pinch salt', '1 pinch white pepper']],
    [200, 'g', 'salt and pepper squid', ['200 g salt and pepper squid']],
  ],
  'lets its unit say which form': [
    [1, 'tsp', 'coriander', ['1 tsp ground coriander']], [1, 'piece', 'cinnamon', ['1 piece cinnamon stick']],
    [1, 'tsp', 'vanilla', ['1 tsp vanilla extract']], [2, 'tbsp', 'coriander', ['2 tbsp coriander']],
    [2, 'tsp', 'coriander, chopped', ['2 tsp coriander']], [2, 'tsp', 'fresh coriander', ['2 tsp coriander'], 'coriander'],
  ],
  'asks for the dry rice or pasta that makes a cooked amount': [
    [600, 'g', 'cooked rice', ['200 g rice']], [300, 'g', 'cold cooked basmati rice', ['100 g basmati rice']],
    [440, 'g', 'leftover pasta', ['200 g pasta']], [600, 'g', 'cooked rice', ['200 g jasmine rice'], 'jasmine rice'],
    [300, 'g', 'rice, cooked', ['300 g rice']], [250, 'g', 'ready-cooked rice', ['250 g ready cooked rice']],
    [300, 'g', 'easy cook rice', ['300 g easy cook rice']], [300, 'g', 'cooked prawns', ['300 g cooked prawn']],
  ],
};

for (const [rule, cases] of Object.entries(LINES)) {
  test(`a line ${rule}`, () => {
    for (const [quantity, unit, name, parts, searchTerm] of cases) {
      assert.deepEqual(partsOf(quantity, unit, name, searchTerm), parts, name);
    }
  });
}
