import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { assertRefused, statusesOf } from '../testing/assertions.js';
import { createClient } from '../testing/client.js';
import { startMailbox } from '../testing/mailbox.js';
import { startTestServer } from '../testing/server.js';

const mailbox = await startMailbox();
// Trusting the proxy header lets these tests come from different addresses.
const server = await startTestServer({
  smtpUrl: mailbox.url,
  trustProxy: '127.0.0.1',
  logLevel: 'silent',
});
after(() => Promise.all([server.close(), mailbox.close()]));

const [HOME, MOBILE, STRANGER] = ['10.0.0.1', '10.0.0.2', '10.6.6.6'];

const otp = (email, code, address = HOME) =>
  server.call('POST', '/auth/otp', { email, code }, { 'x-forwarded-for': address });
const clientFor = ({ body }) => createClient(server.url, body.accessToken);
const otherThan = (code) => (code === '000000' ? '000001' : '000000');

async function mailedCode(email, address) {
  assert.equal((await otp(email, undefined, address)).status, 202);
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

test('one asker gets at most five codes in a quarter of an hour', async () => {
  for (let n = 0; n < 5; n += 1) await mailedCode('flooded@example.com');
  assertRefused(await otp('flooded@example.com'), 429, 'rate_limited');
  assert.equal(mailbox.messages.filter(({ to }) => to[0] === 'flooded@example.com').length, 5);
});

test('an address is mailed at most fifteen codes, whoever asks', async () => {
  const asks = Array.from({ length: 17 }, (_, n) =>
    otp('busy@example.com', undefined, `10.1.0.${n}`),
  );
  assert.deepEqual(statusesOf(await Promise.all(asks)), [...Array(15).fill(202), 429, 429]);
});

test('a stranger who asks and guesses until refused leaves the owner a way in', async () => {
  const email = 'pestered@example.com';
  const earlier = await mailedCode(email, HOME);
  const guess = () => otp(email, otherThan(mailbox.codeFor(email)), STRANGER);
  for (let n = 0; n < 5; n += 1) await guess();
  for (let n = 0; n < 5; n += 1) await mailedCode(email, STRANGER).then(guess);
  assertRefused(await otp(email, undefined, STRANGER), 429, 'rate_limited');
  assertRefused(await guess(), 429, 'rate_limited');

  assert.equal((await otp(email, earlier, HOME)).status, 200);
  assert.equal((await otp(email, await mailedCode(email, MOBILE), MOBILE)).status, 200);
});

test('a code works after a change of network, where all others share five attempts', async () => {
  const email = 'roaming@example.com';
  assert.equal((await otp(email, await mailedCode(email, HOME), MOBILE)).status, 200);

  const code = await mailedCode(email, HOME);
  await Promise.all([1, 2, 3, 4, 5].map((n) => otp(email, otherThan(code), `10.2.0.${n}`)));
  assertRefused(await otp(email, code, MOBILE), 401, 'wrong_code');
});

test('more codes make guessing no easier: a guess meets one, and stops after 25', async () => {
  const email = 'besieged@example.com';
  const first = await mailedCode(email, HOME);
  await mailedCode(email, STRANGER);
  assertRefused(await otp(email, first, STRANGER), 401, 'wrong_code');

  const guesses = Array.from({ length: 26 }, (_, n) => otp(email, first, `10.3.0.${n}`));
  assert.deepEqual(statusesOf(await Promise.all(guesses)), [...Array(24).fill(401), 429, 429]);
});

test("a code that wasn't sent neither counts nor replaces the last one", async () => {
  const email = 'unlucky@example.com';
  const code = await mailedCode(email);
  mailbox.refusing = true;
  const failed = [];
  for (let n = 0; n < 6; n += 1) failed.push((await otp(email)).body.code);
  mailbox.refusing = false;

  assert.deepEqual(failed, Array(6).fill('code_not_sent'));
  assert.equal((await otp(email, code)).status, 200);
  assert.equal((await signInByCode(email)).status, 200);
});

test('an address with any mark that mail allows signs up, and gets its code', async () => {
  const marked = [..."&=#!$%*/?^`{|}~'+"].map((mark) => `r${mark}d@example.com`);
  for (const email of [...marked, "jones'@example.co.uk", 'sam@example.xn--p1ai']) {
    await server.signUp(email);
  }
  const replies = await Promise.all(marked.map(signInByCode));
  assert.deepEqual(new Set(statusesOf(replies)), new Set([200]));
});

test('a code that was just entered stands in for a forgotten password', async () => {
  const email = 'forgetful@example.com';
  await clientFor(await signInByCode(email)).put('/me/password', { password: 'soon forgotten' });
  const device = clientFor(await signInByCode(email));
  assert.equal((await device.get('/me')).body.justEnteredCode, true);
  assert.equal((await device.put('/me/password', { password: 'easier to recall' })).status, 200);

  await server.db.updateTable('sessions').set({ codeEnteredAt: '2020-01-01T00:00:00Z' }).execute();
  assert.equal((await device.get('/me')).body.justEnteredCode, false);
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
