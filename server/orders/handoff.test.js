import assert from 'node:assert/strict';
import { after, afterEach, before, it } from 'node:test';
import {
  addExtra,
  build,
  lineFor,
  packsIn,
  refusalOf,
  reload,
  rowsOf,
  startCornerShop,
} from '../testing/cornerShop.js';
import {
  linkRetailer,
  reserve,
  signUpShopper,
  slotsOf,
  submit,
  withSlot,
} from '../testing/shopper.js';

let shop;
before(async () => (shop = await startCornerShop()));
afterEach(() => shop.switches.reset());
after(() => shop.close());

/** Submits, expects `total_changed` with nothing sent, and answers with its details. */
async function changeFound(user, basket) {
  const reply = await submit(user, basket);
  assert.deepEqual(refusalOf(reply), [409, 'total_changed']);
  assert.deepEqual(await reload(user, basket), reply.body.basket);
  assert.deepEqual(await rowsOf(shop, 'standInOrders', user), []);
  return reply.body;
}

it('shows a price change, and sends the new total once it is confirmed', async () => {
  const { user, basket } = await shop.shopperWithSlot();
  shop.switches.setPrice(lineFor(basket, 'Rice').productId, 245);
  const found = await changeFound(user, basket);
  assert.deepEqual(found.changes, [
    { kind: 'price', productName: 'Basmati Rice 1kg', fromPence: 200, toPence: 245 },
  ]);

  const { orderId } = (await submit(user, found.basket)).body;
  assert.equal((await user.get(`/orders/${orderId}`)).body.totalPence, basket.totalPence + 45);
});

it('lists a change once when the product has since been added at its new price', async () => {
  const { user, basket } = await shop.shopperWithSlot();
  shop.switches.setPrice(lineFor(basket, 'Rice').productId, 245);
  const found = await changeFound(user, await addExtra(user, basket, 'rice'));
  assert.deepEqual(
    found.changes.map(({ toPence }) => toPence),
    [245],
  );
  assert.equal((await submit(user, found.basket)).status, 200);
});

it('shows a slot that another device has moved at the same price', async () => {
  const { user, basket } = await shop.shopperWithSlot();
  const other = (await slotsOf(user)).find(
    ({ id, pricePence }) => id !== basket.slotId && pricePence === basket.slot.pricePence,
  );
  await reserve(user, basket, other);
  const found = await changeFound(user, basket);
  assert.deepEqual(found.changes, [{ kind: 'slotMoved', slot: found.basket.slot }]);
  assert.equal((await submit(user, found.basket)).status, 200);
});

it('shows changes that leave the total as it was', async () => {
  const { user, basket } = await shop.shopperWithSlot();
  shop.switches.setPrice(lineFor(basket, 'Rice').productId, 210);
  shop.switches.setPrice(lineFor(basket, 'Onions').productId, 110);
  const found = await changeFound(user, basket);
  assert.deepEqual([found.changes.length, found.basket.totalPence], [2, basket.totalPence]);
});

it('shows a sold-out product, which a rebuild then replaces', async () => {
  const { user, basket } = await shop.shopperWithSlot();
  const { productId } = lineFor(basket, 'Onions');
  // Unlike the runOut switch, this leaves the cached shelf out of date, as a real partner would.
  for (const name of ['products', 'candidates']) {
    shop.switches.intercept(name, async (argument, call) =>
      (await call(argument)).filter((product) => product.productId !== productId),
    );
  }
  const found = await changeFound(user, basket);
  assert.deepEqual(found.changes, [{ kind: 'stock', productName: 'Brown Onions 1kg' }]);
  assert.equal(found.basket.totalPence, basket.totalPence - 120);
  assert.deepEqual(packsIn(await build(user)), { 'Brown Onions 500g': 2, 'Basmati Rice 1kg': 1 });
});

it('sends the priced lines when one has no product', async () => {
  const { user, basket } = await shop.shopperWithSlot();
  shop.switches.runOut(lineFor(basket, 'Rice').productId);
  const { checkoutUrl } = (await submit(user, (await changeFound(user, basket)).basket)).body;
  const page = (await shop.call('GET', checkoutUrl)).body;
  assert.match(page, /1 × Brown Onions/);
  assert.doesNotMatch(page, /Rice/);
});

it("shows a slot's new price", async () => {
  const { user, basket } = await shop.shopperWithSlot();
  const { id, pricePence } = basket.slot;
  await shop.switches.setSlotPrice(id, pricePence + 100);
  const found = await changeFound(user, basket);
  assert.deepEqual(found.changes, [
    { kind: 'slot', fromPence: pricePence, toPence: pricePence + 100 },
  ]);
  assert.equal((await submit(user, found.basket)).status, 200);
});

it('shows a slot that the partner has withdrawn', async () => {
  const { user, basket } = await shop.shopperWithSlot();
  await shop.switches.withdrawHolds(user.id);
  const found = await changeFound(user, basket);
  assert.deepEqual(found.changes, [
    { kind: 'slot', fromPence: basket.slot.pricePence, toPence: null },
  ]);
  assert.deepEqual([found.basket.slot, found.basket.totalPence], [null, 320]);
});

it('takes no total from the app', async () => {
  const { user, basket } = await shop.shopperWithSlot();
  const found = await changeFound(user, { ...basket, totalPence: 1 });
  assert.deepEqual([found.changes, found.basket.totalPence], [[], basket.totalPence]);
  for (const totalPence of [undefined, -1, 1.5, '320']) {
    assert.equal((await submit(user, { ...basket, totalPence })).status, 400);
  }
});

it('is never blocked by the spend limit', async () => {
  const { user, basket } = await shop.shopperWithSlot();
  await user.patch('/me', { spendLimitPence: 0 });
  assert.equal((await submit(user, basket)).status, 200);
});

it('needs a slot that is still held', async () => {
  const { user, basket } = await shop.shopperWithDraft();
  assert.deepEqual(refusalOf(await submit(user, basket)), [422, 'slot_required']);
  const held = await withSlot(user, basket);
  await shop.switches.expireHolds(user.id);
  const reply = await submit(user, held);
  assert.deepEqual(refusalOf(reply), [409, 'slot_expired']);
  assert.equal(reply.body.basket.totalPence, 320);
});

it('says why there is nothing to buy', async () => {
  const user = await signUpShopper(shop);
  const empty = await withSlot(user, await build(user));
  const reply = await submit(user, empty);
  assert.deepEqual(refusalOf(reply), [422, 'nothing_to_buy']);
  assert.match(reply.body.message, /empty/);

  const [line] = (await addExtra(user, empty, 'milk')).lines;
  await user.patch(`/baskets/${empty.id}/lines/${line.id}`, { haveAlready: true });
  assert.match((await submit(user, empty)).body.message, /already have everything/);
});

it('holds back a draft whose plan has changed until the user keeps it', async () => {
  const { user, basket } = await shop.shopperWithSlot();
  await shop.planMeal(user);
  assert.deepEqual(refusalOf(await submit(user, basket)), [409, 'basket_stale']);
  const keep = (expectedTotalPence) =>
    user.post(`/baskets/${basket.id}/submit`, { expectedTotalPence, keepStale: true });
  assert.deepEqual(refusalOf(await keep(1)), [409, 'total_changed']);
  assert.equal((await user.get(`/baskets/${basket.id}`)).body.stale, true);
  assert.equal((await keep(basket.totalPence)).status, 200);
});

it('keeps the draft through an outage and an expired link', async () => {
  const { user, basket } = await shop.shopperWithSlot();
  shop.switches.failCatalogue();
  assert.deepEqual(refusalOf(await submit(user, basket)), [502, 'retailer_unavailable']);
  shop.switches.reset();
  await shop.switches.expireLink(user.id);
  assert.deepEqual(refusalOf(await submit(user, basket)), [401, 'link_expired']);
  assert.deepEqual(await reload(user, basket), basket);

  await linkRetailer(user, 'corner');
  assert.equal((await submit(user, basket)).status, 200);
});
