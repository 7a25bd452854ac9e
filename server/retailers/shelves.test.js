import assert from 'node:assert/strict';
import { it } from 'node:test';
import { sizeInName } from '../../core/packSize.js';
import { guard } from './gateway.js';
import { shelfOf, shelvesFor } from './shelves.js';

const productOf = (productName, unitPricePence, category) => ({
  productId: productName,
  productName,
  unitPricePence,
  packSize: sizeInName(productName),
  range: 'standard',
  category,
});
const shown = (shelf) => shelf.map(({ productName, difference }) => [productName, difference]);

it('shelves right products, then near ones with their difference, and no wrong ones', () => {
  const products = [
    productOf('Spinach Soup 600g', 50),
    productOf('Spinach 900g', 100, 'frozen'),
    productOf('Organic Spinach 200g', 200),
    productOf('Baby Spinach 200g', 150),
  ];
  assert.deepEqual(shown(shelfOf('spinach', products)), [
    ['Baby Spinach 200g', undefined],
    ['Organic Spinach 200g', undefined],
    ['Spinach 900g', 'frozen'],
  ]);
});

it('shelves only the nearest when nothing is right, since the build takes the cheapest', () => {
  const products = [productOf('Dried Basil 14g', 50), productOf('Basil 75g', 150, 'frozen')];
  assert.deepEqual(shown(shelfOf('basil', products)), [['Basil 75g', 'frozen']]);
});

it('keeps the near product that is cheapest for its size, among many cheaper packs', () => {
  const small = Array.from({ length: 20 }, (_, n) => productOf(`Peas ${100 + n}g`, 90, 'frozen'));
  const products = [productOf('Peas 200g', 200), productOf('Peas 2kg', 180, 'frozen'), ...small];
  const shelf = shown(shelfOf('fresh peas', products));
  assert.deepEqual([shelf.length, shelf.at(-1)], [7, ['Peas 2kg', 'frozen']]);
});

it('keeps a product for a diet that all the cheaper ones break', () => {
  const dairy = (name) => ({ ...productOf(name, 100), animal: 'dairyOrEgg' });
  const lighter = Array.from({ length: 9 }, (_, n) => dairy(`Light Mayonnaise ${400 + n}g`));
  const products = [dairy('Mayonnaise 400g'), ...lighter, productOf('Vegan Mayo 250g', 300)];
  const shelf = shown(shelfOf('mayonnaise', products));
  assert.deepEqual([shelf.length, shelf.at(-1)], [8, ['Vegan Mayo 250g', 'vegan alternative']]);
});

it('lets other work run between one unseen term and the next', async () => {
  let turns = 0;
  let waiting = setImmediate(function count() {
    turns += 1;
    waiting = setImmediate(count);
  });
  const askedAt = [];
  const partner = guard({ candidates: async () => askedAt.push(turns) && [] });
  await shelvesFor(
    partner,
    Array.from({ length: 50 }, (_, n) => `молоко ${n}`),
  );
  clearImmediate(waiting);
  assert.equal(new Set(askedAt).size, 50);
});

it('stops asking a partner that has failed', async () => {
  let asked = 0;
  const partner = guard({ candidates: () => Promise.reject(new Error(`down ${(asked += 1)}`)) });
  const terms = Array.from({ length: 50 }, (_, n) => `term ${n}`);
  await assert.rejects(shelvesFor(partner, terms), { code: 'retailer_unavailable' });
  await shelvesFor(guard({ candidates: async () => [] }), terms);
  assert.ok(asked < 10);
});
