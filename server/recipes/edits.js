import { inTransaction } from '../database/transactions.js';
import { ApiError } from '../errors.js';

/**
 * Runs `edit(trx, revision)` for a change to chefs or recipes. Taking the next revision locks the
 * counter, so edits run one at a time and commit in revision order, on any number of servers.
 */
export const asEdit = (db, edit) =>
  inTransaction(db, async (trx) => {
    const { revision } = await trx
      .updateTable('recipeEdits')
      .set((eb) => ({ revision: eb('revision', '+', 1) }))
      .returning('revision')
      .executeTakeFirstOrThrow();
    return edit(trx, revision);
  });

/** Always later than the record's last stamp, even within a millisecond or on a slower clock. */
export const nextUpdatedAt = (record) =>
  new Date(Math.max(Date.now(), Date.parse(record.updatedAt) + 1)).toISOString();

export function assertNotOvertaken(what, stored, { updatedAt }) {
  if (!updatedAt || updatedAt === stored.updatedAt) return;
  const message = `Someone else has changed this ${what} since you opened it`;
  throw new ApiError(409, 'edit_conflict', message, { current: stored });
}
