// Each network address that asks gets a code of its own, with attempts of its own, so a stranger
// can neither replace nor spend the owner's. A guess is only ever checked against one code.
import { randomInt } from 'node:crypto';
import { CODE_LENGTH } from '../../core/validation/account.js';
import { minutesFromNow, now } from '../time.js';
import { hashSecret, secretMatches } from './secrets.js';

export const CODE_LIFETIME_MINUTES = 10;
const MAX_ATTEMPTS = 5;

/**
 * Makes a code and hands it to `send(email, code)`, without looking at whether there is an account.
 * It replaces the asker's earlier code only once it has been sent.
 */
export async function issueCode(db, { email, address }, send) {
  await db.deleteFrom('oneTimeCodes').where('expiresAt', '<=', now()).execute();
  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  const codeHash = await hashSecret(code);
  await send(email, code);

  const expiresAt = minutesFromNow(CODE_LIFETIME_MINUTES);
  const values = { codeHash, attempts: 0, attemptsElsewhere: 0, expiresAt };
  await db
    .insertInto('oneTimeCodes')
    .values({ email, askedFrom: address, ...values })
    .onConflict((conflict) => conflict.columns(['email', 'askedFrom']).doUpdateSet(values))
    .execute();
}

/** The code asked for from this address, or else the newest, since phones change networks. */
async function codeMeantBy(db, { email, address }) {
  const live = await db
    .selectFrom('oneTimeCodes')
    .select(['askedFrom', 'codeHash'])
    .where('email', '=', email)
    .where('expiresAt', '>', now())
    .orderBy('expiresAt', 'desc')
    .execute();
  return live.find(({ askedFrom }) => askedFrom === address) ?? live[0];
}

const countAttempts = (db, key, counter, change) =>
  db
    .updateTable('oneTimeCodes')
    .set((eb) => ({ [counter]: eb(counter, '+', change) }))
    .where((eb) => eb.and(key))
    .where(counter, '<=', MAX_ATTEMPTS - change)
    .returning('codeHash')
    .executeTakeFirst();

/** Returns a right code's key for `spendCode`, or null. Only a wrong code uses up an attempt. */
export async function checkCode(db, { email, code, address }) {
  const meant = await codeMeantBy(db, { email, address });
  const key = meant && { email, codeHash: meant.codeHash };
  const counter = meant?.askedFrom === address ? 'attempts' : 'attemptsElsewhere';
  // Counted before it is checked, so sending many at once gains nothing.
  const allowed = key && (await countAttempts(db, key, counter, 1));
  if (!(await secretMatches(allowed?.codeHash, code))) return null;
  await countAttempts(db, key, counter, -1);
  return key;
}

/** Says whether the code was still there to spend. */
export async function spendCode(db, key) {
  const { numDeletedRows } = await db
    .deleteFrom('oneTimeCodes')
    .where((eb) => eb.and(key))
    .executeTakeFirst();
  return numDeletedRows > 0;
}
