import assert from 'node:assert/strict';
import { fork } from 'node:child_process';
import { once } from 'node:events';
import { after, afterEach, before, it } from 'node:test';
import { createClient } from '../testing/client.js';
import { refusalOf, reload, rowsOf, startCornerShop } from '../testing/cornerShop.js';
import { decide, linkRetailer, orderOf, submit } from '../testing/shopper.js';

let shop;
before(async () => (shop = await startCornerShop()));
afterEach(() => shop.switches.reset());
after(() => shop.close());

/** The statuses of a user's orders, on our side and on the partner's. */
async function ordersOf(user) {
  const statuses = async (table) => (await rowsOf(shop, table, user)).map((row) => row.status);
  return { ours: await statuses('orders'), theirs: await statuses('standInOrders') };
}
const ONE_PENDING = { ours: ['pending'], theirs: ['pending'] };

/** Submits while the order is held up on its way. `arrive()` lets that first copy through. */
async function submitDelayed() {
  const { user, basket } = await shop.shopperWithSlot();
  let arrive;
  shop.switches.intercept('placeOrder', (order, placeOrder) => {
    arrive = () => placeOrder(order);
    throw new Error('The connection dropped');
  });
  const { status, body: handoff } = await submit(user, basket);
  shop.switches.reset();
  assert.equal(status, 202);
  assert.deepEqual(await ordersOf(user), { ours: ['unknown'], theirs: [] });
  return { user, basket, handoff, arrive };
}

it('makes one order of 20 simultaneous submits to two servers', async () => {
  const twin = await shop.startTwin();
  const { user, basket } = await shop.shopperWithSlot();
  const replies = await Promise.all(
    Array.from({ length: 20 }, (_, n) => submit(n % 2 ? twin.as(user) : user, basket)),
  );
  const answers = replies.map(({ status, body }) => [status, body.orderId, body.retailerOrderRef]);
  assert.deepEqual(answers, Array(20).fill([200, ...answers[0].slice(1)]));
  assert.deepEqual(await ordersOf(user), ONE_PENDING);
});

it('sends either the edited basket or the one before, never a mixture', async () => {
  for (let round = 0; round < 5; round += 1) {
    const { user, basket } = await shop.shopperWithSlot();
    const [sent, edited] = await Promise.all([
      submit(user, basket),
      user.patch(`/baskets/${basket.id}/lines/${basket.lines[0].id}`, { qty: 3 }),
    ]);
    assert.deepEqual([sent.status, edited.status].sort(), [200, 409]);
    assert.equal((await reload(user, basket)).lines[0].qty, sent.status === 200 ? 1 : 3);
  }
});

it('calls an unanswered order unknown until the partner is asked about it', async () => {
  const { user, basket } = await shop.shopperWithSlot();
  shop.switches.acceptAndNeverAnswer();
  const { status, body } = await submit(user, basket);
  assert.deepEqual(
    [status, body],
    [202, { orderId: body.orderId, retailerOrderRef: null, checkoutUrl: null, status: 'unknown' }],
  );

  shop.switches.intercept('findOrder', () => Promise.reject(new Error('down')));
  assert.deepEqual((await submit(user, basket)).body, body);
  const waiting = await orderOf(user, body);
  assert.deepEqual([waiting.status, waiting.basket.status], ['unknown', 'submitted']);

  shop.switches.intercept('findOrder', (attemptId, findOrder) => findOrder(attemptId));
  assert.match((await orderOf(user, body)).checkoutUrl, /checkout/);
  assert.deepEqual(await ordersOf(user), ONE_PENDING);
});

it('sends the same attempt again, so that a late first copy adds nothing', async () => {
  const { user, handoff, arrive } = await submitDelayed();
  const { retailerOrderRef } = await orderOf(user, handoff);
  assert.equal((await arrive()).ref, retailerOrderRef);
  assert.deepEqual(await ordersOf(user), ONE_PENDING);
});

it("doesn't let a late copy revive a refused attempt", async () => {
  const { user, basket, arrive } = await submitDelayed();
  shop.switches.refuseOrders();
  assert.deepEqual(refusalOf(await submit(user, basket)), [422, 'order_refused']);
  shop.switches.reset();
  await submit(user, basket);
  await arrive();
  assert.deepEqual((await ordersOf(user)).theirs.sort(), ['pending', 'refused']);
});

it('fails an attempt that never arrived once its hold has expired', async () => {
  const { user, handoff, arrive } = await submitDelayed();
  await shop.switches.expireHolds(user.id);
  assert.equal((await orderOf(user, handoff)).basket.status, 'failed');
  assert.equal((await arrive()).status, 'refused');
});

it('finishes an unknown order after relinking', async () => {
  const { user, basket, handoff } = await submitDelayed();
  await shop.switches.expireLink(user.id);
  assert.deepEqual(refusalOf(await submit(user, basket)), [401, 'link_expired']);
  assert.match((await orderOf(user, handoff)).reason, /Link this supermarket again/);
  await linkRetailer(user, 'corner');
  assert.equal((await submit(user, basket)).body.orderId, handoff.orderId);
  assert.deepEqual(await ordersOf(user), ONE_PENDING);
});

for (const [moment, theirs] of [
  ['before', []],
  ['after', ['pending']],
]) {
  it(`ends in one order when the server is killed ${moment} the partner accepts`, async (t) => {
    const { user, basket } = await shop.shopperWithSlot();
    const doomed = fork(new URL('../testing/doomedServer.js', import.meta.url), [
      JSON.stringify(shop.config),
      moment,
    ]);
    t.after(() => doomed.kill('SIGKILL'));
    const exit = once(doomed, 'exit');
    const [url] = await Promise.race([once(doomed, 'message'), exit]);

    await assert.rejects(submit(createClient(url, user.accessToken), basket), /fetch failed/);
    assert.deepEqual(await exit, [null, 'SIGKILL']);
    assert.deepEqual(await ordersOf(user), { ours: ['unknown'], theirs });

    const restarted = (await shop.startTwin()).as(user);
    const handoff = (await submit(restarted, basket)).body;
    await decide(handoff.checkoutUrl, 'confirm');
    assert.equal((await orderOf(restarted, handoff)).basket.status, 'checkedOut');
    assert.deepEqual(await ordersOf(user), { ours: ['confirmed'], theirs: ['confirmed'] });
  });
}
