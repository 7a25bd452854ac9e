import assert from 'node:assert/strict';
import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, test } from 'node:test';
import { gzipSync } from 'node:zlib';
import { assertRefused } from '../testing/assertions.js';
import { startTestServer } from '../testing/server.js';

const parent = await mkdtemp(path.join(tmpdir(), 'recipe-grocery-web-'));
const webDir = path.join(parent, 'web');
await mkdir(path.join(webDir, '_expo'), { recursive: true });
await writeFile(path.join(parent, 'private.txt'), 'private');
await writeFile(path.join(webDir, 'index.html'), '<p>app</p>');
await writeFile(path.join(webDir, '_expo/app-1.js'), 'run()');
await writeFile(path.join(webDir, '_expo/app-1.js.gz'), gzipSync('run()'));

const server = await startTestServer({ webDir });
after(() => Promise.all([server.close(), rm(parent, { recursive: true })]));
const get = (url, headers) => server.call('GET', url, undefined, headers);

test('the web app is served at the root and on a reloaded screen, but not as an API answer', async () => {
  assert.equal((await get('/?linked=1')).body, '<p>app</p>');
  assert.equal((await get('/some/screen', { accept: 'text/html' })).body, '<p>app</p>');
  assert.equal((await get('/')).headers.get('cache-control'), 'no-cache');
  assertRefused(await get('/some/screen'), 404, 'not_found');
  assertRefused(await get('/_expo/missing.js'), 404, 'not_found');
  assertRefused(await server.call('POST', '/nowhere', {}), 404, 'not_found');
});

test('hashed files are sent compressed and cached for good', async () => {
  const { body, headers } = await get('/_expo/app-1.js');
  assert.deepEqual([body, headers.get('content-encoding')], ['run()', 'gzip']);
  assert.match(headers.get('cache-control'), /immutable/);
});

test('a missing file is not cached, and nothing outside the build is served', async () => {
  assert.equal((await get('/_expo/missing.js')).headers.get('cache-control'), 'no-store');
  for (const url of ['/..%2fprivate.txt', '/_expo/..%2f..%2fprivate.txt']) {
    assert.ok([403, 404].includes((await get(url)).status), url);
  }
});

test('security headers leave plain http, partner forms and the sign-in pop-up working', async () => {
  const { headers } = await get('/');
  const policy = headers.get('content-security-policy');
  assert.match(policy, /default-src 'self'/);
  assert.doesNotMatch(policy, /upgrade-insecure-requests|form-action/);
  assert.equal(headers.get('cross-origin-opener-policy'), null);
  assert.equal(headers.get('cross-origin-resource-policy'), 'cross-origin');
  assert.equal(headers.get('x-content-type-options'), 'nosniff');
});

test("Expo's development server may call the API, whose answers are never cached", async () => {
  const preflight = await server.call('OPTIONS', '/me', undefined, {
    origin: 'http://localhost:8081',
    'access-control-request-method': 'PATCH',
  });
  assert.equal(preflight.status, 204);
  assert.match(preflight.headers.get('access-control-allow-methods'), /PATCH/);
  assert.equal((await (await server.signUp()).get('/me')).headers.get('cache-control'), 'no-store');
});

test('OpenAPI describes the routes, their bodies and who may call them', async () => {
  const { paths } = (await get('/openapi.json')).body;
  const { schema } = paths['/plan-entries'].post.requestBody.content['application/json'];
  assert.deepEqual(schema.required, ['recipeId', 'date', 'servings']);
  assert.deepEqual(paths['/auth/login'].post.security, []);
  assert.deepEqual(paths['/recipes/{id}'].get.security, [{ accessToken: [] }]);
});
