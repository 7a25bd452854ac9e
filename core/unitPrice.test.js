import assert from 'node:assert/strict';
import { test } from 'node:test';
import { unitPriceOf, unitPriceText } from './unitPrice.js';

const product = (unitPricePence, packSize) => ({ productName: 'Food', unitPricePence, packSize });

test('a price is given per kg, per litre or each', () => {
  assert.deepEqual(unitPriceOf(product(325, '500g')), { pence: 650, per: 'kg' });
  for (const [pence, size, text] of [
    [325, '500g', '£6.50/kg'],
    [160, '4 x 400g', '£1.00/kg'],
    [60, '400g (240g*)', '£2.50/kg'],
    [100, '300g', '£3.33/kg'],
    [115, '1l', '£1.15/litre'],
    [150, '6 Pack', '£0.25 each'],
  ]) {
    assert.equal(unitPriceText(product(pence, size)), text);
  }
});

test('a product of unknown size has no unit price', () => {
  assert.equal(unitPriceOf(product(70, '')), null);
  assert.equal(unitPriceText(product(70, null)), null);
});
