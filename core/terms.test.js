import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { termKey } from './terms.js';

test("case, spacing, accents and plurals don't split a term", () => {
  const pairs = [
    ['Onions ', 'onion'],
    ['  RED   onions', 'red onion'],
    ['Crème Fraîche', 'creme fraiche'],
    ['self-raising flour', 'Self Raising Flour'],
    ['goat’s cheese', "goat's cheese"],
    ['tomatoes', 'tomato'],
    ['chillies', 'chilli'],
    ['raspberries', 'raspberry'],
    ['bay leaves', 'bay leaf'],
    ['radishes', 'radish'],
    ['cookies', 'cookie'],
    ['pies', 'pie'],
    ['olives', 'olive'],
    ['quiches', 'quiche'],
    ['kiwis', 'kiwi'],
  ];
  for (const [one, other] of pairs) assert.equal(termKey(one), termKey(other));
});

test('singulars that end in s stay whole', () => {
  for (const word of ['asparagus', 'couscous', 'watercress', 'cos'])
    assert.equal(termKey(word), word);
});

test('different things keep different keys', () => {
  const terms = [
    'pea',
    'pear',
    'item 1',
    'item 2',
    '豆腐',
    'दाल',
    'दिल',
    'パン',
    'バン',
    '🥕',
    '🧅',
  ];
  assert.equal(new Set(terms.map(termKey)).size, terms.length);
});

test('any text has a key of plain words, which is its own key', () => {
  const text = fc.oneof(fc.string({ unit: 'binary' }), fc.stringMatching(/^[sehcioSx' -]{1,12}$/));
  fc.assert(
    fc.property(text, (term) => {
      fc.pre(term.trim() !== '');
      const key = termKey(term);
      assert.match(key, /^[\p{L}\p{N}\p{M}]+(?: [\p{L}\p{N}\p{M}]+)*$/u);
      assert.equal(termKey(key), key);
    }),
    { seed: 1, numRuns: 3000 },
  );
});
