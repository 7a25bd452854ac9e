import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { grantEditor } from './accounts/users.js';
import { MAX_BODY_BYTES } from './http/inputLimits.js';
import { assertRefused } from './testing/assertions.js';
import { startCornerShop } from './testing/cornerShop.js';
import {
  callRoute,
  pathOf,
  registeredRoutes,
  routeCases,
  shopperWithEverything,
} from './testing/everyRoute.js';

const shop = await startCornerShop({ showCode: () => {} });
after(shop.close);

const UNSTORABLE = ['a\0b', 'a\ud800b'];
const ODD_TEXT = [
  '',
  ' ',
  '-1',
  '1e999',
  '__proto__',
  'constructor',
  '\'"%_(<\\',
  '😀',
  'x'.repeat(3000),
];
const ODD_VALUES = [
  ...ODD_TEXT,
  null,
  undefined,
  true,
  -1,
  0.5,
  2 ** 31,
  2 ** 53 - 1,
  1e308,
  [],
  [[]],
  {},
];

const UNREADABLE_BODIES = [
  '{"a":',
  '{"__proto__":{"role":"editor"}}',
  Buffer.from([0x22, 0xff, 0xfe, 0x22]),
  `{"a":${'['.repeat(100_000)}${']'.repeat(100_000)}}`,
  JSON.stringify({ a: Array(100_000).fill(0) }),
  JSON.stringify({ a: 'x'.repeat(MAX_BODY_BYTES) }),
];

/** Copies of `value` with `replacement` in place of the whole, and of each part in turn. */
function* withEachPartAs(replacement, value) {
  yield replacement;
  if (value === null || typeof value !== 'object') return;
  for (const key of Object.keys(value)) {
    for (const part of withEachPartAs(replacement, value[key])) {
      yield Object.assign(structuredClone(value), { [key]: part });
    }
  }
}

/** Copies of a call with `text` in place of each path and query value in turn. */
const withEachUrlPartAs = (text, call) =>
  ['params', 'query'].flatMap((where) =>
    Object.keys(call[where] ?? {}).map((key) => ({
      ...call,
      [where]: { ...call[where], [key]: text },
    })),
  );

function assertAnswered({ status, body }, { lowest = 200, sent }) {
  const context = `${status} ${JSON.stringify(body).slice(0, 200)} for ${JSON.stringify(sent).slice(0, 300)}`;
  assert.ok(status >= lowest && status < 500, context);
  // The stand-ins answer with pages.
  if (status < 400 || typeof body === 'string') return;
  assert.match(body.code, /^[a-z_]+$/, context);
  assert.doesNotMatch(
    body.message,
    /^$|Invalid input|expected |received |undefined|FST_|SQL/,
    context,
  );
}

const shopper = await shopperWithEverything(shop);
await grantEditor(shop.db, shopper.user.email);
const cases = routeCases(shopper);

for (const route of registeredRoutes(shop.app, cases)) {
  test(`${route.name} answers bad input without a fault`, async () => {
    const { user } = shopper;
    const call = cases[route.name][1] ?? {};
    const send = async (sent, lowest) =>
      assertAnswered(await callRoute(user, route, sent), { lowest, sent });

    for (const body of route.method === 'GET' ? [] : UNREADABLE_BODIES) {
      const response = await fetch(shop.url + pathOf(route, call), {
        method: route.method,
        headers: {
          authorization: `Bearer ${user.accessToken}`,
          'content-type': 'application/json',
        },
        body,
      });
      const reply = { status: response.status, body: await response.text() };
      assertAnswered(reply, { lowest: 400, sent: String(body) });
    }

    await send({ ...call, query: { ...call.query, extra: 'a\0b' } }, 400);
    for (const sent of ODD_TEXT.flatMap((text) => withEachUrlPartAs(text, call))) await send(sent);
    if (!call.body) return;
    for (const text of UNSTORABLE) {
      for (const body of withEachPartAs(text, call.body)) await send({ ...call, body }, 400);
    }
    for (const value of ODD_VALUES) {
      for (const body of withEachPartAs(value, call.body)) await send({ ...call, body });
    }
  });
}

test('requests that never reach a route get the same kind of answer', async () => {
  const cook = await shop.signUp();
  assertRefused(await cook.get('/recipes/%E0%A4%A'), 400, 'bad_request');
  assertRefused(await cook.get('/recipes/a%00b'), 400, 'invalid_input');
  assertRefused(
    await cook.get('/me', undefined, { padding: 'x'.repeat(20_000) }),
    431,
    'too_large',
  );
  assertRefused(await cook.patch('/me', {}, { 'content-type': 'text/xml' }), 415, 'bad_request');
});

test('a request labelled as JSON may have no body', async () => {
  const cook = await shop.signUp();
  const reply = await cook.delete('/account', undefined, { 'content-type': 'application/json' });
  assert.equal(reply.status, 204);
});
