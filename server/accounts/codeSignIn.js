import { lockUser } from '../database/transactions.js';
import { ApiError } from '../errors.js';
import { spendCode } from './codes.js';
import { releaseAtPartners, removeEarlierHolder } from './earlierHolder.js';
import { hashSecret } from './secrets.js';
import { endSessions, startSession } from './sessions.js';
import { findUserRow, insertUser, updateUserRow } from './users.js';

/** Until a code has proven the address, anyone could have chosen the account's password. */
export const hasUnprovenPassword = (user) => Boolean(user?.passwordHash) && !user.emailProven;

const passwordWanted = () =>
  new ApiError(409, 'password_wanted', 'This account has a password. Enter it to keep everything.');

/**
 * Spends a checked code to sign in or up. `knownHash` is the hash of a password that the caller has
 * shown they know. Unless `mayRemove`, a sign-in that would remove anything is refused with the code
 * unspent. Returns `{user, session, passwordRemoved}`, or null if the code was spent meanwhile.
 */
export async function signInWithCode(app, codeKey, { knownHash, mayRemove, newPassword }) {
  const { email } = codeKey;
  const passwordHash = newPassword && (await hashSecret(newPassword));

  const outcome = await app.db.transaction().execute(async (trx) => {
    if (!(await spendCode(trx, codeKey))) return null;
    const { id } = (await insertUser(trx, { email })) ?? (await findUserRow(trx, email));
    const found = await lockUser(trx, id);

    const removing = hasUnprovenPassword(found) && found.passwordHash !== knownHash;
    if (removing && !mayRemove) throw passwordWanted();
    const removed = removing && (await removeEarlierHolder(trx, id));
    if (passwordHash) await endSessions(trx, id, 'passwordChanged');

    const changes = { emailProven: 1, ...(passwordHash && { passwordHash }) };
    const user = await updateUserRow(trx, id, changes);
    return { user, session: await startSession(trx, id, { byCode: true }), removed };
  });
  if (!outcome) return null;

  const { user, session, removed } = outcome;
  if (removed) await releaseAtPartners(app, removed);
  return { user, session, passwordRemoved: Boolean(removed) };
}
