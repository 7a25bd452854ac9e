import { jwtDecode } from 'jwt-decode';
import { createQueue } from './queue';
import { tokenStorage } from './tokenStorage';

let current = null;
let endReason = null;
let lifetime = new AbortController();
const listeners = new Set();
const inOrder = createQueue();

function withClaims({ accessToken, refreshToken }) {
  const { sub, sid, role, exp } = jwtDecode(accessToken);
  return { accessToken, refreshToken, userId: sub, sessionId: sid, role, expiresAt: exp * 1000 };
}

/** The tokens in use with their `userId`, `sessionId`, `role` and `expiresAt`, or null. */
export const currentTokens = () => current;

/** What the server said, if it was the server that ended the last session. */
export const sessionEndReason = () => endReason;

/** Aborts at sign-out, so that nothing asked for by one user reaches the next. */
export const sessionSignal = () => lifetime.signal;

/** Calls `listener(tokens)` when they are replaced or cleared; returns the function that stops it. */
export function onTokensChange(listener) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/** Unreadable tokens, such as those of a restored backup, count as none. */
export const readStoredTokens = () =>
  inOrder(tokenStorage.read)
    .then((text) => (text ? withClaims(JSON.parse(text)) : null))
    .catch(() => null);

export async function restoreTokens() {
  current = await readStoredTokens();
  return current;
}

export async function saveTokens({ accessToken, refreshToken }) {
  current = withClaims({ accessToken, refreshToken });
  listeners.forEach((listener) => listener(current));
  await inOrder(() => tokenStorage.write(JSON.stringify({ accessToken, refreshToken })));
}

export async function clearTokens(reason = null) {
  current = null;
  endReason = reason;
  lifetime.abort();
  lifetime = new AbortController();
  await Promise.all([
    inOrder(tokenStorage.clear),
    ...[...listeners].map((listener) => listener(null)),
  ]);
}
