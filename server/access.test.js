import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { assertRefused } from './testing/assertions.js';
import { startCornerShop } from './testing/cornerShop.js';
import {
  callRoute,
  registeredRoutes,
  routeCases,
  rowsMentioning,
  shopperWithEverything,
} from './testing/everyRoute.js';
import { signUpShopper } from './testing/shopper.js';

const shop = await startCornerShop({ showCode: () => {} });
after(shop.close);

const idsOf = ({ user, entry, basket, orderId }) => [
  user.id,
  user.email,
  entry.id,
  basket.id,
  orderId,
];

test('every route holds against a signed-out caller, a cook and a stranger', async (t) => {
  const owner = await shopperWithEverything(shop);
  const stranger = await signUpShopper(shop, 'corner');
  const cases = routeCases(owner);
  const before = await rowsMentioning(shop.db, idsOf(owner));

  for (const route of registeredRoutes(shop.app, cases)) {
    await t.test(route.name, async () => {
      assert.ok(cases[route.name], `Add "${route.name}" to routeCases in testing/everyRoute.js`);
      const [access, call] = cases[route.name];
      assert.equal(route.access, access === 'owner' ? 'user' : access);
      if (access === 'public') return;

      assertRefused(await callRoute(shop, route, call), 401, 'unauthorized');
      const reply = await callRoute(stranger, route, call);
      if (access === 'editor') assertRefused(reply, 403, 'forbidden');
      if (access === 'owner') assertRefused(reply, 404, 'not_found');
      if (access === 'user') assert.ok(![401, 403, 404].includes(reply.status), `${reply.status}`);
      for (const id of idsOf(owner)) assert.ok(!JSON.stringify(reply.body).includes(id));
    });
  }
  assert.deepEqual(await rowsMentioning(shop.db, idsOf(owner)), before);
});

test("the calls that a stranger can't make do work for the owner", async () => {
  const listed = routeCases(await shopperWithEverything(shop));
  for (const route of registeredRoutes(shop.app, listed)) {
    if (listed[route.name]?.[0] !== 'owner') continue;
    const owner = await shopperWithEverything(shop);
    const { status, body } = await callRoute(owner.user, route, routeCases(owner)[route.name][1]);
    assert.ok(status < 300, `${route.name}: ${JSON.stringify(body)}`);
  }
});

test("a stranger's lists hold none of another user's records", async () => {
  const owner = await shopperWithEverything(shop);
  const stranger = await shop.signUp();
  const paths = [
    '/favourites',
    '/plan-entries',
    '/retailer-links',
    `/baskets?weekStart=${owner.basket.weekStart}`,
  ];
  for (const path of paths) {
    assert.notDeepEqual((await owner.user.get(path)).body.items, [], path);
    assert.deepEqual((await stranger.get(path)).body.items, [], path);
  }
});

test('deleting an account leaves nothing of it in any table, and ends its tokens', async () => {
  const [leaver, stayer] = [await shopperWithEverything(shop), await shopperWithEverything(shop)];
  const { user } = leaver;
  await shop.call('POST', '/auth/otp', { email: user.email });
  const kept = await rowsMentioning(shop.db, idsOf(stayer));
  const tables = Object.keys(await rowsMentioning(shop.db, idsOf(leaver)));
  for (const table of [
    'sessions',
    'oneTimeCodes',
    'favourites',
    'planEntries',
    'baskets',
    'orders',
  ]) {
    assert.ok(tables.includes(table), table);
  }

  assert.equal((await user.delete('/account')).status, 204);
  assert.deepEqual(await rowsMentioning(shop.db, idsOf(leaver)), {});
  assert.deepEqual(await rowsMentioning(shop.db, idsOf(stayer)), kept);
  assertRefused(await user.get('/me'), 401, 'unauthorized');
  const refresh = await shop.call('POST', '/auth/refresh', { refreshToken: user.refreshToken });
  assertRefused(refresh, 401, 'unauthorized');
  assert.notEqual((await shop.signUp(user.email)).id, user.id);
});
