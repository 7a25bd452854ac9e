import { ApiError } from '../errors.js';
import { isOutage, refusalError } from '../retailers/gateway.js';
import { asShopper, currentLink } from '../retailers/links.js';
import { now } from '../time.js';
import { recordOutcome } from './outcome.js';
import { findOrder, isUnsettled, unsettledOrders } from './store.js';

// Undefined when the order's partner is no longer offered.
const partnerOf = (app, order, timeouts) => app.partners.get(order.retailerId)?.within(timeouts);

/**
 * Brings pending and unknown orders up to date, so that a checkout's end is noticed without the
 * Order screen, in any week that counts on it. The questions share one time-out, and silence is no error.
 */
export async function settleOrders(app, user) {
  const orders = await unsettledOrders(app.db, user.id);
  const partners = orders.map((order) => partnerOf(app, order, 1));
  for (const [index, order] of orders.entries()) {
    await refreshOrder(app, user, order, partners[index]);
  }
}

/** The order as its partner now has it, or as it was when the partner can't say. */
export async function refreshOrder(app, user, order, partner = partnerOf(app, order, 2)) {
  if (!isUnsettled(order) || !partner) return order;
  return learn(app, user, order, async () => {
    const outcome = await partner.findOrder(order.id);
    // Its delivery details went when the address's owner took over the account, so it can't go on.
    if (!order.slot) return { status: outcome?.status === 'confirmed' ? 'confirmed' : 'cancelled' };
    if (outcome) return outcome;
    // "No such order" may only mean "not yet": the first sending could still be on its way. So the
    // same attempt is sent again, until its hold has expired and no copy of it can be accepted.
    if (order.slot.holdExpiresAt > now()) return send(app, user, order, partner);
    return { status: 'lapsed', reason: `This order didn't reach ${partner.name} in time.` };
  });
}

/** Withdraws an unfinished checkout, which makes its basket a draft again, with its slot. */
export async function takeBackOrder(app, user, stored) {
  const order = await refreshOrder(app, user, stored);
  const outcome =
    order.status === 'pending' && (await partnerOf(app, order, 1)?.cancelOrder(order.id));
  if (outcome) {
    const status = outcome.status === 'cancelled' ? 'takenBack' : outcome.status;
    await recordOutcome(app, user, order, { ...outcome, status });
  }
  const after = await findOrder(app.db, user.id, order.id);
  if (after.status === 'cancelled') return after;
  const message =
    after.status === 'confirmed'
      ? "This order is already confirmed, so it can't be taken back"
      : "The supermarket can't take this order back now. Finish or cancel it at their checkout.";
  throw new ApiError(409, 'order_stands', message);
}

/** Sends an attempt that has just been recorded. */
export const sendOrder = (app, user, order, partner) =>
  learn(app, user, order, () => send(app, user, order, partner));

async function send(app, user, { id, retailerId, lines, slot, totalPence }, partner) {
  const link = await currentLink(app, user);
  if (link?.retailerId !== retailerId) throw refusalError('link_expired');
  return asShopper(app, link, (token) =>
    partner.placeOrder({ token, attemptId: id, lines, holdRef: slot.holdRef, totalPence }),
  );
}

async function learn(app, user, order, ask) {
  let needsLink = false;
  try {
    await recordOutcome(app, user, order, await ask());
  } catch (error) {
    needsLink = error.code === 'link_expired';
    if (!needsLink && !isOutage(error)) throw error;
    app.log.warn({ err: error.cause ?? error, orderId: order.id }, 'An order is still unsettled');
  }
  return { ...(await findOrder(app.db, user.id, order.id)), needsLink };
}
