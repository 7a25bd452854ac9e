import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { it } from 'node:test';
import { billOf } from '../../core/spend/bill.js';
import { REQUIRED_CALLS } from '../retailers/gateway.js';
import { rightProducts } from '../retailers/matching/rightProducts.js';

const WEEK_MS = 7 * 24 * 3_600_000;
const REDIRECT_URI = 'recipegrocery://linked';

/**
 * The tests that every adapter must pass. Call it inside a `describe`. `getRig()` answers with the
 * guarded partner and the things that only a person or the partner's test system can do:
 *
 * - `partner`, and a `postcode` that it serves;
 * - `newShopperId()`;
 * - `allow(signInUrl)`: signs in, and answers with the address that the browser is sent to;
 * - `decide(checkoutUrl, 'confirm' | 'cancel')`;
 * - `fillSlot(slotId)` and `expireHolds(shopperId)`.
 */
export function partnerContract(getRig) {
  const check = (name, test) => it(name, () => test({ ...getRig(), ...stepsFor(getRig()) }));

  check('names itself and has every call', ({ partner, postcode }) => {
    for (const field of ['id', 'name', 'description']) assert.match(partner[field], /\S/);
    assert.equal(typeof partner.standIn, 'boolean');
    assert.equal(partner.serves(postcode), true);
    for (const call of REQUIRED_CALLS) assert.equal(typeof partner.adapter[call], 'function', call);
  });

  check('returns the state with a code that works once', async ({ partner, signIn }) => {
    const { shopperId, code, state, returnedTo } = await signIn();
    assert.ok(returnedTo.href.startsWith(REDIRECT_URI));
    assert.equal(returnedTo.searchParams.get('state'), state);
    await assert.rejects(partner.finishSignIn({ shopperId, code: 'x' }), { code: 'link_failed' });
    await assert.rejects(partner.finishSignIn({ shopperId, code }), { code: 'link_failed' });
  });

  check('calls a revoked token expired', async ({ partner, postcode, signIn }) => {
    const { token } = await signIn();
    await partner.revoke(token);
    await assert.rejects(partner.slots({ token, postcode }), { code: 'link_expired' });
  });

  check('describes a product alike in every catalogue call', async ({ partner }) => {
    const [onion] = rightProducts('onion', await partner.candidates('onion'));
    const found = await partner.search({ query: 'onion', limit: 2 });
    assert.ok(found.length >= 1 && found.length <= 2);
    for (const product of [onion, ...found]) {
      assert.ok(Number.isInteger(product.unitPricePence) && product.unitPricePence > 0);
      assert.equal(typeof product.packSize, 'string');
      assert.ok(['value', 'standard', 'premium'].includes(product.range));
      assert.ok(['meat', 'dairyOrEgg', null].includes(product.animal));
      assert.deepEqual(await partner.products([product.productId, 'no-such-id']), [product]);
    }
    assert.deepEqual(await partner.search({ query: 'qzxqzx', limit: 5 }), []);
  });

  check('lists the next 7 days of slots in order', async ({ partner, postcode, signIn }) => {
    const slots = await partner.slots({ token: (await signIn()).token, postcode });
    assert.ok(slots.some((slot) => slot.available));
    assert.equal(new Set(slots.map((slot) => slot.id)).size, slots.length);
    const starts = slots.map((slot) => slot.start);
    assert.deepEqual(starts, starts.toSorted());
    for (const { start, end, pricePence } of slots) {
      assert.equal(new Date(start).toISOString(), start);
      assert.ok(Date.parse(start) > Date.now() && Date.parse(start) < Date.now() + WEEK_MS);
      assert.ok(end > start && Number.isInteger(pricePence));
    }
  });

  check('keeps two holds of one shopper apart', async ({ partner, postcode, hold }) => {
    const { token, slot } = await hold();
    assert.ok(Date.parse(slot.holdExpiresAt) > Date.now());
    const second = await partner.holdSlot({ token, postcode, slotId: slot.id });
    await partner.releaseHold(slot.holdRef);
    await partner.releaseHold(slot.holdRef);
    assert.equal(await partner.checkHold({ token, holdRef: slot.holdRef }), null);
    assert.deepEqual(await partner.checkHold({ token, holdRef: second.holdRef }), second);
  });

  check('refuses a full or unknown slot', async ({ partner, postcode, signIn, fillSlot }) => {
    const { token } = await signIn();
    const { id } = (await partner.slots({ token, postcode })).find((slot) => slot.available);
    await fillSlot(id);
    for (const slotId of [id, 'no-such-slot']) {
      await assert.rejects(partner.holdSlot({ token, postcode, slotId }), { code: 'slot_taken' });
    }
  });

  check('makes one order of an attempt sent many times', async ({ partner, attempt }) => {
    const { order } = await attempt();
    assert.equal(await partner.findOrder(order.attemptId), null);
    const answers = await Promise.all([1, 2, 3, 4, 5].map(() => partner.placeOrder(order)));
    const found = await partner.findOrder(order.attemptId);
    assert.equal(found.status, 'pending');
    assert.ok(found.ref && found.checkoutUrl);
    for (const answer of answers) assert.deepEqual(answer, found);
  });

  check('refuses a wrong total, and stands by a refusal', async ({ partner, attempt }) => {
    const { order } = await attempt();
    const refused = await partner.placeOrder({ ...order, totalPence: order.totalPence - 1 });
    assert.equal(refused.status, 'refused');
    assert.deepEqual(await partner.placeOrder(order), refused);
    assert.deepEqual(await partner.findOrder(order.attemptId), refused);
  });

  check('refuses an order whose hold has expired', async ({ partner, attempt, expireHolds }) => {
    const { order, shopperId } = await attempt();
    await expireHolds(shopperId);
    assert.equal((await partner.placeOrder(order)).status, 'refused');
  });

  check('reports a confirmed order, also after unlinking', async (rig) => {
    const { order } = await rig.attempt();
    await rig.decide((await rig.partner.placeOrder(order)).checkoutUrl, 'confirm');
    await rig.partner.revoke(order.token);
    await rig.partner.releaseHold(order.holdRef);
    assert.equal((await rig.partner.findOrder(order.attemptId)).status, 'confirmed');
  });

  check('keeps the hold of a cancelled checkout for a new attempt', async (rig) => {
    const { order } = await rig.attempt();
    await rig.decide((await rig.partner.placeOrder(order)).checkoutUrl, 'cancel');
    assert.equal((await rig.partner.findOrder(order.attemptId)).status, 'cancelled');
    const again = await rig.partner.placeOrder({ ...order, attemptId: randomUUID() });
    assert.equal(again.status, 'pending');
  });

  check('cancels a pending order for good, if it can cancel at all', async (rig) => {
    const { order } = await rig.attempt();
    const { checkoutUrl } = await rig.partner.placeOrder(order);
    const cancelled = await rig.partner.cancelOrder(order.attemptId);
    await rig.decide(checkoutUrl, 'confirm');
    const { status } = await rig.partner.findOrder(order.attemptId);
    assert.equal(status, cancelled ? 'cancelled' : 'confirmed');
  });

  check("lapses a checkout with its hold, after which it can't be confirmed", async (rig) => {
    const { order, shopperId } = await rig.attempt();
    const { checkoutUrl } = await rig.partner.placeOrder(order);
    await rig.expireHolds(shopperId);
    await rig.decide(checkoutUrl, 'confirm');
    assert.equal((await rig.partner.findOrder(order.attemptId)).status, 'lapsed');
  });
}

function stepsFor({ partner, postcode, newShopperId, allow }) {
  async function signIn() {
    const shopperId = await newShopperId();
    const state = randomUUID();
    const signInUrl = await partner.startSignIn({ shopperId, state, redirectUri: REDIRECT_URI });
    const returnedTo = new URL(await allow(signInUrl));
    const code = returnedTo.searchParams.get('code');
    const token = await partner.finishSignIn({ shopperId, code });
    return { shopperId, state, returnedTo, code, token };
  }

  async function hold() {
    const { shopperId, token } = await signIn();
    const { id } = (await partner.slots({ token, postcode })).findLast((slot) => slot.available);
    return { shopperId, token, slot: await partner.holdSlot({ token, postcode, slotId: id }) };
  }

  async function attempt() {
    const { shopperId, token, slot } = await hold();
    const products = await partner.search({ query: 'onion', limit: 2 });
    const lines = products.map((product) => ({ ...product, qty: 2 }));
    const { totalPence } = billOf(lines, slot, partner.deliveryTerms);
    const order = { token, attemptId: randomUUID(), lines, holdRef: slot.holdRef, totalPence };
    return { shopperId, order };
  }

  return { signIn, hold, attempt };
}
