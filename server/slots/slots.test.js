import assert from 'node:assert/strict';
import { after, afterEach, before, it } from 'node:test';
import { addDays } from '../../core/calendar.js';
import { WEEK, refusalOf, reload, rowsOf, startCornerShop } from '../testing/cornerShop.js';
import { decide, linkRetailer, reserve, slotsOf, submit, withSlot } from '../testing/shopper.js';

let shop, unusedSlots;
before(async () => {
  shop = await startCornerShop();
  // Each test takes its own slots. The first may pass its cut-off while the tests run.
  unusedSlots = (await slotsOf((await shop.shopperWithDraft()).user)).slice(1);
});
afterEach(() => shop.switches.reset());
after(() => shop.close());

async function slotWithRoomFor(capacity) {
  const slot = unusedSlots.shift();
  await shop.switches.setCapacity(slot.id, capacity);
  return slot;
}

const isAvailable = async (user, slot) =>
  (await slotsOf(user)).find(({ id }) => id === slot.id).available;
const heldSlotIds = async (user) =>
  (await rowsOf(shop, 'standInHolds', user)).map((hold) => hold.slotId);

it("stores a slot's price and hold expiry with the basket", async () => {
  const { user, basket } = await shop.shopperWithDraft();
  const slot = await slotWithRoomFor(5);
  const { available, retailerId, ...offered } = slot;
  assert.deepEqual([available, retailerId], [true, 'corner']);

  const { body } = await user.post(`/slots/${slot.id}/reserve`, {
    basketId: basket.id,
    pricePence: 1,
  });
  assert.deepEqual(body.slot, {
    ...offered,
    basePence: slot.pricePence,
    holdExpiresAt: body.slot.holdExpiresAt,
  });
  assert.ok(Date.parse(body.slot.holdExpiresAt) > Date.now());
  assert.deepEqual([body.slotId, body.totalPence], [slot.id, 320 + slot.pricePence]);
  assert.deepEqual(await reload(user, basket), body);
});

it('keeps the old hold until a new one is secured', async () => {
  const { user, basket } = await shop.shopperWithDraft();
  const [first, taken, next] = await Promise.all([1, 0, 1].map(slotWithRoomFor));
  await reserve(user, basket, first);

  const { status, body } = await reserve(user, basket, taken);
  assert.deepEqual(
    [status, body],
    [409, { code: 'slot_taken', message: 'That slot was just taken' }],
  );
  assert.equal(await isAvailable(user, taken), false);
  shop.switches.intercept('holdSlot', () => Promise.reject(new Error('down')));
  assert.equal((await reserve(user, basket, next)).status, 502);
  assert.equal((await reload(user, basket)).slotId, first.id);
  assert.deepEqual(await heldSlotIds(user), [first.id]);

  shop.switches.reset();
  await reserve(user, basket, next);
  assert.deepEqual(await heldSlotIds(user), [next.id]);
});

it("reserves one's own slot again, even as its last place", async () => {
  const [mine, other] = await Promise.all([shop.shopperWithDraft(), shop.shopperWithDraft()]);
  const slot = await slotWithRoomFor(1);
  await reserve(mine.user, mine.basket, slot);
  assert.equal(await isAvailable(mine.user, slot), true);
  assert.equal((await reserve(mine.user, mine.basket, slot)).status, 200);
  assert.equal((await reserve(other.user, other.basket, slot)).status, 409);
  assert.deepEqual(await heldSlotIds(mine.user), [slot.id]);
});

it('lets two baskets of one user hold a slot independently', async () => {
  const { user, basket } = await shop.shopperWithDraft();
  const nextWeek = (await user.post('/baskets/build', { weekStart: addDays(WEEK, 7) })).body;
  const slot = await slotWithRoomFor(1);
  await reserve(user, basket, slot);
  assert.equal((await reserve(user, nextWeek, slot)).body.slotId, slot.id);

  const released = (await user.delete(`/baskets/${nextWeek.id}/slot`)).body;
  assert.deepEqual([released.slot, released.totalPence], [null, 0]);
  assert.deepEqual(await heldSlotIds(user), [slot.id]);
  assert.equal((await reload(user, basket)).slotId, slot.id);
});

it('drops an expired hold and its price with a message, and frees the place', async () => {
  const [late, other] = await Promise.all([shop.shopperWithDraft(), shop.shopperWithDraft()]);
  const slot = await slotWithRoomFor(1);
  await reserve(late.user, late.basket, slot);
  await shop.switches.expireHolds(late.user.id);

  const dropped = await reload(late.user, late.basket);
  assert.deepEqual([dropped.slot, dropped.totalPence], [null, 320]);
  assert.match(dropped.slotNotice, /no longer held/);
  assert.equal((await reserve(other.user, other.basket, slot)).status, 200);
  assert.equal((await withSlot(late.user, late.basket)).slotNotice, null);
});

it('keeps the place of a confirmed order after its hold would have expired', async () => {
  const [buyer, other] = await Promise.all([shop.shopperWithDraft(), shop.shopperWithDraft()]);
  const slot = await slotWithRoomFor(1);
  const held = (await reserve(buyer.user, buyer.basket, slot)).body;
  await decide((await submit(buyer.user, held)).body.checkoutUrl, 'confirm');
  await shop.switches.expireHolds(buyer.user.id);
  assert.equal((await reserve(other.user, other.basket, slot)).status, 409);
});

it('gives the last place to one of 20 users racing on two servers', async () => {
  const twin = await shop.startTwin();
  const shoppers = await Promise.all(Array.from({ length: 20 }, shop.shopperWithDraft));
  for (const capacity of [1, 3]) {
    const slot = await slotWithRoomFor(capacity);
    const replies = await Promise.all(
      shoppers.map(({ user, basket }, n) => reserve(n % 2 ? twin.as(user) : user, basket, slot)),
    );
    const losers = replies.filter(({ status }) => status !== 200).map(refusalOf);
    assert.deepEqual(losers, Array(20 - capacity).fill([409, 'slot_taken']));
  }
});

it('ends with one hold, the stored one, after simultaneous choices', async () => {
  const { user, basket } = await shop.shopperWithDraft();
  const [a, b] = await Promise.all([1, 1].map(slotWithRoomFor));
  const replies = await Promise.all([a, b, a, b, a, a].map((slot) => reserve(user, basket, slot)));
  assert.ok(replies.every(({ status }) => status === 200));
  assert.deepEqual(await heldSlotIds(user), [(await reload(user, basket)).slotId]);
});

it('asks for an expired link to be renewed, and keeps the basket', async () => {
  const { user, basket } = await shop.shopperWithDraft();
  const held = await withSlot(user, basket);
  await shop.switches.expireLink(user.id);
  assert.deepEqual(refusalOf(await reserve(user, basket, held.slot)), [401, 'link_expired']);
  assert.equal((await user.get('/retailer-links')).body.items[0].status, 'expired');

  await linkRetailer(user, 'corner');
  assert.deepEqual(await reload(user, basket), held);
  assert.equal((await reserve(user, basket, held.slot)).status, 200);
});

it("holds nothing for a stranger's basket or another partner's slot", async () => {
  const [owner, stranger] = await Promise.all([shop.shopperWithDraft(), shop.shopperWithDraft()]);
  const slot = await slotWithRoomFor(5);
  assert.equal((await reserve(stranger.user, owner.basket, slot)).status, 404);
  assert.equal((await stranger.user.delete(`/baskets/${owner.basket.id}/slot`)).status, 404);
  await linkRetailer(stranger.user, 'rival');
  assert.equal((await reserve(stranger.user, stranger.basket, slot)).status, 409);
  assert.deepEqual(await heldSlotIds(stranger.user), []);
});

it('keeps no slot that was reserved while the postcode changed', async () => {
  const { user, basket } = await shop.shopperWithDraft();
  shop.switches.intercept('holdSlot', async (request, holdSlot) => {
    await user.patch('/me', { postcode: 'EH1 1YZ' });
    return holdSlot(request);
  });
  const reply = await reserve(user, basket, await slotWithRoomFor(5));
  assert.deepEqual(refusalOf(reply), [409, 'postcode_changed']);
  assert.deepEqual([(await reload(user, basket)).slot, await heldSlotIds(user)], [null, []]);
});
