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

/** The verdict on the first of a shelf's products, alone and then with the others to learn from. */
function beforeAndAfter(term, names) {
  return [names.slice(0, 1), names].map((some) => {
    const shelf = some.map((productName) => ({ productName, packSize: sizeInName(productName) }));
    learnShop(shelf);
    return verdictsOn(term, shelf)[0].verdict;
  });
}

test('a word that goes with unrelated foods is a filler', () => {
  const shelf = range(
    'Morrisons',
    'Zappy Leeks, Large Zappy Eggs, Ripe Zappy Figs, Fine Zappy Kale',
  );
  assert.deepEqual(beforeAndAfter('leek', shelf), ['near', 'right']);
});

test('a word that names sauces is a flavour, however many foods it goes with', () => {
  const shelf = range(
    'Morrisons Large Zappy',
    'Chicken Wings 500g, Prawns 150g, Olives 200g, Potatoes 400g, Sauce 150ml',
  );
  assert.deepEqual(beforeAndAfter('chicken wings', shelf), ['near', 'near']);
});

test('words that open many names are a label, whatever they seem to say', () => {
  const shelf = range('Morrisons Golden Furrow', 'Leeks 500g, Ketchup 500g, Flour 1kg');
  assert.deepEqual(beforeAndAfter('leek', shelf), ['near', 'right']);
});

test('a word that ends names is a thing', () => {
  const shelf = range('Morrisons', 'Olive Oil Zorbo 200g, Cheese Zorbo 200g, Large Zorbo 300g');
  assert.deepEqual(beforeAndAfter('olive oil', shelf), ['near', 'wrong']);
});

test('a label that undercuts the usual one is a value range, which good quality rules out', () => {
  const goods = ['Flour', 'Sugar', 'Oats', 'Butter', 'Jam', 'Dark Chocolate'];
  const priced = (label, unitPricePence, some) =>
    some.map((good) => ({ productName: `${label} ${good}`, packSize: '500g', unitPricePence }));
  const shelf = [
    ...priced('Morrisons', 100, [...goods, 'Rice']),
    ...priced('Morrisons Pennyworth', 60, goods),
    ...priced('Morrisons Gilded', 200, goods),
  ];
  assert.deepEqual(learnShop(shelf).valueRanges, ['morrison pennyworth']);
  const cheap = shelf.filter(({ productName }) =>
    productName.endsWith('Pennyworth Dark Chocolate'),
  );
  assert.equal(verdictsOn('dark chocolate', cheap)[0].verdict, 'right');
  assert.equal(verdictsOn('good-quality dark chocolate', cheap)[0].difference, 'value range');
});
