import { AxiosError } from 'axios';
import { client } from '../api/client';
import { createAccountsFake } from './accountsFake';
import { device } from './device';

export const listOf = (items) => ({ items, nextCursor: null });

const copy = (value) => (value === undefined ? value : JSON.parse(JSON.stringify(value)));

/**
 * Puts the accounts fake behind the app's client. `on('GET /recipes/:id', handler)` adds or
 * replaces a route; a handler gets `{user, body, query, id, headers}` and returns the reply.
 */
export function installFakeApi() {
  const accounts = createAccountsFake();
  const calls = [];
  const routes = {
    ...accounts.routes,
    'GET /health': () => ({ status: 'ok' }),
    'GET /retailer-links': () => listOf([]),
    'GET /favourites': () => listOf([]),
    'GET /plan-entries': () => listOf([]),
    'GET /recipes': () => ({ ...listOf([]), catalogueEmpty: true }),
  };

  client.defaults.adapter = async (config) => {
    if (!device.online) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    const { url, headers, params: query } = config;
    const name = `${config.method.toUpperCase()} ${url}`;
    const id = url.split('/')[2];
    const handler = routes[name] ?? routes[name.replace(`/${id}`, '/:id')];
    const body = config.data ? JSON.parse(config.data) : undefined;
    calls.push(name);
    try {
      if (!handler) throw { status: 404, data: { code: 'not_found', message: `No ${name}` } };
      const user = /^\/(auth|health)/.test(url) ? null : accounts.userOf(headers.Authorization);
      return { status: 200, config, data: copy(await handler({ user, body, query, id, headers })) };
    } catch (thrown) {
      throw new AxiosError(thrown.message, thrown.code, config, null, thrown.status && thrown);
    }
  };

  return {
    ...accounts,
    calls,
    count: (name) => calls.filter((call) => call === name).length,
    on: (name, handler) => void (routes[name] = handler),
  };
}

/** What a handler throws to leave the client with no reply. */
export const LOST = { code: AxiosError.ERR_NETWORK };
export const TIMED_OUT = { code: AxiosError.ETIMEDOUT };

/** A reply that the test releases when it chooses: `await gate.opened`, then `gate.open()`. */
export function createGate() {
  const gate = {};
  gate.opened = new Promise((resolve) => (gate.open = resolve));
  return gate;
}
