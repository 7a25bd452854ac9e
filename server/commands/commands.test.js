import assert from 'node:assert/strict';
import { once } from 'node:events';
import { writeFile } from 'node:fs/promises';
import { request } from 'node:http';
import path from 'node:path';
import { test } from 'node:test';
import { assertRefused } from '../testing/assertions.js';
import { bodyOf, createClient } from '../testing/client.js';
import { PASSWORD } from '../testing/fixtures.js';
import { installation } from '../testing/installation.js';
import { loadIntoNewDatabase } from './firstLoad.js';

const ACCOUNT = { email: 'ada@example.com', password: PASSWORD };

const signUp = async (url) =>
  bodyOf(await createClient(url).post('/auth/signup', ACCOUNT)).accessToken;
const recipeCount = async (url, token) =>
  (await createClient(url, token).get('/recipes?limit=200')).body.items.length;

test('the default command loads samples once, prints codes, and keeps tokens over a restart', async (t) => {
  const { run } = await installation(t);
  const first = run([]);
  const url = await first.ready();
  await createClient(url).post('/auth/otp', { email: ACCOUNT.email });
  const code = await first.printed(/code for ada@example.com: (\d+)/);
  const { accessToken } = bodyOf(await createClient(url).post('/auth/otp', { ...ACCOUNT, code }));
  const count = await recipeCount(url, accessToken);
  assert.ok(count >= 24);
  assert.equal((await first.stop('SIGINT')).exitCode, 0);

  assert.equal(await recipeCount(await run([]).ready(), accessToken), count);
});

test('serve loads no samples and prints no codes, and a used database never gets samples', async (t) => {
  const { run } = await installation(t);
  const url = await run(['serve']).ready();
  const token = await signUp(url);
  assertRefused(await createClient(url).post('/auth/otp', ACCOUNT), 503, 'codes_unavailable');
  assert.equal(await recipeCount(await run([]).ready(), token), 0);
});

test('an interrupted first load leaves the database new', async (t) => {
  const db = await (await installation(t)).open();
  const addChef = (trx, id) =>
    trx.insertInto('chefs').values({ id, displayName: id, bio: '', updatedAt: '' }).execute();
  const interrupted = loadIntoNewDatabase(db, async (trx) => {
    await addChef(trx, 'half');
    throw new Error('power cut');
  });
  await assert.rejects(interrupted, /power cut/);

  await Promise.all([1, 2].map(() => loadIntoNewDatabase(db, (trx) => addChef(trx, 'whole'))));
  assert.deepEqual(await db.selectFrom('chefs').select('id').execute(), [{ id: 'whole' }]);
  await db.destroy();
});

test('two servers can start at once on a new database', async (t) => {
  const { run } = await installation(t);
  const [first, second] = await Promise.all([run(['serve']).ready(), run(['serve']).ready()]);
  assert.equal((await createClient(second, await signUp(first)).get('/me')).status, 200);
});

test('grant-editor works while the server runs, on existing accounts only', async (t) => {
  const { run } = await installation(t);
  const url = await run(['serve']).ready();
  const ada = createClient(url, await signUp(url));
  assert.equal((await run(['grant-editor', ' ADA@example.com']).ended).exitCode, 0);
  assert.equal((await ada.get('/me')).body.role, 'editor');

  const { exitCode, output } = await run(['grant-editor', 'bob@example.com']).ended;
  assert.equal(exitCode, 1);
  assert.match(output, /No account has the address bob@example.com/);
});

test('a request under way at SIGTERM is answered before the server exits', async (t) => {
  const server = (await installation(t)).run(['serve']);
  const url = await server.ready();
  const slow = request(`${url}/auth/signup`, {
    method: 'POST',
    headers: { 'content-type': 'application/json', expect: '100-continue' },
  });
  await once(slow, 'continue');
  const ended = server.stop();
  const [response] = await once(slow.end(JSON.stringify(ACCOUNT)), 'response');
  assert.equal(response.resume().statusCode, 201);
  assert.equal((await ended).exitCode, 0);
});

test('stopping npm stops the server that it started', async (t) => {
  const { run } = await installation(t);
  const settings = { PATH: process.env.PATH, npm_config_update_notifier: 'false' };
  const npm = run(['run', 'serve'], settings, ['npm']);
  const url = await npm.ready();
  // This waits for the server too, which shares npm's output.
  await npm.stop();
  await assert.rejects(fetch(`${url}/health`));
});

test('a start-up problem ends with its cause and no stack', async (t) => {
  const { dir, run } = await installation(t);
  const { port } = new URL(await run(['serve']).ready());
  const badCatalogue = path.join(dir, 'shop.csv');
  await writeFile(badCatalogue, 'name,pricePence,packSize,category\nMilk,free,1l,Dairy\n');

  const cases = [
    [{ PORT: port }, /Port \d+ is in use/],
    [{ PORT: 'http' }, /PORT must be a whole number/],
    [{ DATABASE_URL: 'mysql://me:hunter2@host/db' }, /DATABASE_URL must be an address like/],
    [{ TRUST_PROXY: 'yes' }, /TRUST_PROXY must/],
    [{ DATABASE_URL: '', DATA_DIR: badCatalogue }, /Can't open the database in/],
    [{ CATALOGUE_DIR: path.join(dir, 'missing') }, /CATALOGUE_DIR/],
    [{ CATALOGUE_DIR: dir }, /shop\.csv.*\b2\b/],
  ];
  for (const [settings, message] of cases) {
    const { exitCode, output } = await run(['serve'], settings).ended;
    assert.match(output, message);
    assert.doesNotMatch(output, /^\s+at |hunter2/m);
    assert.equal(exitCode, 1);
  }
});
