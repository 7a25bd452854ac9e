import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { assertRefused } from '../testing/assertions.js';
import { bodyOf, createClient } from '../testing/client.js';
import { addExtra, build, rowsOf, startCornerShop } from '../testing/cornerShop.js';
import { rowsMentioning } from '../testing/everyRoute.js';
import { PASSWORD } from '../testing/fixtures.js';
import { checkOut, decide, signInAt, submit, withSlot } from '../testing/shopper.js';

const codes = new Map();
const shop = await startCornerShop({ showCode: (email, code) => codes.set(email, code) });
after(shop.close);

const POSTCODE = 'M1 1AE';

/** Asks for a code, and returns the function that enters it along with any other fields. */
async function askForCode({ email }) {
  bodyOf(await shop.call('POST', '/auth/otp', { email }));
  const code = codes.get(email);
  return (fields) => shop.call('POST', '/auth/otp', { email, code, ...fields });
}
const clientFor = (reply) => createClient(shop.url, bodyOf(reply).accessToken);
const logIn = ({ email }, password) => shop.call('POST', '/auth/login', { email, password });
const everythingOf = async (user) => {
  const { users, sessions, ...rest } = await rowsMentioning(shop.db, [user.id]);
  return rest;
};

/** A password account with a confirmed order, an unfinished checkout and a draft holding a slot. */
async function busyShopper() {
  const { user, basket } = await shop.shopperWithDraft();
  bodyOf(await user.patch('/me', { postcode: POSTCODE, spendLimitPence: 4000 }));
  const topUp = async () => withSlot(user, await addExtra(user, await build(user), 'milk'));
  const confirmed = await checkOut(user, basket);
  const pending = bodyOf(await submit(user, await topUp()));
  return { user, confirmed, pending, draft: await topUp() };
}

test("the code alone removes the earlier holder's ways in, link and delivery details", async () => {
  const { user, confirmed, pending, draft } = await busyShopper();
  const bystander = (await busyShopper()).user;
  const untouched = await everythingOf(bystander);
  const halfLinked = await signInAt(user, 'rival');

  const reply = await (await askForCode(user))();
  assert.equal(reply.body.passwordRemoved, true);
  const owner = clientFor(reply);

  assertRefused(await logIn(user, PASSWORD), 401, 'wrong_credentials');
  assertRefused(await user.get('/me'), 401, 'unauthorized');
  const refresh = await shop.call('POST', '/auth/refresh', { refreshToken: user.refreshToken });
  assertRefused(refresh, 401, 'unauthorized', /code sent to your e-mail/);
  assert.deepEqual(bodyOf(await owner.get('/retailer-links')).items, []);
  assertRefused(await owner.post('/retailer-links', halfLinked), 400, 'link_failed');

  const ours = Object.entries(await rowsMentioning(shop.db, [user.id]))
    .filter(([table]) => !table.startsWith('standIn'))
    .join();
  const details = [POSTCODE, confirmed.retailerOrderRef, confirmed.slot.start, draft.slot.start];
  for (const detail of [
    ...details,
    pending.retailerOrderRef,
    pending.checkoutUrl.split('/').pop(),
  ]) {
    assert.ok(!ours.includes(detail), detail);
  }

  const me = bodyOf(await owner.get('/me'));
  assert.deepEqual([me.id, me.hasPassword, me.spendLimitPence], [user.id, false, 4000]);
  for (const [table, count] of Object.entries({ planEntries: 1, baskets: 3, orders: 2 })) {
    assert.equal((await rowsOf(shop, table, user)).length, count, table);
  }
  assert.deepEqual(await everythingOf(bystander), untouched);
});

test('the supermarket keeps the confirmed delivery, and nothing else that works', async () => {
  const { user, pending } = await busyShopper();
  bodyOf(await (await askForCode(user))());
  await decide(pending.checkoutUrl, 'confirm');

  const column = async (table, name) => (await rowsOf(shop, table, user)).map((row) => row[name]);
  assert.deepEqual((await column('standInOrders', 'status')).sort(), ['confirmed', 'lapsed']);
  assert.deepEqual(await column('standInHolds', 'booked'), [1]);
  assert.deepEqual(await column('standInTokens', 'token'), []);
});

test('warnings and wrong passwords spend nothing, and the right one keeps everything', async () => {
  const { user } = await busyShopper();
  const before = await everythingOf(user);
  const enter = await askForCode(user);
  for (let n = 0; n < 6; n += 1) {
    assertRefused(await enter({ warnFirst: true }), 409, 'password_wanted');
    assertRefused(await enter({ password: 'not it' }), 401, 'wrong_credentials');
  }

  const reply = await enter({ password: PASSWORD });
  assert.deepEqual([reply.status, reply.body.passwordRemoved], [200, undefined]);
  assertRefused(await enter({ password: PASSWORD }), 401, 'wrong_code');
  // The address is now proven, so later codes need no password.
  assert.equal((await (await askForCode(user))({ warnFirst: true })).status, 200);
  assert.equal((await (await askForCode(user))()).body.passwordRemoved, undefined);

  assert.deepEqual(await everythingOf(user), before);
  assert.equal(bodyOf(await user.get('/me')).postcode, POSTCODE);
  assert.equal((await logIn(user, PASSWORD)).status, 200);
});

test('without the right code, nothing is said of the account or its password', async () => {
  const user = await shop.signUp();
  const answers = [];
  for (const asker of [user, { email: 'nobody@example.com' }]) {
    const enter = await askForCode(asker);
    const code = codes.get(asker.email) === '000000' ? '000001' : '000000';
    for (const fields of [{ warnFirst: true }, { password: PASSWORD }, { password: 'not it' }]) {
      answers.push((await enter({ code, ...fields })).body.code);
    }
  }
  assert.deepEqual(answers, Array(6).fill('wrong_code'));
});

test('passwords given with a code count as guesses', async () => {
  const user = await shop.signUp();
  const enter = await askForCode(user);
  for (let n = 0; n < 10; n += 1) await enter({ password: `guess ${n}` });
  assertRefused(await enter({ password: PASSWORD }), 429, 'rate_limited');
  assertRefused(await logIn(user, PASSWORD), 429, 'rate_limited');
});

test('a code replaces a forgotten password, and signs other devices out', async () => {
  const user = await shop.signUp();
  const enter = await askForCode(user);
  assertRefused(await enter({ newPassword: 'short' }), 400, 'invalid_input', /at least 8/);
  const phone = clientFor(await enter({ newPassword: 'my second password' }));
  assertRefused(await logIn(user, PASSWORD), 401, 'wrong_credentials');
  bodyOf(await phone.patch('/me', { postcode: POSTCODE }));

  const tablet = clientFor(await (await askForCode(user))({ newPassword: 'my third password' }));
  assertRefused(await phone.get('/me'), 401, 'unauthorized');
  assert.equal(bodyOf(await tablet.get('/me')).postcode, POSTCODE);
  assert.equal((await logIn(user, 'my third password')).status, 200);
});
