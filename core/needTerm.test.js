import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { needsOf } from './basket/needs.js';
import { needTerm, plainTerm } from './needTerm.js';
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
