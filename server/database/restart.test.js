import assert from 'node:assert/strict';
import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { test } from 'node:test';
import { sql } from 'kysely';
import { assertRefused } from '../testing/assertions.js';
import { createTestDatabase } from '../testing/database.js';
import { startTestServer } from '../testing/server.js';

/** A relay to PostgreSQL that can drop out, since the real one is shared with other tests. */
async function startRelay(databaseUrl) {
  const url = new URL(databaseUrl);
  const target = { host: url.hostname, port: url.port || 5432 };
  const sockets = new Set();
  let down = false;
  const relay = createServer((client) => {
    if (down) return client.destroy();
    const upstream = connect(target);
    for (const socket of [client, upstream]) sockets.add(socket.on('error', () => {}));
    client.pipe(upstream).pipe(client);
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');
  url.host = `127.0.0.1:${relay.address().port}`;

  function stop() {
    down = true;
    sockets.forEach((socket) => socket.destroy());
  }
  return { url: url.href, stop, start: () => (down = false), close: () => relay.close() };
}

const skip = !process.env.TEST_DATABASE_URL && 'SQLite has no server to restart';

test(
  'the server answers 503 while PostgreSQL is away, and then carries on',
  { skip },
  async (t) => {
    const database = await createTestDatabase();
    const relay = await startRelay(database.url);
    const server = await startTestServer({ databaseUrl: relay.url, logLevel: 'silent' });
    t.after(() => server.close().then(relay.close).then(database.drop));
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
  },
);
