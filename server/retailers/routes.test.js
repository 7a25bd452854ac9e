import assert from 'node:assert/strict';
import { after, afterEach, before, it } from 'node:test';
import { refusalOf, startCornerShop } from '../testing/cornerShop.js';
import { signUpShopper } from '../testing/shopper.js';
import { guard } from './gateway.js';
import { loadPartners } from './partners.js';
import { shelvesFor } from './shelves.js';

let shop, user;
before(async () => {
  shop = await startCornerShop();
  user = await signUpShopper(shop);
});
afterEach(() => shop.switches.reset());
after(() => shop.close());

const match = (searchTerm, quantity = 900, unit = 'g', id = 'corner') =>
  user.post(`/retailers/${id}/match`, { searchTerm, quantity, unit });

it('matches the lowest cost at the till for the amount', async () => {
  const { body } = await match('Onions ');
  assert.deepEqual(
    [body.productName, body.unitPricePence, body.packSize],
    ['Brown Onions 1kg', 120, '1kg'],
  );
  assert.equal((await match('onion', 0.4, 'kg')).body.productName, 'Brown Onions 500g');
});

it('tells no match from an unknown partner and from bad input', async () => {
  for (const term of ['saffron', 'constructor', '__proto__', '%']) {
    assert.deepEqual(refusalOf(await match(term)), [404, 'no_match']);
  }
  assert.deepEqual(refusalOf(await match('onion', 1, 'g', 'nowhere')), [404, 'not_found']);
  assert.match((await match('onion', 0)).body.message, /quantity/);
  assert.match((await match('onion', 1, 'cup')).body.message, /unit/);
  assert.match((await match(' ')).body.message, /search term/);
  assert.match((await user.get(`/products?q=${'a'.repeat(201)}`)).body.message, /at most 200/);
});

it('searches the linked partner, also while the link is expired', async () => {
  const lapsed = await signUpShopper(shop);
  await shop.switches.expireLink(lapsed.id);
  assert.deepEqual(refusalOf(await lapsed.get('/slots')), [401, 'link_expired']);
  const { items } = (await lapsed.get('/products?q=MILK')).body;
  assert.deepEqual(
    items.map((product) => product.productName),
    ['Whole Milk 1l'],
  );
});

it('answers a catalogue failure as an error, and does not remember it', async () => {
  shop.switches.failCatalogue();
  assert.deepEqual(refusalOf(await match('onion')), [502, 'retailer_unavailable']);
  assert.deepEqual(refusalOf(await user.get('/products?q=milk')), [502, 'retailer_unavailable']);
  shop.switches.intercept('candidates', (term, candidates) => candidates(term));
  assert.equal((await match('onion')).status, 200);
});

it('asks the partner once for a term, however it is spelt', async (t) => {
  const asked = t.mock.fn((term, candidates) => candidates(term));
  shop.switches.intercept('candidates', asked);
  for (const term of ['onion', 'Onions', ' ONION']) await match(term);
  assert.equal(asked.mock.callCount(), 1);
});

it('trims a long shelf, but keeps the cheapest of every size and range', async () => {
  const [bag] = await shop.app.partners.get('corner').candidates('onion');
  const alike = Array.from({ length: 30 }, (_, n) => ({
    ...bag,
    productId: n,
    unitPricePence: 99 - n,
  }));
  const premium = { ...bag, productId: 'premium', range: 'premium', unitPricePence: 500 };
  const sack = { ...bag, productId: 'sack', packSize: '4kg', unitPricePence: 300 };
  const crowded = guard({ candidates: async () => [premium, sack, ...alike] });
  const { onion } = await shelvesFor(crowded, ['onion']);
  assert.deepEqual(
    [onion.length, onion[0].unitPricePence, ...onion.slice(-2).map((product) => product.productId)],
    [12, 70, 'sack', 'premium'],
  );
});

it('refuses to start on a catalogue folder that is missing', async () => {
  const config = { catalogueDir: `${shop.config.dataDir}/missing` };
  await assert.rejects(loadPartners({ db: shop.db, config }), /Can't read CATALOGUE_DIR/);
});
