import { randomUUID } from 'node:crypto';
import { owned } from '../database/owned.js';
import { now } from '../time.js';

const IDLE_LIFETIME_MS = 180 * 24 * 60 * 60 * 1000;

const newExpiry = () => new Date(Date.now() + IDLE_LIFETIME_MS).toISOString();

/** A session is one signed-in device. Its tokens stop working the moment its row is gone. */
export async function startSession(db, userId, { byCode = false } = {}) {
  const sessions = owned(db, 'sessions', userId);
  const session = {
    id: randomUUID(),
    generation: 1,
    codeEnteredAt: byCode ? now() : null,
    expiresAt: newExpiry(),
  };
  await sessions.delete().where('expiresAt', '<=', now()).execute();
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

export const endSessions = (db, userId, { except = '' } = {}) =>
  owned(db, 'sessions', userId).delete().where('id', '!=', except).execute();
