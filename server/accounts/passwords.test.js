import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { assertRefused, statusesOf } from '../testing/assertions.js';
import { createClient } from '../testing/client.js';
import { PASSWORD } from '../testing/fixtures.js';
import { startTestServer } from '../testing/server.js';
import { findUserRow } from './users.js';

// Trusting the proxy header lets these tests come from different addresses.
const server = await startTestServer({ trustProxy: '127.0.0.1' });
after(server.close);

const signUp = (body) => server.call('POST', '/auth/signup', body);
const logIn = (email, password, address = '10.0.0.1') =>
  server.call('POST', '/auth/login', { email, password }, { 'x-forwarded-for': address });

test('an address is trimmed and lower-cased, at sign-up and sign-in alike', async () => {
  const { body } = await signUp({ email: ' Ada.O’Neill@Example.COM ', password: PASSWORD });
  const me = await createClient(server.url, body.accessToken).get('/me');
  assert.equal(me.body.email, "ada.o'neill@example.com");
  assert.equal((await logIn("ADA.O'NEILL@example.com\n", PASSWORD)).status, 200);
  assertRefused(await signUp({ email: me.body.email, password: PASSWORD }), 409, 'email_taken');
});

test('a double-tapped sign-up makes one account', async () => {
  const body = { email: 'twice@example.com', password: PASSWORD };
  assert.deepEqual(statusesOf(await Promise.all([signUp(body), signUp(body)])), [201, 409]);
});

test('a bad address or password is refused with its cause', async () => {
  const cases = [
    [{ password: PASSWORD }, /Enter your e-mail/],
    ...['ada', 'ada@gmail', 'a..b@example.com', 'a,b@example.com', 'a b@example.com'].map(
      (email) => [{ email, password: PASSWORD }, /name@example.com/],
    ),
    [{ email: 'zoë@example.com', password: PASSWORD }, /accents/],
    [{ email: 'a@example.com\r\nBcc: b@example.com', password: PASSWORD }, /name@example.com/],
    [{ email: 'a@example.com', password: 'short' }, /at least 8/],
    [{ email: 'a@example.com', password: 'x'.repeat(201) }, /at most 200/],
  ];
  for (const [body, message] of cases)
    assertRefused(await signUp(body), 400, 'invalid_input', message);
});

test('a password is stored as an argon2id hash, and its accents may be encoded either way', async () => {
  await signUp({ email: 'accent@example.com', password: 'crème brûlée'.normalize('NFC') });
  assert.match((await findUserRow(server.db, 'accent@example.com')).passwordHash, /^\$argon2id\$/);
  assert.equal((await logIn('accent@example.com', 'crème brûlée'.normalize('NFD'))).status, 200);
});

test('a wrong password and an unknown address get the same answer', async () => {
  const { email } = await server.signUp();
  const wrong = await logIn(email, 'not the password');
  assertRefused(wrong, 401, 'wrong_credentials', /Wrong e-mail or password/);
  assert.deepEqual((await logIn('nobody@example.com', PASSWORD)).body, wrong.body);
});

test('guessing stops after ten tries, even in parallel, without locking the owner out', async () => {
  const { email } = await server.signUp();
  const guesses = await Promise.all(
    Array.from({ length: 14 }, (_, n) => logIn(email, `guess ${n}`)),
  );
  assert.deepEqual(statusesOf(guesses), [...Array(10).fill(401), ...Array(4).fill(429)]);

  const blocked = await logIn(email, PASSWORD);
  assertRefused(blocked, 429, 'rate_limited', /Try again in 15 minutes/);
  assert.ok(Number(blocked.headers.get('retry-after')) > 0);
  assert.equal((await logIn(email, PASSWORD, '10.0.0.2')).status, 200);
});

test('guessing from many addresses stops after fifty tries', async () => {
  const { email } = await server.signUp();
  await Promise.all(Array.from({ length: 50 }, (_, n) => logIn(email, 'guess', `10.1.0.${n}`)));
  assertRefused(await logIn(email, PASSWORD, '10.2.0.1'), 429, 'rate_limited');
});

test('right passwords never use up the allowance', async () => {
  const { email } = await server.signUp();
  for (let n = 0; n < 12; n += 1) assert.equal((await logIn(email, PASSWORD)).status, 200);
});

test('a new password needs the current one, and signs only other devices out', async () => {
  const phone = await server.signUp();
  const tablet = await server.signIn(phone.email);
  const password = 'another good password';

  assertRefused(await phone.put('/me/password', { password }), 400, 'invalid_input', /current/);
  const wrong = await phone.put('/me/password', { password, currentPassword: 'wrong' });
  assertRefused(wrong, 403, 'wrong_password');
  assert.equal((await tablet.get('/me')).status, 200);

  const changed = await phone.put('/me/password', { password, currentPassword: PASSWORD });
  assert.equal((await createClient(server.url, changed.body.accessToken).get('/me')).status, 200);
  assert.equal((await phone.get('/me')).status, 200);
  assertRefused(await tablet.get('/me'), 401, 'unauthorized');
  assert.equal((await logIn(phone.email, PASSWORD)).status, 401);
  assert.equal((await logIn(phone.email, password)).status, 200);
});
