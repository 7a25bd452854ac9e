import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { describe, test } from 'node:test';
import { setTimeout as pause } from 'node:timers/promises';
import { sql } from 'kysely';
import { assertRefused } from '../testing/assertions.js';
import { bodyOf, createClient } from '../testing/client.js';
import { createTestDatabase } from '../testing/database.js';
import { recipeFields } from '../testing/fixtures.js';
import { installation } from '../testing/installation.js';
import { startRelay } from '../testing/relay.js';
import { startTestServer } from '../testing/server.js';
import { openDatabase } from './open.js';
import { lockUser } from './transactions.js';

const onPostgres = Boolean(process.env.TEST_DATABASE_URL);
const skip = !onPostgres && 'SQLite has no server to lose';
const many = (count, send) => Promise.all(Array.from({ length: count }, send));

async function relayedDatabase(t) {
  const database = await createTestDatabase();
  const relay = await startRelay(database.url);
  t.after(() => Promise.all([relay.close(), database.drop()]));
  return relay;
}

async function quietServer(t, options) {
  const server = await startTestServer({ logLevel: 'silent', ...options });
  t.after(server.close);
  return server;
}

describe('on PostgreSQL', { skip, concurrency: true, timeout: 90_000 }, () => {
  test('the server answers 503 while the database is away, and then carries on', async (t) => {
    const relay = await relayedDatabase(t);
    const server = await quietServer(t, { databaseUrl: relay.url });
    const cook = await server.signUp();
    await cook.patch('/me', { spendLimitPence: 6000 });

    await assert.rejects(
      server.db.transaction().execute(async (trx) => {
        await trx.updateTable('users').set({ spendLimitPence: 1 }).execute();
        relay.stop();
        await sql`select 1`.execute(trx);
      }),
    );
    // Never a 401, which would sign the user out.
    assertRefused(await cook.get('/me'), 503, 'unavailable');
    const refresh = await server.call('POST', '/auth/refresh', { refreshToken: cook.refreshToken });
    assertRefused(refresh, 503, 'unavailable');
    assertRefused(await server.call('GET', '/health'), 503, 'unavailable');

    relay.start();
    assert.equal((await cook.get('/me')).body.spendLimitPence, 6000);
  });

  test('silent connections give 503, are never used again, and name the cause', async (t) => {
    const relay = await relayedDatabase(t);
    const server = await quietServer(t, { databaseUrl: relay.url });
    const cook = await server.signUp();
    await many(30, () => cook.get('/me'));

    await server.db
      .transaction()
      .execute(async (trx) => {
        relay.silence();
        const [, replies] = await Promise.all([
          assert.rejects(lockUser(trx, cook.id), /PostgreSQL gave no answer/),
          many(30, (_, turn) => cook.get(turn % 2 ? '/me' : '/health')),
        ]);
        for (const reply of replies) assertRefused(reply, 503, 'unavailable');
        throw new Error('the cause');
      })
      .catch((error) => assert.equal(error.message, 'the cause'));

    relay.start();
    for (const reply of await many(30, () => cook.get('/me'))) assert.equal(reply.status, 200);
  });

  test('a server stops cleanly while the database is silent', async (t) => {
    const relay = await relayedDatabase(t);
    const server = (await installation(t)).run(['serve'], { DATABASE_URL: relay.url });
    const { get } = createClient(await server.ready());
    await many(10, () => get('/health'));
    relay.silence();
    assert.equal((await server.stop()).exitCode, 0);
  });

  test("a server frozen in a transaction loses it, and the other's requests go on", async (t) => {
    const server = await quietServer(t);
    const [cook, other] = [await server.signUp(), await server.signUp()];
    const frozenServer = await openDatabase(server.config);
    const frozen = await frozenServer.startTransaction().execute();
    await frozen
      .updateTable('users')
      .set({ postcode: 'N1 1AA' })
      .where('id', '=', cook.id)
      .execute();

    const replies = await many(30, (_, turn) =>
      (turn < 20 ? cook : other).patch('/me', { spendLimitPence: 6000 }),
    );
    for (const { status } of replies) assert.ok([200, 503].includes(status), `${status}`);
    assert.equal(bodyOf(await cook.patch('/me', { spendLimitPence: 1 })).postcode, null);
    await assert.rejects(frozen.commit().execute());
    await frozen.rollback().execute();
    await frozenServer.destroy();
  });
});

/** Makes the database refuse to grow, with the error of a full disk. Returns what undoes that. */
async function fillDisk(db) {
  const run = (text) => sql.raw(text).execute(db);
  if (!onPostgres) {
    await run('pragma max_page_count = 1');
    return () => run('pragma max_page_count = 1000000');
  }
  await run(`create function refuse() returns trigger language plpgsql as $$ begin
    if length(new::text) > 1000 then raise disk_full using message = 'disk is full'; end if;
    return new; end $$`);
  for (const table of ['recipes', 'settings']) {
    await run(
      `create trigger room before insert on ${table} for each row execute function refuse()`,
    );
  }
  return () => run('drop function refuse cascade');
}

test('a full disk gives 503, fails /health and is named in the log, until there is room', async (t) => {
  let log = '';
  const logStream = { write: (line) => (log += line) };
  const server = await quietServer(t, { logLevel: 'error', logStream });
  const editor = await server.signUpEditor();
  const text = () => randomBytes(1000).toString('hex');
  const recipe = recipeFields({ summary: text(), steps: await many(50, () => ({ text: text() })) });
  assert.equal((await editor.get('/health')).status, 200);

  const makeRoom = await fillDisk(server.db);
  assertRefused(await editor.post('/recipes', recipe), 503, 'unavailable');
  assert.match(log, /disk is full/);
  assertRefused(await editor.get('/health'), 503, 'unavailable');
  assert.deepEqual(bodyOf(await editor.get('/recipes?status=draft')).items, []);

  await makeRoom();
  assert.equal((await editor.post('/recipes', recipe)).status, 201);
  await pause(1100);
  assert.equal((await editor.get('/health')).status, 200);
});
