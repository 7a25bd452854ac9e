import { create, isAxiosError, isCancel } from 'axios';
import { API_URL } from './address';
import { isOnline, noteNoReply, noteReply } from './connectivity';
import { BASKET_OFFLINE, notFromServer, SIGNED_OUT, toFailure } from './errors';
import { catchUpWhen, isChange, noteChangeAnswered, repeatOf } from './lostReplies';
import { clearTokens, currentTokens, readStoredTokens, saveTokens, sessionSignal } from './tokens';

export const TIMEOUT_MS = 15000;

/**
 * The app's one axios instance. It rejects with a plain `{code, message, status, details}`, which
 * for a change is `unconfirmed` if the server may have made it, and `repeated` if what the server
 * refused was a second sending. Three request options are added: `shopping` fails at once when
 * offline, `anonymous` sends no token and never refreshes, and `repeatable: false` is for a change
 * that mustn't be sent again when its reply is lost.
 */
export const client = create({
  baseURL: API_URL,
  timeout: TIMEOUT_MS,
  transitional: { clarifyTimeoutError: true },
});

/** Asks the server, whatever the device says of its connection. A reply puts the app back online. */
const isReachable = () =>
  client.get('/health', { anonymous: true }).then(
    () => true,
    () => false,
  );

/** Calls `retry`. If the app seems to be offline it finds out first, since `retry` may fail fast. */
export const retryOnline = (retry) => (isOnline() ? retry() : isReachable().then(() => retry()));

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

async function addToken(config) {
  config.signal ??= sessionSignal();
  if (!config.refreshed && currentTokens()?.expiresAt <= Date.now()) {
    config.refreshed = true;
    await refreshTokens();
  }
  if (!currentTokens()) throw SIGNED_OUT;
  config.sentToken = currentTokens().accessToken;
  config.headers.Authorization = `Bearer ${config.sentToken}`;
}

async function prepare(config) {
  // A repeat goes regardless, so that it fails as a change in doubt rather than as one never sent.
  if (config.shopping && !isOnline() && !config.repeats) throw BASKET_OFFLINE;
  if (!config.anonymous) await addToken(config);
  config.sentAt = Date.now();
  config.sentOffline = !isOnline();
  return config;
}

function noteAnswer(config) {
  // A reply that was already on its way when the connection went proves nothing.
  if (config.sentOffline) noteReply();
  if (isChange(config)) noteChangeAnswered();
}

async function afterLostReply(config, failure) {
  if (!isChange(config) || (config.sentOffline && !config.repeats)) throw failure;
  const repeat = failure.code !== 'timeout' && isOnline() && (await repeatOf(config));
  if (repeat) return client.request(repeat);
  catchUpWhen(isReachable);
  throw { ...failure, unconfirmed: true };
}

async function afterRefusedToken(config, failure) {
  // A slow call can be refused after the token that it carried has already been replaced.
  const tokenReplaced = config.sentToken !== currentTokens()?.accessToken;
  if (tokenReplaced) return client.request(config);
  if (config.refreshed) {
    await clearTokens(failure.message);
    throw SIGNED_OUT;
  }
  await refreshTokens();
  return client.request({ ...config, refreshed: true });
}

function onReply(reply) {
  const { config, data, status } = reply;
  // The server answers with JSON or, with a 204, nothing.
  if (typeof data === 'string' && status !== 204)
    return afterLostReply(config, notFromServer(null));
  noteAnswer(config);
  return reply;
}

function onError(error) {
  if (isCancel(error) || !isAxiosError(error)) throw toFailure(error);
  const { config, response } = error;
  if (!response) noteNoReply();
  const failure = toFailure(error);
  const fromServer = Boolean(response?.data?.code);
  if (!response || (!fromServer && response.status >= 500)) return afterLostReply(config, failure);

  noteAnswer(config);
  // `link_expired` is the supermarket's 401, and a refresh wouldn't cure it.
  if (config.sentToken && failure.status === 401 && failure.code !== 'link_expired') {
    return afterRefusedToken(config, failure);
  }
  if (!config.repeats) throw failure;
  const deletedTheFirstTime = config.method === 'delete' && fromServer && failure.status === 404;
  if (deletedTheFirstTime) return { ...response, status: 204, data: '' };
  throw { ...failure, repeated: true };
}

client.interceptors.request.use(prepare);
client.interceptors.response.use(onReply, onError);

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
