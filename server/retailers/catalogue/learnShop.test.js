import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sizeInName } from '../../../core/packSize.js';
import { verdictsOn } from '../matching/verdicts.js';
import { learnShop } from './learnShop.js';

/** What a shelf of made-up products, with no categories, offers for a term. */
function offered(term, names) {
  const shelf = names.map((productName) => ({ productName, packSize: sizeInName(productName) }));
  learnShop(shelf);
  return verdictsOn(term, shelf)
    .filter(({ verdict }) => verdict !== 'wrong')
    .map(({ product }) => product.productName);
}
const range = (maker, goods) => goods.split(', ').map((good) => `${maker} ${good}`);

test("a maker's other products show that a bare flavour is not the food", () => {
  const dairy = range(
    'Zorba',
    'Honey 150g, Peach Yogurt 150g, Cherry Yogurt 150g, Natural Yogurt 500g',
  );
  const grocer = range('Quorble', 'Honey 340g, Raisins 500g, Walnuts 200g, Ginger Biscuits 200g');
  assert.deepEqual(offered('honey', [...dairy, ...grocer]), ['Quorble Honey 340g']);
  assert.deepEqual(offered('honey', dairy), []);
});

test('a maker still sells what it is known for, and what it names in full', () => {
  const shelf = range(
    'Zorba',
    'Dark Chocolate 100g, Mint Chocolate 100g, Chocolate Buttons 90g, Sea Salt 150g, Ground Almonds 100g',
  );
  assert.deepEqual(offered('dark chocolate', shelf), ['Zorba Dark Chocolate 100g']);
  assert.deepEqual(offered('ground almonds', shelf), ['Zorba Ground Almonds 100g']);
  assert.deepEqual(offered('sea salt', shelf), []);
});

test('one or two products say nothing of a maker', () => {
  assert.deepEqual(offered('honey', range('Zorba', 'Honey 340g, Honey Cake 200g')), [
    'Zorba Honey 340g',
  ]);
});
