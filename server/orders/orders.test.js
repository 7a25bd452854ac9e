import assert from 'node:assert/strict';
import { after, afterEach, before, it } from 'node:test';
import {
  WEEK,
  addExtra,
  build,
  packsIn,
  refusalOf,
  reload,
  rowsOf,
  startCornerShop,
} from '../testing/cornerShop.js';
import {
  checkOut,
  decide,
  linkRetailer,
  orderOf,
  reserve,
  signInAt,
  submit,
  withSlot,
} from '../testing/shopper.js';

let shop;
before(async () => (shop = await startCornerShop()));
afterEach(() => shop.switches.reset());
after(() => shop.close());

const statesOf = (order) => [order.status, order.basket.status];
const weekOf = async (user) => (await user.get(`/baskets?weekStart=${WEEK}`)).body.items;

async function atCheckout() {
  const { user, basket: draft } = await shop.shopperWithSlot();
  const basket = await addExtra(user, draft, 'washing');
  return { user, basket, handoff: (await submit(user, basket)).body };
}

it('stays pending until the shopper confirms at the checkout', async () => {
  const { user, basket, handoff } = await atCheckout();
  const { body: page } = await shop.call('GET', handoff.checkoutUrl);
  assert.match(page, /delivers nothing/);
  assert.match(page, /&lt;b&gt;&quot;Zest&quot; &amp; Co&lt;\/b&gt;/);
  assert.doesNotMatch(page, /<b>|<input/);
  const pending = await orderOf(user, handoff);
  assert.deepEqual(statesOf(pending), ['pending', 'submitted']);
  assert.equal(pending.checkoutUrl, handoff.checkoutUrl);

  await decide(handoff.checkoutUrl, 'confirm');
  await decide(handoff.checkoutUrl, 'cancel');
  assert.match(
    (await shop.call('GET', handoff.checkoutUrl)).body,
    /Order confirmed.*return to the app/s,
  );
  const order = await orderOf(user, handoff);
  assert.deepEqual(statesOf(order), ['confirmed', 'checkedOut']);
  assert.deepEqual(
    [order.retailerOrderRef, order.checkoutUrl, order.totalPence, order.slot, order.retailerName],
    [handoff.retailerOrderRef, null, basket.totalPence, basket.slot, 'Corner'],
  );
  assert.equal((await submit(user, basket)).body.orderId, order.id);
});

it('never changes a basket that was sent', async () => {
  const { user, basket, handoff } = await atCheckout();
  const path = `/baskets/${basket.id}`;
  const [line] = basket.lines;
  for (const step of ['submitted', 'checkedOut']) {
    for (const reply of [
      await user.patch(`${path}/lines/${line.id}`, { qty: 5 }),
      await user.delete(`${path}/slot`),
      await reserve(user, basket, basket.slot),
    ]) {
      assert.deepEqual(refusalOf(reply), [409, 'basket_locked']);
    }
    shop.switches.setPrice(line.productId, 999);
    await user.patch('/me', { postcode: step === 'submitted' ? 'M1 1AE' : 'B1 1BB' });
    const sent = (await orderOf(user, handoff)).basket;
    assert.deepEqual([sent.status, sent.lines, sent.slot], [step, basket.lines, basket.slot]);
    await decide(handoff.checkoutUrl, 'confirm');
    await orderOf(user, handoff);
  }
});

it('fails a refused basket, and Retry works without an edit', async () => {
  const { user, basket } = await shop.shopperWithSlot();
  shop.switches.refuseOrders('Closed for stocktaking.');
  const { status, body } = await submit(user, basket);
  assert.deepEqual(
    [status, body.code, body.message, body.basket.status],
    [422, 'order_refused', 'Closed for stocktaking.', 'failed'],
  );
  assert.equal((await orderOf(user, body.basket)).reason, 'Closed for stocktaking.');

  shop.switches.reset();
  const retried = await orderOf(user, (await submit(user, basket)).body);
  assert.deepEqual(statesOf(retried), ['pending', 'submitted']);
  assert.notEqual(retried.id, body.basket.orderId);
});

it('fails a cancelled checkout, which keeps its slot and is a draft once edited', async () => {
  const { user, basket, handoff } = await atCheckout();
  await decide(handoff.checkoutUrl, 'cancel');
  await decide(handoff.checkoutUrl, 'confirm');
  const order = await orderOf(user, handoff);
  assert.deepEqual(statesOf(order), ['cancelled', 'failed']);
  assert.deepEqual(order.basket.slot, basket.slot);

  const edited = await addExtra(user, basket, 'milk');
  assert.equal(edited.status, 'draft');
  assert.equal((await submit(user, edited)).status, 200);
  assert.equal((await orderOf(user, handoff)).totalPence, basket.totalPence);
});

it("drops a failed basket's slot if the postcode changed while it was away", async () => {
  const { user, handoff } = await atCheckout();
  await user.patch('/me', { postcode: 'M1 1AE' });
  await decide(handoff.checkoutUrl, 'cancel');
  const { basket } = await orderOf(user, handoff);
  assert.deepEqual([basket.status, basket.slot], ['failed', null]);
  assert.match(basket.slotNotice, /postcode/);
  assert.deepEqual(await rowsOf(shop, 'standInHolds', user), []);
});

it('notices a lapsed checkout without the order being polled', async () => {
  const { user, basket, handoff } = await atCheckout();
  await shop.switches.expireHolds(user.id);
  const [failed, ...others] = await weekOf(user);
  assert.deepEqual(
    [failed.id, failed.status, failed.slot, others],
    [basket.id, 'failed', null, []],
  );
  assert.match(failed.orderNotice, /checkout wasn't finished/);
  assert.match((await shop.call('GET', handoff.checkoutUrl)).body, /checkout has expired/);
  assert.equal((await checkOut(user, failed)).status, 'confirmed');
});

it("doesn't fail an order that was confirmed before its hold expired", async () => {
  const { user, handoff } = await atCheckout();
  await decide(handoff.checkoutUrl, 'confirm');
  await shop.switches.expireHolds(user.id);
  shop.switches.intercept('findOrder', () => Promise.reject(new Error('down')));
  assert.equal((await weekOf(user))[0].status, 'submitted');
  shop.switches.reset();
  assert.equal((await weekOf(user))[0].status, 'checkedOut');
});

it('follows an order after the user has moved to another partner', async () => {
  const { user, handoff } = await atCheckout();
  await linkRetailer(user, 'rival');
  await decide(handoff.checkoutUrl, 'confirm');
  assert.deepEqual(statesOf(await orderOf(user, handoff)), ['confirmed', 'checkedOut']);
});

it('tops up a confirmed order with only the shortfall', async () => {
  const { user, basket } = await shop.shopperWithDraft();
  await checkOut(user, await addExtra(user, basket, 'milk'));
  await shop.planMeal(user, 2);
  assert.deepEqual(packsIn(await build(user)), {});

  await shop.planMeal(user, 2);
  const topUp = await build(user);
  assert.deepEqual(Object.values(packsIn(topUp)), [1]);
  assert.match(topUp.lines[0].productName, /Onions/);
  assert.equal((await checkOut(user, topUp)).status, 'confirmed');
  assert.equal((await reload(user, basket)).status, 'checkedOut');
});

it('hands a failed order back to the newer draft, which stays the only one', async () => {
  const { user, basket, handoff } = await atCheckout();
  await shop.planMeal(user);
  const newer = await withSlot(user, await addExtra(user, await build(user), 'milk'));
  await decide(handoff.checkoutUrl, 'cancel');

  // Sending the top-up is what finds out, and several requests may find out together.
  const [reply] = await Promise.all([submit(user, newer), weekOf(user), orderOf(user, handoff)]);
  assert.deepEqual(refusalOf(reply), [409, 'total_changed']);
  const [draft, ...others] = await weekOf(user);
  assert.deepEqual([draft.id, draft.status, others], [newer.id, 'draft', []]);
  assert.equal(draft.lines.length, 4);
  assert.match(draft.orderNotice, /cancelled.*back in this basket/);
  assert.deepEqual(packsIn(draft), {
    'Brown Onions 500g': 3,
    'Basmati Rice 1kg': 1,
    'Whole Milk 1l': 1,
    'Washing Up Liquid <b>"Zest" & Co</b>': 1,
  });
  assert.deepEqual(statesOf(await orderOf(user, handoff)), ['cancelled', 'failed']);
  assert.deepEqual(refusalOf(await submit(user, basket)), [409, 'basket_locked']);
  assert.equal((await rowsOf(shop, 'standInHolds', user)).length, 1);
  assert.equal((await submit(user, draft)).status, 200);
});

it('takes back an unfinished checkout as a draft with its slot, but not a confirmed one', async () => {
  const { user, basket, handoff } = await atCheckout();
  const takeBack = ({ orderId }) => user.post(`/orders/${orderId}/cancel`);
  for (const attempt of ['first', 'repeated']) {
    const { body } = await takeBack(handoff);
    assert.deepEqual(
      [...statesOf(body), body.basket.slot],
      ['cancelled', 'draft', basket.slot],
      attempt,
    );
  }
  await decide(handoff.checkoutUrl, 'confirm');
  const again = (await submit(user, await addExtra(user, basket, 'milk'))).body;
  await decide(again.checkoutUrl, 'confirm');
  assert.deepEqual(refusalOf(await takeBack(again)), [409, 'order_stands']);
  assert.deepEqual(
    (await weekOf(user)).map(({ status, totalPence }) => [status, totalPence]),
    [['checkedOut', basket.totalPence + 115]],
  );
});

it('holds no slot for a top-up that has nothing to buy', async () => {
  const { user, basket } = await shop.shopperWithDraft();
  const { slot } = await checkOut(user, basket);
  assert.deepEqual(refusalOf(await reserve(user, await build(user), slot)), [
    422,
    'nothing_to_buy',
  ]);

  const entry = await shop.planMeal(user);
  await withSlot(user, await build(user));
  await user.delete(`/plan-entries/${entry.id}`);
  assert.equal((await build(user)).totalPence, 0);
  assert.equal((await rowsOf(shop, 'standInHolds', user)).length, 1);
});

it("hides a user's order and basket from strangers", async () => {
  const { basket, handoff } = await atCheckout();
  const { user: stranger } = await shop.shopperWithDraft();
  assert.equal((await stranger.get(`/orders/${handoff.orderId}`)).status, 404);
  assert.equal((await submit(stranger, basket)).status, 404);
  assert.equal(
    (await shop.call('GET', handoff.checkoutUrl.replace('corner', 'rival'))).status,
    404,
  );
});

it('leaves nothing of a deleted account in any table', async () => {
  const { user, handoff } = await atCheckout();
  await decide(handoff.checkoutUrl, 'confirm');
  await withSlot(user, await addExtra(user, await build(user), 'milk'));
  await signInAt(user, 'rival');
  const tablesMentioningUser = async () => {
    const found = [];
    for (const { name } of await shop.db.introspection.getTables()) {
      const text = JSON.stringify(await shop.db.selectFrom(name).selectAll().execute());
      if ([user.id, handoff.orderId].some((trace) => text.includes(trace))) found.push(name);
    }
    return found;
  };
  const before = await tablesMentioningUser();
  for (const table of ['orders', 'linkStates', 'standInOrders', 'standInHolds', 'standInSignIns']) {
    assert.ok(before.includes(table), table);
  }
  assert.equal((await user.delete('/account')).status, 204);
  assert.deepEqual(await tablesMentioningUser(), []);
});
