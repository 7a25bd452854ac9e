// A change that gets no reply may or may not have been made. Every change that the API takes is safe
// to send twice, so the way to ask is to send it again. Failing that, the app reads everything afresh.

const REPEAT_AFTER_MS = [300, 1000];
const FIRST_CHECK_MS = 1000;
const SLOWEST_CHECK_MS = 16000;

const listeners = new Set();
let checkAfterMs = FIRST_CHECK_MS;
let checkTimer = null;

export const isChange = ({ method, anonymous }) => method !== 'get' && !anonymous;

/** Waits, then gives the request to send again within its first time limit. Null if there is none. */
export async function repeatOf(config) {
  const { repeatable = true, repeats = 0, data, sentAt, timeout } = config;
  const wait = REPEAT_AFTER_MS[repeats];
  const timeLeft = sentAt + timeout - Date.now() - wait;
  if (!repeatable || data instanceof FormData || !(timeLeft > 0)) return null;
  await new Promise((resolve) => setTimeout(resolve, wait));
  return { ...config, repeats: repeats + 1, timeout: timeLeft };
}

/** Asks `isReachable()` less and less often, and tells the listeners once it is. */
export function catchUpWhen(isReachable) {
  if (checkTimer || listeners.size === 0) return;
  checkTimer = setTimeout(async () => {
    const reached = await isReachable();
    checkTimer = null;
    if (reached) listeners.forEach((listener) => listener());
    else catchUpWhen(isReachable);
  }, checkAfterMs);
  checkAfterMs = Math.min(checkAfterMs * 2, SLOWEST_CHECK_MS);
}

export function noteChangeAnswered() {
  checkAfterMs = FIRST_CHECK_MS;
}

/** Calls `listener` when the server answers again after an unconfirmed change; returns its undo. */
export function onCatchUp(listener) {
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
    if (listeners.size > 0) return;
    clearTimeout(checkTimer);
    checkTimer = null;
  };
}
