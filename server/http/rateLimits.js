import { normalizeIP } from '@fastify/rate-limit';
import { ApiError } from '../errors.js';

export const MINUTE = 60_000;

/** The caller's network address; an IPv6 network counts as one. */
export const addressOf = (request) => normalizeIP(request.ip ?? '');

function tooMany(reason, retryAfterSec) {
  const minutes = Math.ceil(retryAfterSec / 60);
  const wait = minutes > 1 ? `${minutes} minutes` : 'a minute';
  return new ApiError(429, 'rate_limited', `${reason}. Try again in ${wait}.`, { retryAfterSec });
}

/**
 * An allowance of `max` uses per `timeWindow` for each `keyOf(request)`, kept in this process.
 * `take` throws a 429 once it is spent, and `giveBack` returns one use.
 */
export function createAllowance(app, { max, timeWindow, keyOf, reason = 'Too many requests' }) {
  const count = app.createRateLimit({ max, timeWindow, keyGenerator: keyOf, cache: 50_000 });
  const giveBack = (request) => count(request, { refund: true });
  async function take(request) {
    const { isExceeded, ttlInSeconds } = await count(request);
    if (!isExceeded) return;
    await giveBack(request);
    throw tooMany(reason, ttlInSeconds);
  }
  return { take, giveBack };
}
