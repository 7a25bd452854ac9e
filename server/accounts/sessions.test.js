import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { jwtDecode } from 'jwt-decode';
import { assertRefused, statusesOf } from '../testing/assertions.js';
import { createClient } from '../testing/client.js';
import { PASSWORD } from '../testing/fixtures.js';
import { startTestServer } from '../testing/server.js';
import { grantEditor } from './users.js';

const server = await startTestServer();
after(server.close);

const refresh = (refreshToken) => server.call('POST', '/auth/refresh', { refreshToken });
const meWith = (token) => createClient(server.url, token).get('/me');
const addChef = (client) => client.post('/chefs', { displayName: 'Chef', bio: '' });

test('the access token carries the role and a 15-minute expiry', async () => {
  const { role, exp, iat } = jwtDecode((await server.signUpEditor()).accessToken);
  assert.deepEqual({ role, lifetime: exp - iat }, { role: 'editor', lifetime: 900 });
});

test('unsigned, altered, expired and wrong-kind tokens are refused', async () => {
  const cook = await server.signUp();
  const [head, payload, signature] = cook.accessToken.split('.');
  const claims = jwtDecode(cook.accessToken);
  const encode = (value) => Buffer.from(JSON.stringify(value)).toString('base64url');
  const tokens = [
    `${encode({ alg: 'none', typ: 'JWT' })}.${payload}.`,
    `${head}.${encode({ ...claims, role: 'editor' })}.${signature}`,
    server.app.jwt.sign({ ...claims, iat: 1000, exp: 2000 }),
    cook.refreshToken,
    'nonsense',
  ];
  for (const token of tokens) assertRefused(await meWith(token), 401, 'unauthorized');
  assertRefused(await refresh(cook.accessToken), 401, 'unauthorized');
});

test('the role comes from the database, never from a request or a token', async () => {
  const email = 'climber@example.com';
  await server.call('POST', '/auth/signup', { email, password: PASSWORD, role: 'editor' });
  const cook = await server.signIn(email);
  assert.equal((await cook.patch('/me', { role: 'editor' })).body.role, 'cook');
  assertRefused(await addChef(cook), 403, 'forbidden');

  await grantEditor(server.db, email);
  assert.equal((await addChef(cook)).status, 201);
  assert.equal(jwtDecode((await refresh(cook.refreshToken)).body.accessToken).role, 'editor');
});

test('a refresh whose reply was lost can be retried, until its successor is used', async () => {
  const { refreshToken } = await server.signUp();
  await refresh(refreshToken);
  await refresh(refreshToken);
  const retried = await refresh(refreshToken);
  assert.equal((await meWith(retried.body.accessToken)).status, 200);

  assert.equal((await refresh(retried.body.refreshToken)).status, 200);
  assertRefused(await refresh(refreshToken), 401, 'unauthorized');
});

test('whichever of several simultaneous refreshes the app keeps, it works', async () => {
  const { refreshToken } = await server.signUp();
  const replies = await Promise.all([1, 2, 3].map(() => refresh(refreshToken)));
  const next = await Promise.all(replies.map(({ body }) => refresh(body.refreshToken)));
  assert.deepEqual(statusesOf(next), [200, 200, 200]);
});

test('signing out ends that device at once and no other, and can be repeated', async () => {
  const phone = await server.signUp();
  const tablet = await server.signIn(phone.email);
  const logOut = () => server.call('POST', '/auth/logout', { refreshToken: phone.refreshToken });
  assert.deepEqual(statusesOf([await logOut(), await logOut()]), [204, 204]);
  assertRefused(await phone.get('/me'), 401, 'unauthorized');
  assertRefused(await refresh(phone.refreshToken), 401, 'unauthorized');
  assert.equal((await tablet.get('/me')).status, 200);
});

test("a session's id ends it, and does nothing else", async () => {
  const phone = await server.signUp();
  const tablet = await server.signIn(phone.email);
  const sessionId = jwtDecode(phone.accessToken).sid;
  assertRefused(await refresh(sessionId), 401, 'unauthorized');
  assert.equal((await server.call('POST', '/auth/logout', { sessionId })).status, 204);
  assertRefused(await refresh(phone.refreshToken), 401, 'unauthorized', /session has ended/);
  assert.equal((await tablet.get('/me')).status, 200);
});

test('a device signed out from another is told why', async () => {
  const phone = await server.signUp();
  const tablet = await server.signIn(phone.email);
  await tablet.put('/me/password', { password: 'a newer one', currentPassword: PASSWORD });
  await server.signIn(phone.email, 'a newer one');
  assertRefused(await refresh(phone.refreshToken), 401, 'unauthorized', /password was changed/);

  await tablet.delete('/account');
  assertRefused(await refresh(phone.refreshToken), 401, 'unauthorized', /has been deleted/);
});

test('a session that has lain idle past its expiry is over', async () => {
  const cook = await server.signUp();
  await server.db
    .updateTable('sessions')
    .set({ expiresAt: '2020-01-01T00:00:00.000Z' })
    .where('userId', '=', cook.id)
    .execute();
  assertRefused(await refresh(cook.refreshToken), 401, 'unauthorized', /180 days/);
});

test('a second server on the database accepts the same tokens', async () => {
  const cook = await server.signUp();
  const twin = await server.startTwin();
  assert.equal((await twin.as(cook).get('/me')).body.id, cook.id);
});

test('the rate limit is per account', async (t) => {
  const limited = await startTestServer({ rateLimitPerMinute: 5 });
  t.after(limited.close);
  // Signing up through the harness has used one request.
  const [busy, other] = [await limited.signUp(), await limited.signUp()];
  const replies = await Promise.all(Array.from({ length: 6 }, () => busy.get('/me')));
  assert.deepEqual(statusesOf(replies), [200, 200, 200, 200, 429, 429]);
  assert.equal((await other.get('/me')).status, 200);
});

test('three hundred people can sign up from one address in a minute', async (t) => {
  const office = await startTestServer({ rateLimitPerMinute: 5 });
  t.after(office.close);
  const signUps = Array.from({ length: 300 }, (_, n) =>
    office.call('POST', '/auth/signup', { email: `person${n}@example.com`, password: PASSWORD }),
  );
  assert.deepEqual(new Set(statusesOf(await Promise.all(signUps))), new Set([201]));
});
