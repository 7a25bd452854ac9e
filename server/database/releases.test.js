// Every release must open the databases of the earlier ones: see docs/stored-data.md.
import assert from 'node:assert/strict';
import { cp, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { test } from 'node:test';
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';
import { bodyOf } from '../testing/client.js';
import { packsIn } from '../testing/cornerShop.js';
import { installation } from '../testing/installation.js';
import { startTestServer } from '../testing/server.js';
import { checkOut, linkRetailer } from '../testing/shopper.js';
import { buildWeek } from '../testing/week.js';

const WEEK = '2027-01-04';

/** A server on a copy of a release's folder, which holds its database and catalogue. */
async function serveRelease(t, version) {
  const dataDir = await mkdtemp(path.join(tmpdir(), 'recipe-grocery-release-'));
  const release = fileURLToPath(new URL(`../testing/releases/${version}`, import.meta.url));
  await cp(release, dataDir, { recursive: true });
  const server = await startTestServer({ dataDir, catalogueDir: dataDir, databaseUrl: undefined });
  t.after(() => server.close().then(() => rm(dataDir, { recursive: true })));
  return server;
}

async function opensWhole(t, version) {
  const server = await serveRelease(t, version);
  const cook = await server.signIn('cook@example.com');
  const read = async (address) => bodyOf(await cook.get(address));
  const listed = async (address) => (await read(address)).items;
  const [ordered, draft] = await listed(`/baskets?weekStart=${WEEK}`);

  await t.test('accounts, favourites and plan', async () => {
    const { postcode, spendLimitPence } = await read('/me');
    assert.deepEqual([postcode, spendLimitPence], ['M1 1AE', 1500]);
    const editor = await server.signIn('editor@example.com');
    assert.equal((await editor.get('/me')).body.role, 'editor');
    assert.equal((await listed('/retailer-links'))[0].retailerId, 'corner');
    assert.deepEqual(
      (await listed('/favourites')).map(({ recipe }) => recipe.title),
      ['Pilaf', 'Stew'],
    );
    assert.deepEqual(
      (await listed('/plan-entries')).map((meal) => [meal.recipe.title, meal.date, meal.servings]),
      [
        ['Stew', '2027-01-10', 2],
        ['Pilaf', '2027-01-10', 2],
      ],
    );
  });

  await t.test('a recipe and its picture', async () => {
    const [{ id }] = await listed('/recipes?q=stew');
    const { chefName, ingredients, steps, imageKey } = await read(`/recipes/${id}`);
    assert.equal(chefName, 'Test Kitchen');
    assert.deepEqual(
      ingredients.map(({ quantity, unit, name }) => `${quantity} ${unit} ${name}`),
      ['900 g onions', '1 kg beef mince', '1 tsp salt'],
    );
    assert.deepEqual([steps[1].text, steps[1].timerSec], ['Simmer the stew.', 1800]);
    const picture = await (await fetch(`${server.url}/media/${imageKey}`)).arrayBuffer();
    assert.equal((await sharp(picture).metadata()).width, 60);
  });

  await t.test('the confirmed order', async () => {
    const { status, totalPence, slot, basket } = await read(`/orders/${ordered.orderId}`);
    assert.deepEqual([status, basket.status], ['confirmed', 'checkedOut']);
    assert.deepEqual([totalPence, basket.totalPence, slot.pricePence], [1220, 1220, 200]);
    assert.deepEqual(packsIn(basket), {
      'Onions 1kg': 1,
      'Beef Mince 500g': 2,
      'Table Salt 750g': 1,
    });
  });

  await t.test('the draft, which keeps its swap and extra and can be ordered', async () => {
    const rebuilt = await buildWeek(cook, WEEK);
    for (const basket of [draft, rebuilt]) {
      assert.deepEqual([basket.id, basket.stale, basket.totalPence], [draft.id, false, 400]);
      assert.deepEqual(packsIn(basket), {
        'Value Onions 500g': 3,
        'Rice 1kg': 1,
        'Table Salt 750g': 1,
        'Milk 1l': 1,
      });
    }
    // The stored link lasts only 90 days.
    await linkRetailer(cook, 'corner');
    assert.equal((await checkOut(cook, rebuilt)).status, 'confirmed');
  });
}

for (const version of ['0.1.0', '0.2.0']) {
  test(`the database of ${version} opens whole`, (t) => opensWhole(t, version));
}

test('a database from a later release is refused, with the cause', async (t) => {
  const { open } = await installation(t);
  const db = await open();
  const migration = { name: '999-later', timestamp: new Date().toISOString() };
  await db.insertInto('kysely_migration').values(migration).execute();
  await db.destroy();
  await assert.rejects(open(), /a later release has upgraded it/);
});
