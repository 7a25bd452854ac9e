import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { chmodSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { describe, test } from 'node:test';
import { setTimeout as pause } from 'node:timers/promises';
import Database from 'better-sqlite3';
import { sql } from 'kysely';
import { findUserRow } from '../accounts/users.js';
import { installation } from '../testing/installation.js';
import { startTestServer } from '../testing/server.js';
import { checkOut, signUpShopper } from '../testing/shopper.js';
import { buildWeek, planMeal, stocked } from '../testing/week.js';
import { writeSetting } from './settings.js';
import { SQLITE_FILE } from './sqlite.js';

const skip = Boolean(process.env.TEST_DATABASE_URL) && 'PostgreSQL keeps its own files';

const databaseFiles = (dir) =>
  readdirSync(dir)
    .filter((name) => name.startsWith(SQLITE_FILE))
    .map((name) => path.join(dir, name));
// Read by another process, since closing a file in this one would drop SQLite's locks on it.
const tracesIn = (dir, secrets) => {
  const bytes = execFileSync('cat', databaseFiles(dir), { maxBuffer: Infinity });
  return secrets.filter((secret) => bytes.includes(secret));
};
const modeOf = (file) => statSync(file).mode & 0o777;

async function serverWithCustomer(t) {
  const server = await startTestServer({ catalogues: { shop: [stocked('Rice', '1kg', 9000)] } });
  t.after(server.close);
  const cook = await signUpShopper(server);
  await cook.patch('/me', { postcode: 'ZE2 9QX' });
  await planMeal(cook, await server.publishRecipe());
  await checkOut(cook, await buildWeek(cook));
  const secrets = [cook.email, 'ZE2 9QX', (await findUserRow(server.db, cook.email)).passwordHash];
  const traces = () => tracesIn(server.config.dataDir, secrets);
  assert.deepEqual(traces(), secrets);

  async function deleteAccount() {
    assert.equal((await cook.delete('/account')).status, 204);
  }
  return { server, traces, deleteAccount };
}

describe('a deleted account', { skip }, () => {
  test('leaves nothing in the file or its log', async (t) => {
    const { traces, deleteAccount } = await serverWithCustomer(t);
    await deleteAccount();
    assert.deepEqual(traces(), []);
  });

  test('is zeroed in a file too large to rewrite at once', async (t) => {
    const { server, traces, deleteAccount } = await serverWithCustomer(t);
    await writeSetting(server.db, 'ballast', randomBytes(4_000_000).toString('hex'));
    await deleteAccount();
    assert.deepEqual(traces(), []);
  });

  test('is erased once a backup has stopped reading', { timeout: 30_000 }, async (t) => {
    const { server, traces, deleteAccount } = await serverWithCustomer(t);
    const backup = new Database(path.join(server.config.dataDir, SQLITE_FILE));
    backup.exec('begin; select count(*) from users');
    await deleteAccount();
    assert.notDeepEqual(traces(), []);
    backup.close();
    while (traces().length > 0) await pause(100, null, { signal: t.signal });
  });

  test('that an earlier release left in the file is gone after a start', async (t) => {
    const { dir, open, run } = await installation(t);
    const db = await open();
    await sql`pragma secure_delete = off`.execute(db);
    await writeSetting(db, 'old', 'ada@example.com '.repeat(5000));
    await db.deleteFrom('settings').execute();
    await db.destroy();
    assert.notDeepEqual(tracesIn(dir, ['ada@example.com']), []);
    await run(['serve']).ready();
    assert.deepEqual(tracesIn(dir, ['ada@example.com']), []);
  });
});

describe('DATA_DIR', { skip }, () => {
  const seenByGit = (dir) => {
    const git = (...args) =>
      execFileSync('git', args, { cwd: dir, env: { PATH: process.env.PATH } });
    git('init', '--quiet');
    return git('status', '--porcelain').toString();
  };

  test('and files that were open to all become private, and Git ignores them', async (t) => {
    const { dir, run } = await installation(t);
    chmodSync(dir, 0o755);
    writeFileSync(path.join(dir, SQLITE_FILE), '', { mode: 0o644 });
    await run(['serve']).ready();
    assert.deepEqual([dir, ...databaseFiles(dir)].map(modeOf), [0o700, 0o600, 0o600, 0o600]);
    assert.equal(seenByGit(dir), '');
  });

  test('keeps its mode and its other files as they are if it is shared', async (t) => {
    const { dir, open } = await installation(t);
    chmodSync(dir, 0o755);
    writeFileSync(path.join(dir, 'notes.txt'), '');
    writeFileSync(path.join(dir, '.gitignore'), '.gitignore');
    for (const db of [await open(), await open()]) await db.destroy();
    assert.deepEqual([dir, ...databaseFiles(dir)].map(modeOf), [0o755, 0o600]);
    assert.equal(
      readFileSync(path.join(dir, '.gitignore'), 'utf8'),
      `.gitignore\n/${SQLITE_FILE}*\n`,
    );
    assert.equal(seenByGit(dir), '?? notes.txt\n');
  });
});
