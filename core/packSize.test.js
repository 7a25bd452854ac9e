import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { packOf, parsePackSize, sizeInName } from './packSize.js';

// prettier-ignore
const PRINTED = [
  ['500G', { grams: 500 }], ['1.5Kg', { grams: 1500 }], ['165 g', { grams: 165 }],
  ['1,000g', { grams: 1000 }], ['1,5kg', { grams: 1500 }], ['4.03kg', { grams: 4030 }],
  ['75cl', { millilitres: 750 }], ['1 Litre', { millilitres: 1000 }], ['2 Pints', { millilitres: 1136 }],
  ['568 Ml, 1 Pint', { millilitres: 568 }], ['2.27L (4 pint)', { millilitres: 2270 }],
  ['4 x 400g', { grams: 1600, count: 4 }], ['4×400g', { grams: 1600, count: 4 }],
  ['20g x 5', { grams: 100, count: 5 }], ['5 x 25g (125g)', { grams: 125, count: 5 }],
  ['88g (4x22g)', { grams: 88, count: 4 }], ['x8 454g', { grams: 454, count: 8 }],
  ['x6', { count: 6 }], ['6 Pack', { count: 6 }], ['8 Pk', { count: 8 }], ['2 per pack', { count: 2 }],
  ['Minimum 4 Pack', { count: 4 }], ['Pack of 12', { count: 12 }], ['6 x 3 Pack', { count: 18 }],
  ['Twin Pack', { count: 2 }], ['Half Dozen', { count: 6 }], ['Each', { count: 1 }], ['Loose', { count: 1 }],
  ['Typically: 500g', { grams: 500 }], ['Approx. 290g', { grams: 290 }],
  ['(Approx.550g)', { grams: 550 }], ['1.2kg - 1.6kg', { grams: 1400 }],
  ['(Approx. 26...', null],
  ['400g (240g*)', { grams: 400, drainedGrams: 240 }],
  ['400g (drained weight 240g)', { grams: 400, drainedGrams: 240 }],
  ['400g (240g drained)', { grams: 400, drainedGrams: 240 }],
  ['4 x 400g (240g*)', { grams: 1600, drainedGrams: 960, count: 4 }],
  ['4x400g (4x240g*)', { grams: 1600, drainedGrams: 960, count: 4 }],
];

for (const [size, pack] of PRINTED) {
  test(`reads "${size}", alone and at the end of a name`, () => {
    assert.deepEqual(parsePackSize(size), pack);
    assert.deepEqual(parsePackSize(sizeInName(`Zorba Things ${size}`)), pack);
  });
}

test('finds the size wherever a name has it', () => {
  const names = [
    ['6 Free Range Eggs', '6 Pack'],
    ['Zorba 2 Salmon Fillets 240g', '2 Pack 240g'],
    ['Zorba 640g Chicken Breast Fillets', '640g'],
    ['Beef Mince 5% Fat 500g', '500g'],
    ['Chinese 5 Spice 30g', '30g'],
    ['28 Day Matured Steaks 400g', '400g'],
    ['Spaghetti No 5 - 500g', '500g'],
    ['Yoghurt 200g with 20g Protein', '200g'],
    ['Test Ingredient 7 500g', '500g'],
    ['Pears Class 1 Loose', 'Loose'],
  ];
  for (const [name, size] of names) assert.equal(sizeInName(name), size, name);
});

test('a count before a size multiplies it for cans and bottles alone', () => {
  const millilitres = (productName) =>
    packOf({ productName, packSize: sizeInName(productName) }).millilitres;
  assert.equal(millilitres('Zorba Lager Cans x4 440ml'), 1760);
  assert.equal(millilitres('Zorba Tonic Cans 8 x 150ml'), 1200);
  assert.equal(millilitres('Zorba Ice Lollies x4 440ml'), 440);
});

test('what is not a size is unreadable', () => {
  for (const text of [
    '',
    '5% Fat',
    'Large',
    '0g',
    '0 Pack',
    'Class 1',
    '00 Flour',
    '20cm',
    'Single Cream',
  ]) {
    assert.equal(parsePackSize(text), null, text);
  }
});

test('a generated size reads the same in any case, spacing and order', () => {
  const units = [
    ['g', 'grams', 1],
    ['kg', 'grams', 1000],
    ['ml', 'millilitres', 1],
    ['cl', 'millilitres', 10],
    ['litre', 'millilitres', 1000],
  ];
  const sizes = fc.record({
    tenths: fc.integer({ min: 1, max: 9999 }),
    unit: fc.constantFrom(...units),
    count: fc.integer({ min: 1, max: 48 }),
    gap: fc.constantFrom('', ' ', '\u00a0', '  '),
    sign: fc.constantFrom('x', 'X', '×'),
    countFirst: fc.boolean(),
    shout: fc.boolean(),
  });
  fc.assert(
    fc.property(
      sizes,
      ({ tenths, unit: [name, field, size], count, gap, sign, countFirst, shout }) => {
        const one = `${tenths / 10}${gap}${shout ? name.toUpperCase() : name}`;
        const parts = countFirst ? [count, sign, one] : [one, sign, count];
        const text = count > 1 ? parts.join(gap) : one;
        const pack = { [field]: (tenths * size * count) / 10, ...(count > 1 && { count }) };
        assert.deepEqual(parsePackSize(text), pack);
        assert.deepEqual(parsePackSize(sizeInName(`Lean Mince 5% Fat ${text}`)), pack);
      },
    ),
    { seed: 2, numRuns: 1000 },
  );
});

test('any text gives positive amounts or nothing', () => {
  const piece = fc.constantFrom(
    ...'0 1 25 . , x × g kg l ( ) * - % pack each drained'.split(' '),
    ' ',
  );
  const text = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.array(piece).map((pieces) => pieces.join('')),
  );
  fc.assert(
    fc.property(text, (size) => {
      const pack = parsePackSize(size);
      assert.ok(Object.values(pack ?? {}).every((amount) => Number.isFinite(amount) && amount > 0));
      assert.equal(sizeInName(size) === '', pack === null);
    }),
    { seed: 2, numRuns: 3000 },
  );
});
