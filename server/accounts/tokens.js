import { randomBytes } from 'node:crypto';
import jwt from '@fastify/jwt';
import { readSetting, setOnce } from '../database/settings.js';
import { ApiError } from '../errors.js';

export const signedOut = (message = 'Please sign in again') =>
  new ApiError(401, 'unauthorized', message);

/** Kept in the database, so that every server on it accepts the others' tokens. */
async function storedSecret(db) {
  await setOnce(db, 'jwtSecret', randomBytes(48).toString('base64url'));
  return readSetting(db, 'jwtSecret');
}

export async function registerTokens(app) {
  await app.register(jwt, {
    secret: app.config.jwtSecret ?? (await storedSecret(app.db)),
    sign: { algorithm: 'HS256' },
    verify: { algorithms: ['HS256'] },
  });
}

/** The `role` claim only tells the app which screens to show; the server reads the database. */
export const issueTokens = (app, user, session) => ({
  accessToken: app.jwt.sign(
    { kind: 'access', sub: user.id, sid: session.id, role: user.role },
    { algorithm: 'HS256', expiresIn: app.config.accessTokenLifetime ?? '15m' },
  ),
  refreshToken: app.jwt.sign({
    kind: 'refresh',
    sub: user.id,
    sid: session.id,
    generation: session.generation,
  }),
});

/** The claims of a genuine, unexpired token of that kind, or null. */
export function readToken(app, kind, token) {
  try {
    const claims = app.jwt.verify(token);
    return claims.kind === kind ? claims : null;
  } catch {
    return null;
  }
}
