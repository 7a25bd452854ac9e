import { randomInt } from 'node:crypto';
import { CODE_LENGTH } from '../../core/validation/account.js';
import { lockUser } from '../database/transactions.js';
import { now } from '../time.js';
import { hashSecret, secretMatches } from './secrets.js';
import { endSessions, startSession } from './sessions.js';
import { findUserRow, insertUser, updateUserRow } from './users.js';

export const CODE_LIFETIME_MINUTES = 10;
const MAX_ATTEMPTS = 5;

/** Makes the address's one live code, without looking at whether it has an account. */
export async function createCode(db, email) {
  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  const values = {
    codeHash: await hashSecret(code),
    attempts: 0,
    expiresAt: new Date(Date.now() + CODE_LIFETIME_MINUTES * 60_000).toISOString(),
  };
  await db.deleteFrom('oneTimeCodes').where('expiresAt', '<=', now()).execute();
  await db
    .insertInto('oneTimeCodes')
    .values({ email, ...values })
    .onConflict((conflict) => conflict.column('email').doUpdateSet(values))
    .execute();
  return code;
}

/** Uses up one attempt and returns the live code's hash, if there is any attempt left. */
const takeAttempt = (db, email) =>
  db
    .updateTable('oneTimeCodes')
    .set((eb) => ({ attempts: eb('attempts', '+', 1) }))
    .where('email', '=', email)
    .where('attempts', '<', MAX_ATTEMPTS)
    .where('expiresAt', '>', now())
    .returning('codeHash')
    .executeTakeFirst();

/** Until now anyone could have signed up with this address, so what they set up stops working. */
async function proveAddress(trx, user) {
  await updateUserRow(trx, user.id, { emailProven: 1, passwordHash: null });
  await endSessions(trx, user.id);
}

/** Signs in or up. Returns `{user, session, passwordRemoved}`, or null for a wrong or spent code. */
export async function signInWithCode(db, { email, code }) {
  const live = await takeAttempt(db, email);
  if (!(await secretMatches(live?.codeHash, code))) return null;

  return db.transaction().execute(async (trx) => {
    const { numDeletedRows } = await trx
      .deleteFrom('oneTimeCodes')
      .where('email', '=', email)
      .where('codeHash', '=', live.codeHash)
      .executeTakeFirst();
    if (!numDeletedRows) return null;

    const { id } = (await insertUser(trx, { email })) ?? (await findUserRow(trx, email));
    const user = await lockUser(trx, id);
    if (!user.emailProven) await proveAddress(trx, user);
    return {
      user,
      session: await startSession(trx, id, { byCode: true }),
      passwordRemoved: !user.emailProven && user.passwordHash !== null,
    };
  });
}
