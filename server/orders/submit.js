import { freeze } from '../../core/basket/sent.js';
import { isOrdered } from '../../core/basket/week.js';
import { presentBasket } from '../baskets/present.js';
import { assertEditable, findBasket, retrying, saveBasket } from '../baskets/store.js';
import { ApiError } from '../errors.js';
import { refusalError } from '../retailers/gateway.js';
import { linkedPartner } from '../retailers/links.js';
import { checkForHandoff } from './checks.js';
import { refreshOrder, sendOrder, settleOrders } from './settle.js';
import { assertRoomForOrder, findOrder, insertOrder, newOrder } from './store.js';

/** Hands a basket to its partner. However often it is called, the basket has one live order. */
export async function submitBasket(app, user, basketId, agreed) {
  const basket = await findBasket(app.db, user.id, basketId);
  const order = isOrdered(basket)
    ? await standingOrder(app, user, basket)
    : await firstOrder(app, user, basket, agreed);

  if (order.status === 'unknown' && order.needsLink) throw refusalError('link_expired');
  if (order.status === 'cancelled') {
    const failed = await presentBasket(app.db, await findBasket(app.db, user.id, basketId));
    throw order.failure === 'lapsed'
      ? new ApiError(409, 'slot_expired', order.reason, { basket: failed })
      : new ApiError(422, 'order_refused', order.reason, { basket: failed });
  }
  return order;
}

async function standingOrder(app, user, basket, partner) {
  return refreshOrder(app, user, await findOrder(app.db, user.id, basket.orderId), partner);
}

async function firstOrder(app, user, { id }, agreed) {
  // A top-up counts on the week's earlier orders, and takes their needs back if one has failed.
  await settleOrders(app, user);
  const linked = await linkedPartner(app, user);

  return retrying(async () => {
    const basket = await findBasket(app.db, user.id, id);
    if (isOrdered(basket)) return standingOrder(app, user, basket, linked.partner);
    assertEditable(basket);
    const checked = await checkForHandoff(app, linked, basket, agreed);

    // Of simultaneous submits, one passes the basket's version check. The rest find its order.
    const frozen = { ...checked, ...freeze(checked.contents, checked.slot) };
    const order = newOrder(user, frozen);
    await app.db.transaction().execute(async (trx) => {
      await assertRoomForOrder(trx, order);
      await saveBasket(trx, { ...frozen, status: 'submitted', open: false, orderId: order.id });
      await insertOrder(trx, order);
    });
    return sendOrder(app, user, order, linked.partner);
  });
}
