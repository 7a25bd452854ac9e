import { reopenFailed } from '../baskets/reopen.js';
import { findBasket, retrying, saveBasket, withoutSlot } from '../baskets/store.js';
import { forgetShelves } from '../retailers/shelves.js';
import { releaseHold } from '../slots/holds.js';
import { updateOrder } from './store.js';

const MOVED = 'Your postcode changed after this was sent, so choose a new delivery slot.';
const FAILURES = {
  refused: 'The supermarket refused this order.',
  cancelled: 'The checkout was cancelled.',
  takenBack: 'You took this order back.',
  lapsed: "The checkout wasn't finished while the delivery slot was held.",
};

/** Stores what a partner says of an order. The order and its basket change together. */
export async function recordOutcome(app, user, order, outcome) {
  const { status, ref: retailerOrderRef = null, checkoutUrl = null, reason } = outcome;
  if (status === 'pending') {
    if (order.status === 'pending' && order.checkoutUrl === checkoutUrl) return;
    await updateOrder(app.db, order, { status, retailerOrderRef, checkoutUrl });
  } else if (status === 'confirmed') {
    await confirm(app, user, order, { status, retailerOrderRef, checkoutUrl: null });
  } else if (status in FAILURES) {
    await fail(app, user, order, {
      status: 'cancelled',
      failure: status,
      reason: reason ?? FAILURES[status],
      retailerOrderRef,
      checkoutUrl: null,
    });
  } else {
    throw new Error(`${order.retailerId} answered with the unknown order status "${status}"`);
  }
}

function confirm(app, user, order, fields) {
  return withWaitingBasket(app, user, order, (basket) =>
    app.db.transaction().execute(async (trx) => {
      await saveBasket(trx, { ...basket, status: 'checkedOut' });
      await updateOrder(trx, order, fields);
    }),
  );
}

function fail(app, user, order, fields) {
  // A refusal often means that a price or the stock has moved.
  if (fields.failure === 'refused') forgetShelves(app.partners.get(order.retailerId));
  return withWaitingBasket(app, user, order, async (basket) => {
    // A basket that can be retried keeps its slot, unless that was booked for an old address.
    const moved = order.postcode !== user.postcode;
    const failing = moved ? withoutSlot(basket, MOVED) : basket;
    await reopenFailed(app, user, failing, fields, (trx) => updateOrder(trx, order, fields));
    const failed = await findBasket(app.db, user.id, basket.id);
    const takenOver = !failed.open && failed.status === 'failed';
    if (moved || takenOver) await releaseHold(app, basket);
  });
}

// Several requests may learn the same outcome at once. The basket's version lets one of them act.
function withWaitingBasket(app, user, order, act) {
  return retrying(async () => {
    const basket = await findBasket(app.db, user.id, order.basketId);
    if (basket.status === 'submitted' && basket.orderId === order.id) await act(basket);
  });
}
