import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sizeInName } from '../../../core/packSize.js';
import { learnLoosePrices } from './learnLoosePrices.js';
import { learnShop } from './learnShop.js';
import { inOrderableSteps } from './weighedGoods.js';

const PACKS = { 'Onions 1kg': 100, 'Carrots 500g': 45, 'Leeks 500g': 150 };

/** The size and price at which each of the loose goods is sold, in a shop that also has packs. */
function soldAs(loose, packs = PACKS) {
  const products = Object.entries({ ...loose, ...packs }).map(([productName, unitPricePence]) => ({
    productName,
    unitPricePence,
    packSize: sizeInName(productName),
  }));
  learnShop(products);
  learnLoosePrices(products);
  return products
    .slice(0, Object.keys(loose).length)
    .map(inOrderableSteps)
    .map(({ packSize, unitPricePence }) => `${packSize} ${unitPricePence}p`);
}

test('loose prices that match a kilo of the packs are for a kilo', () => {
  const loose = {
    'Onions Loose': 100,
    'Carrots Loose': 75,
    'Leeks Loose': 300,
    'Butternut Squash, Organic (loose)': 190,
    'Loose Base Cake Tin': 450,
  };
  assert.deepEqual(soldAs(loose), ['150g 15p', '100g 8p', '165g 50p', '1000g 190p', 'Loose 450p']);
});

test('loose prices that match one piece stay as they are', () => {
  const loose = { 'Onions Loose': 12, 'Carrots Loose': 11, 'Leeks Loose': 70 };
  assert.deepEqual(soldAs(loose), ['Loose 12p', 'Loose 11p', 'Loose 70p']);
});

test('one or two comparisons teach nothing', () => {
  assert.deepEqual(soldAs({ 'Onions Loose': 100, 'Carrots Loose': 75 }), [
    'Loose 100p',
    'Loose 75p',
  ]);
});
