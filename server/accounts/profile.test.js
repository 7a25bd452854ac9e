import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { assertRefused } from '../testing/assertions.js';
import { startTestServer } from '../testing/server.js';

const server = await startTestServer();
after(server.close);

const DEFAULTS = {
  postcode: null,
  defaultServings: 2,
  spendLimitPence: null,
  dietDefaults: [],
  weekStartsOn: 1,
};
const CHOSEN = {
  postcode: 'M1 1AE',
  defaultServings: 4,
  spendLimitPence: 0,
  dietDefaults: ['vegan'],
};

test('a new user has the default settings and no secrets', async () => {
  const cook = await server.signUp();
  const { createdAt, ...user } = (await cook.get('/me')).body;
  assert.equal(new Date(createdAt).toISOString(), createdAt);
  assert.deepEqual(user, {
    id: cook.id,
    email: cook.email,
    role: 'cook',
    hasPassword: true,
    justEnteredCode: false,
    ...DEFAULTS,
  });
});

test('an omitted field stays and null clears', async () => {
  const cook = await server.signUp();
  const start = (await cook.get('/me')).body;
  await Promise.all(
    Object.entries(CHOSEN).map(([key, value]) => cook.patch('/me', { [key]: value })),
  );
  assert.deepEqual((await cook.patch('/me', {})).body, { ...start, ...CHOSEN });

  const nulls = Object.fromEntries(Object.keys(CHOSEN).map((key) => [key, null]));
  assert.deepEqual((await cook.patch('/me', nulls)).body, start);
});

test('a postcode is accepted however it is spaced or cased', async () => {
  const cook = await server.signUp();
  for (const typed of ['sw1a1aa', ' SW1A  1aa ', 'S W1A\t1AA', 'sw1a\u00a01aa\u200b']) {
    assert.equal((await cook.patch('/me', { postcode: typed })).body.postcode, 'SW1A 1AA');
  }
});

test('a bad value names its cause and saves nothing', async () => {
  const cook = await server.signUp();
  const saved = (await cook.patch('/me', CHOSEN)).body;
  const bad = {
    postcode: [['SW1A', '12345', 'SW1A 1A', '', 7], /UK postcode/],
    defaultServings: [[0, 13, 2.5, '2'], /Servings .* 1 to 12/],
    spendLimitPence: [[-1, 100001, 10.5, '60'], /spend limit/],
    dietDefaults: [[['keto'], 'vegan'], /Dietary defaults/],
  };
  for (const [field, [values, message]] of Object.entries(bad)) {
    for (const value of values) {
      const reply = await cook.patch('/me', { defaultServings: 9, [field]: value });
      assertRefused(reply, 400, 'invalid_input', message);
    }
  }
  assert.deepEqual((await cook.get('/me')).body, saved);
  assert.equal((await cook.patch('/me', { spendLimitPence: 100000 })).status, 200);
});
