import { owned } from '../database/owned.js';
import { notFound } from '../errors.js';
import { now } from '../time.js';

// A saving that was taken leaves a receipt, which makes it safe to resend and says how to undo it.

const HOUR_MS = 3_600_000;
const LISTED_HOURS = 1;
const KEPT_HOURS = 24;
const MOST_LISTED = 50;

const receiptsOf = (db, userId) => owned(db, 'savings', userId);
const hoursAgo = (hours) => new Date(Date.now() - hours * HOUR_MS).toISOString();

export async function findReceipt(db, userId, id) {
  const row = await receiptsOf(db, userId)
    .select()
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => notFound('saving'));
  return { ...row, undo: JSON.parse(row.undo) };
}

export const receiptWithKey = (db, userId, key) =>
  receiptsOf(db, userId).select().select('id').where('key', '=', key).executeTakeFirst();

/** A basket's recent savings that still stand, newest first. */
export const standingReceipts = (db, userId, basketId) =>
  receiptsOf(db, userId)
    .select()
    .select(['id', 'key', 'label', 'changePence'])
    .where('basketId', '=', basketId)
    .where('undoneAt', 'is', null)
    .where('createdAt', '>', hoursAgo(LISTED_HOURS))
    .orderBy('createdAt', 'desc')
    .limit(MOST_LISTED)
    .execute();

export async function addReceipt(trx, userId, receipt) {
  const receipts = receiptsOf(trx, userId);
  await receipts.delete().where('createdAt', '<', hoursAgo(KEPT_HOURS)).execute();
  await receipts
    .insert({ ...receipt, undo: JSON.stringify(receipt.undo), createdAt: now() })
    .execute();
}

export const markUndone = (trx, userId, id) =>
  receiptsOf(trx, userId).update({ undoneAt: now() }).where('id', '=', id).execute();

/** A saving can't be undone once its basket has gone to another shop or other days. */
export const retireReceipts = (db, userId, basketIds) =>
  receiptsOf(db, userId).update({ undoneAt: now() }).where('basketId', 'in', basketIds).execute();
