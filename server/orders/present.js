import { sumOf } from '../../core/money.js';
import { costOf } from '../../core/spend/bill.js';
import { presentBasket, presentSlot } from '../baskets/present.js';
import { findBasket } from '../baskets/store.js';

const RELINK = 'Link this supermarket again to finish sending your order.';

// A stand-in's checkout is a path on this server.
const checkoutUrlOf = (order, origin) =>
  order.checkoutUrl && new URL(order.checkoutUrl, origin).href;

export const presentHandoff = (order, origin) => ({
  orderId: order.id,
  retailerOrderRef: order.retailerOrderRef,
  checkoutUrl: checkoutUrlOf(order, origin),
  status: order.status,
});

export async function presentOrder(app, order, origin) {
  const { id, userId, basketId, retailerId, retailerOrderRef, status, totalPence, updatedAt } =
    order;
  const { lines, slot } = order;
  const groceriesPence = sumOf(lines, costOf);
  const needsLink = status === 'unknown' && order.needsLink;
  return {
    id,
    basketId,
    retailerId,
    retailerName: app.partners.get(retailerId)?.name ?? retailerId,
    retailerOrderRef,
    status,
    reason: needsLink ? RELINK : order.reason,
    needsLink: Boolean(needsLink),
    checkoutUrl: checkoutUrlOf(order, origin),
    totalPence,
    lines,
    bill: { groceriesPence, deliveryPence: totalPence - groceriesPence, totalPence },
    slot: presentSlot(slot, totalPence - groceriesPence),
    updatedAt,
    basket: await presentBasket(app.db, await findBasket(app.db, userId, basketId)),
  };
}
