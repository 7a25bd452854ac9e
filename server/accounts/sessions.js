import { randomUUID } from 'node:crypto';
import { ACCOUNT_DELETED } from '../../core/accountDeleted.js';
import { owned } from '../database/owned.js';
import { minutesFromNow, now } from '../time.js';

const IDLE_DAYS = 180;
const IDLE_MINUTES = IDLE_DAYS * 24 * 60;
const CODE_STANDS_FOR_PASSWORD_MINUTES = 15;

const END_REASONS = {
  passwordChanged: 'You were signed out because your password was changed on another device.',
  addressProven:
    'You were signed out because a code sent to your e-mail address was used on another device. The old password no longer works.',
  idle: `You were signed out because this device wasn't used for ${IDLE_DAYS} days.`,
  deleted: ACCOUNT_DELETED,
  unknown: 'Your session has ended. Please sign in again.',
};

const newExpiry = () => minutesFromNow(IDLE_MINUTES);

/** A session is one signed-in device. Its tokens stop working the moment it expires or goes. */
export async function startSession(db, userId, { byCode = false } = {}) {
  const sessions = owned(db, 'sessions', userId);
  const session = {
    id: randomUUID(),
    generation: 1,
    codeEnteredAt: byCode ? now() : null,
    expiresAt: newExpiry(),
  };
  // An ended session is kept for a while, so that its device can be told why.
  await sessions.delete().where('expiresAt', '<=', minutesFromNow(-IDLE_MINUTES)).execute();
  await sessions.insert(session).execute();
  return session;
}

/** The user's row with the session's `generation` and `codeEnteredAt`, while the session lives. */
export const findSessionUser = (db, sessionId) =>
  db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .selectAll('users')
    .select(['sessions.generation', 'sessions.codeEnteredAt'])
    .where('sessions.id', '=', sessionId)
    .where('sessions.expiresAt', '>', now())
    .executeTakeFirst();

/** Someone who has forgotten their password signs in with a code, and can then replace it. */
export const justEnteredCode = ({ codeEnteredAt }) =>
  codeEnteredAt !== null && codeEnteredAt > minutesFromNow(-CODE_STANDS_FOR_PASSWORD_MINUTES);

/**
 * Trades a refresh token's generation for the next one, or returns null. A token keeps giving that
 * same successor until the successor is used, so a lost reply can be retried at any later time.
 */
export async function renewSession(db, sessionId, generation) {
  const next = generation + 1;
  await db
    .updateTable('sessions')
    .set({ generation: next, expiresAt: newExpiry() })
    .where('id', '=', sessionId)
    .where('generation', '=', generation)
    .where('expiresAt', '>', now())
    .execute();
  const user = await findSessionUser(db, sessionId);
  return user?.generation === next ? { user, session: { id: sessionId, generation: next } } : null;
}

export const endSession = (db, sessionId) =>
  db.deleteFrom('sessions').where('id', '=', sessionId).execute();

/** Signs the user's devices out, for a `reason` that is a key of END_REASONS. */
export const endSessions = (db, userId, reason, { except = '' } = {}) =>
  owned(db, 'sessions', userId)
    // A day back, so that a server whose clock is behind also sees it as over.
    .update({ expiresAt: minutesFromNow(-24 * 60), endReason: reason })
    .where('id', '!=', except)
    .where('expiresAt', '>', now())
    .execute();

/** What to tell a device whose refresh token, with these claims if it is genuine, was refused. */
export async function whySessionEnded(db, claims) {
  if (!claims) return END_REASONS.unknown;
  const find = (table, id) =>
    db.selectFrom(table).selectAll().where('id', '=', id).executeTakeFirst();
  const session = await find('sessions', claims.sid);
  if (session?.expiresAt <= now()) return END_REASONS[session.endReason ?? 'idle'];
  // Refresh tokens from 0.1.0 don't name their user.
  const deleted = claims.sub && !(await find('users', claims.sub));
  return deleted ? END_REASONS.deleted : END_REASONS.unknown;
}
