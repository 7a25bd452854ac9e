/** Runs `work(trx)` in a transaction, joining the caller's if `db` already is one. */
export const inTransaction = (db, work) =>
  db.isTransaction ? work(db) : db.transaction().execute(work);

/**
 * Makes other transactions that lock this user wait for this one, and returns the user's row as it
 * now stands. An update that changes nothing is the row lock that both databases understand.
 */
export const lockUser = (trx, userId) =>
  trx
    .updateTable('users')
    .set((eb) => ({ createdAt: eb.ref('createdAt') }))
    .where('id', '=', userId)
    .returningAll()
    .executeTakeFirst();
