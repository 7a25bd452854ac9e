import assert from 'node:assert/strict';
import { it } from 'node:test';
import { sizeInName } from '../../core/packSize.js';
import { SAMPLE_PARTNERS } from '../samples/partners.js';
import { loadCatalogue } from './catalogue/loadCatalogue.js';
import { equivalentsOf } from './equivalents.js';
import { asProduct } from './shelves.js';

const [tumblewick, dabbermill] = await Promise.all(
  SAMPLE_PARTNERS.map(async ({ name, catalogueFile }) => {
    const { products, byId, candidates, search } = await loadCatalogue(catalogueFile);
    return {
      name,
      stock: products.map(asProduct),
      candidates: async (term) => candidates(term),
      products: async (ids) => ids.flatMap((id) => byId.get(id) ?? []),
      search: async ({ query, limit }) => search(query, limit),
    };
  }),
);

const productOf = (productName, range = 'standard') => ({
  productId: productName,
  productName,
  unitPricePence: 100,
  packSize: sizeInName(productName),
  range,
});
const shown = (products) =>
  products.map(({ productName, difference }) => [productName, difference]);

/** The equivalents of a product from Ourshop among some at Wexcombe, which has no catalogue. */
async function among(name, names) {
  const all = async () => names.map((other) => productOf(other));
  const partner = { name: 'Wexcombe', search: all, candidates: all };
  return shown(await equivalentsOf(partner, productOf(name), { shopName: 'Ourshop' }));
}

it("finds nearly all of one sample shop's products at another, in the same range", async () => {
  const firsts = [];
  for (const product of dabbermill.stock) {
    const [first] = await equivalentsOf(tumblewick, product, { shopName: dabbermill.name });
    firsts.push({ product, first });
  }
  const isSame = ({ product, first }) => first?.range === product.range && !first.difference;
  assert.ok(firsts.filter(isSame).length > firsts.length * 0.95);
  const bread = firsts.find(({ product }) =>
    /^Thrifty .*White .*(?:Bread|Loaf)/.test(product.productName),
  );
  assert.equal(bread.first.productName, bread.product.productName.replace('Thrifty', 'Value'));
});

it('never passes off value eggs as organic ones', async () => {
  const organic = productOf('Organic Eggs 6 Pack', 'premium');
  const found = await equivalentsOf(dabbermill, organic, { shopName: 'Ourshop' });
  const value = found.filter(({ range }) => range === 'value');
  assert.notEqual(value.length, 0);
  for (const { difference } of value) assert.match(difference, /not organic.*value range/);
});

it("lists a shop's own product first, then its other sizes and labels", async () => {
  const rolls = tumblewick.stock.find(({ productName }) => /^Toilet Roll/.test(productName));
  const found = await equivalentsOf(tumblewick, rolls);
  assert.deepEqual(found[0], rolls);
  assert.ok(found.length > 1 && found.every(({ productName }) => /Toilet/.test(productName)));
});

it('says how a brand or variety differs, and leaves out other things', async () => {
  const juices = ['Wexcombe Orange Juice 1L', 'Zorba Orange Juice 2L', 'Wexcombe Oranges x5'];
  assert.deepEqual(await among('Zorba Orange Juice 900ml', juices), [
    ['Zorba Orange Juice 2L', undefined],
    ['Wexcombe Orange Juice 1L', "Wexcombe's own, not Zorba"],
  ]);
  assert.deepEqual(
    await among('Ourshop British Cox Apples x6', [
      'Wexcombe British Gala Apples x6',
      'Wexcombe Apple Pie',
    ]),
    [['Wexcombe British Gala Apples x6', 'gala, not cox']],
  );
  const chocolate = ['Wexcombe Chocolate Milk 1L', 'Wexcombe Milk Chocolate 200g'];
  assert.deepEqual(await among('Ourshop Milk Chocolate 100g', chocolate), [
    [chocolate[1], undefined],
  ]);
});

it('takes a variety that opens a name for no brand', async () => {
  const apples = ['Gala Apples x6', 'Wexcombe Royal Gala Apples x6'];
  assert.deepEqual(await among('Cox Apples x6', apples), [
    [apples[0], 'gala, not cox'],
    [apples[1], 'gala, not cox'],
  ]);
});

it('never gives up a diet', async () => {
  const pasta = ['Wexcombe Fusilli 500g', 'Wexcombe Gluten Free Fusilli 500g'];
  assert.deepEqual(await among('Ourshop Free From Fusilli 500g', pasta), [[pasta[1], undefined]]);
});
