import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { assertRefused, statusesOf } from '../testing/assertions.js';
import { createClient } from '../testing/client.js';
import { PASSWORD } from '../testing/fixtures.js';
import { startMailbox } from '../testing/mailbox.js';
import { startTestServer } from '../testing/server.js';

const mailbox = await startMailbox();
const server = await startTestServer({ smtpUrl: mailbox.url });
after(() => Promise.all([server.close(), mailbox.close()]));

const otp = (email, code) => server.call('POST', '/auth/otp', { email, code });
const clientFor = ({ body }) => createClient(server.url, body.accessToken);
const otherThan = (code) => (code === '000000' ? '000001' : '000000');

async function mailedCode(email) {
  assert.equal((await otp(email)).status, 202);
  return mailbox.codeFor(email);
}
const signInByCode = async (email) => otp(email, await mailedCode(email));

test('a mailed code signs a new address up, however it is spaced', async () => {
  await otp(' New@Example.com');
  const code = mailbox.codeFor('new@example.com');
  const reply = await otp('NEW@example.com', ` ${code.slice(0, 3)} ${code.slice(3)} `);
  assert.equal(reply.body.passwordRemoved, undefined);
  const { email, role, hasPassword } = (await clientFor(reply).get('/me')).body;
  assert.deepEqual([email, role, hasPassword], ['new@example.com', 'cook', false]);
});

test("asking doesn't reveal whether the account exists, or create one", async () => {
  const known = await otp((await server.signUp()).email);
  const unknown = await otp('unknown@example.com');
  assert.deepEqual([unknown.status, unknown.body], [known.status, known.body]);
  assert.equal((await server.signUp('unknown@example.com')).email, 'unknown@example.com');
});

test('a code is stored hashed, is for one address, and works once', async () => {
  const code = await mailedCode('once@example.com');
  const rows = await server.db.selectFrom('oneTimeCodes').selectAll().execute();
  assert.match(rows.find(({ email }) => email === 'once@example.com').codeHash, /^\$argon2id\$/);

  assertRefused(await otp('someone.else@example.com', code), 401, 'wrong_code');
  const replies = await Promise.all([1, 2, 3].map(() => otp('once@example.com', code)));
  assert.deepEqual(statusesOf(replies), [200, 401, 401]);
});

test('a code expires', async () => {
  const code = await mailedCode('late@example.com');
  await server.db
    .updateTable('oneTimeCodes')
    .set({ expiresAt: '2020-01-01T00:00:00.000Z' })
    .execute();
  assertRefused(await otp('late@example.com', code), 401, 'wrong_code', /expired/);
});

test('five wrong attempts spend a code, and a new one works', async () => {
  const email = 'guessed@example.com';
  const code = await mailedCode(email);
  await Promise.all([1, 2, 3, 4, 5].map(() => otp(email, otherThan(code))));
  assertRefused(await otp(email, code), 401, 'wrong_code');
  assert.equal((await signInByCode(email)).status, 200);
});

test('an address is mailed at most five codes in a quarter of an hour', async () => {
  for (let n = 0; n < 5; n += 1) await mailedCode('flooded@example.com');
  assertRefused(await otp('flooded@example.com'), 429, 'rate_limited');
  assert.equal(mailbox.messages.filter(({ to }) => to[0] === 'flooded@example.com').length, 5);
});

test('only the first code sign-in removes the password and signs other devices out', async () => {
  const earlier = await server.signUp();
  const { email } = earlier;
  const first = await signInByCode(email);
  assert.equal(first.body.passwordRemoved, true);
  assertRefused(await earlier.get('/me'), 401, 'unauthorized');
  const oldPassword = await server.call('POST', '/auth/login', { email, password: PASSWORD });
  assertRefused(oldPassword, 401, 'wrong_credentials');

  const owner = clientFor(first);
  assert.equal((await owner.put('/me/password', { password: 'the real owner' })).status, 200);
  assert.equal((await signInByCode(email)).body.passwordRemoved, undefined);
  assert.equal((await owner.get('/me')).body.id, earlier.id);
  assert.equal((await server.signIn(email, 'the real owner')).id, earlier.id);
});

test('a code that was just entered stands in for a forgotten password', async () => {
  const email = 'forgetful@example.com';
  await clientFor(await signInByCode(email)).put('/me/password', { password: 'soon forgotten' });
  const device = clientFor(await signInByCode(email));
  assert.equal((await device.put('/me/password', { password: 'easier to recall' })).status, 200);

  await server.db.updateTable('sessions').set({ codeEnteredAt: '2020-01-01T00:00:00Z' }).execute();
  assertRefused(
    await device.put('/me/password', { password: 'much later on' }),
    400,
    'invalid_input',
  );
});

test('without SMTP_URL, or with its server down, asking says so', async (t) => {
  const gone = await startMailbox();
  await gone.close();
  for (const [smtpUrl, code] of [
    [undefined, 'codes_unavailable'],
    [gone.url, 'code_not_sent'],
  ]) {
    const mailless = await startTestServer({ smtpUrl, logLevel: 'silent' });
    t.after(mailless.close);
    assertRefused(await mailless.call('POST', '/auth/otp', { email: 'a@example.com' }), 503, code);
  }
});
