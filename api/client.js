import { create } from 'axios';
import { API_URL } from './address';
import { isOnline } from './connectivity';
import { BASKET_OFFLINE, SIGNED_OUT, toFailure } from './errors';
import { clearTokens, currentTokens, readStoredTokens, saveTokens, sessionSignal } from './tokens';

export const TIMEOUT_MS = 15000;

/**
 * The app's one axios instance. It rejects with a plain `{code, message, status, details}`.
 * Two request options are added: `shopping` fails at once when offline, and `anonymous` sends
 * no token and never refreshes.
 */
export const client = create({
  baseURL: API_URL,
  timeout: TIMEOUT_MS,
  transitional: { clarifyTimeoutError: true },
});

let refreshing = null;

/** Gets new tokens. Concurrent callers share one call, and only a refusal signs the user out. */
export function refreshTokens() {
  refreshing ??= exchangeRefreshToken().finally(() => {
    refreshing = null;
  });
  return refreshing;
}

async function exchangeRefreshToken() {
  const signal = sessionSignal();
  const held = currentTokens();
  if (!held) throw SIGNED_OUT;
  // Another browser tab may have exchanged the token that this one holds.
  const stored = await readStoredTokens();
  const { refreshToken } = stored?.userId === held.userId ? stored : held;
  try {
    const reply = await client.post('/auth/refresh', { refreshToken }, { anonymous: true, signal });
    if (signal.aborted) throw SIGNED_OUT;
    await saveTokens(reply.data);
  } catch (error) {
    // Any other refusal comes from something in between, such as a proxy.
    if (error.code !== 'unauthorized') throw error;
    await clearTokens(error.message);
    throw SIGNED_OUT;
  }
}

client.interceptors.request.use(async (config) => {
  if (config.shopping && !isOnline()) throw BASKET_OFFLINE;
  if (config.anonymous) return config;

  config.signal ??= sessionSignal();
  if (!config.refreshed && currentTokens()?.expiresAt <= Date.now()) {
    config.refreshed = true;
    await refreshTokens();
  }
  if (!currentTokens()) throw SIGNED_OUT;
  config.sentToken = currentTokens().accessToken;
  config.headers.Authorization = `Bearer ${config.sentToken}`;
  return config;
});

client.interceptors.response.use(undefined, async (error) => {
  const { config } = error;
  const failure = toFailure(error);
  // `link_expired` is the supermarket's 401, and a refresh wouldn't cure it.
  const tokenRefused =
    config?.sentToken && failure.status === 401 && failure.code !== 'link_expired';
  if (!tokenRefused) throw failure;

  // A slow call can be refused after the token that it carried has already been replaced.
  const tokenReplaced = config.sentToken !== currentTokens()?.accessToken;
  if (tokenReplaced) return client.request(config);
  if (config.refreshed) {
    await clearTokens(failure.message);
    throw SIGNED_OUT;
  }
  await refreshTokens();
  return client.request({ ...config, refreshed: true });
});

/** Every item of a paged list. */
export async function fetchAll(url, params) {
  const items = [];
  let cursor;
  do {
    const { data } = await client.get(url, { params: { ...params, cursor } });
    items.push(...data.items);
    cursor = data.nextCursor;
  } while (cursor);
  return items;
}
