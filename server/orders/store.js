import { randomUUID } from 'node:crypto';
import { sumOf } from '../../core/money.js';
import { boughtLines } from '../../core/spend/bill.js';
import { owned } from '../database/owned.js';
import { ApiError, notFound } from '../errors.js';
import { minutesFromNow, now } from '../time.js';

// Reading a week reads all of its orders.
const MAX_ORDERS_PER_WEEK = 14;
// Each lists the whole week's lines, so a huge week takes fewer. This is about 4,000 lines.
const MAX_SENT_CHARACTERS_PER_WEEK = 2_500_000;
// No shop offers slots further ahead than this.
const BOOKING_DAYS = 28;
const UNSETTLED = ['unknown', 'pending'];

export const isUnsettled = (order) => UNSETTLED.includes(order.status);

const fromRow = (row) => ({ ...row, lines: JSON.parse(row.lines), slot: JSON.parse(row.slot) });

export async function findOrder(db, userId, id) {
  const row = await owned(db, 'orders', userId)
    .select()
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirst();
  if (!row) throw notFound('order');
  return fromRow(row);
}

export async function ordersInSlot(db, userId, slotId) {
  const rows = await owned(db, 'orders', userId)
    .select()
    .select(['id', 'weekStart', 'status', 'totalPence', 'slot'])
    .where('status', '<>', 'cancelled')
    .where('createdAt', '>', minutesFromNow(-BOOKING_DAYS * 24 * 60))
    .execute();
  return rows
    .filter(({ slot }) => JSON.parse(slot)?.id === slotId)
    .map(({ slot, ...order }) => order);
}

export async function unsettledOrders(db, userId) {
  const rows = await owned(db, 'orders', userId)
    .select()
    .selectAll()
    .where('status', 'in', UNSETTLED)
    .orderBy('createdAt')
    .execute();
  return rows.map(fromRow);
}

/**
 * An attempt to order a basket. Its id is the partner's idempotency key, and it keeps its own copy
 * of what is sent, so that sending it again sends the same thing.
 */
export function newOrder(user, basket) {
  const { lines, bill } = basket.sent;
  const createdAt = now();
  return {
    id: randomUUID(),
    userId: user.id,
    basketId: basket.id,
    retailerId: basket.retailerId,
    weekStart: basket.weekStart,
    postcode: user.postcode,
    status: 'unknown',
    totalPence: bill.totalPence,
    lines: boughtLines(lines).map(({ productId, productName, unitPricePence, qty }) => ({
      productId,
      productName,
      unitPricePence,
      qty,
    })),
    slot: basket.slot,
    createdAt,
    updatedAt: createdAt,
  };
}

export async function assertRoomForOrder(db, { userId, weekStart }) {
  const live = await owned(db, 'orders', userId)
    .select()
    .innerJoin('baskets', 'baskets.id', 'orders.basketId')
    .select((eb) => eb.fn('length', ['sent']).as('size'))
    .where('orders.weekStart', '=', weekStart)
    .where('orders.status', '<>', 'cancelled')
    .execute();
  if (live.length >= MAX_ORDERS_PER_WEEK) {
    throw new ApiError(422, 'too_many', `A week can have at most ${MAX_ORDERS_PER_WEEK} orders`);
  }
  if (sumOf(live, ({ size }) => size) > MAX_SENT_CHARACTERS_PER_WEEK) {
    throw new ApiError(422, 'too_many', "This week's orders have too many lines to add another");
  }
}

export async function insertOrder(db, order) {
  await owned(db, 'orders', order.userId)
    .insert({ ...order, lines: JSON.stringify(order.lines), slot: JSON.stringify(order.slot) })
    .execute();
}

/** Changes nothing once the order is settled, so that a late answer can't undo a newer one. */
export async function updateOrder(db, order, fields) {
  await owned(db, 'orders', order.userId)
    .update({ ...fields, updatedAt: now() })
    .where('id', '=', order.id)
    .where('status', 'in', UNSETTLED)
    // An answer that was on its way while the order's details were erased mustn't bring them back.
    .$if(Boolean(order.slot), (query) => query.where('slot', '<>', 'null'))
    .execute();
}
