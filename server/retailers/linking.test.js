import assert from 'node:assert/strict';
import { after, before, it } from 'node:test';
import { refusalOf, rowsOf } from '../testing/cornerShop.js';
import { startTestServer } from '../testing/server.js';
import { decide, linkRetailer, signInAt, signUpShopper } from '../testing/shopper.js';
import { switchesFor } from '../testing/switches.js';

const EVERYWHERE = 'tumblewick';
const SOUTH_ONLY = 'fernwhistle';
const INVERNESS = 'IV1 1AA';
const EXPO_GO = 'exp://phone.invalid:8081/--/linked';

let server;
before(async () => (server = await startTestServer({ logLevel: 'silent' })));
after(() => server.close());

const linksOf = async (user) => (await user.get('/retailer-links')).body.items;
const start = (user, fields) =>
  user.post('/retailer-links/start', { retailerId: EVERYWHERE, ...fields });
const finish = (user, answer) => user.post('/retailer-links', answer);

it('lists the partners that serve a postcode, however it is typed', async () => {
  const user = await server.signUp();
  const idsFor = async (postcode) =>
    (await user.get(`/retailers?postcode=${postcode}`)).body.items.map(({ id }) => id);
  assert.equal((await idsFor('sw1a1aa')).length, 3);
  assert.deepEqual(await idsFor('%20iv1%20%201aa'), [EVERYWHERE]);
  assert.match((await user.get('/retailers?postcode=London')).body.message, /full UK postcode/);
});

it('links a user who has no postcode through a labelled page, and shows no token', async () => {
  const user = await server.signUp();
  const page = await server.call('GET', (await start(user)).body.signInUrl);
  assert.match(page.body, /stand-in\. It takes no payment and delivers nothing/);

  const link = await linkRetailer(user, EVERYWHERE);
  assert.deepEqual(link, {
    userId: user.id,
    retailerId: EVERYWHERE,
    status: 'linked',
    linkedAt: link.linkedAt,
    retailerName: 'Tumblewick Stores',
    standIn: true,
    servesPostcode: true,
  });
  assert.deepEqual(await linksOf(user), [link]);
});

it('returns to the app with no code when the user denies', async () => {
  const user = await server.signUp();
  const { signInUrl } = (await start(user)).body;
  const { status, headers } = await decide(signInUrl, 'deny');
  assert.equal(status, 303);
  assert.ok(
    headers.get('location').startsWith(`${server.url}/?linked=1&error=access_denied&state=`),
  );
  assert.equal((await decide(signInUrl, 'allow')).status, 404);
  assert.deepEqual(await linksOf(user), []);
});

it('redirects only to this server and the app', async () => {
  const user = await server.signUp();
  for (const redirectUri of [`${server.url}/back`, 'recipegrocery://linked']) {
    const { headers } = await decide((await start(user, { redirectUri })).body.signInUrl, 'allow');
    assert.ok(headers.get('location').startsWith(`${redirectUri}?code=`));
  }
  const others = [
    'https://other.invalid/',
    '//other.invalid',
    `${server.url}@other.invalid/`,
    `blob:${server.url}/x`,
    'javascript:alert(1)',
    EXPO_GO,
  ];
  for (const redirectUri of others) {
    assert.deepEqual(refusalOf(await start(user, { redirectUri })), [400, 'redirect_not_allowed']);
  }
});

it('redirects to Expo Go when it serves for that', async (t) => {
  const development = await startTestServer({ forExpoGo: true });
  t.after(development.close);
  const { signInUrl } = (await start(await development.signUp(), { redirectUri: EXPO_GO })).body;
  const { headers } = await decide(signInUrl, 'allow');
  assert.ok(headers.get('location').startsWith(`${EXPO_GO}?code=`));
});

it('accepts a state once, from its own user, for its own partner', async () => {
  const [user, stranger] = await Promise.all([server.signUp(), server.signUp()]);
  const answer = await signInAt(user, EVERYWHERE);
  const { state } = await signInAt(stranger, EVERYWHERE);
  for (const reply of [
    await finish(stranger, answer),
    await finish(stranger, { ...answer, state }),
    await finish(user, { ...answer, retailerId: SOUTH_ONLY }),
  ]) {
    assert.deepEqual(refusalOf(reply), [400, 'link_failed']);
  }
  const both = await Promise.all([finish(user, answer), finish(user, answer)]);
  assert.deepEqual(both.map(({ status }) => status).sort(), [200, 400]);
  assert.deepEqual(await linksOf(stranger), []);
});

it('refuses a state that has expired', async () => {
  const user = await server.signUp();
  const answer = await signInAt(user, EVERYWHERE);
  await server.db
    .updateTable('linkStates')
    .set({ expiresAt: new Date().toISOString() })
    .where('userId', '=', user.id)
    .execute();
  assert.deepEqual(refusalOf(await finish(user, answer)), [400, 'link_failed']);
});

it('keeps one link, and gives up the token of one that is replaced or removed', async () => {
  const user = await signUpShopper(server, EVERYWHERE);
  const link = await linkRetailer(user, SOUTH_ONLY);
  assert.deepEqual(await linksOf(user), [link]);
  assert.equal((await rowsOf(server, 'standInTokens', user)).length, 1);

  assert.equal((await user.delete(`/retailer-links/${EVERYWHERE}`)).status, 404);
  assert.equal((await user.delete(`/retailer-links/${SOUTH_ONLY}`)).status, 204);
  assert.deepEqual(await linksOf(user), []);
  assert.deepEqual(await rowsOf(server, 'standInTokens', user), []);
  assert.deepEqual(refusalOf(await user.get('/products?q=milk')), [409, 'link_required']);
});

it("revokes a deleted account's token, and deletes even if the partner fails", async (t) => {
  const user = await signUpShopper(server, EVERYWHERE);
  const [{ token }] = await rowsOf(server, 'retailerLinks', user);
  const switches = switchesFor(server, EVERYWHERE);
  t.after(switches.reset);
  const revoked = [];
  switches.intercept('revoke', (given) => {
    revoked.push(given);
    throw new Error('down');
  });

  assert.equal((await user.delete('/account')).status, 204);
  assert.deepEqual(revoked, [token]);
  assert.deepEqual(await rowsOf(server, 'retailerLinks', user), []);
});

it("says when a partner doesn't serve the user's postcode", async () => {
  const user = await signUpShopper(server, SOUTH_ONLY);
  await user.patch('/me', { postcode: INVERNESS });
  assert.equal((await linksOf(user))[0].servesPostcode, false);
  assert.deepEqual(refusalOf(await user.get('/products?q=milk')), [409, 'postcode_not_served']);
  const again = await start(user, { retailerId: SOUTH_ONLY });
  assert.deepEqual(refusalOf(again), [409, 'postcode_not_served']);
});

it('keeps the old link when a new partner fails', async (t) => {
  const user = await signUpShopper(server, EVERYWHERE);
  const switches = switchesFor(server, SOUTH_ONLY);
  t.after(switches.reset);
  switches.intercept('finishSignIn', () => Promise.reject(new Error('down')));
  const reply = await finish(user, await signInAt(user, SOUTH_ONLY));
  assert.deepEqual(refusalOf(reply), [502, 'retailer_unavailable']);
  assert.equal((await linksOf(user))[0].retailerId, EVERYWHERE);
});

it('saves a postcode given with a link only once the link is made', async () => {
  const user = await server.signUp();
  await user.patch('/me', { postcode: INVERNESS });
  const postcodeNow = async () => (await user.get('/me')).body.postcode;

  const { body } = await start(user, { retailerId: SOUTH_ONLY, postcode: 'sw1a1aa' });
  const { headers } = await decide(body.signInUrl, 'allow');
  const { code, state } = Object.fromEntries(new URL(headers.get('location')).searchParams);
  const answer = { retailerId: SOUTH_ONLY, code, state };
  assert.equal((await finish(user, answer)).body.code, 'postcode_not_served');
  assert.equal((await finish(user, { ...answer, state: 'x', postcode: 'SW1A 1AA' })).status, 400);
  assert.equal(await postcodeNow(), INVERNESS);

  assert.equal((await finish(user, { ...answer, postcode: 'sw1a1aa' })).body.servesPostcode, true);
  assert.equal(await postcodeNow(), 'SW1A 1AA');
});
