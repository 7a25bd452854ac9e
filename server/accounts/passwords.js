import { lockUser } from '../database/transactions.js';
import { ApiError } from '../errors.js';
import { hashSecret, secretMatches } from './secrets.js';
import { endSessions, findSessionUser, justEnteredCode, startSession } from './sessions.js';
import { signedOut } from './tokens.js';
import { findUserRow, insertUser, updateUserRow } from './users.js';

export async function signUp(db, { email, password }) {
  const passwordHash = await hashSecret(password);
  return db.transaction().execute(async (trx) => {
    const user = await insertUser(trx, { email, passwordHash });
    if (!user) {
      throw new ApiError(
        409,
        'email_taken',
        'That e-mail already has an account. Sign in instead.',
      );
    }
    return { user, session: await startSession(trx, user.id) };
  });
}

/** Returns `{user, session}`, or null for a wrong address or password. */
export async function signInWithPassword(db, { email, password }) {
  const checked = await findUserRow(db, email);
  if (!(await secretMatches(checked?.passwordHash, password))) return null;

  return db.transaction().execute(async (trx) => {
    // The password may have been changed or removed while it was being checked.
    const user = await lockUser(trx, checked.id);
    if (user?.passwordHash !== checked.passwordHash) return null;
    return { user, session: await startSession(trx, user.id) };
  });
}

/**
 * Sets the password and signs other devices out. This device's session carries on, so a lost reply
 * doesn't sign it out. Returns `{user, session}`, or null if the current password is wrong.
 */
export async function changePassword(db, sessionId, { password, currentPassword }) {
  const checked = await findSessionUser(db, sessionId);
  if (!checked) throw signedOut();
  if (checked.passwordHash && (currentPassword || !justEnteredCode(checked))) {
    if (!currentPassword) {
      throw new ApiError(400, 'invalid_input', 'Enter your current password', {
        field: 'currentPassword',
      });
    }
    if (!(await secretMatches(checked.passwordHash, currentPassword))) return null;
  }

  const passwordHash = await hashSecret(password);
  return db.transaction().execute(async (trx) => {
    await updateUserRow(trx, checked.id, { passwordHash });
    // Rolls back if this device was signed out in the meantime.
    const user = await findSessionUser(trx, sessionId);
    if (!user) throw signedOut();
    await endSessions(trx, user.id, 'passwordChanged', { except: sessionId });
    return { user, session: { id: sessionId, generation: user.generation } };
  });
}
