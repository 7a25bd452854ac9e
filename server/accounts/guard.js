import { ApiError } from '../errors.js';
import { MINUTE, addressOf, createAllowance } from '../http/rateLimits.js';
import { findSessionUser, justEnteredCode } from './sessions.js';
import { readToken, signedOut } from './tokens.js';
import { toUser } from './users.js';

// Pictures and pages have no account to count against, and many people can share an address.
const PUBLIC_REQUESTS_PER_MINUTE = 30_000;

/** 'public', 'editor' or, for a route that says nothing, 'user'. */
export const accessOf = (route) => route.config?.access ?? 'user';

export function assertEditor(user) {
  if (user.role !== 'editor') throw new ApiError(403, 'forbidden', 'Only editors can do that');
}

/** Sets `request.user` and `request.sessionId`, or refuses the request before its body is read. */
export function guardRoutes(app) {
  const { rateLimitPerMinute } = app.config;
  const perAccount = createAllowance(app, {
    max: rateLimitPerMinute,
    timeWindow: MINUTE,
    keyOf: (request) => request.user.id,
  });
  const perAddress = createAllowance(app, {
    max: Math.max(PUBLIC_REQUESTS_PER_MINUTE, rateLimitPerMinute),
    timeWindow: MINUTE,
    keyOf: addressOf,
  });

  app.decorateRequest('sessionId', null);
  app.addHook('onRequest', async (request) => {
    const access = accessOf(request.routeOptions);
    if (request.is404 || access === 'public') return perAddress.take(request);

    const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
    const claims = token && readToken(app, 'access', token);
    const row = claims && (await findSessionUser(app.db, claims.sid));
    if (!row) throw signedOut();

    request.user = { ...toUser(row), justEnteredCode: justEnteredCode(row) };
    request.sessionId = claims.sid;
    await perAccount.take(request);
    if (access === 'editor') assertEditor(request.user);
  });
}
