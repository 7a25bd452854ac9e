import assert from 'node:assert/strict';
import { cp, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { test } from 'node:test';
import Database from 'better-sqlite3';
import { startTestServer } from '../testing/server.js';
import { minutesFromNow } from '../time.js';
import { hashSecret } from './secrets.js';

test('a code mailed by 0.1.0 works after the upgrade', async (t) => {
  const dataDir = await mkdtemp(path.join(tmpdir(), 'recipe-grocery-release-'));
  await cp(new URL('../testing/releases/0.1.0', import.meta.url), dataDir, { recursive: true });
  const [email, code] = ['new@example.com', '123456'];
  const old = new Database(path.join(dataDir, 'recipe-grocery.sqlite'));
  old
    .prepare('insert into oneTimeCodes values (?, ?, 4, ?)')
    .run(email, await hashSecret(code), minutesFromNow(5));
  old.close();

  const server = await startTestServer({ dataDir, databaseUrl: undefined });
  t.after(() => server.close().then(() => rm(dataDir, { recursive: true })));
  assert.equal((await server.call('POST', '/auth/otp', { email, code })).status, 200);
});
