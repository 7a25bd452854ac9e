import assert from 'node:assert/strict';
import test from 'node:test';
import fc from 'fast-check';
import { formatChange, formatPence, limitAsTyped, parseLimit, splitPence, sumOf } from './money.js';
import { SEED } from './testing/arbitraries.js';

test('pence are shown as pounds', () => {
  assert.deepEqual([0, 1, 450, 100000].map(formatPence), ['£0.00', '£0.01', '£4.50', '£1,000.00']);
  assert.deepEqual([110, -40].map(formatChange), ['+£1.10', '−£0.40']);
});

test('a limit is read as people type it', () => {
  const typed = {
    60: 6000,
    '£60': 6000,
    '£ 60': 6000,
    ' 60.5 ': 6050,
    '60.': 6000,
    19.99: 1999,
    '.50': 50,
    '1,000': 100000,
    '£1,000.00': 100000,
    '12,50': 1250,
    0: 0,
    '': null,
    '  ': null,
  };
  for (const [text, pence] of Object.entries(typed)) assert.deepEqual(parseLimit(text), { pence });
});

test('a limit that cannot be right names the cause', () => {
  const refused = {
    '-5': /less than £0/,
    '£-5': /less than £0/,
    1000.01: /more than £1,000/,
    12.345: /two digits/,
    '0,500': /two digits/,
    '1e3': /digits/,
    sixty: /digits/,
    '£': /digits/,
    '.': /digits/,
    '6 0': /digits/,
  };
  for (const [text, cause] of Object.entries(refused)) assert.match(parseLimit(text).error, cause);
});

test('every limit survives being shown and typed back', () => {
  fc.assert(
    fc.property(fc.nat(100000), (pence) => {
      assert.equal(parseLimit(limitAsTyped(pence)).pence, pence);
      assert.equal(parseLimit(formatPence(pence)).pence, pence);
    }),
    { seed: SEED, numRuns: 2000 },
  );
});

test('any text gives a limit in range or a message', () => {
  const nearMisses = fc.string({ unit: fc.constantFrom(...'0123456789.,£- e') });
  fc.assert(
    fc.property(fc.oneof(nearMisses, fc.string({ unit: 'binary' })), (text) => {
      const { pence, error } = parseLimit(text);
      assert.ok(error || pence === null || (Number.isInteger(pence) && pence <= 100000));
    }),
    { seed: SEED, numRuns: 5000 },
  );
});

test('shares are whole pence that add up exactly', () => {
  assert.deepEqual(splitPence(100, [1, 1, 1]), [34, 33, 33]);
  const weights = fc.array(
    fc.nat(5000).map((n) => n / 7),
    { minLength: 1, maxLength: 12 },
  );
  fc.assert(
    fc.property(fc.nat(100000), weights, (pence, by) => {
      const shares = splitPence(pence, by);
      assert.ok(shares.every(Number.isInteger));
      assert.equal(sumOf(shares, Number), pence);
    }),
    { seed: SEED, numRuns: 2000 },
  );
});
