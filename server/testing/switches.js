import { owned } from '../database/owned.js';
import { forgetShelves } from '../retailers/shelves.js';
import { openSlot } from '../retailers/standIn/holds.js';
import { recordAttempt } from '../retailers/standIn/orders.js';
import { shopperOf } from '../retailers/standIn/signIns.js';

const LONG_AGO = '2000-01-01T00:00:00.000Z';
const never = () => new Promise(() => {});

const untouched = new WeakMap();

/**
 * Makes a stand-in on a test server misbehave. The switches reach into the server's own process
 * and database, so no route or setting leads to them.
 *
 * `reset()` undoes the changes to products and behaviour. Changes to slots, links and holds stay.
 */
export function switchesFor(server, partnerId) {
  const { db } = server;
  const partner = server.app.partners.get(partnerId);
  const { adapter } = partner;
  const { shop } = adapter;
  if (!untouched.has(adapter)) {
    untouched.set(adapter, { calls: { ...adapter }, catalogue: shop.catalogue });
  }
  const real = untouched.get(adapter);

  /** Replaces a partner call with `replacement(argument, realCall)`. */
  function intercept(name, replacement) {
    adapter[name] = (argument) => replacement(argument, real.calls[name]);
  }

  async function changeSlot(slotId, fields) {
    await openSlot(shop, slotId);
    await db.updateTable('standInSlots').set(fields).where('id', '=', slotId).execute();
  }

  function changeProduct(productId, change) {
    shop.catalogue = withChange(shop.catalogue, productId, change);
    forgetShelves(partner);
  }

  const expire = (table, userId) =>
    owned(db, table, userId)
      .update({ expiresAt: LONG_AGO })
      .where('partnerId', '=', partnerId)
      .execute();

  return {
    intercept,

    takeSlot: (slotId) => changeSlot(slotId, { capacity: 0 }),
    setCapacity: (slotId, capacity) => changeSlot(slotId, { capacity }),
    setSlotPrice: (slotId, pricePence) => changeSlot(slotId, { pricePence }),

    setPrice: (productId, unitPricePence) =>
      changeProduct(productId, (product) => [{ ...product, unitPricePence }]),
    /** The product comes back under another id, as when a price list renames its category. */
    renumber: (productId) =>
      changeProduct(productId, (product) => [{ ...product, productId: `new-${productId}` }]),
    runOut: (productId) => changeProduct(productId, () => []),

    setSmallBasket(smallBasket) {
      shop.deliveryTerms.smallBasket = smallBasket;
    },

    expireLink: (userId) => expire('standInTokens', userId),

    /** The partner lets a user's holds go early, without our side knowing. */
    withdrawHolds: (userId) => expire('standInHolds', userId),

    /** A user's holds run out, as they do when an hour passes. */
    async expireHolds(userId) {
      await expire('standInHolds', userId);
      for (const table of ['baskets', 'orders']) await expireStoredSlots(owned(db, table, userId));
    },

    refuseOrders(refusal = "We can't take this order right now.") {
      intercept('placeOrder', async (order, placeOrder) => {
        await recordAttempt(shop, await shopperOf(shop, order.token), order, { refusal });
        return placeOrder(order);
      });
    },

    acceptAndNeverAnswer() {
      intercept('placeOrder', (order, placeOrder) => placeOrder(order).then(never));
    },

    /** The named calls do nothing and never answer. */
    silence: (...names) => names.forEach((name) => intercept(name, never)),

    failCatalogue() {
      for (const name of ['candidates', 'products', 'search']) {
        intercept(name, () => Promise.reject(new Error('The catalogue is down')));
      }
      forgetShelves(partner);
    },

    reset() {
      Object.assign(adapter, real.calls);
      shop.catalogue = real.catalogue;
      forgetShelves(partner);
    },
  };
}

function withChange(catalogue, productId, change) {
  if (!catalogue.byId.has(productId)) throw new Error(`The catalogue has no product ${productId}`);
  const changed = (products) =>
    products.flatMap((product) => (product.productId === productId ? change(product) : product));
  const products = changed(catalogue.products);
  return {
    products,
    byId: new Map(products.map((product) => [product.productId, product])),
    candidates: (term) => changed(catalogue.candidates(term)),
    search: (query, limit) => changed(catalogue.search(query, limit)),
  };
}

async function expireStoredSlots(rows) {
  const held = await rows.select().select(['id', 'slot']).where('slot', 'is not', null).execute();
  for (const { id, slot } of held) {
    const expired = JSON.stringify({ ...JSON.parse(slot), holdExpiresAt: LONG_AGO });
    await rows.update({ slot: expired }).where('id', '=', id).execute();
  }
}
