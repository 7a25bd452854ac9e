import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { bodyOf } from '../testing/client.js';
import { startTestServer } from '../testing/server.js';
import { linkRetailer, signUpShopper } from '../testing/shopper.js';
import { buildWeek, findProduct } from '../testing/week.js';

let server;
before(async () => (server = await startTestServer()));
after(() => server.close());

/** Adds the first result of each search at a sample shop. Gives `linesAt(shop)`, which moves there. */
async function withExtras(retailerId, searches) {
  const cook = await signUpShopper(server, retailerId);
  const { id } = await buildWeek(cook);
  for (const search of searches) {
    const { productId } = await findProduct(cook, search);
    await cook.post(`/baskets/${id}/lines`, { productId, qty: 2 });
  }
  return async (shop) => {
    await linkRetailer(cook, shop);
    return bodyOf(await cook.get(`/baskets/${id}`)).lines;
  };
}

test("a value range moves to the other shop's, and changing back restores the originals", async () => {
  const linesAt = await withExtras('dabbermill', ['thrifty bread', 'thrifty baked beans']);
  const originals = await linesAt('dabbermill');
  const { byId } = server.app.partners.get('tumblewick').adapter.shop.catalogue;
  const moved = (await linesAt('tumblewick')).map(({ productId }) => byId.get(productId));
  assert.deepEqual(
    moved.map(({ range }) => range),
    ['value', 'value'],
  );
  assert.match(moved.map(({ productName }) => productName).join(), /Bread.*Baked Beans/);

  await linesAt('fernwhistle');
  assert.deepEqual(await linesAt('dabbermill'), originals);
});

test('an extra moves to the same thing, or its line says how it differs', async () => {
  const wanted = [/organic.*eggs/i, /cox/i];
  const linesAt = await withExtras('tumblewick', ['organic eggs', 'cox apples']);
  for (const [index, line] of (await linesAt('dabbermill')).entries()) {
    const isMarked = line.productId === null || line.difference !== null;
    assert.ok(isMarked || wanted[index].test(line.productName), line.productName);
  }
});
