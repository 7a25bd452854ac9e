import assert from 'node:assert/strict';
import { test } from 'node:test';
import { owned } from '../database/owned.js';
import { packsIn, reload, startCornerShop } from '../testing/cornerShop.js';
import { checkOut } from '../testing/shopper.js';

test('a sent basket keeps its lines, shares and total when its needs would count differently', async (t) => {
  const shop = await startCornerShop();
  t.after(() => shop.close());
  const { user, basket } = await shop.shopperWithDraft();
  const order = await checkOut(user, basket);
  const sent = await reload(user, basket);

  // Ten times the onions stands for any change to how packs are counted.
  const baskets = owned(shop.db, 'baskets', user.id);
  const { contents } = await baskets.select().select('contents').executeTakeFirst();
  assert.match(contents, /"quantity":600/);
  await baskets.update({ contents: contents.replaceAll(':600', ':6000') }).execute();

  const { lines, meals, totalPence } = await reload(user, basket);
  assert.deepEqual([lines, totalPence], [sent.lines, order.totalPence]);
  assert.deepEqual(packsIn({ lines }), { 'Brown Onions 1kg': 1, 'Basmati Rice 1kg': 1 });
  assert.deepEqual(
    meals.map(({ pence }) => pence),
    [320],
  );
});
